import { screen, waitFor } from '@testing-library/react-native';

import { openTab, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { setOnline } from '../support/settings';

usePhone();

const entries = () => device.disk.entries('course');
const storedSlot = () => JSON.parse(entries().get('current'));

const damage = part => {
  for (const key of entries().keys()) if (key.includes(`/${part}/`)) entries().set(key, '{');
};

beforeEach(() => signInWith([]));

test('a course that an earlier app stored opens offline, and is fetched again at the same version', async () => {
  const { format, id, entries: parts } = storedSlot();
  await restart(() => {
    device.network.setOnline(false);
    delete parts.guides;
    entries().set('current', JSON.stringify({ format, id, entries: parts }));
  });
  await screen.findByText('Suggested episode');
  await openTab('Course');
  await screen.findByLabelText(`${course().lessons[0].title}, open`);

  await setOnline(true);
  await waitFor(() => expect(storedSlot().entries.guides).toBe(1));
});

test('a damaged outline is downloaded again', async () => {
  await restart(() => damage('outline'));
  expect(await screen.findByText('Suggested episode')).toBeOnTheScreen();
});

test('a damaged part is downloaded again', async () => {
  const { id } = storedSlot();
  await restart(() => damage(`unit/${course().units[0].id}`));
  await waitFor(() => expect(storedSlot().id).not.toBe(id));
});
