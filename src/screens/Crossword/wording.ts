import type { Clue } from '../../utils/crossword/puzzle';
import type { Guess, Remark } from '../../utils/crossword/solving';
import { countOf } from '../../utils/text/count';
import { capitalize } from '../../utils/text/script';

/** "4 Across". */
export const nameOf = ({ number, direction }: Clue): string => `${number} ${capitalize(direction)}`;

export const meaningIn = ({ word }: Clue): string => word.meanings[0] ?? '';

/** "5 letters", "4 letters and an apostrophe". */
export const lengthOf = ({ word, squares }: Clue): string =>
  word.lemma.includes("'")
    ? `${squares.length - 1} letters and an apostrophe`
    : `${squares.length} letters`;

/** "4 Across: table, 4 letters". */
export const spokenClue = (clue: Clue): string =>
  `${nameOf(clue)}: ${meaningIn(clue)}, ${lengthOf(clue)}`;

const spokenLetter = (letter: string) => (letter === "'" ? 'apostrophe' : letter || 'blank');

export const spokenGuess = ({ letter, mark }: Guess): string =>
  mark ? `${spokenLetter(letter)} (${mark})` : spokenLetter(letter);

export function describeRemark(remark: Remark): { text: string; isTrouble: boolean } {
  switch (remark.kind) {
    case 'checked':
      return remark.wrong === 0
        ? { text: 'No mistakes so far', isTrouble: false }
        : { text: countOf(remark.wrong, 'wrong letter'), isTrouble: true };
    case 'revealed':
      return { text: `Revealed: ${spokenLetter(remark.letter)}`, isTrouble: false };
    case 'empty':
      return { text: 'Type a word first', isTrouble: true };
    case 'full':
      return { text: 'Not quite. Try Check', isTrouble: true };
    case 'foreign':
      return { text: 'Use Ukrainian letters', isTrouble: true };
  }
}
