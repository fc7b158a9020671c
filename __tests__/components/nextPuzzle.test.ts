import { takePuzzle } from '../../src/components/games/nextPuzzle';

const WORDS = "кава молоко м'ясо морква капуста вода масло яблуко"
  .split(' ')
  .map((lemma, index) => ({ lemma, meanings: [`food ${index}`] }));

test('no crossword is handed out twice', () => {
  const [first, second] = [takePuzzle(WORDS), takePuzzle(WORDS)];
  expect(first.clues.length).toBeGreaterThanOrEqual(6);
  expect(second).not.toBe(first);
});
