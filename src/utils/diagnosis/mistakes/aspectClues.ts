import type { Lexeme } from '../../course/word';
import { clauseOf, isOf, must, nounAfter, type Token } from '../sentence/token';
import { mayBeVerb } from '../sentence/verbs';
import { NOT } from '../spellings';
import { introduce, spell, spellAll } from '../wording/words';

export type Aspect = NonNullable<Lexeme['aspect']>;

/** Щодня́, or ко́жного дня. */
export function whyRepeated(clause: Token[]): string | undefined {
  const word = clause.find(token => isOf(token, 'habit'));
  const each = clause.find(token => isOf(token, 'each') && isOf(token.role?.by, 'period', 'day'));
  const clue = word ? introduce([word]) : each?.role?.by && spellAll([each, each.role.by]);
  return clue && `${clue} shows that it happens more than once.`;
}

function whyImperfective(verb: Token, clause: Token[], sentence: Token[]): string | undefined {
  const phase = verb.role?.name === 'infinitive' && isOf(verb.role.by, 'phase') && verb.role.by;
  if (phase) return `Only an imperfective can follow ${introduce([phase])}.`;
  const isOrder = must(verb, it => it.tense === 'imp');
  if (isOrder && isDenied(verb, clause))
    return 'A command not to do something usually takes the imperfective.';
  const isLong = clause.some(
    token =>
      isOf(token, 'long') ||
      token.role?.name === 'duration' ||
      (isOf(token.counted, 'span') && isUngoverned(token, clause)),
  );
  const clue =
    whyRepeated(clause) ?? (isLong ? 'The sentence says how long it goes on.' : undefined);
  if (clue) return clue;
  // An invitation is short: Сіда́йте, Бері́ть варе́ники.
  const isShort = clause.filter(token => !token.phrase).length < 3;
  if (isOrder && isShort)
    return 'In a command, the imperfective is also the way to invite someone.';
  // Beside another verb, it is more often what was going on at the time.
  const isAlone = !sentence.some(
    token => token !== verb && (mayBeVerb(token) || isOf(token, 'when')),
  );
  return must(verb, it => it.tense === 'past') && isAlone
    ? 'In the past, the imperfective also just says that something took place, whatever came of it.'
    : undefined;
}

const isDenied = (verb: Token, clause: Token[]): boolean =>
  clause[clause.indexOf(verb) - 1]?.key === NOT;

/** Дві годи́ни by itself, and not за дві годи́ни or дві годи́ни тому́. */
const isUngoverned = ({ counted }: Token, clause: Token[]): boolean =>
  !clause.some(token => nounAfter(token) === counted || token.sense === 'ago');

function whyPerfective(verb: Token, clause: Token[]): string | undefined {
  const limit = clause.find(
    token => isOf(token, 'within') && !token.pair && isOf(nounAfter(token), 'span'),
  );
  if (limit) return `Here ${spell(limit)} says how long it takes to finish.`;
  if (!must(verb, it => it.tense === 'imp')) return undefined;
  return isDenied(verb, clause)
    ? 'After не, a perfective command warns against doing something by accident.'
    : 'A request to get one thing done takes the perfective.';
}

/** What in a verb's clause calls for its aspect, where anything does. */
export const whyAspect = (verb: Token, needed: Aspect, sentence: Token[]): string | undefined =>
  (needed === 'perfective' ? whyPerfective : whyImperfective)(
    verb,
    clauseOf(verb, sentence),
    sentence,
  );
