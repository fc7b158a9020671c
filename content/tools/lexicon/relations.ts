import { CASE_NAMES, CASES, DEGREES, type Lexeme } from '../../../src/utils/course/word';
import { WORD_CLASSES } from '../../../src/utils/course/wordClasses';
import type { Compilation } from '../compile/Compilation';
import type { Field } from '../source/Field';
import type { WordIds } from './WordIds';

const RELATIONS_FILE = 'diagnosis/relations.yaml';

/** Reads one row of a list, and writes what it says on the words that it names. */
type Reader = (row: Field, ids: WordIds, course: Compilation, root: Field) => void;

const onlyIn = (row: Field) => row.optional('only')?.oneOf(WORD_CLASSES);

/** A row's preposition, with one of the cases that it takes. */
function readUse(row: Field, ids: WordIds) {
  const [preposition, name] = [ids.word(row.get('preposition')), row.get('case').oneOf(CASES)];
  if (!preposition || !name) return undefined;
  if (preposition.pos !== 'preposition' || !preposition.governs?.includes(name)) {
    const fault = `${preposition.stressed} is not a preposition that takes the ${CASE_NAMES[name]}`;
    row.report(`${fault}. Correct this row, or the word's "governs".`);
  }
  return { preposition, use: { case: name, only: onlyIn(row) } };
}

function verbsAmong(words: (Lexeme | undefined)[], row: Field): Lexeme[] {
  const verbs = words.flatMap(word => word ?? []);
  for (const { stressed } of verbs.filter(({ aspect }) => !aspect)) {
    row.report(`${stressed} is not a verb. Correct its id.`);
  }
  return verbs;
}

const prepositions: Reader = (row, ids, course) => {
  row.allow(['verbs', 'preposition', 'case', 'only', 'en']);
  const [found, meaning] = [readUse(row, ids), course.prose(row.get('en'))];
  for (const verb of verbsAmong(ids.words(row.get('verbs')), row)) {
    if (!found) continue;
    (verb.prepositions ??= []).push({ ...found.use, prepositionId: found.preposition.id, meaning });
  }
};

const senses: Reader = (row, ids, course) => {
  const found = readUse(row.allow(['preposition', 'case', 'only', 'en']), ids);
  const meanings = row
    .get('en')
    .items()
    .map(meaning => course.prose(meaning));
  if (found) (found.preposition.senses ??= []).push({ ...found.use, meanings });
};

const contrasts: Reader = (row, ids, course) => {
  const words = ids.words(row.allow(['words', 'only', 'text']).get('words'), 2);
  const contrast = { only: onlyIn(row), text: course.prose(row.get('text')) };
  for (const word of words) {
    const otherIds = words.filter(other => other !== word).map(({ id }) => id);
    (word.contrasts ??= []).push({ ...contrast, otherIds });
  }
};

const degrees: Reader = (row, ids) => {
  const base = ids.word(row.allow(['plain', ...DEGREES]).get('plain'));
  for (const degree of DEGREES.filter(each => each === 'comparative' || row.has(each))) {
    const word = ids.word(row.get(degree));
    if (word?.comparison) row.report(`${word.stressed} is already a degree of a word. Remove one.`);
    if (word && base) word.comparison = { baseId: base.id, degree };
  }
};

/** One manner of moving: its two plain verbs, and by prefix those that are made from them. */
const motion: Reader = (row, ids, course, root) => {
  const manner = course.prose(row.allow(['en', 'one-way', 'any-way', 'prefixed']).get('en'));
  for (const path of ['one-way', 'any-way'] as const) {
    for (const verb of verbsAmong([ids.word(row.get(path))], row)) verb.motion = { manner, path };
  }
  for (const [key, list] of row.optional('prefixed')?.entries() ?? []) {
    const text = key.token();
    const meaning = root.get('prefixes').optional(text)?.text();
    if (!meaning) key.report(`Say what ${text} means, under "prefixes".`);
    for (const verb of verbsAmong(ids.words(list), list)) {
      verb.motion = { manner, prefix: meaning ? { text, meaning } : undefined };
    }
  }
};

const READERS = { prepositions, senses, contrasts, degrees, motion };

/** Gives each word its relations to others. */
export function readRelations(course: Compilation, ids: WordIds): void {
  if (!course.source.has(RELATIONS_FILE)) return;
  const root = course.source.yaml(RELATIONS_FILE).allow([...Object.keys(READERS), 'prefixes']);
  for (const [list, read] of Object.entries(READERS)) {
    for (const row of root.list(list)) read(row, ids, course, root);
  }
}
