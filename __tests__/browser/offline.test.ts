import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { audioPath } from '../../src/utils/contract/content';
import { clipsIn } from '../../src/utils/course/clips';
import { urgentClipsOf } from '../../src/utils/phrasebook/entries';
import { play } from '../support/answers';
import { untilStored } from '../support/browserClips';
import { course } from '../support/course';
import { daysAgo, xpOn } from '../support/records';
import { expectText, useSite } from '../support/site';

const WEB_DIR = mkdtempSync(join(tmpdir(), 'stezhka-web-'));
cpSync(process.env.TEST_WEB_DIR, WEB_DIR, { recursive: true });
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const site = useSite(() => ({ WEB_DIR }));

const [first, second] = course().lessons;
const URGENT_CLIPS = urgentClipsOf(course().phrasebook);

/** Polls a question that the page answers asynchronously. */
async function until(page, question, argument) {
  while (!(await page.evaluate(question, argument))) await page.waitForTimeout(100);
}

async function becomeReadyForOffline(page, clips = clipsIn(first)) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await untilStored(page, clips);
}

/** Everything that the browser keeps for the site. */
async function storedBy(page) {
  const { origins, cookies } = await page.context().storageState({ indexedDB: true });
  const [{ localStorage, indexedDB }] = origins;
  const databases = Object.fromEntries(
    indexedDB.map(({ name, stores }) => [name, stores.flatMap(store => store.records)]),
  );
  const cached = await page.evaluate(`caches.keys()
    .then(names => Promise.all(names.map(name => caches.open(name).then(cache => cache.keys()))))
    .then(lists => lists.flat().map(({ url }) => new URL(url).pathname))`);
  const session = await page.evaluate('sessionStorage.length');
  return { cookies, localStorage, session, databases, cached };
}

async function finish(learner, lesson) {
  await learner.press(`Continue: ${lesson.title}`);
  await play(learner, lesson);
  await expectText(learner.page, '+10 XP');
  await learner.press('Continue');
  await learner.page.getByRole('tab', { name: 'Home' }).click();
}

test('XP earned offline, with sound, survives a sign-out and reaches a second browser', async () => {
  const learner = await site.open();
  const { page } = learner;
  const { userId } = await learner.signUp([xpOn(daysAgo(1))]);
  await becomeReadyForOffline(page);
  await page.context().setOffline(true);
  await expectText(page, 'Offline');
  // From here the emulation still stops requests, but tells the page that it is online.
  await page.reload();

  await learner.press(`Continue: ${first.title}`);
  const listening = await play(learner, first, { until: ({ audioKey }) => audioKey !== null });
  const heardBefore = (await learner.heard()).length;
  await learner.press('Play slowly');
  await page.waitForFunction(count => window.heard.length > count, heardBefore);
  await play(learner, first, { from: listening });
  await expectText(page, '+10 XP');
  await page.goto('/');
  await expectText(page, /\d+ changes waiting to sync/);

  await page.context().setOffline(false);
  await learner.press('Settings');
  await expectText(page, 'Everything is saved to your account.');
  await learner.press('Sign out');
  await expectText(page, 'I already have an account');
  const { databases, cached, ...rest } = await storedBy(page);
  expect(rest).toEqual({ cookies: [], localStorage: [], session: 0 });
  expect(databases).toMatchObject({ progress: [], secrets: [], preferences: [{}] });
  expect(JSON.stringify(databases)).not.toContain(userId);
  expect(new Set(cached.filter(path => /^\/(me|auth|media)/.test(path)))).toEqual(
    new Set(URGENT_CLIPS.map(audioPath)),
  );

  const tablet = await site.open();
  const { credentials } = await learner.cdp.send('WebAuthn.getCredentials', {
    authenticatorId: learner.authenticatorId,
  });
  await tablet.cdp.send('WebAuthn.addCredential', {
    authenticatorId: tablet.authenticatorId,
    credential: credentials[0],
  });
  await tablet.page.goto('/');
  await tablet.press('I already have an account');
  await tablet.press('Sign in with a passkey');
  for (const text of ['10 of 20 XP today', '2 day streak', second.title])
    await expectText(tablet.page, text);
  expect(tablet.errors).toEqual([]);
});

test('a new account plays an emergency phrase and its reply offline', async () => {
  const learner = await site.open();
  const { page } = learner;
  await learner.signUp();
  await becomeReadyForOffline(page, URGENT_CLIPS);
  await page.context().setOffline(true);
  await page.reload();

  const [situation] = course().phrasebook;
  const phrase = situation.phrases.find(({ replies }) => replies.length > 0);
  const tap = name => page.getByRole('button', { name }).last().click();
  await page.getByRole('tab', { name: 'Explore' }).click();
  await tap(/^Phrasebook/);
  await tap(situation.title);
  await tap(phrase.uk);
  await page.waitForFunction(() => window.heard.length === 1);
  await tap(new RegExp(`^Show large.*: ${phrase.en}`));
  await tap(phrase.replies[0].en);
  await page.waitForFunction(() => window.heard.length === 2);
  expect(new Set(await learner.heard()).size).toBe(2);
});

test('a clip that an earlier release stored still counts, and goes at sign-out', async () => {
  const learner = await site.open();
  const { page } = learner;
  const entry = course().phrasebook.at(-1).phrases[0];
  const path = audioPath(entry.audioKey);
  await learner.signUp();
  await page.evaluate(`caches.open('clips').then(cache => cache.add('${path}'))`);
  await page.goto(`/phrase/${entry.id}`);
  await learner.press('Play audio');
  await page.waitForFunction(() => window.heard[0]?.startsWith('blob:'));

  await page.goto('/settings');
  await learner.press('Sign out');
  await expectText(page, 'I already have an account');
  expect((await storedBy(page)).cached).not.toContain(path);
});

test("two tabs keep each other's progress and settings, and sign out together", async () => {
  const one = await site.open();
  await one.signUp();
  await becomeReadyForOffline(one.page);
  await one.page.context().setOffline(true);
  const two = await one.openTab();

  await two.press(`Continue: ${first.title}`);
  // Opened any later, this tab would resume the other's run.
  await two.page.getByRole('button', { name: 'Quit' }).waitFor();
  // A tab in the background draws about once a second.
  await one.page.bringToFront();
  await finish(one, first);
  await two.page.bringToFront();
  await play(two, first);
  await expectText(two.page, '+5 XP');
  await expectText(one.page, '15 of 20 XP today');

  for (const { page } of [one, two]) await page.goto('/settings');
  const autoplay = ({ page }) => page.getByRole('switch', { name: 'Autoplay' });
  const time = ({ page }) => page.getByLabel('Reminder time');
  await Promise.all([autoplay(one).press('Space'), time(two).pressSequentially('0745A')]);
  await two.page.getByRole('switch', { name: 'Autoplay', checked: false }).waitFor();
  await until(one.page, `document.querySelector('[type=time]').value === '07:45'`);
  await expectText(one.page, 'Reminders need the phone app');
  expect(await one.page.getByRole('switch', { name: 'Daily reminder' }).isDisabled()).toBe(true);

  await one.page.context().setOffline(false);
  await two.press('Sign out');
  for (const { page } of [one, two]) await expectText(page, 'I already have an account');
  expect((await storedBy(one.page)).databases).toMatchObject({ progress: [], secrets: [] });

  await one.press('I already have an account');
  await one.press('Sign in with a passkey');
  for (const { page } of [one, two]) await expectText(page, '15 of 20 XP today');
  await two.press('Settings');
  await autoplay(two).uncheck();
  expect(await time(two).inputValue()).toBe('07:45');
});

test('a new version of the app waits until no other tab runs the old one', async () => {
  const one = await site.open();
  await one.page.goto('/');
  await one.page.waitForFunction(() => navigator.serviceWorker.controller);
  const two = await one.openTab();

  const edit = (file, change) =>
    writeFileSync(join(WEB_DIR, file), change(readFileSync(join(WEB_DIR, file), 'utf8')));
  edit('index.html', text => text.replace('<body>', '<body id="new">'));
  edit('sw.js', text => text.replace(/("index\.html",revision:")/, '$1new'));
  await one.page.reload();
  await until(one.page, 'navigator.serviceWorker.ready.then(({ waiting }) => waiting !== null)');
  await one.page.reload();
  await expectText(one.page, 'I already have an account');
  expect(await one.page.locator('#new').count()).toBe(0);

  await two.page.close();
  await until(one.page, 'navigator.locks.query().then(({ held }) => held.length === 1)');
  await one.page.reload();
  await one.page.locator('#new').waitFor();
});
