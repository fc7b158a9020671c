import { waitFor } from '@testing-library/react-native';

import { sessionExpired, signedIn } from '../../src/store/account/slice';
import { createStore } from '../../src/store/createStore';
import { followListener } from '../../src/store/lifecycle/followListener';
import { episodeOpened } from '../../src/store/podcasts/slice';
import { device } from '../support/native';

const episode = { id: 'first', status: 'playing', positionSec: 12 };

async function startListening() {
  device.reset();
  const store = createStore();
  await waitFor(() => expect(store.getState().device.preferences).toBe('ready'));
  store.dispatch(signedIn({ userId: 'olena', profile: null, arrival: 'new' }));
  store.dispatch(episodeOpened(episode));
  return store;
}

test('an episode that began before the background work goes on, until its listener has gone', async () => {
  const store = await startListening();
  const stop = followListener(store);
  expect(store.getState().player.now).toEqual(episode);
  store.dispatch(sessionExpired());
  expect(store.getState().player.now).toBeNull();
  stop();
});

test('an episode whose listener went before the background work began is stopped', async () => {
  const store = await startListening();
  store.dispatch(sessionExpired());
  const stop = followListener(store);
  expect(store.getState().player.now).toBeNull();
  stop();
});
