import SearchableMap from 'minisearch/SearchableMap';

import type { Steps } from '../steps/Job';
import { hasCyrillic, LATIN_LETTER } from '../text/script';
import { latinKey, meaningKey, soundKeys, spellingKey } from './keys';
import { type Entry, type Field, FIELDS, termsOf } from './terms';

/** A longer text is no query, and matches nothing. */
export const MAX_QUERY_LENGTH = 60;

export interface Match<Item> {
  item: Item;
  field: Field;
  /** The query is all of a term, its start, or one slip away from it. */
  kind: 'whole' | 'start' | 'slip';
}

/** The places of the items that have each term. */
type Terms = SearchableMap<number[]>;
type Probe = [key: string, fields: Field[]];
type Scan = (terms: Terms, key: string, field: Field) => Iterable<number[] | undefined>;

const SPELLINGS: Field[] = ['headword', 'form', 'part'];
const MEANINGS: Field[] = ['meaning', 'keyword', 'part'];
const SOUNDS: Field[] = ['headwordSound', 'formSound'];

/** One or two letters begin thousands of these terms, and say little about any. */
const CROWDED: Field[] = ['form', 'formSound', 'keyword'];
const TELLING_LENGTH = 3;

const WHOLE: Scan = (terms, key) => [terms.get(key)];

const START: Scan = (terms, key, field) =>
  key.length < TELLING_LENGTH && CROWDED.includes(field) ? [] : terms.atPrefix(key).values();

const NEAR: Scan = (terms, key) =>
  key.length < TELLING_LENGTH ? [] : [...terms.fuzzyGet(key, 1).values()].map(([places]) => places);

function probesOf(query: string): Probe[] {
  const inCyrillic: Probe[] = hasCyrillic(query) ? [[spellingKey(query), SPELLINGS]] : [];
  if (hasCyrillic(query) && !LATIN_LETTER.test(query)) return inCyrillic;
  return [
    ...inCyrillic,
    [meaningKey(query), MEANINGS],
    ...soundKeys(query).map((key): Probe => [key, SOUNDS]),
  ];
}

/** The query with each letter left out, and with each two neighbours swapped. */
const mendingsOf = (query: string): string[] =>
  [...query].flatMap((letter, at, letters) => {
    const [before, after] = [letters.slice(0, at).join(''), letters.slice(at + 2).join('')];
    const next = letters[at + 1] ?? '';
    return [before + next + after, before + next + letter + after];
  });

/** Keeps each item's first match. */
export function distinct<Found extends Match<unknown>>(matches: readonly Found[]): Found[] {
  const seen = new Set<unknown>();
  return matches.filter(({ item }) => !seen.has(item) && seen.add(item));
}

/** Finds words or phrases as people type them: in Cyrillic, in Latin letters or in English. */
export class Matcher<Item> {
  private readonly fields = new Map(FIELDS.map(field => [field, new SearchableMap() as Terms]));

  private constructor(private readonly items: readonly Item[]) {}

  /** Indexes one item in each step. */
  static *build<Item>(
    items: readonly Item[],
    entryOf: (item: Item) => Entry,
  ): Steps<Matcher<Item>> {
    const matcher = new Matcher(items);
    for (const [place, item] of items.entries()) {
      const keys = termsOf(entryOf(item));
      for (const [field, terms] of matcher.fields) {
        for (const key of new Set(keys[field])) terms.fetch(key, () => []).push(place);
      }
      yield;
    }
    return matcher;
  }

  /** What the query spells, then what it starts, and then, if it spells nothing, what it nearly does. */
  find(query: string): Match<Item>[] {
    if (query.length > MAX_QUERY_LENGTH) return [];
    const probes = probesOf(query);
    const whole = this.matches('whole', this.scan(probes, WHOLE));
    const started = this.matches('start', this.scan(probes, START));
    const isUnfinished = started.length > 0 && query.trim().length <= TELLING_LENGTH;
    const slipped = whole.length > 0 || isUnfinished ? [] : this.slips(query.trim(), probes);
    return distinct([...whole, ...started, ...slipped]);
  }

  /** What `find` gives, and then the items that have every word of the query, in any order. */
  findWithEveryWord(query: string): Match<Item>[] {
    if (query.length > MAX_QUERY_LENGTH) return [];
    const words = query.split(/\s+/).filter(word => spellingKey(word) !== '');
    const [first = [], ...others] = words.length > 1 ? words.map(word => this.find(word)) : [];
    const sets = others.map(matches => new Set(matches.map(({ item }) => item)));
    const shared = first.filter(({ item }) => sets.every(set => set.has(item)));
    return distinct([...this.find(query), ...shared]);
  }

  private slips(query: string, probes: Probe[]): Match<Item>[] {
    // A number that is one digit out is another number.
    if (query.length < TELLING_LENGTH || /^\d/.test(query)) return [];
    const asSpelled: Probe[] = LATIN_LETTER.test(query) ? [[latinKey(query), SOUNDS]] : [];
    return this.matches('slip', [
      ...this.scan([...probes, ...asSpelled], NEAR),
      ...this.scan(mendingsOf(query).flatMap(probesOf), WHOLE),
    ]);
  }

  private scan(probes: Probe[], scan: Scan): [rank: number, place: number][] {
    const found: [number, number][] = [];
    for (const [key, fields] of probes) {
      for (const field of key === '' ? [] : fields) {
        const terms = this.fields.get(field);
        const rank = FIELDS.indexOf(field);
        for (const places of terms ? scan(terms, key, field) : []) {
          for (const place of places ?? []) found.push([rank, place]);
        }
      }
    }
    return found;
  }

  /** By field, and then in the items' own order. */
  private matches(kind: Match<Item>['kind'], found: [number, number][]): Match<Item>[] {
    return found
      .sort((a, b) => a[0] - b[0] || a[1] - b[1])
      .flatMap(([rank, place]) => {
        const [item, field] = [this.items[place], FIELDS[rank]];
        return item !== undefined && field ? { item, field, kind } : [];
      });
  }
}
