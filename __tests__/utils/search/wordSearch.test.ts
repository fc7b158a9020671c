import fc from 'fast-check';

import { meaningKey } from '../../../src/utils/search/keys';
import { searchJob } from '../../../src/utils/search/wordSearch';
import { ALPHABET, removeStress } from '../../../src/utils/text/script';
import { transliterate } from '../../../src/utils/text/transliterate';
import { SEEDED } from '../../support/arbitraries';
import { course } from '../../support/course';

const { words } = course();
const search = searchJob(words).finish();

const LATIN = 'abcdefghijklmnopqrstuvwxyz';

const lemmasFor = query => search(query).map(({ word }) => word.lemma);

test.each([
  ['form', word => [word.stressed, ...word.forms.map(form => removeStress(form.value))]],
  ['meaning', word => word.meanings],
  ['transliteration', word => [transliterate(word.stressed)]],
])('every %s of every word finds it in the top five', (_kind, queriesFor) => {
  const misses = words.flatMap(word =>
    queriesFor(word).filter(
      query =>
        !search(query)
          .slice(0, 5)
          .some(hit => hit.word === word),
    ),
  );
  expect(misses).toEqual([]);
});

test.each([
  ['стола', 'стіл'],
  ['СТОЛА́', 'стіл'],
  ['table', 'стіл'],
  ['Tables', 'стіл'],
  ['read', 'читати'],
  ['to change', 'міняти'],
  ['to underst', 'розуміти'],
  ['pryvit', 'привіт'],
  ['privit', 'привіт'],
  ['привiт', 'привіт'],
  ['dyakuyu', 'дякувати'],
  ['diakuiu', 'дякувати'],
  ['dobryi den', 'добрий день'],
  ['  добрий   д', 'добрий день'],
  ['украіна', 'Україна'],
  ['сім’я', "сім'я"],
  ['сімʼя', "сім'я"],
  ['мясо', "м'ясо"],
  ['вчусь', 'вчитися'],
  ['буду', 'бути'],
])('%s finds %s first', (query, lemma) => {
  expect(lemmasFor(query)[0]).toBe(lemma);
});

test.each(
  Object.entries({
    'irregular plurals':
      'children дитина, people людина, feet нога, teeth зуб, knives ніж, men чоловік',
    'irregular verbs': 'went іти, ate їсти, bought купити, slept спати, was бути, got up вставати',
    comparatives:
      'worse гірший, worst поганий, bigger великий, happiest щасливий, further далеко, best добрий',
    'regular forms': 'cities місто, potato картопля, lying лежати, swimming плавати, cried плакати',
    'American words': 'bathroom туалет, subway метро, candy цукерка, pants штани, mom мама',
    'American spellings': 'color колір, center центр, traveled подорожувати, gray сірий',
    'family and everyday words': 'grandma бабуся, grandpa дідусь, kids дитина, thanks дякувати',
    'Latin spellings':
      'borscht борщ, boršč борщ, groshi гроші, govoryty говорити, xlib хліб, chlib хліб, scho що, ' +
      'szczo що, cukor цукор, woda вода, zhytia життя, mojna можна, preeveet привіт, Kiev Київ',
    digits: "5 п'ять, 20 двадцять, 2nd другий, 300 триста, 0 нуль, 1.000 тисяча",
  }),
)('search knows %s', (_kind, cases) => {
  const misses = cases.split(', ').filter(pair => {
    const [, query, lemma] = /^(.+) (\S+)$/.exec(pair);
    const best = search(query).slice(0, 3);
    return !best.some(({ word, kind }) => word.lemma === lemma && kind === 'whole');
  });
  expect(misses).toEqual([]);
});

test.each([
  ['125', ['сто', 'двадцять', "п'ять"]],
  ['21st', ['двадцять', 'перший']],
  ['twenty-one', ['двадцять', 'один']],
  ['I slept', ['я', 'спати']],
])('%s is found in its parts', (query, lemmas) => {
  expect(lemmasFor(query)).toEqual(expect.arrayContaining(lemmas));
  expect(lemmasFor(query)[0]).toBe(lemmas[0]);
});

const SLIPS = [
  (text, at, letter) => text.slice(0, at) + letter + text.slice(at),
  (text, at) => text.slice(0, at) + text.slice(at + 1),
  (text, at, letter) => text.slice(0, at) + letter + text.slice(at + 1),
  (text, at) => text.slice(0, at) + text.charAt(at + 1) + text[at] + text.slice(at + 2),
];

test.each([
  ['Cyrillic', ALPHABET, word => removeStress(word.forms.at(-1)?.value ?? word.lemma)],
  ['English', LATIN, word => word.meanings[0].replace(/^to /, '')],
  ['Latin letters', LATIN, word => transliterate(word.lemma)],
])('one slip in %s is forgiven, unless it spells something else', (_script, letters, spell) => {
  const slip = fc.record({
    word: fc.constantFrom(...words.filter(word => /^\p{L}{5,}$/u.test(spell(word)))),
    make: fc.constantFrom(...SLIPS),
    at: fc.nat(),
    letter: fc.constantFrom(...letters),
  });
  fc.assert(
    fc.property(slip, ({ word, make, at, letter }) => {
      const query = make(spell(word), at % spell(word).length, letter);
      const hits = search(query);
      const kinds = hits.map(({ kind }) => kind);
      const isRight = kinds.includes('whole')
        ? !kinds.includes('slip')
        : hits.some(hit => hit.word === word);
      expect({ query, isRight }).toEqual({ query, isRight: true });
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test('a sentence finds each of its words, and names the forms', () => {
  expect(
    search('Я хочу каву.').map(({ word, captions }) => [word.lemma, captions[0]?.label]),
  ).toEqual([
    ['я', undefined],
    ['хотіти', 'present, я'],
    ['кава', 'accusative singular'],
  ]);
});

const captionsOf = (query, lemma) =>
  search(query).find(({ word }) => word.lemma === lemma).captions ?? [];

test.each([
  ['mami', 'мама', ['ма́мі · dative or locative singular']],
  ['kavi', 'кава', ['ка́ві · dative or locative singular']],
  ['mamy', 'мама', ['ма́ми · genitive singular; nominative or vocative plural']],
  ['mama', 'мама', []],
  ['novi', 'новий', ['нові́ · nominative plural; accusative plural, things']],
  ['novii', 'новий', ['нові́й · dative or locative feminine']],
  ['novyi', 'новий', []],
  ['сестри́', 'сестра', ['сестри́ · genitive singular']],
  ['сестри', 'сестра', ['сестри́ · genitive singular', 'се́стри · nominative or vocative plural']],
  ['вчусь', 'вчитися', ['вчусь · present, я']],
])('%s is captioned as a form of %s', (query, lemma, captions) => {
  expect(captionsOf(query, lemma).map(it => `${it.value} · ${it.label}`)).toEqual(captions);
});

test.each([
  ['Cyrillic', removeStress],
  ['Latin', value => transliterate(removeStress(value))],
  ['stressed Cyrillic', value => value],
  ['stressed Latin', transliterate],
])('every form typed in %s letters is captioned with its own readings, all of them', (_, spell) => {
  const wrong = words.flatMap(word => {
    const headwords = [word.stressed, ...(word.twins ?? [])].map(spell);
    const forms = word.forms.filter(({ value }) => !/^бу\u0301д\S+ /.test(value));
    return forms.flatMap(({ value, label }) => {
      const query = spell(value);
      const { captions = [] } = search(query).find(hit => hit.word === word);
      const [first, ...rest] = label.split(/(?=[ ,])/);
      const isNamed = it =>
        it.value === value &&
        it.label.split('; ').some(part => part.includes(first) && part.endsWith(rest.join('')));
      const isMeaning = word.meanings.map(meaningKey).includes(meaningKey(query));
      const isRight =
        isMeaning || headwords.includes(query)
          ? captions.length === 0
          : captions.some(isNamed) && captions.every(it => spell(it.value) === query);
      return isRight ? [] : `${query}: ${JSON.stringify(captions)}`;
    });
  });
  expect(wrong).toEqual([]);
});

test.each([
  '',
  '  ',
  '?!',
  '(*',
  '🙂',
  'qqq',
  'constructor',
  'hasOwnProperty',
  'ж'.repeat(100_000),
])('nonsense %# finds nothing', query => {
  expect(search(query)).toEqual([]);
});

test('any text can be searched for, and lists no word twice', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'аві nao-’') }),
  );
  fc.assert(
    fc.property(text, query => {
      const ids = search(query).map(({ word }) => word.id);
      expect(ids).toEqual([...new Set(ids)]);
    }),
    SEEDED,
  );
});
