import { screen } from '@testing-library/react-native';

import { expectHome, restart, signInWith, usePhone } from '../support/app';
import { device } from '../support/native';

usePhone();

const entries = () => device.disk.entries('course');

/** Home suggests an episode only once it has the whole outline. */
async function expectWholeHome() {
  await expectHome();
  expect(await screen.findByText('Suggested episode')).toBeOnTheScreen();
}

const damage = part => {
  for (const key of entries().keys()) if (key.includes(`/${part}/`)) entries().set(key, '{');
};

beforeEach(() => signInWith([]));

test('Home opens offline from the sketch, and then fills in', async () => {
  await restart(() => device.network.setOnline(false));
  await expectWholeHome();
});

test('a course that was stored with no sketch opens offline', async () => {
  await restart(() => {
    device.network.setOnline(false);
    damage('sketch');
    const slot = JSON.parse(entries().get('current'));
    delete slot.entries.sketch;
    entries().set('current', JSON.stringify(slot));
  });
  await expectWholeHome();
});

test.each(['sketch', 'outline'])('a damaged %s is downloaded again', async part => {
  await restart(() => damage(part));
  expect(await screen.findByText('Suggested episode')).toBeOnTheScreen();
});
