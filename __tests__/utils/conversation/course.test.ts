import { partId, rolePlayOf, scenesOf } from '../../../src/utils/conversation/rolePlay';
import { scriptOf, scriptSchema } from '../../../src/utils/conversation/script';
import {
  advanceTalk,
  exerciseOf,
  hearAnswer,
  positionOf,
  startTalk,
} from '../../../src/utils/conversation/talk';
import { buildTwins } from '../../../src/utils/grading/grade';
import { tapsFor } from '../../support/answers';
import { course } from '../../support/course';

const { conversations, lessons, units } = course();
const twins = buildTwins(course().twins);

/** Every way to an end, each turn being built from its own tiles. */
function walk(talk) {
  const { turn } = positionOf(talk);
  if (!turn) return [advanceTalk(talk, { type: 'closed' })];
  return turn.options.flatMap((_, option) => {
    const exercise = exerciseOf(talk, option);
    const event = hearAnswer(talk, tapsFor(exercise).join(' '), twins);
    expect(event).toMatchObject({ option, verdict: { correct: true } });
    return walk([event, { type: 'continued' }].reduce(advanceTalk, talk));
  });
}

test('each unit after the alphabet ends in a conversation', () => {
  const expected = units.slice(1);
  const unitIds = conversations.map(({ unitId }) => unitId);
  expect(unitIds).toEqual(expect.arrayContaining(expected.map(({ id }) => id)));
});

describe.each(conversations)('$id', conversation => {
  const script = scriptOf(conversation);

  test('every path comes to an ending in 5 to 8 turns', () => {
    const ends = walk(startTalk(script, 'tiles'));
    expect(ends.length).toBeGreaterThanOrEqual(4);
    for (const end of ends) {
      expect(end.isOver).toBe(true);
      expect(positionOf(end).taken.at(-1).ending).toEqual(expect.any(String));
      expect([5, 6, 7, 8]).toContain(end.path.length);
    }
  });

  test('it forks at least twice', () => {
    const forks = script.turns.filter(
      ({ options }) => new Set(options.map(({ next, ending }) => next ?? ending)).size > 1,
    );
    expect(forks.length).toBeGreaterThanOrEqual(2);
  });

  test('every accepted answer takes its own branch', () => {
    const misled = script.turns.flatMap(turn => {
      const talk = startTalk({ ...script, turns: [turn] }, 'typing');
      return turn.options.flatMap(({ accepted }, option) =>
        accepted.filter(answer => {
          const event = hearAnswer(talk, answer, twins);
          return event.option !== option || !event.verdict.correct;
        }),
      );
    });
    expect(misled).toEqual([]);
  });
});

test('every part of every dialogue can be played to its end, with each line heard or said once', () => {
  const scenes = lessons.flatMap(scenesOf);
  for (const scene of scenes) {
    for (const part of scene.parts) {
      const script = scriptSchema.parse(rolePlayOf(scene, part));
      const [end] = walk(startTalk(script, 'tiles'));
      const said = positionOf(end).taken.flatMap(({ phrase, responses }) => [phrase, ...responses]);
      expect([...script.opening, ...said].map(({ uk }) => uk)).toEqual(
        scene.lines.map(({ uk }) => uk),
      );
    }
  }
  const ids = scenes.flatMap(scene => scene.parts.map(part => partId(scene, part)));
  expect(new Set(ids).size).toBe(ids.length);
  expect(scenes.length).toBeGreaterThan(100);
});
