import { clash, isCardinal, isCase, isNoun } from '../dictionary/analysis';
import { NOT } from '../spellings';
import { readCompared } from './comparisons';
import { assignCase, canBe, type Group, isBare } from './groups';
import { followOn } from './neighbours';
import { readComplement, readListed, readMeans, readObject } from './objects';
import { readDuration } from './times';
import { can, isOf, must, narrow, type Token } from './token';
import { isAction, isFiniteToken, isItWas, mayBeVerb } from './verbs';

/** Нема́є and скі́льки may stand away from their noun. Не було́ and не бу́де are нема́є in other tenses. */
function readMissing(group: Group, clause: Token[]): boolean {
  const isNegated = clause.some(({ key }) => key === NOT) && !clause.some(isAction);
  const absence = clause.find(
    token => isOf(token, 'absence') || (isNegated && can(token, isItWas)),
  );
  if (absence) return assignCase(group, { name: 'absence', by: absence }, ['gen']);
  const by = clause.find(token => isOf(token, 'how-many'));
  const isCounted = must(group.head, analysis => isNoun(analysis) && analysis.case === 'gen');
  return !!by && isCounted && assignCase(group, { name: 'quantity', by }, ['gen']);
}

function readDative(group: Group, clause: Token[]): boolean {
  if (!can(group.head, analysis => analysis.case === 'dat' && analysis.animacy !== 'inan'))
    return false;
  const hasYears = clause.some(token => isOf(token, 'year') && token.role?.name !== 'time');
  if (hasYears && !clause.some(isAction)) return assignCase(group, { name: 'age' }, ['dat']);
  const by = clause.find(token => isOf(token, 'feeling') && !token.role);
  const isInFront = by && (group.head.start < by.start || group.before === by);
  const isImpersonal = !clause.some(token => isAction(token) && isFiniteToken(token));
  return !!isInFront && isImpersonal && assignCase(group, { name: 'feeling', by }, ['dat']);
}

function readVerbless(group: Group, clause: Token[]): boolean {
  const { head, before } = group;
  if (must(head, isCardinal) || clause.some(token => isAction(token) && isFiniteToken(token))) {
    return false;
  }
  const isSure = must(head, isCase('nom')) || clause.every(token => token.analyses.length > 0);
  const hasStrangeVerb = clause.some(token => token.analyses.length === 0 && mayBeVerb(token));
  if (!isSure || hasStrangeVerb) return false;
  if (!canBe(group, 'nom') && before && must(before, isNoun) && must(head, isNoun)) {
    return assignCase(group, { name: 'of', by: before }, ['gen']);
  }
  const isAskedFor = !canBe(group, 'nom') || clause.some(token => isOf(token, 'may'));
  if (isAskedFor && must(head, isNoun) && !clause.some(isAction)) {
    const isOrder = !can(head, analysis => analysis.case === 'gen' || analysis.case === 'dat');
    if (isOrder && assignCase(group, { name: 'request' }, ['acc'])) return true;
  }
  const by = clause.find(token => token.role?.name === 'owner');
  return assignCase(group, by ? { name: 'possession', by } : { name: 'naming' }, ['nom']);
}

/** Два and дві agree with the noun that they count. */
function readTwo({ head }: Group, clause: Token[]): void {
  const by = clause.find(({ role }) => role?.name === 'count' && role.by === head);
  if (!by || !isOf(head, 'two')) return;
  narrow(head, own => can(by, it => !clash(own, it, 'gender')));
  head.role = { name: 'agrees', by };
}

/** The first that fits gives a group its role. */
const READERS = [
  readCompared,
  readMissing,
  readDative,
  readDuration,
  readMeans,
  readComplement,
  readObject,
  readListed,
  readVerbless,
];

export function readRemaining(clause: Token[], groups: Group[], earlier: Token[]): void {
  groups.forEach((group, index) => {
    readTwo(group, clause);
    if (group.head.role || isBare(group) || followOn(group, groups[index - 1], clause)) return;
    READERS.some(read => read(group, clause, earlier));
  });
}
