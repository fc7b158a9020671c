import type { BetterWording } from '../../../src/utils/course/pack';
import { normalize } from '../../../src/utils/grading/normalize';
import type { Compilation } from './Compilation';
import { readSides } from './questions';

export const BETTER_FILE = 'better.yaml';

/** The wordings that we accept but do not teach, each with its note. */
export function readBetter(course: Compilation): BetterWording[] {
  if (!course.source.has(BETTER_FILE)) return [];
  return course.source
    .yaml(BETTER_FILE)
    .items()
    .map(item => {
      item.allow(['wording', 'forms', 'note']);
      const forms = [item.get('wording'), ...item.list('forms')].flatMap(field => {
        const readings = readSides(field).flat();
        if (field.text() && readings.some(reading => normalize(reading) === '')) {
          field.report('One reading has no words at all. Make some part of it required.');
        }
        return readings.map(reading => normalize(course.rough(field, reading)));
      });
      return { forms: [...new Set(forms)].filter(Boolean), note: course.prose(item.get('note')) };
    });
}
