import type { ReactElement } from 'react';

import { ScoredRun } from '../../components/exercise/ScoredRun';
import { FlashcardRound } from '../../components/flashcards/FlashcardRound';
import { PracticeFinish } from '../../components/games/PracticeFinish';
import { SUNRISE } from '../../components/stitch/patterns';
import type { useRunId } from '../../components/useRunId';
import { useAppSelector } from '../../store/hooks';
import { finishPractice } from '../../store/progress/finish';
import { describeBacklog, selectBacklog, type ReviewRound } from '../../store/review';
import type { Word } from '../../utils/course/word';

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

  const message = backlog
    ? `Still waiting: ${describeBacklog(backlog)}.`
    : 'You are all caught up.';
  const finish = (mended: number) => (
    <PracticeFinish
      what="review"
      run={{ runId }}
      title="Review complete"
      message={message}
      picture={SUNRISE}
      stat={{
        label: 'Recalled',
        value: `${words.length - forgotten.length + mended} of ${words.length + exercises.length}`,
      }}
      words={forgotten}
      wordsTitle="Worth another look"
      again={backlog && { label: 'Review more', onPress: restart }}
    />
  );
  if (exercises.length === 0) return finish(0);
  return (
    <ScoredRun
      what="review"
      id="daily"
      standing={runId}
      exercises={exercises}
      save={run => finishPractice({ ...run, runId })}
    >
      {({ answers }) =>
        finish(answers.filter(({ scored, verdict }) => scored && verdict.correct).length)
      }
    </ScoredRun>
  );
}
