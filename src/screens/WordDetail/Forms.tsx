import type { ReactElement } from 'react';

import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { Word } from '../../utils/course/word';
import { fitTable } from '../../utils/words/fitTable';
import { tablesOf } from '../../utils/words/tables';
import { FormTable, useTableMeasures } from './FormTable';

export function Forms({ word }: { word: Word }): ReactElement | null {
  const measures = useTableMeasures();
  const tables = tablesOf(word).flatMap(table => fitTable(table, measures));
  if (tables.length === 0 && word.pos === 'phrase') return null;

  return (
    <Section title="Forms">
      {tables.map((table, index) => (
        <FormTable key={index} table={table} />
      ))}
      {tables.length === 0 && <Text>This word takes no endings.</Text>}
      {word.aspect === 'perfective' && (
        <Text preset="small" color="muted">
          A perfective verb names one finished action, so it has no present.
        </Text>
      )}
    </Section>
  );
}
