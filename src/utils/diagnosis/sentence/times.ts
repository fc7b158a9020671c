import { isModifier, isPreposition } from '../dictionary/analysis';
import { assignCase, type Group } from './groups';
import { can, isOf, must, type Token } from './token';
import { isAction } from './verbs';

export const isTime = (token: Token): boolean => isOf(token, 'month', 'period');

const isOrdinal = (token: Token | undefined): token is Token =>
  must(token, analysis => analysis.lexeme.pos === 'numeral' && isModifier(analysis));

/** Settles the groups that say when: пе́ршого тра́вня, мину́лого ро́ку, ці́лий день. */
export function readTimes(clause: Token[], groups: Group[]): void {
  for (const group of groups.filter(({ head }) => isTime(head))) {
    const { head, modifiers, before } = group;
    const last = modifiers.at(-1);
    if (isOf(head, 'month') && isOrdinal(last) && can(head, analysis => analysis.case === 'gen')) {
      assignCase(group, { name: 'date' }, ['gen']);
      last.role = { name: 'date' };
    } else if (!last && isOrdinal(before)) {
      assignCase(group, { name: isOf(head, 'month') ? 'date' : 'of', by: before }, ['gen']);
    } else if (!must(before, isPreposition)) {
      const isWhen = isOf(last, 'which-time') && assignCase(group, { name: 'time' }, ['gen']);
      const isSpan = isOf(last, 'whole-time') && (clause.some(isAction) || !isOf(last, 'each'));
      if (!isWhen && isSpan) assignCase(group, { name: 'duration' }, ['acc']);
    }
  }
}
