import type { OnDismissKey } from './types';

export const onDismissKey: OnDismissKey = listener => {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key === 'Escape') listener();
  };
  // Text fields keep their key events from bubbling.
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
};
