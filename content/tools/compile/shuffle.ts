import { digest } from '../files';

/** An order that looks random but is the same in every compilation. */
export const shuffle = (items: string[], seed: string): string[] =>
  items
    .map((item, index) => ({ item, rank: digest(seed, String(index)) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : 1))
    .map(({ item }) => item);

/** Shuffled tiles that do not happen to spell the answer from the left. */
export function shuffleTiles(answer: string[], extra: string[], seed: string): string[] {
  const tiles = shuffle([...answer, ...extra], seed);
  return answer.every((tile, index) => tile === tiles[index]) ? tiles.reverse() : tiles;
}
