import { fitTable } from '../../../src/utils/words/fitTable';
import { tablesOf } from '../../../src/utils/words/tables';
import { course } from '../../support/course';

const { words } = course();
const tablesFor = lemma => tablesOf(words.find(word => word.lemma === lemma));
const titles = tables => tables.map(table => table.columns.map(column => column.title).join(' '));

function cell(lemma, row, title) {
  const { rows, columns } = tablesFor(lemma).find(table =>
    table.columns.some(column => column.title === title),
  );
  const usages = columns.find(column => column.title === title).cells[
    rows.findIndex(each => each.title === row)
  ];
  return usages.map(({ spellings, when }) => [spellings.join('/'), when].filter(Boolean).join(' '));
}

test('every form of every word but the infinitive is in exactly one cell', () => {
  for (const word of words) {
    const shown = tablesOf(word)
      .flatMap(table => table.columns.flatMap(column => column.cells.flat()))
      .flatMap(({ label, spellings }) => spellings.map(value => `${label} ${value}`));
    const forms = word.forms.filter(form => !form.tags.includes('inf'));
    expect(shown.sort()).toEqual(forms.map(({ label, value }) => `${label} ${value}`).sort());
  }
});

test.each([
  ['стіл', ['Singular Plural']],
  ['молоко', ['Singular']],
  ['джинси', ['Plural']],
  ['мій', ['Masculine Feminine Neuter Plural']],
  ['два', ['Masculine Feminine Neuter']],
  ['три', ['Form']],
  ['читати', ['Present Future', 'Past', 'Imperative']],
  ['купити', ['Future', 'Past', 'Imperative']],
  ['хотіти', ['Present Future', 'Past']],
  ['метро', []],
])('%s has the columns %j', (lemma, expected) => {
  expect(titles(tablesFor(lemma))).toEqual(expected);
});

test.each([
  ['кава', 'Accusative', 'Singular', ['ка́ву']],
  ['читати', 'ми', 'Future', ['бу́демо чита́ти/чита́тимемо']],
  ['читати', 'вона́', 'Past', ['чита́ла']],
  ['він', 'Genitive', 'Form', ['його́', 'ньо́го after a preposition']],
  ['мій', 'Accusative', 'Masculine', ['мій for things', 'мого́ for people and animals']],
])('%s has under %s and %s: %j', (lemma, row, column, expected) => {
  expect(cell(lemma, row, column)).toEqual(expected);
});

test('a row that a word lacks is left out, and a single gap stays as an empty cell', () => {
  expect(tablesFor('боліти')[0].rows.map(row => row.title)).toEqual(['він, вона́', 'вони́']);
  const table = words.find(word => word.lemma === 'стіл');
  const [{ columns }] = tablesOf({
    ...table,
    forms: table.forms.filter(form => form.label !== 'genitive plural'),
  });
  expect(columns[1].cells[1]).toEqual([]);
});

test.each([
  ['кіт', 324, 1, ['Singular Plural'], false],
  ['старший', 534, 1, ['Masculine Feminine Neuter Plural'], false],
  ['старший', 254, 1, ['Masculine Feminine', 'Neuter Plural'], true],
  ['повідомлення', 324, 1, ['Singular', 'Plural'], false],
  ['повідомлення', 254, 2, ['Singular', 'Plural'], true],
])(
  '%s in %i points at text scale %i is cut into %j',
  (lemma, width, scale, expected, shortTitles) => {
    const fitted = fitTable(tablesFor(lemma)[0], {
      width,
      gap: 8,
      formSize: 17 * scale,
      titleSize: 14 * scale,
    });
    expect(titles(fitted)).toEqual(expected);
    expect(fitted[0].shortTitles).toBe(shortTitles);
  },
);
