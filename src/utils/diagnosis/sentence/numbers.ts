import { type Analysis, inClass, isCardinal, isModifier, isNoun } from '../dictionary/analysis';
import { type Group, harmonize } from './groups';
import { can, isOf, must, narrow, type Token } from './token';

export const isOrdinal = (token: Token | undefined): token is Token =>
  must(token, it => it.lexeme.pos === 'numeral' && isModifier(it) && !inClass(it, 'one'));

const isNumber = (group: Group | undefined): group is Group => must(group?.head, isCardinal);

/** Takes the numbers that run up to a group out of the list, so that it follows what they did. */
function absorbNumbers(group: Group, groups: Group[]): Token[] {
  const numbers: Token[] = [];
  for (let at = groups.indexOf(group) - 1; ; at -= 1) {
    const previous = groups[at];
    if (!isNumber(previous) || previous.head !== group.before) return numbers;
    numbers.unshift(previous.head);
    group.before = previous.before;
    groups.splice(at, 1);
  }
}

/** Два́дцять пе́рший is one number. In два пе́рші дні, the first counts the days. */
const endsOrdinal = (first: Token, before: Token): boolean =>
  isOrdinal(first) && can(first, it => it.number === 'sg') && !isOf(before, 'few', 'half');

/** Outside its plain form a number sets no case: it shares its noun's, as in з двома́ ді́тьми. */
function joinDeclined(group: Group, number: Token, groups: Group[]): void {
  const isShared = (it: Analysis) =>
    isNoun(it) && it.number === 'pl' && can(number, own => own.case === it.case);
  const isPlain = can(number, it => (it.case ?? 'nom') === 'nom' || inClass(it, 'number-noun'));
  if (isPlain || must(number, isNoun) || !narrow(group.head, isShared)) return;
  const numbers = absorbNumbers(group, groups);
  for (const each of numbers) each.role = { name: 'agrees', by: group.head };
  group.modifiers.unshift(...numbers);
  harmonize(group);
}

/** Joins to a group the numbers that do not count it. */
export function readNumbers(_: Token[], groups: Group[]): void {
  for (const group of [...groups]) {
    const { before } = group;
    const first = group.modifiers[0] ?? group.head;
    if (!before || !first.isJoined || !must(before, isCardinal) || before.role) continue;
    if (!endsOrdinal(first, before)) joinDeclined(group, before, groups);
    else
      for (const part of absorbNumbers(group, groups)) part.role = { name: 'unchanged', by: first };
  }
}
