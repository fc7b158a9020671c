import { AppRegistry } from 'react-native';

import { device } from '../../support/native';

// The library reads the platform as it loads, so these tests have a file of their own.
device.reset('android');
const { audio } = require('../../../src/utils/platform/audio');
const { registerPlaybackService } = require('../../../src/utils/platform/trackPlayer');

const { player, settle } = device;
const EPISODE = { url: 'https://podcast.test/1.mp3', rate: 1, nowPlaying: { title: 'Greetings' } };

beforeEach(() => device.reset('android'));

test.each([
  ['paused', episode => episode.pause()],
  ['stopped', episode => episode.stop()],
  ['paused by the system', () => player.interrupt()],
  ['over', () => player.end()],
  ['broken', () => player.fail()],
])('the phone stays awake while an episode plays, and not once it is %s', async (_name, halt) => {
  const episode = audio.play(EPISODE, () => undefined);
  await settle();
  expect(player).toMatchObject({
    holdsWakeLock: true,
    setUpWith: { autoHandleInterruptions: true },
  });

  await halt(episode);
  await settle();
  expect(player.holdsWakeLock).toBe(false);
});

test('the playback task stays unfinished, which keeps timers running in the background', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerPlaybackService();
  const [[, provideTask]] = register.mock.calls;

  const finished = jest.fn();
  provideTask()().then(finished);
  await settle();
  expect(finished).not.toHaveBeenCalled();
});
