import type { Case } from '../../course/word';
import {
  type Analysis,
  clash,
  type Feature,
  isCardinal,
  isModifier,
  isNoun,
  isVerb,
} from '../dictionary/analysis';

type Category = Exclude<Feature, 'animacy'>;

/** Two cells of one word's table, and what sets them apart. */
export interface Contrast {
  typed: Analysis;
  expected: Analysis;
  features: Category[];
}

function contrast(typed: Analysis, expected: Analysis): Contrast {
  const differs = (feature: Feature) => clash(typed, expected, feature);
  const isPlural = typed.number === 'pl' || expected.number === 'pl';
  const features: Category[] = [];
  if (differs('tense')) features.push('tense');
  if (differs('person')) features.push('person');
  // The -ох of двох and п'ятьо́х is never just another way to say the number.
  const isOblique = isCardinal(expected) && typed.case === 'acc' && typed.value.endsWith('х');
  // Where the accusative is the plain form anyway, нова́ for нови́й is only the wrong gender.
  const isPlainObject =
    typed.case === 'nom' &&
    expected.case === 'acc' &&
    isModifier(expected) &&
    expected.lexeme.forms.some(
      ({ value, tags }) => value === expected.value && tags.includes('nom'),
    );
  if ((differs('case') && !isPlainObject) || differs('animacy') || isOblique) features.push('case');
  if (differs('number')) features.push('number');
  if (differs('gender') && !isPlural) features.push('gender');
  // A word left in its plain form has not been given a case. Any other was, and fails to match first.
  if (features[0] === 'case' && typed.case !== 'nom') features.push(...features.splice(0, 1));
  return { typed, expected, features };
}

/** Of two readings that are equally near, the learner meant the plainer, or one that the sentence could allow. */
function oddness({ typed }: Contrast, allowed: Case[]): number {
  if (isVerb(typed)) return typed.tense === 'imp' ? 0.5 : 0;
  if (typed.case === 'nom') return 0;
  if (typed.case === 'acc' || allowed.some(name => name === typed.case)) return 0.1;
  return typed.case === 'voc' ? 0.5 : 0.2;
}

/**
 * Whoever has to give a word an ending knows how many are meant, so за вече́рі is a singular in the
 * wrong case. Where the dictionary form would have done, the likelier reason to change it is a plural.
 */
const changesNumber = ({ expected, features }: Contrast): boolean =>
  features.includes('number') && isNoun(expected) && expected.value !== expected.lexeme.stressed;

/** The likeliest reading of a wrong form: the one nearest to what was needed. */
export function nearestContrast(
  typed: Analysis[],
  expected: Analysis[],
  allowed: Case[] = [],
): Contrast | undefined {
  const distance = (each: Contrast) =>
    each.features.length + oddness(each, allowed) + (changesNumber(each) ? 0.3 : 0);
  return expected
    .flatMap(wanted =>
      typed.filter(({ lexeme }) => lexeme === wanted.lexeme).map(own => contrast(own, wanted)),
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}
