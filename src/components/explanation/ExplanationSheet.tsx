import type { ReactElement } from 'react';

import type { Exercise } from '../../utils/course/lesson';
import { lookUpExplanation } from '../../utils/grading/authored';
import type { Verdict } from '../../utils/grading/grade';
import { PhraseList } from '../audio/PhraseList';
import { Section } from '../Section';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';
import { RelatedLinks } from './RelatedLinks';

interface Props {
  exercise: Exercise;
  answer: string;
  verdict: Verdict;
  onClose: () => void;
}

export function ExplanationSheet({ exercise, answer, verdict, onClose }: Props): ReactElement {
  const { mistake, pattern } = lookUpExplanation(exercise, answer);
  return (
    <Sheet title={verdict.correct ? 'Why it is right' : 'What went wrong'} onClose={onClose}>
      <Section title="Your answer">
        <Text preset="ukrainian">{answer}</Text>
      </Section>
      <Section title="Correct answer">
        <PhraseList phrases={[exercise.phrase]} />
      </Section>
      {!verdict.correct && mistake !== undefined && <Text>{mistake}</Text>}
      <Text>{pattern}</Text>
      <RelatedLinks exercise={exercise} onLeave={onClose} />
    </Sheet>
  );
}
