import { useEffect, useState } from 'react';

import type { Word } from '../../utils/course/word';
import { searchJob, type WordSearch } from '../../utils/search/wordSearch';
import { usePart } from '../course/usePart';
import { useJobResult } from './useJobResult';

/** Indexing would slow the list's first frames, and nobody types sooner than this. */
const AFTER_ARRIVAL_MS = 600;

/**
 * Searches every word of the course. It is undefined for the moment that reading and indexing take,
 * which starts when it is wanted, or else once the screen has settled.
 */
export function useWordSearch({ isWanted = true } = {}): WordSearch<Word> | undefined {
  const [hasSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), AFTER_ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  const lexicon = usePart(isWanted || hasSettled ? 'lexicon' : undefined);
  return useJobResult(lexicon && searchJob(lexicon.words));
}
