import type { Case } from '../../course/word';
import {
  agreesWith,
  clash,
  type Analysis,
  isCardinal,
  isModifier,
  isNoun,
  isPersonal,
} from '../dictionary/analysis';
import { wordList } from '../wordList';
import { assign, assignCase, canBe, findGroups, type Group, isBare } from './groups';
import { followOn, readNeighbours } from './neighbours';
import { readMeans, readObject } from './objects';
import { readSubject } from './subjects';
import { readTimes } from './times';
import { can, isWord, must, narrow, type Token } from './token';
import { isAction, isFiniteToken, nearest, readInfinitives } from './verbs';

const FEELINGS = wordList(`треба потрібно можна час холодно тепло важко легко приємно добре погано
  шкода краще смачно`);

const isCase = (name: Case) => (analysis: Analysis) => analysis.case === name;

function readAddress(group: Group, clause: Token[]): void {
  const { head } = group;
  const isAlone = clause.every(token => can(token, it => isNoun(it) || isModifier(it)));
  const isCalled = must(head, isCase('voc')) || (isAlone && !can(head, isCase('nom')));
  const fits = (analysis: Analysis) => analysis.case === 'voc' && analysis.animacy === 'anim';
  if (!isCalled || !assign(group, { name: 'address' }, fits)) {
    narrow(head, analysis => analysis.case !== 'voc');
  }
}

/** Нема́є and скі́льки may stand away from their noun. Не було́ and не бу́де are нема́є in other tenses. */
function readMissing(group: Group, clause: Token[]): boolean {
  const isNegated = clause.some(({ key }) => key === 'не') && !clause.some(isAction);
  const absence = clause.find(
    token => isWord(token, ['немає']) || (isNegated && ['було', 'буде'].includes(token.key)),
  );
  if (absence) return assignCase(group, { name: 'absence', by: absence }, ['gen']);
  const by = clause.find(token => isWord(token, ['скільки']));
  const isCounted = must(group.head, analysis => isNoun(analysis) && analysis.case === 'gen');
  return !!by && isCounted && assignCase(group, { name: 'quantity', by }, ['gen']);
}

function readDative(group: Group, clause: Token[]): boolean {
  if (!can(group.head, analysis => analysis.case === 'dat' && analysis.animacy !== 'inan'))
    return false;
  const hasYears = clause.some(token => isWord(token, ['рік']) && token.role?.name !== 'time');
  if (hasYears && !clause.some(isAction)) return assignCase(group, { name: 'age' }, ['dat']);
  const by = clause.find(token => isWord(token, FEELINGS) && !token.role);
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
  if (!isSure) return false;
  if (!canBe(group, 'nom') && before && must(before, isNoun) && must(head, isNoun)) {
    return assignCase(group, { name: 'of', by: before }, ['gen']);
  }
  const isAskedFor = !canBe(group, 'nom') || clause.some(({ key }) => key === 'можна');
  if (isAskedFor && must(head, isNoun) && !clause.some(isAction)) {
    const isOrder = !can(head, analysis => analysis.case === 'gen' || analysis.case === 'dat');
    if (isOrder && assignCase(group, { name: 'request' }, ['acc'])) return true;
  }
  const by = clause.find(token => token.role?.name === 'owner');
  return assignCase(group, by ? { name: 'possession', by } : { name: 'naming' }, ['nom']);
}

/** An adjective with no noun after it describes the subject: Ка́ва холо́дна, Чия́ це су́мка? */
function readPredicate(group: Group, clause: Token[]): void {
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

/** Два and дві agree with the noun that they count. */
function readTwo({ head }: Group, clause: Token[]): void {
  const by = clause.find(({ role }) => role?.name === 'count' && role.by === head);
  if (!by || !isWord(head, ['два'])) return;
  narrow(head, own => can(by, it => !clash(own, it, 'gender')));
  head.role = { name: 'agrees', by };
}

/** Finds the role of each word of a clause, from the surest clues to the least sure. */
export function readClause(clause: Token[]): void {
  const groups = findGroups(clause);
  readTimes(groups, clause);
  readNeighbours(groups, clause);
  readInfinitives(clause);
  for (const group of groups) if (!group.head.role) readAddress(group, clause);
  for (const verb of clause.filter(isFiniteToken)) readSubject(verb, groups);
  groups.forEach((group, index) => {
    readTwo(group, clause);
    if (group.head.role || isBare(group) || followOn(group, groups[index - 1], clause)) return;
    [readMissing, readDative, readMeans, readObject, readVerbless].some(read =>
      read(group, clause),
    );
  });
  for (const group of groups) if (!group.head.role && isBare(group)) readPredicate(group, clause);
}
