import { AccessibilityInfo } from 'react-native';

import type { Focus } from './types';

export const focus: Focus = {
  moveTo(view) {
    if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    // VoiceOver and TalkBack choose their own place when a view goes away.
    return () => undefined;
  },
  announce: message => AccessibilityInfo.announceForAccessibility(message),
};
