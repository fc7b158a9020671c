import { cutsOf } from '../dictionary/endings';
import { type Analysis, isModifier, isNoun, isVerb } from '../dictionary/analysis';
import { keyOf } from '../dictionary/Dictionary';
import { FALSE_FRIENDS, STEMS, WORDS } from './russianWords';

export const RUSSIAN_LETTER = /[ыэъё]/;

const LONGEST_ENDING = 4;

/** A Ukrainian keyboard has no Russian letters, so Russian gets typed by ear: спасі́бо, привє́т. */
const byEar = (word: string): string => word.replace(/[іы]/g, 'и').replace(/[єэё]/g, 'е');

const SPELLED = new Set(WORDS);
const HEARD = new Set(WORDS.map(byEar));
const HEARD_STEMS = STEMS.map(byEar);

export const isRussianSpelling = (key: string): boolean => SPELLED.has(key);

/** For a word that the lexicon lacks. `wanted` is the word that should be in its place, if any. */
export function soundsRussian(key: string, wanted = ''): boolean {
  const [heard, heardWanted] = [byEar(key), byEar(wanted)];
  if (HEARD.has(heard)) return heard !== heardWanted;
  return HEARD_STEMS.some(
    stem =>
      heard.startsWith(stem) &&
      heard.length - stem.length <= LONGEST_ENDING &&
      !heardWanted.startsWith(stem),
  );
}

export const isFalseFriend = (key: string, wanted: Analysis[]): boolean =>
  wanted.some(({ lexeme }) => FALSE_FRIENDS.includes(`${key}/${lexeme.lemma}`));

function russianEndingsFor(analysis: Analysis): RegExp | undefined {
  if (analysis.tense === 'inf') return /^ть(?:ся)?$/;
  if (analysis.tense === 'past') return /^л(?:ся)?$/;
  if (isVerb(analysis)) return /^(?:[еєи]шь(?:ся)?|[еє]т(?:ся)?)$/;
  if (isModifier(analysis)) return /^(?:ая|яя|о[еє]|ее|ую|юю|и[еє]|ой)$/;
  if (!isNoun(analysis)) return undefined;
  if (analysis.case === 'ins') return /^(?:ой|ей)$/;
  return analysis.case === 'gen' && analysis.number === 'pl' ? /^(?:ов|ев)$/ : undefined;
}

/** The Russian ending that stands on the wanted word's own stem: чита́ет, нова́я, з ма́мой. */
export function findRussianEnding(key: string, wanted: Analysis): string | undefined {
  const endings = russianEndingsFor(wanted);
  return cutsOf(keyOf(wanted.value), wanted)
    .filter(({ stem }) => key.startsWith(stem))
    .map(({ stem }) => key.slice(stem.length))
    .find(ending => endings?.test(ending));
}
