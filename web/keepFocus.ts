import { focusOn } from '../src/utils/platform/focus.web';
import { comesAfter, inReach, isInReach, stopsIn } from './reach';

const ACTING_KEYS = ['Enter', ' ', 'Escape'];
/** Lets a screen or a sheet place the focus itself first. */
const SETTLE_MS = 40;

/** Where the focus last was in a screen. Its neighbours are noted in case it is removed. */
interface Place {
  element: HTMLElement;
  ancestors: HTMLElement[];
}

const places = new WeakMap<Element, Place>();
let lastScreen: Element | undefined;
let timer: number | undefined;

const currentScreen = () => inReach(document, 'main, [role=dialog]').at(-1);

function remember({ target: element }: FocusEvent) {
  if (!(element instanceof HTMLElement)) return;
  const screen = element.closest('main, [role=dialog]');
  if (!screen) return;
  lastScreen = screen;
  const ancestors = [];
  for (let at = element.parentElement; at && at !== screen.parentElement; at = at.parentElement)
    ancestors.push(at);
  places.set(screen, { element, ancestors });
}

/** The element itself if it can still be used, or else the closest control, the next for choice. */
function nearestTo({ element, ancestors }: Place): HTMLElement | undefined {
  if (isInReach(element)) return element;
  const follows = (control: Element) => element.isConnected && comesAfter(control, element);
  for (const ancestor of ancestors) {
    const controls = stopsIn(ancestor);
    if (controls.length > 0) return controls.find(follows) ?? controls[0];
  }
  return undefined;
}

function settle() {
  timer = undefined;
  const screen = currentScreen();
  const { activeElement: active, body } = document;
  const isHeld = active !== null && active !== body && isInReach(active);
  if (!screen || (isHeld && screen === lastScreen) || !document.hasFocus()) return;

  const place = places.get(screen);
  // A busy button is disabled only for a moment, and gets the focus back.
  if (place?.element.isConnected && place.element.ariaBusy === 'true') return;
  focusOn((place && nearestTo(place)) ?? inReach(screen, 'h1')[0] ?? screen);
}

/**
 * A browser drops the focus when its element is hidden, disabled or removed. This puts it on a new
 * screen's heading, back where it was on a screen returned to, or on the nearest control.
 * It watches the page only while a keyboard or a screen reader is working it.
 */
export function keepFocus(): void {
  const observer = new MutationObserver(() => (timer ??= window.setTimeout(settle, SETTLE_MS)));
  const watch = () =>
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['aria-hidden', 'disabled', 'inert'],
    });

  document.addEventListener('focusin', remember);
  document.addEventListener('keydown', ({ key }) => ACTING_KEYS.includes(key) && watch(), true);
  // A click that no pointer made has no count.
  document.addEventListener('click', ({ detail }) => detail === 0 && watch(), true);
  document.addEventListener('pointerdown', () => observer.disconnect(), true);
}
