import {
  type Analysis,
  inClass,
  isCase,
  isNoun,
  isPersonal,
  isPreposition,
} from '../dictionary/analysis';
import { NOT } from '../spellings';
import { casesAfter } from './neighbours';
import { can, isOf, must, narrow, prefer, type Token } from './token';
import { mayBeVerb } from './verbs';

const isPossessive = (analysis: Analysis): boolean => inClass(analysis, 'fixed-possessive');

const mayTakeObject = (token: Token): boolean =>
  mayBeVerb(token) ? !isOf(token, 'be') : isOf(token, 'absence', 'feeling', 'question');

/** In Я чита́в його́ годи́ну and Я дав його́ сестрі́, the verb may have no other object. */
function mayBeObject(token: Token, noun: Token, clause: Token[]): boolean {
  const isWanted = clause.some(other => mayBeVerb(other) && casesAfter(other).includes('acc'));
  const isGoverned = must(clause[clause.indexOf(token) - 1], isPreposition);
  const hasObject = clause.some(
    other => other !== token && can(other, isCase('acc')) && !isOf(other, 'span'),
  );
  return (
    isWanted && !isGoverned && !hasObject && !can(noun, isCase('gen')) && !can(noun, isCase('nom'))
  );
}

/** With no verb, it says whose a thing is, unless a verb is understood: Я ба́чу тебе́, а не його́. */
function readVerbless(token: Token, clause: Token[], earlier: Token[]): void {
  const others = [...earlier, ...clause].filter(other => other !== token);
  const isWhose =
    others.some(other => can(other, it => isNoun(it) && it.case === 'nom')) &&
    !others.some(other => mayTakeObject(other) || other.analyses.length === 0);
  (isWhose ? narrow : prefer)(token, isPossessive);
}

/**
 * Tells його́ and її́ as "his" and "her" from "him" and "her". `describesNext` says that the word
 * after it could be what is owned.
 */
export function resolveHisOrHim(
  token: Token,
  describesNext: boolean,
  clause: Token[],
  earlier: Token[],
): void {
  const next = clause[clause.indexOf(token) + 1];
  // These words stand before a possessive, never after one: усі́ його́ дру́зі.
  const opensGroup = isOf(next, 'all', 'each', 'possessive', 'own');
  // In Назива́ють його́ профе́сором, it is the one who is called so.
  const isLabelled = clause.some(other => isOf(other, 'labelling')) && can(next, isCase('ins'));
  if (next && describesNext && !opensGroup && !isLabelled) {
    (mayBeObject(token, next, clause) ? prefer : narrow)(token, isPossessive);
  } else if (clause.some(other => mayTakeObject(other) || other.analyses.length === 0)) {
    narrow(token, isPersonal);
  } else if (clause.some(other => isOf(other, 'be'))) {
    // Його́ не було́ is "he was not there", and Телефо́н був його́ is "the phone was his".
    narrow(token, clause.some(({ key }) => key === NOT) ? isPersonal : isPossessive);
  } else {
    readVerbless(token, clause, earlier);
  }
}
