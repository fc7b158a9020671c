import { useAppSelector } from '../hooks';
import { selectSources, type Source } from './sources';
import { useLexicon } from './useLexicon';

/** Undefined for the moment that the words take to read. */
export function useSources(): Source[] | undefined {
  const lexicon = useLexicon();
  return useAppSelector(state => lexicon && selectSources(state, lexicon));
}
