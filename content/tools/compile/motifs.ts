import { type Motif, motifSchema } from '../../../src/utils/course/common';
import type { Field } from '../source/Field';
import type { SourceFolder } from '../source/SourceFolder';

export function readMotif(id: string, owner: Field, source: SourceFolder): Motif {
  const path = `motifs/${id}.txt`;
  if (!source.has(path)) {
    owner.report(`The motif is missing. Draw it in ${path}.`);
    return [];
  }
  const rows = source
    .text(path)
    .trimEnd()
    .split('\n')
    .map(row => row.trimEnd());
  const faulty = rows.findIndex(
    (row, index) =>
      row.length !== rows[0]?.length || !motifSchema.safeParse(rows.slice(0, index + 1)).success,
  );
  if (faulty >= 0) {
    source.report(path, faulty + 1, 'A motif is up to 41 equal rows of up to 41 of . r b y g k.');
  }
  return rows;
}
