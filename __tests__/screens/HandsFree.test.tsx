import { act, screen, waitFor } from '@testing-library/react-native';

import { clipsIn } from '../../src/utils/course/clips';
import { audio } from '../../src/utils/platform/audio';
import { hands, openTab, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { device, PHONES } from '../support/native';
import { lessonsBefore } from '../support/records';

const { publish, settings } = useEditedCourse();
usePhone(settings);

const { player, files, network, system } = device;
const { cuedPhrases, silences, lessons } = course();

const SECONDS = new Map([
  ...silences.map(({ audioKey, sec }) => [audioKey, sec]),
  ...cuedPhrases.flatMap(each => [
    [each.audioKey, each.sec],
    [each.cueAudioKey, each.cueSec],
  ]),
]);
const keyOf = ({ url }) => url.split('/').at(-1);
const pathOf = key => `/documents/clips/${key}`;
const phraseOf = track => cuedPhrases.find(({ cueAudioKey }) => cueAudioKey === keyOf(track));
const minutesQueued = () =>
  Math.round(player.queue.reduce((sum, track) => sum + SECONDS.get(keyOf(track)), 0) / 60);
const payments = () =>
  [...device.disk.entries('progress').values()].join().match(/"source":"practice"/g) ?? [];

const happen = event =>
  act(async () => {
    await event();
    await device.settle();
  });

/** The screen is redrawn only afterwards, as it might be on a locked phone. */
const repeat = (times, event) =>
  happen(async () => {
    for (let count = 0; count < times && player.track; count++) {
      await event();
      await device.settle();
    }
  });

const hear = clips => repeat(clips, player.end);

async function open() {
  await openTab('Practice');
  await press(/^Hands-free/);
}

async function signInAfter(lessonCount) {
  await signInWith(lessonsBefore(lessons[lessonCount].id));
  await open();
}

async function play(button = 'Start') {
  await press(button);
  await waitFor(() => expect(player.state).toBe('playing'));
  await happen(() => undefined);
  return player.queue;
}

describe.each(PHONES)('on %s', os => {
  beforeEach(() => system.become(os));

  test('a round is one queue of stored clips, and pays when it ends behind the lock screen', async () => {
    await signInAfter(2);
    const queue = await play();
    network.setOnline(false, { silently: true });
    expect(minutesQueued()).toBe(10);
    expect(queue.filter(({ url }) => !url.startsWith('file://'))).toEqual([]);
    expect(player.options.capabilities).toEqual(['play', 'pause', 'next']);

    const { en, uk, audioKey } = phraseOf(queue[0]);
    expect(player.track.title).toBe(en);
    await hear(1);
    expect(screen.getByText('Say it in Ukrainian')).toBeOnTheScreen();
    expect(screen.queryByText(uk)).toBeNull();
    await hear(1);
    expect(keyOf(player.track)).toBe(audioKey);
    expect(screen.getByText(uk)).toBeOnTheScreen();

    await happen(() => system.setAppState('background'));
    await hear(Infinity);
    expect(player.played.map(keyOf)).toEqual(queue.map(keyOf));
    await screen.findByText('+5 XP');
    expect(payments()).toHaveLength(1);
    expect([...device.disk.entries('progress').values()].join()).not.toContain('"kind":"card"');
    expect(player).toMatchObject({ track: undefined, holdsWakeLock: false });

    await press('Done');
    await open();
    await screen.findByRole('button', { name: 'Start' });
  });

  test('the lock screen pauses, resumes and skips, and skipping to the end pays nothing', async () => {
    await signInAfter(2);
    const queue = await play();
    await happen(() => player.emit('remote-pause'));
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    await happen(() => player.emit('remote-play'));
    await hear(5);
    await happen(() => Promise.all([player.emit('remote-next'), player.emit('remote-next')]));
    expect(player.track).toBe(queue[12]);
    expect(player.state).toBe('playing');
    expect(screen.getByText(phraseOf(queue[12]).en)).toBeOnTheScreen();

    await repeat(Infinity, () => player.emit('remote-next'));
    await screen.findByText(/heard at least half/);
    expect(payments()).toEqual([]);
  });

  test('unplugged earphones, another sound, leaving and a restart all keep its place', async () => {
    await signInAfter(2);
    const queue = await play();
    const fromTurn = turn => queue.slice(4 * turn).map(keyOf);
    await hear(5);
    await happen(player.interrupt);
    await play('Resume');
    expect(player.track).toBe(queue[5]);

    await happen(() => audio.play({ url: queue[2].url, rate: 1 }, () => undefined));
    await hear(1);
    expect((await play('Resume')).map(keyOf)).toEqual(fromTurn(1));

    await hear(4);
    await press('Back');
    await waitFor(() => expect(player.track).toBeUndefined());
    await restart(() => network.setOnline(false));
    await open();
    expect((await play('Resume')).map(keyOf)).toEqual(fromTurn(2));
  });

  test('a clip that fails is passed over, and a player that fails keeps the place', async () => {
    await signInAfter(2);
    const queue = await play();
    files.contents.delete(pathOf(keyOf(queue[2])));
    await hear(2);
    await waitFor(() => expect(player.state).toBe('playing'));
    expect(keyOf(player.track)).toBe(keyOf(queue[4]));

    await hear(4);
    player.broken = /mp3/;
    await happen(player.fail);
    await screen.findByText(/Your place is kept/);
    player.broken = undefined;
    expect((await play('Resume')).map(keyOf)).toEqual(queue.slice(8).map(keyOf));
    expect(files.contents.has(pathOf(keyOf(queue[2])))).toBe(true);
  });
});

test('it goes on by itself after a call', async () => {
  await signInAfter(2);
  const queue = await play();
  await hear(1);
  await happen(player.startCall);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await happen(player.endCall);
  expect(player).toMatchObject({ state: 'playing', track: queue[1] });
  expect(screen.getByText('Say it in Ukrainian')).toBeOnTheScreen();
});

test('the clips of a long round are fetched ahead, so that it starts offline', async () => {
  await signInAfter(40);
  await waitFor(() => expect(screen.getAllByRole('radio')).toHaveLength(3));
  const coming = cuedPhrases.filter(({ lessonId }) => lessonId === lessons[40].id);
  await waitFor(() =>
    expect(clipsIn(coming).every(key => files.contents.has(pathOf(key)))).toBe(true),
  );
  await happen(() => network.setOnline(false));
  await hands.choose('30 minutes');
  await play();
  expect(minutesQueued()).toBe(30);
});

test('offline with no clips it says so, and it starts once connected', async () => {
  await signInAfter(2);
  await screen.findByText(/Longer rounds open/);
  await happen(() => network.setOnline(false));
  files.reset();
  await press('Start');
  await screen.findByText(/not on this device yet/);
  await happen(() => network.setOnline(true));
  await play();

  await press('Pause');
  await press('Quit round');
  await press('Quit round');
  await screen.findByRole('button', { name: 'Start' });
  await waitFor(() => expect(player.track).toBeUndefined());
});

test('a result that cannot be saved waits on the screen, and then pays once', async () => {
  await signInAfter(1);
  await play();
  device.disk.fail('writes');
  await hear(Infinity);
  await screen.findByText('Your round is not saved yet');
  device.disk.mend();
  await press('Save again');
  await screen.findByText('+5 XP');
  expect(payments()).toHaveLength(1);
});

test('before the first lesson it says what to do', async () => {
  await signInAfter(0);
  expect(await screen.findByText('Finish a lesson first')).toBeOnTheScreen();
});

test('a course from before the cues asks for its update', async () => {
  publish({ cuedPhrases: undefined, silences: undefined });
  await signInAfter(2);
  expect(await screen.findByText('Hands-free needs a newer course')).toBeOnTheScreen();
});
