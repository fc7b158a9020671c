import { takePuzzle } from '../../src/components/games/nextPuzzle';
import { seededRandom } from '../../src/utils/chance/random';

const WORDS = "кава молоко м'ясо морква капуста вода масло яблуко"
  .split(' ')
  .map((lemma, index) => ({ lemma, meanings: [`food ${index}`] }));

afterEach(() => jest.restoreAllMocks());

test('each crossword of the same words has a grid of its own', () => {
  jest.spyOn(Math, 'random').mockImplementation(seededRandom(1));
  const puzzles = Array.from({ length: 5 }, () => takePuzzle(WORDS));

  for (const { clues } of puzzles) expect(clues.length).toBeGreaterThanOrEqual(6);
  expect(new Set(puzzles.map(({ squares }) => JSON.stringify(squares))).size).toBe(5);
});
