import type { Sentence } from '../../../src/utils/course/sentence';
import type { Word } from '../../../src/utils/course/word';
import type { Dictionary } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { idsOf, wordsToUnderstand } from '../../../src/utils/review/evidence';
import { translates } from '../../../src/utils/text/english';
import type { Kinship } from './Kinship';

const OPTIONS = 4;
const FEWEST_OPTIONS = 3;

/** Words that carry enough of a sentence for its translation to be wrong without them. */
const TELLING: Word['pos'][] = ['noun', 'verb', 'adjective', 'numeral', 'adverb', 'phrase'];

/** Options must look alike: all questions or none, and about as long. */
function shapeOf({ phrase: { uk } }: Sentence): string {
  const length = Math.min(3, Math.floor(Math.log2(uk.split(' ').length + 0.5)));
  return `${/[.!…]$/.test(uk) ? '.' : uk.endsWith('?') ? '?' : ''}${length}`;
}

/**
 * Gives sentences their wrong translations. They are put in sets from neighbouring lessons, and each
 * of a set has the others as its options, so nothing but the Ukrainian tells which is right.
 */
export function addMeanings(
  sentences: Sentence[],
  words: ReadonlyMap<string, Word>,
  dictionary: Dictionary,
  kinship: Kinship,
): void {
  const wordsOf = (sentence: Sentence) => sentence.words.flatMap(({ id }) => words.get(id) ?? []);
  const saysMore = (one: Sentence, other: Sentence) =>
    wordsOf(one).some(
      word =>
        (TELLING.includes(word.pos) || one.phrase.uk === word.stressed) &&
        translates(one.phrase.en, word) &&
        !translates(other.phrase.en, word) &&
        !other.words.some(({ id }) => kinship.near(word).has(id)),
    );

  const sets: Sentence[][] = [];
  const open = new Map<string, Sentence[][]>();
  for (const sentence of sentences.filter(each =>
    saysMore(each, { ...each, words: [], phrase: { ...each.phrase, en: '' } }),
  )) {
    const candidates = (open.get(shapeOf(sentence)) ?? []).filter(set => set.length < OPTIONS);
    const set = candidates.find(each =>
      each.every(other => saysMore(sentence, other) && saysMore(other, sentence)),
    );
    if (set) set.push(sentence);
    else candidates.push(sets[sets.push([sentence]) - 1] ?? []);
    open.set(shapeOf(sentence), candidates);
  }

  for (const set of sets.filter(({ length }) => length >= FEWEST_OPTIONS)) {
    const options = set.map(({ phrase }) => phrase.en);
    for (const sentence of set) {
      const { uk, en } = sentence.phrase;
      sentence.meanings = {
        wrong: options.filter(option => option !== en),
        wordIds: idsOf(wordsToUnderstand(uk, options, dictionary)).filter(id => words.has(id)),
      };
    }
  }
}
