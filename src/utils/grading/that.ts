import { normalizeWords } from './normalize';

/** Words that "and" follows only to join another of their kind: де та коли́? */
const OPENERS = new Set(
  `а але і й чи або бо що щоб якщо не це ось он де хто як коли чому куди звідки скільки
   чия яка котра вся саме тільки лише навіть є`.split(/\s+/),
);

const VERB_OF_SHE = /(?:є|[иії]ть|ться|[аиіуяш]ла(?:с[яь])?|^(?:жив|[іїй]д|буд|мож|хоч|пиш|каж)е)$/;
const FEMININE = /[ая]$/;

/**
 * Whether та is "that" (та жі́нка) rather than "and". Grading has no lexicon, so this goes by the
 * neighbours: "and" stands between two things of a kind, never at the edge of a clause, and never
 * between a verb and its feminine subject.
 */
export function meansThat(sentence: string, index: number): boolean {
  let position = index;
  for (const clause of sentence.split(/[,.!?;:…—–]\s|\s-\s/).map(normalizeWords)) {
    if (position < clause.length) return isThatBetween(clause[position - 1], clause[position + 1]);
    position -= clause.length;
  }
  return false;
}

function isThatBetween(before: string | undefined, after: string | undefined): boolean {
  if (before === undefined || after === undefined) return true;
  if (OPENERS.has(before)) return !OPENERS.has(after);
  return VERB_OF_SHE.test(before) && FEMININE.test(after) && !VERB_OF_SHE.test(after);
}
