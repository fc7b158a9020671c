import type { Focus } from './types';

/** Works on headings and other elements that are not controls, too. */
export function focusOn(element: HTMLElement): void {
  if (element.tabIndex < 0) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

export const focus: Focus = {
  moveTo(view) {
    const previous = document.activeElement;
    if (view instanceof HTMLElement) focusOn(view);
    return () => {
      // A frame later, because what it returns to may be inert until then.
      if (previous instanceof HTMLElement)
        requestAnimationFrame(() => previous.focus({ preventScroll: true }));
    };
  },
  announce: message => document.getElementById('announcer')?.replaceChildren(message),
};
