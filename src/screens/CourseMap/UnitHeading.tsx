import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { useIsCrowded } from '../../components/windowSize';
import { Stack } from '../../components/Stack';
import { Motif } from '../../components/stitch/Motif';
import { Text } from '../../components/Text';
import type { UnitRow } from './rows';

export function UnitHeading({ row: { unit, done, locked } }: { row: UnitRow }): ReactElement {
  const status = locked ? 'Locked' : `${done} of ${unit.lessonIds.length} done`;
  return (
    <Card>
      <Stack row gap="lg">
        {!useIsCrowded() && <Motif rows={unit.motif} size={84} faded={locked} />}
        <Stack grow>
          <Text preset="overline" color="muted">{`Unit ${unit.order} · ${status}`}</Text>
          <Text preset="title" heading={2}>
            {unit.title}
          </Text>
          <Text preset="small" color="muted">
            {unit.summary}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}
