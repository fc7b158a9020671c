import {
  agreesWith,
  type Analysis,
  isCase,
  isFinite,
  isModifier,
  isNominal,
  isNoun,
  isPersonal,
  isUninflected,
  isVerb,
} from '../dictionary/analysis';
import { casesAfter } from './neighbours';
import { can, isOf, must, type Token } from './token';
import { canDo, isVerbToken, takesInfinitive } from './verbs';

const isObject = (token: Token): boolean =>
  can(
    token,
    it => isNoun(it) && (it.case === 'acc' || (it.case === 'gen' && it.number === 'sg')),
  ) && !can(token, it => it.case === 'nom');

const completes = (token: Token): boolean =>
  must(token, it => it.tense === 'inf') || isObject(token);

/** Живу́ is otherwise only an adjective, and in Я живу́ тут no word agrees with that. */
const describesNothing = (token: Token, others: Token[]): boolean =>
  must(
    token,
    own =>
      isVerb(own) ||
      (own.lexeme.pos === 'adjective' &&
        !others.some(other =>
          can(other, it => (isNoun(it) || isPersonal(it)) && agreesWith(own, it)),
        )),
  );

/** As in мрі́ю про мо́ре: the preposition after it is the one that the verb is learned with. */
const hasOwnPreposition = (token: Token, after: Token | undefined): boolean =>
  can(token, ({ lexeme: { prepositions = [] } }) =>
    prepositions.some(row => can(after, it => it.lexeme.id === row.prepositionId)),
  );

const hasSubjectIn = (token: Token, others: Token[]): boolean =>
  others.some(other =>
    can(other, it => isNominal(it) && !isModifier(it) && can(token, verb => canDo(it, verb))),
  );

/** Whether what stands around it would do for a verb, as in Ма́ма ми́ла по́суд. */
export function couldBeVerb(token: Token, clause: Token[]): boolean {
  const at = clause.indexOf(token);
  const [before, after] = [clause.slice(0, at), clause.slice(at + 1)];
  if (clause.some(isVerbToken) || !can(token, isVerb)) return false;
  // An offer: Да́ти ще шмато́к?
  if (!can(token, isFinite))
    return at === 0 && after.some(other => can(other, it => isNoun(it) && it.case === 'acc'));
  const isCompleted =
    after[0]?.analyses.length === 0 ||
    (casesAfter(token).includes('acc') && can(after[0], isCase('acc')));
  const needsNoSubject = can(token, it => isFinite(it) && !!it.person && it.person !== '3');
  return isCompleted && (needsNoSubject || hasSubjectIn(token, before));
}

/** As in живу́ й працю́ю: two verbs of one form, with only "and" between them. */
function isPairedWith(token: Token, verb: Token, clause: Token[]): boolean {
  const places = [token, verb].map(each => clause.indexOf(each));
  const between = clause.slice(Math.min(...places) + 1, Math.max(...places));
  const features = ['tense', 'person', 'number', 'gender'] as const;
  return (
    between.length === 1 &&
    isOf(between[0], 'linking') &&
    can(token, own => can(verb, it => features.every(name => own[name] === it[name])))
  );
}

/** Whether the clause shows that a spelling which could be several words is the verb. */
export function fitsAsVerb(token: Token, clause: Token[]): boolean {
  const others = clause.filter(other => other !== token);
  if (!can(token, isFinite)) {
    const isOffer =
      token === clause[0] && !can(token, it => it.case === 'nom' && it.number === 'sg');
    return others.some(other => takesInfinitive(other) || (isOffer && isObject(other)));
  }
  const rival = others.find(other => must(other, isVerb) && can(other, isFinite));
  if (rival) return isPairedWith(token, rival, clause);

  if (describesNothing(token, others)) return true;
  // Ма́ло and зрозумі́ло are past forms only between a neuter subject and what completes them.
  const at = clause.indexOf(token);
  const isAdverbToo = can(token, isUninflected) && can(token, it => it.tense === 'past');
  if (isAdverbToo) return hasSubjectIn(token, others) && clause.slice(at + 1).some(completes);
  if (at === 0 && hasOwnPreposition(token, clause[1])) return true;

  const agrees = (subject: Analysis) => can(token, verb => canDo(subject, verb));
  const subject = others.find(other => must(other, it => isPersonal(it) && it.case === 'nom'));
  const isCompleted = others.some(completes);
  if (subject) return can(subject, agrees) && (isCompleted || !can(token, isModifier));
  if (others.some(other => must(other, isUninflected) && takesInfinitive(other))) return false;
  return isCompleted;
}
