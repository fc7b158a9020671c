import { storeClips } from '../../../src/utils/api/clips';
import { device } from '../../support/native';

const KEYS = Array.from({ length: 100 }, (_, index) => `${index}.mp3`);

function serve(statusOf) {
  device.reset();
  device.network.routeTo('intercepted');
  device.network.intercept(async call => new Response('sound', { status: statusOf(call) }));
}

test('clips that the server lacks hold up no others', async () => {
  serve(call => (call.endsWith('0.mp3') ? 404 : 200));
  expect(await storeClips(KEYS, () => true)).toBe(false);
  expect(device.files.contents.size).toBe(90);
});

test('a server that is down is not asked for every clip', async () => {
  serve(() => 503);
  expect(await storeClips(KEYS, () => true)).toBe(false);
  expect(device.network.calls.length).toBeLessThan(20);
});

test('it stops once the clips are no longer wanted', async () => {
  serve(() => 200);
  expect(await storeClips(KEYS, () => device.files.contents.size < 10)).toBe(false);
  expect(device.files.contents.size).toBeLessThan(20);
});
