import type { Case, Lexeme } from '../../../src/utils/course/word';
import {
  type Analysis,
  certain,
  isNoun,
  isPersonal,
  toAnalysis,
} from '../../../src/utils/diagnosis/dictionary/analysis';
import { keyOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { must, type Token } from '../../../src/utils/diagnosis/sentence/token';
import type { Reason } from '../../../src/utils/diagnosis/sentenceWords';

/** Which cells of a word's table could stand in a place, and which are worth offering instead. */
interface Rule {
  fits: (cell: Analysis) => boolean;
  tempts: (cell: Analysis) => boolean;
}

/** The cases that people also use in such a place: хо́чу води́, не п'ю ка́ву, на вихідні́. */
const ALSO_HEARD: Partial<Record<Reason, Case[]>> = {
  nominative: ['gen', 'ins', 'voc'],
  'direct-object': ['gen'],
  'genitive-object': ['acc'],
  'preposition-other': ['gen', 'loc', 'acc'],
  of: ['dat', 'ins'],
  time: ['acc', 'ins', 'gen'],
};

/** Two cases follow в and на, and the English tells "to" from "in" only when it has one of them. */
function isSettledPlace({ number, case: own }: Analysis, english: string): boolean {
  const hasTo = /\b(in|on)?to\b/i.test(english);
  return number === 'sg' && hasTo === (own === 'acc') && /\b(in|at|on)\b/i.test(english) !== hasTo;
}

function caseRule(right: Analysis, reason: Reason, english: string): Rule {
  const isOpenPlace = reason === 'after-v-na' && !isSettledPlace(right, english);
  const allowed = [right.case, ...(isOpenPlace ? ['acc', 'loc'] : (ALSO_HEARD[reason] ?? []))];
  return {
    fits: cell => allowed.includes(cell.case),
    tempts: cell =>
      cell.number === right.number &&
      cell.gender === right.gender &&
      cell.case !== 'voc' &&
      (right.needsPreposition ||
        !(cell.needsPreposition || (isPersonal(cell) && cell.case === 'loc'))),
  };
}

const hasFixedGender = (token: Token | undefined): boolean =>
  must(
    token,
    it => (isNoun(it) && it.lexeme.gender !== 'mf') || (isPersonal(it) && it.person === '3'),
  );

function ruleFor(token: Token, right: Analysis, reason: Reason, english: string): Rule | undefined {
  switch (reason) {
    case 'after-number':
      return {
        fits: cell => cell.case === right.case && cell.number === right.number,
        tempts: cell => cell.case === 'nom' || (cell.case === 'gen' && cell.number === 'pl'),
      };
    case 'agreement':
      if (!hasFixedGender(token.role?.by)) return undefined;
      return {
        fits: cell => cell.number === right.number && cell.gender === right.gender,
        tempts: cell => cell.case === right.case && cell.number === 'sg',
      };
    case 'person':
      return {
        fits: cell => cell.person === right.person,
        tempts: cell => cell.tense === right.tense,
      };
    case 'past-gender':
      return {
        fits: cell => cell.number === right.number && cell.gender === right.gender,
        tempts: cell => cell.tense === 'past' && (cell.gender === 'm' || cell.gender === 'f'),
      };
    case 'infinitive':
      return {
        fits: cell => cell.tense === 'inf',
        tempts: cell => cell.person !== undefined && cell.tense !== 'imp' && cell.number === 'sg',
      };
    default:
      // People order in the nominative too: Пля́шка води́, будь ла́ска.
      if (token.role?.name === 'request') return undefined;
      return certain(token.analyses, 'case') && caseRule(right, reason, english);
  }
}

const tables = new WeakMap<Lexeme, Analysis[]>();

/** A word's table, without the forms that take two words. */
export function cellsOf({ lexeme }: Pick<Analysis, 'lexeme'>): Analysis[] {
  const cells =
    tables.get(lexeme) ??
    lexeme.forms.filter(({ value }) => !value.includes(' ')).map(form => toAnalysis(lexeme, form));
  tables.set(lexeme, cells);
  return cells;
}

/** Learners fall back on the cases that they met first. */
const MOST_TEMPTING: (Case | undefined)[] = ['nom', 'acc', 'gen', 'loc', 'ins', 'dat'];

/** People also leave these bare after a number: дві́сті грам, п'ять раз. */
const COUNTED_BARE = ['грам', 'кілограм', 'раз', 'чоловік'];

/** Whether people say this cell in the right one's place, although its table has it elsewhere. */
function isAlsoSaid(cell: Analysis, right: Analysis, reason: Reason, english: string): boolean {
  // На for an occasion takes either case: на Вели́кдень, на Вели́кодні.
  if (reason === 'after-v-na' && cell.case === 'loc' && /\bfor\b/i.test(english)) return true;
  // A noun's dative often serves as its locative: у па́ркові.
  if (isNoun(right) && (right.case === 'loc' || reason === 'after-v-na')) {
    return cell.case === 'dat' && cell.number === 'sg';
  }
  const spelling = keyOf(cell.value);
  if (reason === 'after-number') return right.case === 'gen' && COUNTED_BARE.includes(spelling);
  // Це and те also mean "this is" and "that is": Це лист для те́бе.
  return right.case === 'nom' && ['це', 'те'].includes(spelling);
}

export interface Place {
  /** Whether a cell of the word, in any reading of its spelling, could be right in this place. */
  admits: (cell: Analysis) => boolean;
  /** The word's cells that cannot be right here, in their usual spellings and none alike. */
  wrongCells: Analysis[];
}

/** What a word's place in its sentence asks of its form. Nothing is ruled out where it has no reason. */
export function placeOf(token: Token, reason: Reason | undefined, english: string): Place {
  const [right] = token.analyses;
  const rule = right && reason && ruleFor(token, right, reason, english);
  if (!right || !reason || !rule) return { admits: () => true, wrongCells: [] };

  const cells = cellsOf(right);
  const spellingsOf = (some: Analysis[]) => new Set(some.map(({ value }) => keyOf(value)));
  const fitting = spellingsOf(cells.filter(rule.fits));
  const doubtful = spellingsOf(cells.filter(cell => isAlsoSaid(cell, right, reason, english)));
  const admits = ({ value }: Analysis) => fitting.has(keyOf(value));
  // Two spellings of one cell would show that neither is the answer.
  const isUsual = (cell: Analysis) =>
    cells.find(({ tags }) => String(tags) === String(cell.tags)) === cell;
  const wrong = cells
    .filter(cell => rule.tempts(cell) && isUsual(cell) && !admits(cell))
    .filter(({ value }) => keyOf(value) !== token.key && !doubtful.has(keyOf(value)))
    .sort((a, b) => MOST_TEMPTING.indexOf(a.case) - MOST_TEMPTING.indexOf(b.case));
  const wrongCells = wrong.filter(
    (cell, index) => wrong.findIndex(({ value }) => keyOf(value) === keyOf(cell.value)) === index,
  );
  return { admits, wrongCells };
}
