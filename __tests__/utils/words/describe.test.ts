import { adviceOn, kindOf } from '../../../src/utils/words/describe';

test.each([
  [{ pos: 'noun', gender: 'mf' }, 'masculine or feminine noun'],
  [{ pos: 'verb', aspect: 'perfective' }, 'perfective verb'],
  [{ pos: 'adverb' }, 'adverb'],
])('%j is a %s', (word, kind) => {
  expect(kindOf(word)).toBe(kind);
});

test.each([
  [{}, ''],
  [{ governs: ['loc', 'acc', 'gen'] }, 'It is used with the locative, accusative or genitive.'],
  [
    { twins: ['із', 'зі'], note: 'Say зі before ш.' },
    'Say зі before ш. It becomes із where that is easier to say.',
  ],
])('the advice on %j is %j', (word, advice) => {
  expect(adviceOn(word)).toBe(advice);
});
