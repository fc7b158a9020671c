import { shuffle, shuffleTiles } from '../../content/tools/compile/shuffle';
import { packSchema } from '../../src/utils/course/pack';
import { buildTwins, grade } from '../../src/utils/grading/grade';
import { compileSample } from './support/courses';
import { COFFEE, LEXICON, SAMPLE } from './support/sample';

const { pack, findings, clips } = compileSample();
const exercises = pack.lessons.flatMap(lesson => lesson.exercises);
const byId = (items, id: string) => items.find(item => item.id === id);

test('the sample compiles to a valid pack whose answers the grader accepts', () => {
  expect(findings).toEqual([]);
  expect(packSchema.parse(pack)).toEqual(pack);
  for (const exercise of exercises) {
    for (const answer of exercise.accepted) {
      expect(grade(exercise, answer, buildTwins(pack.twins)).correct).toBe(true);
    }
  }
});

test.each([
  ['letters.1', 'letterSound', 'м', false, ['m'], 'm n w'],
  ['letters.2', 'letterSound', 't', false, ['т'], 'а м т'],
  ['coffee.1', 'listenPick', '', true, ['До́брий день!'], 'До́брий день! Ма́ма там. Я вдо́ма.'],
  ['coffee.2', 'listenPick', 'Я вдо́ма.', true, ['I am at home.'], 'I am at home. I am there.'],
  ['coffee.3', 'listenPick', 'Ма́ма в ме́не.', true, ['With me'], 'At home With me'],
  ['coffee.4', 'tileTranslate', 'I drink coffee.', false, ['ка́ву'], 'ка́ва ка́ву'],
  [
    'coffee.5',
    'tileTranslate',
    'Mum is drinking the new coffee.',
    false,
    ["Ма́ма п'є нову́ ка́ву.", "Ма́ма нову́ ка́ву п'є."],
    "ка́ву ма́ма нову́ п'ю п'є",
  ],
  [
    'coffee.6',
    'typeAnswer',
    'I drank coffee.',
    false,
    ['Я пив ка́ву.', 'Пив ка́ву.', 'Я пила́ ка́ву.', 'Пила́ ка́ву.'],
    '',
  ],
  ['coffee.7', 'typeAnswer', '', true, ['Том там.'], ''],
])('exercise %s is a %s', (id, type, prompt, isHeard, accepted, options) => {
  const exercise = byId(exercises, id);
  const audioKey = isHeard ? exercise.phrase.audioKey : null;
  expect(exercise).toMatchObject({ type, prompt, audioKey, accepted, grammarId: 'objects' });
  expect(exercise.options.toSorted().join(' ')).toBe(options);
});

test('an exercise has its frame, its question and its explanations', () => {
  expect(byId(exercises, 'coffee.4').frame).toEqual({ before: "Я п'ю ", after: '.' });
  expect(byId(exercises, 'coffee.3').instruction).toBe('Where is Mum?');
  expect(byId(exercises, 'coffee.6').explanations).toEqual([
    { match: 'я пив кава', text: 'Ка́ва changes.' },
    { match: '*', text: 'The past has gender.' },
  ]);
});

test('the right option lands anywhere, and tiles never spell the answer', () => {
  const seeds = Array.from({ length: 60 }, (_, index) => `lesson.${index}`);
  const places = seeds.map(seed => shuffle(['right', 'a', 'b'], seed).indexOf('right'));
  expect(new Set(places)).toEqual(new Set([0, 1, 2]));
  for (const seed of seeds) expect(shuffleTiles(['я', 'тут'], [], seed)).toEqual(['тут', 'я']);
});

test('cards know how many exercises come before them', () => {
  expect(pack.lessons[0].cards.map(({ kind, position }) => `${kind} ${position}`)).toEqual([
    'letters 0',
    'letters 1',
    'words 1',
  ]);
});

test('a word has its table and its lessons', () => {
  const { forms, lessonIds, lemma } = byId(pack.words, 'pyty');
  expect({ lemma, lessonIds }).toEqual({ lemma: 'пити', lessonIds: ['coffee'] });
  expect(forms.slice(0, 2)).toEqual([
    { label: 'infinitive', value: 'пи́ти', tags: ['inf'] },
    { label: 'present, я', value: "п'ю", tags: ['pres', '1', 'sg'] },
  ]);
  expect(byId(pack.words, 'mama').forms[1].label).toBe('genitive singular');
  expect(byId(pack.words, 'mama').lessonIds).toEqual(['letters', 'coffee']);
  expect(byId(pack.words, 'ya').forms[2]).toMatchObject({ value: 'ме́не', tags: ['gen', 'prep'] });
  expect(pack.twins).toContainEqual(['вдома', 'удома']);
});

test('a speaker or "f> " picks the voice, and what sounds the same shares a clip', () => {
  const heard = key => clips.find(clip => clip.key === key).utterances[0];
  const [mum, tom] = pack.lessons[1].cards[2].lines;
  expect([heard(mum.audioKey).voice, heard(tom.audioKey).voice]).toEqual(['natalia', 'anatol']);
  expect(heard(byId(exercises, 'coffee.2').audioKey).voice).toBe('natalia');
  expect(byId(exercises, 'coffee.1').audioKey).toBe(byId(pack.words, 'dobryi-den').audioKey);
  expect(heard(byId(pack.words, 'v').audioKey).text).toBe('У');
});

test('a grammar module has its blocks and the unit that first uses it', () => {
  const [module] = pack.grammar;
  expect(module).toMatchObject({
    unitId: 'alphabet',
    miniExercises: [{ id: 'grammar.objects.1' }],
  });
  expect(module.bodyBlocks[1]).toEqual({
    type: 'table',
    head: ['', 'Subject', 'Object'],
    rows: [['coffee', 'ка́ва', 'ка́ву']],
  });
});

test('a season recurs from last year to six years ahead, across New Year', () => {
  const seasons = pack.culture.filter(item => item.kind === 'seasonal');
  expect(seasons.map(({ id }) => Number(id.slice(-4)))).toEqual([
    2026, 2027, 2028, 2029, 2030, 2031, 2032, 2033,
  ]);
  expect(seasons[1]).toMatchObject({
    activeFrom: '2027-12-24',
    activeTo: '2028-01-06',
    quiz: [{ id: 'quiz.winter-2027.1' }],
  });
});

test('a season can follow Orthodox Easter', () => {
  const { culture } = compileSample({
    'seasons/winter.yaml': ['from: 12-24\nto: 01-06', 'from: easter-7\nto: easter'],
  }).pack;
  expect(byId(culture, 'winter-2027')).toMatchObject({
    activeFrom: '2027-04-25',
    activeTo: '2027-05-02',
  });
  expect(byId(culture, 'winter-2028')).toMatchObject({
    activeFrom: '2028-04-09',
    activeTo: '2028-04-16',
  });
});

test("another publisher's episode has audio only once a feed has given it", () => {
  const sound = { audioUrl: 'https://example.org/1.mp3', durationSec: 600 };
  const fed = compileSample({ 'podcasts/feeds.json': JSON.stringify({ 'theirs-1': sound }) });
  expect(byId(fed.pack.podcasts, 'theirs')).toMatchObject({ synthetic: false, episodes: [sound] });
  expect(byId(pack.podcasts, 'theirs').episodes[0]).toMatchObject({
    audioUrl: null,
    durationSec: null,
    number: 1,
  });
  expect(byId(pack.podcasts, 'theirs').feed).toEqual({
    url: 'https://example.org/feed',
    prefix: 'TS',
  });
});

test.each([
  ['CRLF', text => text.replaceAll('\n', '\r\n')],
  ['a BOM', text => `\ufeff${text}`],
  ['curly apostrophes', text => text.replaceAll("'", '’')],
  ['modifier apostrophes', text => text.replaceAll("'", 'ʼ')],
  ['decomposed letters', text => text.normalize('NFD')],
  ['a document marker', text => (text.includes(':') ? `# Ours\n---\n${text}` : text)],
  ['capital booleans', text => text.replaceAll('true', 'TRUE')],
  ['trailing spaces', text => text.replaceAll('\n', '  \n')],
])('files saved with %s compile to the same pack', (_, save) => {
  const files = Object.entries(SAMPLE).map(([path, text]) => [path, save(text)]);
  const saved = compileSample(Object.fromEntries(files));
  expect(saved.findings).toEqual([]);
  expect(saved.pack).toEqual(pack);
});

test("a unit's level is the one in its unit.yaml, or A1", () => {
  const withLevel = level =>
    compileSample({ 'units/02-cafe/unit.yaml': ['lessons:', `level: ${level}\nlessons:`] });
  expect(withLevel('A2').pack.units.map(({ level }) => level)).toEqual(['A1', 'A2']);
  expect(withLevel('A9').findings).toMatchObject([
    { line: 3, message: expect.stringMatching(/A9/) },
  ]);
});

test("a word's further examples follow its first, are voiced and reach the review", () => {
  const first = '  example: Ма́ма там. = Mum is there.\n';
  const more = `${first}  moreExamples:\n    - Ма́ма вдо́ма, я там. = Mum is at home, I am there.\n`;
  const course = compileSample({ [LEXICON]: [first, more] });
  const { examples } = byId(course.pack.words, 'mama');
  expect(course.findings).toEqual([]);
  expect(examples.map(({ uk }) => uk)).toEqual(['Ма́ма там.', 'Ма́ма вдо́ма, я там.']);
  expect(course.clips).toHaveLength(clips.length + 1);
  expect(course.pack.sentences.map(({ phrase }) => phrase)).toContainEqual(examples[1]);
});

test('an answer may end a verb in -сь, even one that the lexicon lacks', () => {
  const { pack } = compileSample({
    [COFFEE]: ['type: (Я) (пив/пила́) ка́ву.', 'type: (Я) (пив ка́ву|залиша́юся).'],
  });
  const exercise = pack.lessons[1].exercises[5];
  const twins = buildTwins(pack.twins);
  expect(grade(exercise, 'я залишаюсь', twins).correct).toBe(true);
  expect(grade(exercise, 'я залишаю', twins).correct).toBe(false);
});
