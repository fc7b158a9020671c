import { act, fireEvent, screen } from '@testing-library/react-native';

import { hands, press, restart } from './app';
import { device } from './native';

const KEY = /^(\w{5}\s){5}\w{5}$/;

export const storedSession = () => JSON.parse([...device.keychain.items.values()][0].password);

export const shownKey = async () => (await screen.findByText(KEY)).props.children.join('');

export async function answerGoalQuestions() {
  await hands.choose(/Travel/);
  await press('Continue');
  await hands.choose(/10 XP/);
  await press('Continue');
}

/** Starts on Sign-in. */
export async function enterKey(text) {
  await press('Use a recovery key');
  const field = await screen.findByLabelText('Recovery key');
  await act(async () => fireEvent.changeText(field, text));
  await press('Sign in');
}

const stores = () => [
  device.disk.entries('preferences'),
  device.disk.entries('progress'),
  device.keychain.items,
];

/** Gives what the phone held after each write of the task: the states that a crash could leave. */
export async function crashesDuring(task) {
  const crashes = [];
  device.disk.onWrite(() => crashes.push(stores().map(store => [...store])));
  await task();
  device.disk.onWrite(undefined);
  return crashes;
}

export const restartAfter = crash =>
  restart(() =>
    stores().forEach((store, index) => {
      store.clear();
      for (const [key, value] of crash[index]) store.set(key, value);
    }),
  );
