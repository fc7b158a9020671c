import { agreesWith, type Analysis, isCase, isNoun, isPersonal } from '../dictionary/analysis';
import { assign, assignCase, canBe, type Group, isBare } from './groups';
import { readComplement } from './objects';
import { can, narrow, type Token } from './token';
import { isAction, nearest } from './verbs';

/** An adjective with no noun after it describes the subject: Ка́ва холо́дна, Чия́ це су́мка? */
function readPredicate(group: Group, clause: Token[]): void {
  const month = clause[clause.indexOf(group.head) + 1];
  const isDay = month?.role?.name === 'date' && !clause.some(isAction);
  if (isDay && assignCase(group, { name: 'date' }, ['nom'])) return;
  if (!canBe(group, 'nom') && readComplement(group, clause)) return;
  const describes = (own: Analysis, it: Analysis) => own.case === 'nom' && agreesWith(own, it);
  const subjects = clause.filter(
    token =>
      ['naming', 'subject', 'possession'].includes(token.role?.name ?? '') &&
      can(
        token,
        it => (isNoun(it) || isPersonal(it)) && can(group.head, own => describes(own, it)),
      ),
  );
  const by = nearest(subjects, group.head);
  if (by) assign(group, { name: 'agrees', by }, own => can(by, it => describes(own, it)));
  else if (!clause.some(isAction)) narrow(group.head, isCase('nom'));
}

export function readPredicates(clause: Token[], groups: Group[]): void {
  for (const group of groups) if (!group.head.role && isBare(group)) readPredicate(group, clause);
}
