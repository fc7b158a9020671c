import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { focus } from '../utils/platform/focus';

/** A ref for a view that screen readers and keyboards should start from when it appears. */
export function useFocusOnArrival(hasArrived = true): RefObject<View | null> {
  const view = useRef<View>(null);
  useEffect(() => {
    if (hasArrived) focus.moveTo(view.current);
  }, [hasArrived]);
  return view;
}
