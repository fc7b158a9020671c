import { useMemo, type ReactElement } from 'react';

import { selectTwins } from '../../store/course/selectors';
import { useAppSelector } from '../../store/hooks';
import { useDictionary } from '../../store/words/useDictionary';
import { type Attempt, explain } from '../../utils/diagnosis/explain';
import { Section } from '../Section';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';
import { Answers } from './Answers';
import { RelatedLinks } from './RelatedLinks';
import { Remarks } from './Remarks';
import { WordByWord } from './WordByWord';

interface Props extends Attempt {
  onClose: () => void;
}

export function ExplanationSheet({ exercise, answer, verdict, onClose }: Props): ReactElement {
  const dictionary = useDictionary();
  const twins = useAppSelector(selectTwins);
  const explanation = useMemo(
    () => explain({ exercise, answer, verdict }, dictionary, twins),
    [exercise, answer, verdict, dictionary, twins],
  );
  const { remarks, pattern, glosses } = explanation;

  return (
    <Sheet title={verdict.correct ? 'Why it is right' : 'What went wrong'} onClose={onClose}>
      <Answers explanation={explanation} phrase={exercise.phrase} />
      <Remarks remarks={remarks} />
      {pattern !== undefined && (
        <Section title="The pattern">
          <Text>{pattern}</Text>
        </Section>
      )}
      <RelatedLinks exercise={exercise} onLeave={onClose} />
      <WordByWord glosses={glosses} />
    </Sheet>
  );
}
