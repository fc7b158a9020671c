import type { Exercise } from '../../../src/utils/course/lesson';
import { grade, type Question, type Twins } from '../../../src/utils/grading/grade';
import { normalize } from '../../../src/utils/grading/normalize';
import { toSpoken } from '../audio/speech';
import type { Field } from '../source/Field';
import { endsSentence } from '../text/readings';
import type { Compilation } from './Compilation';

export interface WrongAnswer {
  field: Field;
  text: string;
  explanation?: string;
}

/** An id or a flag, as in `culture: coffee` or `strict: true`. No explanation looks like one. */
const SETTING = /^[a-z0-9-]+$/;

export const readExplained = (map: Field, course: Compilation): WrongAnswer[] =>
  map.entries().map(([field, why]) => {
    const [text, explanation] = [field.text(), course.prose(why)];
    if (SETTING.test(text) && SETTING.test(explanation)) {
      field.report(`"${text}" is read as a wrong answer. Line it up with "${map.name}".`);
    }
    return { field, text, explanation };
  });

/** `wrong` is a list of options, or a map from each to its explanation. */
export function readWrongOptions(wrong: Field, right: string, course: Compilation): WrongAnswer[] {
  if (wrong.isMap) return readExplained(wrong, course);
  const options = wrong.items().map(field => ({ field, text: field.text() }));
  const fragment = options.find(({ text }) => !endsSentence(text.replace(/\s*\(.*\)$/, '')));
  if (
    fragment &&
    wrong.isInlineList &&
    endsSentence(right) &&
    options.some(o => endsSentence(o.text))
  ) {
    wrong.report(`A comma seems to cut an option at "${fragment.text}". Put it in double quotes.`);
  }
  return options;
}

/** Wrong answers must be wrong to the real grader, and tell apart from each other. */
export function verifyWrongAnswers(exercise: Question, answers: WrongAnswer[], twins: Twins): void {
  const seen = new Set<string>();
  for (const { field, text } of answers.filter(answer => answer.text !== '')) {
    const verdict = grade(exercise, text, twins);
    const key = normalize(text);
    if (verdict.correct) {
      const fix =
        verdict.swaps.length > 0
          ? 'Replace it, or add "strict: true"'
          : 'Make it differ in more than case, stress or punctuation';
      field.report(`"${text}" is graded as right, like "${verdict.matched}". ${fix}.`);
    } else if (key === '') {
      field.report(`"${text}" has no letters, so it cannot be graded. Write it as a word.`);
    } else if (seen.has(key)) {
      field.report(`"${text}" is listed twice, apart from stress and punctuation. Remove one.`);
    }
    seen.add(key);
  }
}

/** The words of a pair may differ in nothing but stress, as long as they sound different. */
export function verifyPair({ phrase }: Exercise, options: WrongAnswer[]): void {
  const heard = new Set([toSpoken(phrase.uk)]);
  for (const { field, text } of options) {
    if (heard.has(toSpoken(text)))
      field.report(`"${text}" sounds like another option. Replace it.`);
    heard.add(toSpoken(text));
  }
}
