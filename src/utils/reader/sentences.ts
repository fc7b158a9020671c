import { removeInvisible } from '../grading/normalize';
import { hasCyrillic } from '../text/script';

/** A word with Cyrillic in it, or whatever stands between two such words. */
export interface Bit {
  text: string;
  isWord: boolean;
}

/** A sentence that runs on for longer is cut at its next space, or at twice that between any two words. */
const LONG_SENTENCE = 300;

const LINK = /[a-z]{2,10}:\/\/|www\.|mailto:/i;
const WORD = /([\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’ʼ‘`´\-\u00ad\u200b\u2060]\p{L}[\p{L}\p{M}]*)*)/u;
const SENTENCE_END = /\n|[.!?…]["»”)]?\s/;

/** Latin letters that are typed for Cyrillic ones: привiт on a Russian keyboard, кáва for its stress. */
// prettier-ignore
const LOOK_ALIKES: Record<string, string> = {
  a: 'а', c: 'с', e: 'е', i: 'і', o: 'о', p: 'р', x: 'х', y: 'у', I: 'І',
};

/** Changes nothing that can be seen. */
function mended(word: string): string {
  const cyrillic = removeInvisible(word)
    .normalize('NFD')
    .replace(/[a-z]/gi, letter => LOOK_ALIKES[letter] ?? letter);
  return /[a-z]/i.test(cyrillic) ? word : cyrillic.normalize('NFC');
}

/** `chunk` has no space before its end. A link or an address runs to that end, and has no words. */
function bitsOf(chunk: string): Bit[] {
  const linkAt = chunk.includes('@') ? 0 : (LINK.exec(chunk)?.index ?? chunk.length);
  const bits = chunk
    .slice(0, linkAt)
    .split(WORD)
    .map((text, index): Bit => {
      const isWord = index % 2 === 1 && hasCyrillic(text) && !/\d/.test(text);
      return { text: isWord ? mended(text) : text, isWord };
    });
  return [...bits, { text: chunk.slice(linkAt), isWord: false }];
}

/** Cuts a text into sentences of bits, which together are all of it. Two words never touch. */
export function* sentencesOf(text: string): Generator<Bit[]> {
  let sentence: Bit[] = [];
  let length = 0;
  function take() {
    const taken = sentence;
    [sentence, length] = [[], 0];
    return taken;
  }

  for (const [chunk] of text.matchAll(/\S+\s*|\s+/g)) {
    for (const bit of bitsOf(chunk).filter(each => each.text !== '')) {
      if (bit.isWord && length >= 2 * LONG_SENTENCE) yield take();
      const last = sentence.at(-1);
      if (last && !last.isWord && !bit.isWord) last.text += bit.text;
      else sentence.push(bit);
      length += bit.text.length;
    }
    if (length >= LONG_SENTENCE || SENTENCE_END.test(chunk)) yield take();
  }
  if (sentence.length > 0) yield sentence;
}
