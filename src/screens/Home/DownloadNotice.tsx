import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';

function selectMessage({ course }: RootState): string | undefined {
  if (course.audio === 'full')
    return 'This device has no room for the audio of your next lessons. Free some space.';
  if (course.audio === 'interrupted')
    return 'Some audio is not saved for offline lessons yet. Stezhka will keep trying.';
  if (course.download === 'interrupted')
    return 'A course update has not finished downloading. Stezhka will keep trying.';
  if (course.download === 'refused')
    return 'A course update could not be opened. Your lessons still work. If this stays, update the app or free some space.';
  return undefined;
}

/** Mentions a background download that has failed, until a later try succeeds. */
export function DownloadNotice(): ReactElement | null {
  const message = useAppSelector(selectMessage);
  return message === undefined ? null : <Notice icon={Download}>{message}</Notice>;
}
