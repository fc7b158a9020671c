import { dayNumber } from '../../utils/calendar/clock';
import { addDays, type LocalDate } from '../../utils/calendar/localDate';
import { seededRandom } from '../../utils/chance/random';
import type { Exercise } from '../../utils/course/lesson';
import type { Sentence } from '../../utils/course/sentence';
import { inWriting } from '../../utils/exercise/kinds';
import { clipFiles } from '../../utils/platform/clipFiles';
import { chooseTasks, type Learner } from '../../utils/review/choose';
import { exerciseFor } from '../../utils/review/exercises';
import type { Task } from '../../utils/review/tasks';
import { Job } from '../../utils/steps/Job';
import { readPart } from '../course/usePart';
import { selectOnline, selectToday } from '../device';
import { selectKnowsSentence, selectLessonsToReview } from '../progress/learned';
import type { RootState, Thunk } from '../types';
import { selectMemory } from './selectors';

/** The sentences that the learner knows. They are large, so they are not kept in memory. */
export const readSentences =
  (): Thunk<Sentence[]> =>
  async (_dispatch, getState, { packs }) => {
    const { slot, outline } = getState().course;
    const toReview = selectLessonsToReview(getState());
    const isKnown = selectKnowsSentence(getState());
    const sentences: Sentence[] = [];
    for (const { id, lessonIds } of outline.units) {
      if (!slot || !lessonIds.some(lessonId => toReview.has(lessonId))) continue;
      const own = await packs.read(slot, `sentences/${id}`);
      sentences.push(...own.filter(isKnown));
    }
    return sentences;
  };

const selectLearner = (state: RootState): Learner => ({
  ...selectMemory(state),
  answeredAt: id => state.progress.edits.attempt[id]?.at,
});

/** The same learner gets the same tasks all day, so that their clips can be fetched ahead. */
const tasksOn = (day: LocalDate, sentences: Sentence[], state: RootState): Promise<Task[]> =>
  new Job(
    chooseTasks(sentences, selectLearner(state), day, seededRandom(dayNumber(day))),
  ).finishInSlices();

/** The clips of today's review and of tomorrow's. */
export const reviewClips = (): Thunk<string[]> => async (dispatch, getState) => {
  const sentences = await dispatch(readSentences());
  const today = selectToday(getState());
  const tasks = [
    ...(await tasksOn(today, sentences, getState())),
    ...(await tasksOn(addDays(today, 1), sentences, getState())),
  ];
  return tasks.map(({ sentence }) => sentence.phrase.audioKey);
};

/** Offline, an exercise whose clip is not on the device is asked in writing. */
export const fitToClips =
  (exercise: Exercise): Thunk<Exercise> =>
  async (_dispatch, getState) => {
    if (exercise.audioKey === null || selectOnline(getState())) return exercise;
    const stored = await clipFiles.find(exercise.audioKey).catch(() => undefined);
    return stored ? exercise : inWriting(exercise);
  };

/** The next round of the review. It reads only the units whose own exercises it asks. */
export const dealReview = (): Thunk<Exercise[]> => async (dispatch, getState) => {
  const sentences = await dispatch(readSentences());
  const { lessons } = getState().course.outline;
  const exercises: Exercise[] = [];
  for (const task of await tasksOn(selectToday(getState()), sentences, getState())) {
    const { exerciseId } = task;
    const lesson = lessons.find(
      ({ exerciseIds }) => exerciseId && exerciseIds.includes(exerciseId),
    );
    const unit = lesson && (await dispatch(readPart(`unit/${lesson.unitId}`)));
    const exercise = exerciseFor(task, id =>
      unit?.flatMap(each => each.exercises).find(each => each.id === id),
    );
    if (exercise) exercises.push(await dispatch(fitToClips(exercise)));
  }
  return exercises;
};
