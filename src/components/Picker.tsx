import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Icon } from './Icon';
import { ChoiceSheet, type Choices } from './sheet/ChoiceSheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, themed } from './theme';

interface Props<Value> extends Choices<Value> {
  /** Marks a filter that is leaving something out. */
  active?: boolean;
}

/** Shows the chosen option, and opens a sheet of the others. */
export function Picker<Value>({ active, ...choices }: Props<Value>): ReactElement {
  const { label, options, value } = choices;
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value)?.label;

  return (
    <>
      <Tappable
        aria-label={`${label}: ${chosen}`}
        onPress={() => setOpen(true)}
        style={[styles.chip, active && styles.active]}
      >
        <Text preset="label" color="action" style={styles.label}>
          {chosen}
        </Text>
        <Icon glyph={ChevronDown} color="action" size={18} />
      </Tappable>
      {isOpen && <ChoiceSheet {...choices} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themed(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.action, backgroundColor: colors.actionSoft },
  label: { flexShrink: 1 },
}));
