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

test('a disk with no room is told from a connection that fails', async () => {
  serve(() => 200);
  device.files.capacity = 52;
  expect(await storeClips(KEYS, { isWanted })).toBe('full');
  expect(device.files.contents.size).toBe(10);

  serve(() => 200);
  device.network.setOnline(false);
  expect(await storeClips(KEYS, { isWanted })).toBe('interrupted');
});

test("a browser's refusal counts as a full disk, whatever room it claims to have", async () => {
  serve(() => {
    throw new DOMException('No room.', 'QuotaExceededError');
  });
  expect(await storeClips(KEYS, { isWanted })).toBe('full');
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
