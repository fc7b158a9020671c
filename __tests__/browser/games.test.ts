import { course } from '../support/course';
import { answerTo, CLUE, wordsOf } from '../support/games';
import { lessonsBefore } from '../support/records';
import { expectText, useSite } from '../support/site';

const site = useSite();

test('on a small phone, Word Match and a crossword are played to their ends', async () => {
  const learner = await site.open({ viewport: { width: 320, height: 568 }, hasTouch: true });
  const { page } = learner;
  const [unit] = course().units;
  const words = wordsOf(unit.lessonIds);
  const button = name => page.getByRole('button', { name, exact: true });
  await learner.signUp(lessonsBefore(unit.lessonIds.at(-1)));
  await page.getByRole('tab', { name: 'Practice' }).tap();

  await button(/^Word Match/).tap();
  const cards = page.getByRole('group', { name: 'Ukrainian' }).getByRole('button');
  await cards.last().waitFor();
  for (const stressed of await cards.allTextContents()) {
    await button(stressed).tap();
    await button(words.find(word => word.stressed === stressed).meanings[0]).tap();
  }
  await expectText(page, 'Six pairs, with no mistakes.');
  expect(await learner.heard()).not.toEqual([]);
  await button('Done').tap();

  await button(/^Crossword/).tap();
  const field = page.getByRole('textbox', { name: CLUE });
  const answer = async () => answerTo(await field.getAttribute('aria-label'), words);
  const blanks = button(/letter \d+: blank$/);
  await blanks.first().waitFor();
  const clueBar = await field.boundingBox();
  const lastSquare = await blanks.last().boundingBox();
  expect(lastSquare.y + lastSquare.height).toBeLessThan(clueBar.y);

  // A hardware keyboard first, with a slip, an arrow key and Backspace.
  await page.keyboard.type('ґґ');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Backspace');
  await button('Check').tap();
  await expectText(page, '1 wrong letter');
  await button(/ґ \(wrong\)$/).tap();
  await page.keyboard.type(await answer());

  while ((await blanks.count()) > 0) {
    for (const letter of await answer()) await button(letter === "'" ? 'Apostrophe' : letter).tap();
  }
  await expectText(page, 'Every letter your own.');
  await button('Done').tap();
  await page.getByRole('tab', { name: 'Home' }).tap();
  await expectText(page, '10 of 20 XP today');
  expect(learner.errors).toEqual([]);
});
