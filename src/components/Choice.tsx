import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text, UKRAINIAN_VOICE } from './Text';
import { radius, size, space, useColors, type ColorName, type TypePreset } from './theme';

const LOOKS = {
  idle: { glyph: Circle, mark: 'edge', edge: 'line', fill: 'surface' },
  selected: { glyph: Circle, mark: 'action', edge: 'action', fill: 'actionSoft' },
  right: { glyph: CircleCheck, mark: 'correct', edge: 'correct', fill: 'correctSoft' },
  wrong: { glyph: CircleX, mark: 'viburnum', edge: 'viburnum', fill: 'viburnumSoft' },
} satisfies Record<string, { glyph: Glyph; mark: ColorName; edge: ColorName; fill: ColorName }>;

interface Props {
  label: string;
  selected: boolean;
  onSelect: () => void;
  detail?: string;
  preset?: TypePreset;
  disabled?: boolean;
  outcome?: 'right' | 'wrong';
  /** Others in its group can be chosen too. */
  multiple?: boolean;
  /** The key that presses it on a laptop. */
  shortcut?: string;
}

/** One option of a radio group, or a checkbox. */
export function Choice({
  label,
  selected,
  onSelect,
  detail,
  preset = 'heading',
  disabled,
  outcome,
  multiple,
  shortcut,
}: Props): ReactElement {
  const colors = useColors();
  const { glyph, mark, edge, fill } = LOOKS[outcome ?? (selected ? 'selected' : 'idle')];
  return (
    <Tappable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      aria-keyshortcuts={shortcut}
      {...(preset === 'ukrainian' && UKRAINIAN_VOICE)}
      disabled={disabled}
      onPress={() => onSelect()}
      style={[styles.choice, { borderColor: colors[edge], backgroundColor: colors[fill] }]}
    >
      {multiple ? (
        <Icon glyph={selected ? SquareCheck : Square} color={mark} />
      ) : (
        <Icon glyph={glyph} color={mark} fill={selected && !outcome ? mark : undefined} />
      )}
      <Stack grow>
        <Text preset={preset}>{label}</Text>
        {detail !== undefined && (
          <Text preset="small" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: size.control + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
});
