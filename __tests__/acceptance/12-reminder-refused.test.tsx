import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { press, signInWith, usePhone } from '../support/app';
import { device, PHONES } from '../support/native';
import { countCalls, expectCalls, findSwitch, flip, isOn } from '../support/settings';

usePhone();

test.each(PHONES)('on %s, a refused permission turns the reminder off with a hint', async os => {
  device.system.become(os);
  device.notifications.answer = 'deny';
  await signInWith();
  await press('Settings');
  await findSwitch('Daily reminder');
  expect(device.notifications.prompts).toBe(0);

  await flip('Daily reminder');
  expect(await screen.findByText(/Allow notifications in system settings/)).toBeOnTheScreen();
  expect(device.notifications.prompts).toBe(1);
  expect(await isOn('Daily reminder')).toBe(false);
  await expectCalls('DELETE /me/push', 1);
  expect(countCalls('PUT /me/push')).toBe(0);

  jest.mocked(Linking.openSettings).mockClear();
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
