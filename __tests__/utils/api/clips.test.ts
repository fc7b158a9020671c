import { storeClips } from '../../../src/utils/api/clips';
import { device } from '../../support/native';

const KEYS = Array.from({ length: 100 }, (_, index) => `${index}.mp3`);
const isWanted = () => true;

function serve(statusOf) {
  device.reset();
  device.network.routeTo('intercepted');
  device.network.intercept(async call => new Response('sound', { status: statusOf(call) }));
}

test('clips that the server lacks hold up no others', async () => {
  serve(call => (call.endsWith('0.mp3') ? 404 : 200));
  expect(await storeClips(KEYS, { isWanted })).toBe('unavailable');
  expect(device.files.contents.size).toBe(90);
});

test('a server that is down is not asked for every clip', async () => {
  serve(() => 503);
  expect(await storeClips(KEYS, { isWanted })).toBe('interrupted');
  expect(device.network.calls.length).toBeLessThan(20);
});

test('it stops once the clips are no longer wanted', async () => {
  serve(() => 200);
  expect(await storeClips(KEYS, { isWanted: () => device.files.contents.size < 10 })).toBe(
    'interrupted',
  );
  expect(device.files.contents.size).toBeLessThan(20);
});

test('a stored clip is downloaded again only to replace it', async () => {
  serve(() => 200);
  await storeClips(KEYS, { isWanted });
  expect(await storeClips(KEYS, { isWanted })).toBe('complete');
  expect(device.network.calls).toHaveLength(100);
  expect(await storeClips(KEYS, { isWanted, replace: true })).toBe('complete');
  expect(device.network.calls).toHaveLength(200);
});
