import { memo, type ComponentType, type ReactElement } from 'react';

import { kindOf, type Kind } from '../../utils/exercise/kinds';
import type { Clip } from '../audio/useClip';
import type { AnsweringProps } from './answering';
import { AskedText } from './AskedText';
import { DigitsAnswer } from './DigitsAnswer';
import { Hint } from './Hint';
import { PickAnswer } from './PickAnswer';
import { Prompt } from './Prompt';
import { StepHeading } from './StepHeading';
import { TileAnswer } from './TileAnswer';
import { TypedAnswer } from './TypedAnswer';

const ANSWERS: Record<Kind['answered'], ComponentType<AnsweringProps>> = {
  choice: PickAnswer,
  tiles: TileAnswer,
  typing: TypedAnswer,
  digits: DigitsAnswer,
};

interface Props extends AnsweringProps {
  isSecondTry: boolean;
  clip: Clip;
  hinted: boolean;
  onHint: () => void;
}

/** The body of an exercise: what is asked, and the place to answer it. */
export const Question = memo(function Question({
  isSecondTry,
  clip,
  hinted,
  onHint,
  ...answering
}: Props): ReactElement {
  const { exercise, verdict } = answering;
  const { answered, hint } = kindOf(exercise);
  const showsAnsweredText = verdict !== undefined && hint?.text === exercise.prompt;
  const Answer = ANSWERS[answered];
  return (
    <>
      <StepHeading
        overline={isSecondTry ? 'One more try' : undefined}
        title={exercise.instruction}
      />
      <Prompt exercise={exercise} clip={clip} isAnswered={verdict !== undefined} />
      {hint && (
        <Hint
          label={hint.label}
          isShown={hinted || showsAnsweredText}
          onAsk={verdict ? undefined : onHint}
        >
          <AskedText text={hint.text} english={exercise.phrase.en} isAnswered={showsAnsweredText} />
        </Hint>
      )}
      <Answer {...answering} />
    </>
  );
});
