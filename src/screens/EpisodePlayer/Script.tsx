import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Episode } from '../../utils/course/library';

export function Script({ lines }: { lines: NonNullable<Episode['script']> }): ReactElement {
  return (
    <Card>
      {lines.map(({ speaker, uk, en }, index) => (
        <Stack key={index}>
          <Text preset="label" color="muted">
            {speaker}
          </Text>
          <Text preset="ukrainian">{uk}</Text>
          <Text>{en}</Text>
        </Stack>
      ))}
    </Card>
  );
}
