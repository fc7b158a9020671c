import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ScoredRun } from '../../components/exercise/ScoredRun';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { selectOutline } from '../../store/course/slice';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { finishLesson } from '../../store/progress/finish';
import { selectLessonStates } from '../../store/progress/selectors';
import type { Lesson } from '../../utils/course/lesson';
import type { LessonOutline } from '../../utils/course/parts';
import { LessonSummary } from './LessonSummary';

/** Holds on to the lesson that it began with, whatever pack arrives meanwhile. */
function OpenLesson({ id, unitId }: Pick<LessonOutline, 'id' | 'unitId'>): ReactElement {
  const [lesson, setLesson] = useState<Lesson>();
  // A later pack may not have this unit at all.
  const stored = usePart(lesson ? undefined : `unit/${unitId}`);
  const standing = useAppSelector(state => state.progress.digest.lessons[id] ?? 'new');
  const [wasDone] = useState(standing === 'done');
  if (!lesson) {
    const found = stored?.find(each => each.id === id);
    if (found) setLesson(found);
    return stored && !found ? <Missing what="lesson" /> : <Loading />;
  }
  return (
    <ScoredRun
      what="lesson"
      id={id}
      standing={standing}
      exercises={lesson.exercises}
      cards={lesson.cards}
      isRetry={standing !== 'new'}
      spoken
      save={run => finishLesson(lesson, run)}
    >
      {result => <LessonSummary lesson={lesson} wasDone={wasDone} {...result} />}
    </ScoredRun>
  );
}

function LessonGate({ id }: { id: string }): ReactElement {
  const { lessons } = useAppSelector(selectOutline);
  const states = useAppSelector(selectLessonStates);
  const [outline] = useState(() => lessons.find(lesson => lesson.id === id));

  if (!outline) return <Missing what="lesson" />;
  if (states.get(id) === 'locked') {
    return (
      <Screen centered header={<TopBar />}>
        <EmptyState
          heading={1}
          title="This lesson is still locked"
          message="It opens when the lesson before it is done."
        />
      </Screen>
    );
  }
  return <OpenLesson id={id} unitId={outline.unitId} />;
}

export function LessonPlayer({ route: { params } }: ScreenProps<'Lesson'>): ReactElement {
  return <LessonGate key={params.id} id={params.id} />;
}
