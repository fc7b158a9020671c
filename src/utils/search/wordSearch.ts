import MiniSearch from 'minisearch';

import type { Word } from '../course/word';
import { jobForEach, type Steps } from '../steps/Job';
import { hasCyrillic } from '../text/script';
import { type Caption, captionsFor } from './captions';
import { meaningKey, soundKey, spellingKey } from './keys';
import { FIELDS, termsOf, type Field } from './terms';

export const MAX_QUERY_LENGTH = 60;

const SEPARATOR = '\n';
const FORM_FIELDS: Field[] = ['form', 'formSound'];
const SPELLING_FIELDS: Field[] = ['headword', 'headwordSound', ...FORM_FIELDS];
/** Fewer letters than this begin thousands of forms, and say little about any. */
const FORM_PREFIX = 3;

export interface Hit<Item> {
  word: Item;
  /** The forms that the query spells, unless it spells the headword. */
  captions?: Caption[];
}

export type WordSearch<Item> = (query: string) => Hit<Item>[];

const keysOf = (typed: string): [key: string, fields: Field[]][] =>
  hasCyrillic(typed)
    ? [[spellingKey(typed), ['headword', 'form', 'part']]]
    : [
        [meaningKey(typed), ['meaning', 'part']],
        [soundKey(typed), ['headwordSound', 'formSound']],
      ];

/** Finds words by any form, by meaning or by sound. */
function searchIn(index: MiniSearch, words: readonly Word[]): WordSearch<Word> {
  /** By field and then in course order: MiniSearch's own score favours words with many forms. */
  const find = (typed: string, prefix: boolean): Hit<Word>[] =>
    keysOf(typed)
      .flatMap(([key, all]) => {
        const sparesForms = prefix && key.length < FORM_PREFIX;
        const fields = sparesForms ? all.filter(field => !FORM_FIELDS.includes(field)) : all;
        return index.search(key, { fields, prefix });
      })
      .map(({ id, match }) => {
        const matched = Object.values(match).flat();
        return { place: Number(id), rank: FIELDS.findIndex(field => matched.includes(field)) };
      })
      .sort((a, b) => a.rank - b.rank || a.place - b.place)
      .flatMap(({ place, rank }) => {
        const word = words[place];
        const isSpelled = !prefix && SPELLING_FIELDS.some(field => field === FIELDS[rank]);
        return word ? { word, captions: isSpelled ? captionsFor(word, typed) : undefined } : [];
      });

  return text => {
    const query = text.slice(0, MAX_QUERY_LENGTH);
    const asOne = [...find(query, false), ...find(query, true)];
    const hits = asOne.length > 0 ? asOne : query.split(/\s+/).flatMap(part => find(part, false));
    const seen = new Set<Word>();
    return hits.filter(({ word }) => !seen.has(word) && seen.add(word));
  };
}

function* indexWords(words: readonly Word[]): Steps<WordSearch<Word>> {
  const index = new MiniSearch({
    fields: [...FIELDS],
    tokenize: text => text.split(SEPARATOR),
    processTerm: term => term,
  });
  for (const [place, word] of words.entries()) {
    const fields = Object.entries(termsOf(word)).map(([name, terms]) => [
      name,
      terms.join(SEPARATOR),
    ]);
    index.add({ id: place, ...Object.fromEntries(fields) });
    yield;
  }
  return searchIn(index, words);
}

/** The work of indexing some words for search, which is done once. */
export const searchJob = jobForEach(indexWords);
