import fc from 'fast-check';

import { audio } from '../../../src/utils/platform/audio';
import { STALL_MS } from '../../../src/utils/platform/audioStalls';
import type { PlaybackEvent, Track } from '../../../src/utils/platform/types';
import { device, PHONES } from '../../support/native';

const { player, settle } = device;

const CLIP = { url: 'https://stezhka.test/clip.mp3', rate: 1 };
const EPISODE = {
  url: 'https://podcast.test/1.mp3',
  rate: 1,
  startSec: 100,
  nowPlaying: { title: 'Greetings', artist: 'A podcast' },
};

function play(track: Track) {
  const events: PlaybackEvent[] = [];
  const playback = audio.play(track, event => events.push(event));
  const types = () => events.map(({ type }) => type);
  const state = () => types().findLast(type => type !== 'progress');
  return { ...playback, events, types, state };
}

async function start(track: Track) {
  const playback = play(track);
  await settle();
  return playback;
}

async function press(button: string, body?: object) {
  await player.emit(button, body);
  await settle();
}

describe.each(PHONES)('on %s', os => {
  beforeEach(() => device.reset(os));

  test('a slow clip keeps its pitch, and sounds with the mute switch on', async () => {
    const clip = await start({ ...CLIP, rate: 0.65 });

    expect(clip.types()[0]).toBe('loading');
    expect(clip.state()).toBe('playing');
    expect(player.played).toMatchObject([{ rate: 0.65, startSec: 0, pitchAlgorithm: 'voice' }]);
    expect(player.setUpWith).toMatchObject({ iosCategory: 'playback' });
  });

  test('a clip leaves nothing on the lock screen, and the headphones do not replay it', async () => {
    const clip = await start(CLIP);
    expect(player.options.capabilities).toEqual([]);

    await player.end();
    await press('remote-play');

    expect(clip.state()).toBe('ended');
    expect(player.track).toBeUndefined();
    expect(player.played).toHaveLength(1);
  });

  test('a clip started as another ends is not unloaded with it', async () => {
    audio.play(CLIP, ({ type }) => type === 'ended' && play({ ...CLIP, rate: 0.5 }));
    await settle();
    await player.end();
    await settle();

    expect(player).toMatchObject({ state: 'playing', rate: 0.5 });
  });

  test('a broken clip fails once, and the next one plays', async () => {
    player.broken = /clip/;
    const clip = await start(CLIP);
    expect(clip.types().filter(type => type === 'failed')).toHaveLength(1);

    expect((await start(EPISODE)).state()).toBe('playing');
  });

  test('an episode is named, starts at its place and reports progress', async () => {
    const episode = await start(EPISODE);
    await player.emit('playback-progress-updated', { position: 0, duration: 0 });
    await player.advance(5);

    expect(player.played).toMatchObject([{ title: 'Greetings', startSec: 100 }]);
    expect(episode.events.filter(({ type }) => type === 'progress')).toEqual([
      { type: 'progress', positionSec: 105, durationSec: 600 },
    ]);
  });

  test('a seek while paused shows the new place and stays paused', async () => {
    const episode = await start(EPISODE);
    await player.advance(5);
    episode.pause();
    episode.seekTo(200);
    await settle();

    expect(episode.state()).toBe('paused');
    expect(episode.events).toContainEqual({ type: 'progress', positionSec: 200, durationSec: 600 });

    episode.resume();
    await settle();
    expect(episode.state()).toBe('playing');
    expect(player.positionSec).toBe(200);
  });

  test('a pause by the system is reported', async () => {
    const episode = await start(EPISODE);
    player.interrupt();
    await settle();

    expect(episode.state()).toBe('paused');
  });

  test('after its end an episode resumes from the start, or from where it was wound to', async () => {
    const episode = await start(EPISODE);
    await player.end();
    episode.resume();
    await settle();
    await player.end();
    episode.seekTo(585);
    episode.setRate(1.25);
    await settle();
    expect(episode.state()).toBe('ended');

    episode.resume();
    await settle();
    expect(player.played.map(({ startSec, rate }) => [startSec, rate])).toEqual([
      [100, 1],
      [0, 1],
      [585, 1.25],
    ]);
  });

  test('a stream that broke resumes where it broke', async () => {
    const episode = await start(EPISODE);
    await player.advance(30);
    await player.fail();
    expect(episode.state()).toBe('failed');

    episode.resume();
    await settle();
    expect(episode.state()).toBe('playing');
    expect(player.positionSec).toBe(130);
  });

  test.each([
    ['remote-pause', undefined, 'paused', 100],
    ['remote-stop', undefined, 'paused', 100],
    ['remote-play-pause', undefined, 'paused', 100],
    ['remote-jump-forward', undefined, 'playing', 115],
    ['remote-jump-backward', undefined, 'playing', 85],
    ['remote-seek', { position: 42 }, 'playing', 42],
    ['remote-seek', { position: -3 }, 'playing', 0],
  ])('an episode obeys %s %j', async (button, body, state, positionSec) => {
    const episode = await start(EPISODE);
    await press(button, body);

    expect(episode.state()).toBe(state);
    expect(player).toMatchObject({ state, positionSec });
  });

  test.each(['remote-play', 'remote-play-pause'])('%s resumes an episode', async button => {
    const episode = await start(EPISODE);
    await press('remote-pause');
    await press(button);

    expect(episode.state()).toBe('playing');
  });

  test('whatever is pressed, only the last track has the player and knows its state', async () => {
    const action = fc.constantFrom('play', 'pause', 'resume', 'stop', 'end', 'fail', 'settle');
    const steps = fc.array(fc.tuple(action, fc.nat()), { maxLength: 20 });

    const property = fc.asyncProperty(steps, async presses => {
      const tracks = [await start(EPISODE)];
      for (const [name, which] of presses) {
        if (name === 'play') tracks.push(play(which % 2 ? CLIP : EPISODE));
        else if (name === 'settle') await settle();
        else if (name !== 'end' && name !== 'fail') tracks[which % tracks.length][name]();
        else if (player.state === 'playing') void player[name]();
      }
      await settle();

      const last = tracks.pop();
      for (const { types } of tracks) expect(types().indexOf('released')).toBe(types().length - 1);
      expect(player.state === 'playing').toBe(last.state() === 'playing');
      expect(last.state()).not.toBe('loading');
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('as time passes on iOS', () => {
  beforeEach(() => {
    device.reset('ios');
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  });
  afterEach(() => jest.useRealTimers());

  async function takeCall(ending?: { mayResume: boolean }) {
    await player.startCall();
    await jest.advanceTimersByTimeAsync(60_000);
    await player.endCall(ending);
    await settle();
  }

  test.each([
    [true, 'playing'],
    [false, 'paused'],
  ])('after a call that allows resuming: %s, a playing episode is %s', async (mayResume, state) => {
    const episode = await start(EPISODE);
    await takeCall({ mayResume });
    expect([episode.state(), player.state]).toEqual([state, state]);
  });

  test('a call does not start an episode that the learner had paused', async () => {
    (await start(EPISODE)).pause();
    await settle();
    await takeCall();
    expect(player.state).toBe('paused');
  });

  test('a call does not start an episode whose headphones were pulled out earlier', async () => {
    await start(EPISODE);
    player.interrupt();
    await jest.advanceTimersByTimeAsync(5000);
    await takeCall();
    expect(player.state).toBe('paused');
  });

  test.each([CLIP, EPISODE])('$url fails if it never loads', async track => {
    player.stalled = true;
    const playback = await start(track);
    await jest.advanceTimersByTimeAsync(STALL_MS - 1);
    expect(playback.state()).toBe('loading');
    await jest.advanceTimersByTimeAsync(1);
    await settle();
    expect(playback.types()).toContain('failed');
    expect(player.track).toBeUndefined();
  });

  test('a stalled episode does not fail while paused, but does if it is resumed in vain', async () => {
    const episode = await start(EPISODE);
    await jest.advanceTimersByTimeAsync(2 * STALL_MS);
    await player.stall();
    episode.pause();
    await jest.advanceTimersByTimeAsync(2 * STALL_MS);
    expect(episode.types()).not.toContain('failed');

    episode.resume();
    await jest.advanceTimersByTimeAsync(2 * STALL_MS);
    expect(episode.types()).toContain('failed');
  });
});

describe.each(PHONES)('a queue on %s', os => {
  beforeEach(() => device.reset(os));

  const urls = ['a', 'b', 'c', 'd'].map(name => `https://podcast.test/${name}.mp3`);
  const QUEUE = { ...EPISODE, url: urls[0], followedBy: urls.slice(1).map(url => ({ url })) };
  const indexesIn = ({ events }) => events.flatMap(({ index }) => index ?? []);

  test('it reports each track once, and ends only after the last', async () => {
    const queue = await start(QUEUE);
    await player.end();
    queue.skipTo(3);
    await settle();
    expect(queue.state()).toBe('playing');
    await player.end();

    expect(player.played.map(({ url }) => url)).toEqual([urls[0], urls[1], urls[3]]);
    expect(indexesIn(queue)).toEqual([1, 3]);
    expect(queue.types().filter(type => type === 'ended')).toHaveLength(1);
  });

  test('after a failure it resumes at the track that broke, and counts on from there', async () => {
    const queue = await start(QUEUE);
    await player.end();
    await player.fail();
    queue.resume();
    await settle();
    expect(player.track.url).toBe(urls[1]);
    await player.end();

    expect(indexesIn(queue)).toEqual([1, 2]);
  });
});
