type Listener = () => boolean | null | undefined;

const listeners = new Set<Listener>();

// Captured, because text fields keep their key events from bubbling.
document.addEventListener(
  'keydown',
  ({ key }) => key === 'Escape' && [...listeners].reverse().some(listener => listener()),
  true,
);

/** Escape does in a browser what the back button does on Android. react-native-web has only a stub. */
export const BackHandler = {
  addEventListener(_event: string, listener: Listener): { remove: () => void } {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
