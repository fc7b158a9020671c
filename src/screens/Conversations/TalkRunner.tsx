import type { ReactElement } from 'react';

import { ListeningContext } from '../../components/audio/useAutoplay';
import { Button } from '../../components/Button';
import { useSkill } from '../../components/exercise/useSkill';
import { useExplanationsReady } from '../../components/explanation/useExplanationsReady';
import { Picker } from '../../components/Picker';
import { ProgressTopBar } from '../../components/ProgressTopBar';
import { ReportButton } from '../../components/report/ReportButton';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { turnsLeft } from '../../utils/conversation/script';
import { positionOf, type Talk, type TalkEvent } from '../../utils/conversation/talk';
import { talkSubject } from '../../utils/reports/subject';
import { AloudTurn } from './AloudTurn';
import { HeardLines } from './HeardLines';
import { stageOptions } from './stageOptions';
import { TurnHeading } from './TurnHeading';
import { WrittenTurn } from './WrittenTurn';

interface Props {
  talk: Talk;
  send: (event: TalkEvent) => void;
}

/** Shows the current turn as a whole screen, and after the last one, what is said to it. */
export function TalkRunner({ talk, send }: Props): ReactElement {
  const { script, stage, path, checked, isSecondTry } = talk;
  const { turn } = positionOf(talk);
  const canListen = useSkill(talk, 'listening');
  const canSpeak = useSkill(talk, 'speaking');
  useExplanationsReady();

  const header = (
    <ProgressTopBar value={path.length} max={path.length + turnsLeft(script, turn?.id)}>
      {turn && checked === undefined && (
        <Picker
          label="How to answer"
          options={stageOptions(canSpeak)}
          value={stage}
          onChange={chosen => send({ type: 'stageChosen', stage: chosen })}
        />
      )}
      <ReportButton subject={talkSubject(talk)} />
    </ProgressTopBar>
  );
  const lines = <HeardLines talk={talk} onRepeat={() => send({ type: 'repeatAsked' })} />;
  const Turn = stage === 'aloud' && canSpeak && checked === undefined ? AloudTurn : WrittenTurn;

  return (
    <ListeningContext key={`${path.length}/${isSecondTry}`} value={canListen}>
      {turn ? (
        <Turn talk={talk} options={turn.options} send={send} header={header}>
          {lines}
        </Turn>
      ) : (
        <Screen
          header={header}
          footer={<Button label="Finish" onPress={() => send({ type: 'closed' })} />}
        >
          <Stack gap="md">
            <TurnHeading talk={talk} />
            {lines}
          </Stack>
        </Screen>
      )}
    </ListeningContext>
  );
}
