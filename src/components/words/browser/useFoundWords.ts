import { useMemo } from 'react';

import { selectOutline } from '../../../store/course/slice';
import { useAppSelector } from '../../../store/hooks';
import { selectReachedWords } from '../../../store/words/selectors';
import { useWordSearch } from '../../../store/words/useWordSearch';
import type { Unit } from '../../../utils/course/lesson';
import type { WordsInBrief } from '../../../utils/course/parts';
import type { PartOfSpeech, WordInBrief } from '../../../utils/course/word';
import { inAlphabeticalOrder } from '../../../utils/words/order';
import type { ListItem } from '../WordList';

export interface Filter {
  unitId?: string;
  pos?: PartOfSpeech;
}

export interface Found {
  items: ListItem[];
  count: number;
  /** Nothing is spelled as the query is, and these are one slip away. */
  isGuess?: boolean;
}

/** More would make a search of one letter into a list of the words that are not reached. */
const MOST_AHEAD = 8;

const placeOf = (unit: Unit | undefined) => unit && `Unit ${unit.order}: ${unit.title}`;

const initialOf = (word: WordInBrief | undefined) => word?.lemma.charAt(0).toUpperCase();

const underInitials = (words: readonly WordInBrief[]): ListItem[] =>
  inAlphabeticalOrder(words).flatMap((word, index, sorted) => {
    const initial = initialOf(word);
    return initial && initial !== initialOf(sorted[index - 1]) ? [initial, { word }] : { word };
  });

/**
 * The reached words that pass a filter and match a query, and then a few matches from further on.
 * Undefined while the index is built.
 */
export function useFoundWords(
  list: WordsInBrief,
  query: string,
  { unitId, pos }: Filter,
): Found | undefined {
  const search = useWordSearch({ isWanted: query !== '' });
  const { units } = useAppSelector(selectOutline);
  const reached = useAppSelector(state => selectReachedWords(state, list));

  const { unitOf, passes, isReached, all } = useMemo(() => {
    const byLesson = new Map(units.flatMap(unit => unit.lessonIds.map(id => [id, unit] as const)));
    const teacherOf = ({ lessonIds: [id = ''] }: WordInBrief) => byLesson.get(id);
    const isLetThrough = (word: WordInBrief) =>
      (!pos || word.pos === pos) && (!unitId || teacherOf(word)?.id === unitId);
    const passing = reached.filter(isLetThrough);
    return {
      unitOf: teacherOf,
      passes: isLetThrough,
      isReached: new Set(reached.map(({ id }) => id)),
      all: { items: underInitials(passing), count: passing.length },
    };
  }, [units, reached, unitId, pos]);

  return useMemo(() => {
    if (query === '') return all;
    const hits = search?.(query).filter(({ word }) => passes(word));
    if (!hits) return undefined;
    const here = hits.filter(({ word }) => isReached.has(word.id));
    const ahead = hits
      .filter(({ word }) => !isReached.has(word.id))
      .slice(0, MOST_AHEAD)
      .map(hit => ({ ...hit, note: placeOf(unitOf(hit.word)) }));
    return {
      items: ahead.length > 0 ? [...here, { title: 'Not reached yet' }, ...ahead] : here,
      count: here.length + ahead.length,
      isGuess: hits[0]?.kind === 'slip',
    };
  }, [search, query, unitOf, passes, isReached, all]);
}
