import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectUsesAppKeyboard } from '../../store/settings';
import { isDontKnow, type Verdict } from '../../utils/grading/grade';
import type { Answer, Skill } from '../../utils/lesson/run';
import { Button } from '../Button';
import { ExplanationSheet } from '../explanation/ExplanationSheet';
import { CyrillicKeyboard } from '../keyboard/CyrillicKeyboard';
import type { Draft } from '../keyboard/draft';
import { Screen } from '../Screen';
import type { ColorName } from '../theme';
import { isSideways, useIsCrowded } from '../windowSize';
import { Feedback } from './Feedback';
import { PutOffButton } from './PutOffButton';
import { StepActions } from './StepActions';
import { useChime } from './useChime';

interface Props {
  header: ReactNode;
  /** The question, and the place to answer it. */
  children: ReactNode;
  endsInField: boolean;
  /** Given where the answer is typed in Ukrainian. */
  keys?: Draft['keys'];
  /** The answer, once it has been checked. */
  outcome: Answer | undefined;
  /** Whose line it is, where an answer that differs from it may be right too. */
  comparedWith?: string;
  checkLabel?: string;
  hasAnswer: boolean;
  onCheck: () => void;
  onDontKnow: () => void;
  /** Given where the question cannot be heard. It takes the place of "I don't know". */
  onSkip?: () => void;
  /** Given where there is something to listen to. */
  onPutOff?: (skill: Skill) => void;
  onExplain: () => void;
  onContinue: () => void;
}

function bannerColor(verdict: Verdict, isCompared: boolean): ColorName {
  if (verdict.correct) return 'correctSoft';
  return isCompared || isDontKnow(verdict) ? 'sunken' : 'viburnumSoft';
}

/** What surrounds any graded question: the keyboard and Check, then the verdict and its explanation. */
export function AnswerScreen({
  header,
  children,
  endsInField,
  keys,
  outcome,
  comparedWith,
  checkLabel = 'Check',
  hasAnswer,
  onCheck,
  onDontKnow,
  onSkip,
  onPutOff,
  onExplain,
  onContinue,
}: Props): ReactElement {
  const usesAppKeyboard = useAppSelector(selectUsesAppKeyboard);
  const window = useWindowDimensions();
  const isCrowded = useIsCrowded() || isSideways(window);
  const [isExplaining, setExplaining] = useState(false);
  const isCompared = comparedWith !== undefined;
  useChime(isCompared ? undefined : outcome?.verdict);

  function explain() {
    setExplaining(true);
    onExplain();
  }
  function giveUp() {
    onDontKnow();
    explain();
  }

  const putOff = onPutOff && !outcome && <PutOffButton skill="listening" onPutOff={onPutOff} />;
  const footer = outcome ? (
    <Feedback
      exercise={outcome.exercise}
      verdict={outcome.verdict}
      comparedWith={comparedWith}
      onExplain={explain}
      onContinue={onContinue}
    />
  ) : (
    <>
      {keys && usesAppKeyboard && <CyrillicKeyboard {...keys} />}
      <StepActions label={checkLabel} disabled={!hasAnswer} onPress={onCheck}>
        {!isCrowded && putOff}
        {onSkip ? (
          <Button label="Skip this one" kind="quiet" onPress={onSkip} />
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
      endsInField={endsInField}
      footerColor={outcome && bannerColor(outcome.verdict, isCompared)}
    >
      {/* In large text or a low window, the footer has no room for another row. */}
      {isCrowded && putOff}
      {children}
      {isExplaining && outcome && (
        <ExplanationSheet
          {...outcome}
          comparedWith={comparedWith}
          onClose={() => setExplaining(false)}
        />
      )}
    </Screen>
  );
}
