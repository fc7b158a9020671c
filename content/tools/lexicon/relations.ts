import { CASE_NAMES, CASES, type Lexeme } from '../../../src/utils/course/word';
import { WORD_CLASSES } from '../../../src/utils/course/wordClasses';
import type { Compilation } from '../compile/Compilation';
import type { Field } from '../source/Field';
import type { WordIds } from './WordIds';

const RELATIONS_FILE = 'diagnosis/relations.yaml';

/** Reads one row of a list, and writes what it says on the words that it names. */
type Reader = (row: Field, ids: WordIds, course: Compilation) => void;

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

const READERS = { prepositions, senses, contrasts };

/** Gives each word its relations to others. */
export function readRelations(course: Compilation, ids: WordIds): void {
  if (!course.source.has(RELATIONS_FILE)) return;
  const root = course.source.yaml(RELATIONS_FILE).allow(Object.keys(READERS));
  for (const [list, read] of Object.entries(READERS)) {
    for (const row of root.list(list)) read(row, ids, course);
  }
}
