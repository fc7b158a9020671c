import { useState, type ReactElement } from 'react';

import { ExerciseRunner } from '../../components/exercise/ExerciseRunner';
import { FlashcardRound } from '../../components/flashcards/FlashcardRound';
import { PracticeFinish } from '../../components/games/PracticeFinish';
import { SUNRISE } from '../../components/stitch/patterns';
import type { useRunId } from '../../components/useRunId';
import { useAppSelector } from '../../store/hooks';
import { describeBacklog, selectBacklog, type ReviewRound } from '../../store/review';
import type { Word } from '../../utils/course/word';
import type { Answer } from '../../utils/lesson/run';

type Props = ReviewRound & ReturnType<typeof useRunId>;

/** The cards, then the exercises, and one award for both. Either part may be empty. */
export function Round(props: Props): ReactElement {
  return (
    <FlashcardRound what="review" words={props.words}>
      {({ forgotten }) => <AfterCards {...props} forgotten={forgotten} />}
    </FlashcardRound>
  );
}

function AfterCards({
  words,
  exercises,
  runId,
  restart,
  forgotten,
}: Props & { forgotten: readonly Word[] }): ReactElement {
  const backlog = useAppSelector(selectBacklog);
  const [answers, setAnswers] = useState<Answer[]>();

  if (!answers) return <ExerciseRunner what="review" exercises={exercises} onFinish={setAnswers} />;

  const mended = answers.filter(({ scored, verdict }) => scored && verdict.correct).length;
  const recalled = words.length - forgotten.length + mended;
  return (
    <PracticeFinish
      what="review"
      run={{ runId, answers }}
      title="Review complete"
      message={backlog ? `Still waiting: ${describeBacklog(backlog)}.` : 'You are all caught up.'}
      picture={SUNRISE}
      stat={{ label: 'Recalled', value: `${recalled} of ${words.length + exercises.length}` }}
      words={forgotten}
      wordsTitle="Worth another look"
      again={backlog && { label: 'Review more', onPress: restart }}
    />
  );
}
