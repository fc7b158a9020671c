import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Table, TableRow, useRowMeasures } from '../../components/Table';
import { Text } from '../../components/Text';
import { space, type } from '../../components/theme';
import type { FittedTable, Measures } from '../../utils/words/fitTable';
import type { Usage } from '../../utils/words/tables';

export function useTableMeasures(): Measures {
  const { fontScale, ...measures } = useRowMeasures();
  return {
    ...measures,
    formSize: type.heading.fontSize * fontScale,
    titleSize: type.label.fontSize * fontScale,
  };
}

function Cell({ usages }: { usages: Usage[] }): ReactElement {
  return (
    <View role="cell" style={styles.cell}>
      {usages.length === 0 && (
        <Text role="img" aria-label="No such form" color="muted">
          —
        </Text>
      )}
      {usages.map(({ label, spellings: [usual, ...variants], when }) => (
        // A phone's screen reader knows nothing of tables, so each form names its own place.
        <View key={label} accessible accessibilityHint={label}>
          <Text preset="heading">{usual}</Text>
          {variants.map(variant => (
            <Text key={variant} color="muted">{`or ${variant}`}</Text>
          ))}
          {when !== undefined && (
            <Text preset="small" color="muted">
              {when}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

export function FormTable({ table }: { table: FittedTable }): ReactElement {
  const { corner, rows, columns, shortTitles, titleWidth: width } = table;
  return (
    <Table label={columns.map(({ title }) => title).join(', ')}>
      <TableRow head>
        <Text role="columnheader" preset="small" color="muted" style={{ width }}>
          {corner}
        </Text>
        {columns.map(({ title }) => (
          <Text key={title} role="columnheader" preset="label" style={styles.cell}>
            {title}
          </Text>
        ))}
      </TableRow>
      {rows.map(({ title, short }, index) => (
        <TableRow key={title}>
          <Text
            role="rowheader"
            aria-label={short && title}
            preset="small"
            color="muted"
            style={[styles.title, { width }]}
          >
            {(shortTitles && short) || title}
          </Text>
          {columns.map(column => (
            <Cell key={column.title} usages={column.cells[index] ?? []} />
          ))}
        </TableRow>
      ))}
    </Table>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.xxs },
  cell: { flex: 1, gap: space.xs },
});
