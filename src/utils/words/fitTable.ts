import { widestWord } from '../text/width';
import type { FormTable } from './tables';

/** Widths in points. */
export interface Measures {
  width: number;
  gap: number;
  /** The size of a form's type, and of titles and notes. */
  formSize: number;
  titleSize: number;
}

export interface FittedTable extends FormTable {
  shortTitles: boolean;
  titleWidth: number;
}

/** The share of the width that the rows' titles get beside a lone column that can spare it. */
const TITLE_SHARE = 0.27;

function fit(table: FormTable, measures: Measures, shortTitles: boolean): FittedTable[] {
  const widest = (texts: string[], size: number) => Math.max(...texts.map(widestWord)) * size;
  const usages = table.columns.flatMap(column => column.cells.flat());
  const spellings = usages.flatMap(usage => usage.spellings);
  const captions = [
    ...table.columns.map(column => column.title),
    ...usages.flatMap(usage => usage.when ?? []),
  ];
  const titles = table.rows.map(({ title, short = title }) => (shortTitles ? short : title));

  const titleWidth = Math.ceil(widest([table.corner, ...titles], measures.titleSize));
  const columnWidth = Math.max(
    widest(spellings, measures.formSize),
    widest(captions, measures.titleSize),
  );
  const fitting = Math.floor((measures.width - titleWidth) / (columnWidth + measures.gap));
  if (fitting < 1 && !shortTitles) return [];

  const count = Math.ceil(table.columns.length / Math.max(1, fitting));
  const each = Math.ceil(table.columns.length / count);
  const spare = each === 1 ? measures.width - columnWidth - measures.gap : 0;
  return Array.from({ length: count }, (_, index) => ({
    ...table,
    columns: table.columns.slice(index * each, (index + 1) * each),
    shortTitles,
    titleWidth: Math.max(titleWidth, Math.min(spare, measures.width * TITLE_SHARE)),
  }));
}

/**
 * Cuts a table between its columns so that no form breaks and nothing scrolls sideways.
 * The rows' titles are abbreviated only where that saves a cut.
 */
export function fitTable(table: FormTable, measures: Measures): FittedTable[] {
  const full = fit(table, measures, false);
  const short = fit(table, measures, true);
  return full.length === short.length ? full : short;
}
