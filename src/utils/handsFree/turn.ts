import type { CuedPhrase, Silence } from '../course/handsFree';

/** What is heard in one turn: the English, a pause to answer, the Ukrainian, and a pause to repeat it. */
export const STEPS = ['cue', 'recall', 'answer', 'repeat'] as const;
export type Step = (typeof STEPS)[number];

/** The shortest silence that is long enough, or else the longest. */
function silenceFor(wantedSec: number, silences: readonly Silence[]): Silence[] {
  const sorted = [...silences].sort((a, b) => a.sec - b.sec);
  const fitting = sorted.find(({ sec }) => sec >= wantedSec);
  return fitting ? [fitting] : sorted.slice(-1);
}

/** The clip of each step. A learner needs time to think, and then speaks more slowly than the voice. */
export const clipsOfTurn = (
  { cueAudioKey, cueSec, audioKey, sec }: CuedPhrase,
  silences: readonly Silence[],
): { audioKey: string; sec: number }[] => [
  { audioKey: cueAudioKey, sec: cueSec },
  ...silenceFor(2 + 1.5 * sec, silences),
  { audioKey, sec },
  ...silenceFor(1 + 1.2 * sec, silences),
];

export const secondsOfTurn = (phrase: CuedPhrase, silences: readonly Silence[]): number =>
  clipsOfTurn(phrase, silences).reduce((sum, { sec }) => sum + sec, 0);
