import fc from 'fast-check';

import { checkCourse } from '../../content/tools/checks/checkCourse';
import { measureTypedAnswers } from '../../content/tools/teaching/answers';
import { measureGuessing } from '../../content/tools/teaching/guessing';
import { gainOf, TRICKS } from '../../content/tools/teaching/tricks';
import { asLines, compileSample, type Edits, runTool, writeCourse } from './support/courses';

const TRICK_NAMES = Object.keys(TRICKS);
const gains = (right, wrong) =>
  Object.fromEntries(
    TRICK_NAMES.map(it => [it, gainOf(it, { question: '', right, options: [right, ...wrong] })]),
  );

describe('guessing', () => {
  test('likeness finds an answer whose wrong options each have one change', () => {
    expect(gains('I want tea', ['You want tea', 'I have tea', 'I want rye'])).toMatchObject({
      'the most words in common': 0.75,
      'most alike in letters': 0.75,
      'the fewest edits from the others': 0.75,
      'least alike in words': -0.25,
    });
  });

  test('no trick gains on a balanced set', () => {
    const gained = gains('we want tea', ['we have tea', 'we want rum', 'we have rum']);
    expect(Object.values(gained)).toEqual(TRICK_NAMES.map(() => 0));
  });

  test('length and the words of the question are tricks too', () => {
    expect(gains('On Sunday evening', ['At six'])['the longest']).toBe(0.5);
    const choice = { question: 'Which tea?', options: ['Green tea', 'Water'], right: 'Green tea' };
    expect(gainOf('the words of the question', choice)).toBe(0.5);
  });

  test('a trick gains nothing overall if each option is right equally often', () => {
    const option = fc.array(fc.constantFrom('a', 'tea', 'want', 'ка́ва'), { minLength: 1 });
    const sets = fc.uniqueArray(
      option.map(words => words.join(' ')),
      { minLength: 2, maxLength: 4 },
    );
    fc.assert(
      fc.property(sets, fc.constantFrom(...TRICK_NAMES), (options, trick) => {
        const each = options.map(right => gainOf(trick, { question: 'tea', options, right }));
        expect(each.reduce((sum, gain) => sum + gain)).toBeCloseTo(0);
      }),
      { seed: 19 },
    );
  });

  test("a season's quiz counts once, though the pack has it for each year", () => {
    const quizzes = measureGuessing(compileSample().pack).find(it => it.kind === 'quizzes');
    expect(quizzes.questions).toBe(1);
  });
});

const typed = (id, uk) => `{ id: ${id}, type: "${uk}", en: Something., why: So. }`;
const heard = (id, uk, en, wrong) =>
  `{ id: ${id}, meaning: "${uk}", en: "${en}", wrong: ${JSON.stringify(wrong)}, why: So. }`;
const asked = (id, ask, right) =>
  `{ id: ${id}, say: Я там., en: I am there., ask: "${ask}", right: ${right}, wrong: [Mum], why: So. }`;
const DIALOGUE =
  '{ dialogue: Home, lines: ["Ма́ма> До́брий день! Я вдо́ма. = Hello! I am home.", Том> Ма́ма там. = Mum is there.] }';
const PATTERN = '{ pattern: Home, text: Say so., examples: [Я вдо́ма. = I am home.] }';
const AT_HOME = heard('home', 'Я вдо́ма.', 'I am home.', ['I am there.']);

/** The sample, with a unit of five such lessons repeated until the rules apply. */
function longCourse(steps: string[]): Edits {
  const edits: Edits = {};
  for (const unit of [3, 4, 5, 6]) {
    const ids = [1, 2, 3, 4, 5].map(lesson => `more-${unit}-${lesson}`);
    edits[`motifs/more-${unit}.txt`] = 'r\n';
    edits[`units/0${unit}-more-${unit}/unit.yaml`] = `title: More\nsummary: Go.\nlessons: [${ids}]`;
    for (const id of ids) {
      edits[`units/0${unit}-more-${unit}/${id}.yaml`] =
        `title: More\nsituation: Go.\nsteps:\n${steps.map(step => `  - ${step}\n`).join('')}`;
    }
  }
  return edits;
}

function check(steps: string[]) {
  const course = compileSample(longCourse(steps));
  const { findings, figures } = checkCourse(course, { audio: false });
  return { figures, text: asLines(findings, course.sourceDir).join('\n') };
}

describe('words come back', () => {
  test('only a model answer produces a word, and a wrong option does not meet one', () => {
    const { figures, text } = check([
      typed(1, 'Я (там|вдо́ма).'),
      "{ id: 2, fill: Ма́ма _п'є_., en: Mum drinks., wrong: [ка́ва], why: So. }",
      '{ id: 3, dictation: До́брий день!, en: Hello!, why: So. }',
    ]);
    const of = id => figures.returns.find(({ wordId }) => wordId === id);
    expect(of('ya')).toMatchObject({ met: 20, produced: 20 });
    expect(of('pyty')).toMatchObject({ met: 20, produced: 20 });
    expect(of('dobryi-den')).toMatchObject({ met: 20, produced: 0 });
    expect(of('kava')).toMatchObject({ met: 0, produced: 0 });
    expect(of('vdoma')).toMatchObject({ met: 0, produced: 0 });
    expect(text).toMatch(/words.yaml:\d+: Only 4 of 9 .* 90% must be.* kava, vdoma/);
    expect(text).toMatch(/Only 5 of 9 .* met in 3 later lessons, and 80% must be/);
  });

  test('a course that brings every word back has no such finding', () => {
    const { text } = check([typed(1, "До́брий день! Я там, у ма́ми. Вдо́ма п'ю нову́ ка́ву.")]);
    expect(text).not.toMatch(/Bring back|A typed answer has/);
  });
});

test('options that give the answer away are a finding, once there are enough to tell', () => {
  const wrong = ['I am there.', 'Mum is home.', 'I was home.'];
  const easy = id => heard(id, 'Я вдо́ма.', 'I am home.', wrong);
  expect(check([easy(1)]).text).not.toContain('beats chance');
  expect(check([easy(1), easy(2)]).text).toMatch(/more-3-1.yaml:4: On 41 meanings, .* limit is 5/);
});

test.each([
  ['a line of a pattern card', [PATTERN, AT_HOME], true],
  ['one that was typed a moment ago', [typed(1, 'Я вдо́ма.'), typed(2, 'Я вдо́ма!')], true],
  ["a dialogue's sentence, after its English", [DIALOGUE, typed(1, 'Я там.'), AT_HOME], true],
  ["a dialogue's sentence, before its English", [DIALOGUE, AT_HOME], false],
  [
    'a line that has to be recalled',
    [PATTERN, ...['Я там.', 'Том там.', 'Ма́ма там.', 'Я вдо́ма.'].map((uk, id) => typed(id, uk))],
    false,
  ],
])('asking about %s', (_, steps, isRepeat) => {
  expect(/more-3-1.* has just been shown/.test(check(steps).text)).toBe(isRepeat);
});

test.each([
  ['Who says it?', 'Tom', true],
  ['Where was Tom in the dialogue?', 'There', true],
  ['Where is Tom?', 'There', false],
])('"%s" answered by "%s" needs its dialogue: %s', (ask, right, leans) => {
  expect(check([asked(1, ask, right)]).text.includes('without its dialogue')).toBe(leans);
});

test('answers must grow, endings vary, and every unit have listening and a conversation', () => {
  const { text } = check([typed(1, 'Я там.'), typed(2, 'Том там.'), typed(3, 'Ма́ма там.')]);
  expect(text).toContain('more-6/unit.yaml:1: A typed answer has 2.00 words on average');
  expect(text).toContain('22 lessons end in typing, typing, typing');
  expect(text).toContain('more-3-1.yaml:1: Nothing here is asked by ear');
  expect(text).toContain('more-3/unit.yaml:1: This unit has no conversation');
});

test('a second clause is told from a name or a list', () => {
  const steps = [typed(1, 'Я там, а ма́ма вдо́ма.'), typed(2, 'Ма́мо, я там.')];
  const { lessons } = compileSample(longCourse(steps)).pack;
  expect(measureTypedAnswers(lessons.slice(-1))).toEqual({ count: 2, meanWords: 4, joined: 0.5 });
});

test('the command prints the figures, and advice for a unit', () => {
  const args = ['--source', writeCourse(), '--no-audio', '--unit'];
  const { status, output } = runTool('check', [...args, 'cafe']);
  expect(status).toBe(0);
  expect(output).toContain('Words in a typed answer, by unit: 0.0, 3.0.');
  expect(output).toContain('coffee ends in typing, typing, typing.');
  expect(runTool('check', [...args, 'kafe'])).toMatchObject({ status: 1 });
});
