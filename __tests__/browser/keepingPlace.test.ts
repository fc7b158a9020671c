import { play, tapsFor } from '../support/answers';
import { course } from '../support/course';
import { lessonsBefore } from '../support/records';
import { expectText, useSite } from '../support/site';
import { everyLessonDone } from '../support/words';

const site = useSite();

/** Waits for an element to be on the screen without any scrolling. */
const expectInView = async locator =>
  locator.page().waitForFunction(
    element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    },
    await locator.elementHandle(),
  );

test('a double tap, the Back button and a reload do not cost a learner their place in a lesson', async () => {
  const learner = await site.open();
  const { page } = learner;
  const [lesson] = course().lessons;
  await learner.signUp();
  await learner.press(`Continue: ${lesson.title}`);
  const exercise = await play(learner, lesson, { until: ({ type }) => type === 'listenPick' });

  await learner.choose(tapsFor(exercise, true)[0]);
  // At its right end, where Continue is about to be.
  const check = page.getByRole('button', { name: 'Check' });
  const { width } = await check.boundingBox();
  await check.dblclick({ position: { x: width - 40, y: 25 } });
  await learner.press('Explain');
  await expectInView(page.getByRole('button', { name: 'Close' }));

  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  const asked = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  await (await asked).dismiss();
  await expectText(page, 'Not quite');
  expect(learner.errors).toEqual([]);
});

test('the map shows the next lesson, late in a unit and after the unit is finished', async () => {
  const learner = await site.open();
  const { page } = learner;
  const { lessons, units } = course();
  const [last, next] = lessons.slice(units[0].lessonIds.length - 1);
  const stop = ({ title }) => page.getByRole('button', { name: `${title}, open` });
  await learner.signUp(lessonsBefore(last.id));
  await page.getByRole('tab', { name: 'Course' }).click();
  await expectInView(stop(last));

  await stop(last).click();
  await play(learner, last);
  await expectText(page, 'Unit complete');
  await learner.press('Continue');
  await expectInView(stop(next));
});

test('the list of words keeps its place while a word is open', async () => {
  const learner = await site.open();
  const { page } = learner;
  await learner.signUp(everyLessonDone());
  await page.getByRole('tab', { name: 'Words' }).click();
  await expectText(page, /^\d+ words$/);
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 5000);
  const text = await page
    .getByRole('button', { name: /^[б-я]/ })
    .first()
    .textContent();
  const row = page.getByRole('button').filter({ hasText: text });
  await row.click();

  await learner.press('Back');
  await expectInView(row);
});
