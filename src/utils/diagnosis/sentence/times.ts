import { isCardinal, isNoun, isPreposition } from '../dictionary/analysis';
import { assignCase, type Group } from './groups';
import { isOrdinal } from './numbers';
import { isOf, must, type Token } from './token';
import { isAction, isMotion, nearest } from './verbs';

export const isTime = (token: Token): boolean => isOf(token, 'month', 'period');

/** Пе́ршого тра́вня, пе́рше тра́вня: the day does not agree with its month, whatever it looks like. */
function readDate(group: Group): boolean {
  const { head, modifiers, before } = group;
  const day = modifiers.at(-1);
  if (isOf(head, 'month') && isOrdinal(day) && assignCase(group, { name: 'date' }, ['gen'])) {
    const isGoverned = before && must(before, isPreposition);
    day.role = isGoverned ? { name: 'preposition', by: before } : { name: 'date' };
    if (isGoverned) before.object = head;
    return true;
  }
  if (day || !isOrdinal(before)) return false;
  assignCase(group, { name: isOf(head, 'month') ? 'date' : 'of', by: before }, ['gen']);
  return true;
}

function readWhen(group: Group, clause: Token[]): void {
  const { head, modifiers, before } = group;
  const [last, next] = [modifiers.at(-1), clause[clause.indexOf(head) + 1]];
  if (next?.isJoined && isOf(next, 'ago')) {
    next.sense = 'ago';
    if (!must(before, isCardinal)) assignCase(group, { name: 'ago', by: next }, ['acc']);
  } else if (isOf(head, 'year') && isOrdinal(last)) {
    // After another noun it may only add "of": кіне́ць пе́ршого ро́ку.
    if (!must(before, isNoun) || isOf(before, 'month'))
      assignCase(group, { name: 'year' }, ['gen']);
  } else {
    const isWhen = isOf(last, 'which-time') && assignCase(group, { name: 'time' }, ['gen']);
    const isSpan = isOf(last, 'whole-time') && (clause.some(isAction) || !isOf(last, 'each'));
    if (!isWhen && isSpan) assignCase(group, { name: 'duration' }, ['acc']);
  }
}

const isWhole = (token: Token): boolean => isOf(token, 'whole-time') && !isOf(token, 'each');

/** Its verb is one that goes on for a time, so it is not that verb's object. */
function isLasting(time: Token, clause: Token[]): boolean {
  const verb = nearest(clause.filter(isAction), time);
  const takesNone = must(
    verb,
    ({ lexeme }) => lexeme.aspect === 'imperfective' && !lexeme.governs?.includes('acc'),
  );
  return takesNone || isOf(verb, 'lasting', 'staying') || (!!verb && isMotion(verb));
}

/** Settles the groups that say when: пе́ршого тра́вня, мину́лого ро́ку, ці́лий день, рік тому́. */
export function readTimes(clause: Token[], groups: Group[]): void {
  for (const group of groups.filter(({ head }) => isTime(head))) {
    if (!readDate(group) && !must(group.before, isPreposition)) readWhen(group, clause);
  }
  for (const group of groups.filter(({ before }) => !must(before, isPreposition))) {
    const { head, modifiers } = group;
    const last = modifiers.at(-1);
    if (isOf(head, 'occasion') && isOf(last, 'one', 'which-time')) {
      assignCase(group, { name: 'time' }, ['gen']);
    } else if (isOf(head, 'stretch') && modifiers.some(isWhole) && isLasting(head, clause)) {
      assignCase(group, { name: 'duration' }, ['acc']);
    }
  }
}

/** Чека́в годи́ну: a length of time that is no subject, beside a verb that it is no object of. */
export function readDuration(group: Group, clause: Token[]): boolean {
  const isBareSpan = isOf(group.head, 'span') && group.modifiers.every(it => isOf(it, 'one'));
  return (
    isBareSpan && isLasting(group.head, clause) && assignCase(group, { name: 'duration' }, ['acc'])
  );
}
