import { course } from '../support/course';
import { daysAgo, xpOn } from '../support/records';
import { useSite } from '../support/site';

const site = useSite();

async function signedIn() {
  const learner = await site.open({ reducedMotion: 'reduce', serviceWorkers: 'block' });
  await learner.signUp([xpOn(daysAgo(1))]);
  return learner;
}

test('a launch removes the styles that version 1.0.0 kept', async () => {
  const { page } = await signedIn();
  await page.evaluate(() => localStorage.setItem('styles', '{"css":""}'));
  await page.reload();
  await page.getByText(/XP today$/).waitFor();
  expect(await page.evaluate('localStorage.length')).toBe(0);
});

test('Home opens in a browser that refuses localStorage', async () => {
  const { page, errors } = await signedIn();
  await page.addInitScript(`Object.defineProperty(window, 'localStorage', {
    get() { throw new DOMException('Denied', 'SecurityError'); },
  })`);
  await page.reload();
  await page.getByText(/XP today$/).waitFor();
  expect(errors).toEqual([]);
});

test('the entry script begins by asking to be compiled whole', async () => {
  const html = await (await fetch(site.url)).text();
  const [, path] = /<script type="module"[^>]* src="([^"]+)"/.exec(html);
  expect(await (await fetch(site.url + path)).text()).toMatch(/^\/\/# allFunctionsCalledOnLoad\n/);
});

test('Home keeps clear of a notch and a home bar, also when they change', async () => {
  const { page, cdp, press } = await signedIn();
  const edges = async () => {
    const title = await page.getByRole('heading', { name: 'Stezhka' }).boundingBox();
    const tab = await page.getByRole('tab', { name: 'Home' }).boundingBox();
    return { top: title.y, bottom: tab.y };
  };
  const expectPadding = top => page.locator(`main[style*='padding-top: ${top}px']`).waitFor();
  const plain = await edges();

  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await page.goto('/');
  await expectPadding(47);
  expect(await edges()).toEqual({ top: plain.top + 47, bottom: plain.bottom - 34 });

  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 0, bottom: 0 } });
  await expectPadding(0);
  expect(await edges()).toEqual(plain);
  await press(`Continue: ${course().lessons[0].title}`);
  await page.getByRole('button', { name: 'Quit' }).waitFor();
});
