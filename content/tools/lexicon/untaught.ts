import type { Lexeme } from '../../../src/utils/course/word';
import { removeStress } from '../../../src/utils/text/script';
import type { Compilation } from '../compile/Compilation';
import { type LexiconEntry, readUntaught } from './entries';
import type { WordIds } from './WordIds';

export const ABOUT_YOU_WORDS = 'about-you/words.yaml';
const DIAGNOSIS_WORDS = 'diagnosis/words.yaml';

export interface Untaught {
  entries: LexiconEntry[];
  /** Those that gave way too. */
  written: LexiconEntry[];
  /** By the id that each has in its file: the word itself, or the one that it gave way to. */
  byId: Map<string, Lexeme>;
}

/**
 * A noun is never the same word as one that is not (ніж is a knife, and "than"), but other parts of
 * speech may be a matter of opinion. A verb may be stressed in two ways: закі́нчити, закінчи́ти.
 */
const headwordsOf = ({ stressed, twins = [], pos, aspect }: Lexeme): string[] =>
  [stressed, ...twins].map(word =>
    aspect ? `${removeStress(word)} ${aspect}` : `${word} ${pos === 'noun'}`,
  );

/** Reads the words that no lesson teaches. Each gives way to an earlier entry for its headword. */
export function readUntaughtWords(course: Compilation, taught: LexiconEntry[]): Untaught {
  const known = new Map(
    taught.flatMap(({ lexeme }) => headwordsOf(lexeme).map(key => [key, lexeme] as const)),
  );
  const written = [
    ...readUntaught(ABOUT_YOU_WORDS, 'untaught', course),
    ...readUntaught(DIAGNOSIS_WORDS, 'known', course),
  ];
  const untaught: Untaught = { entries: [], written, byId: new Map() };
  for (const entry of written) {
    const keys = headwordsOf(entry.lexeme);
    const earlier = keys.map(key => known.get(key)).find(Boolean);
    untaught.byId.set(entry.field.name, earlier ?? entry.lexeme);
    if (earlier) continue;
    untaught.entries.push(entry);
    for (const key of keys) known.set(key, entry.lexeme);
  }
  return untaught;
}

/** Pairs the verbs by aspect. A taught word links only to another, since its page opens that one. */
export function linkPartners({ entries, written, byId }: Untaught, ids: WordIds): void {
  const isTaught = (word: Lexeme) => !entries.some(({ lexeme }) => lexeme === word);
  for (const { field } of written.filter(entry => entry.field.has('partner'))) {
    const [verb, partner] = [byId.get(field.name), ids.word(field.get('partner'))];
    if (!verb || !partner) continue;
    if (!partner.aspect || partner.aspect === verb.aspect) {
      field.get('partner').report(`${partner.stressed} is not a verb of the other aspect.`);
    }
    if (isTaught(partner) || !isTaught(verb)) verb.partnerId ??= partner.id;
    if (isTaught(verb) || !isTaught(partner)) partner.partnerId ??= verb.id;
  }
}
