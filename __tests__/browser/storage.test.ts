import { settled } from '../support/inspect';
import { expectText, useSite } from '../support/site';

const site = useSite();

/** A visitor whose browser counts the requests to keep storage, and gives each this answer. */
async function visitorAnswering(answer) {
  const visitor = await site.open();
  await visitor.page.addInitScript(`{
    window.asked = 0;
    const { persist } = StorageManager.prototype;
    StorageManager.prototype.persist = function () {
      window.asked += 1;
      return ${answer};
    };
  }`);
  return visitor;
}

async function expectAskedOnce({ page }) {
  await page.waitForFunction(() => window.asked);
  await settled(page);
  expect(await page.evaluate('window.asked')).toBe(1);
}

test('the browser is asked to keep the storage of a learner at each launch, and never of a guest', async () => {
  const visitor = await visitorAnswering('persist.call(this)');
  const { page } = visitor;
  await page.goto('/', { waitUntil: 'networkidle' });
  await expectText(page, 'I already have an account');
  expect(await page.evaluate('window.asked')).toBe(0);

  await visitor.signUp();
  await expectAskedOnce(visitor);
  await page.reload();
  await expectAskedOnce(visitor);
  expect(visitor.errors).toEqual([]);
});

test('a browser that fails to answer causes no error', async () => {
  const visitor = await visitorAnswering(`Promise.reject(new TypeError('No storage'))`);
  await visitor.signUp();
  await expectAskedOnce(visitor);
  expect(visitor.errors).toEqual([]);
});
