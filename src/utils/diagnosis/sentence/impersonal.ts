import { isNominal } from '../dictionary/analysis';
import type { Group } from './groups';
import { can, isOf, narrow, type Token } from './token';
import { canDo, isItWas, isVerbToken } from './verbs';

/** Settles the було́ or бу́де that only gives a tense to тре́ба, мо́жна or хо́лодно. */
export function readImpersonal(clause: Token[], groups: Group[]): void {
  const verb = clause.find(token => isVerbToken(token) && can(token, isItWas));
  if (!verb) return;
  const hasSubject = groups.some(
    ({ head }) => !head.role && can(head, it => can(verb, form => canDo(it, form))),
  );
  const isFeeling = (token: Token) => isOf(token, 'feeling') && !can(token, isNominal);
  const by =
    clause.find(token => isOf(token, 'modal')) ?? (hasSubject ? undefined : clause.find(isFeeling));
  if (by && narrow(verb, isItWas)) verb.role = { name: 'impersonal', by };
}
