import type { IconNode, LucideProps } from 'lucide-react-native';
import { createElement, type ComponentType } from 'react';

/**
 * Stands in for lucide's maker of icons, which works out every shape's props at every render.
 * In a browser the shapes inherit theirs, so they are made once.
 */
export default function createLucideIcon(icon: {
  size: number;
  node: IconNode;
}): ComponentType<LucideProps> {
  let shapes: unknown[] | undefined;
  return function Glyph({ color, size, ...props }) {
    shapes ??= icon.node.map(([tag, attributes]) => createElement(tag, attributes));
    return createElement('svg', {
      viewBox: `0 0 ${icon.size} ${icon.size}`,
      width: size,
      height: size,
      stroke: color,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
      ...props,
      children: shapes,
    });
  };
}
