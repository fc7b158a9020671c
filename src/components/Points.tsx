import type { ReactElement } from 'react';

import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export type Point = [glyph: Glyph, text: string];

/** A few things to know, each with its icon. */
export function Points({ points }: { points: readonly Point[] }): ReactElement {
  return (
    <Card>
      {points.map(([glyph, text]) => (
        <Stack key={text} row gap="md">
          <Icon glyph={glyph} color="muted" size={20} />
          <Stack grow>
            <Text preset="small">{text}</Text>
          </Stack>
        </Stack>
      ))}
    </Card>
  );
}
