import type { ReactElement, ReactNode } from 'react';

import { Stack } from './Stack';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <Text preset="overline" color="muted" heading={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
