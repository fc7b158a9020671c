import { useEffect } from 'react';

import { readPart } from '../../store/course/usePart';
import { useAppDispatch } from '../../store/hooks';
import { dictionaryJob } from '../../utils/diagnosis/dictionary/Dictionary';

const AFTER_ARRIVAL_MS = 700;

/**
 * Reads and indexes what the Explanation Sheet needs while the learner studies the first step, so
 * that neither Check nor Explain waits for it. If that fails, the sheet reads it for itself.
 */
export function useExplanationsReady(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    async function prepare() {
      const lexicon = await dispatch(readPart('lexicon'));
      if (lexicon) await dictionaryJob(lexicon).finishInSlices();
      await dispatch(readPart('grammar'));
      await dispatch(readPart('culture'));
    }
    const timer = setTimeout(() => prepare().catch(() => undefined), AFTER_ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, [dispatch]);
}
