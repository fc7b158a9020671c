import { explain } from '../../src/utils/diagnosis/explain';
import { buildTwins, grade } from '../../src/utils/grading/grade';
import { hintFor } from '../../src/utils/grading/hint';
import { at, checkSample, compileSample, type Edits } from './support/courses';
import { COFFEE } from './support/sample';

const NOTE = 'Вдо́ма is better.';
const listing = (wording: string) => `- wording: ${wording}\n  note: ${NOTE}\n`;

const ACCEPTING: Edits = {
  'better.yaml': `${listing('в ха́ті')}  forms: [(в|у) до́мі]\n`,
  [COFFEE]: ['(пив/пила́) ка́ву.', '(пив/пила́) ка́ву (|в ха́ті|в до́мі|в до́мівці).'],
};

function notesOn(answer: string) {
  const { pack } = compileSample(ACCEPTING);
  const exercise = pack.lessons.flatMap(each => each.exercises).find(({ id }) => id === 'coffee.6');
  const twins = buildTwins(pack.twins);
  const verdict = grade(exercise, answer, twins);
  expect(verdict.correct).toBe(true);
  const { remarks } = explain({ exercise, answer, verdict }, undefined, twins, pack.better);
  const hint = hintFor(exercise, verdict, pack.better);
  expect(remarks[0]?.text).toBe(hint);
  return hint;
}

test.each([
  ['я пив каву в хаті', NOTE],
  ['Пила́ ка́ву в ДО́МІ!', NOTE],
  ['я пив каву у хаті', `${NOTE} Here в is more usual than у.`],
  ['я пив каву в домівці', undefined],
  ['я пив каву', undefined],
])('the verdict and the sheet on "%s" say %p', (answer, note) => {
  expect(notesOn(answer)).toBe(note);
});

test('a further answer may have a listed wording', () => {
  expect(checkSample(ACCEPTING)).toEqual([]);
});

test.each([
  ['a model answer', 'пив ка́ву', '(пив/пила́)'],
  ['a dialogue', 'ма́мо я', 'Том> '],
  ['an example', "п'ю ка́ву", "- Я п'ю ка́ву"],
])('%s may not', (_, wording, line) => {
  expect(checkSample({ 'better.yaml': listing(wording) })).toContainEqual(
    expect.stringMatching(`^${at(COFFEE, line)} This has a wording from better.yaml.*${NOTE}`),
  );
});

test('a wording that could be no words at all is refused', () => {
  expect(checkSample({ 'better.yaml': listing('(ха́та)') })).toEqual([
    expect.stringContaining('better.yaml:1: One reading has no words'),
  ]);
});
