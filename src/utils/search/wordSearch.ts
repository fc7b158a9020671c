import MiniSearch from 'minisearch';

import type { Form, Lexeme } from '../course/word';
import { hasCyrillic } from '../text/script';
import { meaningKey, soundKey, spellingKey } from './keys';
import { FIELDS, termsOf, type Field } from './terms';

export const MAX_QUERY_LENGTH = 60;

/** Words indexed between two chances for the screen to draw. */
const SLICE = 16;
const SEPARATOR = '\n';
const FORM_FIELDS: Field[] = ['form', 'formSound'];
/** Fewer letters than this begin thousands of forms, and say little about any. */
const FORM_PREFIX = 3;

export interface Hit<Item> {
  word: Item;
  /** The form that was typed, where that is not the headword. */
  form?: Form;
}

export type WordSearch<Item> = (query: string) => Hit<Item>[];

const keysOf = (typed: string): [key: string, fields: Field[]][] =>
  hasCyrillic(typed)
    ? [[spellingKey(typed), ['headword', 'form', 'part']]]
    : [
        [meaningKey(typed), ['meaning', 'part']],
        [soundKey(typed), ['headwordSound', 'formSound']],
      ];

function formTyped({ forms }: Lexeme, typed: string): Form | undefined {
  const keyOf = hasCyrillic(typed) ? spellingKey : soundKey;
  const key = keyOf(typed);
  return forms.find(form => keyOf(form.value) === key);
}

async function indexWords(words: readonly Lexeme[]): Promise<MiniSearch> {
  const index = new MiniSearch({
    fields: [...FIELDS],
    tokenize: text => text.split(SEPARATOR),
    processTerm: term => term,
  });
  for (const [place, word] of words.entries()) {
    if (place % SLICE === 0) await new Promise(resume => setTimeout(resume, 0));
    const fields = Object.entries(termsOf(word)).map(([name, terms]) => [
      name,
      terms.join(SEPARATOR),
    ]);
    index.add({ id: place, ...Object.fromEntries(fields) });
  }
  return index;
}

/** Finds words by any form, by meaning or by sound. It indexes in slices, so nothing stalls. */
export async function createWordSearch<Item extends Lexeme>(
  words: readonly Item[],
): Promise<WordSearch<Item>> {
  const index = await indexWords(words);

  /** By field and then in course order: MiniSearch's own score favours words with many forms. */
  const find = (typed: string, prefix: boolean): Hit<Item>[] =>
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
        const isForm = !prefix && FORM_FIELDS.some(field => field === FIELDS[rank]);
        return word ? { word, form: isForm ? formTyped(word, typed) : undefined } : [];
      });

  return text => {
    const query = text.slice(0, MAX_QUERY_LENGTH);
    const asOne = [...find(query, false), ...find(query, true)];
    const hits = asOne.length > 0 ? asOne : query.split(/\s+/).flatMap(part => find(part, false));
    const seen = new Set<Item>();
    return hits.filter(({ word }) => !seen.has(word) && seen.add(word));
  };
}
