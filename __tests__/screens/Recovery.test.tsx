import { screen } from '@testing-library/react-native';

import { press, restart, signInWith, usePhone } from '../support/app';
import { device } from '../support/native';
import { daysAgo, xpOn } from '../support/records';

usePhone();

const expectRecovery = () => screen.findByText('Some saved data cannot be read');

test('unreadable progress is left as it is, and a repair brings the XP back', async () => {
  const { userId } = await signInWith([xpOn(daysAgo(0))]);
  const progress = device.disk.entries('progress');
  await restart(() => progress.set(`${userId}/head`, '{"format":99}'));
  await expectRecovery();
  expect(progress.get(`${userId}/head`)).toBe('{"format":99}');

  await press('Repair');
  expect(await screen.findByText('10 of 20 XP today')).toBeOnTheScreen();
});

test.each(['{"account":', '{"account":"{}","_persist":"{\\"version\\":2}"}'])(
  'the stored account %s is not overwritten with defaults',
  async text => {
    for (const level of ['log', 'error']) jest.spyOn(console, level).mockImplementation();
    await signInWith([xpOn(daysAgo(0))]);
    const preferences = device.disk.entries('preferences');
    await restart(() => preferences.set('persist:root', text));
    await expectRecovery();
    expect(preferences.get('persist:root')).toBe(text);

    await press('Repair');
    await press('I already have an account');
    await press('Sign in with a passkey');
    expect(await screen.findByText('10 of 20 XP today')).toBeOnTheScreen();
    expect([...preferences.values()]).toContain(text);
  },
);
