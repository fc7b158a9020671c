import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';

import { useTask } from '../../components/useTask';
import { redownloadCourse } from '../../store/course/download';
import { useAppDispatch } from '../../store/hooks';
import { TaskRow } from './TaskRow';

const NOT_DOWNLOADED =
  'The course could not be downloaded. Check your connection. Your copy is as it was.';

const FAILURES = {
  unreachable: NOT_DOWNLOADED,
  interrupted: NOT_DOWNLOADED,
  refused: 'The download was damaged, or there is no room for it. Your copy is as it was.',
};

const WITHOUT_AUDIO =
  'The course arrived, but not all of its audio. The audio that you had still plays.';

export function Redownload(): ReactElement {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<string>();
  const downloading = useTask(async () => {
    const { download, audio } = await dispatch(redownloadCourse());
    if (download !== 'current') throw new Error(FAILURES[download]);
    if (audio !== 'complete') throw new Error(WITHOUT_AUDIO);
    setOutcome('The course is up to date. This unit and the next will play offline.');
  });
  return (
    <TaskRow
      icon={Download}
      title="Re-download content"
      detail={downloading.busy ? 'Downloading…' : 'Your progress stays as it is'}
      task={downloading}
      outcome={outcome}
    />
  );
}
