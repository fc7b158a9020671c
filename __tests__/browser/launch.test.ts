import { course } from '../support/course';
import { settled } from '../support/inspect';
import { daysAgo, xpOn } from '../support/records';
import { useSite } from '../support/site';

const site = useSite();

/** Notes how many CSS rules the page had compiled by the time that it showed Home. */
const COUNT_RULES = `{
  let count = 0;
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (...rule) {
    count += 1;
    return insertRule.apply(this, rule);
  };
  new MutationObserver(() => {
    if (document.querySelector('[aria-label^="Continue:"]')) window.compiled ??= count;
  }).observe(document, { childList: true, subtree: true });
}`;

async function signedIn() {
  const learner = await site.open({ reducedMotion: 'reduce', serviceWorkers: 'block' });
  await learner.signUp([xpOn(daysAgo(1))]);
  await learner.page.addInitScript(COUNT_RULES);
  return learner;
}

/** Every computed style of every element. */
async function lookOf(page) {
  await page.evaluate('document.fonts.ready');
  await settled(page);
  return page.locator('#root *').evaluateAll(elements =>
    elements.map(element => {
      const style = getComputedStyle(element);
      return [...style].map(name => style.getPropertyValue(name)).join();
    }),
  );
}

/** Launches with these styles stored, or the last launch's, and goes on to screens that need more. */
async function launch({ page, press }, stored?) {
  if (stored !== undefined) await page.evaluate(text => (localStorage.styles = text), stored);
  await page.goto('/');
  await page.getByText('Suggested episode').waitFor();
  const looks = [await lookOf(page)];
  await press('Settings');
  await press(/^Daily goal/);
  await page.getByRole('dialog').getByRole('radio').first().waitFor();
  looks.push(await lookOf(page));
  return { looks, compiled: await page.evaluate('window.compiled') };
}

test('a second launch compiles no style before Home, and every element looks the same', async () => {
  const learner = await signedIn();
  const first = await launch(learner, '');
  expect(first.compiled).toBeGreaterThan(50);
  expect(await launch(learner)).toEqual({ looks: first.looks, compiled: 0 });

  await learner.page.emulateMedia({ colorScheme: 'dark' });
  const [added, kept] = [await launch(learner), await launch(learner)];
  const { looks } = await launch(learner, '');
  expect(looks).not.toEqual(first.looks);
  expect(added.looks).toEqual(looks);
  expect(kept).toEqual({ looks, compiled: 0 });
  expect(learner.errors).toEqual([]);
});

test('styles that are damaged, another build’s or refused by the browser are compiled afresh', async () => {
  const learner = await signedIn();
  const fresh = await launch(learner, '');
  const text = await learner.page.evaluate('localStorage.styles');
  const changed = fields => JSON.stringify({ ...JSON.parse(text), ...fields });
  for (const stored of [
    text.slice(0, -20),
    changed({ classes: null }),
    changed({ build: `${site.url}/assets/index-earlier.js`, css: '' }),
  ])
    expect(await launch(learner, stored)).toEqual(fresh);

  await learner.page.addInitScript(`Object.defineProperty(window, 'localStorage', {
    get() { throw new DOMException('Denied', 'SecurityError'); },
  })`);
  expect(await launch(learner)).toEqual(fresh);
  expect(learner.errors).toEqual([]);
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
