import type { Steps } from '../steps/Job';
import { jsonPieces } from '../steps/json';

/** At three bytes a character this stays under 500 kB; Android fails on entries near 2 MB. */
const ENTRY_LENGTH = 160_000;

/** Writes a value as JSON, cut into texts that each fit one entry of the device's storage. */
export function* toEntries(value: unknown): Steps<string[]> {
  const entries: string[] = [];
  let text = '';
  for (const piece of jsonPieces(value)) {
    text += piece;
    while (text.length > ENTRY_LENGTH) {
      // Half of a surrogate pair would not survive being stored as UTF-8.
      const splitsPair = (text.codePointAt(ENTRY_LENGTH - 1) ?? 0) > 0xffff;
      const end = ENTRY_LENGTH - (splitsPair ? 1 : 0);
      entries.push(text.slice(0, end));
      text = text.slice(end);
    }
    yield;
  }
  return [...entries, text];
}
