import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';

import { useColors, useScheme } from '../theme';
import { Row, type RowProps } from './Row';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const CENTRED = { alignSelf: 'center' } as const;

/** A thumb can press the whole row. Keyboards and screen readers get the switch. */
export function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactElement {
  const colors = useColors();
  const thumbColor = useScheme() === 'dark' ? colors.ink : colors.surface;
  // Browsers take the second name.
  const thumb = { thumbColor, activeThumbColor: thumbColor };
  const track = disabled ? colors.line : colors.edge;
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => disabled || onChange(!value)}>
      <Row {...row}>
        <Switch
          accessibilityLabel={row.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: track, true: colors.action }}
          ios_backgroundColor={track}
          style={CENTRED}
          {...thumb}
        />
      </Row>
    </Pressable>
  );
}
