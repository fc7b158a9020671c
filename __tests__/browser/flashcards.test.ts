import { expectText, useSite } from '../support/site';
import { daysAgo } from '../support/records';
import { cardRecord, savedRecord, wordOf } from '../support/words';

const site = useSite();

/** Away from the tap before, or the two would make a double tap. */
const ASIDE = { position: { x: 20, y: 20 } };

test('a round is played to its end by touch, swipes and the keyboard, and pays once', async () => {
  const learner = await site.open({ hasTouch: true });
  const { page, cdp } = learner;
  const words = ['кіт', 'кава', 'мама'].map(wordOf);
  const [cat, coffee, mum] = words;
  const button = name => page.getByRole('button', { name }).last();

  async function swipe(distance) {
    const touch = (type, ...touchPoints) =>
      cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: 195, y: 300 });
    for (let step = 1; step <= 10; step++)
      await touch('touchMove', { x: 195 + (distance * step) / 10, y: 300 });
    await touch('touchEnd');
  }

  await learner.signUp(
    words.flatMap(({ id }, index) => [
      savedRecord(id),
      cardRecord(id, { dueDate: daysAgo(9 - index) }),
    ]),
  );
  await page.getByRole('tab', { name: 'Practice' }).tap();
  await button('Flashcards').tap();
  await expectText(page, 'Your words');
  await button('Saved words').tap(ASIDE);

  await page.getByRole('button', { name: cat.stressed }).tap();
  await button('Again, today').waitFor();
  await swipe(-160);

  await page.getByRole('button', { name: coffee.stressed }).waitFor();
  await expectText(page, '3 cards left');
  await swipe(160);
  await button('Good, 10 days').waitFor();
  await swipe(160);

  await expectText(page, '2 cards left');
  await expectText(page, mum.stressed);
  await page.keyboard.press('Enter');
  await button('Hard, 5 days').tap();

  await button('Flip').tap(ASIDE);
  await button('Good, 1 day').tap();
  await expectText(page, '2 of 3');
  await button('Undo last rating').tap(ASIDE);
  await button('Flip').tap(ASIDE);
  await button('Hard, 1 day').tap();
  await button('Done').tap(ASIDE);

  await page.goto('/');
  await expectText(page, '5 of 20 XP today');
  expect(learner.errors).toEqual([]);
});
