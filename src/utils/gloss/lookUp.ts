import type { Dictionary } from '../diagnosis/dictionary/Dictionary';
import { explainWords, type Gloss } from '../diagnosis/gloss';
import { sentenceWords } from '../diagnosis/sentenceWords';
import { normalizeWords, splitWords } from '../grading/normalize';
import type { Steps } from '../steps/Job';
import { overlaps, stretchesOf, wordsOf, type Passage, type Range, type Stretch } from './passage';

/** A word of a passage, or the whole of a set phrase, as that sentence uses it. */
export interface PlacedGloss extends Gloss {
  at: Range;
  /** None for a word that the lexicon lacks, or that could be either of two words here. */
  lexemeId: string | undefined;
}

function readStretch({ text, words }: Stretch, dictionary: Dictionary, english?: string) {
  const lexemes = sentenceWords(text, dictionary);
  let next = 0;
  return explainWords(text, dictionary, english).glosses.flatMap((gloss): PlacedGloss[] => {
    const first = next;
    next += splitWords(gloss.word).length;
    const [from, to] = [words[first], words[next - 1]];
    return from && to
      ? [{ ...gloss, at: [from[0], to[1]], lexemeId: lexemes[first]?.lexemeId }]
      : [];
  });
}

const read = ({ text, english }: Passage, part: Range, dictionary: Dictionary): PlacedGloss[] =>
  stretchesOf(text)
    .filter(({ words }) => words.some(word => overlaps(word, part)))
    .flatMap(stretch => readStretch(stretch, dictionary, english));

/**
 * Reads the passage both whole and with its gaps empty, and keeps only what the second reading shows
 * and the first confirms. So a form is never wrong, and never follows from the answer.
 */
function readAroundGaps(passage: Passage, part: Range, dictionary: Dictionary): PlacedGloss[] {
  const { text, hidden = [] } = passage;
  const whole = read(passage, part, dictionary);
  if (hidden.length === 0) return whole;

  const secret = hidden.flatMap(gap => normalizeWords(text.slice(...gap)));
  const discreet = (note = '') =>
    normalizeWords(note).some(word => secret.includes(word)) ? undefined : note || undefined;
  const emptied = hidden.reduce(
    (rest, [start, end]) => rest.slice(0, start) + '…'.repeat(end - start) + rest.slice(end),
    text,
  );
  return read({ ...passage, text: emptied }, part, dictionary).map(shown => {
    const known = whole.find(({ at }) => at[0] === shown.at[0] && at[1] === shown.at[1]);
    const isConfirmed = shown.form !== undefined && known?.form?.startsWith(shown.form);
    return {
      ...shown,
      meaning: discreet((known ?? shown).meaning),
      form: isConfirmed ? discreet(shown.form) : undefined,
    };
  });
}

/** The gloss of one of `wordsOf(passage)`. Only the Ukrainian around that word is parsed. */
export const glossAt = (
  passage: Passage,
  word: Range,
  dictionary: Dictionary,
): PlacedGloss | undefined =>
  readAroundGaps(passage, word, dictionary).find(({ at }) => overlaps(at, word));

/** Every gloss of some passages, in order and each once. */
export function* listGlosses(
  passages: readonly Passage[],
  dictionary: Dictionary,
): Steps<PlacedGloss[]> {
  const found = new Map<string, PlacedGloss>();
  for (const passage of passages) {
    const words = wordsOf(passage);
    for (const gloss of readAroundGaps(passage, [0, passage.text.length], dictionary)) {
      const key = [gloss.word, gloss.meaning, gloss.form].join('|');
      if (!found.has(key) && words.some(word => overlaps(word, gloss.at))) found.set(key, gloss);
    }
    yield;
  }
  return [...found.values()];
}
