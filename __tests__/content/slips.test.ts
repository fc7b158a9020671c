import fc from 'fast-check';

import { checkCourse } from '../../content/tools/checks/checkCourse';
import { compileCourse } from '../../content/tools/compile/course';
import { asLines, checkSample, compileSample, runTool, writeCourse } from './support/courses';
import { COFFEE, LEXICON, SAMPLE } from './support/sample';

const GUIDE = 'guides/menus.yaml';
const NOTE = 'culture/coffee.yaml';

/** The arrow marks the line that the finding must name. */
test.each([
  [COFFEE, '      - Том> Ма́мо', '      - Том> Я там. = I am there.\n→       - Том> Ма́мо', 'joins'],
  [COFFEE, ' [I am there.]', '\n      - I am there.\n→       - I am out.', 'joins'],
  [COFFEE, ' [I am there.]', '\n      - I am there.\n→        I am out.', 'start it with "- "'],
  [COFFEE, ' [I am there.]', '\n      - I am there.\n→       -I am out.', 'joins'],
  [LEXICON, '[coffee]', '[coffee\n→    espresso]', 'End the line above with a comma'],
  [LEXICON, '= Mum is there.\n', '= Mum is there.\n→    note: A fond word.\n', 'other keys'],
  [LEXICON, '= Mum is there.\n', '= Mum is there.\n→    note:A fond word.\n', 'other keys'],
  [LEXICON, '= Mum is there.\n', '= Mum is there.\n→    Я там. = I am there.\n', 'joins'],
  [NOTE, 'body: It takes an hour.', 'body: |\n  An hour.\n→  heritage: coffee', 'other keys'],
  [NOTE, 'body: It takes an hour.', 'body: "An hour.\n→  heritage: coffee"', 'other keys'],
  [COFFEE, 'Ка́ва changes.', 'It changes.\n→      strict: true', '"mistakes"'],
  [LEXICON, '[hello]', '→[good morning (polite, formal)]', 'A comma seems to cut'],
  [LEXICON, '[hello]', '→[“hello, there”]', 'A comma seems to cut'],
  [LEXICON, '[hello]', '→[1,000 greetings]', 'A comma cuts a number'],
  [COFFEE, 'title: Coffee', '→title: Coffee # 2', 'drops the text after'],
  [COFFEE, 'title: Coffee', '→title: &Hello and goodbye', 'starts with "&"'],
  [COFFEE, 'title: Coffee', '→title: ! Coffee', 'starts with "!"'],
  [COFFEE, 'title: Coffee', '→title: !Hot coffee', 'starts with "!"'],
  [COFFEE, 'title: Coffee', '→title: !!str Coffee', 'starts with "!"'],
  [COFFEE, 'title: Coffee', '→title: *Coffee', 'starts with "*"'],
  [COFFEE, 'title: Coffee', '→title: "Tea\\_coffee"', 'invisible character'],
  [COFFEE, 'title: Coffee', '→title: ~', 'shown as it is'],
  [COFFEE, 'title: Coffee', 'title: Coffee\n→title: Tea', 'given twice'],
  [GUIDE, 'links:', '→---\nlinks:', 'Not valid YAML'],
  [LEXICON, '  en: [coffee]', '  en: [coffee]\n→  en: [tea]', 'given twice'],
])('in %s, %j written as %j is one finding', (path, from, marked, cause) => {
  const text = SAMPLE[path].replace(from, marked);
  const line = text.slice(0, text.indexOf('→')).split('\n').length;
  const findings = checkSample({ [path]: text.replace('→', '') });
  expect(findings).toEqual([expect.stringContaining(cause)]);
  expect(findings[0]).toContain(`${path}:${line}: `);
});

test.each([
  [COFFEE, 'You have a coffee.', 'You have\n  a coffee.'],
  [COFFEE, 'title: Coffee', 'title: "Coffee" # A comment'],
  [COFFEE, 'title: Coffee', 'title: Coffee\n  # A comment'],
  [COFFEE, 'grammar: objects', 'grammar: objects # A comment'],
  [COFFEE, 'id: 2', 'id: 2 # A comment'],
  [LEXICON, 'pos: verb', 'pos: verb # A comment'],
  [LEXICON, '[coffee]', '[\n    coffee,\n  ] # A comment'],
  [NOTE, 'It takes an hour.', '>-\n  It takes\n  an hour.'],
])('in %s, %j may be written as %j', (path, from, to) => {
  const { findings, pack } = compileSample({ [path]: [from, to] });
  expect(findings).toEqual([]);
  expect(pack).toEqual(compileSample().pack);
});

test('a line that is indented wrongly is a finding, or changes nothing', () => {
  const { pack } = compileSample();
  const lines = Object.entries(SAMPLE)
    .filter(([path]) => path.endsWith('.yaml'))
    .flatMap(([path, text]) => text.split('\n').map((_, index) => ({ path, index })));
  fc.assert(
    fc.property(fc.constantFrom(...lines), fc.constantFrom(-2, -1, 1, 2, 4), (line, shift) => {
      const text = SAMPLE[line.path].split('\n');
      const indent = Math.max(0, text[line.index].search(/\S|$/) + shift);
      text[line.index] = ' '.repeat(indent) + text[line.index].trimStart();
      const edited = compileSample({ [line.path]: text.join('\n') });
      expect(edited.findings.length > 0 ? pack : edited.pack).toEqual(pack);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test.each([
  'lexicon/new.ymal',
  'lexicon/new.md',
  'lexicon/new',
  'lexicon/more/new.yaml',
  'lexicons/new.yaml',
  'guides/new.yaml.txt',
  'guides/new.YAML',
  'units/cafe/unit.yaml',
  'units/02-cafe/tea',
  'motifs/new.png',
  'new.docx',
  '../recordings/kava.aac',
])('the stray file %s is a finding', path => {
  expect(checkSample({ [path]: 'title: New' })).toEqual([
    expect.stringContaining(`${path}:1: Nothing in the course reads this file`),
  ]);
});

test.each(['README.md', '.DS_Store', 'lexicon/Thumbs.db', `${LEXICON}~`])(
  '%s is not course source',
  path => expect(checkSample({ [path]: 'Anything' })).toEqual([]),
);

describe.each([LEXICON, 'names.yaml', COFFEE, 'units/02-cafe/unit.yaml', 'ids.txt'])('%s', path => {
  test.each([
    ['in UTF-16', Buffer.from(`\ufeff${SAMPLE[path]}`, 'utf16le'), 'is not UTF-8'],
    ['in UTF-16 with no mark', Buffer.from(SAMPLE[path], 'utf16le'), 'is not UTF-8'],
    ['emptied', '', 'is empty'],
    ['left blank', '\ufeff\r\n \n', 'is empty'],
  ])('%s is the only finding', (_, content, cause) => {
    expect(checkSample({ [path]: content })).toEqual([
      expect.stringContaining(`${path}:1: This file ${cause}`),
    ]);
  });
});

test('a lexicon file with only comments left is the only finding', () => {
  expect(checkSample({ [LEXICON]: '# Words\n' })).toEqual([expect.stringContaining('is empty')]);
});

test('a missing ids.txt is a finding until an editor starts one', () => {
  const sourceDir = writeCourse({ 'ids.txt': null });
  const findings = () => checkCourse(compileCourse({ sourceDir }), { audio: false }).findings;
  expect(asLines(findings(), sourceDir)).toEqual([
    expect.stringMatching(/^ids.txt:1: .* missing.*--record-ids/),
  ]);
  expect(runTool('check', ['--source', sourceDir, '--no-audio', '--record-ids']).status).toBe(0);
  expect(findings()).toEqual([]);
});

test('two units with one number are a finding', () => {
  const unit = SAMPLE['units/02-cafe/unit.yaml'];
  expect(checkSample({ 'units/02-tea/unit.yaml': unit })).toContain(
    'units/02-tea/unit.yaml:1: units/02-cafe has the same number. Renumber one.',
  );
});
