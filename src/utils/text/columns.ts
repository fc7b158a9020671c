import { widestWord } from './width';

/** In ems of the table's type. */
export interface Room {
  width: number;
  gap: number;
}

export interface Column {
  index: number;
  /** In ems. A table's columns and gaps add up to its room. */
  width: number;
}

interface Need {
  index: number;
  /** With less, a word would break. */
  least: number;
  /** With this, no cell wraps. */
  ideal: number;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const spare = (needs: Need[], { width, gap }: Room) =>
  width - gap * (needs.length - 1) - sum(needs.map(({ least }) => least));

/** What is spare goes first to the columns that wrap, and then to all alike. */
function share(needs: Need[], room: Room): Column[] {
  const extra = spare(needs, room);
  const wanted = sum(needs.map(({ least, ideal }) => ideal - least));
  const given = Math.min(extra, wanted);
  return needs.map(({ index, least, ideal }) => ({
    index,
    width: least + (wanted && (given * (ideal - least)) / wanted) + (extra - given) / needs.length,
  }));
}

/**
 * Lays out rows of text so that no word breaks and nothing scrolls sideways.
 * A table that is too wide is cut into several, each of which repeats the first column.
 * The result is undefined where even two columns will not stand side by side.
 */
export function fitColumns(rows: readonly string[][], room: Room): Column[][] | undefined {
  const [first, ...rest] = (rows[0] ?? []).map((_, index): Need => {
    const cells = rows.map(row => row[index] ?? '');
    return {
      index,
      least: Math.max(...cells.map(widestWord)),
      ideal: Math.max(...cells.map(cell => widestWord(cell.replaceAll(' ', '.')))),
    };
  });
  if (!first) return undefined;

  for (let count = 1; count <= rest.length; count++) {
    const each = Math.ceil(rest.length / count);
    const parts = Array.from({ length: Math.ceil(rest.length / each) }, (_, part) => [
      first,
      ...rest.slice(part * each, (part + 1) * each),
    ]);
    if (parts.every(part => spare(part, room) >= 0)) return parts.map(part => share(part, room));
  }
  return undefined;
}
