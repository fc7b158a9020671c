import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/Text';
import { radius, size, space, themed, type } from '../../components/theme';
import type { FittedTable, Room } from '../../utils/words/fitTable';
import type { Usage } from '../../utils/words/tables';

const PADDING = space.md;
const GAP = space.sm;
const BORDER = 1;

export function useTableRoom(): Room {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return {
    width: Math.min(width - left - right, size.column) - 2 * (size.gutter + PADDING + BORDER),
    gap: GAP,
    formSize: type.heading.fontSize * fontScale,
    titleSize: type.label.fontSize * fontScale,
  };
}

function Cell({ usages }: { usages: Usage[] }): ReactElement {
  const styles = useStyles();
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
  const styles = useStyles();
  const { corner, rows, columns, shortTitles, titleWidth: width } = table;
  return (
    <View
      role="table"
      aria-label={columns.map(({ title }) => title).join(', ')}
      style={styles.table}
    >
      <View role="row" style={[styles.row, styles.head]}>
        <Text role="columnheader" preset="small" color="muted" style={{ width }}>
          {corner}
        </Text>
        {columns.map(({ title }) => (
          <Text key={title} role="columnheader" preset="label" style={styles.cell}>
            {title}
          </Text>
        ))}
      </View>
      {rows.map(({ title, short }, index) => (
        <View key={title} role="row" style={styles.row}>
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
        </View>
      ))}
    </View>
  );
}

const useStyles = themed(colors => ({
  table: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: BORDER,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    gap: GAP,
    paddingHorizontal: PADDING,
    paddingVertical: space.sm,
    borderTopWidth: BORDER,
    borderColor: colors.line,
  },
  head: { borderTopWidth: 0, backgroundColor: colors.sunken },
  title: { paddingTop: space.xxs },
  cell: { flex: 1, gap: space.xs },
}));
