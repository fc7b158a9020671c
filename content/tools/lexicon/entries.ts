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
import type { Field } from '../source/Field';
import { readTable, type Row } from './tables';

export interface Entry {
  field: Field;
  lexeme: Lexeme;
  rows: Row[];
  /** Spellings of the word whose cells are not known. */
  strays: string[];
}

export interface WordEntry extends Entry {
  lexeme: Omit<Word, 'lessonIds'>;
}

const COMMON_KEYS = ['uk', 'pos', 'en', 'example', 'governs', 'twins', 'note'];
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

function readEntry(id: string, field: Field, pos: PartOfSpeech, course: Compilation): Entry {
  const stressed = field.get('uk').text();
  const given = (key: string, isRequired: boolean) =>
    isRequired ? field.get(key) : field.optional(key);
  const gender = given('gender', pos === 'noun')?.oneOf([...GENDERS, 'mf', 'pl']);
  const aspect = given('aspect', pos === 'verb')?.oneOf(['imperfective', 'perfective']);
  const rows = readTable(field, { stressed, pos, gender, aspect });
  const partner = field.optional('partner');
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
    partnerId: partner && course.ids.refer('word', partner),
    governs: field
      .optional('governs')
      ?.items()
      .flatMap(name => name.oneOf(CASES) ?? []),
    twins: field
      .optional('twins')
      ?.items()
      .map(twin => twin.text()),
  };
  return { field, lexeme, rows, strays: rows.flatMap(row => row.strays ?? []) };
}

/** A lone consonant would be read as the letter's name, so в is heard as its twin у. */
const pronounceable = ({ stressed, twins = [] }: Lexeme): string =>
  [stressed, ...twins].find(spelling => countSyllables(spelling) > 0) ?? stressed;

function readWord(id: string, field: Field, course: Compilation): WordEntry {
  const pos = field.get('pos').oneOf(PARTS_OF_SPEECH);
  field.allow([...new Set([...COMMON_KEYS, ...(pos ? (KEYS[pos] ?? []) : ANY_TABLE_KEYS)])]);
  const entry = readEntry(id, field, pos ?? 'phrase', course);
  const note = field.optional('note');
  const lexeme = {
    ...entry.lexeme,
    audioKey: course.speak(field.get('uk'), { text: pronounceable(entry.lexeme), voice: 'anatol' }),
    examples: [course.phrase(field.get('example'))],
    note: note && course.prose(note),
  };
  return { ...entry, lexeme };
}

function readName(id: string, field: Field, course: Compilation): Entry {
  field.allow(['uk', 'en', 'gender', 'sg', 'indeclinable']);
  const entry = readEntry(id, field, 'noun', course);
  return { ...entry, lexeme: { ...entry.lexeme, animate: true } };
}

export function readWords(course: Compilation): WordEntry[] {
  return course.source
    .yamlIn('lexicon')
    .flatMap(({ root }) => root.entries())
    .flatMap(([key, field]) => {
      const id = course.ids.declare('word', key.text(), key);
      return id ? readWord(id, field, course) : [];
    });
}

export function readNames(course: Compilation): Entry[] {
  if (!course.source.has('names.yaml')) return [];
  return course.source
    .yaml('names.yaml')
    .entries()
    .flatMap(([key, field]) => {
      const id = course.ids.declare('name', key.text(), key);
      return id ? readName(id, field, course) : [];
    });
}
