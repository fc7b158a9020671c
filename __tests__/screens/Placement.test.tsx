import { screen, waitFor } from '@testing-library/react-native';

import { Question } from '../../src/components/exercise/Question';
import { clipFiles } from '../../src/utils/platform/clipFiles';
import { play } from '../support/answers';
import {
  backend,
  expectHome,
  expectSynced,
  hands,
  launch,
  openTab,
  press,
  restart,
  signInWith,
  usePhone,
} from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { takeTest } from '../support/placement';
import { daysAgo, lessonsBefore, resultOf, unitsTestedOut } from '../support/records';
import { answerReview } from '../support/review';
import { askServer, setOnline } from '../support/settings';

usePhone();

const { units, lessons } = course();
const firstLessonOf = unit => lessons.find(({ id }) => id === units[unit].lessonIds[0]);
const expectContinue = lesson => screen.findByRole('button', { name: `Continue: ${lesson.title}` });

const onScreen = () =>
  waitFor(() =>
    screen.queryByText(/^(Stay where I am|Back to my lessons)$/)
      ? undefined
      : screen.UNSAFE_getByType(Question.type).props.exercise,
  );

async function sitKnowing(count, options) {
  await press('Start the test');
  return takeTest(hands, onScreen, count, options);
}

async function recordsOnServer(account) {
  await expectSynced(account.userId);
  return (await askServer(account, 'PUT', '/me/progress', { records: [], cursor: null })).records;
}

async function signInOnAnotherPhone({ authenticator }, prepare = () => undefined) {
  await screen.unmountAsync();
  device.reset();
  device.network.routeTo(backend.url);
  device.passkeys.use(authenticator);
  prepare();
  launch();
  await press('I already have an account');
  await press('Sign in with a passkey');
}

test('a learner is placed offline, earns nothing by it, and is in the same place on another phone', async () => {
  const account = await signInWith();
  await expectContinue(lessons[0]);
  await setOnline(false);
  await press('I already know some');
  const asked = await sitKnowing(4);
  const heard = asked.flatMap(({ audioKey }) => audioKey ?? []);
  for (const key of heard) expect(await clipFiles.find(key)).toBeDefined();
  expect(asked).toContainEqual(expect.objectContaining({ type: 'listenPick', audioKey: null }));
  await press('Start at unit 5');

  await expectContinue(firstLessonOf(4));
  expect(await expectHome()).toHaveTextContent(/^0 of 20 XP/);
  expect(screen.queryByText('I already know some')).toBeNull();
  expect(screen.queryByText('Start the review')).toBeNull();

  await setOnline(true);
  const records = await recordsOnServer(account);
  expect(records.map(({ kind, lessonId }) => `${kind} ${lessonId}`).sort()).toEqual(
    [...unitsTestedOut(4), { kind: 'keptOpen', lessonId: firstLessonOf(4).id }]
      .map(({ kind, lessonId }) => `${kind} ${lessonId}`)
      .sort(),
  );

  await signInOnAnotherPhone(account);
  await expectContinue(firstLessonOf(4));
  await press(/day streak|XP today/);
  const counts = await screen.findAllByText(/^\d+ lessons tested out$/);
  expect(counts).toHaveLength(4);
});

test('an app that knows nothing of tests still continues from the same lesson', async () => {
  const account = await signInWith();
  await press('I already know some');
  await sitKnowing(1);
  await press('Start at unit 2');
  await expectContinue(firstLessonOf(1));
  await expectSynced(account.userId);

  await signInOnAnotherPhone(account, () =>
    device.network.intercept(async (call, send) => {
      const reply = await send();
      if (call !== 'PUT /me/progress') return reply;
      return Response.json(JSON.parse((await reply.text()).replaceAll('testedOut', 'notKnownYet')));
    }),
  );
  expect(await expectContinue(firstLessonOf(1))).toBeOnTheScreen();
});

test('a beginner stays at the alphabet, and is shown no answer and no word on the way', async () => {
  const account = await signInWith();
  await press('I already know some');
  await sitKnowing(0, { most: 2 });
  expect(screen.queryByText(/^(Explain|Continue)$/)).toBeNull();
  expect(screen.queryByLabelText('Words on this screen')).toBeNull();
  await takeTest(hands, onScreen, 0);
  await press('Back to my lessons');
  await expectContinue(lessons[0]);
  expect(await recordsOnServer(account)).toEqual([]);
});

test('a test survives a restart, and its result can be turned down', async () => {
  const account = await signInWith();
  await press('I already know some');
  await sitKnowing(3, { most: 4 });
  const waiting = await onScreen();
  await waitFor(() =>
    expect([...device.disk.entries('progress').values()].join()).toContain(waiting.id),
  );
  await restart();
  await press('I already know some');
  expect((await onScreen()).id).toBe(waiting.id);
  await takeTest(hands, onScreen, 3);
  await screen.findByText('You are ready for unit 4.');
  await press('Stay where I am');
  await expectContinue(lessons[0]);
  expect(await recordsOnServer(account)).toEqual([]);
  await press('I already know some');
  expect(await screen.findByText('Find your place')).toBeOnTheScreen();
});

test('a locked unit is tested into from the map: a failure changes nothing, and a pass skips what is left', async () => {
  const [last] = units[1].lessonIds.slice(-1);
  const account = await signInWith(lessonsBefore(last));
  expect(screen.queryByText('I already know some')).toBeNull();
  await openTab('Course');
  await press(`Test into this unit: ${units[2].title}`);
  await sitKnowing(0);
  await screen.findByText('Not just yet');
  await press('Try again');
  await takeTest(hands, onScreen, 2);
  await press('Start at unit 3');

  await screen.findByRole('button', { name: `${firstLessonOf(2).title}, open` });
  const skipped = (await recordsOnServer(account)).filter(({ kind }) => kind === 'testedOut');
  expect(skipped).toMatchObject([{ lessonId: last, localDate: daysAgo(0) }]);
});

test('a tested-out lesson pays in full at its first play, and as a repeat after that', async () => {
  await signInWith([
    ...unitsTestedOut(1).filter(({ lessonId }) => lessonId === lessons[0].id),
    resultOf(lessons[1].id),
  ]);
  await openTab('Course');
  for (const [standing, xp] of [
    ['tested out', lessons[0].xp],
    ['done', 5],
  ]) {
    await press(`${lessons[0].title}, ${standing}`);
    await play(hands, lessons[0]);
    expect(await screen.findByText(`+${xp} XP`)).toBeOnTheScreen();
    await press('Continue');
  }
});

test('the day after a test, its conversations are open and its words give a short review', async () => {
  await signInWith(unitsTestedOut(6));
  await screen.findByText('About 2 minutes');
  await press('Start the review');
  expect((await answerReview()).length).toBeLessThanOrEqual(10);
  await press('Done');
  await openTab('Practice');
  await press(/^Conversations/);
  const { title } = course().conversations.find(({ unitId }) => unitId === units[5].id);
  await press(new RegExp(title));
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
