import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { clipFiles } from '../../../src/utils/platform/clipFiles';
import { device, PHONES } from '../../support/native';

const server = createServer(({ url }, response) => {
  if (url === '/whole') response.end('sound');
  else if (url === '/missing') response.writeHead(404).end('no such clip');
  else {
    response.writeHead(200, { 'content-length': 100 });
    response.write('sou', () => url === '/cut' && response.destroy());
  }
});

const at = (path: string) => `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => {
  jest.useRealTimers();
});
afterAll(() => server.close().closeAllConnections());

describe.each(PHONES)('on %s', os => {
  beforeEach(() => device.reset(os));

  test('a clip is stored once, however many ask at a time', async () => {
    await Promise.all([1, 2, 3].map(() => clipFiles.download('a.mp3', at('/whole'))));

    expect(await clipFiles.list()).toEqual(['a.mp3']);
    expect(await clipFiles.find('a.mp3')).toBe('file:///documents/clips/a.mp3');
    expect([...device.files.contents.values()].map(String)).toEqual(['sound']);
    expect([...device.files.keptOutOfBackups]).toEqual(os === 'ios' ? ['/documents/clips'] : []);
  });

  test.each([
    ['/missing', 404],
    ['/cut', 'failed'],
  ])('%s leaves no file, and leaves a stored clip as it was', async (path, outcome) => {
    const attempt = () => clipFiles.download('a.mp3', at(path)).catch(() => 'failed');
    expect(await attempt()).toBe(outcome);
    expect(device.files.contents.size).toBe(0);

    await clipFiles.download('a.mp3', at('/whole'));
    await attempt();
    expect([...device.files.contents.values()].map(String)).toEqual(['sound']);
  });

  test('a download that stalls is given up', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const download = clipFiles.download('a.mp3', at('/stalled'));
    await once(server, 'request');
    jest.runOnlyPendingTimers();

    await expect(download).rejects.toBeDefined();
    expect(device.files.contents.size).toBe(0);
  });

  test('clearing removes every clip but those to keep, and works with none', async () => {
    await clipFiles.removeAllBut(new Set());
    for (const key of ['a.mp3', 'b.mp3']) await clipFiles.download(key, at('/whole'));
    device.files.contents.set('/documents/clips/c.mp3.part', Buffer.of());
    await clipFiles.removeAllBut(new Set(['b.mp3']));

    expect([...device.files.contents.keys()]).toEqual(['/documents/clips/b.mp3']);
  });

  test('it knows how much room is left', async () => {
    device.files.capacity = 100;
    await clipFiles.download('a.mp3', at('/whole'));

    expect(await clipFiles.freeBytes()).toBe(95);
  });
});
