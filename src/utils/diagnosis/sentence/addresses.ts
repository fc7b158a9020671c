import { type Analysis, isCase, isModifier, isNoun } from '../dictionary/analysis';
import { assign, type Group } from './groups';
import { can, must, narrow, type Token } from './token';

function readAddress(group: Group, clause: Token[]): void {
  const { head } = group;
  const isAlone = clause.every(token => can(token, it => isNoun(it) || isModifier(it)));
  const isCalled = must(head, isCase('voc')) || (isAlone && !can(head, isCase('nom')));
  const fits = (analysis: Analysis) => analysis.case === 'voc' && analysis.animacy === 'anim';
  if (!isCalled || !assign(group, { name: 'address' }, fits)) {
    narrow(head, analysis => analysis.case !== 'voc');
  }
}

export function readAddresses(clause: Token[], groups: Group[]): void {
  for (const group of groups) if (!group.head.role) readAddress(group, clause);
}
