import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { singleTap } from './singleTap';
import { Tappable } from './Tappable';
import type { ColorName } from './theme';

interface Props {
  glyph: Glyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  disabled?: boolean;
}

export function IconButton({ glyph, label, onPress, color, fill, disabled }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={singleTap(onPress)}
      style={styles.button}
    >
      <Icon glyph={glyph} color={disabled ? 'edge' : color} fill={fill} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
