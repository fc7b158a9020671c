import { BackHandler } from 'react-native';

import type { OnDismissKey } from './types';

export const onDismissKey: OnDismissKey = listener => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};
