import { checkCourse } from '../../content/tools/checks/checkCourse';
import { loadSpeller } from '../../content/tools/checks/hunspell';
import { recordIds } from '../../content/tools/checks/publishedIds';
import { loadReference } from '../../content/tools/checks/referenceTables';
import { compileCourse } from '../../content/tools/compile/course';
import {
  asLines,
  at,
  checkSample,
  compileSample,
  type Edits,
  makeFolder,
  runTool,
  writeCourse,
  writeFiles,
} from './support/courses';
import { COFFEE, LETTERS, LEXICON, SAMPLE } from './support/sample';

let speller;
beforeAll(async () => {
  speller = await loadSpeller();
});

const check = (edits: Edits, options = {}) => checkSample(edits, { speller, ...options });

const SEASON = 'seasons/winter.yaml';

test('the sample has no finding', () => {
  expect(check({})).toEqual([]);
});

test.each([
  [COFFEE, 'Ма́мо, я', 'Мамо, я', '"Мамо" has no stress mark'],
  [COFFEE, 'Ма́мо, я', 'Ма́мо́, я', 'has two stress marks'],
  [COFFEE, 'Ма́мо, я', 'Мамо́, я', "unlike the lexicon's ма́мо"],
  [COFFEE, 'Ма́мо, я', 'Ма́мo, я', 'has the Latin letter "o"'],
  [COFFEE, 'Ма́мо, я', 'Ма́\u00adмо, я', 'Invisible character U+00AD'],
  [COFFEE, 'Ма́мо, я', 'Ма́мо, я́', 'has one syllable'],
  [COFFEE, 'Ма́мо, я', 'Ма́мо, 2 я', 'spell numbers out'],
  [COFFEE, 'Ма́мо, я', 'Та́ту, я', '"Та́ту" is no form of any word'],
  [COFFEE, 'Ма́мо, я', 'До́брий, я', 'only within "до́брий день"'],
  [COFFEE, 'Том> ', 'Хтось> ', 'The speaker "Хтось" has no voice'],
  [COFFEE, ' = Mum, I am home.', '', 'Ukrainian = English'],
  [COFFEE, 'Ма́ма в ме́не', 'Ма́ма в мене́', 'follows a preposition. Write ме́не'],
  [COFFEE, 'Ма́ма в ме́не', 'Ма́ма ме́не в', 'follows no preposition'],
  [COFFEE, 'It is a greeting.', 'Like приві́тт.', 'not in the spelling dictionary'],
  [COFFEE, 'It is a greeting.', 'Like э́то.', 'not a Ukrainian letter'],
  [COFFEE, 'It is a greeting.', 'Note: it greets.', 'Not valid YAML'],
  [COFFEE, 'It is a greeting.', 'Greeting #1.', 'drops the text after'],
  [COFFEE, '[Я вдо́ма., Ма́ма там.]', '[до́брий день]', 'graded as right'],
  [COFFEE, '[Я вдо́ма., Ма́ма там.]', '[Ма́мо, я там.]', 'A comma seems to cut'],
  [COFFEE, '[Я вдо́ма., Ма́ма там.]', '[Я там., Я там?]', 'listed twice'],
  [COFFEE, 'Я пив ка́ва:', 'Пила́ ка́ву:', 'graded as right'],
  [COFFEE, '(Я) (пив', '(Я (пив', 'is not closed'],
  [COFFEE, '_ка́ву_', 'ка́ву', 'exactly one gap'],
  [COFFEE, 'culture: coffee', 'culture: cofee', 'Did you mean "coffee"?'],
  [COFFEE, 'culture: coffee', 'cultrue: coffee', 'Unknown key "cultrue". Did you mean "culture"?'],
  [COFFEE, 'id: 2', 'id: 1', 'already used in coffee.yaml'],
  [COFFEE, '[ya, kava', '[mama, ya, kava', '"mama" is already taught in letters'],
  [LETTERS, 'wrong: [n, w], example: ма́ма', 'wrong: [n, w], example: там', '"т" before its card'],
  [LEXICON, 'ка́ви, ка́ві, ', 'ка́ви, ', '"sg" has 6 cells. Give 7'],
  [LEXICON, 'ка́ві, ка́ву', 'ка́ві, каву', '"каву" has no stress mark'],
  [LEXICON, 'ка́вою', 'ка́вой', 'not in the spelling dictionary'],
  [LEXICON, 'pos: verb', 'pos: werb', '"pos" cannot be "werb"'],
  [LEXICON, 'governs: [acc]', 'partner: vypyty', 'no word entry with the id "vypyty"'],
  ['guides/menus.yaml', 'word:kava', 'word:chai', 'no word entry with the id "chai"'],
  ['guides/menus.yaml', 'https://example.org/menus', 'ftp://example.org', 'not a web address'],
  ['grammar/objects.yaml', 'coffee | ка́ва |', 'ка́ва |', 'This row has 2 cells'],
  [SEASON, 'to: 01-06', 'to: 02-29', 'not a day of every year'],
  [SEASON, 'to: 01-06', 'to: 12-20', 'before "from"'],
  ['motifs/cafe.txt', 'rbr', 'rb', 'equal rows'],
])('in %s, "%s" written as "%s" is one finding on its line', (path, from, to, cause) => {
  const [finding, ...others] = check({ [path]: [from, to] });
  expect(others).toEqual([]);
  expect(finding).toContain(at(path, from));
  expect(finding).toContain(cause);
});

test.each<[string, Edits, string[]]>([
  [
    'a missing explanation',
    { [COFFEE]: ['    why: It is the object.\n', ''] },
    ['"why" is missing'],
  ],
  [
    'a word used before its card',
    { [LETTERS]: ['steps:\n', 'steps:\n  - { pattern: A, text: B, examples: [ка́ва = coffee] }\n'] },
    ['"ка́ва" has "к" before its card'],
  ],
  [
    'a card after the use of its word',
    { [COFFEE]: `${SAMPLE[COFFEE].replace('novyi, ', '')}  - words: [novyi]\n` },
    ['"нову́" comes before its card in coffee'],
  ],
  ['a word that is not practised', { [COFFEE]: ['~ нову́ ', '~ '] }, ['practises "novyi"']],
  ['a word that is not taught', { [COFFEE]: ['novyi, ', ''] }, ['No lesson teaches novyi']],
  [
    'a short lesson',
    { [COFFEE]: SAMPLE[COFFEE].replace(/.*id: 10.*\n/, '') },
    ['This has 9 exercises'],
  ],
  [
    'too many words',
    { [COFFEE]: ['[ya, ', '[tam, tam, tam, tam, ya, '] },
    ['This teaches 11 words', 'already taught'],
  ],
  [
    'no dialogue',
    { [COFFEE]: SAMPLE[COFFEE].replace(/ {2}- dialogue.*?(?= {2}- id)/s, '') },
    ['needs a dialogue'],
  ],
  [
    'a twin among the options',
    {
      [COFFEE]: [
        'До́брий день!\n    en: Hello!\n    wrong: [Я вдо́ма.',
        'Я вдо́ма.\n    en: Hello!\n    wrong: [Я удо́ма.',
      ],
    },
    ['practises "dobryi-den"', 'add "strict: true"'],
  ],
  ['a missing lesson', { [LETTERS]: null }, ['There is no letters.yaml']],
  [
    'an entry that lost its indentation',
    { [LEXICON]: ['  uk: ка́ва', 'uk: ка́ва'] },
    ['Not valid YAML', 'Not valid YAML'],
  ],
  [
    'a misspelled row',
    { [LEXICON]: ['sg: ка́ва', 'sq: ка́ва'] },
    ['has no table', 'Did you mean "sg"?'],
  ],
  [
    'a misstressed cell that many lines use',
    { [LEXICON]: ['ка́ві, ка́ву', 'ка́ві, каву́'] },
    ['more lines'],
  ],
  ['a misnamed file', { 'culture/tea.yml': 'title: Tea' }, ['Nothing in the course reads this']],
  [
    'another encoding',
    { 'guides/menus.yaml': Buffer.from([0x74, 0x3a, 0x20, 0xea, 0xe0]) },
    ['not UTF-8'],
  ],
  [
    'broken YAML in one entry, which hides no other mistake',
    { [LEXICON]: ['en: [coffee]', 'en: [coffee'], [COFFEE]: ['Ма́мо', 'Мамо'] },
    ['Not valid YAML', '"Мамо" has no stress mark'],
  ],
])('%s is reported without echoes', (_, edits, causes) => {
  expect(check(edits)).toEqual(causes.map(cause => expect.stringContaining(cause)));
});

test('alternative readings and English prose may use words that are not taught', () => {
  const lesson = SAMPLE[COFFEE].replace('(пив/пила́)', '(пив|ви́пив)').replace(
    'It is a greeting.',
    "Like приві́т, Окса́на's ти-form in -ами.",
  );
  expect(check({ [COFFEE]: lesson })).toEqual([]);
});

test('a finding in a long text names the line of the word', () => {
  const body = 'body: |\n  One.\n\n  Two кава.';
  expect(check({ [SEASON]: ['body: Stay in.', body] })).toEqual([
    expect.stringContaining(`${SEASON}:9: "кава"`),
  ]);
});

test('each missing clip is a finding', () => {
  expect(check({}, { audio: true })).toHaveLength(compileSample().clips.length);
});

test('a published id may not change or vanish', () => {
  const sourceDir = writeCourse();
  recordIds(compileCourse({ sourceDir }));
  writeFiles(sourceDir, {
    [COFFEE]: ['id: 6', 'id: 66'],
    [SEASON]: null,
    'motifs/winter.txt': null,
  });
  const { findings } = checkCourse(compileCourse({ sourceDir }), { audio: false });
  expect(asLines(findings, sourceDir)).toEqual([
    expect.stringMatching(/^ids.txt:\d+: "exercise coffee.6" was published and is gone/),
    expect.stringMatching(/^ids.txt:\d+: "season winter"/),
  ]);
});

describe('with reference tables', () => {
  const table = (...rows: string[]) => ['head', ...rows].join('\n').replaceAll(' ', '\t');
  const reference = loadReference(
    writeFiles(makeFolder(), {
      'paradigms.tsv': table(
        'кава noun - кава f.nom ка́ва',
        'кава noun - кави f.gen|p.nom кави́',
        'кава noun - кавою f.acc ка́вою',
      ),
      'stress_forms.tsv': table('привіт приві́т w'),
      'stress_disagreements.tsv': table('мамою мамо́ю ма́мою 1'),
      'cefr_a1_a2_words.tsv': table('кава A1', 'удома A1', 'чай A1', 'сік A2'),
    }),
  );
  const exceptions = 'exceptions/tables.yaml';
  const excused = 'ка́ви: A slip.\nка́ву: A slip.\nка́вою: A slip.\nма́мою: On the stem.\n';

  test('cells, stress and running text are compared', () => {
    expect(check({ [COFFEE]: ['It is a greeting.', 'Or при́віт.'] }, { reference })).toEqual([
      expect.stringContaining('"ма́мою" is stressed мамо́ю or ма́мою by different reference tables'),
      expect.stringContaining('"ка́ви" is stressed кави́ in the reference tables'),
      expect.stringContaining('"ка́ву" is not the accusative singular in the reference tables'),
      expect.stringContaining('"при́віт" is stressed приві́т'),
    ]);
  });

  test('the shares count confirmed forms and covered words', () => {
    expect(checkCourse(compileSample(), { reference }).shares).toMatchObject({
      confirmedForms: 1,
      lists: [
        { level: 'A1', words: 3, covered: 2 },
        { level: 'A2', words: 1, covered: 0 },
      ],
    });
  });

  test('an exception settles a finding, and is one itself if no check that ran could need it', () => {
    expect(check({ [exceptions]: excused }, { reference })).toEqual([
      `${exceptions}:3: No check objects to "ка́вою". Remove this exception.`,
    ]);
    expect(check({ [exceptions]: excused })).toEqual([]);
  });
});

test('content:check prints every finding and fails', () => {
  const sourceDir = writeCourse({ [COFFEE]: ['Ма́мо', 'Мамо'], [SEASON]: ['to:', 'too:'] });
  const { status, output } = runTool('check', ['--source', sourceDir, '--no-audio']);
  expect(status).toBe(1);
  expect(output).toContain(`${at(COFFEE, 'Ма́мо')} "Мамо" has no stress mark.`);
  expect(output).toContain('3 findings.');
});
