import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { selectOutline } from '../../store/course/slice';
import { useAppSelector } from '../../store/hooks';
import type { Topic } from '../../utils/course/aboutYou';
import { whereItOpens } from './wording';

/** Stands in for a topic whose first lesson is not done. A course from before About you has none. */
export function NotOpenYet({ topic }: { topic: Topic | undefined }): ReactElement {
  const where = whereItOpens(topic, useAppSelector(selectOutline));
  return (
    <Screen centered header={<TopBar title="About you" />}>
      <EmptyState
        title="Not open yet"
        message={
          where
            ? `Here you will build an introduction of your own. This opens after ${where}.`
            : 'This arrives with the next update of the course.'
        }
      />
    </Screen>
  );
}
