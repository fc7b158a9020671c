import { hasCyrillic } from './script';
import { widestWord } from './width';

/** In ems of the table's Ukrainian. */
export interface Measures {
  width: number;
  gap: number;
  englishSize: number;
}

export interface Column {
  index: number;
  /** In ems. A table's columns and gaps add up to its width. */
  width: number;
}

interface Need {
  index: number;
  /** With less, a word would break. */
  least: number;
  /** With this, nothing but its heading wraps. */
  ideal: number;
}

const SPACE = 0.3;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function needOf(rows: readonly string[][], index: number, { englishSize }: Measures): Need {
  const cells = rows.map(row =>
    (row[index] ?? '')
      .split(' ')
      .map(word => widestWord(word) * (hasCyrillic(word) ? 1 : englishSize)),
  );
  const least = Math.max(...cells.flat());
  const lines = cells.slice(1).map(words => sum(words) + SPACE * (words.length - 1));
  return { index, least, ideal: Math.max(least, ...lines) };
}

const spare = (needs: Need[], { width, gap }: Measures) =>
  width - gap * (needs.length - 1) - sum(needs.map(({ least }) => least));

/** What is spare goes first to the columns that wrap, and then to all alike. */
function share(needs: Need[], measures: Measures): Column[] {
  const extra = spare(needs, measures);
  const wanted = sum(needs.map(({ least, ideal }) => ideal - least));
  const given = Math.min(extra, wanted);
  return needs.map(({ index, least, ideal }) => ({
    index,
    width: least + (wanted && (given * (ideal - least)) / wanted) + (extra - given) / needs.length,
  }));
}

/**
 * Lays out a head and its rows so that no word breaks and nothing scrolls sideways.
 * A table that is too wide is cut into several, each of which repeats the first column.
 * The result is undefined where even two columns will not stand side by side.
 */
export function fitColumns(rows: readonly string[][], measures: Measures): Column[][] | undefined {
  const [first, ...rest] = (rows[0] ?? []).map((_, index) => needOf(rows, index, measures));
  if (!first) return undefined;

  for (let count = 1; count <= rest.length; count++) {
    const each = Math.ceil(rest.length / count);
    const parts = Array.from({ length: Math.ceil(rest.length / each) }, (_, part) => [
      first,
      ...rest.slice(part * each, (part + 1) * each),
    ]);
    if (parts.every(part => spare(part, measures) >= 0))
      return parts.map(part => share(part, measures));
  }
  return undefined;
}
