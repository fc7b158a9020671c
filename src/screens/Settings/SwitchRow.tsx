import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';

import { useColors } from '../../components/theme';
import { Row, type RowProps } from './Row';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A thumb can press the whole row. Keyboards and screen readers get the switch. */
export function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactElement {
  const colors = useColors();
  // Browsers take the second name.
  const thumb = { thumbColor: colors.surface, activeThumbColor: colors.surface };
  const track = disabled ? colors.line : colors.edge;
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => disabled || onChange(!value)}>
      <Row {...row}>
        <Switch
          aria-label={row.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: track, true: colors.action }}
          ios_backgroundColor={track}
          {...thumb}
        />
      </Row>
    </Pressable>
  );
}
