import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { audioUrlOf, curatedShow, feedOf, itemOf } from '../content/support/feeds';
import { press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { device } from '../support/native';
import { listenFor, openPodcasts } from '../support/podcasts';
import { startFakePublisher } from '../support/serverFakes';

const { publish, settings } = useEditedCourse();
usePhone(settings);
const { player, network } = device;

let publisher;
beforeEach(async () => {
  publisher = await startFakePublisher();
  publisher.replies['/feed'] = feedOf(itemOf(1), itemOf(2));
  publish({ podcasts: [curatedShow({ url: `${publisher.url}/feed` }, course().units[0].id)] });
});
afterEach(() => publisher.close());

const lookups = () => network.calls.filter(call => call.includes('/episodes/'));
const expectPlaying = (number, startSec = 0) =>
  waitFor(() => {
    expect(player.state).toBe('playing');
    expect(player.played.at(-1)).toMatchObject({ url: audioUrlOf(number), startSec });
  });

/** Holds the server's answers back. What it returns lets them through, and waits for the app. */
function holdLookups() {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const replies = [];
  network.intercept((call, send) =>
    call.includes('/episodes/') ? replies[replies.push(released.then(send)) - 1] : send(),
  );
  return () =>
    act(async () => {
      release();
      await Promise.all(replies);
      await new Promise(resolve => setTimeout(resolve, 50));
    });
}

test('Home suggests one, and it plays, and keeps its place and length through a restart', async () => {
  await signInWith();
  await screen.findByText('Suggested episode');
  expect([lookups(), publisher.requests]).toEqual([[], []]);
  await press('Play: Topic 1');
  await expectPlaying(1);
  await listenFor(120);
  await screen.findByText('Continue listening');

  await restart(() => network.setOnline(false));
  expect(await screen.findByText('8 minutes left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play: Topic 1' })).toBeDisabled();
  expect(screen.getByText('You are offline. Connect to play episodes.')).toBeOnTheScreen();
  await act(async () => network.setOnline(true));
  await press('Play: Topic 1');
  await expectPlaying(1, 120);
  expect(publisher.requests).toEqual(['/feed']);
});

test('one that the feed lacks links to its page', async () => {
  await signInWith();
  await openPodcasts();
  await press('Play: Topic 3');
  await screen.findByText("On the publisher's site");
  await press(/^Topic 3/);
  await press('Listen on the site');
  expect(Linking.openURL).toHaveBeenCalledWith('https://shows.example/3/');
  expect(player.played).toEqual([]);
});

test('after its audio fails, Retry looks it up again and goes on from its place', async () => {
  await signInWith();
  await press(/^Topic 1/);
  await press('Play');
  await expectPlaying(1);
  await listenFor(30);
  await act(() => player.fail());
  await screen.findByRole('button', { name: 'Listen on the site' });
  await press('Retry');
  await expectPlaying(1, 30);
  expect(lookups()).toHaveLength(2);
});

test('an answer that comes after Pause plays nothing, and is used by the next Play', async () => {
  await signInWith();
  const answer = holdLookups();
  await press(/^Topic 1/);
  await press('Play');
  await press('Pause');
  await answer();
  await screen.findByText('10 minutes');
  expect(player.played).toEqual([]);
  await press('Play');
  await expectPlaying(1);
  expect(lookups()).toHaveLength(1);
});

test('an answer for an episode that was left is not played as the next one', async () => {
  await signInWith();
  await openPodcasts();
  const answer = holdLookups();
  await press('Play: Topic 1');
  await press('Play: Topic 2');
  await answer();
  await expectPlaying(2);
  expect(player.played).toHaveLength(1);
});
