import fc from 'fast-check';

import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { kindOf } from '../../../src/utils/exercise/kinds';
import { glossAt, listGlosses } from '../../../src/utils/gloss/lookUp';
import { overlaps, wordsOf } from '../../../src/utils/gloss/passage';
import { normalize, normalizeWords } from '../../../src/utils/grading/normalize';
import { gapsIn, inFrame } from '../../../src/utils/grading/readings';
import { Job } from '../../../src/utils/steps/Job';
import { course } from '../../support/course';

const dictionary = dictionaryOf(course());
const exercises = course().lessons.flatMap(lesson => lesson.exercises);

const placeOf = (text, word) => [text.indexOf(word), text.indexOf(word) + word.length];
const tap = (text, word, more = {}) => glossAt({ text, ...more }, placeOf(text, word), dictionary);
const tappable = text => wordsOf({ text }).map(word => text.slice(...word));

test('a word has the form that its sentence settles', () => {
  expect(tap("Я п'ю ка́ву.", 'ка́ву')).toMatchObject({
    meaning: 'coffee',
    form: "From ка́ва: accusative, the object of п'ю",
  });
  expect(tap('Це мій телефо́н.', 'телефо́н').form).not.toMatch(/accusative/i);
  expect(tap('Я ба́чу телефо́н.', 'телефо́н').form).toMatch(/accusative/i);
});

test('a set phrase is glossed whole from any of its words', () => {
  const text = 'Ка́ву, будь ла́ска!';
  for (const word of ['будь', 'ла́ска']) {
    expect(tap(text, word)).toMatchObject({
      meaning: "please, you're welcome, here you are",
      at: placeOf(text, 'будь ла́ска'),
    });
  }
});

test('a word that the course lacks has no meaning', () => {
  expect(tap('Це ґрунтозна́вство.', 'ґрунтозна́вство')).toMatchObject({
    meaning: undefined,
    lexemeId: undefined,
  });
});

test('in English prose, letters and endings are not words', () => {
  expect(tappable('The letter я turns -ою into ка́вою, as in я п’ю.')).toEqual([
    'ка́вою',
    'я',
    'п’ю',
  ]);
  expect(tappable('Я — 👩‍👩‍👧 — тут.')).toEqual(['Я', 'тут']);
});

test('a set phrase is not glossed while part of it is a gap', () => {
  const text = 'До́брий день!';
  expect(tap(text, 'день', { hidden: [placeOf(text, 'До́брий')] })).toMatchObject({
    word: 'день',
    meaning: 'day',
  });
});

test('a form is given without the hidden word that decides it', () => {
  const text = "Я п'ю ка́ву.";
  expect(tap(text, 'ка́ву', { hidden: [placeOf(text, "п'ю")] }).form).toBe('From ка́ва: accusative');
});

test('no gloss in a gap sentence of the course covers or names the answer', () => {
  const gapped = exercises.filter(exercise => kindOf(exercise).frame);
  expect(gapped.length).toBeGreaterThan(50);
  for (const exercise of gapped) {
    const [right] = exercise.accepted;
    const passage = { text: inFrame(exercise, right), hidden: gapsIn(exercise, right) };
    const leaks = new Job(listGlosses([passage], dictionary))
      .finish()
      .filter(
        ({ at, meaning = '', form = '' }) =>
          passage.hidden.some(gap => overlaps(gap, at)) ||
          normalizeWords(`${meaning} ${form}`).some(word => normalizeWords(right).includes(word)),
      );
    expect(leaks).toEqual([]);
  }
});

test('every word gets its own gloss, whatever stands around it', () => {
  const piece = fc.oneof(
    fc.constantFrom(...exercises.map(({ phrase }) => phrase.uk)),
    fc.constantFrom('👍🏽', 'OK', '2', '«', '\u200b', '\n', ' — ', '-', '’', 'ʼ', 'ы', 'г\u0301'),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 6 }), pieces => {
      const text = pieces.join('');
      for (const word of wordsOf({ text })) {
        const gloss = glossAt({ text }, word, dictionary);
        expect(normalize(gloss.word)).toBe(normalize(text.slice(...gloss.at)));
      }
    }),
    { seed: 18, numRuns: 300 },
  );
});
