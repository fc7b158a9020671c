import fc from 'fast-check';

import { audio } from '../../../src/utils/platform/audio';
import { microphone as platformMicrophone } from '../../../src/utils/platform/microphone';
import { record, type RecordingState } from '../../../src/utils/platform/recording';
import { device, PHONES } from '../../support/native';

const { microphone, player, files, system } = device;

const CLIP = { url: 'https://stezhka.test/clip.mp3', rate: 1 };

const pass = async (ms = 0) => {
  await jest.advanceTimersByTimeAsync(ms);
  await device.settle();
};

async function begin() {
  const states: RecordingState[] = [];
  const recording = record(state => states.push(state));
  await pass();
  return { ...recording, states, now: () => states.at(-1) };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(async () => {
  await audio.lend(async () => undefined);
  jest.useRealTimers();
});

describe.each(PHONES)('on %s', os => {
  beforeEach(() => device.reset(os));

  test('a take can be played, and is gone once discarded', async () => {
    const recording = await begin();
    await pass(2000);
    expect(recording.states).toEqual([{ status: 'starting' }, { status: 'recording' }]);

    recording.stop();
    await pass();
    const url = `file://${microphone.recordings()[0]}`;
    expect(recording.now()).toEqual({ status: 'recorded', url, wasCutShort: false });
    expect(url).toMatch(/^file:\/\/\/cache\//);
    audio.play({ url, rate: 1 }, () => undefined);
    await pass();
    expect(player.played).toMatchObject([{ url }]);

    recording.discard();
    await pass();
    expect(microphone.recordings()).toEqual([]);
    expect(microphone.prompts).toBe(1);
  });

  test('a refusal is reported, and recording works once it is undone', async () => {
    microphone.answer = 'deny';
    expect((await begin()).now()).toEqual({ status: 'failed', problem: 'refused' });

    microphone.allowed = true;
    expect((await begin()).now()).toEqual({ status: 'recording' });
  });

  test('a busy microphone leaves no file, and the player still works', async () => {
    microphone.busy = true;
    expect((await begin()).now()).toEqual({ status: 'failed', problem: 'unavailable' });
    expect(microphone.recordings()).toEqual([]);

    audio.play(CLIP, () => undefined);
    await pass();
    expect(player.state).toBe('playing');
  });

  test('it stops by itself after 30 seconds', async () => {
    const recording = await begin();
    await pass(29_999);
    expect(recording.now()).toEqual({ status: 'recording' });
    await pass(1);
    expect(recording.now()).toMatchObject({ status: 'recorded', wasCutShort: false });
    expect(microphone.path).toBeUndefined();
  });

  test.each([
    ['a call', microphone.interrupt],
    ['the background', () => system.setAppState('background')],
    ['a clip', () => audio.play(CLIP, () => undefined)],
  ])('%s cuts it short and frees the microphone', async (_, interrupt) => {
    const recording = await begin();
    await pass(1000);
    interrupt();
    await pass(1500);
    expect(recording.now()).toMatchObject({ status: 'recorded', wasCutShort: true });
    expect(microphone.path).toBeUndefined();
  });

  test('it silences the player first', async () => {
    const heard: string[] = [];
    audio.play(CLIP, ({ type }) => heard.push(type));
    await pass();
    expect((await begin()).now()).toEqual({ status: 'recording' });
    expect(heard.at(-1)).toBe('released');
    expect(microphone.clashes).toBe(0);
  });

  test('a crash leaves nothing after the next launch', async () => {
    files.contents.set('/cache/picture.jpg', Buffer.alloc(1));
    await begin();
    await platformMicrophone.eraseLeftovers();
    expect([...files.contents.keys()]).toEqual(['/cache/picture.jpg']);
  });

  test('whatever the order of taps, the player and the recorder never overlap, and nothing is kept', async () => {
    const action = fc.constantFrom('record', 'stop', 'discard', 'play');
    const taps = fc.array(fc.tuple(action, fc.nat(200)), { maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(taps, async sequence => {
        const recordings: ReturnType<typeof record>[] = [];
        const states: RecordingState[] = [];
        for (const [tap, turns] of sequence) {
          if (tap === 'record') recordings.push(record(state => states.push(state)));
          else if (tap === 'play') audio.play(CLIP, () => undefined);
          else recordings.at(-1)?.[tap]();
          for (let turn = 0; turn < turns; turn++) await undefined;
        }
        recordings.forEach(recording => recording.discard());
        await pass();

        expect(states.filter(({ status }) => status === 'failed')).toEqual([]);
        expect(microphone).toMatchObject({ clashes: 0, path: undefined });
        expect(microphone.recordings()).toEqual([]);
      }),
      { seed: 16, numRuns: 200 },
    );
  });
});

test('Android reports a recording that was stopped before any sound arrived', async () => {
  device.reset('android');
  microphone.hasSound = false;
  const recording = await begin();
  recording.stop();
  await pass();
  expect(recording.now()).toEqual({ status: 'failed', problem: 'empty' });
  expect(microphone.recordings()).toEqual([]);
});
