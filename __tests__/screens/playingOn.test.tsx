import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { press, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { device, PHONES } from '../support/native';
import { listenFor } from '../support/podcasts';
import { OLD_STAMP } from '../support/records';

usePhone();

const { player, system } = device;
const { episodes } = course().podcasts.find(({ synthetic }) => synthetic);
const [first, second, third] = episodes;

const saved = () => [...device.disk.entries('progress').values()].join();
const finishedRecord = ({ id }) => `"episodeId":"${id}","positionSec":0,"finished":true`;

async function playFirst(records = []) {
  await signInWith(records);
  await press('All podcasts');
  await press(new RegExp(`^${course().podcasts.find(({ synthetic }) => synthetic).title}`));
  await press(new RegExp(`^${first.title}`));
  await press('Play');
  await listenFor(20);
}

async function keepPlaying(isOn) {
  await act(async () => fireEvent(screen.getByLabelText('Keep playing'), 'valueChange', isOn));
  await act(device.settle);
}

describe.each(PHONES)('on %s', os => {
  beforeEach(() => system.become(os));

  test('our podcast plays on in one queue, each episode from its own place', async () => {
    const place = { episodeId: third.id, positionSec: 30, finished: false, stamp: OLD_STAMP };
    await playFirst([{ kind: 'episode', ...place }]);
    await keepPlaying(true);
    expect(player).toMatchObject({ state: 'playing', positionSec: 20 });
    expect(player.queue.map(({ title }) => title)).toEqual(episodes.map(({ title }) => title));

    act(() => system.setAppState('background'));
    await act(player.end);
    await screen.findByText(`Next: ${third.title}`);
    await act(player.end);
    await waitFor(() => expect(player.positionSec).toBe(30));
    await waitFor(() => expect(saved()).toContain(finishedRecord(second)));
    expect(saved()).toContain(finishedRecord(first));
    expect(saved()).not.toContain(finishedRecord(third));
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

test('switched off again, it stops at the end of the episode', async () => {
  await playFirst();
  await keepPlaying(true);
  await keepPlaying(false);
  await act(player.end);
  await waitFor(() => expect(saved()).toContain(finishedRecord(first)));
  expect(player.track).toBeUndefined();
});
