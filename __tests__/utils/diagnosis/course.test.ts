import fc from 'fast-check';

import { diagnose } from '../../../src/utils/diagnosis/diagnose';
import { explainWords } from '../../../src/utils/diagnosis/gloss';
import { textOf } from '../../../src/utils/diagnosis/marks';
import { grade } from '../../../src/utils/grading/grade';
import { normalize, normalizeWords } from '../../../src/utils/grading/normalize';
import { ALPHABET, countSyllables } from '../../../src/utils/text/script';
import { SEEDED } from '../../support/arbitraries';
import { course } from '../../support/course';
import { dictionary, twins } from './support';

const exercises = course().lessons.flatMap(lesson => lesson.exercises);
const typed = exercises.filter(({ type }) => type === 'typeAnswer');
const FORM_KINDS = ['case', 'gender', 'number', 'person', 'tense', 'register'];

/** Ukrainian of several syllables with no stress mark, other than endings and the learner's own words. */
const unstressedIn = text =>
  (text.replace(/“[^”]*”|(?<=\s)-\p{L}+/gu, '').match(/(?:[а-яґєії']\u0301?)+/giu) ?? []).filter(
    word => countSyllables(word) > 1 && !word.includes('\u0301'),
  );

test('a word swapped for another of its forms is diagnosed as a form, in well-made prose', () => {
  const swaps = typed.flatMap(exercise => {
    const words = normalizeWords(exercise.phrase.uk);
    return words.flatMap((word, place) => {
      const forms = new Set(dictionary.lookUp(word)[0]?.lexeme.forms.map(f => normalize(f.value)));
      return [...forms]
        .filter(form => !form.includes(' '))
        .map(form => ({ exercise, answer: words.with(place, form).join(' ') }));
    });
  });
  const diagnoses = swaps
    .filter(({ exercise, answer }) => !grade(exercise, answer, twins).correct)
    .map(({ exercise, answer }) => diagnose(exercise, answer, dictionary, twins));

  const asForms = diagnoses.filter(({ kinds }) => FORM_KINDS.includes(kinds[0]));
  expect(diagnoses.length).toBeGreaterThan(5000);
  expect(asForms.length / diagnoses.length).toBeGreaterThan(0.95);
  const texts = new Set(asForms.map(({ mistakes }) => mistakes[0].text));
  expect([...texts].filter(text => /undefined|false| {2}| [.,]|[^.]$/.test(text))).toEqual([]);
  expect([...texts].flatMap(unstressedIn)).toEqual([]);
});

test('every sentence of the course is read word by word, with nothing lost', () => {
  // The alphabet's listening pairs (кит, кіт) train the ear with words that are not taught.
  const isPair = ({ type, prompt, phrase }) =>
    type === 'listenPick' && prompt === '' && !phrase.uk.includes(' ');
  const sentences = exercises.filter(each => each.type !== 'letterSound' && !isPair(each));
  for (const { phrase } of sentences) {
    const { glosses } = explainWords(phrase.uk, dictionary, phrase.en);
    expect(normalize(glosses.map(({ word }) => word).join(' '))).toBe(normalize(phrase.uk));
    expect(glosses.filter(({ meaning }) => !meaning)).toEqual([]);
  }
});

const courseWord = fc.constantFrom(...new Set(typed.flatMap(e => normalizeWords(e.phrase.uk))));
const noise = fc.string({ unit: fc.constantFrom(...`${ALPHABET}ыэiaO'-—,. 7\u0301\u200b🙂`) });
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.array(fc.oneof(courseWord, noise, fc.constant('constructor'))).map(words => words.join(' ')),
);

test('whatever is typed for whatever sentence, a wrong answer gets a mistake and both are shown whole', () => {
  const question = fc.oneof(
    fc.constantFrom(...typed),
    anyText.filter(text => normalize(text) !== '').map(text => ({ accepted: [text] })),
  );
  fc.assert(
    fc.property(question, anyText, (asked, answer) => {
      fc.pre(!grade(asked, answer, twins).correct);
      const diagnosis = diagnose(asked, answer, dictionary, twins);
      expect(diagnosis.mistakes[0].text).not.toMatch(/undefined|^$/);
      expect(normalize(textOf(diagnosis.answer))).toBe(normalize(answer));
      expect(asked.accepted.map(normalize)).toContain(normalize(textOf(diagnosis.expected)));
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});
