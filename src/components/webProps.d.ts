import 'react-native';

// Props that react-native-web reads, and that phones ignore.
declare module 'react-native' {
  interface ViewProps {
    /** Keeps the keyboard's focus out of the view, which `aria-hidden` alone does not. */
    inert?: boolean;
    /** A mouse wheel or trackpad scrolls something inside the view. */
    onWheel?: () => void;
  }

  interface PressableProps {
    /** How long a press lasts before it shows. The default is 50 ms, and on phones none. */
    delayPressIn?: number;
    /** The key that presses it, which `web/shortcuts.ts` answers. */
    'aria-keyshortcuts'?: string;
  }
}
