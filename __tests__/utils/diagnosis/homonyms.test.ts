import { declineAdjective } from '../../../content/tools/lexicon/adjectives';
import { dictionaryOf } from '../../../src/utils/diagnosis/dictionary/Dictionary';
import { sentenceWords } from '../../../src/utils/diagnosis/sentenceWords';
import { course } from '../../support/course';

const ALIVE = {
  id: 'alive',
  lemma: 'живий',
  stressed: 'живи́й',
  pos: 'adjective',
  meanings: ['alive'],
  forms: declineAdjective('живи́й'),
};
const dictionary = dictionaryOf({
  words: [...course().words.filter(({ lemma }) => lemma !== ALIVE.lemma), ALIVE],
  names: course().names,
});

test.each([
  ['Я тут живу́.', 'to live'],
  ['Там живе́ моя́ до́нька.', 'to live'],
  ['Живу́ в Ки́єві.', 'to live'],
  ['Я тут живу́ й працю́ю.', 'to live'],
  ['Я люблю́ живу́ му́зику.', 'alive'],
  ['Це де́рево живе́.', 'alive'],
])('a verb that is spelled like an adjective is told from it in %s', (sentence, meaning) => {
  const word = sentenceWords(sentence, dictionary).find(({ text }) => /^жив/i.test(text));
  expect(word?.meanings[0]).toBe(meaning);
});
