import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { ColorName } from '../theme';
import type { Cell } from './crosses';
import { Stitches } from './Stitches';

const LENGTH = 28;
const CELLS = Array.from({ length: LENGTH }, (_, column): Cell => [column, 0]);

interface Props {
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

/** A progress bar that is sewn one cross at a time. */
export const StitchBar = memo(function StitchBar({
  label,
  value,
  max,
  color = 'action',
}: Props): ReactElement {
  const now = Math.min(value, max);
  const sewn = now > 0 ? Math.max(1, Math.floor((now / max) * LENGTH)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={now}
      style={styles.bar}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${LENGTH} 1`}>
        <Stitches cells={CELLS.slice(sewn)} color="line" />
        <Stitches cells={CELLS.slice(0, sewn)} color={color} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ bar: { width: '100%', aspectRatio: LENGTH } });
