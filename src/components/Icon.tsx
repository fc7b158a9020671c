import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { useColors, type ColorName } from './theme';

export type Glyph = LucideIcon;

interface Props {
  /** Import each singly, as `lucide-react-native/icons/flame`: the index adds megabytes. */
  glyph: Glyph;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  glyph: Shape,
  color = 'ink',
  fill,
  size = 22,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Shape
      aria-hidden
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      size={size}
      strokeWidth={1.9}
    />
  );
});
