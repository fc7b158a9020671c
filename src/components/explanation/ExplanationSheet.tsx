import { useMemo, type ReactElement } from 'react';

import { selectTwins } from '../../store/course/selectors';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { dictionaryOf } from '../../utils/diagnosis/dictionary/Dictionary';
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
  const lexicon = usePart('lexicon');
  const twins = useAppSelector(selectTwins);
  const explanation = useMemo(
    () => explain({ exercise, answer, verdict }, lexicon && dictionaryOf(lexicon), twins),
    [exercise, answer, verdict, lexicon, twins],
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
