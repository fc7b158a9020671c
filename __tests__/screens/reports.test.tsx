import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readReports } from '../../server/reports/readReports';
import { MAX_PER_DAY } from '../../src/utils/reports/outbox';
import { answer, play } from '../support/answers';
import {
  createAccount,
  expectHome,
  expectSynced,
  hands,
  press,
  restart,
  signInWith,
  usePhone,
} from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { reportOf } from '../support/reports';

const dataDir = mkdtempSync(join(tmpdir(), 'stezhka-reports-'));
usePhone(() => ({ DATA_DIR: dataDir }));
afterAll(() => rmSync(dataDir, { recursive: true }));

const { network, disk } = device;
const REPORT = 'POST /me/reports';

const receivedFrom = async ({ userId }) =>
  (await readReports({ dataDir })).filter(report => report.userId === userId);
const keyOf = ({ userId }) => `${userId}/unfinished/reports`;
const outboxOf = account => JSON.parse(disk.entries('progress').get(keyOf(account)));
const fillOutbox = (account, outbox) =>
  disk
    .entries('progress')
    .set(keyOf(account), JSON.stringify({ format: 1, waiting: [], madeAt: [], ...outbox }));
const expectAllSent = account => waitFor(() => expect(outboxOf(account).waiting).toEqual([]));
const refuseReports = status =>
  network.intercept(async (call, send) =>
    call === REPORT ? new Response('{}', { status }) : send(),
  );

const note = () => screen.getByLabelText('Note (optional)');

async function openExercise() {
  await press(/^Continue/);
  return play(hands, course().lessons[0], { until: ({ options }) => options.length > 1 });
}

async function fillIn(problem, text = '') {
  await press('Report a problem');
  await hands.choose(problem);
  fireEvent.changeText(note(), text);
}

test('"My answer was right" is offered after a miss, and is sent with the answer', async () => {
  const account = await signInWith();
  const exercise = await openExercise();
  await fillIn('Something else', ' Both fit. ');
  expect(screen.queryByText('My answer was right')).toBeNull();
  await press('Close');
  await waitFor(() => expect(screen.queryByText('Send report')).toBeNull());

  await answer(hands, exercise, false);
  await press('Report a problem');
  await hands.choose('My answer was right');
  await press('Send report');
  await press('Done');
  await expectAllSent(account);
  const [report, ...others] = await receivedFrom(account);
  expect([report, others]).toMatchObject([
    {
      exerciseId: exercise.id,
      problem: 'answerWasRight',
      phrase: exercise.phrase.uk,
      note: 'Both fit.',
    },
    [],
  ]);
  expect(exercise.options.filter(each => !exercise.accepted.includes(each))).toContain(
    report.answer,
  );
  expect(screen.getByText('Not quite')).toBeOnTheScreen();
});

test('a report made offline survives a restart, and arrives once though a reply is lost', async () => {
  const account = await signInWith();
  await act(async () => network.setOnline(false));
  await openExercise();
  await fillIn('The audio is wrong');
  await press('Send report');
  await screen.findByText(/will be sent when you are online/);
  await restart();
  await press('Settings');
  await screen.findByText(/1 report waiting to be sent/);

  network.intercept(async (call, send) => {
    const reply = await send();
    if (call !== REPORT) return reply;
    network.intercept(undefined);
    throw new TypeError('Network request failed');
  });
  await act(async () => network.setOnline(true));
  await expectAllSent(account);
  expect(network.calls.filter(call => call === REPORT)).toHaveLength(2);
  expect(await receivedFrom(account)).toMatchObject([{ problem: 'audio' }]);
});

test('a long note, a full disk and the daily limit are each explained, and lose no text', async () => {
  const account = await signInWith();
  await openExercise();
  await fillIn('Something else', 'я'.repeat(501));
  expect(screen.getByText('A note can have up to 500 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();

  fireEvent.changeText(note(), 'Short');
  disk.fail('writes');
  await press('Send report');
  await screen.findByText(/could not save the report/);
  disk.mend();
  fillOutbox(account, { madeAt: Array(MAX_PER_DAY).fill(Date.now()) });
  await press('Send report');
  await screen.findByText(/50 reports a day/);
  expect(note()).toHaveDisplayValue('Short');
});

test.each([404, 429, 500])(
  'a report that gets a %i stays, and progress syncs past it',
  async status => {
    const account = await signInWith();
    refuseReports(status);
    await restart(() => fillOutbox(account, { waiting: [reportOf()] }));
    await press(/^Continue/);
    await play(hands, course().lessons[0]);
    await screen.findByText('+10 XP');
    await expectSynced(account.userId);
    expect(network.calls).toContain(REPORT);
    expect(outboxOf(account).waiting).toHaveLength(1);
  },
);

test('signing out counts an unsent report, and then erases it', async () => {
  const account = await signInWith();
  refuseReports(500);
  fillOutbox(account, { waiting: [reportOf()] });
  await press('Settings');
  await press('Sign out');
  await screen.findByText('Lose 1 unsent report?');
  await press('Sign out anyway');
  await waitFor(() => expect([...disk.entries('progress').keys()]).toEqual([]));
});

test("another user's report is never sent, and an unreadable outbox is set aside", async () => {
  const other = await createAccount();
  const account = await signInWith();
  await restart(() => {
    fillOutbox(other, { waiting: [reportOf()] });
    disk.entries('progress').set(keyOf(account), '{"format":');
  });
  await expectHome();
  await openExercise();
  await fillIn('Something else', 'Mine');
  await press('Send report');
  await press('Done');
  await expectAllSent(account);
  expect(await receivedFrom(account)).toMatchObject([{ note: 'Mine' }]);
  expect([await receivedFrom(other), outboxOf(other).waiting.length]).toEqual([[], 1]);
  expect([...disk.entries('progress').values()]).toContain('{"format":');
});
