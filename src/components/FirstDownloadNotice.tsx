import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useAppSelector } from '../store/hooks';
import { Notice } from './Notice';

/** Tells a newcomer who has no connection why they will need one. */
export function FirstDownloadNotice(): ReactElement | null {
  const isNeeded = useAppSelector(
    ({ course }) =>
      !course.slot && (course.download === 'unreachable' || course.download === 'interrupted'),
  );
  return isNeeded ? <Notice icon={WifiOff}>Connect once to download the course.</Notice> : null;
}
