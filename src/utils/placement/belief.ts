/** For each count of units from none to all, the chance that the learner knows just so many. */
export type Belief = readonly number[];

/** How often someone misses a question of a unit that they know. */
const SLIP = 0.13;

/** What an answer is evidence about: a unit's place among the tested ones, and the chance of a lucky hit. */
export interface Probe {
  unit: number;
  luck: number;
}

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

function normalized(weights: readonly number[]): Belief {
  const total = sum(weights);
  return weights.map(weight => weight / total);
}

/** Most people know a little. Someone who aims for a unit is as likely to be ready for it as not. */
export function firstBelief(units: number, isAimed: boolean): Belief {
  const weights = Array.from({ length: units }, (_, known) => 1 / (known + 3));
  return normalized([...weights, isAimed ? sum(weights) : 1 / (units + 3)]);
}

export const chanceOfKnowing = (belief: Belief, unit: number): number =>
  sum(belief.slice(unit + 1));

/** Bayes' rule. */
export const afterAnswer = (belief: Belief, { unit, luck }: Probe, isRight: boolean): Belief =>
  normalized(
    belief.map((chance, known) => {
      const ofRight = known > unit ? 1 - SLIP : luck;
      return chance * (isRight ? ofRight : 1 - ofRight);
    }),
  );

const entropy = (chance: number) =>
  -chance * Math.log2(chance) - (1 - chance) * Math.log2(1 - chance);

/** How much an answer is expected to tell, in bits. */
export function informationOf(belief: Belief, { unit, luck }: Probe): number {
  const knows = chanceOfKnowing(belief, unit);
  const ofRight = knows * (1 - SLIP) + (1 - knows) * luck;
  return entropy(ofRight) - knows * entropy(SLIP) - (1 - knows) * entropy(luck);
}
