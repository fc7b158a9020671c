import { comesAfter, stopsIn } from './reach';

/** Sets of controls that are one stop for Tab, and that the arrow keys move within. */
const GROUP = '[role=radiogroup], [role=tablist], [role=toolbar]';
const MEMBER = ':is([role=radio], [role=tab], [role=button]):not([aria-disabled=true])';
const CHOSEN = '[aria-checked=true], [aria-selected=true]';
/** react-native-web lets Space press only buttons. */
const TAKES_SPACE = '[role=radio], [role=checkbox], [role=tab]';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

const membersOf = (group: Element) => [...group.querySelectorAll<HTMLElement>(MEMBER)];

/** Runs just before the browser moves the focus, so that drawing a group costs nothing. */
function leaveOneStopInEachGroup() {
  for (const group of document.querySelectorAll(GROUP)) {
    const members = membersOf(group);
    const stop =
      members.find(member => member === document.activeElement) ??
      members.find(member => member.matches(CHOSEN)) ??
      members[0];
    for (const member of members) member.tabIndex = member === stop ? 0 : -1;
  }
}

/** A long list reuses its rows and places them by hand, so the page has them in any order. */
const rowOf = (element: Element) => element.closest("main [style*='position: absolute']");
const topOf = (element: Element) => rowOf(element)?.getBoundingClientRect().top ?? 0;

function followRowsAsShown(event: KeyboardEvent, from: HTMLElement) {
  const inPage = stopsIn(document);
  const inRows = inPage.filter(rowOf).sort((one, other) => topOf(one) - topOf(other));
  const stops = inPage.map(stop => (rowOf(stop) && inRows.shift()) ?? stop);
  const step = event.shiftKey ? -1 : 1;
  const next = stops.includes(from)
    ? stops[stops.indexOf(from) + step]
    : stops[inPage.findIndex(stop => comesAfter(stop, from)) + Math.min(step, 0)];
  if (!next || !(rowOf(from) ?? rowOf(next))) return;
  event.preventDefault();
  next.focus();
}

/** The member straight above or below, in a group that has several rows. */
function inNextRow(from: HTMLElement, members: HTMLElement[], step: number) {
  const { x, y, width, height } = from.getBoundingClientRect();
  const [across, down] = [x + width / 2, y + height / 2 + step * height];
  return members.find(member => {
    const { left, right, top, bottom } = member.getBoundingClientRect();
    return left <= across && across <= right && top <= down && down <= bottom;
  });
}

function memberAfter(key: string, from: HTMLElement, members: HTMLElement[]) {
  if (key === 'Home') return members[0];
  if (key === 'End') return members.at(-1);
  const step = STEPS[key];
  if (!step) return undefined;
  if (from.closest('[role=toolbar]') && /Up|Down/.test(key))
    return inNextRow(from, members, step) ?? from;
  return members.at((members.indexOf(from) + step) % members.length);
}

function moveWithinGroup(event: KeyboardEvent, from: HTMLElement) {
  const group = from.closest(GROUP);
  const next = group && memberAfter(event.key, from, membersOf(group));
  if (!next) return;
  event.preventDefault();
  next.tabIndex = 0;
  next.focus();
  // Choosing in a sheet closes it, so there the arrows only move.
  if (next.matches('[role=radio]:not([role=dialog] *)')) next.click();
}

/** The tabs come after the screen, which may be a list of a thousand words. */
function goToTabs() {
  const tab = document.querySelector<HTMLElement>('[role=tab][aria-selected=true]');
  if (!tab) return;
  tab.tabIndex = 0;
  tab.focus();
}

function onKeyDown(event: KeyboardEvent) {
  const { key, target, altKey, ctrlKey, metaKey, repeat, isComposing } = event;
  if (altKey || ctrlKey || metaKey || isComposing || !(target instanceof HTMLElement)) return;
  if (key === 'Tab') {
    leaveOneStopInEachGroup();
    followRowsAsShown(event, target);
  } else if (key === 'Escape') goToTabs();
  else if (key === ' ' && target.matches(TAKES_SPACE)) {
    event.preventDefault();
    if (!repeat) target.click();
  } else moveWithinGroup(event, target);
}

/** Gives radios, checkboxes, tabs and the on-screen keyboard the keys that a browser's own have. */
export function answerKeys(): void {
  // Captured, because controls keep their key events from bubbling.
  document.addEventListener('keydown', onKeyDown, true);
}
