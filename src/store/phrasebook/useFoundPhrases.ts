import { useMemo } from 'react';

import { phraseSearchJob, type Found } from '../../utils/phrasebook/search';
import { usePart } from '../course/usePart';
import { useJobResult } from '../words/useJobResult';

/** What the phrasebook has for a query. It is undefined for the moment that indexing takes. */
export function useFoundPhrases(query: string): Found | undefined {
  const situations = usePart('phrasebook');
  const search = useJobResult(situations && phraseSearchJob(situations));
  return useMemo(() => search?.(query), [search, query]);
}
