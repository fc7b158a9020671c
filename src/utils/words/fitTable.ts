import { widestWord } from '../text/width';
import type { FormTable } from './tables';

/** Widths in points. */
export interface Room {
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

function fit(table: FormTable, room: Room, shortTitles: boolean): FittedTable[] {
  const widest = (texts: string[], size: number) => Math.max(...texts.map(widestWord)) * size;
  const usages = table.columns.flatMap(column => column.cells.flat());
  const spellings = usages.flatMap(usage => usage.spellings);
  const captions = [
    ...table.columns.map(column => column.title),
    ...usages.flatMap(usage => usage.when ?? []),
  ];
  const titles = table.rows.map(({ title, short = title }) => (shortTitles ? short : title));

  const titleWidth = Math.ceil(widest([table.corner, ...titles], room.titleSize));
  const columnWidth = Math.max(widest(spellings, room.formSize), widest(captions, room.titleSize));
  const fitting = Math.floor((room.width - titleWidth) / (columnWidth + room.gap));
  if (fitting < 1 && !shortTitles) return [];

  const count = Math.ceil(table.columns.length / Math.max(1, fitting));
  const each = Math.ceil(table.columns.length / count);
  const spare = each === 1 ? room.width - columnWidth - room.gap : 0;
  return Array.from({ length: count }, (_, index) => ({
    ...table,
    columns: table.columns.slice(index * each, (index + 1) * each),
    shortTitles,
    titleWidth: Math.max(titleWidth, Math.min(spare, room.width * TITLE_SHARE)),
  }));
}

/**
 * Cuts a table between its columns so that no form breaks and nothing scrolls sideways.
 * The rows' titles are abbreviated only where that saves a cut.
 */
export function fitTable(table: FormTable, room: Room): FittedTable[] {
  const full = fit(table, room, false);
  const short = fit(table, room, true);
  return full.length === short.length ? full : short;
}
