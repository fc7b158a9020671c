import { useState, type ReactElement } from 'react';

import { AudioButtons } from '../../components/audio/AudioButtons';
import { useClip } from '../../components/audio/useClip';
import { Button } from '../../components/Button';
import { AllSkipped } from '../../components/exercise/AllSkipped';
import { Finish } from '../../components/exercise/Finish';
import { PutOffButton } from '../../components/exercise/PutOffButton';
import { StepActions } from '../../components/exercise/StepActions';
import { StepHeading } from '../../components/exercise/StepHeading';
import { ProgressTopBar } from '../../components/ProgressTopBar';
import { ReportButton } from '../../components/report/ReportButton';
import { Screen } from '../../components/Screen';
import { QuitGuard } from '../../components/sheet/QuitGuard';
import { SpokenTurn } from '../../components/speaking/SpokenTurn';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useRunId } from '../../components/useRunId';
import { useAppDispatch } from '../../store/hooks';
import { finishPractice } from '../../store/progress/finish';
import { phraseOf, type Line } from '../../utils/aboutYou/introduction';
import type { Phrase } from '../../utils/course/common';
import { spokenSubject } from '../../utils/reports/subject';
import { RoundSummary } from './RoundSummary';

const WHAT = 'rehearsal';

function Asked({ question }: { question: Phrase }): ReactElement {
  const clip = useClip(question.audioKey, { autoplay: true });
  return (
    <Stack gap="sm">
      <Text preset="ukrainian" center>
        {question.uk}
      </Text>
      <AudioButtons clip={clip} />
    </Stack>
  );
}

interface Props {
  lines: Line[];
  /** The learner cannot speak now, and these lines are left. */
  onPutOff: (rest: Line[]) => void;
}

/** Nothing can check a spoken answer, so the learner says whether they gave one. */
export function AloudRound({ lines, onPutOff }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { runId } = useRunId();
  /** For each turn so far, whether it was said or skipped. */
  const [turns, setTurns] = useState<boolean[]>([]);
  const index = turns.length;
  const line = lines[index];
  const said = turns.filter(Boolean).length;

  if (!line) {
    if (said === 0) return <AllSkipped what={WHAT} onRetry={() => setTurns([])} />;
    return (
      <Finish what={WHAT} save={() => dispatch(finishPractice({ runId }))}>
        {reward => (
          <RoundSummary reward={reward} stat={{ label: 'Said aloud', value: String(said) }} />
        )}
      </Finish>
    );
  }

  const footer = (
    <>
      <PutOffButton skill="speaking" onPutOff={() => onPutOff(lines.slice(index))} />
      <StepActions label="I said it" onPress={() => setTurns([...turns, true])}>
        <Button kind="quiet" label="Skip" onPress={() => setTurns([...turns, false])} />
      </StepActions>
    </>
  );
  return (
    <>
      <Screen
        key={line.id}
        header={
          <ProgressTopBar value={index} max={lines.length}>
            <ReportButton subject={spokenSubject(line.id, line.phrase)} />
          </ProgressTopBar>
        }
        footer={footer}
        tallFooter
      >
        <StepHeading title="Answer aloud" />
        <Asked question={line.question} />
        <SpokenTurn phrase={phraseOf(line)} recall />
      </Screen>
      <QuitGuard what={WHAT} />
    </>
  );
}
