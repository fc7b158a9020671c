import type { Steps } from './Job';

// One `JSON.parse` of the whole course would freeze a phone. So large values are written as plain
// JSON in which each item of a list has a line to itself, and are read back a line at a time.

/** A value's JSON in pieces, none of which holds more than one item of a list. */
export function* jsonPieces(value: unknown): Generator<string> {
  if (Array.isArray(value)) {
    yield '[';
    for (const [index, item] of value.entries())
      yield `${index > 0 ? ',' : ''}\n${JSON.stringify(item)}`;
    yield '\n]';
  } else if (typeof value === 'object' && value !== null) {
    const fields = Object.entries(value).filter(([, field]) => field !== undefined);
    yield '{';
    for (const [index, [name, field]] of fields.entries()) {
      yield `${index > 0 ? ',' : ''}${JSON.stringify(name)}:`;
      yield* jsonPieces(field);
    }
    yield '}';
  } else {
    yield JSON.stringify(value);
  }
}

function* linesOf(text: string): Generator<string> {
  let start = 0;
  for (let end = text.indexOf('\n'); end >= 0; end = text.indexOf('\n', start)) {
    yield text.slice(start, end);
    start = end + 1;
  }
  yield text.slice(start);
}

const opensList = (line: string): boolean => line === '[' || line.endsWith('":[');

/** Reads what `jsonPieces` wrote, an item at a time. JSON on one line is read in one step. */
export function* parseInSteps(text: string): Steps<unknown> {
  const lists: unknown[][] = [];
  let open: unknown[] | undefined;
  /** The text, with each list's number in place of its items. */
  let frame = '';
  for (const line of linesOf(text)) {
    if (open && !line.startsWith(']')) {
      open.push(JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line));
      yield;
    } else {
      open = opensList(line) ? [] : undefined;
      frame += open ? `${line}${lists.push(open) - 1}` : line;
    }
  }
  const fill = (_name: string, value: unknown) => (Array.isArray(value) ? lists[value[0]] : value);
  return JSON.parse(frame, lists.length > 0 ? fill : undefined);
}
