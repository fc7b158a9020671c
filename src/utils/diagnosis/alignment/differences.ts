import { isFinite } from '../dictionary/analysis';
import type { Difference } from '../mistakes/mistake';
import { can, isOf, type Token } from '../sentence/token';
import { NO, NOT, THERE_IS } from '../spellings';
import type { Link } from './align';
import { COST } from './likeness';

interface Piece extends Difference {
  /** Its two sides are forms or spellings of one word. */
  isRelated: boolean;
}

const SIDES = ['typed', 'expected'] as const;

const isInfinitive = (token: Token | undefined): boolean =>
  can(token, ({ tense }) => tense === 'inf') || /ти(?:с[яь])?$/.test(token?.key ?? '');

/** A stray or missing бу́ду belongs with the verb whose tense it makes. */
function isCompoundTense(lone: Piece, verb: Piece): boolean {
  return SIDES.some(side => {
    const other = side === 'typed' ? 'expected' : 'typed';
    const [helper] = lone[side];
    const isHelper = lone[other].length === 0 && isOf(helper, 'be') && helper?.key !== THERE_IS;
    const isSimple = verb.isRelated && verb.typed.length === 1 && verb.expected.length === 1;
    const isConjugated = can(verb[other][0], isFinite) || !isInfinitive(verb[other][0]);
    return (
      isHelper && lone[side].length === 1 && isSimple && isInfinitive(verb[side][0]) && isConjugated
    );
  });
}

/** Ні з ким has in two places what ніки́м has in one. */
const isSplitNegative = (lone: Piece, word: Piece): boolean =>
  lone.typed.length === 0 &&
  lone.expected[0]?.key === NO &&
  word.typed[0]?.key === NO + word.expected[0]?.key;

/** Не було́ has two words where нема́є has one. */
function isOtherAbsence(one: Piece, other: Piece): boolean {
  const typed = [...one.typed, ...other.typed];
  const isPair = one.expected[0]?.key === NOT && isOf(other.expected[0], 'be');
  return isPair && typed.length === 1 && isOf(typed[0], 'absence');
}

function belongTogether(
  one: Piece,
  other: Piece,
  sides: Record<keyof Difference, Token[]>,
): boolean {
  if (isCompoundTense(one, other) || isCompoundTense(other, one)) return true;
  if (isSplitNegative(one, other) || isSplitNegative(other, one)) return true;
  if (isOtherAbsence(one, other)) return true;
  if (one.isRelated || other.isRelated) return false;
  const isNegation = (lone: Piece, verb: Piece) =>
    lone.expected.length === 0 &&
    isOf(verb.expected[0], 'absence') &&
    [...lone.typed, ...verb.typed].some(({ key }) => key === NOT);
  if (isNegation(one, other) || isNegation(other, one)) return true;

  return SIDES.some(side => {
    const [last, next] = [one[side].at(-1), other[side][0]];
    if (!last || !next || sides[side].indexOf(next) !== sides[side].indexOf(last) + 1) return false;
    const isOneSided = [one, other].every(
      piece => piece.typed.length * piece.expected.length === 0,
    );
    return isOneSided || (last.phrase !== undefined && last.phrase === next.phrase);
  });
}

const inOrder = (tokens: Token[]): Token[] => tokens.sort((a, b) => a.start - b.start);

/** What is wrong, with the words that make one mistake between them brought together. */
export function findDifferences(links: Link[], typed: Token[], expected: Token[]): Difference[] {
  const sides = { typed, expected };
  const pieces: Piece[] = [];
  for (const link of links.filter(({ cost }) => cost > 0)) {
    let piece: Piece = {
      typed: link.typed.flatMap(place => typed[place] ?? []),
      expected: link.expected.flatMap(place => expected[place] ?? []),
      isRelated: link.cost < COST.samePart,
    };
    for (const other of [...pieces]) {
      if (!belongTogether(other, piece, sides) && !belongTogether(piece, other, sides)) continue;
      pieces.splice(pieces.indexOf(other), 1);
      piece = {
        typed: inOrder([...other.typed, ...piece.typed]),
        expected: inOrder([...other.expected, ...piece.expected]),
        isRelated: other.isRelated || piece.isRelated,
      };
    }
    pieces.push(piece);
  }
  return pieces;
}
