import { useEffect } from 'react';

import { LEARNER_ROUTES } from './screens';
import { TABS } from './tabs';

const AFTER_START_UP_MS = 1000;
const BETWEEN_SCREENS_MS = 100;

/** Loads the other screens one by one once Home is up, so that each opens at once. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const timers = [...Object.values(LEARNER_ROUTES), ...Object.values(TABS)].map(
      ({ screen }, index) =>
        setTimeout(
          () => screen.preload?.().catch(() => undefined),
          AFTER_START_UP_MS + index * BETWEEN_SCREENS_MS,
        ),
    );
    return () => timers.forEach(clearTimeout);
  }, []);
}
