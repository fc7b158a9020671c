import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Table, TableRow, useRowMeasures } from '../../components/Table';
import { Text } from '../../components/Text';
import { fonts, space, type } from '../../components/theme';
import { fitColumns, type Column } from '../../utils/text/columns';
import { isUkrainian, splitByLanguage } from '../../utils/text/script';

interface Props {
  head: string[];
  rows: string[][];
}

/** The Ukrainian stands out from any English around it. */
function Cell({ children }: { children: string }): ReactElement {
  if (isUkrainian(children)) return <Text style={styles.form}>{children}</Text>;
  return (
    <Text preset="small" style={styles.cell}>
      {splitByLanguage(children).map(({ text, ukrainian }, index) =>
        ukrainian ? (
          <Text key={index} style={styles.form}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

function Grid({ head, rows, columns }: Props & { columns: Column[] }): ReactElement {
  return (
    <Table label={columns.map(({ index }) => head[index]).join(', ')}>
      <TableRow head align="flex-end">
        {columns.map(({ index, width }) => (
          <Text
            key={index}
            role="columnheader"
            preset="label"
            color="muted"
            style={{ flex: width }}
          >
            {head[index]}
          </Text>
        ))}
      </TableRow>
      {rows.map((row, line) => (
        <TableRow key={line} align="center">
          {columns.map(({ index, width }) => (
            <View
              key={index}
              accessible
              role={index === 0 ? 'rowheader' : 'cell'}
              // A phone's screen reader knows nothing of tables.
              accessibilityHint={index === 0 ? head[0] : `${head[index]}, ${row[0]}`}
              style={{ flex: width }}
            >
              <Cell>{row[index] ?? ''}</Cell>
            </View>
          ))}
        </TableRow>
      ))}
    </Table>
  );
}

/** For very large text: each row is a list of its cells, under their headings. */
function Stacked({ head, rows }: Props): ReactElement {
  return (
    <CardList>
      {rows.map((row, line) => (
        <Stack key={line} gap="sm" style={styles.stacked}>
          {row.map((cell, index) => (
            <View key={index} accessible>
              <Text preset="label" color="muted">
                {head[index]}
              </Text>
              <Cell>{cell}</Cell>
            </View>
          ))}
        </Stack>
      ))}
    </CardList>
  );
}

export function PatternTable({ head, rows }: Props): ReactElement {
  const { width, gap, fontScale } = useRowMeasures();
  const em = type.body.fontSize * fontScale;
  const parts = fitColumns([head, ...rows], {
    width: width / em,
    gap: gap / em,
    englishSize: type.small.fontSize / type.body.fontSize,
  });
  if (!parts) return <Stacked head={head} rows={rows} />;
  return (
    <Stack gap="sm">
      {parts.map((columns, part) => (
        <Grid key={part} head={head} rows={rows} columns={columns} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { lineHeight: type.body.lineHeight },
  form: { fontFamily: fonts.strong },
  stacked: { padding: space.md },
});
