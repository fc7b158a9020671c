import { useMemo } from 'react';

import { useAppSelector } from '../../../store/hooks';
import { selectReachedWords, selectWordsByUnit } from '../../../store/words/selectors';
import { useWordSearch } from '../../../store/words/useWordSearch';
import type { Lexicon } from '../../../utils/course/parts';
import type { PartOfSpeech, Word } from '../../../utils/course/word';
import { inAlphabeticalOrder } from '../../../utils/words/order';
import type { ListItem } from '../WordList';

export interface Filter {
  unitId?: string;
  pos?: PartOfSpeech;
}

export interface Found {
  items: ListItem[];
  count: number;
}

const initialOf = (word: Word | undefined) => word?.lemma.charAt(0).toUpperCase();

const underInitials = (words: readonly Word[]): ListItem[] =>
  inAlphabeticalOrder(words).flatMap((word, index, sorted) => {
    const initial = initialOf(word);
    return initial && initial !== initialOf(sorted[index - 1]) ? [initial, { word }] : { word };
  });

/** The reached words that pass a filter and match a query. Undefined while the index is built. */
export function useFoundWords(
  lexicon: Lexicon,
  query: string,
  { unitId, pos }: Filter,
): Found | undefined {
  const search = useWordSearch(lexicon);
  const words = useAppSelector(state =>
    unitId ? selectWordsByUnit(state, lexicon).get(unitId) : selectReachedWords(state, lexicon),
  );

  const { allowed, all } = useMemo(() => {
    const passing = words?.filter(word => !pos || word.pos === pos) ?? [];
    return {
      allowed: new Set(passing),
      all: { items: underInitials(passing), count: passing.length },
    };
  }, [words, pos]);

  return useMemo(() => {
    if (query === '') return all;
    const items = search?.(query).filter(hit => allowed.has(hit.word));
    return items && { items, count: items.length };
  }, [search, query, allowed, all]);
}
