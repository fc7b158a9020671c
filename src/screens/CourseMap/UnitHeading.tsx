import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useIsCrowded } from '../../components/windowSize';
import { Stack } from '../../components/Stack';
import { Motif } from '../../components/stitch/Motif';
import { Text } from '../../components/Text';
import type { UnitRow } from './rows';

function statusOf({ unit, done, isTestedOut, locked }: UnitRow): string {
  if (locked) return 'Locked';
  return isTestedOut ? 'Tested out' : `${done} of ${unit.lessonIds.length} done`;
}

export function UnitHeading({ row }: { row: UnitRow }): ReactElement {
  const { unit, locked } = row;
  const navigation = useNavigation();
  return (
    <Card>
      <Stack row gap="lg">
        {!useIsCrowded() && <Motif rows={unit.motif} size={84} faded={locked} />}
        <Stack grow>
          <Text preset="overline" color="muted">{`Unit ${unit.order} · ${statusOf(row)}`}</Text>
          <Text preset="title" heading={2}>
            {unit.title}
          </Text>
          <Text preset="small" color="muted">
            {unit.summary}
          </Text>
        </Stack>
      </Stack>
      {locked && (
        <Button
          label="Test into this unit"
          spokenLabel={`Test into this unit: ${unit.title}`}
          kind="quiet"
          onPress={() => navigation.navigate('Placement', { unitId: unit.id })}
        />
      )}
    </Card>
  );
}
