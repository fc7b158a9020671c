import type { ReactElement, ReactNode } from 'react';

import { Card } from '../Card';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  title: string;
  message: string;
  error?: string;
  /** Its buttons. */
  children: ReactNode;
}

/** Puts a question about the account, without getting in the way. */
export function AccountCard({ title, message, error, children }: Props): ReactElement {
  return (
    <Card>
      <Stack gap="xs">
        <Text preset="heading" heading={2}>
          {title}
        </Text>
        <Text preset="small" color="muted">
          {message}
        </Text>
      </Stack>
      {error !== undefined && <Notice tone="error">{error}</Notice>}
      <Stack row wrap gap="xs">
        {children}
      </Stack>
    </Card>
  );
}
