import {
  formTagSchema,
  type FormTag,
  GENDERS,
  PARTS_OF_SPEECH,
} from '../../../src/utils/course/word';
import { ALPHABET } from '../../../src/utils/text/script';
import type { Field } from '../source/Field';
import type { Compilation } from './Compilation';

/** What a text says about endings, in a form that can be tested against the lexicon. */
export interface Rule {
  field: Field;
  /** All that a word must be: its part of speech, gender, animacy or aspect. */
  words: string[];
  /** The form that has the `from` ending. With no tags, it is the headword. */
  base: FormTag[];
  from: string[];
  form: FormTag[];
  to: string[];
  /** The text says "most" or "usually", and need not name the exceptions. */
  most: boolean;
}

/** The rules of one card or module, with all that it says. */
export interface StatedRules {
  rules: Rule[];
  text: string;
}

export const CONSONANT = 'consonant';
export const UNCHANGED = 'same';

const KINDS_OF_WORD = [
  ...PARTS_OF_SPEECH,
  ...GENDERS,
  'animate',
  'inanimate',
  'imperfective',
  'perfective',
];

const ENDING = new RegExp(`^-[${ALPHABET}']+$`);

const partsOf = (field: Field | undefined): string[] => field?.text().match(/\S+/g) ?? [];

function readChoices<Choice extends string>(field: Field | undefined, choices: readonly Choice[]) {
  return partsOf(field).flatMap(part => {
    const choice = choices.find(each => each === part);
    if (!choice) field?.report(`"${field.name}" cannot have "${part}". Use ${choices.join(', ')}.`);
    return choice ?? [];
  });
}

function readEndings(field: Field, keywords: string[]): string[] {
  return partsOf(field).flatMap(part => {
    if (ENDING.test(part)) return part.slice(1);
    if (keywords.includes(part)) return part;
    field.report(
      `"${part}" is no ending. Write one like -ою, unstressed, or ${keywords.join(' or ')}.`,
    );
    return [];
  });
}

const readRule = (field: Field): Rule => ({
  field: field.allow(['words', 'base', 'from', 'form', 'to', 'most']),
  words: readChoices(field.get('words'), KINDS_OF_WORD),
  base: readChoices(field.optional('base'), formTagSchema.options),
  from: readEndings(field.get('from'), [CONSONANT]),
  form: readChoices(field.get('form'), formTagSchema.options),
  to: readEndings(field.get('to'), [CONSONANT, UNCHANGED]),
  most: field.flag('most'),
});

/** Reads a card or a module's blocks with `read`, and keeps its `rules` beside what it says. */
export function withRules<Read>(owner: Field, course: Compilation, read: () => Read): Read {
  const start = course.passages.length;
  const result = read();
  const text = course.passages.slice(start).map(passage => passage.text);
  course.statedRules.push({ rules: owner.list('rules').map(readRule), text: text.join('\n') });
  return result;
}
