import { useState, type ComponentPropsWithRef, type ReactElement, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';
import { useAlert } from './useAnnouncement';
import { radius, size, space, themed, type, useColors, type TypePreset } from './theme';

interface Props extends Omit<ComponentPropsWithRef<typeof TextInput>, 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves the label to screen readers, where the screen already says what the field is for. */
  hideLabel?: boolean;
  error?: string;
  preset?: TypePreset;
  /** Buttons inside the field's right edge. */
  children?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  error,
  preset = 'body',
  style,
  children,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  useAlert(error);
  // Given a line height, iOS sets a field's text too low and clips it.
  const { lineHeight, ...face } = type[preset];
  return (
    <Stack gap="xs">
      {!hideLabel && <Text preset="label">{label}</Text>}
      <Stack
        row
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[face, styles.input, props.multiline && styles.lines, style]}
        />
        {children}
      </Stack>
      {error !== undefined && (
        <Text role="alert" preset="small" color="viburnum">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  frame: {
    borderWidth: 1.5,
    borderColor: colors.edge,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.viburnum, outlineColor: colors.viburnum },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    color: colors.ink,
  },
  // Lines start at the top, so this is what centres a single one.
  lines: { paddingVertical: space.md },
}));
