import { Linking } from 'react-native';

import { push } from '../../../src/utils/platform/push';
import { device, PHONES } from '../../support/native';

const { notifications, settle } = device;

describe.each(PHONES)('on %s', os => {
  beforeEach(() => device.reset(os));

  test.each([
    ['allow', true],
    ['deny', false],
  ] as const)('only a request prompts, and "%s" is remembered', async (answer, allowed) => {
    notifications.answer = answer;
    expect(await push.hasPermission()).toBe(false);
    expect(notifications.prompts).toBe(0);

    expect(await push.requestPermission()).toBe(allowed);
    expect(await push.hasPermission()).toBe(allowed);
    expect(notifications.prompts).toBe(1);
  });

  test('Firebase renews tokens only between getting one and deleting it', async () => {
    expect(push.unavailableReason()).toBeUndefined();
    expect(await push.getToken()).toBe(notifications.token);
    expect(notifications.autoInit).toBe(true);

    await push.deleteToken();
    expect(notifications).toMatchObject({ token: undefined, autoInit: false });
  });

  test('a failure to get a token is passed on', async () => {
    notifications.tokenFails = true;
    await expect(push.getToken()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  });

  test('new tokens are heard until listening stops, even if it stops at once', async () => {
    const heard = jest.fn();
    push.onTokenRefresh(heard)();
    const stop = push.onTokenRefresh(token => heard(token));
    await settle();
    notifications.refreshToken();
    const { token } = notifications;
    stop();
    await settle();
    notifications.refreshToken();

    expect(heard.mock.calls).toEqual([[token]]);
  });

  test('without Firebase it says why, and never prompts', async () => {
    notifications.setFirebase(false);

    expect(push.unavailableReason()).toMatch('Firebase');
    expect(await push.requestPermission()).toBe(false);
    expect(notifications.prompts).toBe(0);
    await expect(push.getToken()).rejects.toThrow(push.unavailableReason());
    await expect(push.deleteToken()).resolves.toBeUndefined();
    push.onTokenRefresh(() => undefined)();
  });
});

test.each([undefined, false])('Android 12 has no prompt, so its switch decides', async allowed => {
  device.reset();
  device.system.become('android', 32);
  notifications.allowed = allowed;

  expect(await push.requestPermission()).toBe(allowed ?? true);
  expect(notifications.prompts).toBe(0);
});

test('a refusal can be undone in the system settings', async () => {
  await push.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
