import { useState, type ReactElement } from 'react';

import { ScoredRun } from '../../components/exercise/ScoredRun';
import { accuracyStat } from '../../components/exercise/Summary';
import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { selectLearner } from '../../store/aboutYou/learner';
import { useTopics } from '../../store/aboutYou/useTopics';
import { useAppSelector } from '../../store/hooks';
import { finishPractice } from '../../store/progress/finish';
import { introductionOf, phraseOf, type Line } from '../../utils/aboutYou/introduction';
import { dealRound, exerciseOf, WAYS, type Way } from '../../utils/aboutYou/rehearsal';
import { AloudRound } from './AloudRound';
import { RoundSummary } from './RoundSummary';

function Rehearsal({ introduction, chosenWay }: { introduction: Line[]; chosenWay: Way }) {
  const [{ way, lines }, setRound] = useState(() => ({
    way: chosenWay,
    lines: dealRound(introduction, Math.random),
  }));
  // A round that was left unfinished is resumed only while its sentences are still the learner's.
  const [standing] = useState(() =>
    introduction.map(line => JSON.stringify(phraseOf(line))).join(),
  );

  if (lines.length === 0) return <Missing what="rehearsal" />;
  if (way === 'aloud') {
    return <AloudRound lines={lines} onPutOff={rest => setRound({ way: 'tiles', lines: rest })} />;
  }
  return (
    <ScoredRun
      what="rehearsal"
      id={chosenWay}
      standing={standing}
      exercises={lines.map(line => exerciseOf(line, way))}
      save={finishPractice}
    >
      {({ reward, accuracy }) => <RoundSummary reward={reward} stat={accuracyStat(accuracy)} />}
    </ScoredRun>
  );
}

/** A host asks, and the learner answers with their own sentences. */
export function AboutYouRound({ route: { params } }: ScreenProps<'AboutYouRound'>): ReactElement {
  const topics = useTopics();
  const learner = useAppSelector(selectLearner);
  if (!WAYS.includes(params.way)) return <Missing what="rehearsal" />;
  if (!topics) return <Loading />;
  return (
    <Rehearsal
      key={params.way}
      introduction={introductionOf(topics, learner)}
      chosenWay={params.way}
    />
  );
}
