import { useEffect, useState } from 'react';

import type { Lexicon } from '../../utils/course/parts';
import type { Word } from '../../utils/course/word';
import { createWordSearch, type WordSearch } from '../../utils/search/wordSearch';

/** One index for each pack, whatever the learner has reached. */
const searches = new WeakMap<Lexicon, Promise<WordSearch<Word>>>();

/** Searches every word of the course. It is undefined for the moment that indexing takes. */
export function useWordSearch(lexicon: Lexicon): WordSearch<Word> | undefined {
  const [ready, setReady] = useState<{ lexicon: Lexicon; search: WordSearch<Word> }>();
  useEffect(() => {
    const indexing = searches.get(lexicon) ?? createWordSearch(lexicon.words);
    searches.set(lexicon, indexing);
    let wanted = true;
    void indexing.then(search => wanted && setReady({ lexicon, search }));
    return () => void (wanted = false);
  }, [lexicon]);
  return ready?.lexicon === lexicon ? ready.search : undefined;
}
