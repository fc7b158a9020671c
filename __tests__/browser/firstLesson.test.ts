import { answer, play } from '../support/answers';
import { course } from '../support/course';
import { expectText, useSite } from '../support/site';

const site = useSite();

test('a newcomer makes a passkey, finishes the first lesson with sound, and keeps it after a reload', async () => {
  const learner = await site.open();
  const { page, cdp, authenticatorId } = learner;
  await learner.signUp();
  expect((await cdp.send('WebAuthn.getCredentials', { authenticatorId })).credentials).toHaveLength(
    1,
  );

  const [lesson, next] = course().lessons;
  await learner.press(`Continue: ${lesson.title}`);
  const exercise = await play(learner, lesson, { until: ({ audioKey }) => audioKey !== null });
  const heardBefore = (await learner.heard()).length;
  await learner.press('Play slowly');
  await page.waitForFunction(count => window.heard.length > count, heardBefore);

  await answer(learner, exercise);
  await learner.press('Explain');
  await expectText(page.getByRole('dialog'), exercise.explanations.at(-1).text);
  await learner.press('Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await learner.press('Continue');
  await play(learner, lesson, { from: lesson.exercises[lesson.exercises.indexOf(exercise) + 1] });
  await expectText(page, '+10 XP');
  await learner.press('Continue');
  await page.getByRole('button', { name: `${next.title}, open` }).waitFor();

  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expectText(page, '10 of 20 XP today');
  await expectText(page, '1 day streak');
  expect(learner.errors).toEqual([]);
});
