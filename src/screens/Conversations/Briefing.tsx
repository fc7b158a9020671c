import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { StepHeading } from '../../components/exercise/StepHeading';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { selectFinishedStages } from '../../store/conversations/selectors';
import { useAppSelector } from '../../store/hooks';
import { repeatRequest } from '../../utils/conversation/repeat';
import type { Script } from '../../utils/conversation/script';
import { nextStage, type Stage } from '../../utils/conversation/stages';
import { countOf } from '../../utils/text/count';
import { stageOptions } from './stageOptions';

export interface Setting {
  situation: string;
  /** A conversation's one script, or a script for each part in a dialogue. */
  scripts: [Script, ...Script[]];
}

interface Props extends Setting {
  /** The script that has just been played, which is offered again. */
  playedId?: string;
  onStart: (script: Script, stage: Stage) => void;
}

/** Sets the scene, and offers one step less help than the learner has managed with. */
export function Briefing({ situation, scripts, playedId, onStart }: Props): ReactElement {
  const canSpeak = useAppSelector(state => state.settings.speaking);
  const finished = useAppSelector(selectFinishedStages);
  const [script, setScript] = useState(scripts.find(({ id }) => id === playedId) ?? scripts[0]);
  const [chosenStage, setStage] = useState<Stage>();
  const stage = chosenStage ?? nextStage(finished.get(script.id) ?? []);

  return (
    <Screen
      header={<TopBar />}
      footer={<Button label="Start" onPress={() => onStart(script, stage)} />}
    >
      <Stack gap="sm">
        <StepHeading overline={script.part ? 'Role-play' : 'Conversation'} title={script.title} />
        <Text>{situation}</Text>
      </Stack>
      {script.part !== undefined && (
        <Section title="Your part">
          <ChoiceGroup
            label="Your part"
            options={scripts.map(each => ({
              value: each,
              label: each.part ?? '',
              detail: countOf(each.turns.length, 'line'),
            }))}
            value={script}
            onChange={setScript}
          />
        </Section>
      )}
      <Section title="How to answer">
        <ChoiceGroup
          label="How to answer"
          options={stageOptions(canSpeak)}
          value={stage}
          onChange={setStage}
        />
      </Section>
      <Text preset="small" color="muted">
        {`If you miss something, tap or type «${repeatRequest(script)}» to hear it again, slower.`}
      </Text>
    </Screen>
  );
}
