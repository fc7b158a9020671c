import { inReach } from './reach';

const FIELD = 'input, textarea, select';
/** Enter means something of its own on these. On an option that is already chosen, it does not. */
const TAKES_ENTER =
  'a[href], button, [role=button], [role=checkbox], [role=tab], [aria-checked=false]';
const MOVES_FOCUS = /^(Tab|Arrow\w+|Home|End)$/;

/** The focus is only where a click or a shortcut left it, and not where the learner has moved it. */
let isFocusIncidental = false;

/** An open sheet makes everything under it inert, and so out of reach. */
const controlFor = (key: string) =>
  inReach(document, '[aria-keyshortcuts]:not([aria-disabled=true])').find(
    control => control.getAttribute('aria-keyshortcuts') === key,
  );

function onKeyDown(event: KeyboardEvent) {
  const { key, target, altKey, ctrlKey, metaKey, repeat, isComposing } = event;
  const belongsToFocus =
    target instanceof Element &&
    target.matches(key === 'Enter' && !isFocusIncidental ? `${FIELD}, ${TAKES_ENTER}` : FIELD);
  const control =
    !(belongsToFocus || altKey || ctrlKey || metaKey || isComposing) && controlFor(key);
  if (MOVES_FOCUS.test(key)) isFocusIncidental = false;
  if (!control) return;

  isFocusIncidental = true;
  event.preventDefault();
  event.stopPropagation();
  if (repeat) return;
  // So that a screen reader says what was chosen.
  if (control.matches('[role=radio]')) control.focus();
  control.click();
}

/** Presses the control whose `aria-keyshortcuts` names a key, unless the focused one has a use for it. */
export function answerShortcuts(): void {
  // Captured, so that the focused control does not act on the same key.
  document.addEventListener('keydown', onKeyDown, true);
  document.addEventListener('pointerdown', () => (isFocusIncidental = true), true);
}
