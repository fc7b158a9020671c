import { sentenceWords } from '../../../src/utils/diagnosis/sentenceWords';
import { course } from '../../support/course';
import { diagnosisOf, dictionary } from './support';

const lemmaOf = id => course().words.find(word => word.id === id)?.lemma;

test('each word has its place, lexeme, tags and reason', () => {
  const words = sentenceWords('Ма́мо, я п’ю ка́ву, будь ла́ска.', dictionary);
  expect(words.map(word => [word.start, lemmaOf(word.lexemeId), word.tags, word.reason])).toEqual([
    [0, 'мама', ['voc', 'sg'], 'vocative'],
    [7, 'я', ['nom'], 'nominative'],
    [9, 'пити', ['pres', '1', 'sg'], 'person'],
    [13, 'кава', ['acc', 'sg'], 'direct-object'],
    [20, 'будь ласка', [], undefined],
    [25, 'будь ласка', [], undefined],
  ]);
});

test.each([
  ['Я живу в Києві', 3, 'after-v-na'],
  ['Я йду на роботу', 3, 'after-v-na'],
  ['Чай без цукру', 2, 'preposition-genitive'],
  ['Кава з молоком', 2, 'preposition-instrumental'],
  ['У брата є кіт', 1, 'owner'],
  ['Тут три столи', 2, 'after-number'],
  ['Немає води', 1, 'absence'],
  ['Це нова книжка', 1, 'agreement'],
  ['Я дзвоню мамі', 2, 'dative'],
  ['Я їду автобусом', 2, 'instrumental'],
  ['Вона читала', 1, 'past-gender'],
  ['Я хочу спати', 2, 'infinitive'],
  ['Я читала', 1, undefined],
  ['Я в метро', 2, undefined],
  ['кави', 0, undefined],
])('in %s, word %i has the reason %s', (sentence, index, reason) => {
  expect(sentenceWords(sentence, dictionary)[index].reason).toBe(reason);
});

test('the words of every sentence of the course are where they say, and nearly all are known', () => {
  const sentences = course()
    .lessons.flatMap(lesson => lesson.exercises)
    .flatMap(({ type, phrase }) => (type === 'letterSound' ? [] : phrase.uk));
  const words = sentences.flatMap(sentence =>
    sentenceWords(sentence, dictionary).map(word => ({ ...word, sentence })),
  );
  expect(words.filter(it => it.sentence.slice(it.start, it.end) !== it.text)).toEqual([]);
  expect(words.filter(word => word.lexemeId).length / words.length).toBeGreaterThan(0.99);
});

const missesOf = (...attempt) =>
  diagnosisOf(...attempt)
    .mistakes.flatMap(({ words }) => words)
    .sort((a, b) => a.index - b.index)
    .map(({ index, lexemeId, miss }) => `${index} ${lemmaOf(lexemeId)} ${miss}`);

test.each([
  ['Я їм рибу', 'я їм риба', ['2 риба form']],
  ['Я в аптеці', 'я в аптекі', ['2 аптека form']],
  ['Він читає', 'він читает', ['1 читати form']],
  ['Я читаю', 'я буду читати', ['1 читати form']],
  ['Я їм рибу', 'я їм рібу', ['2 риба spelling']],
  ['Це ліс', 'це лiс', ['1 ліс spelling']],
  ['Я їм рибу', 'я їм хліб', ['2 риба word']],
  ['Я їм рибу', 'я їм', ['2 риба word']],
  ['Вона студентка', 'вона студент', ['1 студентка word']],
  ['Вона тут', 'він тут', ['0 вона word']],
  ['Я їм рибу', 'ya yim rybu', ['0 я word', '1 їсти word', '2 риба word']],
  ['Вона вдома', 'вона є вдома', []],
  ['Він не читає', 'не читає він', ['0 він order']],
])('%s answered as %s misses %j', (right, answer, misses) => {
  expect(missesOf(right, answer)).toEqual(misses);
});

test('an unreadable answer to a gap misses only the gap', () => {
  const frame = { before: 'Я їм ', after: ' вдо́ма.' };
  expect(missesOf('ри́бу', 'rybu', { frame })).toEqual(['2 риба word']);
});

test('every mistake is given, however many there are', () => {
  const right = 'Моя сестра читає нову книжку в парку';
  expect(missesOf(right, 'мій сестри читаю новий книжка в парком')).toHaveLength(6);
});
