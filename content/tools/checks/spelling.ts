import { splitWords } from '../../../src/utils/grading/normalize';
import { countSyllables, removeStress } from '../../../src/utils/text/script';
import type { Finding } from '../findings';
import type { LexiconEntry } from '../lexicon/entries';
import type { Field } from '../source/Field';
import type { Speller } from './hunspell';
import { isWellWritten, type RunningWord } from './orthography';
import { aboutWord } from './words';

const FAULT = 'is not in the spelling dictionary. Correct it, or add an exception.';

/** Letters, sounds and short endings are quoted as if they were words. */
const isFragment = ({ word, isQuoted }: RunningWord): boolean =>
  isQuoted && (countSyllables(word) === 0 || removeStress(word).length <= 2);

/** `unlisted` is the running text outside the lexicon, whose own words are checked at their entries. */
export function checkSpelling(
  entries: LexiconEntry[],
  unlisted: RunningWord[],
  spell: Speller,
): Finding[] {
  const isRight = (word: string) =>
    [word, word.replaceAll('-', '')].some(each => spell(removeStress(each)));
  const check = (field: Field, text: string) =>
    splitWords(text)
      .filter(word => isWellWritten(word) && !isRight(word))
      .map(word => aboutWord(field, word, FAULT));

  function checkEntry({ field, lexeme, rows }: LexiconEntry): Finding[] {
    const inHeadword = check(field.get('uk'), lexeme.stressed);
    // The dictionary would refuse every form of a word that it lacks.
    if (inHeadword.length > 0) return inHeadword;
    return [
      ...field.list('twins').flatMap(twin => check(twin, twin.text())),
      ...rows.flatMap(row =>
        row.forms
          // It also lacks most vocatives of things.
          .filter(({ tags }) => lexeme.animate || !tags.includes('voc'))
          .flatMap(({ value }) => check(row.field, value)),
      ),
    ];
  }

  return [
    ...entries.flatMap(checkEntry),
    ...unlisted.filter(each => !isFragment(each)).flatMap(({ field, word }) => check(field, word)),
  ];
}
