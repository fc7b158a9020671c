import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';

import { App } from '../../App';
import { GUEST_ROUTES, LEARNER_ROUTES } from '../../src/navigation/screens';
import { TABS } from '../../src/navigation/tabs';
import { createAuthenticator } from './authenticator';
import { startBackend } from './backend';
import { device } from './native';
import { upload } from './records';

/** The server of this test file. */
export const backend = { url: '' };

/** By version, the course as a phone stores it. Taking one in takes seconds, so a file does that once. */
const storedCourses = new Map();

/** Gives each test of the file a new phone, connected to a real server with the real course. */
export function usePhone(settings = () => ({}), { standin = false } = {}) {
  let server;
  beforeAll(async () => {
    server = await startBackend(await settings(), standin);
    backend.url = server.url;
    // With a cold Babel cache, loading a screen would outlast the wait for it.
    const routes = Object.values({ ...GUEST_ROUTES, ...LEARNER_ROUTES, ...TABS });
    await Promise.all(routes.map(route => route.screen.preload?.()));
  }, 600_000);
  afterAll(() => server.stop());
  beforeEach(() => {
    device.reset();
    device.network.routeTo(backend.url);
    device.passkeys.use(createAuthenticator(backend.url));
  });
  // Unmounting does not end the app's downloads, which would go on into the next test's phone.
  afterEach(async () => {
    device.network.routeTo(undefined);
    device.files.cancelDownloads();
    await device.settle();
  });
}

export const launch = () => void render(<App />);

/** Kills the app, does something to the phone, and launches it again. */
export async function restart(meanwhile = () => undefined) {
  await screen.unmountAsync();
  device.disk.killApp();
  meanwhile();
  launch();
}

const tap = element => act(async () => fireEvent.press(element));

/** Presses the last enabled button of that name: a sheet's comes after the screen's. */
export const press = async name =>
  tap((await screen.findAllByRole('button', { name, disabled: false })).at(-1));

export const hands = {
  press,
  choose: async name => tap(await screen.findByRole('radio', { name })),
  async takeTile(name) {
    const bank = within(await screen.findByLabelText('Tiles'));
    await tap(bank.getAllByRole('button', { name })[0]);
  },
  type: async text => fireEvent.changeText(await screen.findByLabelText('Your answer'), text),
};

export const openTab = async name => tap(await screen.findByLabelText(name));

export const expectHome = () => screen.findByText(/XP today$/);

/** Launches a fresh install and goes through onboarding to Sign-in. */
export async function onboard({ goal = /Family/, dailyGoal = /20 XP/ } = {}) {
  launch();
  for (const label of ['Next', 'Next', 'Get started']) await press(label);
  await hands.choose(goal);
  await press('Continue');
  await hands.choose(dailyGoal);
  await press('Continue');
}

async function post(path, body) {
  const headers = { 'content-type': 'application/json' };
  return (
    await fetch(backend.url + path, { method: 'POST', headers, body: JSON.stringify(body) })
  ).json();
}

/** Makes an account elsewhere and gives it these records. This phone then has its passkey. */
export async function createAccount(records = [], profile = {}) {
  const authenticator = createAuthenticator(backend.url);
  const { ceremonyId, options } = await post('/auth/passkey/options', { mode: 'create' });
  const session = await post('/auth/passkey/verify', {
    ceremonyId,
    credential: await authenticator.create(options),
    profile,
  });
  await upload(backend.url, session.accessToken, records);
  device.passkeys.use(authenticator);
  return { ...session, authenticator };
}

/** Resolves once the device has heard from the server and has nothing left to send. */
export const expectSynced = userId =>
  waitFor(() => {
    const head = JSON.parse(device.disk.entries('progress').get(`${userId}/head`));
    expect(head.cursor).not.toBeNull();
    expect(Object.values(head.shards).filter(shard => shard.pending > 0)).toEqual([]);
  });

/** Launches a phone with no account on it, and signs in to an account that has these records. It ends on Home. */
export async function signInWith(records = [], profile = {}) {
  const account = await createAccount(records, profile);
  const onDisk = device.disk.entries('course');
  const { version } = await (await fetch(`${backend.url}/content/manifest`)).json();
  const isBlank = onDisk.size === 0;
  if (isBlank) for (const [key, text] of storedCourses.get(version) ?? []) onDisk.set(key, text);
  launch();
  await press('I already have an account');
  await press('Sign in with a passkey');
  await expectHome();
  if (isBlank) storedCourses.set(version, [...onDisk]);
  await expectSynced(account.userId);
  return account;
}
