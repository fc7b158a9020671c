import { Children, useDeferredValue, type ReactNode } from 'react';

import { useAfterPaint } from './useAfterPaint';

interface Props {
  /** How many children to draw at once: as many as a phone shows without scrolling. */
  first: number;
  children: ReactNode;
}

/** Lets a long screen open with what is in view, and adds the rest just after its first frame. */
export function Gradually({ first, children }: Props): ReactNode {
  const all = Children.toArray(children);
  const isWhole = useDeferredValue(useAfterPaint(true, all.length <= first));
  return isWhole ? all : all.slice(0, first);
}
