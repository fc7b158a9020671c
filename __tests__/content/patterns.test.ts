import { asLines, compileSample } from './support/courses';

const FILE = 'grammar/objects.yaml';
const withPattern = (...uses) => [
  'blocks:',
  `pattern:\n  name: Endings of objects\n  uses:\n${uses.map(use => `    - ${use}\n`).join('')}blocks:`,
];

function findingsOf(edits) {
  const { findings, sourceDir } = compileSample(edits);
  return asLines(findings, sourceDir);
}

test('a pattern reaches the pack, and marks the words that its drill may ask for', () => {
  const { pack, findings } = compileSample({
    [FILE]: withPattern('{ reasons: [direct-object], tags: [acc], pos: noun, endings: [-у] }'),
  });
  expect(findings).toEqual([]);
  expect(pack.grammar[0].pattern).toEqual({
    name: 'Endings of objects',
    uses: [{ reasons: ['direct-object'], tags: ['acc'], pos: 'noun', endings: ['у'] }],
  });
  const marked = pack.sentences.flatMap(({ phrase, words }) =>
    words.filter(({ grammarIds }) => grammarIds).map(({ at }) => phrase.uk.slice(...at)),
  );
  expect(new Set(marked)).toEqual(new Set(['ка́ву']));
});

test.each([
  ['{ reasons: [object] }', '"reasons" cannot be "object". Use one of after-v-na, '],
  ['{ reasons: direct-object }', '"reasons" must be a list.'],
  ['{ tags: [acc] }', '"reasons" is missing.'],
  ['{ reasons: [direct-object], tags: [accusative] }', '"tags" cannot be "accusative".'],
  ['{ reasons: [direct-object], tag: [acc] }', 'Unknown key "tag".'],
  ['{ reasons: [direct-object], words: [kavva] }', '"kavva"'],
  ['{ reasons: [direct-object], tags: [loc] }', "No word in the course's sentences fits this."],
])('%s is reported once, at its line', (use, message) => {
  const lines = findingsOf({ [FILE]: withPattern(use) });
  expect(lines).toEqual([expect.stringContaining(message)]);
  expect(lines[0]).toContain(`${FILE}:6:`);
});
