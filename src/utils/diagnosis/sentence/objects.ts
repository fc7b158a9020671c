import type { Case } from '../../course/word';
import { isCardinal, isCase, isModifier, isNoun, isPersonal } from '../dictionary/analysis';
import { NOT } from '../spellings';
import { isUnknown } from './comparisons';
import { assign, assignCase, canBe, type Group, isThing } from './groups';
import { casesAfter } from './neighbours';
import { isTime } from './times';
import { can, isOf, mayMeanThat, must, type Token } from './token';
import { canDo, isAction, isMotion, mayBeVerb, nearest, takesInfinitive } from './verbs';

const takesOwnInstrumental = (verb: Token): boolean =>
  verb.analyses.length === 0 || (casesAfter(verb).includes('ins') && !isOf(verb, 'paying'));

export const readMeans = (group: Group, clause: Token[]): boolean =>
  isOf(group.head, 'means') &&
  !clause.some(token => mayBeVerb(token) && takesOwnInstrumental(token)) &&
  assign(group, { name: 'means' }, isCase('ins'));

/** Став лі́карем, працю́є вчи́телькою. In був за́йнятий робо́тою the case belongs to the adjective. */
export function readComplement(group: Group, clause: Token[]): boolean {
  const { head, before } = group;
  const by = nearest(clause.filter(mayBeVerb), head);
  const isJob = isOf(by, 'working') && (isUnknown(head) || !isThing(group));
  const isState = isOf(by, 'becoming', 'labelling') && !isTime(head) && !isOf(head, 'self');
  const followsAdjective =
    before &&
    before.role?.name !== 'subject' &&
    (must(before, isModifier) || before.analyses.length === 0);
  if (!isJob && !isState) return false;
  if (followsAdjective && by && by.start < before.start) return false;
  return assign(group, { name: 'complement', by }, isCase('ins'));
}

/** The verb whose object a word would be. Хо́чу hands that job on to its infinitive. */
function findVerbFor(head: Token, clause: Token[]): Token | undefined {
  const isStranger = (token: Token) => token.analyses.length === 0;
  const hasOwnVerb = clause.some(token => isAction(token) && !takesInfinitive(token));
  const verbs = clause.filter(
    token => mayBeVerb(token) && (isStranger(token) ? !hasOwnVerb : casesAfter(token).length > 0),
  );
  const verb = nearest(verbs, head);
  if (!verb || !takesInfinitive(verb) || isOf(verb, 'keeps-object')) return verb;
  const dependent = clause.find(token =>
    isStranger(token)
      ? token === clause[clause.indexOf(verb) + 1] && mayBeVerb(token)
      : token.role?.name === 'infinitive' && token.role.by === verb,
  );
  return dependent ?? verb;
}

/** After не an object may be accusative or genitive, and some spellings could be either. */
function readNegated(group: Group, by: Token): boolean {
  if (!canBe(group, 'acc')) return assignCase(group, { name: 'negated', by }, ['gen']);
  const isIn = (name: Case, number: string) =>
    can(group.head, analysis => analysis.case === name && analysis.number === number);
  return isIn('gen', 'sg') && isIn('acc', 'pl') && !isIn('acc', 'sg');
}

/**
 * A thing after a verb that has no other subject may be that subject. That is likely in a
 * question and after a verb of motion. Elsewhere the subject is more often left unsaid.
 */
function mayBeSubject(group: Group, verb: Token, clause: Token[], earlier: Token[]): boolean {
  const { head } = group;
  const fits = can(head, it => can(verb, own => canDo(it, own)));
  if (verb.role || !fits || head.start < verb.start || !canBe(group, 'acc')) return false;
  // A plural verb often has no subject, as in "they sell", but roads and stairs lead somewhere.
  if (must(verb, it => it.number === 'pl') && !isMotion(verb)) return false;
  const isAsked = clause.some(
    it => it.start < verb.start && isOf(it, 'question') && !mayMeanThat(it),
  );
  const mayLead = isMotion(verb) && must(verb, it => it.person === '3');
  return isAsked || (mayLead && earlier.length === 0);
}

/** Gives a group to the nearest verb that takes its case. */
export function readObject(group: Group, clause: Token[], earlier: Token[]): boolean {
  const by = findVerbFor(group.head, clause);
  const isCountedTime = isTime(group.head) && must(group.modifiers[0], isCardinal);
  if (!by || must(group.head, isCardinal) || isCountedTime) return false;
  // Of a verb that the lexicon lacks, only a plain accusative is surely the object.
  if (by.analyses.length === 0) {
    const isSure = !isUnknown(group.head) && !isTime(group.head) && must(group.head, isCase('acc'));
    return isSure && assignCase(group, { name: 'object', by }, ['acc']);
  }
  if (isOf(by, 'pleasing')) return assignCase(group, { name: 'liker', by }, ['dat']);
  if (mayBeSubject(group, by, clause, earlier)) return false;

  const isTaken = (name: Case) =>
    clause.some(
      token =>
        token.role?.name === 'object' &&
        token.role.by === by &&
        must(token, it => it.case === name),
    );
  const cases = casesAfter(by).filter(name => !isTaken(name));
  const role = { name: 'object', by } as const;
  const isPerson = group.head.refersTo
    ? !isThing(group)
    : must(
        group.head,
        it =>
          isPersonal(it) ||
          (it.lexeme.pos === 'pronoun' && !isModifier(it) && canBe(group, 'dat')) ||
          (isNoun(it) && it.animacy === 'anim'),
      );
  const isNegated = clause.some(({ key }) => key === NOT) && cases.includes('acc');
  return (
    (isPerson && cases.includes('dat') && assignCase(group, role, ['dat'])) ||
    (isNegated && readNegated(group, by)) ||
    assignCase(
      group,
      role,
      cases.filter(name => isPerson || name !== 'dat' || casesAfter(by).length === 1),
    )
  );
}

/** A list of objects goes on past its commas: Я купи́в ка́ву, хліб і сир. */
export function readListed(group: Group, clause: Token[], earlier: Token[]): boolean {
  const { role, analyses = [] } = earlier.at(-1) ?? {};
  const isList = clause.every(
    token => can(token, isNoun) || token.role?.name === 'agrees' || isOf(token, 'linking'),
  );
  const cases = analyses.flatMap(analysis => analysis.case ?? []);
  return isList && role?.name === 'object' && assignCase(group, role, cases);
}
