import type { ReactElement, ReactNode } from 'react';

import type { TeachingCard } from '../../utils/course/lesson';
import { PhraseList } from '../audio/PhraseList';
import { Button } from '../Button';
import { Markdown } from '../Markdown';
import { Screen } from '../Screen';
import { Stack } from '../Stack';
import { Dialogue } from './Dialogue';
import { LetterCard } from './LetterCard';
import { StepHeading } from './StepHeading';

function CardBody({ card }: { card: TeachingCard }): ReactElement {
  switch (card.kind) {
    case 'letters':
      return (
        <>
          <StepHeading overline="New letters" title="Look, then tap to listen" />
          {card.letters.map((letter, index) => (
            <LetterCard key={letter.letter} {...letter} autoplay={index === 0} />
          ))}
        </>
      );
    case 'words':
      return (
        <>
          <StepHeading overline="New words" title="Tap each one and say it back" />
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
          <StepHeading overline="Conversation" title={card.title} />
          <Dialogue lines={card.lines} />
        </>
      );
  }
}

interface Props {
  header: ReactNode;
  card: TeachingCard;
  onContinue: () => void;
}

export function CardStep({ header, card, onContinue }: Props): ReactElement {
  return (
    <Screen header={header} footer={<Button label="Continue" onPress={onContinue} />}>
      <Stack gap="lg">
        <CardBody card={card} />
      </Stack>
    </Screen>
  );
}
