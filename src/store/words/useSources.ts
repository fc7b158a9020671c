import { useAppSelector } from '../hooks';
import { selectSources, type Source } from './sources';
import { useWordList } from './useWordList';

/** Undefined for the moment that the words take to read. */
export function useSources(): Source[] | undefined {
  const list = useWordList();
  return useAppSelector(state => list && selectSources(state, list));
}
