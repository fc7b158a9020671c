import { answer, play } from '../support/answers';
import { course } from '../support/course';
import { wordsOf } from '../support/games';
import { settled } from '../support/inspect';
import { keyboardHands } from '../support/keyboardOnly';
import { expectText, useSite } from '../support/site';
import { lessonsOfEveryKind } from '../support/states';
import { deckRecords, everyLessonDone } from '../support/words';

const site = useSite();
const DECK = '11111111-1111-4111-8111-111111111111';

const expectFocusOn = target => target.and(target.page().locator(':focus')).waitFor();
const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

async function signedIn(address, options?) {
  const learner = await site.open(options);
  await learner.signUp([...everyLessonDone(), ...deckRecords(DECK, 'Travel')]);
  await learner.page.goto(address);
  await settled(learner.page);
  return { ...learner, ...keyboardHands(learner.page) };
}

test('a newcomer signs up and finishes the first lesson by keyboard alone', async () => {
  const { page, errors } = await site.open();
  const hands = keyboardHands(page);
  const [lesson] = course().lessons;
  await page.goto('/');
  await hands.press('Next');
  await expectText(page.locator('#announcer'), 'Hear it, and know why');
  for (const label of ['Next', 'Get started']) await hands.press(label);
  await hands.choose(/^Family/);
  for (const label of ['Continue', 'Continue']) await hands.press(label);
  await expectFocusOn(heading(page, 'Keep your progress'));
  await hands.press('Create an account');
  await expectFocusOn(heading(page, 'Stezhka'));

  await hands.press(`Continue: ${lesson.title}`);
  await play(hands, lesson);
  await expectText(page, '+10 XP');
  await hands.press('Continue');
  expect(errors).toEqual([]);
});

test('every kind of card and exercise is played by keyboard, and a sheet gives the focus back', async () => {
  const hands = await signedIn('/');
  const { page } = hands;
  for (const lesson of lessonsOfEveryKind()) {
    await page.goto(`/lesson/${lesson.id}`);
    const first = await play(hands, lesson, { until: () => true });
    await answer(hands, first);
    // The result is read because it has the focus. As an alert too, it would be read twice.
    await expectText(page.locator(':focus'), 'Correct');
    expect(await page.getByRole('alert').count()).toBe(0);

    await hands.press('Explain');
    await expectFocusOn(page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await expectFocusOn(page.getByRole('button', { name: 'Explain' }));
    await hands.press('Continue');
    await play(hands, lesson, { from: lesson.exercises[1] });
    await expectText(page, '100%');
  }
  expect(hands.errors).toEqual([]);
});

test('tabs, switches, radios and checkboxes take their usual keys, and the focus follows the screens', async () => {
  const { page, press, activate, tabTo, errors } = await signedIn('/');
  const { keyboard } = page;

  await press('Settings');
  await expectFocusOn(heading(page, 'Settings'));
  await activate(page.getByRole('switch', { name: 'Autoplay' }), 'Space');
  await page.getByRole('switch', { name: 'Autoplay', checked: false }).waitFor();
  await press(/^Daily goal/);
  await tabTo(page.getByRole('radio', { checked: true }));
  for (const key of ['ArrowDown', 'Space']) await keyboard.press(key);
  await expectFocusOn(page.getByRole('button', { name: /^Daily goal.*50 XP/ }));
  await press('Back');
  await expectFocusOn(page.getByRole('button', { name: 'Settings' }));

  for (const key of ['Escape', 'ArrowRight', 'ArrowRight', 'Space']) await keyboard.press(key);
  await expectFocusOn(heading(page, 'Words'));
  await settled(page);
  // The list reuses its rows.
  const reached = [];
  for (let count = 0; count < 90; count++) {
    await keyboard.press('Tab', { delay: 30 });
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel ?? ''));
  }
  const played = reached.filter(name => name.startsWith('Play ')).map(name => name.slice(5));
  expect(played.length).toBeGreaterThan(40);
  expect(played).toEqual(played.toSorted(new Intl.Collator('uk').compare));

  for (const key of ['Escape', 'End', 'Enter']) await keyboard.press(key);
  await expectFocusOn(heading(page, 'Explore'));
  for (let count = 0; count < 20; count++) {
    await keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }

  await page.goto(`/decks/${DECK}/add`);
  await activate(page.getByRole('checkbox').first(), 'Space');
  await expectText(page, '1 word in “Travel”');
  expect(errors).toEqual([]);
});

test('Word Match says each result', async () => {
  const [unit] = course().units;
  const { page, press } = await signedIn(`/word-match/${unit.id}`);
  const stressed = await page
    .getByRole('group', { name: 'Ukrainian' })
    .getByRole('button')
    .first()
    .textContent();
  await press(stressed);
  await press(wordsOf(unit.lessonIds).find(word => word.stressed === stressed).meanings[0]);
  await expectText(page.locator('#announcer'), 'Matched, 5 to go');
});

test.each([
  [320, 568],
  [568, 320],
])(
  'at %i by %i a typed exercise is in sight, and the arrows cross its keys',
  async (width, height) => {
    const isTyped = ({ type }) => type === 'typeAnswer';
    const lesson = course().lessons.find(({ exercises }) => exercises.some(isTyped));
    const hands = await signedIn(`/lesson/${lesson.id}`, { viewport: { width, height } });
    const { page } = hands;
    const { prompt } = await play(hands, lesson, { until: isTyped });
    await settled(page);

    const field = page.getByRole('textbox');
    const keys = page.getByRole('toolbar');
    const check = page.getByRole('button', { name: 'Check' });
    for (const part of [page.getByText(prompt, { exact: true }), field, keys, check]) {
      const share = await part.evaluate(
        element =>
          new Promise(resolve =>
            new IntersectionObserver(([seen]) => resolve(seen.intersectionRatio)).observe(element),
          ),
      );
      expect(share).toBeGreaterThan(0.99);
    }

    await hands.tabTo(keys);
    for (const key of ['ArrowRight', 'ArrowDown', 'Enter', 'ArrowUp', 'Enter'])
      await page.keyboard.press(key);
    expect(await field.inputValue()).toBe('іб');
  },
);

test.each([
  ['reduce', false],
  ['no-preference', true],
])('with motion set to %s, whether a card is seen turning is %s', async (reducedMotion, turns) => {
  const { page, press } = await signedIn(`/flashcards/unit/${course().units[0].id}`, {
    reducedMotion,
  });
  await page.evaluate(() => {
    window.angles = new Set();
    new MutationObserver(changes => {
      for (const { target } of changes)
        window.angles.add(/rotateY\(-?([\d.]+)/.exec(target.style.transform)?.[1] ?? '0');
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
  });
  await press('Flip');
  await page.waitForFunction(() => window.angles.has('180'));
  await settled(page);
  expect(await page.evaluate(() => window.angles.size > 2)).toBe(turns);
});
