import { use, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { selectTwins } from '../../store/course/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectShowsTransliteration } from '../../store/progress/selectors';
import { shuffled } from '../../utils/chance/random';
import type { Exercise } from '../../utils/course/lesson';
import { gradeExercise, inWriting, kindOf } from '../../utils/exercise/kinds';
import { DONT_KNOW, MAX_ANSWER_LENGTH, type Verdict } from '../../utils/grading/grade';
import type { Answer, Skill } from '../../utils/lesson/run';
import { ListeningContext } from '../audio/useAutoplay';
import { useClip } from '../audio/useClip';
import { useDraft, useFromText } from '../keyboard/useTyping';
import { AnswerScreen } from './AnswerScreen';
import { Question } from './Question';

interface Props {
  header: ReactNode;
  exercise: Exercise;
  isSecondTry: boolean;
  /** The answer, once it has been checked. */
  outcome: Answer | undefined;
  hinted: boolean;
  checkLabel?: string;
  onHint: () => void;
  onCheck: (answer: string, verdict: Verdict) => void;
  onExplain: () => void;
  onPutOff: (skill: Skill) => void;
  /** Also skips an exercise that cannot be heard. */
  onContinue: () => void;
}

export function ExerciseStep({
  exercise,
  isSecondTry,
  outcome,
  hinted,
  onHint,
  onCheck,
  onPutOff,
  ...screen
}: Props): ReactElement {
  const twins = useAppSelector(selectTwins);
  const canListen = use(ListeningContext);
  const readsCyrillic = !useAppSelector(selectShowsTransliteration);
  const shown = useMemo(
    () => (canListen ? exercise : inWriting(exercise, { readsCyrillic })),
    [canListen, exercise, readsCyrillic],
  );
  const clip = useClip(shown.audioKey, { autoplay: true });
  const draft = useDraft(MAX_ANSWER_LENGTH);
  const [options] = useState(() => shuffled(exercise.options, Math.random));
  const [chosen, setChosen] = useState<number[]>([]);

  const isHeard = shown.audioKey !== null;
  const { answered, frame } = kindOf(exercise);
  const isTyped = answered === 'typing' || answered === 'digits';
  const picked = chosen.map(index => options[index]).join(' ');
  const hasAnswer = useFromText(draft, text =>
    isTyped ? text.trim() !== '' : chosen.length > (frame?.between?.length ?? 0),
  );
  const check = useCallback(() => {
    const answer = isTyped ? draft.read().text : picked;
    if (hasAnswer) onCheck(answer, gradeExercise(exercise, answer, twins));
  }, [isTyped, draft, picked, hasAnswer, onCheck, exercise, twins]);
  function giveUp() {
    setChosen([]);
    onCheck('', DONT_KNOW);
  }

  return (
    <AnswerScreen
      {...screen}
      endsInField={isTyped}
      keys={answered === 'typing' ? draft.keys : undefined}
      outcome={outcome}
      hasAnswer={hasAnswer}
      onCheck={check}
      onDontKnow={giveUp}
      onSkip={isHeard && clip.status === 'failed' ? screen.onContinue : undefined}
      onPutOff={isHeard ? onPutOff : undefined}
    >
      <Question
        // A new heading takes the focus from the button that has gone.
        key={String(isHeard)}
        exercise={shown}
        isSecondTry={isSecondTry}
        clip={clip}
        hinted={hinted}
        onHint={onHint}
        options={options}
        chosen={chosen}
        onChoose={setChosen}
        draft={draft}
        onSubmit={check}
        verdict={outcome?.verdict}
      />
    </AnswerScreen>
  );
}
