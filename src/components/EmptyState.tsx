import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { Motif } from './stitch/Motif';
import { SPRIG } from './stitch/patterns';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  title: string;
  /** Says what to do next. */
  message: string;
  /** 1 where this is the whole screen. */
  heading?: 1 | 2;
  children?: ReactNode;
}

/** Stands in for content that is empty, missing, offline or broken. */
export function EmptyState({ title, message, heading = 2, children }: Props): ReactElement {
  return (
    <Stack gap="lg" style={styles.state}>
      <Stack gap="sm" align="center">
        <Motif rows={SPRIG} size={88} />
        <Text preset="title" heading={heading} center>
          {title}
        </Text>
        <Text color="muted" center>
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ state: { paddingVertical: space.xl } });
