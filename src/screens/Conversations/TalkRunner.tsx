import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListeningContext } from '../../components/audio/useAutoplay';
import { StepActions } from '../../components/exercise/StepActions';
import { useSkill } from '../../components/exercise/useSkill';
import { useExplanationsReady } from '../../components/explanation/useExplanationsReady';
import { GlossHost } from '../../components/gloss/GlossHost';
import { WordListButton } from '../../components/gloss/WordListButton';
import { Picker } from '../../components/Picker';
import { ProgressTopBar } from '../../components/ProgressTopBar';
import { ReportButton } from '../../components/report/ReportButton';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { size } from '../../components/theme';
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
      <WordListButton />
      <ReportButton subject={talkSubject(talk)} />
    </ProgressTopBar>
  );
  const opening = (
    <>
      <Stack row wrap gap="sm" justify="space-between" style={styles.heading}>
        <TurnHeading talk={talk} />
        {turn && checked === undefined && (
          <Picker
            label="How to answer"
            options={stageOptions(canSpeak)}
            value={stage}
            onChange={chosen => send({ type: 'stageChosen', stage: chosen })}
          />
        )}
      </Stack>
      <HeardLines talk={talk} onRepeat={() => send({ type: 'repeatAsked' })} />
    </>
  );
  const Turn = stage === 'aloud' && canSpeak && checked === undefined ? AloudTurn : WrittenTurn;

  return (
    <GlossHost key={`${path.length}/${isSecondTry}`}>
      <ListeningContext value={canListen}>
        {turn ? (
          <Turn talk={talk} options={turn.options} send={send} header={header}>
            {opening}
          </Turn>
        ) : (
          <Screen
            header={header}
            footer={<StepActions label="Finish" onPress={() => send({ type: 'closed' })} />}
          >
            <Stack gap="md">{opening}</Stack>
          </Screen>
        )}
      </ListeningContext>
    </GlossHost>
  );
}

// As tall without the picker, so that Check moves nothing.
const styles = StyleSheet.create({ heading: { minHeight: size.target } });
