import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { backend, hands, press } from './app';
import { device } from './native';
import { bodyOf, request } from './serverClient';

/** Testing Library does not know Android's switch by its role. */
export const findSwitch = name => screen.findByLabelText(name);

export async function isOn(name) {
  const { props } = await findSwitch(name);
  return props.value ?? props.on;
}

export async function flip(name) {
  const [control, wasOn] = [await findSwitch(name), await isOn(name)];
  await act(async () => fireEvent(control, 'valueChange', !wasOn));
}

/** From Home and back, it makes one change for the server. */
export async function changeDailyGoal(xp) {
  await press('Settings');
  await press(/^Daily goal/);
  await hands.choose(new RegExp(`^${xp} XP`));
  await press('Back');
}

/** Calls the server as another device of this account. */
export const askServer = ({ accessToken }, method, path, body) =>
  bodyOf(request(backend.url, method, path, { body, token: accessToken }));

export const expectProfile = (account, fields) =>
  waitFor(async () => expect(await askServer(account, 'GET', '/me')).toMatchObject(fields));

export const countCalls = call => device.network.calls.filter(each => each === call).length;

export const expectCalls = (call, count) => waitFor(() => expect(countCalls(call)).toBe(count));

export const setOnline = online => act(async () => device.network.setOnline(online));

export const returnToApp = () => act(async () => device.system.setAppState('active'));

/** Answers the matching calls with this status, in the server's place. */
export const failCalls = (pattern, status) =>
  device.network.intercept(async (call, send) =>
    pattern.test(call) ? new Response(null, { status }) : send(),
  );

/** Holds the matching calls' replies back, until the function that it returns is called. */
export function holdReplies(pattern) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  device.network.intercept(async (call, send) => {
    const reply = await send();
    if (pattern.test(call)) await released;
    return reply;
  });
  return release;
}

/** The first matching call reaches the server, but its reply is lost. */
export const loseReply = pattern =>
  device.network.intercept(async (call, send) => {
    if (!pattern.test(call)) return send();
    device.network.intercept(undefined);
    await send();
    throw new TypeError('Network request failed: failed to fetch');
  });

/** Sets the device's clock. Timers run as they do. */
export function setClock(instant) {
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap(kind => [
    `set${kind}`,
    `clear${kind}`,
  ]);
  const others = ['hrtime', 'nextTick', 'performance', 'queueMicrotask'];
  const frames = ['requestAnimationFrame', 'cancelAnimationFrame'];
  jest.useFakeTimers({ now: instant, doNotFake: [...timers, ...others, ...frames] });
}
