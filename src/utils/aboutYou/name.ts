import { countGraphemes } from 'unicode-segmenter/grapheme';

import { removeInvisible } from '../grading/normalize';
import { MAX_OWN_TEXT_UNITS } from '../progress/records';
import { isUkrainian } from '../text/script';
import { transliterate } from '../text/transliterate';

export const MAX_NAME_LENGTH = 40;

/** A name is kept as it was typed, in any script, on one line. */
export const tidyName = (typed: string): string => typed.replace(/\s+/g, ' ').trim();

export function problemWithName(name: string): string | undefined {
  if (removeInvisible(name).trim() === '') return 'Type your name, or leave this out.';
  if (name.length > MAX_OWN_TEXT_UNITS || countGraphemes(name) > MAX_NAME_LENGTH) {
    return `That name is too long. Use ${MAX_NAME_LENGTH} characters or fewer.`;
  }
  return undefined;
}

/** The in-app keyboard has no capitals, so a letter that starts a part of the name becomes one. */
export const inNameCase = (letter: string, before: string): string =>
  /(^|[\s-])$/.test(before) ? letter.toUpperCase() : letter;

/** How a Ukrainian would read the name out. Other scripts say nothing sure about their sounds. */
export const readBack = (name: string): string | undefined =>
  isUkrainian(name) ? transliterate(name) : undefined;
