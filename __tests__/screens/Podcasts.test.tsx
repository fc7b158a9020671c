import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { backendUrl } from '../../app.json';
import { STALL_MS } from '../../src/utils/platform/audioStalls';
import { backend, hands, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { listenFor, openPodcasts, PHRASE, useShows } from '../support/podcasts';
import { OLD_STAMP, upload } from '../support/records';
import { stored } from '../support/wordScreens';

usePhone(useShows());

const { player } = device;

const placeAt = (positionSec, stamp = OLD_STAMP) => ({
  kind: 'episode',
  episodeId: 'first',
  positionSec,
  finished: false,
  stamp,
});

const expectSaved = positionSec =>
  waitFor(() =>
    expect([...device.disk.entries('progress').values()].join()).toContain(
      `"positionSec":${positionSec},`,
    ),
  );

async function startListening(records) {
  const account = await signInWith(records);
  await press(/^First steps/);
  await press('Play');
  return account;
}

async function expectPlaysFrom(startSec, button = 'Play: First steps') {
  await press(button);
  await waitFor(() => expect(player.state).toBe('playing'));
  expect(player.played.at(-1)).toMatchObject({ title: 'First steps', startSec });
}

test('an episode plays, skips, changes speed and seeks, also for a screen reader', async () => {
  await startListening([placeAt(5)]);
  expect(player.played).toMatchObject([
    { url: `${backendUrl}/media/audio/0123456789abcdef.mp3`, artist: 'Our show', startSec: 5 },
  ]);
  await press('Back 15 seconds');
  expect(player.positionSec).toBe(0);
  await press('Forward 15 seconds');
  await hands.choose('0.75×');
  expect(player).toMatchObject({ positionSec: 15, rate: 0.75 });

  const bar = screen.getByRole('adjustable', { name: 'Position' });
  const slider = bar.find(({ props }) => props.onSlidingComplete);
  fireEvent(slider, 'valueChange', 121.6);
  expect(screen.getByText('2:02', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(player.positionSec).toBe(15);
  fireEvent(slider, 'slidingComplete', 121.6);
  fireEvent(bar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(bar).toHaveAccessibilityValue({ text: '2 minutes 7 seconds of 10 minutes 0 seconds' });
  await expectSaved(127);
  expect(player.positionSec).toBe(127);
});

test('paused at 127 s, it is still there after a word clip and after a restart', async () => {
  await startListening();
  await listenFor(124);
  await listenFor(3);
  await press('Pause');
  await press(/^Том/);
  await waitFor(() => expect(player.track.url).toContain(PHRASE.audioKey));
  await expectPlaysFrom(127, 'Play');

  await restart();
  await expectPlaysFrom(127);
});

test('a word clip in mid-episode pauses it and saves its place', async () => {
  await startListening();
  await listenFor(7);
  await press(/^Том/);
  await expectSaved(7);
  await act(() => player.end());
  await expectPlaysFrom(7, 'Play');
});

test('a finished episode is no longer suggested, and replays from 0', async () => {
  await startListening([placeAt(590)]);
  await listenFor(10);
  expect(await screen.findByText('Finished')).toBeOnTheScreen();
  await expectPlaysFrom(0, 'Play');
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Play: For later' })).toBeOnTheScreen();
});

test('it goes on behind other screens and in the background, saving every ten seconds', async () => {
  await startListening();
  await press('Back');
  await act(async () => device.system.setAppState('background'));
  await listenFor(10);
  await expectSaved(10);
  await listenFor(4);
  await act(() => player.emit('remote-pause'));
  await expectSaved(14);

  await press('Open the player: First steps');
  await press('Play');
  await press('Back');
  expect(player.state).toBe('playing');
  await listenFor(2);
  await press('Stop listening');
  await expectSaved(16);
  expect(player.track).toBeUndefined();
  expect(screen.queryByLabelText('Now playing')).toBeNull();
});

test('starting another episode keeps the place in the first', async () => {
  await signInWith();
  await openPodcasts();
  await press('Play: First steps');
  await listenFor(8);
  await press('Play: For later');
  expect(player.played.at(-1)).toMatchObject({ title: 'For later', startSec: 0 });
  await expectSaved(8);
  await expectPlaysFrom(8);
});

test('a paused episode follows the listening done on another device', async () => {
  const { accessToken } = await startListening([placeAt(20)]);
  await press('Pause');
  await upload(backend.url, accessToken, [placeAt(300, { ...OLD_STAMP, time: 2 })]);
  await act(async () => device.system.setAppState('active'));
  await screen.findByText('5 minutes left');
  await expectPlaysFrom(300, 'Play');
});

test('a stream that fails offers a retry, which goes on from the same place', async () => {
  await startListening();
  await listenFor(42);
  await act(() => player.fail());
  expect(await screen.findByText(/Retry to go on/)).toBeOnTheScreen();
  await expectPlaysFrom(42, 'Retry');
  expect(screen.queryByText(/Retry to go on/)).toBeNull();
});

test('a stream that stalls offers a retry, which goes on from the same place', async () => {
  await startListening();
  await listenFor(42);
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'Date'] });
  await act(() => player.stall());
  await act(() => jest.advanceTimersByTimeAsync(STALL_MS));
  jest.useRealTimers();

  expect(screen.getByText(/Retry to go on/)).toBeOnTheScreen();
  player.stalled = false;
  await expectPlaysFrom(42, 'Retry');
});

const slideTo = seconds =>
  act(async () => {
    const bar = screen.getByRole('adjustable', { name: 'Position' });
    fireEvent(
      bar.find(({ props }) => props.onSlidingComplete),
      'slidingComplete',
      seconds,
    );
  });

test.each([
  ['the end of the seek bar', () => slideTo(600)],
  ['a skip past the end', () => press('Forward 15 seconds')],
  ['a skip on the lock screen', () => act(() => player.emit('remote-jump-forward'))],
  ['a seek on the lock screen', () => act(() => player.emit('remote-seek', { position: 600 }))],
])('%s pauses just before the end, and only listening on finishes it', async (_name, seek) => {
  await startListening([placeAt(589)]);
  await listenFor(1);
  await seek();
  await expectSaved(595);
  expect(player).toMatchObject({ state: 'paused', positionSec: 595 });
  expect(stored('episode')).toMatchObject([{ finished: false }]);

  await press('Play');
  await listenFor(5);
  expect(await screen.findByText('Finished')).toBeOnTheScreen();
});

test('an episode that is shorter than its feed says is not finished by starting beyond its end', async () => {
  await signInWith([placeAt(590)]);
  player.durationSec = 588;
  await press('Play: First steps');
  await expectSaved(585);
  expect(stored('episode')).toMatchObject([{ finished: false }]);
});

test('the speed is remembered after a restart', async () => {
  await startListening();
  await hands.choose('1.25×');
  await restart();
  await expectPlaysFrom(0);
  expect(player.rate).toBe(1.25);
});

test('the episode heard last is on Home, and every started one is in Podcasts, once', async () => {
  const later = { ...placeAt(120, { ...OLD_STAMP, time: 2 }), episodeId: 'later' };
  await signInWith([placeAt(60), later]);
  await screen.findByText('Continue listening');
  expect(screen.getByText('8 minutes left')).toBeOnTheScreen();
  expect(screen.queryByText('First steps')).toBeNull();

  await openPodcasts();
  const buttons = screen.getAllByRole('button', { name: /^Play: / });
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Play: For later',
    'Play: First steps',
  ]);
  await expectPlaysFrom(60);
});

test("an episode without an address is not suggested, and links to its publisher's page", async () => {
  await signInWith();
  await openPodcasts();
  expect(screen.getByText('Someone · Synthetic voices')).toBeOnTheScreen();
  expect(screen.queryByText('Without an address')).toBeNull();
  await press(/2 episodes/);
  await press(/Without an address/);
  await press('Listen on the site');
  expect(Linking.openURL).toHaveBeenCalledWith('https://shows.example/unfed');
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test('a key word opens its page', async () => {
  const [{ stressed }] = course().words;
  await startListening();
  await press(new RegExp(`^${stressed}`));
  expect(await screen.findByRole('button', { name: /add to deck/i })).toBeOnTheScreen();
});

test('signing out stops the episode', async () => {
  await startListening();
  await press('Back');
  await press('Settings');
  await press(/^Sign out/);
  await waitFor(() => expect(player.track).toBeUndefined());
});
