import type { Token } from '../sentence/token';
import { wrongAspect, wrongCompound } from './aspect';
import {
  otherWord,
  unsplitNegative,
  wrongPreposition,
  wrongReflexive,
  wrongSex,
  wrongTwin,
} from './choice';
import { wrongDegree, wrongThan } from './degrees';
import { falseFriend, latinWord, russianByEar, russianEnding, russianSpelling } from './foreign';
import {
  changedFrozenForm,
  foreignEnding,
  guessedNeedlessChange,
  missedStemChange,
  needlessChange,
  unchangedStem,
  wrongForm,
} from './forms';
import { compareWords, unsureEnding } from './guesses';
import { type Finding, findingOf } from './misses';
import {
  asWordForWord,
  type Check,
  type Context,
  type Difference,
  KINDS,
  type Mistake,
} from './mistake';
import { wrongMotion } from './motion';
import { wrongOwner, wrongSelf } from './ownership';
import { wrongGreeting, wrongPronoun, wrongYou } from './register';
import {
  closeLetter,
  loneLetter,
  misspelling,
  softenedAdjective,
  wrongSign,
  wrongSpacing,
} from './spelling';
import { extraWords, missingWords } from './structure';
import { absenceInTense } from './tenses';

type Rule = (difference: Difference, context: Context) => Mistake | undefined;

const wordForWord =
  (...checks: Check[]): Rule =>
  (difference, context) => {
    const words = asWordForWord(difference);
    for (const check of checks) {
      const found = words && check(...words, context);
      if (found) return found;
    }
    return undefined;
  };

/** The first that fits explains a difference, so the surer stand before the less sure. */
const RULES: Rule[] = [
  latinWord,
  wordForWord(loneLetter),
  unsplitNegative,
  wrongSpacing,
  russianSpelling,
  wordForWord(
    wrongTwin,
    wrongDegree,
    softenedAdjective,
    guessedNeedlessChange,
    wrongForm,
    changedFrozenForm,
  ),
  falseFriend,
  wrongGreeting,
  absenceInTense,
  wrongCompound,
  wordForWord(wrongOwner, wrongSelf, wrongThan, wrongMotion),
  wordForWord(wrongYou, wrongPronoun, wrongSex, wrongPreposition, wrongSign, russianEnding),
  wordForWord(needlessChange, unchangedStem, missedStemChange, closeLetter),
  russianByEar,
  wordForWord(wrongReflexive, wrongAspect, foreignEnding, unsureEnding, misspelling),
];

function identify(difference: Difference, context: Context): Mistake {
  const { typed, expected } = difference;
  if (typed.length === 0) return missingWords(expected, context);
  for (const rule of RULES) {
    const found = rule(difference, context);
    if (found) return found;
  }
  return expected.length === 0 ? extraWords(typed, context) : otherWord(difference, context);
}

/** Any other mistake lies within its word, and is explained without the grammar of the sentence. */
const GRAMMAR_KINDS = KINDS.slice(KINDS.indexOf('register'), KINDS.indexOf('letter'));

/** With no word classes, a rule may fit where its reason is false. */
function identifySafely(difference: Difference, context: Context): Mistake {
  const found = identify(difference, context);
  const isSafe = !context.dictionary.lacksClasses || !GRAMMAR_KINDS.includes(found.kinds[0]);
  return isSafe ? found : { ...found, text: compareWords(difference), isGuess: true };
}

const DEPENDENT_ROLES = ['agrees', 'doer', 'preposition', 'compared', 'count'];

/** It may be wrong only because the word that decides its form is. */
const followsFromAnother = ({ role }: Token, { missed }: Context): boolean =>
  role?.by !== undefined && DEPENDENT_ROLES.includes(role.name) && missed.has(role.by);

/** A finding for each difference, the main one first. */
export function identifyAll(
  differences: Difference[],
  context: Context,
  more: Finding[],
): Finding[] {
  const rankOf = ({ mistake }: Finding) => KINDS.indexOf(mistake.kinds[0]);
  const ranked = differences.map(difference => {
    const found = findingOf(identifySafely(difference, context), difference);
    const [word] = difference.expected;
    const isForeign = rankOf(found) <= KINDS.indexOf('russian');
    const isSecondary = word && !isForeign && followsFromAnother(word, context);
    return { found, rank: rankOf(found) + (isSecondary ? KINDS.length : 0) };
  });
  return [...ranked, ...more.map(found => ({ found, rank: rankOf(found) }))]
    .sort((a, b) => a.rank - b.rank)
    .map(({ found }) => found);
}
