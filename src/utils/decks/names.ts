import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

import { removeInvisible } from '../grading/normalize';
import { MAX_DECK_NAME_LENGTH, MAX_DECK_NAME_UNITS, type RecordOf } from '../progress/records';
import { unifyApostrophes } from '../text/script';

/** The saved words are listed beside the decks under this name, so no deck can have it. */
export const SAVED_WORDS = 'Saved words';

type Named = Pick<RecordOf<'deck'>, 'id' | 'name' | 'createdAt'>;

/** Names that look alike fold to the same text. Capitals also join ß with ss, and ς with σ. */
const fold = (name: string): string =>
  unifyApostrophes(removeInvisible(name))
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .toUpperCase()
    .normalize('NFC');

/** Why a deck cannot have this name beside the others, if it cannot. */
export function problemWithName(typed: string, otherNames: readonly string[]): string | undefined {
  const name = typed.trim();
  if (fold(name) === '') return 'Give the deck a name.';
  if (name.length > MAX_DECK_NAME_UNITS || countGraphemes(name) > MAX_DECK_NAME_LENGTH) {
    return `That name is too long. Use ${MAX_DECK_NAME_LENGTH} characters or fewer.`;
  }
  if (fold(name) === fold(SAVED_WORDS)) {
    return `“${SAVED_WORDS}” is the list of the words you save. Choose another name.`;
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
 * The decks, oldest first, with a number after any name that an older one, or the saved words, has too.
 * It depends on the records alone, so devices that made the same name apart agree on it.
 */
export function withDistinctNames<Deck extends Named>(decks: readonly Deck[]): Deck[] {
  const taken = new Set(decks.map(deck => fold(deck.name)));
  const lastNumbers = new Map([[fold(SAVED_WORDS), 1]]);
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
