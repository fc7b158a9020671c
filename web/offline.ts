const OPEN_TAB = 'stezhka/open';
const AFTER_START_UP_MS = 500;

async function isOnlyTab(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_TAB).length === 1;
}

/** Lets the other tabs count this one for as long as it is open. */
const countThisTab = () =>
  new Promise(counted => {
    void navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => new Promise(() => counted(0)));
  });

/**
 * A new version of the app waits for a launch with no other tab open, as it removes the files that
 * a running tab may yet need. The page then reloads, but not once the learner has begun something.
 */
async function startWorker(hasBegun: () => boolean): Promise<void> {
  const { serviceWorker } = navigator;
  const update = (await serviceWorker.getRegistration())?.waiting;
  if (update && serviceWorker.controller && (await isOnlyTab()) && !hasBegun()) {
    serviceWorker.addEventListener('controllerchange', () => hasBegun() || location.reload());
    update.postMessage({ type: 'SKIP_WAITING' });
  } else await serviceWorker.register('/sw.js');
}

/** Starts the service worker. Without it the app still runs, only not offline. */
export function keepForOffline(): void {
  let hasBegun = false;
  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, () => (hasBegun = true), { capture: true, once: true });
  }
  const start = () => countThisTab().then(() => startWorker(() => hasBegun));
  setTimeout(() => start().catch(() => undefined), AFTER_START_UP_MS);
}
