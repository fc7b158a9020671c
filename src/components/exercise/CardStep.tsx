import { use, type ReactElement, type ReactNode } from 'react';

import type { TeachingCard } from '../../utils/course/lesson';
import type { Skill } from '../../utils/lesson/run';
import { PhraseList } from '../audio/PhraseList';
import { ListeningContext } from '../audio/useAutoplay';
import { Button } from '../Button';
import { Markdown } from '../Markdown';
import { Screen } from '../Screen';
import { Stack } from '../Stack';
import { Dialogue } from './Dialogue';
import { LetterCard } from './LetterCard';
import { PutOffButton } from './PutOffButton';
import { StepActions } from './StepActions';
import { StepHeading } from './StepHeading';

function CardBody({ card, byEar }: Pick<Props, 'card' | 'byEar'>): ReactElement {
  const canListen = use(ListeningContext);
  switch (card.kind) {
    case 'letters':
      return (
        <>
          <StepHeading
            overline="New letters"
            title={canListen ? 'Look, then tap to listen' : 'Look at each one'}
          />
          {card.letters.map((letter, index) => (
            <LetterCard key={letter.letter} {...letter} autoplay={index === 0} />
          ))}
        </>
      );
    case 'words':
      return (
        <>
          <StepHeading
            overline="New words"
            title={canListen ? 'Tap each one and say it back' : 'Read each one'}
          />
          <PhraseList phrases={card.words} large autoplay />
        </>
      );
    case 'pattern':
      return (
        <>
          <StepHeading overline="How it works" title={card.title} />
          <Markdown>{card.text}</Markdown>
          <PhraseList phrases={card.examples} />
        </>
      );
    case 'dialogue':
      return (
        <>
          <StepHeading overline={byEar ? 'Conversation' : 'What they said'} title={card.title} />
          <Dialogue lines={card.lines} byEar={byEar} />
        </>
      );
  }
}

interface Props {
  header: ReactNode;
  card: TeachingCard;
  /** A dialogue's first hearing. */
  byEar?: boolean;
  onPutOff: (skill: Skill) => void;
  onContinue: () => void;
  /** Left out on a first go at the lesson. */
  onSkipCards?: () => void;
}

export function CardStep({
  header,
  card,
  byEar,
  onPutOff,
  onContinue,
  onSkipCards,
}: Props): ReactElement {
  const canListen = use(ListeningContext);
  const isHeard = card.kind === 'dialogue' ? byEar : card.kind !== 'pattern';
  const footer = (
    <StepActions label="Continue" onPress={onContinue}>
      {canListen && isHeard && <PutOffButton skill="listening" onPutOff={onPutOff} />}
      {onSkipCards && <Button label="Skip the cards" kind="quiet" onPress={onSkipCards} />}
    </StepActions>
  );
  return (
    <Screen header={header} footer={footer}>
      <Stack gap="lg">
        <CardBody key={String(canListen)} card={card} byEar={byEar} />
      </Stack>
    </Screen>
  );
}
