import { diagnose } from '../../../src/utils/diagnosis/diagnose';
import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { explainWords } from '../../../src/utils/diagnosis/gloss';
import { course } from '../../support/course';
import { twins } from './support';

/** The fields that a word had before there were classes and relations. */
const OLD_FIELDS =
  'id lemma stressed pos meanings forms gender animate aspect partnerId governs twins'.split(' ');
const asStored = words =>
  words
    .filter(({ id }) => !id.startsWith('known.'))
    .map(word => Object.fromEntries(OLD_FIELDS.map(field => [field, word[field]])));
const dictionary = dictionaryOf({
  words: asStored(course().words),
  names: asStored(course().names),
});
const mistakesIn = (right, answer) =>
  diagnose({ accepted: [right] }, answer, dictionary, twins).mistakes;

describe('with a course that was stored without word classes', () => {
  test.each([
    ['Я хоті́в би ча́ю', 'я хочу би чаю', 'You have “хочу”, and here it is хоті́в.'],
    ['У ме́не є кіт', 'у я є кіт', 'You have “я”, and here it is ме́не.'],
    ['Я ніко́ли не курю́', 'я ніколи курю', 'You left out не.'],
    ['Вона́ вдо́ма', 'вона є вдома', 'Leave out “є”.'],
  ])('a mistake of grammar in %s is only compared, and gets no label', (right, answer, text) => {
    expect(mistakesIn(right, answer)).toMatchObject([{ text, isGuess: true }]);
  });

  test('a misspelling is still explained', () => {
    expect(mistakesIn('Це ри́ба', 'це ріба')[0].text).toContain('It has и');
  });

  test('a right sentence has its meanings, and no reasons', () => {
    const { glosses, pattern } = explainWords('Мені́ подо́бається ка́ва', dictionary);
    expect(glosses.at(-1)).toMatchObject({ meaning: 'coffee', form: 'Feminine' });
    expect(pattern).toBeUndefined();
  });
});
