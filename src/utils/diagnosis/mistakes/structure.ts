import { isCardinal, isModifier, isPreposition } from '../dictionary/analysis';
import { degreesOf } from '../sentence/comparisons';
import {
  can,
  clauseOf,
  isOf,
  mayMeanThat,
  must,
  nounAfter,
  type RoleName,
  type Token,
} from '../sentence/token';
import { isAction, isFutureHelper } from '../sentence/verbs';
import { NOT, THERE_IS } from '../spellings';
import { reasonFor } from '../wording/reasons';
import {
  describePair,
  introduce,
  quote,
  say,
  spell,
  spellAll,
  spellRun,
  spellTyped,
} from '../wording/words';
import { isThan, THAN } from './degrees';
import { type Context, type Mistake, mistake } from './mistake';

function whyNeeded(word: Token, { sentence }: Context): string | undefined {
  if (isThan(word)) return THAN;
  if (isOf(word, 'would'))
    return `Without it the past form of the verb does not mean ${quote('would')}.`;
  if (word.role?.name === 'impersonal') return reasonFor(word);
  if (isOf(word, 'let')) return 'It is what makes this a wish or a command.';
  if (word.refersTo || mayMeanThat(word))
    return `English often drops ${quote('that')} between two clauses, but Ukrainian keeps the word that joins them.`;
  const noun = nounAfter(word);
  if (noun?.role?.name === 'owner') return reasonFor(noun);
  if (noun && word.pair) {
    return `${describePair(word)}, so it is ${spellRun(word, noun, sentence)}.`;
  }
  if (noun) return `Ukrainian needs it here: ${spellRun(word, noun, sentence)}.`;
  if (word.key === NOT) {
    const other = clauseOf(word, sentence).find(token => isOf(token, 'negative'));
    return other
      ? `Ukrainian keeps не before the verb even with ${spell(other)}.`
      : 'Without it the sentence says the opposite.';
  }
  if (word.key === THERE_IS || !isOf(word, 'be')) return undefined;
  if (isFutureHelper(word)) return 'It is what puts the sentence in the future.';
  return can(word, ({ tense }) => tense === 'past')
    ? `Ukrainian leaves out ${quote('is')}, but not ${quote('was')}.`
    : undefined;
}

export function missingWords(words: Token[], context: Context): Mistake {
  const [first] = words;

  const why = first && words.length === 1 && !first.phrase && whyNeeded(first, context);

  const text = say(`You left out ${why && first?.pair ? spell(first) : introduce(words)}.`, why);
  return mistake('missing-word', text);
}

/** The roles that a case shows with no preposition. */
const BARE_ROLES: RoleName[] = [
  'object',
  'means',
  'time',
  'date',
  'duration',
  'liker',
  'complement',
];

function whyUnwanted(word: Token, context: Context): string | undefined {
  const { answer, sentence } = context;
  const next = answer[answer.indexOf(word) + 1];
  const person = sentence.find(({ role }) => role?.name === 'age');
  if (person && (word.key === THERE_IS || isOf(word, 'have'))) {
    return `Ukrainian gives an age with no verb at all.`;
  }
  if (word.key === THERE_IS && !sentence.some(({ role }) => role?.name === 'owner')) {
    return sentence.some(isAction)
      ? `One verb is enough: Ukrainian has no ${quote('am')} or ${quote('is')} to go with it.`
      : `In the present, Ukrainian usually leaves out ${quote('am')}, ${quote('is')} and ${quote('are')}.`;
  }
  if (word.key === NOT && !sentence.some(({ key }) => /^н[еі]/.test(key))) {
    return 'With it the sentence says the opposite.';
  }
  if (isOf(word, 'would')) {
    const unreal = clauseOf(word, answer).find(token => isOf(token, 'if-unreal', 'so-that'));
    if (unreal) return `${spellTyped(unreal)} already has it built in.`;
    const isReal = clauseOf(word, answer).some(token =>
      must(token, it => it.tense === 'pres' || it.tense === 'fut'),
    );
    return isReal
      ? `It means ${quote('would')}, and does not go with a verb in the present or future.`
      : undefined;
  }
  const isPast = (token: Token | undefined) => must(token, it => it.tense === 'past');
  if (isOf(word, 'be') && isPast(word) && next && isAction(next) && isPast(next)) {
    return `One verb is enough: ${spellTyped(next)} is in the past by itself.`;
  }
  const following = sentence.find(
    token =>
      next &&
      (token.key === next.key || can(token, it => can(next, own => own.lexeme === it.lexeme))),
  );
  const degree =
    sentence.find(token => context.missed.has(token) && !degreesOf(token).includes('plain')) ??
    following;
  if (isOf(word, 'more') && degree && !degreesOf(degree).includes('plain')) {
    return `${spell(degree)} compares by itself.`;
  }
  if (isOf(word, 'as') && sentence.some(({ role }) => role?.name === 'complement')) {
    return `The instrumental says ${quote('as')} by itself.`;
  }
  if (!following || !must(word, isPreposition)) return undefined;
  const head = following.role?.name === 'agrees' ? following.role.by : following;
  const isBare = BARE_ROLES.some(name => head?.role?.name === name);
  if (head?.role?.name === 'of') return `The genitive says ${quote('of')} by itself.`;
  const lead = sentence[sentence.indexOf(following) - 1];
  if (lead?.object && !context.missed.has(lead))
    return `${spell(lead)} needs no second preposition.`;
  if (isBare) return `${spell(following)} needs no preposition before it here.`;
  const isSpan =
    isOf(following.counted, 'span') &&
    !sentence.some(token => nounAfter(token) === following.counted);
  return isSpan ? 'This length of time needs no preposition.' : undefined;
}

export function extraWords(words: Token[], context: Context): Mistake {
  const [first] = words;
  if (words.every(({ key }) => !/[\p{L}\p{N}]/u.test(key))) {
    return mistake('extra-word', 'Leave out emoji and other symbols: only words count.');
  }
  const isRepeated =
    words.length === 1 &&
    !isOf(first, 'would') &&
    context.answer.some(t => t !== first && t.key === first?.key);
  const isKnown = words.every(({ analyses }) => analyses.length > 0);
  const written = isKnown
    ? words.map(spellTyped).join(' ')
    : quote(words.map(({ text }) => text).join(' '));
  const text = say(
    isRepeated ? `You have ${written} once too often.` : `Leave out ${written}.`,
    first &&
      words.length === 1 &&
      !isRepeated &&
      (whyUnwanted(first, context) ?? 'This sentence does not need it.'),
  );
  return mistake('extra-word', text);
}

/** The word that should follow one that is tied to it, and the rule that ties them. */
function ruleOfOrder(word: Token, next: Token): string | undefined {
  if (word.key === NOT) return 'Не stands right before the word that it denies';
  if (word.phrase && word.phrase === next.phrase) return 'A set phrase keeps its order';
  if (must(word, isPreposition)) return `${spell(word)} stands before the words that it belongs to`;
  if (must(word, isCardinal) && must(next, isCardinal))
    return 'A number is said from its biggest part down';
  if (word.role?.name === 'date' && next.role?.name === 'date')
    return 'In a date the day stands before the month';
  if (next.sense === 'ago')
    return `${spell(next)} (${quote('ago')}) usually follows the length of time`;
  if (isOf(word, 'very')) return 'Ду́же stands before the word that it strengthens';
  if (next.role?.name === 'count' && next.role.by === word)
    return 'A number stands before what it counts';
  if (word.role?.by === next && must(word, isModifier))
    return 'A word that describes a noun usually stands before it';
  return undefined;
}

/** `places` gives where in the answer each word of the right sentence stands. */
export function wrongOrder(
  places: ReadonlyMap<Token, number>,
  { answer, sentence }: Context,
): Mistake {
  const rules = sentence.flatMap((word, index) => {
    const next = sentence[index + 1];
    const [here, there] = [places.get(word), next && places.get(next)];
    const isParted = next && here !== undefined && there !== undefined && there !== here + 1;
    const rule = isParted && next.clause === word.clause && ruleOfOrder(word, next);
    return rule ? `${rule}: ${spellAll([word, next])}.` : [];
  });
  const [first] = sentence;
  const isQuestion = isOf(first, 'question');
  const opener =
    first && isQuestion && places.get(first) !== 0 && `${spell(first)} usually opens its sentence.`;
  const would = answer.find(token => isOf(token, 'would') && !token.isJoined);
  const leaning =
    would &&
    `${spellTyped(would)} (${quote('would')}) leans on the word before it, so it never comes first: ${spellAll(sentence)}.`;
  const fallback = `This exercise expects ${spellAll(sentence)}.`;
  return mistake(
    'word-order',
    say('The order of the words is different.', leaning ?? rules[0] ?? (opener || fallback)),
  );
}
