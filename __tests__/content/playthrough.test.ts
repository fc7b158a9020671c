import { splitPack } from '../../src/utils/course/parts';
import { gradeExercise } from '../../src/utils/exercise/kinds';
import { buildTwins } from '../../src/utils/grading/grade';
import { normalize } from '../../src/utils/grading/normalize';
import { accuracyOf, advanceRun, startRun } from '../../src/utils/lesson/run';
import { EMPTY_DIGEST, extendDigest } from '../../src/utils/progress/digest';
import { lessonStates } from '../../src/utils/progress/unlocking';
import { Job } from '../../src/utils/steps/Job';
import { tapsFor } from '../support/answers';
import { course } from '../support/course';

const pack = course();
const parts = new Job(splitPack(pack)).finish();
const twins = buildTwins(pack.twins);

/** Answers as the screen would: by typing, or with the options that are on offer. */
function play({ exercises, cards }) {
  let run = startRun(exercises, cards);
  for (let step = run.steps[0]; step; step = run.steps[run.index]) {
    if (step.kind === 'exercise') {
      const { exercise } = step;
      const answer =
        exercise.type === 'typeAnswer'
          ? normalize(exercise.accepted[0])
          : tapsFor(exercise).join(' ');
      run = advanceRun(run, {
        type: 'checked',
        answer,
        verdict: gradeExercise(exercise, answer, twins),
      });
    }
    run = advanceRun(run, { type: 'left', index: run.index });
  }
  return accuracyOf(run.answers);
}

test('every lesson can be played in turn, and the whole course unlocks', () => {
  const ids = parts.outline.lessons.map(({ id }) => id);
  let digest = EMPTY_DIGEST;
  for (const { id, unitId } of parts.outline.lessons) {
    const open = [...lessonStates(ids, digest)].filter(([, state]) => state === 'open');
    expect(open).toEqual([[id, 'open']]);
    const accuracy = play(parts[`unit/${unitId}`].find(lesson => lesson.id === id));
    expect([id, accuracy]).toEqual([id, 1]);
    digest = extendDigest(digest, [{ kind: 'result', lessonId: id, accuracy }]);
  }
  expect(new Set(lessonStates(ids, digest).values())).toEqual(new Set(['done']));
  expect(ids.length).toBeGreaterThanOrEqual(100);
});

test('every grammar module and quiz can be finished without a mistake', () => {
  const runs = [
    ...pack.grammar.map(module => module.miniExercises),
    ...pack.culture.map(item => item.quiz).filter(quiz => quiz.length > 0),
  ];
  expect(new Set(runs.map(exercises => play({ exercises })))).toEqual(new Set([1]));
});
