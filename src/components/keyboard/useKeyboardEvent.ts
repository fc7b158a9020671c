import { useEffect, useEffectEvent } from 'react';
import { Keyboard, type KeyboardEventName } from 'react-native';

/** Listens to a phone's own keyboard. A browser has no such events. */
export function useKeyboardEvent(name: KeyboardEventName, listener: () => void): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const subscription = Keyboard.addListener(name, () => onEvent());
    return () => subscription.remove();
  }, [name]);
}
