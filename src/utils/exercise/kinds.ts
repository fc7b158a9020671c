import type { Exercise, ExerciseOf, Frame } from '../course/lesson';
import { grade, gradeChoice, type Question, type Twins, type Verdict } from '../grading/grade';

/** How an exercise is played. The screens and Explain read this, and never the exercise's type. */
export interface Kind {
  /** The question is a clip (with the prompt as its text, if any), a letter, or a line to read. */
  shown: 'clip' | 'letter' | 'line';
  answered: 'choice' | 'tiles' | 'typing';
  /** The sentence whose gaps the tiles or the typed words fill. */
  frame?: Frame;
  grade: (question: Question, answer: string, twins: Twins) => Verdict;
  /** Explain diagnoses the `answer`, only glosses the exercise's `phrase`, or has no words to go by. */
  explained: 'answer' | 'phrase' | 'letter';
}

const clipOrLine = ({ audioKey }: Exercise) => (audioKey === null ? 'line' : 'clip');

const KINDS: { [Type in Exercise['type']]: (exercise: ExerciseOf<Type>) => Kind } = {
  listenPick: exercise => ({
    shown: clipOrLine(exercise),
    answered: 'choice',
    grade: gradeChoice,
    explained: exercise.accepted[0] === exercise.phrase.uk ? 'answer' : 'phrase',
  }),
  tileTranslate: exercise => ({
    shown: clipOrLine(exercise),
    answered: 'tiles',
    frame: exercise.frame,
    grade,
    explained: 'answer',
  }),
  typeAnswer: exercise => ({
    shown: clipOrLine(exercise),
    answered: 'typing',
    frame: exercise.frame,
    grade,
    explained: 'answer',
  }),
  letterSound: () => ({
    shown: 'letter',
    answered: 'choice',
    grade: gradeChoice,
    explained: 'letter',
  }),
};

export const kindOf = <Type extends Exercise['type']>(
  exercise: ExerciseOf<Type> & { type: Type },
): Kind => KINDS[exercise.type](exercise);

export const gradeExercise = (exercise: Exercise, answer: string, twins: Twins): Verdict =>
  kindOf(exercise).grade(exercise, answer, twins);
