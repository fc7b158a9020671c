import type { Lesson } from '../../../src/utils/course/lesson';
import type { Lexicon } from '../lexicon/Lexicon';
import { CARD_READERS } from './cards';
import type { Compilation } from './Compilation';
import { EXERCISE_KINDS, readExercise } from './exercises';
import type { LessonOutline, StepOutline } from './outline';

const DEFAULT_XP = 10;

export function readLesson(
  path: string,
  place: Pick<Lesson, 'id' | 'unitId' | 'order'>,
  course: Compilation,
  lexicon: Lexicon,
  { teachesReading = false } = {},
): { lesson: Lesson; outline: Omit<LessonOutline, 'unitOrder'> } {
  const root = course.source.yaml(path);
  root.allow(['title', 'situation', 'grammar', 'review', 'xp', 'steps']);
  course.ids.declare('lesson', place.id, root);
  const grammar = root.optional('grammar');
  const owner = {
    id: place.id,
    grammarId: grammar ? course.ids.refer('grammar', grammar) : null,
    teachesReading,
  };
  const cards: Lesson['cards'] = [];
  const exercises: Lesson['exercises'] = [];

  const list = root.get('steps');
  const steps = list.items().map((step): StepOutline => {
    const readCard = Object.entries(CARD_READERS).find(([key]) => step.has(key))?.[1];
    if (readCard) {
      const { card, ...outline } = readCard(step, exercises.length, course, lexicon);
      cards.push(card);
      return { kind: card.kind, ...outline };
    }
    if (!['id', ...EXERCISE_KINDS].some(key => step.has(key))) {
      const kinds = [...Object.keys(CARD_READERS), ...EXERCISE_KINDS];
      step.reportShape(`A step needs one of ${kinds.join(', ')}.`);
      return { kind: 'malformed', uses: [] };
    }
    const read = readExercise(step, owner, course, lexicon);
    if (read) exercises.push(read.exercise);
    return { kind: read ? 'exercise' : 'malformed', uses: read?.uses ?? [] };
  });

  const lesson = {
    ...place,
    title: course.prose(root.get('title')),
    situation: course.prose(root.get('situation')),
    xp: root.optional('xp')?.integer(1, 100) ?? DEFAULT_XP,
    review: root.flag('review'),
    wordIds: steps.flatMap(step => step.newWords ?? []).map(({ id }) => id),
    cards,
    exercises,
  };
  const isWhole =
    steps.length > 0 &&
    !course.source.damaged.has(path) &&
    steps.every(step => step.kind !== 'malformed');
  return { lesson, outline: { id: place.id, field: list, steps, isWhole } };
}
