import type { ReactElement } from 'react';

import { selectOutline } from '../../store/course/slice';
import { useAppSelector } from '../../store/hooks';
import { Stack } from '../Stack';
import { Motif } from '../stitch/Motif';
import { NIGHTINGALE } from '../stitch/patterns';

/** An episode wears the picture of its unit. */
export function Cover({ unitTag, size }: { unitTag: string | null; size: number }): ReactElement {
  const unit = useAppSelector(state => selectOutline(state).units.find(({ id }) => id === unitTag));
  return (
    <Stack align="center" justify="center" style={{ width: size, height: size }}>
      <Motif rows={unit?.motif ?? NIGHTINGALE} size={size} />
    </Stack>
  );
}
