import type { Lexeme, PartOfSpeech } from '../../course/word';
import { sharedStart } from '../spelling/letters';
import type { Dictionary } from './Dictionary';
import { type Analysis, type Features, isVerb } from './analysis';
import { readAsVerbs } from './verbShapes';

/** One way in which two spellings could be forms of a single word. */
export interface Analogy {
  expected: Analysis[];
  typed: Analysis[];
  /** How many words of the lexicon change in this way, with rare forms counting for less. */
  weight: number;
}

interface Word {
  key: string;
  text: string;
}

type Model = Omit<Analogy, 'weight'>;

const GUESSED = 'guessed';
const SHORTEST_STEM = 2;
const LONGEST_ENDING = 6;
/** Fewer models than this are a coincidence, unless their stems end in the same letter too. */
const ENOUGH_MODELS = 3;
const RARE_FORM = 0.1;

export const isGuessed = ({ lexeme }: Analysis): boolean => lexeme.id === GUESSED;

const isRare = ({ case: name, number }: Analysis): boolean =>
  name === 'voc' || (number === 'pl' && name !== undefined && name !== 'nom');

const isCommon = ({ expected, typed }: Model): boolean =>
  !expected.every(isRare) && !typed.every(isRare);

function findModels(expectedEnding: string, typedEnding: string, dictionary: Dictionary): Model[] {
  const models: Model[] = [];
  for (const key of dictionary.keys()) {
    if (!key.endsWith(expectedEnding)) continue;
    const other = key.slice(0, key.length - expectedEnding.length) + typedEnding;
    if (!dictionary.has(other)) continue;
    const [all, others] = [dictionary.lookUp(key), dictionary.lookUp(other)];
    const lexeme = all.find(analysis =>
      others.some(each => each.lexeme === analysis.lexeme),
    )?.lexeme;
    const isOfIt = (analysis: Analysis) => analysis.lexeme === lexeme;
    if (lexeme?.pos === 'noun' || lexeme?.pos === 'adjective' || lexeme?.pos === 'verb') {
      models.push({ expected: all.filter(isOfIt), typed: others.filter(isOfIt) });
    }
  }
  return models;
}

/** A noun with the stem that it has before the other spelling's ending: стіл beside стола́ is стол. */
function levelled(key: string, other: string): string {
  const stems = [
    ...['о', 'е', 'є'].map(vowel => key.replace(/[ії](?=[^аеєиіїоуюя]+$)/, vowel)),
    key.replace(/[ое](?=[кцн]ь?$)/, ''),
    key.replace(/к$/, 'ц'),
    key.replace(/г$/, 'з'),
    key.replace(/х$/, 'с'),
  ];
  const isStem = (stem: string) =>
    stem !== key && other.length > stem.length && other.startsWith(stem);
  return stems.find(isStem) ?? key;
}

/** Endings depend on the letter before them, so words that share it are the best models. */
function findBestModels(expected: string, typed: string, dictionary: Dictionary): Model[] {
  const length = sharedStart(expected, typed);
  const longest = Math.max(expected.length, typed.length);
  if (length < SHORTEST_STEM || longest - length > LONGEST_ENDING) return [];
  const near = findModels(expected.slice(length - 1), typed.slice(length - 1), dictionary);
  if (near.filter(isCommon).length >= ENOUGH_MODELS) return near;
  const far = findModels(expected.slice(length), typed.slice(length), dictionary);
  return far.length >= ENOUGH_MODELS ? far : near;
}

function invent(pos: PartOfSpeech, words: [Word, Word], cells: [Features[], Features[]]): Model {
  const lexeme: Lexeme = { id: GUESSED, lemma: '', stressed: '', meanings: [], forms: [], pos };
  const analysesOf = (side: 0 | 1) =>
    cells[side].map(cell => ({
      ...cell,
      lexeme,
      value: words[side].text,
      tags: [],
      needsPreposition: false,
    }));
  return { expected: analysesOf(0), typed: analysesOf(1) };
}

const signatureOf = ({ expected, typed }: Model): string =>
  [...expected, ...typed]
    .map(e => [e.lexeme.pos, e.case, e.number, e.gender, e.person, e.tense])
    .join();

/**
 * Reads two spellings of a word that the lexicon lacks by the words that it has: ди́ня is to ди́ню
 * as ку́хня is to ку́хню. The likeliest way comes first.
 */
export function findAnalogies(expected: Word, typed: Word, dictionary: Dictionary): Analogy[] {
  const analogies = new Map<string, Analogy>();
  for (const model of findBestModels(
    levelled(expected.key, typed.key),
    levelled(typed.key, expected.key),
    dictionary,
  )) {
    const pos = model.expected[0]?.lexeme.pos ?? 'noun';
    const analogy = analogies.get(signatureOf(model)) ?? {
      ...invent(pos, [expected, typed], [model.expected, model.typed]),
      weight: 0,
    };
    analogy.weight += isCommon(model) ? 1 : RARE_FORM;
    analogies.set(signatureOf(model), analogy);
  }

  const found = [...analogies.values()];
  const asVerbs =
    !found.some(each => each.expected.some(isVerb)) && readAsVerbs(expected.key, typed.key);
  if (asVerbs) {
    found.push({
      ...invent('verb', [expected, typed], [[asVerbs[0]], [asVerbs[1]]]),
      weight: RARE_FORM,
    });
  }
  return found.sort((a, b) => b.weight - a.weight);
}
