import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Loading } from '../components/Loading';
import { Screen } from '../components/Screen';
import { useTask } from '../components/useTask';
import { updateCourse } from '../store/course/download';
import { useAppDispatch, useAppSelector } from '../store/hooks';

const PROBLEMS = {
  unreachable: {
    title: 'Connect once to download the course',
    message: 'After that, your lessons work without a connection.',
  },
  refused: {
    title: 'The course could not be opened',
    message:
      'The download was damaged, or this device has no room for it. Try again, or update the app.',
  },
};

/** Shown to a signed-in learner until the device has a course. */
export function CourseDownload(): ReactElement {
  const dispatch = useAppDispatch();
  const download = useAppSelector(state => state.course.download);
  const retry = useTask(() => dispatch(updateCourse()));
  if (retry.busy || download === undefined || download === 'current')
    return <Loading message="Downloading the course" />;
  return (
    <Screen centered footer={<Button label="Try again" onPress={() => retry.run()} />}>
      <EmptyState heading={1} {...PROBLEMS[download === 'refused' ? 'refused' : 'unreachable']} />
    </Screen>
  );
}
