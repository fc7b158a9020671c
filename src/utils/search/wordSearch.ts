import type { Word } from '../course/word';
import { jobForEach, type Steps } from '../steps/Job';
import { type Caption, captionsFor } from './captions';
import { searchedForms } from './forms';
import { distinct, type Match, Matcher, MAX_QUERY_LENGTH } from './Matcher';
import type { Entry, Field } from './terms';

/** A keyword may be a form as well: "mam" is English for ма́ма, and its genitive plural. */
const SPELLING_FIELDS: Field[] = ['headword', 'headwordSound', 'form', 'formSound', 'keyword'];

export interface Hit<Item> {
  word: Item;
  kind?: Match<Item>['kind'];
  /** The forms that the query spells, unless it spells the headword. */
  captions?: Caption[];
}

export type WordSearch<Item> = (query: string) => Hit<Item>[];

const entryOf = (word: Word): Entry => ({
  ukrainian: [word.lemma, ...(word.twins ?? [])],
  forms: searchedForms(word).map(({ value }) => value),
  english: word.meanings,
  keywords: word.keywords,
});

/** A number is said in parts: 125 as 100, 20 and 5, and 21st as 20 and 1st. */
function partsOfNumber(text: string): string[] {
  const [, digits, suffix = ''] = /^(\d{1,4})(st|nd|rd|th)?$/i.exec(text) ?? [];
  if (!digits) return [text];
  const number = Number(digits);
  const [thousands, rest] = [Math.floor(number / 1000), number % 100];
  const parts = [
    thousands > 1 ? thousands : 0,
    thousands > 0 ? 1000 : 0,
    (number % 1000) - rest,
    ...(rest < 20 ? [rest] : [rest - (rest % 10), rest % 10]),
  ].filter(part => part > 0);
  return parts.map((part, index) => (index === parts.length - 1 ? part + suffix : String(part)));
}

/** "To change" does not ask for a noun, though one means "change" too. */
function likeliest<Found extends Match<Word>>(query: string, found: Found[]): Found[] {
  if (!/^\s*to\s/i.test(query)) return [];
  return found.filter(({ item, kind }) => item.pos !== 'noun' && kind === 'whole');
}

/** Finds words by any form, by meaning or by sound. Of a sentence, it finds each word. */
function searchWith(matcher: Matcher<Word>): WordSearch<Word> {
  const find = (typed: string) => matcher.find(typed).map(match => ({ ...match, typed }));

  function findAll(query: string) {
    const asOne = find(query);
    if (asOne.some(({ kind }) => kind !== 'slip')) return [...likeliest(query, asOne), ...asOne];
    const parts = (query.match(/[^\s-]+/g) ?? []).flatMap(partsOfNumber);
    if (parts.join() === query.trim()) return asOne;
    const each = parts.flatMap(find).filter(({ kind }) => kind !== 'start');
    // "I went" is two words as it stands, and so no slip for "went".
    const isSpelled = (part: string) => each.some(it => it.typed === part && it.kind === 'whole');
    return parts.every(isSpelled) ? each : [...asOne, ...each];
  }

  return query => {
    const found = query.length > MAX_QUERY_LENGTH ? [] : findAll(query);
    return distinct(found).map(({ item: word, field, kind, typed }) => {
      const isSpelled = kind === 'whole' && SPELLING_FIELDS.includes(field);
      return { word, kind, captions: isSpelled ? captionsFor(word, typed) : undefined };
    });
  };
}

function* indexWords(words: readonly Word[]): Steps<WordSearch<Word>> {
  return searchWith(yield* Matcher.build(words, entryOf));
}

/** The work of indexing some words for search, which is done once. */
export const searchJob = jobForEach(indexWords);
