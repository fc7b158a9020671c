import { useMemo, type ReactElement } from 'react';

import { selectBetter, selectTwins } from '../../store/course/selectors';
import { useAppSelector } from '../../store/hooks';
import { useDictionary } from '../../store/words/useDictionary';
import { type Attempt, explain } from '../../utils/diagnosis/explain';
import { isDontKnow } from '../../utils/grading/grade';
import { PhraseList } from '../audio/PhraseList';
import { Section } from '../Section';
import { Sheet } from '../sheet/Sheet';
import { Text } from '../Text';
import { Answers } from './Answers';
import { RelatedLinks } from './RelatedLinks';
import { Remarks } from './Remarks';
import { WordByWord } from './WordByWord';

interface Props extends Attempt {
  /** The character whose line the answer differs from. The line is explained, and the answer is not judged. */
  comparedWith?: string;
  onClose: () => void;
}

const rightAttempt = (exercise: Attempt['exercise'], answer: string): Attempt => ({
  exercise,
  answer,
  verdict: { correct: true, matched: answer, swaps: [] },
});

export function ExplanationSheet({
  exercise,
  answer,
  verdict,
  comparedWith,
  onClose,
}: Props): ReactElement {
  const dictionary = useDictionary();
  const twins = useAppSelector(selectTwins);
  const better = useAppSelector(selectBetter);
  const isJudged = comparedWith === undefined;
  const isShown = isDontKnow(verdict);
  const model = !isJudged ? exercise.phrase.uk : isShown ? exercise.accepted[0] : undefined;
  const explanation = useMemo(
    () =>
      explain(
        model ? rightAttempt(exercise, model) : { exercise, answer, verdict },
        dictionary,
        twins,
        better,
      ),
    [model, exercise, answer, verdict, dictionary, twins, better],
  );
  const { remarks, pattern, glosses } = explanation;
  const judgement = isShown
    ? 'The answer, explained'
    : verdict.correct
      ? 'Why it is right'
      : 'What went wrong';

  return (
    <Sheet title={isJudged ? judgement : `What ${comparedWith} said`} onClose={onClose}>
      {isJudged ? (
        <Answers explanation={explanation} phrase={exercise.phrase} isShown={isShown} />
      ) : (
        <PhraseList phrases={[exercise.phrase]} />
      )}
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
