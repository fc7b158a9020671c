import type { Case } from '../../course/word';
import {
  type Analysis,
  isCardinal,
  isCase,
  isNoun,
  isPersonal,
  isPreposition,
  isSpeaker,
  isVerb,
} from '../dictionary/analysis';
import { assign, assignCase, canBe, type Group, isBare, isThing } from './groups';
import { can, isOf, must, narrow, type RoleName, type Token } from './token';
import { findVerbOf } from './verbPrepositions';
import { isAction, isMotion, mayBeVerb } from './verbs';

export const casesAfter = (token: Token | undefined): Case[] =>
  token?.analyses.flatMap(({ lexeme }) => lexeme.governs ?? []) ?? [];

/** В takes the genitive only for an owner, which is a role of its own. */
export const casesAfterPreposition = (token: Token | undefined): Case[] =>
  casesAfter(token).filter(name => name !== 'gen' || !isOf(token, 'in'));

/** В with a person says who has something, unless the clause says what someone does there. */
const holderIn = (clause: Token[]): RoleName =>
  clause.some(token => isAction(token) || must(token, it => isSpeaker(it) && it.case === 'nom'))
    ? 'host'
    : 'owner';

/** "Him", "her" and "them" may stand for things, which something is in or goes into. */
function mayBeInside({ head }: Group, clause: Token[]): boolean {
  if (!must(head, it => isPersonal(it) && !isSpeaker(it))) return false;
  const isMoving = clause.some(token => isMotion(token) || isOf(token, 'going'));
  const isPlace =
    holderIn(clause) === 'host' || clause.some(it => isOf(it, 'feeling') && !isOf(it, 'modal'));
  return can(head, isCase('gen')) && (isMoving || (isPlace && can(head, isCase('loc'))));
}

function afterPreposition(group: Group, by: Token, clause: Token[]): boolean {
  by.object = group.head;
  const isOpen = isOf(by, 'in') && mayBeInside(group, clause);
  // A locative has only one spelling, which is not marked as needing a preposition.
  narrow(group.head, it => it.needsPreposition || (isOpen && it.case === 'loc'));
  const role = { name: 'preposition', by } as const;
  const pair = findVerbOf(by, group, clause);
  if (pair) {
    by.pair = pair;
    return assignCase(group, role, [pair.name]);
  }
  const isAt = isOf(by, 'in');
  if (isOpen) return assign(group, role, () => true);
  if (isAt && !isThing(group) && !isBare(group) && !must(group.head, isCardinal)) {
    const isOwner = !isOf(group.head, 'never-owner');
    if (isOwner && assignCase(group, { name: holderIn(clause), by }, ['gen'])) return true;
  }
  const cases = casesAfterPreposition(by);
  // A form that could be a place or a goal is nearly always the place: на пло́щі, в ліка́рні.
  if (cases.includes('loc') && isThing(group)) return assignCase(group, role, cases);
  if (!isThing(group) && cases.includes('acc') && cases.includes('loc')) {
    return assignCase(group, role, ['acc', 'loc']);
  }
  return assign(group, role, analysis => !analysis.case || cases.includes(analysis.case));
}

function afterNumber(group: Group, by: Token, clause: Token[]): boolean {
  const role = { name: 'count', by } as const;
  const isPlain = can(
    by,
    analysis => (analysis.case ?? 'nom') === 'nom' || analysis.case === 'acc',
  );
  if (!isPlain || !must(group.head, analysis => isNoun(analysis) || !!analysis.lexeme.gender))
    return false;
  if (isOf(by, 'half')) return assignCase(group, { name: 'quantity', by }, ['gen']);

  const name = isOf(by, 'few') ? 'nom' : 'gen';
  const isCounted = (analysis: Analysis) =>
    !analysis.case || (analysis.number === 'pl' && analysis.case === name);
  if (!assign(group, role, isCounted)) return false;
  for (const number of clause.slice(0, clause.indexOf(by) + 1).reverse()) {
    if (!must(number, isCardinal)) break;
    number.counted = group.head;
  }
  return true;
}

function afterNoun(group: Group, previous: Group, clause: Token[]): boolean {
  const by = previous.head;
  if (!must(group.head, isNoun) || !must(by, isNoun) || !group.head.analyses[0]?.case) return false;
  // With no verb to be a subject of, по́други after сестра́ is not the plural.
  const isNamed = !by.role && must(by, it => it.number === 'sg') && can(by, isCase('nom'));
  // На терито́рії хо́стелу: a thing is hardly ever dative, and never locative without a preposition.
  const isOwning =
    can(group.head, isCase('gen')) &&
    must(group.head, it => it.animacy === 'inan' && it.case !== 'nom' && it.case !== 'acc');
  const isOnlyGenitive =
    must(group.head, isCase('gen')) ||
    isOwning ||
    (isNamed &&
      !clause.some(mayBeVerb) &&
      can(group.head, it => it.case === 'gen' && it.number === 'sg') &&
      !can(group.head, it => it.case === 'nom' && it.number === 'sg'));
  const isGoverned = by.role?.name === 'preposition';
  // Під час триво́ги.
  const isDuring = isOf(by, 'time') && isGoverned && previous.modifiers.length === 0;
  const isMeasured = isDuring || (isOf(by, 'measure') && !isGoverned);
  const mayBeObject = can(by, analysis => analysis.animacy === 'anim' && analysis.case === 'dat');
  // Нали́й у скля́нку молока́: what follows the goal may be some of what is put there.
  const mayBeSome =
    isGoverned &&
    must(by, isCase('acc')) &&
    clause.some(token => isOf(token, 'going') && casesAfter(token).includes('gen'));
  const isPupil = can(by, it => it.animacy === 'anim') && clause.some(it => isOf(it, 'teaching'));
  if (!isMeasured && (!isOnlyGenitive || mayBeObject || mayBeSome || isPupil)) return false;
  return assignCase(group, { name: 'of', by }, ['gen']);
}

export const isQuantity = (token: Token): boolean =>
  casesAfter(token).includes('gen') &&
  !can(token, analysis => isVerb(analysis) || isPreposition(analysis));

/** A second noun takes the role of the first: чай і ка́ву, па́ні Іри́ни. */
export function followOn(group: Group, previous: Group | undefined, clause: Token[]): boolean {
  const { role, analyses } = previous?.head ?? {};
  if (!previous || !role || role.name === 'agrees' || group.head.role) return false;
  const isLinked =
    isOf(group.before, 'linking') && clause[clause.indexOf(previous.head) + 1] === group.before;
  const isTitled = group.before === previous.head && isOf(previous.head, 'title');
  if (!isLinked && !isTitled) return false;
  const cases = analyses?.flatMap(analysis => analysis.case ?? []) ?? [];
  return assignCase(group, role, cases.length > 0 ? cases : casesAfter(role.by));
}

/** Settles the groups whose form is decided by the word just before them. */
export function readNeighbours(clause: Token[], groups: Group[]): void {
  groups.forEach((group, index) => {
    const { before } = group;
    const previous = groups[index - 1];
    const first = group.modifiers[0] ?? group.head;
    if (!before || !first.isJoined || group.head.role || followOn(group, previous, clause)) return;

    if (must(before, isPreposition)) afterPreposition(group, before, clause);
    else if (must(before, isCardinal)) afterNumber(group, before, clause);
    else if (isQuantity(before) && canBe(group, 'gen') && !isBare(group)) {
      const name = isOf(before, 'absence') ? 'absence' : 'quantity';
      if (must(group.head, isNoun) || name === 'absence') {
        assignCase(group, { name, by: before }, ['gen']);
      }
    } else if (previous?.head === before) afterNoun(group, previous, clause);
  });
}
