import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { selectOnline } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../Notice';

export function OfflineNotice(): ReactElement | null {
  if (useAppSelector(selectOnline)) return null;
  return <Notice icon={WifiOff}>You are offline. Connect to play episodes.</Notice>;
}
