import { type Analogy, findAnalogies } from '../dictionary/analogy';
import type { Dictionary } from '../dictionary/Dictionary';
import {
  agreesWith,
  isCardinal,
  isModifier,
  isNoun,
  isPersonal,
  isPreposition,
  isVerb,
} from '../dictionary/entry';
import { isQuantity } from '../sentence/neighbours';
import { can, must, type Token } from '../sentence/token';
import { canDo, isFiniteToken, isVerbToken, takesInfinitive } from '../sentence/verbs';
import { quote, spell } from '../wording/words';
import { nearestContrast } from './cells';
import type { Check } from './mistake';

const isOf = (test: typeof isVerb) => (analogy: Analogy) => analogy.expected.every(test);

/** The analogies that the word's neighbours bear out, or none where they settle nothing. */
function inContext(analogies: Analogy[], token: Token, sentence: Token[]): Analogy[] {
  const clause = sentence.filter(other => other.clause === token.clause);
  const [before, after] = [-1, 1].map(step => clause[clause.indexOf(token) + step]);
  const [nouns, adjectives, verbs] = [isNoun, isModifier, isVerb].map(test =>
    analogies.filter(isOf(test)),
  ) as [Analogy[], Analogy[], Analogy[]];

  const subjects = clause.filter(other => can(other, it => it.case === 'nom' && !isModifier(it)));
  const agreeing = clause.some(isFiniteToken)
    ? []
    : verbs.filter(({ expected }) =>
        expected.some(verb => subjects.some(subject => can(subject, it => canDo(it, verb)))),
      );
  const describing = adjectives.filter(({ expected }) =>
    expected.some(own => can(after, it => isNoun(it) && agreesWith(own, it))),
  );
  const isGoverned =
    before !== undefined &&
    (isQuantity(before) ||
      must(before, it => isPreposition(it) || isCardinal(it) || isModifier(it)));
  const isAfterVerb = before !== undefined && isVerbToken(before) && !token.key.endsWith('о');
  const mayDescribe = after?.entries.length === 0 && after.isJoined && adjectives.length > 0;

  const choices = [
    !isGoverned && subjects.some(subject => can(subject, isPersonal)) && agreeing,
    describing,
    (isGoverned || isAfterVerb) && !mayDescribe && nouns,
    !isGoverned && agreeing,
    clause.some(takesInfinitive) && verbs.filter(isOf(entry => entry.tense === 'inf')),
    nouns.length === 0 && (verbs.length === 0 ? adjectives : adjectives.length === 0 && verbs),
  ];
  return choices.find((choice): choice is Analogy[] => !!choice && choice.length > 0) ?? [];
}

/** Gives two spellings of a word that the lexicon lacks the forms that they must be in their sentence. */
export function guessForms(
  typed: Token,
  expected: Token,
  sentence: Token[],
  dictionary: Dictionary,
): void {
  const analogies = inContext(findAnalogies(expected, typed, dictionary), expected, sentence);
  if (analogies.length === 0) return;
  expected.entries = analogies.flatMap(analogy => analogy.expected);
  typed.entries = analogies.flatMap(analogy => analogy.typed);
}

/** Two endings that words do alternate between, with nothing to say what they mean here. */
export const unsureEnding: Check = (typed, expected, { dictionary }) => {
  if (expected.entries.length > 0) return undefined;
  const [likeliest] = findAnalogies(expected, typed, dictionary);
  const [feature] =
    (likeliest && nearestContrast(likeliest.typed, likeliest.expected)?.features) ?? [];
  if (!feature || feature === 'animacy') return undefined;
  const text = `Look at the end of the word: you wrote ${quote(typed.text)}, and here it is ${spell(expected)}.`;
  return { kinds: [feature], text, isGuess: true };
};
