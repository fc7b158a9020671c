import type { Form, Lexeme } from '../../../src/utils/course/word';
import type { Field } from '../source/Field';
import { declineAdjective } from './adjectives';
import {
  agreeingCells,
  AGREEMENTS,
  type Cell,
  INFINITIVE,
  nounCells,
  PRONOUN_CELLS,
  readCell,
  readRow,
  VERB_CELLS,
} from './forms';
import { imperfectiveFuture, isInfinitive } from './verbs';

export interface Row {
  field: Field;
  forms: Form[];
  /** Worked out from the headword, not written by an editor. */
  isDerived?: boolean;
}

type Head = Pick<Lexeme, 'stressed' | 'pos' | 'aspect' | 'gender'>;

const FORM = /^[\p{L}\p{M}]+(?:[' -][\p{L}\p{M}]+)*$/u;

function writtenRow(field: Field, cells: Cell[]): Row {
  const text = field.text();
  const texts = text.split(',');
  const forms = readRow(texts, cells);
  const malformed = forms.find(form => !FORM.test(form.value));
  if (texts.length === cells.length && !malformed) return { field, forms };

  if (text && texts.length !== cells.length) {
    const fix = `Give ${cells.length}, with "-" for any that does not exist`;
    const labels = cells.map(cell => cell.label).join('; ');
    field.report(`"${field.name}" has ${texts.length} cells. ${fix}: ${labels}.`);
  } else if (text) {
    field.report(`The ${malformed?.label} is not a word. Write the form alone, or "-".`);
  }
  return { field, forms: [] };
}

const writtenRows = (entry: Field, rows: Record<string, Cell[]>): Row[] =>
  Object.entries(rows)
    .filter(([key]) => entry.has(key))
    .map(([key, cells]) => writtenRow(entry.get(key), cells));

function verbRows(entry: Field, { stressed, aspect }: Head): Row[] {
  const field = entry.get('uk');
  if (stressed && !isInfinitive(stressed)) field.report('Give the infinitive, in -ти or -тися.');
  if (aspect === 'perfective' && entry.has('present')) {
    entry.get('present').report('A perfective verb has no present. Call this row "future".');
  } else if (!entry.has('present') && !entry.has('future')) {
    entry.reportShape(`Add this verb's "${aspect === 'perfective' ? 'future' : 'present'}".`);
  }

  const { present, past, future, imperative } = VERB_CELLS;
  const now = writtenRows(entry, { present });
  const presentForms = now.flatMap(row => row.forms);
  const derivesFuture = aspect === 'imperfective' && !entry.has('future');
  const twins = entry.list('twins').map(twin => twin.text());
  return [
    { field, forms: readCell(stressed, INFINITIVE) },
    ...now,
    writtenRow(entry.get('past'), past),
    ...(derivesFuture
      ? [{ field, forms: imperfectiveFuture(stressed, presentForms, twins), isDerived: true }]
      : writtenRows(entry, { future })),
    ...writtenRows(entry, { imperative }),
  ];
}

function declinedRows(entry: Field, { gender }: Head): Row[] {
  const agrees = !gender && !entry.has('sg');
  const columns = agrees
    ? Object.fromEntries(AGREEMENTS.map(column => [column, agreeingCells(column)]))
    : { sg: nounCells('sg'), pl: nounCells('pl') };
  return writtenRows(entry, { ...columns, cases: PRONOUN_CELLS });
}

const TABLE_KEYS: Partial<Record<Lexeme['pos'], string>> = {
  noun: '"sg" and "pl"',
  adjective: '"m", "f", "n" and "pl"',
  pronoun: '"cases", "m", "f", "n" and "pl", or "declension: adjective"',
  numeral: '"cases", "m", "f", "n" and "pl", or "declension: adjective"',
};

/** A word's table, row by row. */
export function readTable(entry: Field, head: Head): Row[] {
  if (head.pos === 'verb' || head.aspect) return verbRows(entry, head);

  const rows = declinedRows(entry, head);
  const isIndeclinable = entry.flag('indeclinable');
  const declension = entry.optional('declension')?.oneOf(['adjective']);
  if (rows.length > 0 && (isIndeclinable || declension)) {
    entry.report('This word has a table, so remove "indeclinable" or "declension".');
  }
  if (rows.length > 0 || isIndeclinable) return rows;

  const forms = (declension || head.pos === 'adjective') && declineAdjective(head.stressed);
  if (forms) return [{ field: entry.get('uk'), forms, isDerived: true }];
  const keys = TABLE_KEYS[head.pos];
  if (keys && head.stressed) {
    entry.reportShape(`"${entry.name}" has no table. Give ${keys}, or "indeclinable: true".`);
  }
  return [];
}
