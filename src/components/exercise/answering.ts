import type { Exercise } from '../../utils/course/lesson';
import { isDontKnow, type Verdict } from '../../utils/grading/grade';
import type { Draft } from '../keyboard/draft';

export type Tone = 'action' | 'correct' | 'viburnum';

/** What every way of answering is given. */
export interface AnsweringProps {
  exercise: Exercise;
  /** In the order to show them. */
  options: readonly string[];
  /** Positions in `options`, in the order that they were tapped. */
  chosen: readonly number[];
  onChoose: (chosen: number[]) => void;
  /** What has been typed. */
  draft: Draft;
  onSubmit: () => void;
  /** Set once the answer has been checked, which freezes it. */
  verdict: Verdict | undefined;
  /** The answer is only compared with the model, so it is not coloured as wrong. */
  isCompared?: boolean;
}

/** The colours of the words that the learner has placed, before and after Check. */
export const toneOf = (verdict: Verdict | undefined): Tone =>
  verdict === undefined || isDontKnow(verdict)
    ? 'action'
    : verdict.correct
      ? 'correct'
      : 'viburnum';
