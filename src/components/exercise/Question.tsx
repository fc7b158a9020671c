import { memo, type ReactElement } from 'react';

import type { Clip } from '../audio/useClip';
import type { Draft } from '../keyboard/draft';
import { UkrainianField } from '../keyboard/UkrainianField';
import { useField } from '../keyboard/useTyping';
import type { ChoosingProps } from './choosing';
import { GapAnswer } from './GapAnswer';
import { PickAnswer } from './PickAnswer';
import { Prompt } from './Prompt';
import { StepHeading } from './StepHeading';
import { TileAnswer } from './TileAnswer';

interface TypingProps {
  draft: Draft;
  onSubmit: () => void;
}

interface Props extends ChoosingProps, TypingProps {
  isSecondTry: boolean;
  clip: Clip;
}

function TypedAnswer({
  draft,
  onSubmit,
  editable,
}: TypingProps & { editable: boolean }): ReactElement {
  return (
    <UkrainianField
      {...useField(draft)}
      label="Your answer"
      hideLabel
      editable={editable}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}

/** The body of an exercise: what is asked, and the place to answer it. */
export const Question = memo(function Question({
  isSecondTry,
  clip,
  draft,
  onSubmit,
  ...choosing
}: Props): ReactElement {
  const { exercise, verdict } = choosing;
  const OptionAnswer =
    exercise.type !== 'tileTranslate' ? PickAnswer : exercise.frame ? GapAnswer : TileAnswer;
  return (
    <>
      <StepHeading
        overline={isSecondTry ? 'One more try' : undefined}
        title={exercise.instruction}
      />
      <Prompt exercise={exercise} clip={clip} />
      {exercise.type === 'typeAnswer' ? (
        <TypedAnswer draft={draft} onSubmit={onSubmit} editable={!verdict} />
      ) : (
        <OptionAnswer {...choosing} />
      )}
    </>
  );
});
