import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '../theme';
import { Motif } from './Motif';
import { BORDER } from './patterns';

const CELL = 5;
const REPEATS = Math.ceil(size.column / CELL / (BORDER[0]?.length ?? 1));
const ROWS = BORDER.map(row => row.repeat(REPEATS));

/** A band of embroidery across whatever width it is given, as on the edge of a towel. */
export const Border = memo(function Border(): ReactElement {
  return (
    <View style={styles.band}>
      <Motif rows={ROWS} size={(ROWS[0]?.length ?? 0) * CELL} />
    </View>
  );
});

const styles = StyleSheet.create({
  band: { alignSelf: 'stretch', alignItems: 'center', overflow: 'hidden' },
});
