import { Children, startTransition, useEffect, useState, type ReactNode } from 'react';

interface Props {
  /** How many children to draw at once: as many as a phone shows without scrolling. */
  first: number;
  children: ReactNode;
}

/** Lets a long screen open with what is in view, and adds the rest just after its first frame. */
export function Gradually({ first, children }: Props): ReactNode {
  const all = Children.toArray(children);
  const [isWhole, setWhole] = useState(all.length <= first);
  useEffect(() => {
    if (isWhole) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setWhole(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [isWhole]);
  return isWhole ? all : all.slice(0, first);
}
