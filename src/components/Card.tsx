import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Box } from './Box';
import { Gradually } from './Gradually';
import { radius, space, themed } from './theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: Props): ReactElement {
  const styles = useStyles();
  return <Box style={[styles.card, styles.padded, style]}>{children}</Box>;
}

const ROWS_IN_VIEW = 10;

/** A card of rows, with a rule between each two. Those after the `first` come a frame later. */
export function CardList({
  children,
  style,
  first = ROWS_IN_VIEW,
}: Props & { first?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Box style={[styles.card, style]}>
      <Gradually first={first}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Box style={styles.rule} />}
            {row}
          </Fragment>
        ))}
      </Gradually>
    </Box>
  );
}

const useStyles = themed(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  padded: { padding: space.lg, gap: space.md },
  rule: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.line },
}));
