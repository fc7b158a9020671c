import { VOWELS } from '../text/script';

/** The normalized words on each side of a word. A pause, such as a comma or an edge, is ''. */
export interface Neighbours {
  before: string;
  after: string;
}

const CONSONANT = `[^${VOWELS}]`;
const starts = (pattern: string) => new RegExp(`^(?:${pattern})`);

const ENDS_IN_VOWEL = new RegExp(`[${VOWELS}]$`);
/** В and й after a vowel are half vowels themselves: чай з молоко́м, пив з ча́шки. */
const ENDS_IN_GLIDE = new RegExp(`[${VOWELS}][вй]$`);
const PLAIN_VOWEL = starts('[аеиіоу]');
const Y_SOUND = starts('[йяюєї]');
const V_SOUND = starts('[вф]|(?:ль|[зсдтгх])в');
const OTHER_V_CLUSTER = starts(`${CONSONANT}ь?в`);
const HISSING = starts('[зсцжчшщ]');
const CLUSTER = starts(`щ|${CONSONANT}ь?[^${VOWELS}ь']`);

const followsConsonant = ({ before }: Neighbours) => before !== '' && !ENDS_IN_VOWEL.test(before);

function wordsForIn({ before, after }: Neighbours): string[] {
  if (PLAIN_VOWEL.test(after)) return ['в'];
  if (V_SOUND.test(after)) return ['у'];
  if (!ENDS_IN_VOWEL.test(before)) return Y_SOUND.test(after) ? ['у', 'в'] : ['у'];
  return OTHER_V_CLUSTER.test(after) ? ['в', 'у'] : ['в'];
}

function wordsForAnd(neighbours: Neighbours): string[] {
  const { before, after } = neighbours;
  if (Y_SOUND.test(after)) return ['і', 'та'];
  if (ENDS_IN_VOWEL.test(before)) return PLAIN_VOWEL.test(after) ? ['й', 'та'] : ['і', 'й', 'та'];
  return PLAIN_VOWEL.test(after) ? ['і', 'й', 'та'] : ['і', 'та'];
}

function wordsForFrom(neighbours: Neighbours): string[] {
  const { before, after } = neighbours;
  if (PLAIN_VOWEL.test(after)) return ['з'];
  if (after === 'мною' || after.startsWith('льв')) return ['зі'];
  const [isCluster, isHissing] = [CLUSTER.test(after), HISSING.test(after)];
  if (isCluster && isHissing) return ['зі', 'із'];
  if (!followsConsonant(neighbours)) return isCluster || isHissing ? ['з', 'із'] : ['з'];
  return ENDS_IN_GLIDE.test(before) || Y_SOUND.test(after) ? ['із', 'з'] : ['із'];
}

const LITTLE_WORDS: [string[], (neighbours: Neighbours) => string[]][] = [
  [['у', 'в'], wordsForIn],
  [['і', 'й', 'та'], wordsForAnd],
  [['з', 'із', 'зі'], wordsForFrom],
];

/** The little words that mean the same, in their groups. */
export const EUPHONY = LITTLE_WORDS.map(([group]) => group);

/** Longer twins that start with one of these pairs: він удо́ма, вона́ вдо́ма; він іде́, вона́ йде. */
const FIRST_LETTERS = ['ув', 'ій'];

function longerWords(typed: string, twin: string, neighbours: Neighbours): string[] {
  const both = [typed, twin];
  const firsts = both.map(word => word.charAt(0));
  const pair = FIRST_LETTERS.find(letters => [...letters].every(each => firsts.includes(each)));
  if (!pair || neighbours.before === '') return both;
  const [vowel = '', consonant = ''] = pair;
  if (followsConsonant(neighbours)) return both.filter(word => word.startsWith(vowel));
  return V_SOUND.test(typed.slice(1)) ? both : both.filter(word => word.startsWith(consonant));
}

/**
 * Which of a word and its twins are easy to say between these neighbours, the most usual first.
 * It follows the course's euphony module and the 2019 spelling, and lists all that either allows.
 */
export function easyToSay(typed: string, twin: string, neighbours: Neighbours): string[] {
  const [group, choose] = LITTLE_WORDS.find(([words]) => words.includes(typed)) ?? [];
  if (!group || !choose) return longerWords(typed, twin, neighbours);
  return neighbours.after === '' ? group : choose(neighbours);
}
