import { clipsIn } from '../../src/utils/course/clips';
import { untilStored } from '../support/browserClips';
import { course } from '../support/course';
import { lessonsBefore } from '../support/records';
import { expectText, useSite } from '../support/site';

const site = useSite();

const { cuedPhrases, silences, lessons } = course();

test('a ten-minute round plays to its end offline, and pays', async () => {
  const learner = await site.open();
  const { page, press } = learner;
  await learner.signUp(lessonsBefore(lessons[2].id));
  const known = cuedPhrases.filter(({ lessonId }) =>
    lessons.slice(0, 2).some(({ id }) => id === lessonId),
  );
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await untilStored(page, clipsIn([known, silences]));
  await page.context().setOffline(true);

  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.secondsHeard = 0;
    HTMLMediaElement.prototype.play = function () {
      // Chromium's fastest, at which ten minutes take about one.
      this.playbackRate = 16;
      this.onloadedmetadata = () => (window.secondsHeard += this.duration);
      return play.call(this);
    };
  });
  await page.getByRole('tab', { name: 'Practice' }).click();
  await press(/^Hands-free/);
  await press('Start');
  await expectText(page, 'Say it in Ukrainian');
  await press('Pause');
  await expectText(page, 'Paused');
  await press('Resume');

  await page.getByText('+5 XP').waitFor({ timeout: 240_000 });
  const minutes = (await page.evaluate('window.secondsHeard')) / 60;
  expect(minutes).toBeGreaterThan(9.7);
  expect(minutes).toBeLessThan(10.6);
  expect((await learner.heard()).filter(url => !url.startsWith('blob:'))).toEqual([]);
}, 300_000);
