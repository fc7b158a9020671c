import type { ReactElement, ReactNode } from 'react';

import { Screen } from './Screen';
import { Stack } from './Stack';
import { Border } from './stitch/Border';
import { Text } from './Text';
import { TopBar } from './TopBar';

interface Props {
  overline: string;
  title: string;
  summary: string;
  /** Stands opposite the overline. */
  mark?: ReactNode;
  /** For the top bar. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen for reading, which opens as a chapter of a book does. */
export function Article({
  overline,
  title,
  summary,
  mark,
  actions,
  footer,
  children,
}: Props): ReactElement {
  return (
    <Screen
      header={
        <TopBar>
          <Stack grow row justify="flex-end">
            {actions}
          </Stack>
        </TopBar>
      }
      footer={footer}
    >
      <Stack gap="lg">
        <Stack gap="xs">
          <Stack row wrap gap="sm" justify="space-between">
            <Text preset="overline" color="muted">
              {overline}
            </Text>
            {mark}
          </Stack>
          <Text preset="display" heading={1}>
            {title}
          </Text>
          <Text color="muted">{summary}</Text>
        </Stack>
        <Border />
      </Stack>
      {children}
    </Screen>
  );
}
