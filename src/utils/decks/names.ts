import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_DECK_NAME_LENGTH, MAX_DECK_NAME_UNITS, type RecordOf } from '../progress/records';

type Named = Pick<RecordOf<'deck'>, 'id' | 'name' | 'createdAt'>;

const NOTHING_TO_SEE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}]*$/u;

/** Going through capitals also joins ß with ss, and ς with σ. */
const fold = (name: string): string => name.trim().toLowerCase().toUpperCase().normalize('NFC');

/** Why a deck cannot have this name beside the others, if it cannot. */
export function problemWithName(typed: string, otherNames: readonly string[]): string | undefined {
  const name = typed.trim();
  if (NOTHING_TO_SEE.test(name)) return 'Give the deck a name.';
  if (name.length > MAX_DECK_NAME_UNITS || countGraphemes(name) > MAX_DECK_NAME_LENGTH) {
    return `That name is too long. Use ${MAX_DECK_NAME_LENGTH} characters or fewer.`;
  }
  const taken = otherNames.find(other => fold(other) === fold(name));
  return taken && `You already have a deck called “${taken}”. Choose another name.`;
}

function numbered(name: string, number: number): string {
  const suffix = ` (${number})`;
  const kept = collectGraphemes(name.trim()).slice(0, MAX_DECK_NAME_LENGTH - suffix.length);
  return kept.join('').trimEnd() + suffix;
}

const byAge = (a: Named, b: Named): number =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1);

/**
 * The decks, oldest first, with a number after any name that an older one has too.
 * It depends on the records alone, so devices that made the same name apart agree on it.
 */
export function withDistinctNames<Deck extends Named>(decks: readonly Deck[]): Deck[] {
  const taken = new Set(decks.map(deck => fold(deck.name)));
  const lastNumbers = new Map<string, number>();
  return [...decks].sort(byAge).map(deck => {
    const key = fold(deck.name);
    let number = (lastNumbers.get(key) ?? 0) + 1;
    while (number > 1 && taken.has(fold(numbered(deck.name, number)))) number++;
    lastNumbers.set(key, number);
    if (number === 1) return deck;
    const name = numbered(deck.name, number);
    taken.add(fold(name));
    return { ...deck, name };
  });
}
