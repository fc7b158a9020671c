import { localDateAt } from '../../utils/calendar/clock';
import type { LocalDate } from '../../utils/calendar/localDate';
import type { Lesson } from '../../utils/course/lesson';
import { MAX_ANSWER_LENGTH } from '../../utils/grading/grade';
import { accuracyOf, latestAnswers, type Answer } from '../../utils/lesson/run';
import { AWARDS, lessonAward, passes } from '../../utils/progress/awards';
import { onceKey, type Digest } from '../../utils/progress/digest';
import type { ProgressRecord, RecordOf, Stamp } from '../../utils/progress/records';
import { tallyRun } from '../../utils/progress/tally';
import { creditWords } from '../../utils/review/credit';
import { dateRead } from '../device';
import { readOutcomes } from '../review/outcomes';
import { selectMemory } from '../review/selectors';
import type { Thunk } from '../types';
import { commit, completeLedger } from './ledger';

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

interface Settlement {
  award?: Pick<RecordOf<'xp'>, 'source' | 'amount' | 'onceFor'>;
  records?: ProgressRecord[];
  /** The words that this run puts on the schedule. */
  taught?: readonly string[];
  /** False where the answers show nothing of how well their words are remembered. */
  ratesWords?: boolean;
}
type Settle = (context: {
  digest: Digest;
  stamp: Stamp;
  at: string;
  today: LocalDate;
}) => Settlement;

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

/** Saves a run's attempts, result, XP, cards and tallies together, deciding the XP from what is on disk. */
const finish =
  ({ runId, answers = [], name }: FinishedRun, settle: Settle): Thunk<Reward> =>
  async (dispatch, getState) => {
    const now = new Date();
    const [at, today] = [now.toISOString(), localDateAt(now)];
    const outcomes = await dispatch(readOutcomes(answers));
    // A schedule builds on the card before it.
    if (getState().progress.status === 'open') await dispatch(completeLedger());

    let reward: Reward = { xp: 0, extendedStreak: false };
    await dispatch(
      commit(({ digest, stamp }) => {
        const {
          award,
          records = [],
          taught,
          ratesWords = true,
        } = settle({ digest, stamp, at, today });
        const { cards, ...words } = selectMemory(getState());
        const rated = ratesWords ? outcomes : [];
        for (const [wordId, card] of creditWords(rated, { ...words, taught }, cards, today)) {
          records.push({ kind: 'card', wordId, ...card, stamp });
        }
        const uses = outcomes.flatMap(outcome => outcome.uses);
        records.push(...tallyRun(runId, uses, getState().progress.edits.tally, stamp));
        if (award) {
          records.push({ kind: 'xp', id: runId, localDate: today, ...award });
          reward = { xp: award.amount, extendedStreak: !(today in digest.xpByDay) };
        }
        return [...attemptsOf(answers, at, stamp), ...records];
      }, name),
    );
    dispatch(dateRead(today));
    return reward;
  };

export const finishLesson = (
  lesson: Pick<Lesson, 'id' | 'xp' | 'wordIds'>,
  run: Required<FinishedRun>,
): Thunk<Reward> =>
  finish(run, ({ digest, at: completedAt }) => {
    const before = digest.lessons[lesson.id];
    const accuracy = accuracyOf(run.answers);
    const xp = lessonAward(lesson.xp, accuracy, before !== undefined);
    return {
      award: { source: 'lesson', amount: xp },
      records: [{ kind: 'result', id: run.runId, lessonId: lesson.id, completedAt, accuracy, xp }],
      taught: before !== 'done' && passes(accuracy) ? lesson.wordIds : [],
    };
  });

const PRACTICE_AWARD = { source: 'practice', amount: AWARDS.practice } as const;

export const finishReview = (run: FinishedRun): Thunk<Reward> =>
  finish(run, ({ stamp, today }) => ({
    award: PRACTICE_AWARD,
    records: [{ kind: 'review', date: today, stamp }],
  }));

/** Pays as a practice round, and notes how much help the learner managed with. */
export const finishConversation = (
  scriptId: string,
  stage: RecordOf<'conversation'>['stage'],
  run: FinishedRun,
): Thunk<Reward> =>
  finish(run, ({ stamp }) => ({
    award: PRACTICE_AWARD,
    records: [{ kind: 'conversation', scriptId, stage, stamp }],
  }));

/** A practice round pays each time it is finished. */
export const finishPractice = (run: FinishedRun): Thunk<Reward> =>
  finish(run, () => ({ award: PRACTICE_AWARD }));

/** A drill pays as a practice round. Its tiles give its words away, so it moves no word's schedule. */
export const finishDrill = (run: FinishedRun): Thunk<Reward> =>
  finish(run, () => ({ award: PRACTICE_AWARD, ratesWords: false }));

/** A grammar module or a culture quiz pays the first time only. */
export const finishOnce = (
  source: 'grammar' | 'culture',
  id: string,
  run: FinishedRun,
): Thunk<Reward> =>
  finish(run, ({ digest: { paid } }) =>
    paid[onceKey(source, id)] ? {} : { award: { source, amount: AWARDS[source], onceFor: id } },
  );
