import { configureStore } from '@reduxjs/toolkit';

import { keepTrying } from '../../src/store/lifecycle/keepTrying';
import { device } from '../support/native';

let store, attempts, outcome, stop;
const set = changes => store.dispatch({ type: 'set', changes });
const wait = ms => jest.advanceTimersByTimeAsync(ms);
const gaps = () => attempts.slice(1).map(({ at }, index) => at - attempts[index].at);

beforeEach(() => {
  jest.useFakeTimers();
  attempts = [];
  outcome = async () => true;
  const reducer = (state = { owner: 'olena', unsent: 0 }, { changes }) => ({
    ...state,
    ...changes,
  });
  store = configureStore({ reducer });
  stop = keepTrying(store, {
    selectOwner: state => state.owner,
    selectUnsent: state => state.unsent,
    attempt: scope => async () => {
      attempts.push({ at: Date.now(), scope, owner: store.getState().owner });
      const succeeded = await outcome();
      if (succeeded) set({ unsent: 0 });
      return succeeded;
    },
  });
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('failures are retried for ever, at doubling gaps of up to five minutes, whatever changes', async () => {
  outcome = async () => false;
  for (let second = 1; second <= 3600; second++) {
    set({ unsent: second });
    await wait(1000);
  }
  expect(attempts.length).toBeGreaterThan(15);
  gaps().forEach((gap, index) => {
    const longest = Math.min(2000 * 2 ** index, 300_000);
    expect(gap).toBeGreaterThanOrEqual(longest / 2 - 1);
    expect(gap).toBeLessThanOrEqual(longest);
  });
});

test.each([
  ['returning to the app', () => device.system.setAppState('active')],
  ['a sync by hand that gets through', () => [1, 0].forEach(unsent => set({ unsent }))],
  ['reconnecting', () => [null, 'olena'].forEach(owner => set({ owner }))],
])('%s cuts the wait short', async (_, event) => {
  outcome = async () => false;
  await wait(3_600_000);
  attempts = [];
  event();
  await wait(0);
  expect(attempts).toHaveLength(1);
});

test('a burst of changes is one attempt, and nothing runs while there is no news or no connection', async () => {
  await wait(0);
  for (const unsent of [1, 2, 3]) set({ unsent });
  await wait(3_600_000);
  set({ owner: null, unsent: 1 });
  await wait(3_600_000);
  expect(attempts.map(({ scope }) => scope)).toEqual(['everything', 'changes']);
});

test("a user who signs in during another's attempt gets one of their own", async () => {
  outcome = () => new Promise(resolve => setTimeout(resolve, 1000, true));
  await wait(500);
  set({ owner: 'taras' });
  await wait(5000);
  expect(attempts.map(({ owner }) => owner)).toEqual(['olena', 'taras']);
});
