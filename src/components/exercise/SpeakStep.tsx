import type { ReactElement, ReactNode } from 'react';

import type { Phrase } from '../../utils/course/common';
import type { Skill } from '../../utils/lesson/run';
import { Screen } from '../Screen';
import { SpokenTurn } from '../speaking/SpokenTurn';
import { PutOffButton } from './PutOffButton';
import { StepActions } from './StepActions';
import { StepHeading } from './StepHeading';

interface Props {
  header: ReactNode;
  phrase: Phrase;
  recall: boolean;
  onPutOff: (skill: Skill) => void;
  onContinue: () => void;
}

/** An unscored turn to speak. Continue never waits for a recording, since there may be no microphone. */
export function SpeakStep({ header, phrase, recall, onPutOff, onContinue }: Props): ReactElement {
  const footer = (
    <StepActions label="Continue" onPress={onContinue}>
      <PutOffButton skill="speaking" onPutOff={onPutOff} />
    </StepActions>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepHeading
        overline="Your turn"
        title={recall ? 'Say this in Ukrainian' : 'Listen, then say it aloud'}
      />
      <SpokenTurn phrase={phrase} recall={recall} />
    </Screen>
  );
}
