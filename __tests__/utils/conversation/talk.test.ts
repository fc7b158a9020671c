import fc from 'fast-check';

import { rolePlayOf, scenesOf } from '../../../src/utils/conversation/rolePlay';
import { scriptOf, turnsLeft } from '../../../src/utils/conversation/script';
import { nextStage, STAGES } from '../../../src/utils/conversation/stages';
import {
  advanceTalk,
  answersThatCount,
  hearAnswer,
  positionOf,
  stageReached,
  startTalk,
  talkSchema,
} from '../../../src/utils/conversation/talk';
import { buildTwins } from '../../../src/utils/grading/grade';
import { SEEDED } from '../../support/arbitraries';
import { conversationById } from '../../support/conversations';
import { course } from '../../support/course';

const twins = buildTwins(course().twins);
const script = scriptOf(conversationById('something-to-wear'));
const start = startTalk(script, 'typing');
const say = (talk, answer) =>
  [hearAnswer(talk, answer, twins), { type: 'continued' }].reduce(advanceTalk, talk);

test('what is said next depends on the answer', () => {
  expect(positionOf(say(start, 'шукаю теплу куртку')).turn.id).toBe('jacket');
  expect(positionOf(say(start, 'Я хочу вишиванку')).turn.id).toBe('shirt');
});

test.each([
  'Повторі́ть, будь ла́ска',
  'повтори будь ласка',
  'Вибачте, я не розумію. Повторіть повільно, будь ласка.',
  'Будь ласка, повторіть ще раз',
])('"%s" asks for the line again, and is no answer', request => {
  expect(say(start, request)).toEqual({ ...start, repeats: 1 });
});

test('a wrong answer is held against the nearest reply, and gets one more, unscored, try', () => {
  const once = say(start, 'я хочу купити вишиванка');
  expect(once).toMatchObject({ path: [], isSecondTry: true });
  expect(once.answers[0].exercise.prompt).toBe('I want to buy an embroidered shirt.');

  const twice = say(once, 'я шукаю тепла куртка');
  expect(positionOf(twice).turn.id).toBe('jacket');
  expect(twice.answers.map(({ scored }) => scored)).toEqual([true, false]);
});

describe('a role-play', () => {
  const scenes = course().lessons.flatMap(scenesOf);
  const parts = scenes.flatMap(scene => scene.parts.map(part => rolePlayOf(scene, part)));

  test('goes on after an answer that differs, and does not count it as a mistake', () => {
    const talk = say(startTalk(parts[0], 'typing'), 'Доброго дня');
    expect(talk.path).toHaveLength(1);
    expect(answersThatCount(talk)).toEqual([]);
  });

  test('accepts the other answers of an exercise on the same sentence', () => {
    const options = parts.flatMap(({ turns }) => turns.flatMap(turn => turn.options));
    expect(options.some(({ accepted }) => accepted.length > 1)).toBe(true);
  });

  test('takes a request to repeat as the answer where that is the line', () => {
    const line = (speaker, uk) => ({ speaker, uk, en: 'x', audioKey: '0123456789abcdef.mp3' });
    const lines = [line('Том', 'Приві́т!'), line('Е́мма', 'Повтори́, будь ла́ска.')];
    const scene = { ...scenes[0], lines, parts: ['Том', 'Е́мма'] };
    const talk = startTalk(rolePlayOf(scene, 'Е́мма'), 'typing');
    expect(hearAnswer(talk, 'повтори будь ласка', twins).verdict.correct).toBe(true);
  });
});

test('a round counts for the most help that it took, and for nothing if all was skipped', () => {
  const skipped = advanceTalk(startTalk(script, 'aloud'), { type: 'skipped', option: 0, step: 0 });
  expect(stageReached(skipped)).toBeUndefined();
  const spoken = advanceTalk(skipped, { type: 'spoken', option: 0, step: 1 });
  expect(stageReached(spoken)).toBe('aloud');
  const typed = say(advanceTalk(spoken, { type: 'stageChosen', stage: 'typing' }), 'де дзеркало');
  expect(stageReached(typed)).toBe('typing');
});

test('each finished round takes some help away, and an easier one does not bring it back', () => {
  const finished = [[], ['tiles'], ['tiles', 'typing'], ['aloud', 'tiles']];
  expect(finished.map(nextStage)).toEqual(['tiles', 'typing', 'aloud', 'aloud']);
});

test('no order of taps breaks a round or what is stored of it', () => {
  const option = fc.integer({ min: 0, max: 2 });
  const event = fc.oneof(
    fc.record({ type: fc.constantFrom('continued', 'repeatAsked', 'explained', 'closed') }),
    fc.record({ type: fc.constant('stageChosen'), stage: fc.constantFrom(...STAGES) }),
    fc.record({ type: fc.constantFrom('spoken', 'skipped'), option, step: fc.nat(3) }),
    fc.record({
      type: fc.constant('checked'),
      option,
      answer: fc.constant('так'),
      verdict: fc.record({ correct: fc.boolean() }),
    }),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 80, size: 'max' }), events => {
      const talk = events.reduce(advanceTalk, start);
      const { taken, turn } = positionOf(talk);
      expect(taken).toHaveLength(talk.path.length);
      expect(taken.length + turnsLeft(script, turn?.id)).toBeLessThanOrEqual(
        turnsLeft(script, script.turns[0].id),
      );
      expect(talk.isOver && turn !== undefined).toBe(false);
      expect(talkSchema.parse(JSON.parse(JSON.stringify(talk)))).toEqual(talk);
    }),
    { ...SEEDED, numRuns: 60 },
  );
});
