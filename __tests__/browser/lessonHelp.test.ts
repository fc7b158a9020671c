import { kindOf } from '../../src/utils/exercise/kinds';
import { normalize, splitWords } from '../../src/utils/grading/normalize';
import { answer, playSteps, stepsOf, tapsFor } from '../support/answers';
import { settled } from '../support/inspect';
import { quickestWayTo } from '../support/lessons';
import { expectText, useSite } from '../support/site';
import { lessonsOfEveryKind } from '../support/states';
import { everyLessonDone } from '../support/words';

const site = useSite();
const LAPTOP = { viewport: { width: 1280, height: 800 } };

async function goTo(isWanted, options = LAPTOP, onHome?) {
  const { lesson, step, before } = quickestWayTo(isWanted);
  const learner = await site.open(options);
  await learner.signUp(everyLessonDone());
  await onHome?.(learner);
  await learner.page.goto(`/lesson/${lesson.id}`);
  await playSteps(learner, before);
  await settled(learner.page);
  return { ...learner, ...step };
}

const isAnsweredBy = way => step => step.exercise && kindOf(step.exercise).answered === way;
const button = (page, name) => page.getByRole('button', { name, exact: true });
const progressOf = page => page.getByRole('progressbar').getAttribute('aria-valuenow');

/** Hands that have only the digits, Enter and the letters. */
function laptopHands(page) {
  async function pressKeyOf(control) {
    await page.keyboard.press(await control.first().getAttribute('aria-keyshortcuts'));
  }
  return {
    press: name => pressKeyOf(button(page, name).and(page.locator(':enabled'))),
    choose: name => pressKeyOf(page.getByRole('radio', { name, exact: true })),
    takeTile: name => pressKeyOf(button(page.getByRole('group', { name: 'Tiles' }), name)),
    async type(text) {
      await page.locator('textarea:focus').waitFor();
      await page.keyboard.type(text);
    },
  };
}

test('every kind of step is played with digits and Enter, and each verdict chimes', async () => {
  const { page, signUp, errors } = await site.open(LAPTOP);
  await page.addInitScript(`
    window.chimes = 0;
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      window.chimes++;
      start.call(this);
    };`);
  await signUp(everyLessonDone());
  for (const lesson of lessonsOfEveryKind()) {
    await page.goto(`/lesson/${lesson.id}`);
    const hands = laptopHands(page);
    let verdicts = 0;
    for (const { exercise } of stepsOf(lesson)) {
      if (exercise) {
        await answer(hands, exercise);
        await page.waitForFunction(count => window.chimes === count, ++verdicts);
      }
      await hands.press('Continue');
    }
    await expectText(page, '100%');
  }
  expect(errors).toEqual([]);
});

test('Enter checks after a click, acts once when held or on a button, and stays out of a sheet', async () => {
  const { page, exercise, choose } = await goTo(isAnsweredBy('choice'));
  const { keyboard } = page;
  await choose(tapsFor(exercise)[0]);
  for (let count = 0; count < 3; count++) await keyboard.down('Enter');
  await keyboard.up('Enter');
  await expectText(page, 'Correct');
  const progress = await progressOf(page);

  await keyboard.press('Tab');
  await button(page, 'Explain').press('Enter');
  await page.locator('[role=dialog]:focus').waitFor();
  for (const key of ['Enter', '1', 'Escape']) await keyboard.press(key);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await expectText(page, 'Correct');

  await button(page, 'Continue').press('Enter');
  await button(page, 'Explain').waitFor({ state: 'detached' });
  await settled(page);
  expect(await progressOf(page)).toBe(progress);
});

test('a report keeps its digits and Enter, and once it is closed Enter is the lesson’s again', async () => {
  const { page, exercise, choose, press } = await goTo(isAnsweredBy('choice'));
  await choose(tapsFor(exercise)[0]);
  await press('Report a problem');
  const note = page.getByRole('textbox', { name: /^Note/ });
  await note.click();
  for (const key of ['1', 'Enter', '2']) await page.keyboard.press(key);
  expect(await note.inputValue()).toBe('1\n2');

  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.keyboard.press('Enter');
  await expectText(page, 'Correct');
});

test('Backspace takes a tile back', async () => {
  const { page } = await goTo(step => isAnsweredBy('tiles')(step) && !step.exercise.frame);
  const tilesIn = name => page.getByRole('group', { name }).getByRole('button').allTextContents();
  const [, second] = await tilesIn('Tiles');
  for (const key of ['2', '2', '1', 'Backspace']) await page.keyboard.press(key);
  expect(await tilesIn('Your answer')).toEqual([second]);
});

test('a text field keeps its digits, and its Enter only checks', async () => {
  const { page } = await goTo(isAnsweredBy('typing'));
  await page.keyboard.type('12');
  await page.keyboard.press('Enter');
  await expectText(page, 'Not quite');
  expect(await page.getByRole('textbox').inputValue()).toBe('12');
});

test('a word of a dialogue speaks and shows its meaning, inside the smallest phone', async () => {
  const phone = { viewport: { width: 320, height: 568 }, hasTouch: true };
  const { page, card, press, heard } = await goTo(step => step.byEar, phone);
  await press('Show the text');
  const [line] = card.lines;
  const word = splitWords(line.uk)[0];
  await page.evaluate('window.heard.length = 0');
  await page.getByText(word, { exact: true }).first().tap();

  const bubble = page.getByRole('status', { name: 'Meaning' });
  expect(normalize(await bubble.innerText())).toContain(normalize(word));
  await page.waitForFunction(() => window.heard.length > 0);
  expect(await heard()).toHaveLength(1);
  const { x, y, width } = await bubble.boundingBox();
  expect(Math.min(x, y, 320 - x - width)).toBeGreaterThanOrEqual(0);

  await page.getByRole('progressbar').tap();
  await bubble.waitFor({ state: 'detached' });
});

test('ЙЦУКЕН has its three rows on the smallest phone', async () => {
  const phone = { viewport: { width: 320, height: 568 } };
  const { page } = await goTo(
    isAnsweredBy('typing'),
    phone,
    async ({ press, choose, page: on }) => {
      for (const label of ['Settings', /^Ukrainian keyboard/]) await press(label);
      await choose(/^As on a phone/);
      await on.getByRole('dialog').waitFor({ state: 'detached' });
      await settled(on);
    },
  );
  const rows = await page.getByRole('toolbar').evaluate(toolbar => {
    const keys = Object.groupBy(toolbar.children, key => key.offsetTop);
    return Object.values(keys).map(row => row.map(key => key.textContent).join(''));
  });
  expect(rows).toEqual(['йцукенгшщзхї', "фівапролджє'", '-ячсмитьбюґ', 'space']);
});
