import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';

import { useTask } from '../../components/useTask';
import { redownloadCourse } from '../../store/course/download';
import { useAppDispatch } from '../../store/hooks';
import { TaskRow } from './TaskRow';

const FAILURES = {
  unreachable: 'The course could not be downloaded. Check your connection. Your copy is as it was.',
  refused: 'The download was damaged, or there is no room for it. Your copy is as it was.',
  withoutAudio: 'The course arrived, but not all of its audio. Try again before you go offline.',
};

export function Redownload(): ReactElement {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<string>();
  const downloading = useTask(async () => {
    const result = await dispatch(redownloadCourse());
    if (result !== 'complete') throw new Error(FAILURES[result]);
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
