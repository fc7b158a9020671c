import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { Stack } from '../Stack';

type Props = ComponentProps<typeof Button> & { children?: ReactNode };

/** A step's main button. Its quieter ones share the row, which leaves room for a keyboard. */
export function StepActions({ children, ...main }: Props): ReactElement {
  return (
    <Stack row wrap gap="xs" justify="center">
      {children}
      <Button {...main} shortcut="Enter" style={styles.main} />
    </Stack>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
