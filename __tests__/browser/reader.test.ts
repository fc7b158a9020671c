import { expectText, useSite } from '../support/site';

const site = useSite();

const MESSAGE = `Привіт! Я вже маю квитки на поїзд 😊
<b>Купи</b> молоко і бурштин: https://example.com/кава`;

test('a message that is pasted into the search is read offline, and goes nowhere', async () => {
  const learner = await site.open({ permissions: ['clipboard-read', 'clipboard-write'] });
  const { page } = learner;
  await learner.signUp();
  await page.getByRole('tab', { name: 'Words' }).click();
  await learner.press('Read a message');
  await learner.press('Back');

  const sent = [];
  page.on('request', request => sent.push(decodeURI(request.url()), request.postData() ?? ''));
  await page.context().setOffline(true);
  await page.evaluate(text => navigator.clipboard.writeText(text), MESSAGE);
  await page.getByLabel('Search words').press('Control+V');
  await expectText(page, 'That looks like a message');
  await learner.press('Read it');

  await expectText(page, '<b>Купи́</b> молоко́ і бурштин: https://example.com/кава');
  expect(await page.getByRole('link').count()).toBe(0);
  await page.getByText('квитки́', { exact: true }).click();
  const meaning = page.getByRole('status', { name: 'Meaning' });
  await meaning.getByText('ticket').waitFor();
  await meaning.getByRole('button', { name: 'Save' }).click();
  await meaning.getByRole('button', { name: /^Saved/ }).waitFor();

  await page.context().setOffline(false);
  const kept = await page.context().storageState({ indexedDB: true });
  const traces = [...sent, page.url(), JSON.stringify(kept)];
  expect(traces.filter(trace => trace.includes('бурштин'))).toEqual([]);

  await page.goto('/saved');
  await expectText(page, 'квито́к');
});
