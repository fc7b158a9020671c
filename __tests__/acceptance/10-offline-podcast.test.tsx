import { act, screen } from '@testing-library/react-native';

import { play } from '../support/answers';
import { hands, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { openPodcasts, useShows } from '../support/podcasts';

usePhone(useShows());

test('in airplane mode the podcasts are listed but cannot be played, and a lesson can', async () => {
  await signInWith();
  await act(async () => device.network.setOnline(false));
  await restart();
  await openPodcasts();

  expect(screen.getByText('You are offline. Connect to play episodes.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /2 episodes/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play: First steps' })).toBeDisabled();
  await press(/^First steps/);
  expect(await screen.findByRole('button', { name: 'Play' })).toBeDisabled();
  expect(screen.getByText('You are offline. Connect to play episodes.')).toBeOnTheScreen();

  await press('Back');
  await press('Back');
  await press(/^Continue/);
  await play(hands, course().lessons[0]);
  expect(await screen.findByText('+10 XP')).toBeOnTheScreen();

  await restart();
  await act(async () => device.network.setOnline(true));
  await press('Play: First steps');
  expect(device.player.state).toBe('playing');
});
