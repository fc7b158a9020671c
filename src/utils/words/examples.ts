import type { Phrase } from '../course/common';
import type { ContentPack } from '../course/pack';
import type { Steps } from '../steps/Job';

const MOST_EXAMPLES = 5;
/** Until a word has this many examples that can be read, one more of those beats a new form. */
const ENOUGH_READABLE = 3;

/** A sentence that uses a word. */
export interface Example extends Phrase {
  /** The lesson after which all its words are known. */
  lessonId: string;
  /** Where the word starts and ends, at each use and for each part of a longer headword. */
  marks: [number, number][];
}

/** A word's examples: its own, and then others in course order. */
export interface WordExamples {
  id: string;
  examples: Example[];
}

const formIn = ({ uk, marks }: Example): string =>
  [...new Set(marks.map(at => uk.slice(...at).toLowerCase()))].join(' ');

const lettersOf = (text: string): string => text.toLowerCase().replace(/[\s.,!?—…]/g, '');

/** It is the word by itself, or says again what another example does. */
const addsNothing = (example: Example, others: readonly Example[]): boolean =>
  lettersOf(example.uk) === lettersOf(formIn(example)) ||
  others.some(({ uk }) => lettersOf(uk) === lettersOf(example.uk));

function isWanted(example: Example, kept: readonly Example[]): boolean {
  const forms = new Set(kept.map(formIn));
  const hasRoom =
    kept.length < MOST_EXAMPLES || (forms.size < MOST_EXAMPLES && !forms.has(formIn(example)));
  return hasRoom && !addsNothing(example, kept);
}

function withNewForms(examples: readonly Example[]): Example[] {
  const seen = new Set<string>();
  return examples.filter(each => !seen.has(formIn(each)) && seen.add(formIn(each)));
}

/** Chooses from a word's examples: different forms, and first those that the learner can read. */
export function chooseExamples(
  examples: readonly Example[],
  canRead: (example: Example) => boolean,
): Example[] {
  const readable = examples.filter(canRead);
  const first = new Set(withNewForms(readable));
  for (const example of readable) if (first.size < ENOUGH_READABLE) first.add(example);
  const all = new Set([...first, ...withNewForms([...readable, ...examples]), ...examples]);
  const chosen = [...all].slice(0, MOST_EXAMPLES);
  return [...chosen.filter(canRead), ...chosen.filter(example => !canRead(example))];
}

/**
 * Keeps all that `chooseExamples` could want of the course's sentences: those that were written for
 * each word, its earliest others, and the earliest for each of its first forms.
 */
export function* collectExamples(
  pack: Pick<ContentPack, 'words' | 'sentences'>,
): Steps<Map<string, Example[]>> {
  const written = new Map(pack.words.map(({ id, examples }) => [id, examples]));
  const found = new Map<string, Example[]>();
  for (const ownOnly of [true, false]) {
    for (const { phrase, lessonId, words } of pack.sentences) {
      for (const id of new Set(words.map(word => word.id))) {
        const uses = words.filter(word => word.id === id);
        const isSure = ownOnly
          ? written.get(id)?.some(({ uk }) => uk === phrase.uk)
          : !uses.some(({ homonym }) => homonym);
        if (!isSure) continue;
        const example = { ...phrase, lessonId, marks: uses.map(({ at }) => at) };
        const kept = found.get(id) ?? [];
        if (isWanted(example, kept)) found.set(id, [...kept, example]);
      }
      yield;
    }
  }
  return found;
}
