import { course } from '../support/course';
import { expectText, useSite } from '../support/site';

const site = useSite();

test('one of our episodes plays, skips, speeds up, seeks, and resumes after a clip and a reload', async () => {
  const learner = await site.open();
  const { page, press } = learner;
  await page.addInitScript(`
    window.player = new Audio();
    window.player.addEventListener('playing', () => (window.startSec ??= window.player.currentTime));
    window.player.addEventListener('emptied', () => delete window.startSec);
    window.Audio = function () { return window.player; };`);
  await learner.signUp();

  const { episodes } = course().podcasts.find(({ synthetic }) => synthetic);
  const { id, audioUrl, transcript } = episodes[0];
  const time = () => page.evaluate(() => window.player.currentTime);
  const expectPlaysOn = async fromSec => {
    const sounding = await page.waitForFunction(
      ([path, seconds]) => {
        const { src, paused, currentTime } = window.player;
        const isOn =
          'startSec' in window && src.endsWith(path) && !paused && currentTime > seconds + 0.2;
        return isOn && { startSec: window.startSec };
      },
      [audioUrl, fromSec],
    );
    return (await sounding.jsonValue()).startSec;
  };

  await page.goto(`/episode/${id}`);
  await press('Play');
  await expectPlaysOn(0);
  await learner.choose('1.25×');
  expect(await page.evaluate(() => window.player.playbackRate)).toBe(1.25);

  await press('Pause');
  const pausedAt = await time();
  await press('Forward 15 seconds');
  expect(Math.abs((await time()) - pausedAt - 15)).toBeLessThan(1.5);

  const bar = page.getByRole('slider', { name: 'Position' });
  await bar.click();
  const middle = await time();
  expect(middle / Number(await bar.getAttribute('max'))).toBeCloseTo(0.5, 1);
  await bar.press('ArrowLeft');
  const place = middle - 5;
  expect(await time()).toBe(place);

  await page.getByRole('button', { name: transcript[0].en }).first().click();
  await page.waitForFunction(path => window.heard.some(src => !src.endsWith(path)), audioUrl);
  await press('Play');
  expect(await expectPlaysOn(place)).toBeCloseTo(place, 0);

  await press('Back');
  await expectText(page, /XP today$/);
  await expectPlaysOn(place + 1);
  const synced = page.waitForResponse(reply => reply.request().postData()?.includes('positionSec'));
  await page
    .getByRole('region', { name: 'Now playing' })
    .getByLabel(/^Pause/)
    .click();
  await synced;
  const leftAt = await time();

  await page.goto(`/episode/${id}`);
  await press('Play');
  expect(Math.abs((await expectPlaysOn(place)) - leftAt)).toBeLessThan(1.5);
  expect(learner.errors).toEqual([]);
});
