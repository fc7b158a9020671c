import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Gradually } from './Gradually';
import { radius, space, themed } from './theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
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
    <View style={[styles.card, style]}>
      <Gradually first={first}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={styles.rule} />}
            {row}
          </Fragment>
        ))}
      </Gradually>
    </View>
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
