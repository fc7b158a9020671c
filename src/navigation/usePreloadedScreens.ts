import { useEffect } from 'react';

import { LEARNER_ROUTES } from './screens';
import { TABS } from './tabs';

const AFTER_START_UP_MS = 1000;
const BETWEEN_SCREENS_MS = 100;

/** Loads the other screens one by one once Home is up, so that each opens at once. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const waiting = [...Object.values(LEARNER_ROUTES), ...Object.values(TABS)];
    let timer = setTimeout(function loadNext() {
      waiting
        .shift()
        ?.screen.preload?.()
        .catch(() => undefined);
      if (waiting.length > 0) timer = setTimeout(loadNext, BETWEEN_SCREENS_MS);
    }, AFTER_START_UP_MS);
    return () => clearTimeout(timer);
  }, []);
}
