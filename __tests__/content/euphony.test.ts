import { checkEuphony } from '../../content/tools/checks/euphony';
import { checkSample, compileSample, type Edits } from './support/courses';
import { COFFEE, LETTERS, LEXICON, SAMPLE } from './support/sample';

const NOTE = 'culture/coffee.yaml';
const WORDS = `${SAMPLE[LEXICON]}
vchora: { uk: вчо́ра, pos: adverb, twins: [учо́ра], en: [yesterday], example: Я там. = I am there. }
vzhe: { uk: вже, pos: adverb, twins: [уже́], en: [already], example: Я там. = I am there. }
z-dnem: { uk: з днем наро́дження, pos: phrase, en: [happy birthday], example: Я там. = I am there. }
`;

const saying = (line: string): Edits => ({
  [NOTE]: ["[Я п'ю ка́ву. = I drink coffee.]", `["${line} = Something."]`],
});

const fixesFor = (edits: Edits) =>
  checkEuphony(compileSample({ [LEXICON]: WORDS, ...edits })).map(
    ({ message }) => /Write "(.*)"/.exec(message)?.[1],
  );

test.each([
  ['Вона́ гуля́ла і фотографува́ла.', 'гуля́ла й фотографува́ла'],
  ['Це брат й сестра́.', 'брат і сестра́'],
  ['Це ти й я.', 'ти і я'],
  ['Він в Ки́єві.', 'Він у Ки́єві'],
  ['Я живу́ в Льво́ві.', 'живу́ у Льво́ві'],
  ['У Оде́сі те́пло.', 'В Оде́сі'],
  ['Так, в па́рку.', 'у па́рку'],
  ['Це но́мер з балко́ном.', 'но́мер із балко́ном'],
  ['Я з Льво́ва.', 'Я зі Льво́ва'],
  ['Том вдо́ма.', 'Том удо́ма'],
  ['Вона́ удо́ма.', 'Вона́ вдо́ма'],
  ['Так. Вчо́ра був дощ.', 'Учо́ра був'],
])('"%s" should have "%s"', (line, fix) => {
  expect(fixesFor(saying(line))).toEqual([fix]);
});

test.each([
  ['a pause', 'Була́ зима́, і було́ хо́лодно.'],
  ['opposites', 'Це війна́ і мир.'],
  ['both … and', 'Я хо́чу і ка́ву, і чай.'],
  ['a cluster with в', 'Апте́ка працю́є і вночі́.'],
  ['a particle', 'Він ще й ї́де.'],
  ['a set phrase', 'Віта́ю вас з днем наро́дження!'],
  ['an abbreviation', 'Я живу́ у США.'],
  ['a word alone', 'Вчо́ра.'],
  ['a usual opening', 'Вже пі́зно.'],
  ['та', 'Ма́ма та Том.'],
])('%s is no finding: %s', (_, line) => {
  expect(fixesFor(saying(line))).toEqual([]);
});

test('further answers, wrong options and lessons on letters are left alone', () => {
  expect(fixesFor({ [COFFEE]: ['(пив/пила́) ка́ву.', '(пив/пила́) ка́ву (|удо́ма).'] })).toEqual([]);
  expect(fixesFor({ [COFFEE]: ['[Я вдо́ма., ', '[Я удо́ма., '] })).toEqual([]);
  expect(fixesFor({ [LETTERS]: ['"Ма́ма там."', '"Ма́ма і Том."'] })).toEqual([]);
});

test('an exception settles a finding', () => {
  const edits = saying('Ма́ма і Том.');
  expect(checkSample(edits)).toEqual([expect.stringContaining('Write "Ма́ма й Том"')]);
  expect(checkSample({ ...edits, 'exceptions/all.yaml': 'Ма́ма і Том: A contrast.\n' })).toEqual([]);
});
