import { course } from '../support/course';
import { exerciseOn, faultsOn, scaleText, settled } from '../support/inspect';
import { takeTest } from '../support/placement';
import { expectText, useSite } from '../support/site';

const site = useSite();

const { units, lessons } = course();
const firstLessonOf = unit => lessons.find(({ id }) => id === units[unit].lessonIds[0]);

/** Takes the test as someone who knows so many units, and calls `look` at each question. */
async function sit(learner, count, look = () => undefined) {
  const { page } = learner;
  const result = page.getByRole('button', { name: /^(Stay where I am|Back to my lessons)$/ });
  await learner.press('Start the test');
  await takeTest(
    learner,
    async () => {
      await result.or(page.getByRole('button', { name: "I don't know" })).waitFor();
      await look();
      return (await result.isVisible()) ? undefined : exerciseOn(page);
    },
    count,
  );
}

test('a newcomer who knows five units is placed at the sixth, and is still there after a reload', async () => {
  const learner = await site.open();
  const { page, press } = learner;
  await learner.signUp();
  await page.getByRole('button', { name: `Continue: ${lessons[0].title}` }).waitFor();
  await press('I already know some');
  await sit(learner, 5);
  await press('Start at unit 6');
  await page.getByRole('button', { name: `Continue: ${firstLessonOf(5).title}` }).waitFor();

  await page.reload();
  await page.getByRole('button', { name: `Continue: ${firstLessonOf(5).title}` }).waitFor();
  await expectText(page, '0 of 20 XP today');
  await page.goto('/progress');
  await expectText(page, `${units[0].lessonIds.length} lessons tested out`);
  expect(learner.errors).toEqual([]);
});

test('testing into a unit fits the smallest phone at 200% text, whether it fails or falls short', async () => {
  const learner = await site.open({
    viewport: { width: 320, height: 568 },
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const { page, press } = learner;
  await scaleText(page, 2);
  await learner.signUp();
  const faults = [];
  async function look() {
    await settled(page);
    faults.push(...(await faultsOn(page)));
  }
  async function testIntoFifth(known) {
    await page.goto(`/placement/${units[4].id}`);
    await expectText(page, 'Test into unit 5');
    await look();
    await sit(learner, known, look);
  }

  await look();
  await testIntoFifth(0);
  await expectText(page, 'Not just yet');
  await testIntoFifth(2);
  await expectText(page, 'Unit 5 is a little far for now, but you are ready for unit 3.');
  await press('Start at unit 3');
  await page.getByRole('button', { name: `${firstLessonOf(2).title}, open` }).waitFor();
  await look();
  expect([...faults, ...learner.errors]).toEqual([]);
}, 300_000);
