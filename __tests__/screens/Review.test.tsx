import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { clipsIn } from '../../src/utils/course/clips';
import { play } from '../support/answers';
import { expectSynced, hands, openTab, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { daysAgo, lessonsBefore, OLD_STAMP, resultOf } from '../support/records';
import { askServer, returnToApp, setClock, setOnline } from '../support/settings';
import { answerReview } from '../support/review';
import { cardRecord, cardsWithOnlyDue, wordOf } from '../support/words';

usePhone();
afterEach(() => jest.useRealTimers());

const DAY_MS = 24 * 3_600_000;
const { lessons } = course();
const coffee = wordOf('кава');
const SIXTY_LESSONS = () => lessonsBefore(lessons[60].id);

/** The learner has done sixty lessons, and only "coffee" is due. */
const signInWithCoffeeAt = intervalDays =>
  signInWith([...SIXTY_LESSONS(), ...cardsWithOnlyDue(60, { [coffee.id]: intervalDays })]);

async function cardOnServer(account, wordId) {
  await expectSynced(account.userId);
  const records = [];
  for (let reply = { cursor: null, more: true }; reply.more; records.push(...reply.records)) {
    reply = await askServer(account, 'PUT', '/me/progress', { records: [], cursor: reply.cursor });
  }
  return records.findLast(record => record.kind === 'card' && record.wordId === wordId);
}

test("a finished lesson's words come back the next day, by ear, with nothing to set up", async () => {
  const account = await signInWith();
  await press(/^Continue/);
  await play(hands, lessons[0]);
  await press('Continue');
  await openTab('Home');
  expect(screen.queryByText('Daily review')).toBeNull();
  expect(await cardOnServer(account, lessons[0].wordIds[0])).toMatchObject({
    dueDate: daysAgo(-1),
  });

  setClock(Date.now() + DAY_MS);
  await returnToApp();
  await screen.findByText(/^About \d minutes?$/);
  await press('Start the review');
  await screen.findByRole('button', { name: 'Show the text' });
  await answerReview();
  await screen.findByText('You are all caught up.');
  await press('Done');
  expect(await screen.findByText('5 of 20 XP today')).toBeOnTheScreen();
  expect(screen.queryByText('Daily review')).toBeNull();
});

test('lessons from before the schedule give a short welcome back, and never a count', async () => {
  await signInWith(SIXTY_LESSONS());
  await screen.findByText('About 4 minutes on your most useful words');
  await press('Start the review');
  expect((await answerReview()).length).toBeLessThanOrEqual(10);
  await screen.findByText(/^That is enough for today/);
  await press('Done');
  await screen.findByText('5 of 20 XP today');
  expect(screen.queryByText('Start the review')).toBeNull();

  await press(/day streak/);
  expect(await screen.findByText('Some each day')).toBeOnTheScreen();
});

test.each([
  ['a right answer', {}, 50],
  ['a hint', { withHints: true }, 24],
  ['a wrong word', { wrong: true }, 1],
])(
  'after %s, a strong word has the interval that the rule gives',
  async (_, manner, intervalDays) => {
    const account = await signInWithCoffeeAt(20);
    await press('Start the review');
    await screen.findByRole('heading', { name: /^Write/ });
    await answerReview(manner);
    await screen.findByText('Review complete');
    expect(await cardOnServer(account, coffee.id)).toMatchObject({ intervalDays });
  },
);

test('offline, a sentence whose clip is not on the device is read instead', async () => {
  await signInWithCoffeeAt(1);
  await restart(() => {
    device.network.setOnline(false);
    device.files.reset();
  });
  await press('Start the review');
  await screen.findByRole('heading', { name: 'Pick the meaning' });
  expect(screen.queryByRole('button', { name: 'Play audio' })).toBeNull();
  await answerReview();
  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

test("the review's clips are fetched ahead, so offline it is still heard", async () => {
  await signInWithCoffeeAt(1);
  // Only the urgent phrases' clips come before the review's.
  const urgent = clipsIn(course().phrasebook.filter(({ group }) => group === 'urgent'));
  await waitFor(() => expect(device.files.contents.size).toBeGreaterThan(urgent.length + 20), {
    timeout: 60_000,
  });
  await setOnline(false);
  await press('Start the review');
  await waitFor(() => expect(device.player.played.at(-1)?.url).toMatch(/^file:/));
});

test('a round of skips fails no word and pays nothing', async () => {
  const account = await signInWithCoffeeAt(1);
  device.player.broken = /mp3/;
  await press('Start the review');
  await press('Skip this one');
  await screen.findByText('Nothing was answered');
  await press('Not now');
  expect(await screen.findByText('0 of 20 XP today')).toBeOnTheScreen();
  expect(await cardOnServer(account, coffee.id)).toMatchObject({ ease: 2.5, intervalDays: 1 });
});

test('a review that another device finished today is not offered again', async () => {
  await signInWith([...SIXTY_LESSONS(), { kind: 'review', date: daysAgo(0), stamp: OLD_STAMP }]);
  await screen.findByText('Suggested episode');
  expect(screen.queryByText('Start the review')).toBeNull();
});

test('with nothing due the screen says so, and it notices midnight', async () => {
  const cards = lessons[0].wordIds.map(id =>
    cardRecord(id, { intervalDays: 1, dueDate: daysAgo(-1) }),
  );
  await signInWith([resultOf(lessons[0].id), ...cards, cardRecord('a-word-that-was-removed')]);
  await openTab('Practice');
  await press(/Daily review/);
  await screen.findByText('Nothing to review today');

  setClock(Date.now() + DAY_MS);
  await returnToApp();
  expect(await screen.findByRole('heading', { name: 'Pick the meaning' })).toBeOnTheScreen();
});

test('Word Detail says how well a word is holding', async () => {
  await signInWith([
    ...SIXTY_LESSONS(),
    cardRecord(coffee.id, { intervalDays: 20, dueDate: daysAgo(-12) }),
  ]);
  await openTab('Words');
  fireEvent.changeText(await screen.findByLabelText(/^Search/), 'кава');
  await press(new RegExp(`^${coffee.stressed}`));
  expect(await screen.findByText('Strong · back in 12 days')).toBeOnTheScreen();
});
