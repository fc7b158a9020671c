import { distance } from 'fastest-levenshtein';

import { hasCyrillic, LATIN_LETTER } from '../../text/script';
import type { Token } from '../sentence/token';
import { asCyrillic, cyrillicTwinOf } from '../spelling/lookAlikes';
import {
  findRussianEnding,
  isFalseFriend,
  isRussianSpelling,
  RUSSIAN_LETTER,
  soundsRussian,
} from '../spelling/russian';
import { introduce, listOf, quote, say, spell } from '../wording/words';
import { type Check, type Difference, mistake, type Mistake } from './mistake';

const USE_CYRILLIC = 'Please use Cyrillic letters.';

const isLatin = ({ text }: Token): boolean => LATIN_LETTER.test(text);

export const IN_LATIN_LETTERS = mistake(
  'latin',
  `That is written in Latin letters. ${USE_CYRILLIC}`,
);

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];

function pointAtLetters({ text }: Token): string {
  const letters = [...text.replace(/\p{M}|'/gu, '')];
  const strangers = [...new Set(letters.filter(letter => LATIN_LETTER.test(letter)))];
  const [first = ''] = strangers;
  const isLone = letters.indexOf(first) === letters.lastIndexOf(first) && strangers.length === 1;
  const place = isLone && ORDINALS[letters.indexOf(first)];
  const which = place ? `the ${place} letter, ${first},` : listOf(strangers);
  const twins = strangers.flatMap(letter => cyrillicTwinOf(letter) ?? []);
  const isOne = strangers.length === 1;
  return say(
    letters.length === 1
      ? `Your ${first} is a Latin letter.`
      : `In ${quote(text)}, ${which} ${isOne ? 'is' : 'are'} Latin.`,
    twins.length === strangers.length &&
      `${isOne ? 'It only looks' : 'They only look'} like the Ukrainian ${listOf(twins)}.`,
  );
}

export function latinWord({ typed, expected }: Difference): Mistake | undefined {
  const word = typed.find(isLatin);
  if (!word || expected.some(isLatin)) return undefined;
  const looksCyrillic = hasCyrillic(word.text) || !LATIN_LETTER.test(asCyrillic(word.text));
  const text = say(
    looksCyrillic ? pointAtLetters(word) : `${quote(word.text)} is in Latin letters.`,
    expected.length > 0 ? `Please use Cyrillic: ${expected.map(spell).join(' ')}.` : USE_CYRILLIC,
  );
  return mistake('latin', text);
}

const instead = (expected: Token[]): string | false =>
  expected.length > 0 && `In Ukrainian you need ${introduce(expected)}.`;

const inRussian = (typed: Token[], expected: Token[]): Mistake =>
  mistake(
    'russian',
    say(`${quote(typed.map(({ text }) => text).join(' '))} is Russian.`, instead(expected)),
  );

/** A Russian letter, or a word that is spelled exactly as in Russian. */
export function russianSpelling({ typed, expected }: Difference): Mistake | undefined {
  const strangers = typed.filter(({ analyses }) => analyses.length === 0);
  const words = strangers.filter(({ key }) => isRussianSpelling(key));
  if (words.length > 0) return inRussian(words, expected);
  const word = strangers.find(({ key }) => RUSSIAN_LETTER.test(key));
  if (!word) return undefined;
  const letter = RUSSIAN_LETTER.exec(word.key)?.[0];
  const text = `${quote(word.text)} has ${letter}, a Russian letter that Ukrainian does not have.`;
  return mistake('russian', say(text, instead(expected)), 'letter');
}

export function russianByEar({ typed, expected }: Difference): Mistake | undefined {
  const words = typed.filter(
    ({ analyses, key }) => analyses.length === 0 && soundsRussian(key, expected[0]?.key),
  );
  return words.length > 0 ? inRussian(words, expected) : undefined;
}

export function falseFriend({ typed, expected }: Difference): Mistake | undefined {
  const wanted = expected.flatMap(({ analyses, phrase }) => phrase?.analyses ?? analyses);
  // вечер is also a form of вече́ря, but beside ве́чір it is the Russian.
  const isRussianTwin = (key: string) =>
    isRussianSpelling(key) && expected.some(token => distance(key, token.key) === 1);
  const word = typed.find(({ key }) => isFalseFriend(key, wanted) || isRussianTwin(key));
  return (
    word &&
    mistake(
      'russian',
      say(`${quote(word.text)} is the Russian word for this.`, instead(expected)),
      'word-choice',
    )
  );
}

export const russianEnding: Check = (typed, expected) => {
  const [analysis] = expected.analyses;
  const ending = analysis && typed.analyses.length === 0 && findRussianEnding(typed.key, analysis);
  if (!ending) return undefined;
  const text = `${quote(typed.text)} has the Russian ending -${ending}.`;
  return mistake('russian', say(text, `In Ukrainian it is ${spell(expected)}.`));
};
