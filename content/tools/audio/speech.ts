import { capitalizeSentences } from '../text/readings';
import { placeFocus } from './focus';

export const VOICES = ['anatol', 'natalia'] as const;
export type Voice = (typeof VOICES)[number];

export interface Speech {
  text: string;
  voice: Voice;
  /** The words that the source marks as asked about. */
  focus?: string[];
}

const WOMAN = /^f>\s*/;

/** Takes the `f> ` off a line that a woman reads. */
export const splitVoice = (line: string, otherwise: Voice = 'anatol'): Speech => ({
  text: line.replace(WOMAN, ''),
  voice: WOMAN.test(line) ? 'natalia' : otherwise,
});

/** Abbreviations that are said letter by letter, which the voices would run together. */
const SPELLED_OUT: Record<string, string> = { США: 'се ше а' };

/**
 * What the synthesizer is given. Texts that would sound the same become the same: it reads "!" as a
 * full stop and a dash as a comma.
 */
export const toSpoken = (text: string): string =>
  capitalizeSentences(
    text
      .replace(/\p{Lu}{2,}/gu, capitals => SPELLED_OUT[capitals] ?? capitals)
      .toLowerCase()
      .replace(/["«»“”„]/g, '')
      .replace(/\s*[.!?…]+/g, marks => (marks.includes('?') ? '?' : '.'))
      .replace(/\s*(?:\s-\s|[^\p{L}\p{M}\s'.?-])[^\p{L}.?]*/gu, ', ')
      .replace(/([.?]),/g, '$1')
      .replace(/\s+/g, ' ')
      .replace(/^[\s.,]+|[\s.,]+$/g, ''),
  );

export const splitSentences = (spoken: string): string[] => spoken.split(/(?<=[.?]) /);

/** The spoken text, with a mark before each word on which a question rises. */
export const toIntoned = ({ text, focus = [] }: Speech): string =>
  splitSentences(toSpoken(text))
    .map(sentence => placeFocus(sentence, focus))
    .join(' ');
