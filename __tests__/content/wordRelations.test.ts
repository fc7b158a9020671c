import { asLines, compileSample } from './support/courses';

const [CLASSES, RELATIONS, WORDS] = ['classes', 'relations', 'words'].map(
  name => `diagnosis/${name}.yaml`,
);

const DRINK_UP = `vypyty:
  uk: ви́пити
  pos: verb
  aspect: perfective
  partner: pyty
  en: [to drink up]
  future: ви́п'ю, ви́п'єш, ви́п'є, ви́п'ємо, ви́п'єте, ви́п'ють
  past: ви́пив, ви́пила, ви́пило, ви́пили
`;

function compile(edits) {
  const { pack, findings, sourceDir, ids } = compileSample(edits);
  const words = Object.fromEntries([...pack.words, ...pack.names].map(word => [word.id, word]));
  return { words, ids, findings: asLines(findings, sourceDir) };
}

test('classes and relations are stored on their words', () => {
  const { words, findings } = compile({
    [WORDS]: 'novishyi: { uk: нові́ший, pos: adjective, en: [newer] }\n',
    [RELATIONS]: `prepositions:
  - { verbs: [pyty], preposition: v, case: loc, en: to drink in }
contrasts:
  - { words: [tam, vdoma], text: One is further. }
degrees:
  - { plain: novyi, comparative: novishyi }
`,
  });
  expect(findings).toEqual([]);
  expect(words.v.classes).toEqual(['in']);
  expect(words.pyty.prepositions).toEqual([
    { prepositionId: 'v', case: 'loc', meaning: 'to drink in' },
  ]);
  expect(words.tam.contrasts).toEqual([{ otherIds: ['vdoma'], text: 'One is further.' }]);
  expect(words['known.novishyi'].comparison).toEqual({ baseId: 'novyi', degree: 'comparative' });
});

test('an untaught word gives way to the lexicon, which takes its classes', () => {
  const { words, findings } = compile({
    [WORDS]: 'at-home: { uk: удо́ма, pos: particle, en: [home] }\n',
    [CLASSES]: 'staying: [at-home, vdoma]\n',
  });
  expect(findings).toEqual([]);
  expect(words['known.at-home']).toBeUndefined();
  expect(words.vdoma.classes).toEqual(['staying']);
});

test('an untaught word does not give way to a noun that is spelled like it', () => {
  const { words } = compile({ [WORDS]: 'other: { uk: ка́ва, pos: particle, en: [other] }\n' });
  expect(words['known.other'].pos).toBe('particle');
});

test('an untaught verb has a partner that does not link back, and no published id', () => {
  const { words, ids } = compile({ [WORDS]: DRINK_UP });
  expect(words['known.vypyty'].partnerId).toBe('pyty');
  expect(words.pyty.partnerId).toBeUndefined();
  expect(ids.join()).not.toContain('vypyty');
});

test.each([
  [CLASSES, 'mounth: [kava]', 'Did you mean "month"?'],
  [CLASSES, 'in: [kavva]', 'no word entry with the id "kavva"'],
  [CLASSES, 'in: [v, v]', '"v" is listed twice'],
  [RELATIONS, 'senses:\n  - { preposition: v, case: dat, en: [to] }', 'that takes the dative'],
  [RELATIONS, 'senses:\n  - { preposition: v, case: loc, only: cups, en: [in] }', '"cups"'],
  [
    RELATIONS,
    'prepositions:\n  - { verbs: [kava], preposition: v, case: loc, en: to be in }',
    'ка́ва is not a verb',
  ],
  [
    RELATIONS,
    'motion:\n  - { en: going, one-way: pyty, any-way: pyty, prefixed: { по-: [pyty] } }',
    'Say what по- means',
  ],
  [WORDS, DRINK_UP.replace('partner: pyty', 'partner: kava'), 'not a verb of the other aspect'],
])('a mistake in %s is a finding: %#', (path, text, message) => {
  const { findings } = compile({ [path]: `${text}\n` });
  expect(findings).toEqual([expect.stringContaining(message)]);
  expect(findings[0]).toContain(path);
});

test('a pattern in a course with no classes is told what to add', () => {
  const { findings } = compile({
    [CLASSES]: null,
    'grammar/objects.yaml': [
      'blocks:',
      'pattern: { name: Objects, uses: [{ reasons: [direct-object] }] }\nblocks:',
    ],
  });
  expect(findings).toEqual([expect.stringContaining(`Add ${CLASSES}`)]);
});
