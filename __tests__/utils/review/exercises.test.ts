import { exerciseSchema } from '../../../src/utils/course/lesson';
import { gradeExercise } from '../../../src/utils/exercise/kinds';
import { normalize } from '../../../src/utils/grading/normalize';
import { inFrame } from '../../../src/utils/grading/readings';
import { exerciseFor } from '../../../src/utils/review/exercises';
import { STAGES } from '../../../src/utils/review/stage';
import { tasksFor } from '../../../src/utils/review/tasks';
import { outcomeOf, pack, twins } from './support';

const authored = new Map(pack.lessons.flatMap(it => it.exercises).map(it => [it.id, it]));
const asked = pack.sentences.flatMap(sentence =>
  STAGES.flatMap(stage =>
    tasksFor(
      sentence,
      stage,
      sentence.words.map(({ id }) => id),
    ),
  ).map(task => ({
    task,
    exercise: exerciseFor(task, id => authored.get(id)),
  })),
);
const named = list => list.map(({ exercise }) => `${exercise.instruction}: ${exercise.phrase.uk}`);

function wordIn(uk, written) {
  const sentence = pack.sentences.find(({ phrase }) => phrase.uk === uk);
  return sentence.words.find(({ at }) => uk.slice(...at) === written);
}

test('every exercise is valid, and its gaps make its sentence', () => {
  const broken = asked.filter(
    ({ task, exercise }) =>
      !exerciseSchema.safeParse(exercise).success ||
      (task.gaps && inFrame(exercise, exercise.accepted[0]) !== exercise.phrase.uk),
  );
  expect(named(broken)).toEqual([]);
});

test('a right answer earns credit for just the words that the task was chosen for', () => {
  const isTaught = new Set(pack.words.map(({ id }) => id));
  const dishonest = asked.filter(({ task, exercise }) => {
    const { produced, understood } = outcomeOf(exercise, exercise.accepted[0]);
    const credited = (produced ?? understood).filter(id => isTaught.has(id));
    return String(credited.sort()) !== String([...task.wordIds].sort());
  });
  expect(named(dishonest)).toEqual([]);
});

test('no wrong tile is graded as right in any gap', () => {
  const doubled = asked.filter(({ task, exercise }) => {
    const right = normalize(exercise.accepted[0]).split(' ');
    const wrong = task.gaps ? exercise.options.slice(task.gaps.length) : [];
    return wrong.some(tile =>
      right.some(
        (_, gap) => gradeExercise(exercise, right.with(gap, tile).join(' '), twins).correct,
      ),
    );
  });
  expect(named(doubled)).toEqual([]);
});

test('a sentence has only words that have been taught by its lesson', () => {
  const placeOf = new Map(pack.lessons.map(({ id }, place) => [id, place]));
  const taughtAt = new Map(pack.words.map(({ id, lessonIds }) => [id, placeOf.get(lessonIds[0])]));
  const early = pack.sentences.filter(({ lessonId, words }) =>
    words.some(({ id }) => taughtAt.get(id) > placeOf.get(lessonId)),
  );
  expect(early).toEqual([]);
});

test('wrong meanings are mutual, so nothing but the Ukrainian tells which option is right', () => {
  const sets = pack.sentences.flatMap(({ phrase, meanings }) =>
    meanings ? [[phrase.en, ...meanings.wrong].sort()] : [],
  );
  const uses = new Map();
  for (const set of sets) uses.set(String(set), (uses.get(String(set)) ?? 0) + 1);
  expect(sets.filter(set => uses.get(String(set)) % set.length !== 0)).toEqual([]);
});

test('a form that the sentence leaves open is neither a wrong tile nor asked for in writing', () => {
  const verb = wordIn('Я давно́ тебе́ не ба́чив.', 'ба́чив');
  expect(verb.wrongForms).toBeUndefined();
  expect(verb.spellings).toBeUndefined();
  expect(wordIn('Я зна́ю цю пі́сню.', 'пі́сню').wrongForms).toContain('пі́сня');
  expect(wordIn('Я зна́ю цю пі́сню.', 'пі́сню').wrongForms).not.toContain('пі́сні');
});
