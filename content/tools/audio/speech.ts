import { capitalizeSentences } from '../text/readings';

export type Voice = 'anatol' | 'natalia';

export interface Speech {
  text: string;
  voice: Voice;
}

const WOMAN = /^f>\s*/;

/** Takes the `f> ` off a line that a woman reads. */
export const splitVoice = (line: string, otherwise: Voice = 'anatol'): Speech => ({
  text: line.replace(WOMAN, ''),
  voice: WOMAN.test(line) ? 'natalia' : otherwise,
});

/** What the synthesizer is given. Texts that would sound the same become the same. */
export const toSpoken = (text: string): string =>
  capitalizeSentences(
    text
      .toLowerCase()
      .replace(/["«»“”„]/g, '')
      .replace(/…/g, '.')
      .replace(/\s+-\s+|\s*[^\p{L}\p{M}\s'.,!?:;-]+\s*/gu, ' — ')
      .replace(/\s+/g, ' ')
      .replace(/^[\s—.]+|[\s—.,:;]+$/g, ''),
  );
