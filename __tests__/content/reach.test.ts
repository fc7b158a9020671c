import { lookup } from 'node:dns';

import { reachFrom } from '../../content/tools/feeds/reach';

// These tests only ask for verdicts. They connect to nothing, and look no name up.
jest.mock('node:dns', () => ({ lookup: jest.fn() }));

const FEED = new URL('https://feeds.example/show');
const STAND_IN = new URL('http://127.0.0.1:4000/feed');
const verdict = (address, start = FEED, scope = 'public') =>
  reachFrom(start, scope)(new URL(address));

test.each([
  'http://127.0.0.1:4000/',
  'http://2130706433/',
  'http://0.0.0.0/',
  'http://10.0.0.1/',
  'http://192.168.0.1/',
  'http://169.254.0.1/',
  'http://100.64.0.1/',
  'http://[::1]/',
  'http://[::ffff:10.0.0.1]/',
  'http://[fd00::1]/',
  'http://[64:ff9b::a00:1]/',
])('a publisher cannot lead the server to %s', address => {
  expect(verdict(address)).toBe(false);
});

test.each([
  [['8.0.0.1', '2600::1'], true],
  [['8.0.0.1', '10.0.0.1'], false],
  [['::1'], false],
])('a name that resolves to %j may be connected to: %s', (addresses, isAllowed) => {
  const found = addresses.map(address => ({ address }));
  lookup.mockImplementation((_name, _options, answer) => answer(null, found));
  const answer = jest.fn();
  verdict(FEED.href).lookup(FEED.hostname, { all: true }, answer);
  expect(answer.mock.calls[0][0] === null).toBe(isAllowed);
});

test('a stand-in leads only to itself, and on loopback nothing else is asked', () => {
  expect(verdict('http://127.0.0.1:4000/moved', STAND_IN, 'loopback')).toEqual({});
  expect(verdict('http://127.0.0.1:4001/feed', STAND_IN)).toBe(false);
  expect(verdict(FEED.href, STAND_IN, 'loopback')).toBe(false);
  expect(verdict(FEED.href, FEED, 'loopback')).toBe(false);
});
