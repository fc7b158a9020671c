import { normalize, splitWords } from '../../../src/utils/grading/normalize';
import { capitalize } from '../../../src/utils/text/script';

/** Whether the text starts with a name or a proper noun, which keeps its capital anywhere. */
export type StartsProper = (text: string) => boolean;

const WORD = /\p{L}[\p{L}\p{M}'-]*/gu;
const SENTENCE_START = /(^\P{L}*|[.!?]\s+\P{L}*)(\p{L})/gu;

export const endsSentence = (text: string): boolean => /[.!?…]["»”]?$/.test(text);

export const capitalizeSentences = (text: string): string =>
  text.replace(SENTENCE_START, (_, lead: string, letter: string) => lead + capitalize(letter));

/** Mends the spaces and commas that a dropped or moved part leaves behind. */
const tidyPunctuation = (text: string): string =>
  text
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.!?:;…])/g, '')
    .replace(/,+(?=[,.!?:;…])|(?<=[.!?]),+/g, '')
    .replace(/^[\s,.!?:;—–]+|[\s,]+$/g, '');

const isInCapitals = (word: string): boolean => /\p{Lu}\p{M}*\p{Lu}/u.test(word);

/** Lower-cases those words that have a capital only because they can open a sentence. */
function lowerOpeners(text: string, openers: Set<string>, startsProper: StartsProper): string {
  return text.replace(WORD, (word, index: number) =>
    openers.has(word) && !isInCapitals(word) && !startsProper(text.slice(index))
      ? word.toLowerCase()
      : word,
  );
}

const openersOf = (texts: string[]): Set<string> =>
  new Set(texts.flatMap(text => text.split(/[.!?]\s/)).flatMap(part => splitWords(part)[0] ?? []));

/** Readings fit to be shown, without those that would be graded alike. A bare word stays as it is. */
export function tidyReadings(raw: string[], startsProper: StartsProper): string[] {
  const readings = raw.map(tidyPunctuation);
  const openers = openersOf(readings);
  const model = readings[0] ?? '';
  const isSentence = endsSentence(model) || /^\p{Lu}/u.test(model);

  const distinct = new Map<string, string>();
  for (const reading of readings) {
    const key = normalize(reading);
    if (distinct.has(key)) continue;
    const cased = reading === model ? model : lowerOpeners(reading, openers, startsProper);
    distinct.set(key, isSentence ? capitalizeSentences(cased) : cased);
  }
  return [...distinct.values()];
}

/** A sentence's words, with no capital to give away which comes first. */
export const cutIntoTiles = (sentence: string, startsProper: StartsProper): string[] =>
  splitWords(lowerOpeners(sentence, openersOf([sentence]), startsProper));
