import { play, playSteps, stepsOf } from '../support/answers';
import { lessonById } from '../support/course';
import { lessonsBefore } from '../support/records';
import { expectText, useSite } from '../support/site';

const site = useSite();
const lesson = lessonById('hello');

test('with every clip blocked, a lesson is passed with full marks', async () => {
  const learner = await site.open({ serviceWorkers: 'block' });
  const { page, press } = learner;
  await page.route('**/*.mp3', route => route.abort());
  await learner.signUp(lessonsBefore(lesson.id));
  await press(`Continue: ${lesson.title}`);

  const from = await play(learner, lesson, { until: ({ audioKey }) => audioKey !== null });
  await page.getByRole('button', { name: 'Skip this one' }).waitFor();
  await press("Can't listen now");
  await expectText(page, from.prompt);
  await play(learner, lesson, { from, spoken: false });
  await expectText(page, '100%');
  await expectText(page, '+10 XP');
  expect(await learner.heard()).toEqual([]);
});

test('a dialogue plays through unseen, and then shows its text and its English', async () => {
  const learner = await site.open();
  const { page, press } = learner;
  await learner.signUp(lessonsBefore(lesson.id));
  await press(`Continue: ${lesson.title}`);

  const steps = stepsOf(lesson);
  const dialogue = steps.find(({ byEar }) => byEar);
  await playSteps(learner, steps.slice(0, steps.indexOf(dialogue)));
  const [first, second] = dialogue.card.lines;
  await expectText(page, first.speaker);
  const heardBefore = (await learner.heard()).length;
  await page.waitForFunction(count => window.heard.length > count + 1, heardBefore);
  expect(await page.getByText(second.uk).count()).toBe(0);

  await press('Show the text');
  await expectText(page, second.uk);
  expect(await page.getByText(second.en).count()).toBe(0);
  await press('Show the English');
  await expectText(page, second.en);
  expect(learner.errors).toEqual([]);
});
