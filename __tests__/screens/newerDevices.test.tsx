import { screen } from '@testing-library/react-native';

import {
  expectHome,
  expectSynced,
  openTab,
  press,
  restart,
  signInWith,
  usePhone,
} from '../support/app';
import { device } from '../support/native';
import { daysAgo, OLD_STAMP, xpOn } from '../support/records';
import { askServer, returnToApp } from '../support/settings';
import { deckRecords } from '../support/words';
import { fill, stored } from '../support/wordScreens';

usePhone();

/** The real server answers, and `change` makes its list of records a newer server's. */
const changeReplies = change =>
  device.network.intercept(async (call, send) => {
    const response = await send();
    if (call !== 'PUT /me/progress') return response;
    const reply = await response.json();
    return Response.json({ ...reply, records: change(reply.records) });
  });

const [trip] = deckRecords('trip-deck', 'Trip');

async function renameTrip(name) {
  await openTab('Practice');
  await press('Trip');
  await press('Rename deck');
  await fill('Deck name', name);
  await press('Save name');
  await screen.findAllByText(name);
}

test('an unknown kind is left out, XP from an unknown source counts, and sync goes on', async () => {
  const unknown = { kind: 'gem', id: 'gem-number-1', stamp: OLD_STAMP };
  changeReplies(records => [
    unknown,
    ...records.map(each => (each.amount === 7 ? { ...each, source: 'karaoke' } : each)),
  ]);
  const account = await signInWith([xpOn(daysAgo(1)), xpOn(daysAgo(0), 7), trip]);
  await screen.findByText('2 day streak');
  expect(await expectHome()).toHaveTextContent('7 of 20 XP today');

  await renameTrip('Journey');
  await expectSynced(account.userId);
  const { records } = await askServer(account, 'PUT', '/me/progress', {
    records: [],
    cursor: null,
  });
  expect(records).toContainEqual(expect.objectContaining({ name: 'Journey' }));
  await restart();
  expect(await expectHome()).toHaveTextContent('7 of 20 XP today');
});

test('an edit keeps a field that the app does not know, and an older server says why it refuses it', async () => {
  changeReplies(records => records.map(each => ({ ...each, cover: { colour: 'red' } })));
  await signInWith([trip]);
  await renameTrip('Journey');
  expect(stored('deck')).toMatchObject([{ name: 'Journey', cover: { colour: 'red' } }]);
  await restart();
  await press('1 change kept on this device only');
  expect(await screen.findByText(/kept on this device\. .*"cover"/)).toBeOnTheScreen();
});

test('an updated app fetches what the older one left out', async () => {
  changeReplies(records => records.map(each => ({ ...each, kind: 'notKnownYet' })));
  const { userId } = await signInWith([xpOn(daysAgo(0))]);
  device.network.intercept(undefined);
  await returnToApp();
  expect(await expectHome()).toHaveTextContent('0 of 20 XP today');

  await restart(() => {
    const progress = device.disk.entries('progress');
    const head = JSON.parse(progress.get(`${userId}/head`));
    progress.set(`${userId}/head`, JSON.stringify({ ...head, schemaHash: head.schemaHash + 1 }));
  });
  expect(await screen.findByText('10 of 20 XP today')).toBeOnTheScreen();
});

test.each([
  ['no record', null],
  ['no kind', { id: 'no-kind-here' }],
  ['text for a number', { ...xpOn(daysAgo(0)), amount: 'ten' }],
  ['a missing field', { ...xpOn(daysAgo(0)), source: undefined }],
])('a reply with %s is refused whole', async (_, damaged) => {
  await signInWith();
  changeReplies(() => [xpOn(daysAgo(0)), damaged]);
  await press('Settings');
  await press(/^Sync now/);
  await screen.findByText(/cannot read/);
  await press('Back');
  expect(await expectHome()).toHaveTextContent(/^0 of 20 XP today/);
});
