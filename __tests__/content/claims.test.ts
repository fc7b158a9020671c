import { checkRules } from '../../content/tools/checks/rules';
import { at, checkSample, compileSample } from './support/courses';
import { COFFEE, LETTERS, LEXICON, SAMPLE } from './support/sample';

const MODULE = 'grammar/objects.yaml';

describe('a stated rule', () => {
  const SQUARE = `ploshcha:
  uk: пло́ща
  pos: noun
  gender: f
  en: [square]
  sg: пло́ща, пло́щі, пло́щі, пло́щу, пло́щею, пло́щі, пло́ще
  example: Я там. = I am there.
`;
  const HARD = 'words: noun, from: -а, form: ins sg, to: -ою';
  const HUSHING = 'words: noun, from: -ша -ща, form: ins sg, to: -ею';

  const faultsOf = (text: string, ...rules: string[]) =>
    checkRules(
      compileSample({
        [LEXICON]: SAMPLE[LEXICON] + SQUARE,
        [MODULE]: [
          'blocks:\n  - text: The object changes.',
          `rules: [${rules.map(rule => `{ ${rule} }`)}]\nblocks:\n  - text: ${text}`,
        ],
      }),
    ).map(({ message }) => message);

  test('is reported with each word that breaks it', () => {
    expect(faultsOf('It changes.', HARD)).toEqual([
      expect.stringContaining('false of пло́ща (пло́щею).'),
    ]);
  });

  test('holds once the text gives the odd form, and not just the word', () => {
    expect(faultsOf('But пло́щ**ею**.', HARD)).toEqual([]);
    expect(faultsOf('Like пло́ща.', HARD)).toHaveLength(1);
  });

  test('gives way to a narrower one, in either order', () => {
    expect(faultsOf('It changes.', HARD, HUSHING)).toEqual([]);
    expect(faultsOf('It changes.', HUSHING, HARD)).toEqual([]);
  });

  test('about most words needs the text to say so, and most words to obey', () => {
    expect(faultsOf('It usually changes.', `${HARD}, most: true`)).toEqual([]);
    expect(faultsOf('It changes.', `${HARD}, most: true`)).toEqual([
      expect.stringContaining('no "most" or "usually"'),
    ]);
    expect(faultsOf('Most change.', `${HARD.replace('-ою', '-ею')}, most: true`)).toEqual([
      expect.stringContaining('over a third of its words: ма́ма (ма́мою), ка́ва (ка́вою).'),
    ]);
  });

  test.each([
    ['words: noun inanimate, from: -а, form: acc sg, to: same', 'false of пло́ща (пло́щу).'],
    ['words: noun m, from: consonant, form: voc sg, to: -у', 'false of Том (То́ме).'],
    ['words: verb, base: pres 3 pl, from: -ють, form: imp 2 sg, to: -и', 'false of пи́ти (пий).'],
    ['words: noun n, from: -о, form: ins sg, to: -ом', 'No word of the course fits'],
  ])('{ %s } is found out', (rule, fault) => {
    expect(faultsOf('It changes.', rule)).toEqual([expect.stringContaining(fault)]);
  });

  test.each([
    ['words: noun, from: -а, form: acc sg, to: -ю', 'This rule is false of ма́ма (ма́му)'],
    ['words: nown, from: -а, form: acc sg, to: -у', '"words" cannot have "nown"'],
    ['words: noun, from: -а, form: acc sg, to: у', '"у" is no ending'],
  ])('{ %s } on a pattern card is a finding at its line', (rule, fault) => {
    const findings = checkSample({
      [COFFEE]: ['    examples:', `    rules: [{ ${rule} }]\n    examples:`],
    });
    expect(findings).toContainEqual(
      expect.stringMatching(`^${at(COFFEE, 'examples:')} ${fault.replace(/[()]/g, '.')}`),
    );
  });
});

describe('a reference to a lesson', () => {
  const inCoffee = (text: string) => ({
    [COFFEE]: ['It is a greeting.', text] as [string, string],
  });

  test('leaves only its words in the pack', () => {
    const edits = inCoffee('Like [ма́ма там](lesson:letters) from [before](lesson:letters).');
    expect(checkSample(edits)).toEqual([]);
    expect(JSON.stringify(compileSample(edits).pack)).toContain('Like ма́ма там from before.');
  });

  test.each([
    [inCoffee('Like [ма́ма](lesson:leters).'), 'Did you mean "letters"?'],
    [inCoffee('Like [ка́ва](lesson:letters).'), 'letters does not have "ка́ва"'],
    [inCoffee('Like [ка́ва](lesson:coffee).'), 'has not had coffee yet'],
    [{ [LETTERS]: ['It hums.', '"See [this](lesson:coffee)."'] }, 'has not had coffee yet'],
    [{ [MODULE]: ['The object', 'As in [ка́ву](lesson:coffee), it'] }, 'has not had coffee yet'],
  ])('%j is a finding', (edits, fault) => {
    expect(checkSample(edits)).toEqual([expect.stringContaining(fault)]);
  });

  test('in a module may name the first lesson that links to it', () => {
    expect(checkSample({ [MODULE]: ['The object', 'As in [ма́ма](lesson:letters), it'] })).toEqual(
      [],
    );
  });
});
