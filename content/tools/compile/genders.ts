import type { SpeakerGender } from '../../../src/utils/course/aboutYou';
import type { Field } from '../source/Field';
import { expandSides, NotationError } from '../text/notation';

export type Gendered<Value> = Record<SpeakerGender, Value>;

/** A man's readings are the left sides of the `/` groups, and a woman's the right. */
export function expandGenders(field: Field, text: string): Gendered<string[]> {
  try {
    const [m = [], f = m, ...more] = expandSides(text);
    if (more.length > 0) field.report('A "/" group here has two sides: a man\'s, then a woman\'s.');
    return { m, f };
  } catch (error) {
    if (!(error instanceof NotationError)) throw error;
    field.report(error.message);
    return { m: [], f: [] };
  }
}
