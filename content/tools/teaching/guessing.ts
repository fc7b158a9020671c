import type { Exercise } from '../../../src/utils/course/lesson';
import type { ContentPack } from '../../../src/utils/course/pack';
import { kindOf } from '../../../src/utils/exercise/kinds';
import { authoredId } from '../compile/culture';
import { type Choice, gainOf, type Trick, TRICKS } from './tricks';

/** How well one trick does on one kind of question. */
export interface Guessing {
  kind: string;
  questions: number;
  trick: Trick;
  /** Percentage points above chance. */
  points: number;
  /** The exercises that it does better than chance on, the worst first. */
  exerciseIds: string[];
}

function choiceOf(exercise: Exercise): Choice | undefined {
  const { answered, frame, shown } = kindOf(exercise);
  const { instruction, prompt, options, accepted } = exercise;
  const right = options.find(option => accepted.includes(option));
  if (!right || !(answered === 'choice' || frame)) return undefined;
  return { question: shown === 'clip' ? instruction : `${instruction} ${prompt}`, options, right };
}

function kindInLessons(exercise: Exercise): string {
  const { frame, shown, tests, explained } = kindOf(exercise);
  if (frame) return 'gaps';
  if (shown === 'letter') return 'letters';
  if (tests === 'meaning') return 'meanings';
  return explained === 'answer' ? 'what you hear' : 'questions';
}

type Course = Pick<ContentPack, 'lessons' | 'grammar' | 'culture'>;

function listChoices({ lessons, grammar, culture }: Course) {
  const all = [
    ...lessons.flatMap(({ exercises }) => exercises.map(it => [kindInLessons(it), it] as const)),
    ...grammar.flatMap(({ miniExercises }) => miniExercises.map(it => ['modules', it] as const)),
    ...culture.flatMap(({ quiz }) => quiz.map(it => ['quizzes', it] as const)),
  ];
  const unique = new Map(all.map(([kind, it]) => [authoredId(it.id), { kind, exercise: it }]));
  return [...unique].flatMap(([id, { kind, exercise }]) => {
    const choice = choiceOf(exercise);
    return choice ? { ...choice, kind, id } : [];
  });
}

/** Every trick on every kind of question, the most successful first. */
export function measureGuessing(course: Course): Guessing[] {
  const choices = listChoices(course);
  return [...new Set(choices.map(({ kind }) => kind))]
    .flatMap(kind => {
      const ofKind = choices.filter(choice => choice.kind === kind);
      return (Object.keys(TRICKS) as Trick[]).map(trick => {
        const gains = ofKind.map(choice => ({ id: choice.id, gain: gainOf(trick, choice) }));
        const wins = gains.filter(({ gain }) => gain > 0).sort((a, b) => b.gain - a.gain);
        const total = gains.reduce((sum, { gain }) => sum + gain, 0);
        const points = (100 * total) / ofKind.length;
        const exerciseIds = wins.map(({ id }) => id);
        return { kind, questions: ofKind.length, trick, points, exerciseIds };
      });
    })
    .sort((a, b) => b.points - a.points);
}

export const bestOfEachKind = (all: Guessing[]): Guessing[] =>
  all.filter((each, index) => all.findIndex(({ kind }) => kind === each.kind) === index);
