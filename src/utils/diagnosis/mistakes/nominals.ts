import type { Case } from '../../course/word';
import { isGuessed } from '../dictionary/analogy';
import { certain, clash, isCardinal, isModifier, isNoun } from '../dictionary/analysis';
import { casesAfterPreposition } from '../sentence/neighbours';
import { isOrdinal } from '../sentence/numbers';
import { isTime } from '../sentence/times';
import { can, clauseOf, isOf, must, type Token } from '../sentence/token';
import { isAction, isMotion } from '../sentence/verbs';
import { whyAgreement } from '../wording/agreement';
import { describeChange } from '../wording/change';
import { caseOf, explainCase, nameNominalForm } from '../wording/forms';
import { reasonFor } from '../wording/reasons';
import { say, spell, spellCause } from '../wording/words';
import type { Contrast } from './cells';
import { type Context, type Mistake, mistake } from './mistake';

/** The cases that the word's preposition can take, one of which the learner probably meant. */
export const casesAllowed = ({ role }: Token): Case[] =>
  role?.name === 'preposition' ? casesAfterPreposition(role.by) : [];

/** After в, на, під and за, the two cases tell "where" from "where to". */
export function whereOrWhereTo(expected: Token, { sentence }: Context): string | undefined {
  const by = expected.role?.name === 'preposition' ? expected.role.by : undefined;
  const isPlace =
    !isTime(expected) &&
    !isOf(expected, 'time', 'stretch', 'trait') &&
    !must(
      expected,
      it => it.lexeme.pos === 'numeral' || it.lexeme.pos === 'adjective' || isCardinal(it),
    );
  if (!isOf(by, 'place-or-goal') || by?.pair || !isPlace) return undefined;
  const verbs = clauseOf(expected, sentence).filter(isAction);
  const needed = caseOf(expected);
  const isWhere = needed === 'loc' || (needed === 'ins' && verbs.length > 0);
  if (isWhere && verbs.every(verb => isOf(verb, 'staying'))) {
    return 'The sentence says where, not where to.';
  }
  const isGoal = needed === 'acc' && verbs.some(verb => isOf(verb, 'going') || isMotion(verb));
  // In ви́йшла за́між за лі́каря, the person is no place.
  const isOther = isOf(expected, 'day') || can(expected, it => isNoun(it) && it.animacy === 'anim');
  return isGoal && !isOther ? 'The sentence says where to, not where.' : undefined;
}

function whyNumber(expected: Token, { sentence }: Context): string | undefined {
  if (expected.role?.name === 'count') return reasonFor(expected);
  const one = sentence.find(token => token.role?.by === expected && isOf(token, 'one'));
  if (one) return `After ${spell(one)} a noun is singular, even at the end of a bigger number.`;
  const number = certain(expected.analyses, 'number');
  if (!number || (can(expected, isGuessed) && !expected.role)) return undefined;
  // A guessed noun may be an adjective, whose plural is also for one polite ви.
  if (can(expected, isGuessed))
    return `Here it needs the ${number === 'pl' ? 'plural' : 'singular'}.`;
  return number === 'pl'
    ? 'This sentence needs the plural, the form for more than one.'
    : 'This sentence needs the singular, the form for just one.';
}

/** Why a noun, a pronoun or a word that agrees with one is in its case. */
export function whyCase(expected: Token, context: Context): string | undefined {
  const { role } = expected;
  const needed = caseOf(expected);
  const head = role?.name === 'agrees' ? role.by : undefined;
  if (head && needed && needed !== 'nom' && !context.missed.has(head) && head.role) {
    const cause = head.role.by && `, because of ${spellCause(head.role.by)}`;
    return `It goes with ${spell(head)}, which is in ${explainCase(needed)} here${cause ?? ''}, and the two must match.`;
  }
  const general = needed
    ? `Here it needs ${explainCase(needed)}.`
    : 'A word like this changes its ending to show its job in the sentence.';
  const number = context.sentence.find(
    token => token.role?.name === 'agrees' && token.role.by === expected && must(token, isCardinal),
  );
  return say(
    expected.refersTo &&
      'It takes its case from its own clause, not from the noun that it refers back to.',
    reasonFor(expected) ?? general,
    number && `${spell(number)} is in that case too, so it does not set the form of its noun.`,
  );
}

function whyNeeded(
  { typed, features }: Contrast,
  own: Token,
  expected: Token,
  context: Context,
): string {
  const hasOne = context.sentence.some(t => t.role?.by === expected && isOf(t, 'one'));
  const isCounted = expected.role?.name === 'count' || (hasOne && typed.number === 'pl');
  const isFixed = expected.role?.name === 'unchanged' && !features.includes('gender');
  const isDay = expected.role?.name === 'date' && isOrdinal(expected);
  if (expected.role?.name === 'phrase' || isFixed || isDay) return say(reasonFor(expected));
  if (isCounted) return say(whyNumber(expected, context));

  const isAgreeing = can(expected, isModifier) || features.includes('gender');
  const isPlaceOrGoal = can(
    own,
    it => it.number === typed.number && casesAllowed(expected).some(name => name === it.case),
  );
  const hasCase = features.includes('case');
  // Соба́ки for соба́к is in the right case too, if it is read in the other number.
  const hasOtherNumber = can(own, it =>
    can(
      expected,
      wanted =>
        it.lexeme === wanted.lexeme &&
        (typed.case !== 'nom' || it.value === typed.value) &&
        it.case === wanted.case &&
        clash(it, wanted, 'number'),
    ),
  );
  return say(
    hasCase && isPlaceOrGoal && whereOrWhereTo(expected, context),
    hasCase && whyCase(expected, context),
    (features.some(feature => feature !== 'case') || (hasOtherNumber && !isAgreeing)) &&
      (isAgreeing ? whyAgreement(expected) : whyNumber(expected, context)),
  );
}

/** Names the learner's form. Where it could be singular or plural, the number that was meant leads. */
function nameTyped(
  { typed: own, features }: Contrast,
  typed: Token,
  expected: Token,
): string | undefined {
  if (isGuessed(own)) return undefined;
  const readings = typed.analyses.filter(({ lexeme }) => lexeme === own.lexeme);
  const isSingular = isNoun(own) && own.number === 'sg' && !features.includes('number');
  const same = readings.filter(it => it.value === own.value && (!isSingular || it.number === 'sg'));
  const isAllowed = casesAllowed(expected).some(name => name === own.case);
  const isPlain = same.some(analysis => analysis.case === 'nom');
  const meant = same.filter(analysis => isPlain || !isAllowed || analysis.case === own.case);
  const form = nameNominalForm(meant, features.join() !== 'case');
  const plural = readings.find(
    it => isSingular && !isPlain && it.number === 'pl' && it.case === 'nom',
  );
  const aside =
    plural && `, ${plural.value === own.value ? 'and also' : `and ${plural.value} is`} the plural`;
  return `${own.value} is ${form ?? `another form of ${own.lexeme.stressed}`}${aside ?? ''}.`;
}

/** The wrong case, number or gender of the right word. */
export function wrongNominalForm(
  contrast: Contrast,
  typed: Token,
  expected: Token,
  context: Context,
): Mistake | undefined {
  const { features, typed: own } = contrast;
  // After a number, a form that is not plain was given the wrong case, whatever its number.
  const isCaseFirst =
    expected.role?.name === 'count' &&
    features.includes('case') &&
    own.case !== 'nom' &&
    own.case !== 'acc';
  const [main, ...also] = isCaseFirst
    ? (['case', ...features.filter(it => it !== 'case')] as const)
    : features;
  if (!main) return undefined;
  const text = say(
    nameTyped(contrast, typed, expected),
    whyNeeded(contrast, typed, expected, context),
    describeChange(typed.key, expected),
  );
  return mistake(main, text, ...also);
}
