import { areTwins, buildTwins } from '../../grading/twins';
import {
  type Analysis,
  isCardinal,
  isModifier,
  isNoun,
  isPreposition,
  isUninflected,
  isVerb,
} from '../dictionary/analysis';
import { isOrdinal } from '../sentence/numbers';
import { isTime } from '../sentence/times';
import { can, clauseOf, isOf, must, nounAfter, type Token } from '../sentence/token';
import { isMotion } from '../sentence/verbs';
import { NO, NOT } from '../spellings';
import { caseOf } from '../wording/forms';
import { senseOf, shareMeaning } from '../wording/meanings';
import { reasonFor } from '../wording/reasons';
import {
  describePair,
  introduce,
  quote,
  say,
  spell,
  spellAll,
  spellRun,
  withMeaning,
} from '../wording/words';
import { type Check, type Context, type Difference, mistake, type Mistake } from './mistake';
import { whereOrWhereTo } from './nominals';

const EUPHONY = buildTwins([]);

/** Where twins do count: in an exercise about them, and where та is "that". */
export const wrongTwin: Check = (typed, expected) => {
  if (!areTwins(typed.key, expected.key, EUPHONY)) return undefined;
  const text = must(expected, isModifier)
    ? `Here та means ${quote('that')}, not ${quote('and')}, so ${typed.key} cannot replace it.`
    : `${typed.key} and ${expected.key} mean the same, and Ukrainian picks the one that is easier ` +
      `to say between the sounds around it. Here that is ${expected.key}.`;
  return mistake('word-choice', say(text));
};

/** What tells apart two words that English does not. */
export const contrastOf = (
  typed: Token | undefined,
  expected: Token | undefined,
): string | undefined =>
  expected?.analyses
    .flatMap(({ lexeme }) => lexeme.contrasts ?? [])
    .find(
      ({ otherIds, only }) =>
        can(typed, ({ lexeme }) => otherIds.includes(lexeme.id)) &&
        (!only || senseOf(expected)?.only === only),
    )?.text;

const withoutSex = (analysis: Analysis): string | undefined =>
  /^(.+) \((?:man|woman|boy|girl)\)$/.exec(analysis.lexeme.meanings[0] ?? '')?.[1];

/** Студе́нт for студе́нтка. */
export const wrongSex: Check = (typed, expected) => {
  const [own, wanted] = [typed, expected].map(token => token.analyses.find(isNoun));
  const base = wanted && withoutSex(wanted);
  if (!own || !base || withoutSex(own) !== base || own.gender === wanted.gender) return undefined;
  const [has, needs] = wanted.gender === 'f' ? ['male', 'female'] : ['female', 'male'];
  const text = `${own.value} is a ${has} ${base}. For a ${needs} one the word is ${spell(expected)}.`;
  return mistake('gender', say(text), 'word-choice');
};

export const wrongPreposition: Check = (typed, expected, context) => {
  const own = typed.analyses.find(isPreposition);
  const noun = nounAfter(expected);
  if (!own || !noun) return undefined;

  const right = `Here it is ${spellRun(expected, noun, context.sentence)}.`;
  const pair = describePair(expected);
  if (pair) {
    const rule = `You used ${own.value}, but this verb has a preposition of its own: ${pair}.`;
    return mistake('word-choice', say(rule, right));
  }

  const isMoving = clauseOf(expected, context.sentence).some(
    it => isMotion(it) || isOf(it, 'going'),
  );
  const isGoal =
    isOf(expected, 'up-to') &&
    caseOf(noun) === 'gen' &&
    isOf(typed, 'in', 'on') &&
    (isMoving || isTime(noun) || isOf(noun, 'day'));
  const contrast = contrastOf(typed, expected);
  const isAlike = !contrast && isOf(typed, 'in', 'on') && isOf(expected, 'in', 'on');
  const text = say(
    isAlike
      ? `Some words go with на and others with в or у, and it is best to learn each with its own.`
      : `You used ${withMeaning(own.value, own)}, but this needs ${introduce([expected])}.`,
    contrast,
    isGoal && 'До is the word for going to a place or up to a time.',
    isOf(typed, 'up-to') && whereOrWhereTo(noun, context),
    right,
  );
  return mistake('word-choice', text);
};

/** The -ся of a verb left off, or added. */
export const wrongReflexive: Check = (typed, expected, { sentence }) => {
  const bare = (key: string) => key.replace(/(?:ть)?ся$|сь$/, '').replace(/ть$/, '');
  const isEitherVerb = [typed, expected].some(token => can(token, isVerb));
  if (!isEitherVerb || bare(typed.key) !== bare(expected.key)) return undefined;
  const [has, needs] = [typed, expected].map(({ key }) => /с[яь]$/.test(key));
  if (has === needs) return undefined;
  const object = sentence.find(
    token => token.role?.name === 'object' && token.role.by === expected && caseOf(token) === 'acc',
  );
  const own = typed.analyses.find(isVerb);
  const rule = needs ? 'This verb keeps -ся at the end of every form' : 'This verb has no -ся here';
  const text = say(
    own
      ? `With -ся and without it, these are two verbs. You used ${withMeaning(own.value, own)}, but here you need ${introduce([expected])}.`
      : `${rule}: ${spell(expected)}.`,
    has &&
      object &&
      `A verb with -ся takes no direct object, and here there is one: ${spell(object)}.`,
  );
  return mistake('word-choice', text);
};

const namesTime = (token: Token | undefined): boolean =>
  isOrdinal(token) &&
  (token.role?.name === 'date' ||
    isOf(token.role?.by, 'period') ||
    (token.role?.name === 'preposition' && must(token, it => it.gender === 'f')));

/** З ніки́м for ні з ким. */
export function unsplitNegative(
  { typed, expected }: Difference,
  { sentence }: Context,
): Mistake | undefined {
  const [first, last] = expected;
  if (first?.key !== NO || !last || typed[0]?.key !== NO + last.key || !last.role?.by)
    return undefined;
  const rule = `A preposition goes inside this word, and the three are written apart: ${spellRun(first, last, sentence)}.`;
  return mistake('word-order', rule);
}

function describeTyped(typed: Token[], wanted: Analysis | undefined): string {
  const [first] = typed;
  const isPhrase = first?.phrase?.tokens.length === typed.length;
  const analyses = isPhrase ? first.phrase?.analyses : typed.length === 1 ? first?.analyses : [];
  const alike = analyses?.filter(({ lexeme }) => lexeme.pos === wanted?.lexeme.pos) ?? [];
  const own =
    alike.find(it => wanted && isModifier(it) === isModifier(wanted)) ??
    alike[0] ??
    analyses?.find(it => wanted && isUninflected(it) && isUninflected(wanted)) ??
    analyses?.[0];
  if (own) return withMeaning(own.value, own);
  return quote(typed.map(({ text }) => text).join(' '));
}

/** The plain comparison, for when nothing more is certain. */
export function otherWord({ typed, expected }: Difference, { answer }: Context): Mistake {
  const [own, wanted] = [typed[0], expected[0]];
  if (own && /^\d+$/.test(own.key)) {
    return mistake('word-choice', `Write the number out in words: ${spellAll(expected)}.`);
  }
  if (isOf(wanted, 'absence') && answer.some(({ key }) => key === NOT)) {
    const rule = `${quote('There is no')} and ${quote('do not have')} are one word, ${spellAll(expected)}, which takes the place of є.`;
    return mistake('word-choice', rule);
  }

  const analysis = wanted?.analyses[0];
  const contrast = contrastOf(own, wanted);
  if (contrast) return mistake('word-choice', `${contrast} Here it is ${spellAll(expected)}.`);
  const isSynonym = analysis && typed.length === 1 && can(own, it => shareMeaning(it, analysis));
  const isAdverb = analysis?.lexeme.pos === 'adverb' && can(own, isModifier);
  const isAdjective = can(wanted, isModifier) && can(own, ({ lexeme }) => lexeme.pos === 'adverb');
  const isRelated = own?.key.slice(0, 4) === wanted?.key.slice(0, 4);
  const text = say(
    `You used ${describeTyped(typed, analysis)}, but ${isSynonym ? 'this exercise expects' : 'here you need'} ${introduce(expected)}.`,
    can(own, isCardinal) &&
      namesTime(wanted) &&
      `A date, a year or an hour is named by its ordinal, as in ${quote('the fifth')}.`,
    isOrdinal(own) && wanted?.role?.name === 'unchanged' && reasonFor(wanted),
    isRelated && isAdverb && 'It describes no noun here, so it has the ending that never changes.',
    isRelated && isAdjective && 'It describes a noun here, so its ending must match that noun.',
  );
  return mistake('word-choice', text);
}
