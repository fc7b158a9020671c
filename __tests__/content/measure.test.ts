import fc from 'fast-check';

import { errorRates, splitTranscript } from '../../content/tools/measure/errorRates';

test('errors are counted in letters and words, not in case, stress or punctuation', () => {
  const right = { said: "Це м'я́со?", heard: 'це мясо.' };
  expect(errorRates([right])).toEqual({ characters: 0, words: 0 });
  expect(errorRates([right, { said: 'Там кіт', heard: 'Там кит є' }])).toEqual({
    characters: 3 / 14,
    words: 2 / 4,
  });
});

test.each([
  ['Та то там. Де кіт? Так.', ['та то там', 'де кіт', 'так']],
  ['Тато там. Так.', ['тато там', '', 'так']],
  ['', ['', '', '']],
])('the transcript %j is shared out among its lines', (transcript, shares) => {
  expect(splitTranscript(transcript, ['Та́то там.', 'Де кіт?', 'Так.'])).toEqual(shares);
});

test('a faultless transcript is cut into the lines that were said', () => {
  const word = fc.constantFrom('я', 'так', 'там', 'тато');
  const line = fc.array(word, { minLength: 1, maxLength: 4 }).map(words => words.join(' '));
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), lines => {
      expect(splitTranscript(lines.join('. '), lines)).toEqual(lines);
    }),
    { seed: 1 },
  );
});
