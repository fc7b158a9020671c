import type { Case } from '../../course/word';
import { isCardinal, isNoun, isPersonal } from '../dictionary/analysis';
import { NOT } from '../spellings';
import { assign, assignCase, canBe, type Group } from './groups';
import { casesAfter } from './neighbours';
import { can, isOf, must, type Token } from './token';
import { isVerbToken, nearest } from './verbs';

export const readMeans = (group: Group): boolean =>
  isOf(group.head, 'means') &&
  assign(group, { name: 'means' }, analysis => analysis.case === 'ins');

/** After не an object may be accusative or genitive, and some spellings could be either. */
function readNegated(group: Group, by: Token): boolean {
  if (!canBe(group, 'acc')) return assignCase(group, { name: 'negated', by }, ['gen']);
  const isIn = (name: Case, number: string) =>
    can(group.head, analysis => analysis.case === name && analysis.number === number);
  return isIn('gen', 'sg') && isIn('acc', 'pl') && !isIn('acc', 'sg');
}

/** Gives a group to the nearest verb that takes its case. */
export function readObject(group: Group, clause: Token[]): boolean {
  const verbs = clause.filter(token => isVerbToken(token) && casesAfter(token).length > 0);
  const by = nearest(verbs, group.head);
  if (!by || must(group.head, isCardinal)) return false;
  if (isOf(by, 'pleasing')) return assignCase(group, { name: 'liker', by }, ['dat']);

  const isTaken = (name: Case) =>
    clause.some(
      token =>
        token.role?.name === 'object' &&
        token.role.by === by &&
        must(token, it => it.case === name),
    );
  const cases = casesAfter(by).filter(name => !isTaken(name));
  const role = { name: 'object', by } as const;
  const isPerson = must(group.head, it => isPersonal(it) || (isNoun(it) && it.animacy === 'anim'));
  const isNegated = clause.some(({ key }) => key === NOT) && cases.includes('acc');
  return (
    (isPerson && cases.includes('dat') && assignCase(group, role, ['dat'])) ||
    (isNegated && readNegated(group, by)) ||
    assignCase(
      group,
      role,
      cases.filter(name => isPerson || name !== 'dat' || cases.length === 1),
    )
  );
}
