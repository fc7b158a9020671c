import type { Lexeme } from '../../course/word';
import { sharedStart } from '../spelling/letters';
import type { Dictionary } from './Dictionary';
import type { Entry } from './entry';

/** One way in which two spellings could be forms of a single word. */
export interface Analogy {
  expected: Entry[];
  typed: Entry[];
  /** How many words of the lexicon change in this way. */
  votes: number;
}

const GUESSED = 'guessed';
const SHORTEST_STEM = 2;
const LONGEST_ENDING = 6;
/** Fewer models than this are a coincidence, unless the last letters of the stem match too. */
const ENOUGH_MODELS = 3;

export const isGuessed = ({ lexeme }: Entry): boolean => lexeme.id === GUESSED;

const signatureOf = (entries: Entry[]): string =>
  entries.map(e => [e.lexeme.pos, e.case, e.number, e.gender, e.person, e.tense]).join();

interface Model {
  expected: Entry[];
  typed: Entry[];
}

function findModels(expectedEnding: string, typedEnding: string, dictionary: Dictionary): Model[] {
  const models: Model[] = [];
  for (const key of dictionary.keys()) {
    if (!key.endsWith(expectedEnding)) continue;
    const stem = key.slice(0, key.length - expectedEnding.length);
    if (stem === '' || !dictionary.has(stem + typedEnding)) continue;
    const [all, others] = [dictionary.lookUp(key), dictionary.lookUp(stem + typedEnding)];
    const expected = all.filter(({ lexeme }) => others.some(other => other.lexeme === lexeme));
    const typed = others.filter(({ lexeme }) => lexeme === expected[0]?.lexeme);
    if (typed.length > 0) models.push({ expected, typed });
  }
  return models;
}

function toAnalogy({ expected, typed }: Model, texts: [string, string]): Analogy {
  const [model] = expected;
  const lexeme: Lexeme = {
    id: GUESSED,
    lemma: '',
    stressed: '',
    meanings: [],
    forms: [],
    pos: model?.lexeme.pos ?? 'noun',
  };
  const recast = (entries: Entry[], value: string) =>
    entries.map(entry => ({ ...entry, lexeme, value }));
  return { expected: recast(expected, texts[0]), typed: recast(typed, texts[1]), votes: 0 };
}

interface Word {
  key: string;
  text: string;
}

/**
 * Reads two spellings of a word that the lexicon lacks by the words that it has: ди́ня is to ди́ню
 * as ку́хня is to ку́хню. The likeliest way comes first.
 */
export function findAnalogies(expected: Word, typed: Word, dictionary: Dictionary): Analogy[] {
  const length = sharedStart(expected.key, typed.key);
  const longest = Math.max(expected.key.length, typed.key.length);
  if (length < SHORTEST_STEM || longest - length > LONGEST_ENDING) return [];

  // The last shared letter goes with the endings: most of them depend on it, and it keeps the search short.
  const lastLetter = expected.key.charAt(length - 1);
  const [ours, theirs] = [expected.key.slice(length), typed.key.slice(length)];
  let models = findModels(lastLetter + ours, lastLetter + theirs, dictionary);
  if (models.length < ENOUGH_MODELS) {
    const wider = findModels(ours, theirs, dictionary);
    if (wider.length >= ENOUGH_MODELS) models = wider;
  }

  const analogies = new Map<string, Analogy>();
  for (const model of models) {
    const signature = signatureOf([...model.expected, ...model.typed]);
    const analogy = analogies.get(signature) ?? toAnalogy(model, [expected.text, typed.text]);
    analogies.set(signature, { ...analogy, votes: analogy.votes + 1 });
  }
  return [...analogies.values()].sort((a, b) => b.votes - a.votes);
}
