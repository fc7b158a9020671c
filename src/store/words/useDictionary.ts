import { type Dictionary, dictionaryJob } from '../../utils/diagnosis/dictionary/Dictionary';
import { usePart } from '../course/usePart';
import { useJobResult } from './useJobResult';

/** The course's dictionary. It is undefined for the moment that reading and indexing take. */
export function useDictionary({ isWanted = true } = {}): Dictionary | undefined {
  const lexicon = usePart(isWanted ? 'lexicon' : undefined);
  return useJobResult(lexicon && dictionaryJob(lexicon));
}
