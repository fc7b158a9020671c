import type { Exercise } from '../course/lesson';
import { transliterate } from '../text/transliterate';

/** What stands in for a clip. The prompt may have several lines. */
export type Written = Pick<Exercise, 'instruction' | 'prompt'>;

/** Between two letters whose Latin spellings would run into one: з and г are not ж. */
const FALSE_JOIN = /([зксц](?=г)|т(?=[сшщ])|ш(?=ч)|и(?=[аеуі]))/giu;

const KEY: [RegExp, string][] = [
  [/й/i, 'ĭ is the y of “boy”'],
  [/ь/i, 'ʼ is a soft sign'],
  [/'/, '- is an apostrophe'],
];

/** A transliteration that can be turned back into just one spelling. The usual one has "y" for both и and й. */
export const spellOut = (text: string): string =>
  transliterate(
    text.normalize('NFC').replace(FALSE_JOIN, '$1·').replaceAll('й', 'ĭ').replaceAll('Й', 'Ĭ'),
  );

/** The sounds in Latin letters, their meaning, and a key to the marks that are not plain letters. */
export function fromSounds({ phrase: { uk, en } }: Exercise, instruction: string): Written {
  const key = KEY.filter(([letter]) => letter.test(uk)).map(([, text]) => text);
  const lines = [`“${spellOut(uk)}” (${en})`, ...(key.length > 0 ? [`${key.join('; ')}.`] : [])];
  return { instruction, prompt: lines.join('\n') };
}

/** The vowel after a word's opening consonants, unless it is near enough the end to be grammar. */
const STEM_VOWEL =
  /(?<![\p{L}\p{M}'-])([бвгґджзйклмнпрстфхцчшщь']+)[аеєиіїоуюя]\u0301?(?!ся)(?=(?:\p{L}\u0301?){2})/giu;

/**
 * The English, and the Ukrainian with a vowel missing from its longer words. The English alone would
 * allow other words, endings and orders than the one that a dictation accepts.
 */
export function fromMeaning({ phrase: { uk, en } }: Exercise): Written | undefined {
  const gapped = uk.replace(STEM_VOWEL, '$1_');
  if (gapped === uk) return undefined;
  return { instruction: 'Write this out in full', prompt: `${gapped}\n${en}` };
}
