import { play } from '../support/answers';
import { course } from '../support/course';
import { useSite } from '../support/site';

const site = useSite();

/** Holds the mouse down on a control, and lets go elsewhere. */
async function opacityWhileHeld(control) {
  const { mouse } = control.page();
  await control.hover({ force: true });
  await mouse.down();
  const opacity = await control.evaluate(element => getComputedStyle(element).opacity);
  await mouse.move(0, 0);
  await mouse.up();
  return Number(opacity);
}

test('a control shows that it is pressed, and one that is disabled neither shows it nor acts', async () => {
  const learner = await site.open();
  const { page, press, errors } = learner;
  const [lesson] = course().lessons;
  await learner.signUp();
  await press(`Continue: ${lesson.title}`);
  await play(learner, lesson, { until: ({ options }) => options?.length > 1 });

  const check = page.getByRole('button', { name: 'Check', exact: true });
  const [one, other] = [0, 1].map(index => page.getByRole('radio').nth(index));
  expect(await check.isDisabled()).toBe(true);
  expect(await opacityWhileHeld(check)).toBe(1);
  expect(await opacityWhileHeld(one)).toBe(0.7);
  expect(await one.isChecked()).toBe(false);

  await one.click();
  await check.click();
  await page.getByRole('button', { name: 'Explain' }).waitFor();
  expect(await opacityWhileHeld(other)).toBe(1);
  await other.click({ force: true });
  await other.press('Space');
  expect([await one.isChecked(), await other.isChecked()]).toEqual([true, false]);
  expect(errors).toEqual([]);
});
