import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { singleTap } from '../../components/singleTap';
import { Motif } from '../../components/stitch/Motif';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, themed } from '../../components/theme';
import type { Motif as Rows } from '../../utils/course/common';

/** Three fit across the smallest phone. Larger text widens them, until they stand one above another. */
const WIDTH = 84;

interface Props {
  title: string;
  picture: Rows;
  onPress: () => void;
}

export function Tile({ title, picture, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Tappable onPress={singleTap(onPress)} style={[styles.tile, { flexBasis: WIDTH * fontScale }]}>
      <Motif rows={picture} size={44} />
      <Text preset="label" center>
        {title}
      </Text>
    </Tappable>
  );
}

const useStyles = themed(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
