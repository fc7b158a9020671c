import type { PhrasebookEntry, Situation } from '../course/phrasebook';
import { Matcher } from '../search/Matcher';
import { jobForEach, type Steps } from '../steps/Job';
import { entriesOf } from './entries';

export interface Found {
  /** Those whose title matches. */
  situations: Situation[];
  entries: PhrasebookEntry[];
}

export type PhraseSearch = (query: string) => Found;

function* indexPhrasebook(situations: readonly Situation[]): Steps<PhraseSearch> {
  const titles = yield* Matcher.build(situations, ({ title }) => ({
    ukrainian: [],
    english: [title],
  }));
  const phrases = yield* Matcher.build(entriesOf(situations), ({ uk, woman, en, keywords }) => ({
    ukrainian: woman ? [uk, woman.uk] : [uk],
    english: [en],
    keywords,
  }));
  return query => {
    const entries = phrases.findWithEveryWord(query);
    const isSpelled = entries.some(({ kind }) => kind !== 'slip');
    return {
      situations: titles
        .findWithEveryWord(query)
        .flatMap(({ item, kind }) => (kind === 'slip' && isSpelled ? [] : item)),
      entries: entries.map(({ item }) => item),
    };
  };
}

/** The work of indexing the phrasebook for search, which is done once. */
export const phraseSearchJob = jobForEach(indexPhrasebook);
