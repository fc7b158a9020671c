import { MAX_STAMP_TIME, TALLY_LENGTH, type RecordOf, type Stamp } from './records';

export type Tally = RecordOf<'tally'>;
type Run = Tally['runs'][number];

/** One answer's use of the pattern of one grammar module. */
export interface PatternUse {
  grammarId: string;
  right: boolean;
}

const textOf = ({ id, right }: Run) => `${id} ${right.join()}`;

const oldestFirst = (a: Run, b: Run): number =>
  a.time - b.time || Number(textOf(a) > textOf(b)) - Number(textOf(a) < textOf(b));

/** The latest runs of both lists, each once. Order and repetition cannot change the result. */
export function joinRuns(ours: readonly Run[], theirs: readonly Run[]): Run[] {
  const byId = new Map([...ours, ...theirs].sort(oldestFirst).map(run => [run.id, run]));
  return [...byId.values()].sort(oldestFirst).slice(-TALLY_LENGTH);
}

/** The tallies that a finished run changes. It comes after every known run, whatever the clock says. */
export function tallyRun(
  runId: string,
  uses: readonly PatternUse[],
  tallies: Readonly<Record<string, Tally>>,
  stamp: Stamp,
): Tally[] {
  return [...new Set(uses.map(({ grammarId }) => grammarId))].map(grammarId => {
    const known = tallies[grammarId]?.runs ?? [];
    const latest = Math.max(stamp.time, ...known.map(({ time }) => time + 1));
    const own = uses.filter(use => use.grammarId === grammarId).slice(-TALLY_LENGTH);
    const run = {
      id: runId,
      time: Math.min(latest, MAX_STAMP_TIME),
      right: own.map(({ right }) => right),
    };
    return { kind: 'tally', grammarId, runs: joinRuns(known, [run]), stamp };
  });
}

/** Whether each of the pattern's latest uses was right, oldest first. */
export const latestUses = (tally: Tally | undefined): boolean[] =>
  (tally?.runs ?? []).flatMap(({ right }) => right).slice(-TALLY_LENGTH);
