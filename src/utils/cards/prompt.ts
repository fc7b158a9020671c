import type { WordInBrief } from '../course/word';
import { splitByLanguage } from '../text/script';
import { meaningOf } from '../words/describe';

/** A word's meaning with any Ukrainian in it blanked out, since that could give the word away. */
export const englishPrompt = (word: WordInBrief): string =>
  splitByLanguage(meaningOf(word))
    .map(({ text, ukrainian }) => (ukrainian ? '…' : text))
    .join('');
