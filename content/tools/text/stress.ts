import { countSyllables, removeStress, STRESS, VOWELS } from '../../../src/utils/text/script';

const VOWEL = new RegExp(`[${VOWELS}]`, 'i');
const MISPLACED_MARK = new RegExp(`(?<![${VOWELS}])${STRESS}`, 'i');

const countMarks = (word: string): number => word.split(STRESS).length - 1;

/** Marks a word of one syllable too, so that its stress survives when a syllable is added. */
export const withExplicitStress = (word: string): string =>
  word.includes(STRESS) || countSyllables(word) !== 1 ? word : word.replace(VOWEL, `$&${STRESS}`);

/** Undoes `withExplicitStress`. */
export const withUsualStress = (word: string): string =>
  countSyllables(word) === 1 ? removeStress(word) : word;

/** What is wrong with a word's stress marks, if anything. */
export function findStressFault(word: string): string | undefined {
  if (MISPLACED_MARK.test(word)) return 'has a stress mark that follows no vowel. Move it.';
  const syllables = countSyllables(word);
  if (syllables < 2) {
    return word.includes(STRESS) ? 'has one syllable. Remove its stress mark.' : undefined;
  }
  const parts = word.split('-');
  if (parts.some(part => countMarks(part) > 1)) return 'has two stress marks. Keep the usual one.';
  if (!word.includes(STRESS) || parts.some(part => countSyllables(part) > 1 && !countMarks(part))) {
    return 'has no stress mark. Put U+0301 after its stressed vowel.';
  }
  return undefined;
}
