import {
  agreesWith,
  type Analysis,
  clash,
  isCardinal,
  isCase,
  isNoun,
  isPersonal,
  isUninflected,
} from '../dictionary/analysis';
import { NOT } from '../spellings';
import { readCompared } from './comparisons';
import { assign, assignCase, canBe, type Group, isBare, isThing } from './groups';
import { casesAfter, followOn, isQuantity } from './neighbours';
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
  // Бензи́ну ма́ло: an amount that ends its clause has no noun of its own.
  const last = clause.at(-1);
  const amount = last && must(last, isUninflected) && isQuantity(last) && !clause.some(isAction);
  const by = amount ? last : clause.find(token => isOf(token, 'how-many'));
  const isCounted = amount
    ? must(group.head, isNoun) && !canBe(group, 'nom') && isThing(group)
    : must(group.head, analysis => isNoun(analysis) && analysis.case === 'gen');
  return !!by && isCounted && assignCase(group, { name: 'quantity', by }, ['gen']);
}

/** Нас тро́є, нас було́ бага́то. */
function readHowMany(group: Group, clause: Token[]): boolean {
  const by = clause.at(-1);
  const isAmount = !!by && (must(by, isCardinal) || (isQuantity(by) && must(by, isUninflected)));
  const isPeople = must(group.head, it => isPersonal(it) && it.number === 'pl');
  if (!isAmount || !isPeople || isOf(by, 'absence') || clause.some(isAction)) return false;
  return assignCase(group, { name: 'quantity', by }, ['gen']);
}

function readDative(group: Group, clause: Token[]): boolean {
  if (!can(group.head, analysis => analysis.case === 'dat' && analysis.animacy !== 'inan'))
    return false;
  const hasYears = clause.some(token => isOf(token, 'year') && token.role?.name !== 'time');
  if (hasYears && !clause.some(isAction)) return assignCase(group, { name: 'age' }, ['dat']);
  const by = clause.find(token => isOf(token, 'needed') || (isOf(token, 'feeling') && !token.role));
  const isInFront = by && (group.head.start < by.start || group.before === by);
  const isImpersonal = !clause.some(
    token => isAction(token) && isFiniteToken(token) && !isOf(token, 'becoming'),
  );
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

/** Потрі́бен and пови́нен are adjectives, so each has a subject where English has none or an object. */
function readBound(group: Group, clause: Token[]): boolean {
  const by = clause.find(token => isOf(token, 'needed', 'obliged'));
  const fits = (it: Analysis) =>
    it.case === 'nom' && can(by, own => own.case === 'nom' && agreesWith(own, it));
  const isTaken = clause.some(({ role }) => role?.name === 'naming' || role?.name === 'subject');
  return !!by && !isTaken && assign(group, { name: 'naming', by }, fits);
}

/** Висо́кого зро́сту, яко́го ко́льору. */
const readTrait = (group: Group, clause: Token[]): boolean =>
  isOf(group.head, 'trait') &&
  group.modifiers.length > 0 &&
  !clause.some(isAction) &&
  !canBe(group, 'nom') &&
  assignCase(group, { name: 'trait' }, ['gen']);

/** Пес пенсіоне́рки спить: the verb has its subject, so the spelling is not a plural. */
function readOwner(group: Group, clause: Token[]): boolean {
  const { head, before, modifiers } = group;
  const lacksObject = (verb: Token) =>
    isAction(verb) &&
    casesAfter(verb).includes('acc') &&
    !clause.some(it => it.role?.by === verb && must(it, isCase('acc')));
  const isLeft =
    (modifiers[0] ?? head).isJoined &&
    clause.some(({ role }) => role?.name === 'subject') &&
    !clause.some(token => token.analyses.length === 0 || lacksObject(token));
  const isOwner = (it: Analysis) => isNoun(it) && it.case === 'gen' && it.number === 'sg';
  return isLeft && must(before, isNoun) && assign(group, { name: 'of', by: before }, isOwner);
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
  readHowMany,
  readDative,
  readBound,
  readTrait,
  readDuration,
  readMeans,
  readComplement,
  readObject,
  readListed,
  readVerbless,
  readOwner,
];

export function readRemaining(clause: Token[], groups: Group[], earlier: Token[]): void {
  groups.forEach((group, index) => {
    readTwo(group, clause);
    if (group.head.role || isBare(group) || followOn(group, groups[index - 1], clause)) return;
    READERS.some(read => read(group, clause, earlier));
  });
}
