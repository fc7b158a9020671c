import type { Exercise, Frame } from '../../../src/utils/course/lesson';
import { MAX_ANSWER_LENGTH } from '../../../src/utils/grading/grade';
import { normalize } from '../../../src/utils/grading/normalize';
import { hasCyrillic, LATIN_LETTER } from '../../../src/utils/text/script';
import { splitVoice } from '../audio/speech';
import type { Field } from '../source/Field';
import { expandSides, MAX_READINGS, NotationError, TOO_MANY_READINGS } from '../text/notation';
import { cutIntoTiles, type StartsProper, tidyReadings } from '../text/readings';
import type { Compilation } from './Compilation';

/** What sets one kind of exercise apart from the others. */
export interface Question extends Pick<
  Exercise,
  'type' | 'instruction' | 'prompt' | 'accepted' | 'phrase'
> {
  frame?: Frame;
  /** The clip is part of the question. */
  isHeard?: boolean;
  /** What its options are, if it has any. */
  choices?: 'english' | 'phrases' | 'tiles' | 'letters' | 'pair';
  /** The options that make up the right answer, where that takes several. */
  tiles?: string[];
}

interface Source {
  step: Field;
  /** The value of the key that names the kind. */
  main: Field;
  course: Compilation;
  startsProper: StartsProper;
}

function readPhrase({ step, main, course }: Source, speech = splitVoice(main.text())) {
  const en = course.prose(step.get('en'));
  return { uk: speech.text, en, audioKey: course.speak(main, speech) };
}

export function verifyReadings(main: Field, accepted: string[]): void {
  if (accepted.length > MAX_READINGS) main.report(TOO_MANY_READINGS);
  if (main.text() && accepted.some(reading => normalize(reading) === '')) {
    main.report('One reading has no words at all. Make some part of it required.');
  }
  if (accepted.some(reading => reading.length > MAX_ANSWER_LENGTH)) {
    main.report(`No answer over ${MAX_ANSWER_LENGTH} characters is graded. Shorten it.`);
  }
}

/** The readings of a value in the answer notation, side by side. */
export function readSides(field: Field): string[][] {
  try {
    return expandSides(splitVoice(field.text()).text);
  } catch (error) {
    if (!(error instanceof NotationError)) throw error;
    field.report(error.message);
    return [];
  }
}

export function readTranslation(source: Source) {
  const { step, main, course, startsProper } = source;
  const raw = [main, ...step.list('also')].flatMap(field => {
    const readings = readSides(field).flat();
    readings.forEach(reading => course.ukrainian(field, reading));
    return readings;
  });
  const accepted = tidyReadings(raw, startsProper);
  verifyReadings(main, accepted);
  const phrase = readPhrase(source, { ...splitVoice(main.text()), text: accepted[0] ?? '' });
  return { prompt: phrase.en, accepted, phrase };
}

function listen(source: Source): Question {
  const phrase = readPhrase(source);
  const instruction = 'Pick what you hear';
  const heard = { type: 'listenPick', instruction, isHeard: true, phrase } as const;
  return { ...heard, prompt: '', accepted: [phrase.uk], choices: 'phrases' };
}

/** Words that sound nearly alike. They train the ear, so only their letters need to be taught. */
const pair = (source: Source): Question => ({ ...listen(source), choices: 'pair' });

function meaning(source: Source): Question {
  const heard = listen(source);
  const { uk, en } = heard.phrase;
  return {
    ...heard,
    instruction: 'Pick the meaning',
    prompt: uk,
    accepted: [en],
    choices: 'english',
  };
}

function choicesLike(right: string): Question['choices'] {
  if (!hasCyrillic(right) || LATIN_LETTER.test(right)) return 'english';
  return right.length === 1 || right.startsWith('-') ? 'letters' : 'phrases';
}

function say(source: Source): Question {
  const { step, course } = source;
  const right = course.prose(step.get('right'));
  return {
    ...meaning(source),
    instruction: course.prose(step.get('ask')),
    accepted: [right],
    choices: choicesLike(right),
  };
}

function fill(source: Source): Question {
  const { text, voice } = splitVoice(source.main.text());
  const [, before = '', gap = '', after = ''] = /^([^_]*)_([^_]+)_([^_]*)$/.exec(text) ?? [];
  if (text && !gap) source.main.report('Mark exactly one gap with underscores: Я хо́чу _ка́ву_.');
  const phrase = readPhrase(source, { text: text.replaceAll('_', ''), voice });
  return {
    type: 'tileTranslate',
    instruction: 'Fill the gap',
    prompt: phrase.en,
    accepted: [gap],
    frame: { before, after },
    phrase,
    choices: /[\p{L}\p{M}]_[^_]*_|_[^_]*_\p{L}/u.test(text) ? 'letters' : 'tiles',
  };
}

function tiles(source: Source): Question {
  const translation = readTranslation(source);
  return {
    ...translation,
    type: 'tileTranslate',
    instruction: 'Build this in Ukrainian',
    choices: 'tiles',
    tiles: cutIntoTiles(translation.phrase.uk, source.startsProper),
  };
}

const type = (source: Source): Question => ({
  ...readTranslation(source),
  type: 'typeAnswer',
  instruction: 'Write this in Ukrainian',
});

const dictation = (source: Source): Question => ({
  ...listen(source),
  type: 'typeAnswer',
  instruction: 'Write what you hear',
  choices: undefined,
});

const letter = ({ step, main, course }: Source): Question => ({
  type: 'letterSound',
  instruction: 'How does this sound?',
  prompt: course.rough(main),
  accepted: [course.rough(step.get('right'))],
  phrase: course.phrase(step.get('example')),
  choices: 'english',
});

const sound = (source: Source): Question => ({
  ...letter(source),
  instruction: 'How is this sound written?',
  choices: 'letters',
});

/** By the key that names the kind: its reader and its other keys. */
export const KINDS: Record<string, { read(source: Source): Question; keys: string[] }> = {
  listen: { read: listen, keys: ['en', 'wrong'] },
  pair: { read: pair, keys: ['en', 'wrong'] },
  meaning: { read: meaning, keys: ['en', 'wrong'] },
  say: { read: say, keys: ['en', 'ask', 'right', 'wrong'] },
  fill: { read: fill, keys: ['en', 'wrong'] },
  tiles: { read: tiles, keys: ['en', 'extra', 'also'] },
  type: { read: type, keys: ['en', 'also'] },
  dictation: { read: dictation, keys: ['en'] },
  letter: { read: letter, keys: ['right', 'wrong', 'example'] },
  sound: { read: sound, keys: ['right', 'wrong', 'example'] },
};
