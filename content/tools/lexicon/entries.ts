import { basename } from 'node:path';

import type { Level } from '../../../src/utils/course/common';
import {
  CASES,
  GENDERS,
  type Lexeme,
  type PartOfSpeech,
  PARTS_OF_SPEECH,
  type Word,
} from '../../../src/utils/course/word';
import { countSyllables, removeStress } from '../../../src/utils/text/script';
import type { Compilation } from '../compile/Compilation';
import type { IdKind } from '../compile/Ids';
import { levelOfFolder } from '../compile/levels';
import type { Field } from '../source/Field';
import { findTokens } from '../text/tokens';
import { declineAdjective } from './adjectives';
import { readTable, type Row } from './tables';

export interface LexiconEntry {
  field: Field;
  lexeme: Lexeme;
  rows: Row[];
  /** What a flawed entry probably means its forms to be, so that their uses are not findings too. */
  strays: string[];
}

export interface WordEntry extends LexiconEntry {
  lexeme: Omit<Word, 'lessonIds'>;
}

const NAMES = 'names.yaml';

const COMMON_KEYS = [
  'uk',
  'pos',
  'en',
  'example',
  'moreExamples',
  'governs',
  'twins',
  'note',
  'heard',
];
const NOUN_KEYS = ['gender', 'animate', 'sg', 'pl', 'indeclinable'];
const AGREEING_KEYS = ['m', 'f', 'n', 'pl', 'declension', 'indeclinable'];
const VERB_KEYS = ['aspect', 'partner', 'present', 'future', 'past', 'imperative'];
const ANY_TABLE_KEYS = [...NOUN_KEYS, ...AGREEING_KEYS, ...VERB_KEYS, 'cases'];

const KEYS: Partial<Record<PartOfSpeech, string[]>> = {
  noun: NOUN_KEYS,
  verb: VERB_KEYS,
  adjective: AGREEING_KEYS,
  pronoun: [...AGREEING_KEYS, 'cases'],
  numeral: [...NOUN_KEYS, ...AGREEING_KEYS, 'cases'],
  phrase: [...NOUN_KEYS, ...VERB_KEYS],
};

const tableKeysOf = (pos: PartOfSpeech | undefined): string[] =>
  pos ? (KEYS[pos] ?? []) : ANY_TABLE_KEYS;

function readEntry(id: string, field: Field, pos: PartOfSpeech, course: Compilation): LexiconEntry {
  const stressed = field.get('uk').text();
  const given = (key: string, isRequired: boolean) =>
    isRequired ? field.get(key) : field.optional(key);
  const gender = given('gender', pos === 'noun')?.oneOf([...GENDERS, 'mf', 'pl']);
  const aspect = given('aspect', pos === 'verb')?.oneOf(['imperfective', 'perfective']);
  const rows = readTable(field, { stressed, pos, gender, aspect });
  const lexeme = {
    id,
    lemma: removeStress(stressed),
    stressed,
    pos,
    meanings: field
      .get('en')
      .items()
      .map(meaning => course.prose(meaning)),
    forms: rows.flatMap(row => row.forms),
    gender,
    animate: pos === 'noun' ? field.flag('animate') : undefined,
    aspect,
    governs: field
      .optional('governs')
      ?.items()
      .flatMap(name => name.oneOf(CASES) ?? []),
    twins: field
      .optional('twins')
      ?.items()
      .map(twin => twin.text()),
  };
  return { field, lexeme, rows, strays: [] };
}

/** A lone consonant would be read as the letter's name, so в is heard as its twin у. */
const pronounceable = ({ stressed, twins = [] }: Lexeme): string =>
  [stressed, ...twins].find(spelling => countSyllables(spelling) > 0) ?? stressed;

function readWord(id: string, field: Field, course: Compilation, level?: Level): WordEntry {
  const pos = field.get('pos').oneOf(PARTS_OF_SPEECH);
  const heard = field.optional('heard');
  field.allow([...new Set([...COMMON_KEYS, ...tableKeysOf(pos)])]);
  const entry = readEntry(id, field, pos ?? 'phrase', course);
  const [note, partner] = [field.optional('note'), field.optional('partner')];
  const text = heard ? course.rough(heard) : pronounceable(entry.lexeme);
  const lexeme = {
    ...entry.lexeme,
    partnerId: partner && course.ids.refer('word', partner),
    audioKey: course.speak(heard ?? field.get('uk'), {
      text,
      voice: course.clips.voiceForHeadword(text),
    }),
    examples: course.clips.atLevel(level, () =>
      course.phrases([field.get('example'), ...field.list('moreExamples')]),
    ),
    note: note && course.prose(note),
  };
  return { ...entry, lexeme };
}

function readName(id: string, field: Field, course: Compilation): LexiconEntry {
  field.allow(['uk', 'en', 'gender', 'sg', 'indeclinable']);
  const entry = readEntry(id, field, 'noun', course);
  return { ...entry, lexeme: { ...entry.lexeme, animate: true } };
}

function readUntaughtWord(id: string, field: Field, course: Compilation): LexiconEntry {
  const pos = field.get('pos').oneOf(PARTS_OF_SPEECH);
  field.allow(['uk', 'pos', 'en', 'governs', ...tableKeysOf(pos)]);
  return readEntry(id, field, pos ?? 'phrase', course);
}

/** The forms that a flawed entry was probably meant to have. */
const salvage = (typed: string, headword: string): string[] => [
  ...findTokens(typed.replace(/^\s+((example|moreExamples|note):|- .* = ).*/gm, ''), 'en').map(
    ({ word }) => word,
  ),
  ...(declineAdjective(headword) ?? []).map(({ value }) => value),
];

function readFiles<T extends LexiconEntry>(
  paths: string[],
  kind: IdKind,
  read: (id: string, field: Field, course: Compilation) => T,
  course: Compilation,
): T[] {
  const { source, ids } = course;
  return paths.flatMap(path =>
    source.entries(path).flatMap(({ key, value, typed }) => {
      const id = ids.declare(kind, key.text(), key);
      if (!id) return [];
      const findingsBefore = source.findings.length;
      const entry = read(id, value, course);
      const isFlawed = source.damaged.has(path) || source.findings.length > findingsBefore;
      return isFlawed ? { ...entry, strays: salvage(typed, entry.lexeme.stressed) } : entry;
    }),
  );
}

/** A file that is named after a unit's folder has its examples spoken at that unit's pace. */
export const readWords = (course: Compilation): WordEntry[] =>
  course.source.yamlIn('lexicon').flatMap(path => {
    const level = levelOfFolder(basename(path, '.yaml'), course);
    return readFiles([path], 'word', (id, field) => readWord(id, field, course, level), course);
  });

/** Words that Explain must know, though no lesson teaches them. Like names, they have no clip. */
export const readUntaught = (path: string, kind: IdKind, course: Compilation): LexiconEntry[] =>
  readFiles(
    course.source.has(path) ? [path] : [],
    kind,
    (id, field) => readUntaughtWord(`${kind}.${id}`, field, course),
    course,
  );

export const readNames = (course: Compilation): LexiconEntry[] =>
  readFiles(course.source.has(NAMES) ? [NAMES] : [], 'name', readName, course);
