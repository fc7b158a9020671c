import { type Cut, cutsOfBoth } from '../dictionary/endings';
import { isNoun } from '../dictionary/analysis';
import type { Token } from '../sentence/token';
import { describeStemChange } from '../spelling/stems';
import { spell } from './words';

/** The changes inside a noun that are worth knowing: стіл and стола́, день and дня, рука́ and руці́. */
const INNER_CHANGE =
  /^(?:[іїоеє] becomes [іїоеє]|[ое] (?:drops out|is added)|[кгхцзс] becomes [кгхцзс])$/;

function describeEndings([{ ending: from }, { ending: to }]: [Cut, Cut]): string {
  if (!from) return `add -${to}`;
  return to ? `-${from} becomes -${to}` : `drop -${from}`;
}

function describeSteps(typed: string, { key, analyses: [analysis] }: Token): string | undefined {
  // Nobody learns мій and мого́, or два and двох, by their endings.
  if (!analysis || analysis.lexeme.pos === 'pronoun' || analysis.lexeme.pos === 'numeral')
    return undefined;
  const cuts = cutsOfBoth(typed, key, analysis).filter(([from, to]) => from.ending !== to.ending);
  const regular = cuts.find(([from, to]) => from.stem === to.stem);
  if (regular) return describeEndings(regular);

  for (const [from, to] of isNoun(analysis) ? cuts : []) {
    const inner = describeStemChange(from.stem, to.stem) ?? '';
    const isInside = !from.stem.startsWith(to.stem) && !to.stem.startsWith(from.stem);
    if (isInside && INNER_CHANGE.test(inner)) {
      return `${describeEndings([from, to])}, and inside the word ${inner}`;
    }
  }
  return undefined;
}

/** How the learner's form turns into the right one: "So -а becomes -у: ка́ву." */
export function describeChange(typed: string, expected: Token): string {
  const steps = describeSteps(typed, expected);
  return steps ? `So ${steps}: ${spell(expected)}.` : `So it is ${spell(expected)}.`;
}
