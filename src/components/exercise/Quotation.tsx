import type { ReactElement, ReactNode } from 'react';

import { Stack } from '../Stack';
import { Text } from '../Text';
import { space, themed } from '../theme';

/** English that is to be put into Ukrainian. */
export function Quotation({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.quotation}>
      <Text preset="lead">{text}</Text>
      {children}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  quotation: {
    paddingLeft: space.lg,
    paddingVertical: space.xs,
    borderLeftWidth: 3,
    borderColor: colors.sunflower,
  },
}));
