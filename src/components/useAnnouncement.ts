import { useEffect } from 'react';
import { Platform } from 'react-native';

import { focus } from '../utils/platform/focus';

/** Has the screen reader say a message, once each time that it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) focus.announce(message);
  }, [message]);
}

/** The same for a message in a view with `role="alert"`, which only browsers say by themselves. */
export const useAlert = (message: string | undefined): void =>
  useAnnouncement(Platform.OS === 'web' ? undefined : message);
