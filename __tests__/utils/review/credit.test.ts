import { creditWords } from '../../../src/utils/review/credit';
import { card, idOf, outcomeOf, TODAY } from './support';

const phrase = { uk: "Сестра́ п'є ка́ву.", en: 'My sister is drinking coffee.', audioKey: 'clip' };
const base = { phrase, prompt: phrase.en, audioKey: null, options: [], accepted: [phrase.uk] };
const typed = { ...base, type: 'typeAnswer' };
const gap = {
  ...base,
  type: 'tileTranslate',
  accepted: ['ка́ву'],
  frame: { before: "Сестра́ п'є ", after: '.' },
};
const meaning = {
  ...base,
  type: 'listenPick',
  accepted: [phrase.en],
  options: [phrase.en, 'My sister is drinking tea.', 'My brother is drinking coffee.'],
};
const LEMMAS = ['сестра', 'пити', 'кава'];

/** Each word's new interval, or null where it is left as it was. All three are due. */
function intervalsAfter(outcomes, intervalDays = 8) {
  const learned = LEMMAS.map(idOf);
  const cards = Object.fromEntries(learned.map(id => [id, card(intervalDays)]));
  const changed = creditWords(outcomes, { learned }, cards, TODAY);
  return learned.map(id => changed.get(id)?.intervalDays ?? null);
}

test.each([
  ['a written sentence counts for all its words', typed, "сестра п'є каву", [20, 20, 20]],
  ['a gap counts for its one word', gap, 'ка́ву', [null, null, 20]],
  ['another word lapses only the word that it replaced', typed, "сестра п'є воду", [null, null, 0]],
  ['a missing word lapses alone', typed, 'сестра каву', [null, 0, null]],
  ['a wrong ending lapses no word', typed, "сестра п'є кава", [null, null, null]],
  ['a wrong ending in a gap lapses no word', gap, 'ка́ва', [null, null, null]],
  ['a wrong word in a gap lapses the word of the gap', gap, 'во́ду', [null, null, 0]],
  ['Latin letters say nothing of the words', typed, 'sestra pye kavu', [null, null, null]],
  [
    'a dictation shows no meaning',
    { ...typed, audioKey: 'clip', prompt: '' },
    phrase.uk,
    [null, null, null],
  ],
  [
    'a wrong meaning lapses the word that it got wrong',
    meaning,
    meaning.options[1],
    [null, null, 0],
  ],
])('%s', (_, exercise, answer, intervals) => {
  expect(intervalsAfter([outcomeOf(exercise, answer)])).toEqual(intervals);
});

test('a word that the answer rightly left out gets nothing', () => {
  const exercise = { ...typed, accepted: [phrase.uk, "П'є ка́ву."] };
  expect(intervalsAfter([outcomeOf(exercise, "п'є каву")])).toEqual([null, 20, 20]);
});

test('a gap that takes only an ending counts for no word', () => {
  const ending = { ...gap, accepted: ['у'], frame: { before: "Сестра́ п'є ка́в", after: '.' } };
  expect(intervalsAfter([outcomeOf(ending, 'у')])).toEqual([null, null, null]);
});

test('a hint makes it Hard', () => {
  expect(intervalsAfter([outcomeOf(typed, phrase.uk, { hinted: true })])).toEqual([10, 10, 10]);
});

test('a meaning counts for the words that no option gives away, and fully only while they are new', () => {
  const outcomes = [outcomeOf(meaning, phrase.en)];
  expect(intervalsAfter(outcomes, 1)).toEqual([3, null, 3]);
  expect(intervalsAfter(outcomes, 8)).toEqual([10, null, 10]);
});

test('a second try is Hard, and brings a lapsed word back tomorrow', () => {
  const tries = [
    outcomeOf(typed, "сестра п'є воду"),
    outcomeOf(typed, phrase.uk, { scored: false }),
  ];
  expect(intervalsAfter(tries)).toEqual([10, 10, 1]);
});

test('a word that fails twice in a run loses ease once', () => {
  const tries = [outcomeOf(gap, 'во́ду'), outcomeOf(gap, 'во́ду', { scored: false })];
  const id = idOf('кава');
  expect(creditWords(tries, { learned: [id] }, { [id]: card(8) }, TODAY).get(id).ease).toBe(2.3);
});

test("a lesson's own words are due tomorrow whatever was answered, and others wait for their lesson", () => {
  const taught = [idOf('кава')];
  const changed = creditWords(
    [outcomeOf(typed, "сестра п'є воду"), outcomeOf(typed, phrase.uk)],
    { learned: [], taught },
    {},
    TODAY,
  );
  expect([...changed]).toEqual([
    [taught[0], { ease: 2.5, intervalDays: 1, dueDate: '2027-03-11', ratedOn: TODAY }],
  ]);
});

test('a second device that reviews on the same day does not stretch an interval again', () => {
  const id = idOf('кава');
  const review = cards =>
    Object.fromEntries(creditWords([outcomeOf(gap, 'ка́ву')], { learned: [id] }, cards, TODAY));
  const first = review({ [id]: card(8) });
  expect(first[id].intervalDays).toBe(20);
  expect(review(first)).toEqual(first);
});
