import { type Analogy, findAnalogies } from '../dictionary/analogy';
import {
  agreesWith,
  type Analysis,
  isCardinal,
  isModifier,
  isNoun,
  isPersonal,
  isPreposition,
  isVerb,
} from '../dictionary/analysis';
import { looksLikeVerb } from '../dictionary/verbShapes';
import { isQuantity } from '../sentence/neighbours';
import { can, clauseOf, isOf, must, type Token } from '../sentence/token';
import { canDo, isFiniteToken, isVerbToken, takesInfinitive } from '../sentence/verbs';
import { quote, spell, spellAll } from '../wording/words';
import { nearestContrast } from './cells';
import { asWordForWord, type Check, type Context, type Difference } from './mistake';

/** The analogies in which the expected word can pass a test, each cut down to the forms that do. */
const where = (analogies: Analogy[], test: (analysis: Analysis) => boolean): Analogy[] =>
  analogies.flatMap(analogy => {
    const expected = analogy.expected.filter(test);
    return expected.length > 0 ? { ...analogy, expected } : [];
  });

/** The word after this one takes its form from it. */
export const governsNext = (token: Token | undefined): boolean =>
  token !== undefined &&
  (isQuantity(token) || must(token, it => isPreposition(it) || isCardinal(it) || isModifier(it)));

function asVerb(analogies: Analogy[], typed: Token, expected: Token, clause: Token[]): Analogy[] {
  const verbs = where(analogies, isVerb);
  const isMarked = looksLikeVerb(typed.key) || looksLikeVerb(expected.key);
  const mayDescribe = where(analogies, isModifier).length > 0;
  const isSubject = (it: Analysis) =>
    it.case === 'nom' &&
    (isMarked ? !isModifier(it) : isPersonal(it) && !(mayDescribe && it.person === '3'));
  const agreeing = where(verbs, verb =>
    verb.tense === 'inf'
      ? clause.some(token => takesInfinitive(token) || isOf(token, 'so-that'))
      : !clause.some(isFiniteToken) &&
        clause.some(other => can(other, it => isSubject(it) && canDo(it, verb))),
  );
  if (agreeing.length > 0) return agreeing;
  return isMarked && verbs.length === analogies.length ? verbs : [];
}

/** The analogies that the word's neighbours bear out, or none where they settle nothing. */
function inContext(
  analogies: Analogy[],
  typed: Token,
  expected: Token,
  clause: Token[],
): Analogy[] {
  const [before, after] = [-1, 1].map(step => clause[clause.indexOf(expected) + step]);
  const [nouns, adjectives] = [where(analogies, isNoun), where(analogies, isModifier)];
  const isName = clause.length === 1 && expected.start > 0 && /^\p{Lu}/u.test(expected.text);
  const isObject = before !== undefined && isVerbToken(before) && !expected.key.endsWith('о');
  const mayDescribe = after?.analyses.length === 0 && adjectives.length > 0;

  const choices = [
    isName && where(nouns, analysis => analysis.case === 'voc' && analysis.animacy === 'anim'),
    !governsNext(before) && asVerb(analogies, typed, expected, clause),
    where(adjectives, own => can(after, it => isNoun(it) && agreesWith(own, it))),
    (governsNext(before) || isObject) && !mayDescribe && nouns,
    (isOf(before, 'very') || adjectives.length === analogies.length) && adjectives,
  ];
  return choices.find((choice): choice is Analogy[] => !!choice && choice.length > 0) ?? [];
}

/** Gives two spellings of a word that the lexicon lacks the forms that their sentence calls for. */
export function guessForms(difference: Difference, { sentence, dictionary }: Context): void {
  const [typed, expected] = asWordForWord(difference) ?? [];
  if (!typed || expected?.analyses.length !== 0 || expected.phrase) return;
  const clause = clauseOf(expected, sentence);
  const analogies = inContext(findAnalogies(expected, typed, dictionary), typed, expected, clause);
  if (analogies.length === 0) return;
  expected.analyses = analogies.flatMap(analogy => analogy.expected);
  typed.analyses = analogies.flatMap(analogy => analogy.typed);
}

/** Two endings that words do alternate between, with nothing to say what they mean here. */
export const unsureEnding: Check = (typed, expected, { dictionary }) => {
  if (expected.analyses.length > 0) return undefined;
  const [likeliest] = findAnalogies(expected, typed, dictionary);
  const [feature] =
    (likeliest && nearestContrast(likeliest.typed, likeliest.expected)?.features) ?? [];
  if (!feature) return undefined;
  const text = `Look at the end of the word: you have ${quote(typed.text)}, and here it is ${spell(expected)}.`;
  return { kinds: [feature], text, isGuess: true };
};

/** Says what differs, and nothing of why. */
export function compareWords({ typed, expected }: Difference): string {
  const [theirs, ours] = [quote(typed.map(({ text }) => text).join(' ')), spellAll(expected)];
  if (typed.length === 0) return `You left out ${ours}.`;
  return expected.length === 0
    ? `Leave out ${theirs}.`
    : `You have ${theirs}, and here it is ${ours}.`;
}
