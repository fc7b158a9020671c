import { answer, play } from '../support/answers';
import { course } from '../support/course';
import { expectText, useSite } from '../support/site';

const site = useSite();

test('a note is typed in a sheet that has to scroll, and its keys do not reach the exercise', async () => {
  const learner = await site.open({ viewport: { width: 320, height: 568 } });
  const { page, press, choose } = learner;
  const [lesson] = course().lessons;
  await learner.signUp();
  await press(`Continue: ${lesson.title}`);
  const exercise = await play(learner, lesson, { until: ({ options }) => options?.length > 1 });
  await answer(learner, exercise, false);

  const note = 'My 2 grandmothers\nкажуть так.';
  await press('Report a problem');
  await choose('My answer was right');
  await page
    .getByRole('textbox', { name: 'Note (optional)' })
    .pressSequentially(note, { delay: 10 });
  const sent = page.waitForResponse('**/me/reports');
  await press('Send report');
  const reply = await sent;
  expect([reply.status(), reply.request().postDataJSON()]).toMatchObject([
    204,
    { exerciseId: exercise.id, problem: 'answerWasRight', note },
  ]);
  await press('Done');
  await expectText(page, 'Not quite');
  expect(learner.errors).toEqual([]);
});
