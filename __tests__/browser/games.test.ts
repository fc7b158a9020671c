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
  await page.waitForFunction(() => window.heard.length > 0);
  await button('Done').tap();

  await button(/^Crossword/).tap();
  const field = page.getByRole('textbox', { name: CLUE });
  async function solveClue(enter) {
    const clue = await field.getAttribute('aria-label');
    await enter(answerTo(clue, words));
    await page.getByRole('textbox', { name: clue, exact: true }).waitFor({ state: 'detached' });
  }
  const blanks = button(/letter \d+: blank$/);
  await blanks.first().waitFor();
  const clueBar = await field.boundingBox();
  const lastSquare = await blanks.last().boundingBox();
  expect(lastSquare.y + lastSquare.height).toBeLessThan(clueBar.y);

  // A hardware keyboard first, with a slip, an arrow key and Backspace. No word begins with ь.
  await field.and(page.locator(':focus')).waitFor();
  await page.keyboard.type('ьь');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Backspace');
  await button('Check').tap();
  await expectText(page, '1 wrong letter');
  await button(/ь \(wrong\)$/).tap();
  await solveClue(answer => page.keyboard.type(answer));

  while ((await blanks.count()) > 0) {
    await solveClue(async answer => {
      for (const letter of answer) await button(letter === "'" ? 'Apostrophe' : letter).tap();
    });
  }
  await expectText(page, 'Every letter your own.');
  await button('Done').tap();
  await page.getByRole('tab', { name: 'Home' }).tap();
  await expectText(page, '10 of 20 XP today');
  expect(learner.errors).toEqual([]);
});
