import { type Analysis, isFinite, isVerb } from '../dictionary/analysis';
import { can, clauseOf, isOf, must, type Token } from '../sentence/token';
import { isFutureHelper, takesInfinitive } from '../sentence/verbs';
import { nameTense } from '../wording/forms';
import { shareMeaning } from '../wording/meanings';
import { introduce, say, spell, spellAll, spellTyped } from '../wording/words';
import { type Aspect, whyAspect } from './aspectClues';
import { type Check, type Context, type Difference, type Mistake, mistake } from './mistake';
import { whyTense } from './tenses';

const USES: Record<Aspect, string> = {
  perfective: 'a single, complete action',
  imperfective: 'an action that goes on or is repeated',
};

const PREFIX = /^(?:про|при|роз|під|по|на|за|ви|зі|з'?|с|у|в)$/;
const VERB_ENDING = /(?:ти|[аиіяу](?:в|л[аои])|[аиуя]й(?:те)?|іть)(?:с[яь])?$/;

export const arePartners = ({ lexeme: one }: Analysis, { lexeme: other }: Analysis): boolean =>
  one.partnerId === other.id || other.partnerId === one.id;

const prefixOf = (long: string, short: string): string | undefined => {
  const prefix = long.slice(0, long.length - short.length);
  return long.endsWith(short) && short.length > 2 && PREFIX.test(prefix) ? prefix : undefined;
};

/** Each turns an imperfective into its perfective: розбива́в, перемі́шуйте, зачиня́в, зачиня́й. */
const SHORTENINGS: [RegExp, string[]][] = [
  [/(?:[ую]ва|ва|ля|ча)(?=(?:ти|в|л[аои])(?:с[яь])?$)/, ['', 'а', 'и']],
  [/(?:[ую]|ва)(?=й(?:те)?(?:с[яь])?$)/, ['', 'а']],
  [/я(?=(?:ти|в|л[аои])(?:с[яь])?$)/, ['и']],
  [/[яую]й(?:те)?(?=(?:с[яь])?$)/, ['и', 'іть']],
];

const isLengthened = (long: string, short: string): boolean =>
  SHORTENINGS.some(
    ([suffix, vowels]) =>
      suffix.test(long) && vowels.some(it => long.replace(suffix, it) === short),
  );

/** By their shapes, for a pair of which the lexicon lacks one or both. */
export function guessAspect(typed: string, expected: string): Aspect | undefined {
  if (prefixOf(expected, typed) || isLengthened(typed, expected)) return 'perfective';
  return prefixOf(typed, expected) || isLengthened(expected, typed) ? 'imperfective' : undefined;
}

/** The aspect that is needed, where the learner's verb has the other one. */
function neededAspect(typed: Token, expected: Token): Aspect | undefined {
  const wanted = expected.analyses.find(isVerb);
  if (wanted && can(typed, own => arePartners(own, wanted))) return wanted.lexeme.aspect;
  // A verb may have two partners, of which the lexicon links one: ви́вчити has вивча́ти and вчи́ти.
  const isAkin = (own: Analysis) =>
    !!wanted && shareMeaning(own, wanted) && own.lexeme.aspect !== wanted.lexeme.aspect;
  if (wanted && typed.analyses.length > 0 && !can(typed, isAkin)) return undefined;

  const known = wanted ?? typed.analyses.find(isVerb);
  const looksLikeVerb = expected.analyses.length === 0 && VERB_ENDING.test(expected.key);
  const guess = known || looksLikeVerb ? guessAspect(typed.key, expected.key) : undefined;
  if (!known) return guess;
  return (known.lexeme.aspect === guess) === (known === wanted) ? guess : undefined;
}

const neverAfter = (verb: string, helper: string): string =>
  `${verb} is a verb for ${USES.perfective} (a perfective), and such a verb never follows ${helper}.`;

function contrastAspects(typed: string, expected: string, needed: Aspect): string {
  const other = needed === 'perfective' ? 'imperfective' : 'perfective';
  return say(
    `Ukrainian verbs come in pairs, and ${typed} is the one for ${USES[other]}.`,
    `Here you need its partner, for ${USES[needed]} (the ${needed}): ${expected}.`,
  );
}

/** The бу́ду that makes a future with this verb. In тре́ба бу́де купи́ти there is none. */
export function futureHelperOf(verb: Token, { sentence }: Context): Token | undefined {
  const helpers = verb.role?.by ? [verb.role.by] : clauseOf(verb, sentence).filter(takesInfinitive);
  return !can(verb, isFinite) && helpers.every(isFutureHelper) ? helpers[0] : undefined;
}

export const wrongAspect: Check = (typed, expected, context) => {
  const helper = futureHelperOf(expected, context);
  const isBarred =
    helper && must(expected, isVerb) && must(typed, ({ lexeme }) => lexeme.aspect === 'perfective');
  const needed = isBarred ? 'imperfective' : neededAspect(typed, expected);
  if (!needed) return undefined;
  const [own, word] = [spellTyped(typed), spell(expected)];

  if (helper && needed === 'imperfective') {
    const rule =
      typed.analyses.length > 0
        ? neverAfter(own, spell(helper))
        : `${own} looks like a verb for ${USES.perfective} (a perfective), and those never follow ${spell(helper)}.`;
    return mistake('aspect', say(rule, `Use ${introduce([expected])}.`));
  }
  if (typed.analyses.length === 0 || expected.analyses.length === 0) {
    const text = say(
      `You used ${own}, and the verb here is ${word}.`,
      `A change like this usually tells ${USES.perfective} from ${USES.imperfective}.`,
      whyAspect(expected, needed, context.sentence),
    );
    return mistake('aspect', text, 'word-choice');
  }

  const [had, wanted] = [typed, expected].map(token => token.analyses.find(isVerb)?.tense);
  const text = say(
    contrastAspects(own, word, needed),
    whyAspect(expected, needed, context.sentence),
  );
  if (had === wanted || !had) return mistake('aspect', text);
  const tense = whyTense(expected, context);
  // A perfective has no present: its future is what a learner takes for one.
  return [had, wanted].every(each => each === 'pres' || each === 'fut')
    ? mistake('aspect', say(text, tense), 'tense')
    : mistake('tense', say(nameTense(own, had), tense, text), 'aspect');
};

/** Бу́ду чита́ти for one verb, or one verb for бу́ду чита́ти. */
export function wrongCompound(
  { typed, expected }: Difference,
  context: Context,
): Mistake | undefined {
  const [own, wanted] = [typed, expected].map(side => side.at(-1));
  const [helper] = typed.length > 1 ? typed : expected;
  if (!own || !wanted || !helper || typed.length + expected.length !== 3) return undefined;
  if (!isOf(helper, 'be') || helper.phrase || helper.role?.name === 'impersonal') return undefined;

  const [theirs, ours] = [typed.map(spellTyped).join(' '), spellAll(expected)];
  const isPerfective = (token: Token) => can(token, ({ lexeme }) => lexeme.aspect === 'perfective');
  const isFuture = (token: Token) => can(token, ({ tense }) => tense === 'fut');
  if (expected.length > 1) {
    if (isPerfective(own) && isFuture(own)) {
      return mistake('aspect', contrastAspects(theirs, ours, 'imperfective'));
    }
    if (isFuture(own))
      return mistake(
        'word-choice',
        say(`${theirs} is a future too, but this exercise expects ${ours}.`),
      );
    const rule = `This future is made of ${spell(helper)} and the dictionary form: ${ours}.`;
    return mistake('tense', say(whyTense(helper, context), rule));
  }
  if (isFutureHelper(helper) && isPerfective(own)) {
    const fix = isFuture(wanted) ? 'Its own endings make the future' : 'Here it is';
    const text = say(
      neverAfter(spellTyped(own), spellTyped(helper)),
      `${fix}${isFuture(wanted) ? ':' : ''} ${ours}.`,
    );
    return mistake('aspect', text, 'tense');
  }
  if (isFutureHelper(helper) && isFuture(wanted)) {
    return isPerfective(wanted)
      ? mistake('aspect', contrastAspects(theirs, ours, 'perfective'))
      : mistake(
          'word-choice',
          say(`${theirs} is a future too, but this exercise expects ${ours}.`),
        );
  }
  const text = say(
    isFutureHelper(helper) && `${theirs} is the future.`,
    whyTense(wanted, context),
    `That takes just one word: ${ours}.`,
  );
  return mistake('tense', text, 'extra-word');
}
