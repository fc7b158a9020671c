const OPEN_TAB = 'stezhka/open';

async function isOnlyTab(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_TAB).length === 1;
}

/** Lets the other tabs count this one for as long as it is open. */
const countThisTab = () =>
  new Promise(counted => {
    void navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => new Promise(() => counted(0)));
  });

/** Not once the learner has begun something, as a browser may be slow to hand over. */
function reloadOnTakeover(): void {
  const reload = () => location.reload();
  const cancel = () => navigator.serviceWorker.removeEventListener('controllerchange', reload);
  navigator.serviceWorker.addEventListener('controllerchange', reload);
  for (const type of ['pointerdown', 'keydown']) addEventListener(type, cancel, { capture: true });
}

/**
 * Starts the service worker. A new version of the app waits for a launch with no other tab open,
 * because it removes the files that a running tab may yet need.
 */
export async function keepForOffline(): Promise<void> {
  const { serviceWorker } = navigator;
  const [earlier] = await Promise.all([serviceWorker.getRegistration(), countThisTab()]);
  const update = earlier?.waiting;
  if (update && serviceWorker.controller && (await isOnlyTab())) {
    reloadOnTakeover();
    update.postMessage({ type: 'SKIP_WAITING' });
  } else await serviceWorker.register('/sw.js');
}
