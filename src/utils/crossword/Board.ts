import type { Random } from '../chance/random';
import { MAX_SIDE, type Placement } from './placement';

/** The first word starts in the middle, and the grid may grow from there in any direction. */
const SIDE = 2 * MAX_SIDE + 1;
const MIDDLE = MAX_SIDE * SIDE + MAX_SIDE;

/** From one square of a word to the next. */
const ACROSS = 1;
const DOWN = SIDE;
const turned = (step: number) => ACROSS + DOWN - step;

const rowOf = (square: number) => Math.floor(square / SIDE);
const colOf = (square: number) => square % SIDE;

export interface Word {
  spelling: string;
  /** A small number above 0 for each letter. */
  letters: readonly number[];
}

interface Laid {
  word: Word;
  start: number;
  step: number;
}

/** Offers each item, and the refused ones again for as long as any is taken. Returns the rest. */
export function offerInTurns<Item>(items: Item[], take: (item: Item) => boolean): Item[] {
  const refused = items.filter(item => !take(item));
  return refused.length < items.length ? offerInTurns(refused, take) : refused;
}

/** A grid that takes a word only where it stays a connected crossword of at most `MAX_SIDE` a side. */
export class Board {
  private laid: Laid[] = [];
  private readonly letters = new Int32Array(SIDE * SIDE);
  /** The step of a word that could still cross each square, or 0. */
  private readonly openings = new Uint8Array(SIDE * SIDE);
  /** The squares that hold each letter, as chains that end in 0, so that a search allocates little. */
  private readonly firstWith: Int32Array;
  private readonly nextAlike = new Int32Array(SIDE * SIDE);
  private bounds = { top: MAX_SIDE, bottom: MAX_SIDE, left: MAX_SIDE, right: MAX_SIDE };

  constructor(
    alphabetSize: number,
    private readonly random: Random,
  ) {
    this.firstWith = new Int32Array(alphabetSize + 1);
  }

  get wordCount(): number {
    return this.laid.length;
  }

  /** Lays a word where it crosses the most others, and says whether there was such a place. */
  add(word: Word): boolean {
    const spot =
      this.laid.length === 0
        ? { word, start: MIDDLE, step: this.random() < 0.5 ? ACROSS : DOWN }
        : this.bestSpot(word);
    if (spot) this.lay(spot);
    return spot !== undefined;
  }

  /**
   * Becomes a copy of another board that has lost each word by this chance, and with it whatever
   * hung from that word. Returns the words that were lost.
   */
  copyThinned(source: Board, chance: number): Word[] {
    this.clear();
    const kept: Laid[] = [];
    const lost: Laid[] = [];
    for (const laid of source.laid) (this.random() < chance ? lost : kept).push(laid);

    const [anchor] = kept.splice(Math.floor(this.random() * kept.length), 1);
    const shift = anchor ? MIDDLE - anchor.start : 0;
    if (anchor) this.lay({ word: anchor.word, start: MIDDLE, step: anchor.step });
    const loose = offerInTurns(kept, ({ word, start, step }) => {
      const holds = this.crossings(word.letters, start + shift, step) > 0;
      if (holds) this.lay({ word, start: start + shift, step });
      return holds;
    });
    return lost.concat(loose).map(({ word }) => word);
  }

  placements(): Placement[] {
    return this.laid.map(({ word, start, step }) => ({
      word: word.spelling,
      row: rowOf(start) - this.bounds.top,
      col: colOf(start) - this.bounds.left,
      direction: step === ACROSS ? 'across' : 'down',
    }));
  }

  private bestSpot(word: Word): Laid | undefined {
    const { letters } = word;
    let best: Laid | undefined;
    let bestWorth = 0;
    for (let index = 0; index < letters.length; index++) {
      let square = this.firstWith[letters[index] ?? 0];
      for (; square; square = this.nextAlike[square]) {
        const step = this.openings[square];
        if (!step || !this.hasRoom(square, step, index, letters.length - 1 - index)) continue;
        const start = square - index * step;
        const crossings = this.crossings(letters, start, step);
        const worth = crossings && crossings + this.random();
        if (worth <= bestWorth) continue;
        best = { word, start, step };
        bestWorth = worth;
      }
    }
    return best;
  }

  /** Whether the grid can hold a word that reaches this far to each side of a square. */
  private hasRoom(square: number, step: number, before: number, after: number): boolean {
    const { top, bottom, left, right } = this.bounds;
    const isAcross = step === ACROSS;
    const at = isAcross ? colOf(square) : rowOf(square);
    const first = Math.min(at - before, isAcross ? left : top);
    const last = Math.max(at + after, isAcross ? right : bottom);
    return last - first < MAX_SIDE;
  }

  /** How many words it would cross, or 0 if it would clash with one, touch one or run along one. */
  private crossings(word: readonly number[], start: number, step: number): number {
    const { letters, openings } = this;
    if (letters[start - step] || letters[start + word.length * step]) return 0;
    const aside = turned(step);
    let crossings = 0;
    for (let index = 0, square = start; index < word.length; index++, square += step) {
      if (letters[square]) {
        if (letters[square] !== word[index] || openings[square] !== step) return 0;
        crossings++;
      } else if (letters[square - aside] || letters[square + aside]) return 0;
    }
    return crossings;
  }

  private lay(laid: Laid): void {
    const { word, start, step } = laid;
    this.laid.push(laid);
    let end = start - step;
    for (const letter of word.letters) {
      end += step;
      const isCrossing = this.letters[end] !== 0;
      this.openings[end] = isCrossing ? 0 : turned(step);
      if (isCrossing) continue;
      this.letters[end] = letter;
      this.nextAlike[end] = this.firstWith[letter] ?? 0;
      this.firstWith[letter] = end;
    }
    const { bounds } = this;
    bounds.top = Math.min(bounds.top, rowOf(start));
    bounds.left = Math.min(bounds.left, colOf(start));
    bounds.bottom = Math.max(bounds.bottom, rowOf(end));
    bounds.right = Math.max(bounds.right, colOf(end));
  }

  private clear(): void {
    this.laid = [];
    this.letters.fill(0);
    this.firstWith.fill(0);
    this.bounds = { top: MAX_SIDE, bottom: MAX_SIDE, left: MAX_SIDE, right: MAX_SIDE };
  }
}
