import { type Level, levelSchema } from '../../../src/utils/course/common';
import type { Form, FormTag } from '../../../src/utils/course/word';
import { splitWords } from '../../../src/utils/grading/normalize';
import { countSyllables } from '../../../src/utils/text/script';
import type { Finding } from '../findings';
import type { LexiconEntry } from '../lexicon/entries';
import { isCompoundFuture } from '../lexicon/verbs';
import { isWellWritten, type RunningWord } from './orthography';
import type { ParadigmRow, ReferenceTables } from './referenceTables';
import { aboutWord, plain } from './words';

export interface ReferenceShares {
  /** The lexicon's forms, and those whose cell and stress are both in the tables. */
  forms: number;
  confirmedForms: number;
  /** How much of each level's word list is taught. */
  lists: { level: Level; words: number; covered: number }[];
}

interface Comparison {
  isConfirmed: boolean;
  faults: [word: string, fault: string][];
}

const FIX = 'Mend it, or add an exception.';
const THEIR_TAGS: Partial<Record<FormTag, string>> = { fut: 'futr', imp: 'impr', pl: 'p' };
const UNCOMPARED_TAGS: FormTag[] = ['anim', 'inan', 'prep'];
const NON_STANDARD = ['bad', 'slang', 'coll'];

const fills = (row: ParadigmRow, tags: FormTag[]): boolean =>
  row.cells.some(
    cell =>
      !cell.some(tag => NON_STANDARD.includes(tag)) &&
      tags
        .filter(tag => !UNCOMPARED_TAGS.includes(tag))
        .every(tag => (tag === 'sg' ? !cell.includes('p') : cell.includes(THEIR_TAGS[tag] ?? tag))),
  );

function compareStress(word: string, rows: ParadigmRow[], tables: ReferenceTables): Comparison {
  if (!isWellWritten(word)) return { isConfirmed: false, faults: [] };
  if (countSyllables(word) < 2) return { isConfirmed: true, faults: [] };
  const key = plain(word);
  const inRows = rows.flatMap(row => row.stresses);
  const theirs = [...new Set(inRows.length > 0 ? inRows : tables.stressesOf(key))];
  const isConfirmed = theirs.includes(word.toLowerCase());
  const disputed = tables.disputed(key);
  const fault =
    disputed.length > 0
      ? `is stressed ${disputed.join(' or ')} by different reference tables. Make sure, and add an exception.`
      : `is stressed ${theirs.join(' or ')} in the reference tables. ${FIX}`;
  const agrees = disputed.length === 0 && (isConfirmed || theirs.length === 0);
  return { isConfirmed, faults: agrees ? [] : [[word, fault]] };
}

/** The tables file some words under other lemmas than ours: лю́ди, о́вочі, учи́тель. */
function findParadigm({ lexeme }: LexiconEntry, tables: ReferenceTables): ParadigmRow[] {
  const nominatives = lexeme.forms
    .filter(form => form.tags.includes('nom'))
    .map(form => form.value);
  const heads = [lexeme.stressed, ...(lexeme.twins ?? []), ...nominatives];
  const lemmas = heads
    .flatMap(head => tables.rowsOfForm(plain(head)))
    .filter(row => row.lemma === row.form || fills(row, ['nom']))
    .map(row => row.lemma);
  return [...new Set(lemmas)].flatMap(tables.rowsOfLemma);
}

function compareForm(form: Form, paradigm: ParadigmRow[], tables: ReferenceTables): Comparison {
  const { value, label, tags } = form;
  const words = splitWords(value);
  if (words.length > 1) {
    const parts = words.map(word => compareStress(word, tables.rowsOfForm(plain(word)), tables));
    return { isConfirmed: false, faults: parts.flatMap(part => part.faults) };
  }
  const inCell = paradigm.filter(row => fills(row, tags));
  const same = inCell.filter(row => row.form === plain(value));
  if (same.length > 0) return compareStress(value, same, tables);
  if (inCell.length === 0 || !isWellWritten(value)) {
    const { faults } = compareStress(value, tables.rowsOfForm(plain(value)), tables);
    return { isConfirmed: false, faults };
  }
  const theirs = [...new Set(inCell.map(row => row.form))].join(' or ');
  const fault = `is not the ${label} in the reference tables, which give ${theirs}. ${FIX}`;
  return { isConfirmed: false, faults: [[value, fault]] };
}

function compareEntry(entry: LexiconEntry, tables: ReferenceTables) {
  const { field, lexeme, rows } = entry;
  const paradigm = findParadigm(entry, tables);
  const headword = { label: 'headword', value: lexeme.stressed, tags: [] };
  const head = { field: field.get('uk'), ...compareForm(headword, paradigm, tables) };
  const cells = rows.flatMap(row =>
    row.forms
      .filter(form => !isCompoundFuture(form))
      .map(form => {
        const { isConfirmed, faults } = compareForm(form, paradigm, tables);
        const echoesHead =
          head.faults.length > 0 && (row.isDerived || form.value === headword.value);
        return { field: row.field, isConfirmed, faults: echoesHead ? [] : faults };
      }),
  );
  return { compared: [head, ...cells], counted: cells.length > 0 ? cells : [head] };
}

/** `unlisted` is the running text outside the lexicon, whose own words are compared at their entries. */
export function checkReference(
  entries: LexiconEntry[],
  unlisted: RunningWord[],
  tables: ReferenceTables,
): { findings: Finding[]; shares: ReferenceShares } {
  const results = entries.map(entry => compareEntry(entry, tables));
  const inText = unlisted.map(({ field, word }) => ({
    field,
    ...compareStress(word, tables.rowsOfForm(plain(word)), tables),
  }));
  const findings = [...results.flatMap(({ compared }) => compared), ...inText].flatMap(
    ({ field, faults }) => faults.map(([word, fault]) => aboutWord(field, word, fault)),
  );

  const forms = results.flatMap(({ counted }) => counted);
  const headwords = new Set(
    entries.flatMap(({ lexeme }) => [lexeme.stressed, ...(lexeme.twins ?? [])]).map(plain),
  );
  const shares = {
    forms: forms.length,
    confirmedForms: forms.filter(form => form.isConfirmed).length,
    lists: levelSchema.options.flatMap(level => {
      const words = tables.wordsAt(level);
      const covered = words.filter(word => headwords.has(word)).length;
      return words.length > 0 ? { level, words: words.length, covered } : [];
    }),
  };
  return { findings, shares };
}
