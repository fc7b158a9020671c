import { type Analysis, isCardinal, isCase, isNoun, isPersonal } from '../dictionary/analysis';
import { WHAT_OR_THAT } from '../spellings';
import { assign, canBe, type Group, isBare, isThing } from './groups';
import { casesAfter } from './neighbours';
import { can, isOf, must, narrow, type Token } from './token';
import { canDo, isFiniteToken, isVerbToken, nearest } from './verbs';

const takesObject = (verb: Token | undefined): boolean =>
  casesAfter(verb).includes('acc') && !isOf(verb, 'costing');

/** По́суд in поми́в по́суд і ліг: it follows another verb, whose object it can be. */
function belongsToOther(group: Group, verb: Token, clause: Token[]): boolean {
  const earlier = clause.slice(0, clause.indexOf(group.head));
  const other = earlier.filter(token => isVerbToken(token) || isOf(token, 'linking')).at(-1);
  return other !== verb && takesObject(other) && canBe(group, 'acc');
}

/** A word that can only be nominative wins. One that could be the object must stand before the verb. */
function findSubject(verb: Token, fitting: Group[], hasOtherNoun: boolean): Group | undefined {
  const sure = fitting.filter(({ head }) => must(head, isCase('nom')));
  // The subject may be left unsaid: лист, яки́й отри́мав.
  const isLikelierObject = (group: Group) =>
    group.head.key === WHAT_OR_THAT || (group.head.refersTo && isThing(group) && !hasOtherNoun);
  const likely = fitting.filter(
    group => !takesObject(verb) || (group.head.start < verb.start && !isLikelierObject(group)),
  );
  const rivals = sure.length > 0 ? sure : likely;
  const named = rivals.filter(({ head }) => can(head, it => isNoun(it) || isPersonal(it)));
  const heads = (named.length > 0 ? named : rivals).map(({ head }) => head);
  return rivals.find(({ head }) => head === nearest(heads, verb));
}

function readSubject(verb: Token, clause: Token[], groups: Group[]): void {
  const agrees = (subject: Analysis) => can(verb, analysis => canDo(subject, analysis));
  const isOrder = must(verb, analysis => analysis.tense === 'imp');
  const fitting = groups.filter(
    ({ head }) =>
      (head.role?.name ?? 'subject') === 'subject' &&
      can(head, agrees) &&
      !must(head, isCardinal) &&
      !isOf(head, 'occasion') &&
      (!isOrder || can(head, isPersonal)),
  );
  const subject = findSubject(
    verb,
    fitting.filter(group => !isBare(group) && !belongsToOther(group, verb, clause)),
    groups.filter(({ head }) => !head.role).length > 1,
  );
  if (!subject) return;

  const name = isOf(verb, 'pleasing') ? 'liked' : 'subject';
  assign(subject, subject.head.role ?? { name, by: verb }, agrees);
  narrow(verb, analysis => can(subject.head, it => canDo(it, analysis)));
  verb.role = { name: 'doer', by: subject.head };
}

export function readSubjects(clause: Token[], groups: Group[]): void {
  for (const verb of clause.filter(isFiniteToken))
    if (verb.role?.name !== 'impersonal') readSubject(verb, clause, groups);
}
