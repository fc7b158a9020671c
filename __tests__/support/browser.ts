import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type CDPSession,
  type Page,
} from 'playwright-core';

import type { Session } from '../../src/utils/contract/auth';
import type { ProgressRecord } from '../../src/utils/progress/records';
import type { Hands } from './answers';
import { upload } from './records';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The real course has addresses of real audio, which no test may fetch. */
const LOOPBACK_ONLY = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';

export function launchChromium(): Promise<Browser> {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, and put it on PATH.');
  return chromium.launch({
    executablePath,
    args: ['--disable-quic', '--use-fake-device-for-media-stream', LOOPBACK_ONLY],
  });
}

export interface Visitor extends Hands {
  page: Page;
  cdp: CDPSession;
  authenticatorId: string;
  /** Console errors and uncaught exceptions so far. */
  errors: string[];
  /** The clips and episodes that have really begun to sound, since the page last loaded. */
  heard(): Promise<string[]>;
  /** Goes from a first visit to Home, with an account that has these records. */
  signUp(records?: ProgressRecord[]): Promise<Session>;
  /** Another tab of the same profile, at the front page. */
  openTab(): Promise<Hands & { page: Page }>;
}

const named = (name: string) => ({ name, exact: true });

const handsOn = (page: Page): Hands => ({
  press: label => page.getByRole('button', named(label)).last().click(),
  choose: option => page.getByRole('radio', named(option)).click(),
  takeTile: word =>
    page.getByRole('group', { name: 'Tiles' }).getByRole('button', named(word)).first().click(),
  type: text => page.getByRole('textbox', { name: 'Your answer' }).fill(text),
});

/** A new browser profile the size of a phone, with a passkey authenticator of its own. */
export async function visit(
  browser: Browser,
  url: string,
  options: BrowserContextOptions = {},
): Promise<Visitor> {
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    ...options,
  });
  context.setDefaultTimeout(20_000);
  await context.addInitScript(`
    window.heard = [];
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      this.onplaying = () => window.heard.push(this.src);
      return play.call(this);
    };`);
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', error => errors.push(error.message));

  const cdp = await context.newCDPSession(page);
  await cdp.send('WebAuthn.enable');
  const { authenticatorId } = await cdp.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });

  const hands = handsOn(page);
  const { press } = hands;

  async function signUp(records: ProgressRecord[] = []) {
    let session: Session | undefined;
    await page.route(
      '**/auth/passkey/verify',
      async route => {
        const response = await route.fetch();
        session = (await response.json()) as Session;
        await upload(url, session.accessToken, records);
        await route.fulfill({ response });
      },
      { times: 1 },
    );

    await page.goto('/');
    for (const label of ['Next', 'Next', 'Get started']) await press(label);
    await page.getByRole('radio', { name: 'Family' }).click();
    await press('Continue');
    await press('Continue');
    const synced = page.waitForResponse(
      async reply => reply.url().endsWith('/me/progress') && !(await reply.json()).more,
      { timeout: 120_000 },
    );
    await press('Create an account');
    await synced;
    await page.getByText(/XP today$/).waitFor();
    return session as Session;
  }

  return {
    page,
    cdp,
    authenticatorId,
    errors,
    heard: () => page.evaluate<string[]>('window.heard'),
    signUp,
    ...hands,
    async openTab() {
      const tab = await context.newPage();
      await tab.goto('/');
      return { page: tab, ...handsOn(tab) };
    },
  };
}
