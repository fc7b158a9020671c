import type { Focus } from './types';

export const focus: Focus = {
  moveTo(view) {
    const previous = document.activeElement;
    if (view instanceof HTMLElement) {
      if (view.tabIndex < 0) view.tabIndex = -1;
      view.focus({ preventScroll: true });
    }
    return () => {
      // A frame later, because what it returns to may be inert until then.
      if (previous instanceof HTMLElement)
        requestAnimationFrame(() => previous.focus({ preventScroll: true }));
    };
  },
};
