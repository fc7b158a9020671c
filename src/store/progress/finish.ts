import { localDateAt } from '../../utils/calendar/clock';
import type { Lesson } from '../../utils/course/lesson';
import { MAX_ANSWER_LENGTH } from '../../utils/grading/grade';
import { accuracyOf, latestAnswers, type Answer } from '../../utils/lesson/run';
import { AWARDS, lessonAward } from '../../utils/progress/awards';
import { onceKey, type Digest } from '../../utils/progress/digest';
import type { ProgressRecord, RecordOf, Stamp } from '../../utils/progress/records';
import { dateRead } from '../device';
import type { Thunk } from '../types';
import { commit } from './ledger';

export interface FinishedRun {
  /** Made when the run began, so that finishing it twice pays once. */
  runId: string;
  answers?: readonly Answer[];
  /** The name under which it was kept while unfinished. */
  name?: string;
}

export interface Reward {
  xp: number;
  /** This was the day's first XP. */
  extendedStreak: boolean;
}

type Award = Pick<RecordOf<'xp'>, 'source' | 'amount' | 'onceFor'>;
type Settle = (digest: Digest, at: string) => { award?: Award; result?: RecordOf<'result'> };

const attemptsOf = (answers: readonly Answer[], at: string, stamp: Stamp): ProgressRecord[] =>
  latestAnswers(answers).map(({ exercise, answer, verdict, explained }) => ({
    kind: 'attempt',
    exerciseId: exercise.id,
    answer: answer.slice(0, MAX_ANSWER_LENGTH),
    correct: verdict.correct,
    explained,
    at,
    stamp,
  }));

/** Saves a run's attempts, result and XP together, deciding the XP from what is on disk. */
const finish =
  ({ runId, answers = [], name }: FinishedRun, settle: Settle): Thunk<Reward> =>
  async dispatch => {
    const now = new Date();
    const localDate = localDateAt(now);
    let reward: Reward = { xp: 0, extendedStreak: false };
    await dispatch(
      commit(({ digest, stamp }) => {
        const { award, result } = settle(digest, now.toISOString());
        const records = attemptsOf(answers, now.toISOString(), stamp);
        if (result) records.push(result);
        if (award) {
          records.push({ kind: 'xp', id: runId, localDate, ...award });
          reward = { xp: award.amount, extendedStreak: !(localDate in digest.xpByDay) };
        }
        return records;
      }, name),
    );
    dispatch(dateRead(localDate));
    return reward;
  };

export const finishLesson = (
  lesson: Pick<Lesson, 'id' | 'xp'>,
  run: Required<FinishedRun>,
): Thunk<Reward> =>
  finish(run, (digest, completedAt) => {
    const accuracy = accuracyOf(run.answers);
    const xp = lessonAward(lesson.xp, accuracy, digest.lessons[lesson.id] !== undefined);
    return {
      award: { source: 'lesson', amount: xp },
      result: { kind: 'result', id: run.runId, lessonId: lesson.id, completedAt, accuracy, xp },
    };
  });

/** A practice round pays each time it is finished. */
export const finishPractice = (run: FinishedRun): Thunk<Reward> =>
  finish(run, () => ({ award: { source: 'practice', amount: AWARDS.practice } }));

/** A grammar module or a culture quiz pays the first time only. */
export const finishOnce = (
  source: 'grammar' | 'culture',
  id: string,
  run: FinishedRun,
): Thunk<Reward> =>
  finish(run, ({ paid }) =>
    paid[onceKey(source, id)] ? {} : { award: { source, amount: AWARDS[source], onceFor: id } },
  );
