import { useState, type ReactElement, type ReactNode } from 'react';

import type { Phrase } from '../../utils/course/common';
import type { Skill } from '../../utils/lesson/run';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { SpokenTurn } from '../speaking/SpokenTurn';
import { PutOffButton } from './PutOffButton';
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
  const [hasSpoken, setSpoken] = useState(false);
  const footer = (
    <>
      <PutOffButton skill="speaking" onPutOff={onPutOff} />
      <Button kind={hasSpoken ? 'primary' : 'secondary'} label="Continue" onPress={onContinue} />
    </>
  );
  return (
    <Screen header={header} footer={footer} tallFooter>
      <StepHeading
        overline="Your turn"
        title={recall ? 'Say this in Ukrainian' : 'Listen, then say it aloud'}
      />
      <SpokenTurn phrase={phrase} recall={recall} onSpoken={() => setSpoken(true)} />
    </Screen>
  );
}
