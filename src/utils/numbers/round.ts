import { shuffled, type Random } from '../chance/random';
import type { Exercise } from '../course/lesson';
import { NUMBER_TOPICS, type NumberItem } from '../course/numbers';

export const NUMBERS_IN_A_ROUND = 10;

/** Catching a number is the harder half, so one exercise in three goes the other way. */
const BUILT_EVERY = 3;

/** A round that takes the topics in turn, so that the many prices do not crowd out the rest. */
export function chooseNumbers(items: readonly NumberItem[], random: Random): Exercise[] {
  const mixed = shuffled(items, random);
  const byTurn = shuffled(NUMBER_TOPICS, random)
    .flatMap(topic =>
      mixed.filter(item => item.topic === topic).map((item, turn) => ({ item, turn })),
    )
    .sort((a, b) => a.turn - b.turn);
  return byTurn
    .slice(0, NUMBERS_IN_A_ROUND)
    .map(({ item }, index) => (index % BUILT_EVERY === BUILT_EVERY - 1 ? item.built : item.heard));
}
