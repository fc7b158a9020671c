import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from './types';

export const haptics: Haptics = {
  play: chime => trigger(chime === 'right' ? 'notificationSuccess' : 'notificationError'),
};
