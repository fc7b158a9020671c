import { launchChromium, visit } from '../support/browser';
import { contentDir } from '../support/course';
import { RELEASED, startOnReleasedData } from '../support/released';
import { bodyOf, ENGINES } from '../support/server';
import { expectText } from '../support/site';

const BACKEND = /\/(me|auth|content|media)(\/|$)/;

let server, browser;
afterEach(() => Promise.all([browser?.close(), server?.close()]));

test.each(ENGINES)(
  "release 1.0.0's browser profile opens whole offline, and then syncs to its database on %s",
  async engine => {
    server = await startOnReleasedData(engine, {
      WEB_DIR: process.env.TEST_WEB_DIR,
      CONTENT_DIR: contentDir(),
    });
    browser = await launchChromium();
    const { page, press, errors } = await visit(browser, server.url, {
      storageState: { cookies: [], origins: [{ origin: server.url, ...RELEASED.storage }] },
      serviceWorkers: 'block',
      timezoneId: 'UTC',
    });
    const see = async (path, ...texts) => {
      await page.goto(path);
      for (const text of texts) await expectText(page, text);
    };
    const openTab = name => page.getByRole('tab', { name }).click();
    await page.clock.setSystemTime(server.now());
    await page.route(BACKEND, route => route.abort('internetdisconnected'));

    await see(
      '/',
      '20 of 50 XP today',
      '3 day streak',
      'New shapes',
      'Start the review',
      '16 changes waiting to sync',
    );
    await openTab('Practice');
    for (const text of ['Сім’я́', '2 words · 1 due', 'Trip']) await expectText(page, text);
    await see('/saved', 'ма́ма');
    await see('/settings');
    await page.getByRole('switch', { name: 'Autoplay', checked: false }).waitFor();
    expect(await page.getByLabel('Reminder time').inputValue()).toBe('19:30');
    await see('/');
    await press('Continue: New shapes');
    await page.getByRole('button', { name: 'Quit' }).waitFor();

    await page.unroute(BACKEND);
    await see('/settings', 'Everything is saved to your account.');
    const ask = (method, path, body) =>
      bodyOf(server.request(method, path, { body, token: RELEASED.olena.accessToken }));
    expect(await ask('GET', '/me')).toMatchObject({ dailyGoalXp: 50, reminderTime: '19:30' });
    const { records } = await ask('PUT', '/me/progress', { records: [], cursor: null });
    const onDevice = RELEASED.storage.indexedDB
      .find(({ name }) => name === 'progress')
      .stores.flatMap(store => store.records)
      .filter(({ key }) => !key.endsWith('/head'))
      .flatMap(({ value }) => JSON.parse(value));
    expect(onDevice.filter(({ state }) => state === 'pending')).toHaveLength(15);
    expect(records).toEqual(expect.arrayContaining(onDevice.map(({ record }) => record)));
    await see('/', '20 of 50 XP today', '3 day streak');
    expect(errors.filter(error => !error.includes('ERR_INTERNET_DISCONNECTED'))).toEqual([]);
  },
);
