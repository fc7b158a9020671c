import { use, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { selectTwins } from '../../store/course/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectShowsTransliteration } from '../../store/progress/selectors';
import { selectUsesAppKeyboard } from '../../store/settings';
import { shuffled } from '../../utils/chance/random';
import type { Exercise } from '../../utils/course/lesson';
import { gradeExercise, inWriting, kindOf } from '../../utils/exercise/kinds';
import { DONT_KNOW, isDontKnow, MAX_ANSWER_LENGTH, type Verdict } from '../../utils/grading/grade';
import type { Answer, Skill } from '../../utils/lesson/run';
import { ListeningContext } from '../audio/useAutoplay';
import { useClip } from '../audio/useClip';
import { Button } from '../Button';
import { ExplanationSheet } from '../explanation/ExplanationSheet';
import { CyrillicKeyboard } from '../keyboard/CyrillicKeyboard';
import { useDraft, useFromText } from '../keyboard/useTyping';
import { Screen } from '../Screen';
import type { ColorName } from '../theme';
import { Feedback } from './Feedback';
import { PutOffButton } from './PutOffButton';
import { Question } from './Question';
import { StepActions } from './StepActions';
import { useChime } from './useChime';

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

const bannerColor = (verdict: Verdict): ColorName =>
  verdict.correct ? 'correctSoft' : isDontKnow(verdict) ? 'sunken' : 'viburnumSoft';

export function ExerciseStep({
  header,
  exercise,
  isSecondTry,
  outcome,
  hinted,
  checkLabel = 'Check',
  onHint,
  onCheck,
  onExplain,
  onPutOff,
  onContinue,
}: Props): ReactElement {
  const twins = useAppSelector(selectTwins);
  const usesAppKeyboard = useAppSelector(selectUsesAppKeyboard);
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
  const [explaining, setExplaining] = useState(false);
  useChime(outcome?.verdict);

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
  const explain = () => {
    setExplaining(true);
    onExplain();
  };
  const giveUp = () => {
    setChosen([]);
    onCheck('', DONT_KNOW);
    explain();
  };

  const footer = outcome ? (
    <Feedback
      exercise={exercise}
      verdict={outcome.verdict}
      onExplain={explain}
      onContinue={onContinue}
    />
  ) : (
    <>
      {answered === 'typing' && usesAppKeyboard && <CyrillicKeyboard {...draft.keys} />}
      <StepActions label={checkLabel} disabled={!hasAnswer} onPress={check}>
        {isHeard && <PutOffButton skill="listening" onPutOff={onPutOff} />}
        {isHeard && clip.status === 'failed' ? (
          <Button label="Skip this one" kind="quiet" onPress={onContinue} />
        ) : (
          <Button label="I don't know" kind="quiet" onPress={giveUp} />
        )}
      </StepActions>
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      tallFooter
      endsInField={isTyped}
      footerColor={outcome && bannerColor(outcome.verdict)}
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
      {explaining && outcome && (
        <ExplanationSheet
          exercise={exercise}
          answer={outcome.answer}
          verdict={outcome.verdict}
          onClose={() => setExplaining(false)}
        />
      )}
    </Screen>
  );
}
