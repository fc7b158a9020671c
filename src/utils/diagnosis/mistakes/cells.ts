import { clash, type Entry, type Feature, isModifier, isVerb } from '../dictionary/entry';

/** Two cells of one word's table, and what sets them apart. */
export interface Contrast {
  typed: Entry;
  expected: Entry;
  features: Feature[];
}

export function contrast(typed: Entry, expected: Entry): Contrast {
  const differs = (feature: Feature) => clash(typed, expected, feature);
  const isPlural = typed.number === 'pl' || expected.number === 'pl';
  const features: Feature[] = [];
  if (differs('tense')) features.push('tense');
  if (differs('person')) features.push('person');
  if (differs('case') || (isModifier(expected) && differs('animacy'))) features.push('case');
  if (differs('number')) features.push('number');
  if (differs('gender') && !isPlural) features.push('gender');
  return { typed, expected, features };
}

/** Of two readings that are equally near, the learner meant the plainer. */
function oddness({ typed }: Contrast): number {
  if (isVerb(typed)) return typed.tense === 'imp' ? 0.5 : 0;
  if (typed.case === 'nom') return 0;
  return typed.case === 'acc' ? 0.1 : typed.case === 'voc' ? 0.5 : 0.2;
}

/** The likeliest reading of a wrong form: the one nearest to what was needed. */
export function nearestContrast(typed: Entry[], expected: Entry[]): Contrast | undefined {
  const distance = (each: Contrast) => each.features.length + oddness(each);
  return expected
    .flatMap(wanted =>
      typed.filter(({ lexeme }) => lexeme === wanted.lexeme).map(own => contrast(own, wanted)),
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}
