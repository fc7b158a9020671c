import {
  CASE_NAMES,
  CASES,
  type Case,
  type Form,
  type FormTag,
  GENDER_NAMES,
} from '../../../src/utils/course/word';

export type Cell = Omit<Form, 'value'>;

export const AGREEMENTS = ['m', 'f', 'n', 'pl'] as const;
export type Agreement = (typeof AGREEMENTS)[number];

const COLUMN_NAMES = { ...GENDER_NAMES, sg: 'singular', pl: 'plural' };

/** Only nouns have a vocative of their own. */
const SIX_CASES = CASES.filter(name => name !== 'voc');

const caseCell = (name: Case, column: keyof typeof COLUMN_NAMES, ...more: FormTag[]): Cell => ({
  label: `${CASE_NAMES[name]} ${COLUMN_NAMES[column]}`,
  tags: [name, column, ...more],
});

export const nounCells = (number: 'sg' | 'pl'): Cell[] => CASES.map(name => caseCell(name, number));

export const agreeingCells = (column: Agreement): Cell[] =>
  SIX_CASES.map(name => (column === 'pl' ? caseCell(name, column) : caseCell(name, column, 'sg')));

export const PRONOUN_CELLS: Cell[] = SIX_CASES.map(name => ({
  label: CASE_NAMES[name],
  tags: [name],
}));

export const INFINITIVE: Cell = { label: 'infinitive', tags: ['inf'] };

type Subject = [name: string, ...tags: FormTag[]];

const verbCells = (title: string, tense: FormTag, subjects: Subject[]): Cell[] =>
  subjects.map(([name, ...tags]) => ({ label: `${title}, ${name}`, tags: [tense, ...tags] }));

const SUBJECTS: Subject[] = [
  ['я', '1', 'sg'],
  ['ти', '2', 'sg'],
  ['він/вона́', '3', 'sg'],
  ['ми', '1', 'pl'],
  ['ви', '2', 'pl'],
  ['вони́', '3', 'pl'],
];

export const VERB_CELLS = {
  present: verbCells('present', 'pres', SUBJECTS),
  past: verbCells('past', 'past', [
    ['він', 'm', 'sg'],
    ['вона́', 'f', 'sg'],
    ['воно́', 'n', 'sg'],
    ['вони́', 'pl'],
  ]),
  future: verbCells('future', 'fut', SUBJECTS),
  imperative: verbCells('imperative', 'imp', [
    ['ти', '2', 'sg'],
    ['ми', '1', 'pl'],
    ['ви', '2', 'pl'],
  ]),
};

const QUALIFIERS = { inan: 'things', anim: 'people and animals', prep: 'after a preposition' };

const qualify = (cell: Cell, tag: keyof typeof QUALIFIERS): Cell => ({
  label: `${cell.label}, ${QUALIFIERS[tag]}`,
  tags: [...cell.tags, tag],
});

function readVariants(text: string, cell: Cell): Form[] {
  return text.split('|').map(variant => {
    const value = variant.replace('+', '').trim();
    const { label, tags } = variant.includes('+') ? qualify(cell, 'prep') : cell;
    return { label, value, tags };
  });
}

/** The forms in one cell of a row: `бра́тові|бра́ту`, `мій/мого́`, `його́|+ньо́го` or `-`. */
export function readCell(text: string, cell: Cell): Form[] {
  if (text.trim() === '-') return [];
  const [things = '', ...beings] = text.split('/');
  if (beings.length === 0) return readVariants(things, cell);
  return [
    ...readVariants(things, qualify(cell, 'inan')),
    ...readVariants(beings.join('/'), qualify(cell, 'anim')),
  ];
}

export const readRow = (texts: string[], cells: Cell[]): Form[] =>
  cells.flatMap((cell, index) => readCell(texts[index] ?? '-', cell));
