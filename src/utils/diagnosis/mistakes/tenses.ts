import type { WordClass } from '../../course/wordClasses';
import { certain, type Tense } from '../dictionary/analysis';
import { isUnknown } from '../sentence/comparisons';
import { can, clauseOf, isOf, mayMeanThat, must, type Token, wordsBefore } from '../sentence/token';
import { isFiniteToken, isItWas, mayBeVerb } from '../sentence/verbs';
import { NOT } from '../spellings';
import { TENSE_NAMES } from '../wording/forms';
import { reasonFor } from '../wording/reasons';
import { introduce, quote, say, spell, spellAll } from '../wording/words';
import { type Context, type Difference, type Mistake, mistake } from './mistake';

const TIME_WORDS: Partial<Record<Tense, WordClass>> = {
  past: 'past-time',
  fut: 'future-time',
  pres: 'present-time',
};

const NEEDS: Record<Tense, string> = {
  inf: 'Here the verb stays in its dictionary form.',
  pres: 'This sentence is in the present.',
  past: 'This sentence is about the past.',
  fut: 'This sentence is about the future.',
  imp: 'This sentence asks or tells someone to do something, which takes the command form.',
};

/** The small words after which a verb's form says nothing of when. */
function whyMood(tense: Tense, clause: Token[]): string | undefined {
  const find = (name: WordClass) => clause.find(token => isOf(token, name));
  const [unreal, would, purpose, wish] = [
    find('if-unreal'),
    find('would'),
    find('so-that'),
    find('let'),
  ];
  if (tense === 'past' && unreal) {
    return `${spell(unreal)} brings in something that is only imagined, and the verb after it takes its past form, whatever time is meant.`;
  }
  if (tense === 'past' && would) {
    return `With ${spell(would)} (${quote('would')}) the verb takes its past form, whatever time is meant.`;
  }
  if (tense === 'past' && purpose) {
    return `${spell(purpose)} brings in a wish or a purpose. When the verb after it has its own subject, said or unsaid, it takes its past form, whatever time is meant.`;
  }
  if (tense === 'inf' && purpose) {
    return `After ${spell(purpose)} (${quote('in order to')}), a verb with no subject of its own stays in its dictionary form.`;
  }
  const isOrdinary = tense === 'pres' || tense === 'fut';
  return isOrdinary && wish
    ? `${spell(wish)} (${quote('let')} or ${quote('may')}) makes a wish or a command from the ordinary present or future, so the verb keeps that form.`
    : undefined;
}

/** The clauses in which English would have another tense. */
function whyInClause(tense: Tense, [first]: Token[], sentence: Token[]): string | undefined {
  if (!first || (tense !== 'pres' && tense !== 'fut')) return undefined;
  const isReport = wordsBefore(first, sentence).some(
    token => isOf(token, 'telling') && must(token, it => it.tense === 'past'),
  );
  if (isReport && (mayMeanThat(first) || isOf(first, 'question'))) {
    return `What someone said or thought keeps the tense that it had at the time, here the ${TENSE_NAMES[tense]}. English moves it back, but Ukrainian does not.`;
  }
  const isCondition =
    isOf(first, 'if-real', 'when') && sentence.some(it => it.clause !== first.clause);
  return isCondition && tense === 'fut'
    ? `After ${spell(first)}, what is still to come is in the future, even where English has the present.`
    : undefined;
}

export function whyTense(expected: Token, { sentence }: Context): string | undefined {
  const isOrdinary = must(expected, it => it.tense === 'pres' || it.tense === 'fut');
  const tense =
    certain(expected.analyses, 'tense') ?? (isOrdinary && isUnknown(expected) ? 'pres' : undefined);
  if (!tense) return undefined;
  const clause = clauseOf(expected, sentence);
  if (expected.role?.name === 'phrase' || expected.role?.name === 'infinitive')
    return reasonFor(expected);
  const mood = whyMood(
    tense,
    clause.filter(it => it.start < expected.start || isOf(it, 'would')),
  );
  // A perfective's future looks like a present, so a guess cannot tell them apart.
  const isInDoubt = isUnknown(expected) && isOrdinary;
  if (mood || isInDoubt) return mood;

  const timeWord = TIME_WORDS[tense];
  const time = timeWord && clause.find(token => isOf(token, timeWord));
  const noun = time?.role?.name === 'agrees' ? time.role.by : undefined;
  const when = time && introduce(noun && noun.start > time.start ? [time, noun] : [time]);
  const reason =
    whyInClause(tense, clause, sentence) ??
    (when && `${when} puts this in the ${TENSE_NAMES[tense]}.`);
  // Another verb may be in another tense, or share a б with this one.
  const isAlone = !sentence.some(
    it =>
      (it !== expected && (it.analyses.length > 0 ? isFiniteToken(it) : mayBeVerb(it))) ||
      isOf(it, 'would', 'if-unreal'),
  );
  return (
    reason ??
    (isAlone || tense === 'inf'
      ? NEEDS[tense]
      : `Here the verb needs its ${TENSE_NAMES[tense]} form.`)
  );
}

/** Нема́є for не було́ or не бу́де. */
export function absenceInTense({ typed, expected }: Difference): Mistake | undefined {
  const [first, verb] = expected;
  const isOther = first?.key === NOT && can(verb, isItWas) && expected.length === 2;
  if (!isOther || typed.length !== 1 || !isOf(typed[0], 'absence')) return undefined;
  const rule = 'Нема́є is only for the present. Its past is не було́, and its future не бу́де.';
  return mistake('tense', say(rule, `Here it is ${spellAll(expected)}.`));
}
