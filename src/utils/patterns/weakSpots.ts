import type { GrammarModule } from '../course/library';
import { passes } from '../progress/awards';
import { latestUses, type Tally } from '../progress/tally';

/** Fewer uses than this say too little about a pattern. */
const ENOUGH_USES = 5;
const MOST_NAMED = 3;
/** What a use weighs, against the one after it. */
const FADING = 0.85;

export interface Standing {
  grammarId: string;
  name: string;
  /** Whether each of the latest uses was right, oldest first. */
  uses: boolean[];
}

const countRight = (uses: readonly boolean[]) => uses.filter(Boolean).length;

/** The share of the uses that were right, in which the later ones weigh more. */
function recentShare({ uses }: Standing): number {
  const weigh = (marks: boolean[]) => marks.reduce((sum, mark) => sum * FADING + Number(mark), 0);
  return weigh(uses) / weigh(uses.map(() => true));
}

/** The course's patterns that the learner has used often enough to be judged on. */
export const standingsOf = (
  modules: readonly Pick<GrammarModule, 'id' | 'pattern'>[],
  tallies: Readonly<Record<string, Tally>>,
): Standing[] =>
  modules.flatMap(({ id, pattern }) => {
    const uses = latestUses(tallies[id]);
    return pattern && uses.length >= ENOUGH_USES ? { grammarId: id, name: pattern.name, uses } : [];
  });

/** The few weakest of those that are below a lesson's pass mark, the weakest first. */
export const weakestOf = (standings: readonly Standing[]): Standing[] =>
  standings
    .filter(({ uses }) => !passes(countRight(uses) / uses.length))
    .sort((a, b) => recentShare(a) - recentShare(b))
    .slice(0, MOST_NAMED);

export const describeUses = (uses: readonly boolean[]): string =>
  `${countRight(uses)} of your last ${uses.length} right`;
