/** How many letters two words start with in common. */
export function sharedStart(one: string, other: string): number {
  let length = 0;
  while (length < one.length && one[length] === other[length]) length += 1;
  return length;
}

/** The places of a longest run of items that two lists have in the same order. */
export function commonRun<A, B>(
  ones: ArrayLike<A>,
  others: ArrayLike<B>,
  isSame: (one: number, other: number) => boolean,
): [number, number][] {
  const width = others.length + 1;
  const lengths = new Uint16Array((ones.length + 1) * width);
  const at = (i: number, j: number) => lengths[i * width + j] ?? 0;
  for (let i = ones.length - 1; i >= 0; i -= 1) {
    for (let j = others.length - 1; j >= 0; j -= 1) {
      lengths[i * width + j] = isSame(i, j)
        ? at(i + 1, j + 1) + 1
        : Math.max(at(i + 1, j), at(i, j + 1));
    }
  }
  const run: [number, number][] = [];
  for (let i = 0, j = 0; i < ones.length && j < others.length;) {
    if (isSame(i, j)) run.push([i++, j++]);
    else if (at(i + 1, j) >= at(i, j + 1)) i += 1;
    else j += 1;
  }
  return run;
}

/** Letters that stand where others should. Either side may be empty. */
export interface Edit {
  typed: string;
  expected: string;
  /** Where it starts in the typed word, and in the expected one. */
  at: [number, number];
}

export function findEdits(typed: string, expected: string): Edit[] {
  if (typed.length === expected.length) {
    const places = [...typed].flatMap((_, at) => (typed[at] === expected[at] ? [] : at));
    const [first = 0, second = Infinity] = places;
    if (places.length === 1 || (places.length === 2 && second > first + 1)) {
      return places.map(at => ({
        typed: typed.charAt(at),
        expected: expected.charAt(at),
        at: [at, at],
      }));
    }
    if (places.length === 2) {
      const pair = (word: string) => word.slice(first, first + 2);
      return [{ typed: pair(typed), expected: pair(expected), at: [first, first] }];
    }
  }
  const run = commonRun(typed, expected, (i, j) => typed[i] === expected[j]);
  const edits: Edit[] = [];
  let [i, j] = [0, 0];
  for (const [nextI, nextJ] of [...run, [typed.length, expected.length] as const]) {
    if (nextI > i || nextJ > j) {
      edits.push({ typed: typed.slice(i, nextI), expected: expected.slice(j, nextJ), at: [i, j] });
    }
    [i, j] = [nextI + 1, nextJ + 1];
  }
  return edits;
}

export const isTransposition = ({ typed, expected }: Edit): boolean =>
  typed.length === 2 && expected === typed.charAt(1) + typed.charAt(0);
