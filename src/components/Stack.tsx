import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { space } from './theme';

interface Props extends ComponentPropsWithRef<typeof View> {
  gap?: keyof typeof space;
  /** Lays the children side by side, centred on each other unless `align` says otherwise. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that is left. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({
  gap,
  row,
  wrap,
  grow,
  align,
  justify,
  style,
  ...props
}: Props): ReactElement {
  const layout = {
    gap: gap && space[gap],
    alignItems: align ?? (row ? 'center' : undefined),
    justifyContent: justify,
  };
  return (
    <View
      {...props}
      style={[row && styles.row, wrap && styles.wrap, grow && styles.grow, layout, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
