import type { OwnSentence, SpeakerGender } from '../../../src/utils/course/aboutYou';
import type { Phrase } from '../../../src/utils/course/common';
import { normalize, splitWords } from '../../../src/utils/grading/normalize';
import type { Voice } from '../audio/speech';
import type { Vocabulary } from '../lexicon/Vocabulary';
import type { Field } from '../source/Field';
import { cutIntoTiles, tidyReadings } from '../text/readings';
import type { Compilation } from './Compilation';
import { expandGenders, type Gendered } from './genders';
import { verifyReadings } from './questions';

export interface Reading {
  course: Compilation;
  /** The lexicon, with the words that only About you has. */
  vocabulary: Vocabulary;
}

const OTHER: Gendered<SpeakerGender> = { m: 'f', f: 'm' };
const VOICES: Gendered<Voice> = { m: 'anatol', f: 'natalia' };
const MOST_WRONG_TILES = 3;

const forEachGender = <Value>(make: (gender: SpeakerGender) => Value): Gendered<Value> => ({
  m: make('m'),
  f: make('f'),
});

/** Explain glosses any right answer word by word, so each word must have an entry. */
function verifyWords(field: Field, readings: string[], { course, vocabulary }: Reading): void {
  const unknown = new Set<string>();
  for (const reading of readings) {
    const matches = vocabulary.matches(course.ukrainian(field, reading));
    const isKnown = (index: number) =>
      matches.some(({ start, spelling }) => start <= index && index < start + spelling.keys.length);
    splitWords(reading).forEach((word, index) => isKnown(index) || unknown.add(word));
  }
  for (const word of unknown) {
    const fix = 'Correct it, or add it to about-you/words.yaml.';
    field.report(`"${word}" is no form of any word in the lexicon. ${fix}`, { mayEcho: true });
  }
}

/** `Ukrainian = English`, both in the answer notation. */
function readLine(field: Field, also: Field[], voices: Gendered<Voice>, reading: Reading) {
  const { course, vocabulary } = reading;
  const line = field.text();
  const [, uk = '', en = ''] = /^(.+?)\s+=\s+(.+)$/s.exec(line) ?? [];
  if (line && !uk) field.reportShape('Write a sentence as "Ukrainian = English".');
  const english = expandGenders(field, en);
  const ukrainian = [field, ...also].map(each => {
    const sides = expandGenders(each, each === field ? uk : each.text());
    verifyWords(each, [...new Set([...sides.m, ...sides.f])], reading);
    return sides;
  });
  return forEachGender(gender => {
    const accepted = tidyReadings(
      ukrainian.flatMap(sides => sides[gender]),
      vocabulary.startsProper,
    );
    if (uk) verifyReadings(field, accepted);
    const [text = ''] = accepted;
    const phrase: Phrase = {
      uk: text,
      en: course.prose(field, english[gender][0] ?? ''),
      audioKey: course.speak(field, { text, voice: voices[gender] }),
    };
    return { phrase, accepted };
  });
}

/** The host has the voice that the learner does not, so that the two are easy to tell apart. */
export function readAsked(field: Field, reading: Reading): Gendered<Phrase> {
  const voices = forEachGender(gender => VOICES[OTHER[gender]]);
  const lines = readLine(field, [], voices, reading);
  return forEachGender(gender => lines[gender].phrase);
}

/** The dictionary form of each noun of one word, where its spelling leaves no doubt which it is. */
const headwordsOf = (words: string[], vocabulary: Vocabulary): string[] =>
  words.flatMap(word => {
    const alone = vocabulary.containing(word).filter(({ keys }) => keys.length === 1);
    const [lexeme, ...others] = new Set(alone.map(spelling => spelling.lexeme));
    return lexeme?.pos === 'noun' && others.length === 0 ? lexeme.stressed : [];
  });

/** Its wrong tiles are the other gender's forms, its nouns' dictionary forms, and then `extra`. */
export function readOwnSentence(
  field: Field,
  also: Field[],
  extra: string[],
  reading: Reading,
): Gendered<OwnSentence> {
  const { vocabulary } = reading;
  const lines = readLine(field, also, VOICES, reading);
  const tilesOf = (gender: SpeakerGender) =>
    cutIntoTiles(lines[gender].phrase.uk, vocabulary.startsProper);
  return forEachGender(gender => {
    const tiles = tilesOf(gender);
    const right = new Set(lines[gender].accepted.flatMap(splitWords).map(normalize));
    const tempting = [...tilesOf(OTHER[gender]), ...headwordsOf(tiles, vocabulary), ...extra];
    const wrong = [...new Set(tempting)].filter(tile => !right.has(normalize(tile)));
    return { ...lines[gender], tiles: [...tiles, ...wrong.slice(0, MOST_WRONG_TILES)] };
  });
}
