import { type Document, isAlias, isMap, isScalar, isSeq, type Node, Scalar, visit } from 'yaml';

/** Text that YAML accepts, but reads as something other than what the editor meant. */
export interface Slip {
  offset: number;
  message: string;
  /** The value that it spoils. */
  node: Node;
}

type Found = Omit<Slip, 'node'> | undefined;
type Rule = (scalar: Scalar, typed: string, parent: unknown) => Found;

const QUOTE_IT = 'Put the whole value in double quotes.';

const KEY = /^[a-z][a-zA-Z]*(:(?!\/\/)|\s+:)/;
const ITEM_OR_SPEAKER = /^(-(\s|$)|\S+> )/;
const MID_SENTENCE = /[\p{L}\p{M},]$/u;
const PAIRS = ['()', '«»', '“”', '<>'];
/** YAML makes a control character or an odd space of each of these. */
const ODD_ESCAPE = /^(?:[^\\]|\\[^0abtvfreN_LP])*(\\[0abtvfreN_LP])/;

const isBlock = ({ type }: Scalar) => type === Scalar.BLOCK_LITERAL || type === Scalar.BLOCK_FOLDED;
const isInline = (node: unknown) => (isSeq(node) || isMap(node)) && node.flow;

/** A long value may run on over lines, but a line that looks like a key or an item was not meant to. */
const joinedLine: Rule = (scalar, typed, parent) => {
  const isItem = scalar.type === Scalar.PLAIN && isSeq(parent);
  const isStray = (line: string, above: string) =>
    isBlock(scalar)
      ? KEY.test(line) && !MID_SENTENCE.test(above)
      : isItem || KEY.test(line) || ITEM_OR_SPEAKER.test(line) || isSecondPhrase(line, above);
  const lines = [...typed.matchAll(/\S(.*\S)?/g)];
  const stray = lines.find(
    ([line], index) => index > 0 && isStray(line, lines[index - 1]?.[0] ?? ''),
  );
  if (!stray) return undefined;

  const fix = KEY.test(stray[0])
    ? 'Line it up with the other keys, and put a space after its colon.'
    : isInline(parent)
      ? 'End the line above with a comma, or put the whole item in double quotes.'
      : 'Line it up with the other items and start it with "- ", or keep the value on one line.';
  return { offset: stray.index, message: `YAML joins this line to the value above. ${fix}` };
};

const isSecondPhrase = (line: string, above: string) =>
  line.includes(' = ') && above.includes(' = ');

/** Inside `[ ]` and `{ }` every comma ends a value, even one between brackets. */
const cutAtComma: Rule = ({ type }, typed, parent) => {
  const isLeftOpen = ([open = '', close = '']: string) =>
    typed.lastIndexOf(open) > typed.lastIndexOf(close);
  if (type !== Scalar.PLAIN || !isInline(parent) || !PAIRS.some(isLeftOpen)) return undefined;
  return { offset: 0, message: `A comma seems to cut a value at "${typed}". ${QUOTE_IT}` };
};

const oddEscape: Rule = ({ type }, typed) => {
  const [upTo = '', escape] = (type === Scalar.QUOTE_DOUBLE && ODD_ESCAPE.exec(typed)) || [];
  if (!escape) return undefined;
  const message = `YAML turns "${escape}" into an invisible character. Remove the backslash, or double it.`;
  return { offset: upTo.length - 1, message };
};

const RULES = [joinedLine, cutAtComma, oddEscape];

/** The course uses no anchors, aliases or tags, so each is text that lost its first word. */
function markedValue(node: Node, text: string): Found {
  const start = node.range?.[0] ?? 0;
  const mark = isAlias(node) ? '*' : node.anchor ? '&' : node.tag && '!';
  if (!mark) return undefined;
  const message = `YAML takes a word that starts with "${mark}" as a command, not as text. ${QUOTE_IT}`;
  return { offset: text.lastIndexOf(mark, start), message };
}

export function findSlips(document: Document, text: string): Slip[] {
  const slips: Slip[] = [];
  visit(document, {
    Node(_key, node, path) {
      const marked = markedValue(node, text);
      if (marked) slips.push({ ...marked, node });
      if (!isScalar(node) || !node.range) return;
      const [start, end] = node.range;
      // A key keeps its colon, by which joinedLine knows it.
      const typed = text.slice(start, text[end] === ':' ? end + 1 : end);
      const parent = path.findLast(each => isSeq(each) || isMap(each));
      for (const rule of RULES) {
        const found = rule(node, typed, parent);
        if (found) slips.push({ ...found, offset: start + found.offset, node });
      }
    },
  });
  return slips;
}
