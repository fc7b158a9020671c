/** The notation for alternative answers, described in docs/content-format.md. */

export class NotationError extends Error {}

export const MAX_READINGS = 400;
/** Before repeats are dropped. Counted first, so that a runaway answer is refused at once. */
const MAX_EXPANSIONS = 25 * MAX_READINGS;
const MAX_LENGTH = 1000;

export const TOO_MANY_READINGS = `This has over ${MAX_READINGS} readings. Keep the likely ones.`;

type Sequence = (string | Group)[];
interface Group {
  kind: 'either' | 'linked' | 'anyOrder';
  parts: Sequence[];
}

const SYNTAX = /([()<>|/~])/;

function parse(source: string): Sequence {
  const tokens = source.split(SYNTAX).filter(token => token !== '');
  let next = 0;

  function sequence(): Sequence {
    const items: Sequence = [];
    for (let token = tokens[next]; token && !')>|/~'.includes(token); token = tokens[next]) {
      next += 1;
      items.push(token === '(' || token === '<' ? group(token) : token);
    }
    return items;
  }

  function group(opener: '(' | '<'): Group {
    const [closer, separators] = opener === '(' ? [')', ['|', '/']] : ['>', ['~']];
    const parts = [sequence()];
    const separator = separators.find(candidate => candidate === tokens[next]);
    while (separator && tokens[next] === separator) {
      next += 1;
      parts.push(sequence());
    }
    const end = tokens[next++];
    if (end === undefined) throw new NotationError(`A "${opener}" is not closed. Add "${closer}".`);
    if (end !== closer) {
      throw new NotationError(
        `"${end}" does not belong in this group. Give it brackets of its own.`,
      );
    }
    if (opener === '<') {
      if (!separator) throw new NotationError('"< >" needs parts separated by "~".');
      return { kind: 'anyOrder', parts };
    }
    if (separator === '/') return { kind: 'linked', parts };
    return { kind: 'either', parts: separator ? parts : [...parts, []] };
  }

  const whole = sequence();
  if (next < tokens.length) {
    throw new NotationError(`"${tokens[next]}" is outside any group. Add brackets or remove it.`);
  }
  return whole;
}

const groupsOf = (sequence: Sequence): Group[] =>
  sequence.flatMap(item =>
    typeof item === 'string' ? [] : [item, ...item.parts.flatMap(groupsOf)],
  );

function countSides(sequence: Sequence): number {
  const linked = groupsOf(sequence).filter(group => group.kind === 'linked');
  const [sides = 1, ...others] = new Set(linked.map(group => group.parts.length));
  if (others.length > 0) throw new NotationError('Every "/" group needs the same number of sides.');
  return sides;
}

function count(sequence: Sequence, side: number): number {
  return sequence.reduce((total: number, item) => {
    if (typeof item === 'string') return total;
    const counts = item.parts.map(part => count(part, side));
    if (item.kind === 'linked') return total * (counts[side] ?? 1);
    if (item.kind === 'either') return total * counts.reduce((sum, each) => sum + each);
    return counts.reduce((product, each, index) => product * each * (index + 1), total);
  }, 1);
}

const combine = (choices: string[][], joiner: string): string[] =>
  choices.reduce(
    (heads, tails) => heads.flatMap(head => tails.map(tail => head + joiner + tail)),
    [''],
  );

const orders = <T>(items: T[]): T[][] =>
  items.length < 2
    ? [items]
    : items.flatMap((item, index) =>
        orders(items.toSpliced(index, 1)).map(rest => [item, ...rest]),
      );

function expand(sequence: Sequence, side: number): string[] {
  const choices = sequence.map(item => {
    if (typeof item === 'string') return [item];
    if (item.kind === 'linked') return expand(item.parts[side] ?? [], side);
    const parts = item.parts.map(part => expand(part, side));
    return item.kind === 'either'
      ? parts.flat()
      : orders(parts).flatMap(each => combine(each, ' '));
  });
  return combine(choices, '');
}

/** The readings for each side of the `/` groups, untidied. With no such group there is one side. */
export function expandSides(source: string): string[][] {
  if (source.length > MAX_LENGTH) {
    throw new NotationError(`This is over ${MAX_LENGTH} characters long. Split it with "also".`);
  }
  const sequence = parse(source);
  const sides = Array.from({ length: countSides(sequence) }, (_, side) => side);
  const total = sides.reduce((sum, side) => sum + count(sequence, side), 0);
  if (total > MAX_EXPANSIONS) throw new NotationError(TOO_MANY_READINGS);
  return sides.map(side => expand(sequence, side));
}
