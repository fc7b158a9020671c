import { play } from '../support/answers';
import { course, lessonById } from '../support/course';
import { lessonsBefore } from '../support/records';
import { expectText, useSite } from '../support/site';

const site = useSite();

test('the first lesson of every unit plays to its end, with sound', async () => {
  const learner = await site.open();
  const { units, lessons } = course();
  await learner.signUp(lessonsBefore(lessons.at(-1).id));
  for (const { lessonIds } of units) {
    await learner.page.goto(`/lesson/${lessonIds[0]}`);
    await play(learner, lessonById(lessonIds[0]));
    await expectText(learner.page, '100%');
    expect(await learner.heard()).not.toEqual([]);
  }
  expect(learner.errors).toEqual([]);
}, 900_000);
