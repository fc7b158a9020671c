import type { Case } from '../../course/word';
import { isGuessed } from '../dictionary/analogy';
import {
  agreesWith,
  type Analysis,
  isCardinal,
  isModifier,
  isNominal,
  isNoun,
} from '../dictionary/analysis';
import { can, isOf, mayMeanThat, must, narrow, type Role, type Token } from './token';

/** A noun or pronoun with the words that describe it, or such words with no noun. */
export interface Group {
  head: Token;
  modifiers: Token[];
  /** The word just before it in its clause. */
  before: Token | undefined;
}

const NOT_A_NOUN = /(?:ти|ться|тися)$/;

/** It has no noun. Все and всі need none, and a relative pronoun stands for one. */
export const isBare = ({ head }: Group): boolean =>
  must(head, isModifier) && !isOf(head, 'all') && !head.refersTo;

/** What it stands for may be a thing, and not a person. */
export const isThing = ({ head }: Group): boolean =>
  head.refersTo
    ? !can(head.refersTo[0], it => it.animacy === 'anim' && !isGuessed(it))
    : can(head, it => it.animacy === 'inan');

export const canBe = ({ head }: Group, name: Case): boolean =>
  can(head, analysis => analysis.case === name || (isNoun(analysis) && !analysis.case));

const fits = (modifier: Token, noun: Token): boolean =>
  can(modifier, own => can(noun, it => agreesWith(own, it)));

/** A number in a group shares only its noun's case. */
const matches = (own: Analysis, it: Analysis): boolean =>
  isCardinal(own) ? own.case === it.case : agreesWith(own, it);

export function harmonize({ head, modifiers }: Group): void {
  for (const modifier of modifiers) narrow(head, it => can(modifier, own => matches(own, it)));
  for (const modifier of modifiers) narrow(modifier, own => can(head, it => matches(own, it)));
}

/** Gives a group its role, if it can be what that role needs. */
export function assign(group: Group, role: Role, test: (analysis: Analysis) => boolean): boolean {
  if (!narrow(group.head, test)) return false;
  group.head.role = role;
  harmonize(group);
  return true;
}

/** Tries the cases in turn. A noun that never changes is in any of them. */
export const assignCase = (group: Group, role: Role, cases: readonly Case[]): boolean =>
  cases.some(name => assign(group, role, analysis => (analysis.case ?? name) === name));

/** The places of the modifiers that run on from `start`, stepping over ду́же and і. */
function runOfModifiers(clause: Token[], start: number): number[] {
  const run = [start];
  for (let at = start + 1; clause[at]?.isJoined; at += 1) {
    const [first, token] = [clause[start], clause[at]];
    if (first && token && must(token, isModifier) && fits(first, token)) run.push(at);
    else if (!isOf(token, 'very', 'and')) break;
  }
  return run;
}

function readGroup(clause: Token[], start: number): Token[] {
  const tokens = (places: number[]) => places.flatMap(at => clause[at] ?? []);
  if (!must(clause[start], isModifier) || clause[start]?.refersTo) return tokens([start]);
  const run = runOfModifiers(clause, start);
  const modifiers = tokens(run);
  const next = clause[(run.at(-1) ?? start) + 1];
  if (!next?.isJoined) return tokens([start]);
  const isHead =
    next.analyses.length === 0
      ? !NOT_A_NOUN.test(next.key)
      : must(next, isNounLike) && modifiers.every(modifier => fits(modifier, next));
  return isHead ? [...modifiers, next] : tokens([start]);
}

const isNounLike = (analysis: Analysis): boolean =>
  isNoun(analysis) || (isCardinal(analysis) && analysis.lexeme.gender !== undefined);

/** Cuts a clause into noun groups, and narrows the words of each to the forms that agree. */
export function findGroups(clause: Token[]): Group[] {
  const groups: Group[] = [];
  for (let start = 0; start < clause.length; start += 1) {
    const token = clause[start];
    if (token?.role || !must(token, analysis => isNominal(analysis) || isModifier(analysis)))
      continue;

    if (isOf(token, 'how-many') || (token && mayMeanThat(token))) continue;
    const modifiers = readGroup(clause, start);
    const head = modifiers.pop();
    if (!head) continue;

    const skipsVery = isOf(clause[start - 1], 'very');
    const group = { head, modifiers, before: clause[start - (skipsVery ? 2 : 1)] };
    start = clause.indexOf(head);
    // Of two words that the lexicon lacks, either may be the noun.
    const isInDoubt = head.analyses.length === 0 && clause[start + 1]?.analyses.length === 0;
    for (const each of modifiers) each.role = { name: 'agrees', by: isInDoubt ? undefined : head };
    harmonize(group);
    groups.push(group);
  }
  return groups;
}
