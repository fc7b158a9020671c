import type { Lexicon } from '../../utils/course/parts';
import type { Word } from '../../utils/course/word';
import { searchJob, type WordSearch } from '../../utils/search/wordSearch';
import { useJobResult } from './useJobResult';

/** Searches every word of the course. It is undefined for the moment that indexing takes. */
export const useWordSearch = ({ words }: Lexicon): WordSearch<Word> | undefined =>
  useJobResult(searchJob(words));
