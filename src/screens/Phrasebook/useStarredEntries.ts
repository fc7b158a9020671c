import { useMemo } from 'react';

import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { selectStarredIds } from '../../store/phrasebook/stars';
import type { PhrasebookEntry } from '../../utils/course/phrasebook';
import { entriesOf } from '../../utils/phrasebook/entries';

/** In the phrasebook's order. It is undefined while that is read. */
export function useStarredEntries(): PhrasebookEntry[] | undefined {
  const situations = usePart('phrasebook');
  const ids = useAppSelector(selectStarredIds);
  return useMemo(
    () => situations && entriesOf(situations).filter(({ id }) => ids.has(id)),
    [situations, ids],
  );
}
