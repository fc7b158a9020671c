import type { Exercise, ExerciseOf, Frame } from '../course/lesson';
import { gradeDigits } from '../grading/digits';
import { grade, gradeChoice, type Question, type Twins, type Verdict } from '../grading/grade';
import { fromMeaning, fromSounds, type Written } from './written';

/** How an exercise is played. The screens and Explain read this, and never the exercise's type. */
export interface Kind {
  /** The question is a clip alone, a clip with the prompt as its text, a letter, or a line to read. */
  shown: 'clip' | 'captioned' | 'letter' | 'line';
  /** Ukrainian that the learner may ask to see, and the button that asks. */
  hint?: { label: string; text: string };
  /** What to show instead of the clip to someone who cannot listen. */
  inWriting?: (readsCyrillic: boolean) => Written;
  answered: 'choice' | 'tiles' | 'typing' | 'digits';
  /** The sentence whose gaps the tiles or the typed words fill. */
  frame?: Frame;
  grade: (question: Question, answer: string, twins: Twins) => Verdict;
  /** Explain diagnoses the `answer`, only glosses the exercise's `phrase`, or has no words to go by. */
  explained: 'answer' | 'phrase' | 'letter';
  /** What a right answer shows of the phrase's words, which is what the review credits. */
  tests: 'production' | 'meaning' | 'other';
}

function howShown(exercise: Exercise, withoutClip: string): Pick<Kind, 'shown' | 'inWriting'> {
  const { audioKey, instruction, prompt } = exercise;
  if (audioKey === null) return { shown: 'line' };
  if (prompt !== '') return { shown: 'captioned', inWriting: () => ({ instruction, prompt }) };
  return {
    shown: 'clip',
    inWriting: readsCyrillic =>
      (readsCyrillic && exercise.type === 'typeAnswer' && fromMeaning(exercise)) ||
      fromSounds(exercise, withoutClip),
  };
}

const hidingText = ({ audioKey, prompt }: Exercise): Partial<Kind> =>
  audioKey === null ? {} : { shown: 'clip', hint: { label: 'Show the text', text: prompt } };

const KINDS: { [Type in Exercise['type']]: (exercise: ExerciseOf<Type>) => Kind } = {
  listenPick: exercise => ({
    ...howShown(exercise, 'Pick how this is written'),
    ...(exercise.byEar && hidingText(exercise)),
    answered: 'choice',
    grade: gradeChoice,
    explained: exercise.accepted[0] === exercise.phrase.uk ? 'answer' : 'phrase',
    tests: exercise.accepted[0] === exercise.phrase.en ? 'meaning' : 'other',
  }),
  tileTranslate: exercise => ({
    ...howShown(exercise, 'Build this in Cyrillic'),
    answered: 'tiles',
    frame: exercise.frame,
    grade,
    explained: 'answer',
    tests: exercise.audioKey === null ? 'production' : 'other',
  }),
  typeAnswer: exercise => ({
    ...howShown(exercise, 'Write this in Cyrillic'),
    hint: exercise.hint === undefined ? undefined : { label: 'Hint', text: exercise.hint },
    answered: 'typing',
    frame: exercise.frame,
    grade,
    explained: 'answer',
    tests: exercise.audioKey === null ? 'production' : 'other',
  }),
  typeDigits: exercise => ({
    ...howShown(exercise, exercise.instruction),
    ...hidingText(exercise),
    answered: 'digits',
    grade: gradeDigits,
    explained: 'phrase',
    tests: 'other',
  }),
  letterSound: () => ({
    shown: 'letter',
    answered: 'choice',
    grade: gradeChoice,
    explained: 'letter',
    tests: 'other',
  }),
};

export const kindOf = <Type extends Exercise['type']>(
  exercise: ExerciseOf<Type> & { type: Type },
): Kind => KINDS[exercise.type](exercise);

export const gradeExercise = (exercise: Exercise, answer: string, twins: Twins): Verdict =>
  kindOf(exercise).grade(exercise, answer, twins);

/** The exercise as it is shown with no sound. It has the same answers. */
export function inWriting(exercise: Exercise, { readsCyrillic = false } = {}): Exercise {
  const written = kindOf(exercise).inWriting?.(readsCyrillic);
  return written ? { ...exercise, ...written, audioKey: null } : exercise;
}
