import type { ReactElement, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space, variant } from './theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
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
  const layout = variant(
    `stack ${[gap, row, wrap, grow, align, justify].join()}`,
    (): ViewStyle => ({
      flex: grow ? 1 : undefined,
      flexDirection: row ? 'row' : undefined,
      flexWrap: wrap ? 'wrap' : undefined,
      gap: gap && space[gap],
      alignItems: align ?? (row ? 'center' : undefined),
      justifyContent: justify,
    }),
  );
  return <View {...props} style={[layout, style]} />;
}
