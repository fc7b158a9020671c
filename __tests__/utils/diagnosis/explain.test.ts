import { explain } from '../../../src/utils/diagnosis/explain';
import { explainWords } from '../../../src/utils/diagnosis/gloss';
import { textOf } from '../../../src/utils/diagnosis/marks';
import { grade } from '../../../src/utils/grading/grade';
import { dictionary, twins } from './support';

const typed = {
  type: 'typeAnswer',
  accepted: ['Я в па́рку.', 'У па́рку я.'],
  phrase: { uk: 'Я в па́рку.', en: 'I am in the park.' },
  explanations: [
    { match: 'я в парк', text: 'foreseen' },
    { match: '*', text: 'pattern' },
  ],
};

const explanationOf = (exercise, answer) =>
  explain({ exercise, answer, verdict: grade(exercise, answer, twins) }, dictionary, twins);

test('the author speaks first, and the diagnosis only where the author did not', () => {
  expect(explanationOf(typed, 'Я в парк!')).toMatchObject({
    remarks: [{ text: 'foreseen' }],
    pattern: 'pattern',
  });
  expect(explanationOf(typed, 'я в парком')).toMatchObject({
    remarks: [{ kind: 'case' }],
    pattern: 'pattern',
  });
});

test('a right answer shows its own reading, and no mistake', () => {
  const { answer, expected, remarks, glosses } = explanationOf(typed, 'у парку я');
  expect([textOf(answer), expected, remarks]).toEqual(['У па́рку я.', undefined, []]);
  expect(glosses.map(({ word }) => word)).toEqual(['у', 'па́рку', 'я']);
  expect(explanationOf(typed, 'я у парку').remarks).toEqual([
    { text: 'Here в is more usual than у.' },
  ]);
});

test('the gloss shows the twin that was typed', () => {
  const { answer, glosses } = explanationOf(typed, 'в парку я');
  expect([textOf(answer), glosses[0].word]).toEqual(['В па́рку я.', 'в']);
});

test('a gap is diagnosed inside its sentence', () => {
  const gap = { ...typed, accepted: ['па́рку'], frame: { before: 'Я в ', after: '.' } };
  const { answer, remarks } = explanationOf(gap, 'па́рком');
  expect(textOf(answer)).toBe('Я в па́рком.');
  expect(remarks[0].text).toContain('Here it follows в');
});

test.each([
  ['listenPick', 'I am in the park.', 'I am at home.', 3],
  ['listenPick', 'До́бре.', 'Дя́кую.', 3],
  ['letterSound', 'п', 'р', 0],
])('a %s whose answer is %s gets no diagnosis', (type, right, picked, words) => {
  const explanation = explanationOf({ ...typed, type, accepted: [right] }, picked);
  expect(explanation).toMatchObject({ remarks: [], pattern: 'pattern' });
  expect([explanation.answer, explanation.expected].map(textOf)).toEqual([picked, right]);
  expect(explanation.glosses).toHaveLength(words);
});

test('word by word gives each headword its meaning and form in this sentence', () => {
  const { glosses, pattern } = explainWords('Я їм рибу з другом, будь ласка', dictionary);
  expect(glosses).toEqual([
    { word: 'я', meaning: 'I', form: 'The subject' },
    { word: 'їм', meaning: 'to eat', form: 'From ї́сти: present, the я form' },
    { word: 'ри́бу', meaning: 'fish', form: 'From ри́ба: accusative, the object of їм' },
    { word: 'з', meaning: 'with' },
    {
      word: 'дру́гом',
      meaning: expect.stringMatching(/^friend/),
      form: 'From друг: instrumental, after з',
    },
    { word: 'будь ла́ска', meaning: "please, you're welcome, here you are" },
  ]);
  expect(pattern).toMatch(/^Why ри́бу\? Here it is the object/);
});

test.each([
  ['Їм холодно', 0, 'them'],
  ['Це його брат', 1, 'his'],
  ['Я його бачу', 1, 'him'],
  ['Оренда дорога', 1, 'expensive'],
  ['Дорога довга', 0, 'road'],
  ['Тут мало солі', 1, 'not much'],
  ['Де та шапка?', 1, 'that'],
  ['чай та кава', 1, 'and'],
  ['Я з Великої Британії', 2, 'Great Britain'],
])('in %s, word %i means %s', (sentence, index, meaning) => {
  const given = explainWords(sentence, dictionary).glosses[index].meaning;
  expect(given.split(', ')[0]).toBe(meaning);
  expect(given).not.toContain(', or ');
});
