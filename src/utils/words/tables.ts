import {
  CASE_NAMES,
  CASES,
  GENDER_NAMES,
  GENDERS,
  type Form,
  type FormTag,
  type Lexeme,
} from '../course/word';
import { capitalize } from '../text/script';

/** A row or column, which holds the forms that have all of its tags. */
export interface Line {
  title: string;
  /** For a table that has no room for the title. */
  short?: string;
  tags: FormTag[];
}

/** The spellings in a cell that are used alike, the usual one first. */
export interface Usage {
  label: string;
  spellings: string[];
  when?: string;
}

export interface FormTable {
  corner: string;
  rows: Line[];
  /** Each has a cell for every row. An empty cell is a form that does not exist. */
  columns: { title: string; cells: Usage[][] }[];
}

const line = (title: string, ...tags: FormTag[]): Line => ({ title, tags });

const CASE_ROWS = CASES.map((name): Line => ({
  title: capitalize(CASE_NAMES[name]),
  short: `${capitalize(name)}.`,
  tags: [name],
}));

const PLURAL = line('Plural', 'pl');
const BY_GENDER = [...GENDERS.map(tag => line(capitalize(GENDER_NAMES[tag]), tag)), PLURAL];
const BY_NUMBER = [line('Singular', 'sg'), PLURAL];

const PERSON_ROWS = [
  line('я', '1', 'sg'),
  line('ти', '2', 'sg'),
  line('він, вона́', '3', 'sg'),
  line('ми', '1', 'pl'),
  line('ви', '2', 'pl'),
  line('вони́', '3', 'pl'),
];

const PAST_ROWS = [line('він', 'm'), line('вона́', 'f'), line('воно́', 'n'), line('вони́', 'pl')];

const CONDITIONS: Partial<Record<FormTag, string>> = {
  inan: 'for things',
  anim: 'for people and animals',
  prep: 'after a preposition',
};

const within = (forms: readonly Form[], { tags }: Line): Form[] =>
  forms.filter(form => tags.every(tag => form.tags.includes(tag)));

function cellOf(forms: readonly Form[]): Usage[] {
  const usages = new Map<string, Usage>();
  for (const { label, value, tags } of forms) {
    const when = tags.flatMap(tag => CONDITIONS[tag] ?? []).join('; ') || undefined;
    usages.set(label, { label, when, spellings: [...(usages.get(label)?.spellings ?? []), value] });
  }
  return [...usages.values()];
}

/** Leaves out the rows and columns in which the word has no form at all. */
function tableOf(forms: readonly Form[], corner: string, rows: Line[], columns: Line[]): FormTable {
  const cell = (row: Line, column: Line) => cellOf(within(within(forms, column), row));
  const filledRows = rows.filter(row => columns.some(column => cell(row, column).length > 0));
  return {
    corner,
    rows: filledRows,
    columns: columns
      .map(column => ({ title: column.title, cells: filledRows.map(row => cell(row, column)) }))
      .filter(({ cells }) => cells.some(usages => usages.length > 0)),
  };
}

function caseColumns(forms: readonly Form[]): Line[] {
  const has = (tag: FormTag) => forms.some(form => form.tags.includes(tag));
  if (GENDERS.some(has)) return BY_GENDER;
  return has('sg') || has('pl') ? BY_NUMBER : [line('Form')];
}

/** A word's forms as cases by number or gender, and as persons by tense. */
export const tablesOf = ({ forms }: Lexeme): FormTable[] =>
  [
    tableOf(forms, 'Case', CASE_ROWS, caseColumns(forms)),
    tableOf(forms, 'Who', PERSON_ROWS, [line('Present', 'pres'), line('Future', 'fut')]),
    tableOf(forms, 'Who', PAST_ROWS, [line('Past', 'past')]),
    tableOf(forms, 'Who', PERSON_ROWS, [line('Imperative', 'imp')]),
  ].filter(table => table.rows.length > 0);
