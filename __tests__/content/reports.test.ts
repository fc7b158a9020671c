import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { compileCourse } from '../../content/tools/compile/course';
import { quote } from '../../content/tools/reports/quote';
import { Tracer } from '../../content/tools/reports/Tracer';
import { exerciseOf as ownAnswer } from '../../src/utils/aboutYou/rehearsal';
import { linesOf } from '../../src/utils/aboutYou/introduction';
import { reportSchema } from '../../src/utils/contract/reports';
import { rolePlayOf, scenesOf } from '../../src/utils/conversation/rolePlay';
import { scriptOf } from '../../src/utils/conversation/script';
import { SPEAKER_GENDERS } from '../../src/utils/course/aboutYou';
import { startRun } from '../../src/utils/lesson/run';
import { exerciseSubject } from '../../src/utils/reports/subject';
import { gapExercise } from '../../src/utils/review/exercises';
import { reportOf } from '../support/reports';

describe("a learner's text in a terminal", () => {
  test.each([
    ['Я п’ю ка́ву 😀', '"Я п’ю ка́ву 😀"'],
    ['\u001b]0;title\u0007\u009b31m', String.raw`"\u{1b}]0;title\u{7}\u{9b}31m"`],
    ['a\r\nb\u2028c\u0085', String.raw`"a\u{d}\nb\u{2028}c\u{85}"`],
    ['\u202eabc\u2066\u200b', String.raw`"\u{202e}abc\u{2066}\u{200b}"`],
    [`end"${' \u3000'.repeat(60)}coffee.1`, String.raw`"end\" coffee.1"`],
    ['а\u0301\u0301\u0301', '"а\u0301\u0301\\u{301}"'],
  ])('%j', (text, shown) => expect(quote(text)).toBe(shown));

  test('is always one quoted line of visible characters', () => {
    const unit = fc.oneof(
      fc.integer({ min: 0, max: 0xff }),
      fc.integer({ min: 0x2000, max: 0x206f }),
      fc.integer({ min: 0, max: 0xffff }),
    );
    const text = fc.array(unit).map(units => String.fromCharCode(...units));
    const isSafe = each => /^"(\\.|[^"\\\p{C}\p{Zl}\p{Zp}])*"$/u.test(quote(each));
    fc.assert(fc.property(text, isSafe), { seed: 1, numRuns: 1000 });
  });
});

describe('tracing the real course', () => {
  const course = compileCourse();
  const { pack } = course;
  const tracer = new Tracer(course);
  const files = new Map();
  const linesIn = file =>
    files.get(file) ?? files.set(file, readFileSync(file, 'utf8').split('\n')).get(file);

  const turnsOf = script =>
    script.turns.flatMap(({ options }, turn) =>
      options.map((option, index) => ({
        ...option,
        id: `talk.${script.id}.${turn}.${index}`,
        type: 'typeAnswer',
        audioKey: null,
      })),
    );
  const ownAnswers = (topic, gender) =>
    topic.options.flatMap(({ id }) =>
      topic.questions.flatMap(({ lessonId }) =>
        linesOf(
          topic,
          { choices: [id], text: 'Кейт' },
          { answers: { gender: { choices: [gender] } }, doneLessons: new Set([lessonId]) },
        ).map(line => ownAnswer(line, 'typing')),
      ),
    );

  test.each(
    Object.entries({
      lessons: pack.lessons.flatMap(({ exercises, cards }) =>
        startRun(exercises, cards).steps.flatMap(step => step.exercise ?? []),
      ),
      modules: pack.grammar.flatMap(module => module.miniExercises),
      quizzes: pack.culture.flatMap(item => item.quiz),
      'reviews and drills': pack.sentences.map(each => gapExercise(each, each.words.slice(0, 1))),
      numbers: pack.numbers.flatMap(({ heard, built }) => [heard, built]),
      conversations: pack.conversations.map(scriptOf).flatMap(turnsOf),
      'role-plays': pack.lessons
        .flatMap(scenesOf)
        .flatMap(scene => scene.parts.flatMap(part => turnsOf(rolePlayOf(scene, part)))),
      'About you': pack.aboutYou.flatMap(topic =>
        SPEAKER_GENDERS.flatMap(gender => ownAnswers(topic, gender)),
      ),
    }),
  )('every exercise of the %s can be reported, and is traced to a line', (_, exercises) => {
    expect(exercises).not.toEqual([]);
    const lost = exercises.filter(exercise => {
      const report = reportSchema.parse(reportOf(exerciseSubject(exercise).quoted));
      const { place, text } = tracer.trace(report);
      return text !== exercise.phrase.uk || !linesIn(place.file)[place.line - 1]?.trim();
    });
    expect(lost.map(({ id, phrase }) => `${id} ${phrase.uk}`)).toEqual([]);
  });

  test("a dialogue's line is found on its own line, and a reworded one at its lesson", () => {
    const [scene] = pack.lessons.flatMap(scenesOf);
    const { speaker, uk, en } = scene.lines.at(-1);
    const exerciseId = `talk.${scene.id}.1.0.0`;
    const { file, line } = tracer.trace({ exerciseId, phrase: uk }).place;
    expect(file).toContain(`${scene.lesson.id}.yaml`);
    expect(linesIn(file)[line - 1]).toContain(`${speaker}>`);
    expect(linesIn(file)[line - 1]).toContain(en);
    expect(tracer.trace({ exerciseId, phrase: 'Ґґґ' })).toMatchObject({ place: { file } });
    expect(tracer.trace({ exerciseId: 'gone.1', phrase: 'Ґґґ' })).toEqual({ place: undefined });
  });
});
