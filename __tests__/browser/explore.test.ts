import { addDays } from '../../src/utils/calendar/localDate';
import { play } from '../support/answers';
import { course } from '../support/course';
import { daysAgo } from '../support/records';
import { pageTurns } from '../support/seasons';
import { expectText, useSite } from '../support/site';

const site = useSite();
const { grammar, guides, culture, words } = course();

const openRow = (page, title) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();

test('a learner finishes a grammar module, then opens glossed words by tap and by keyboard', async () => {
  const learner = await site.open();
  const { page } = learner;
  const [module] = grammar;
  await learner.signUp();
  await page.getByRole('tab', { name: 'Explore' }).click();
  await openRow(page, 'Grammar');
  await openRow(page, module.title);
  await page.getByRole('table').first().getByRole('columnheader').first().waitFor();
  await learner.press('Practise for 10 XP');
  await play(learner, { exercises: module.miniExercises });
  await expectText(page, '+10 XP');
  await learner.press('Continue');
  await expectText(page, `1 of ${grammar.length} done`);

  const [guide] = guides;
  const [first, second] = [...guide.body.matchAll(/\(word:(.+?)\)/g)].map(([, id]) =>
    words.find(word => word.id === id),
  );
  await learner.press('Back');
  await openRow(page, 'Reading');
  await openRow(page, guide.title);
  await page.getByRole('link').first().click();
  await expectText(page, first.examples[0].en);
  await learner.press('Back');
  await page.getByRole('link').first().press('Tab');
  await page.keyboard.press('Enter');
  await expectText(page, second.examples[0].en);
  await page.goBack();
  await expectText(page, guide.excerpt.en);
  expect(learner.errors).toEqual([]);
});

test('a season is finished on its last day, and its link is closed the day after', async () => {
  const season = culture.find(({ activeTo }) => activeTo >= daysAgo(0));
  const learner = await site.open();
  const { page } = learner;
  await learner.signUp();
  await page.clock.setSystemTime(new Date(`${season.activeTo}T12:00`));
  await page.goto('/culture');
  await openRow(page, season.title);
  for (const label of pageTurns(season)) await learner.press(label);
  await learner.press('Quiz for 10 XP');
  await play(learner, { exercises: season.quiz });
  await expectText(page, '+10 XP');
  await learner.press('Continue');
  await expectText(page, 'Quiz done');

  await page.clock.setSystemTime(new Date(`${addDays(season.activeTo, 1)}T12:00`));
  await page.goto(`/season/${season.id}`);
  await expectText(page, 'This one is out of season');
  await learner.press('See what is on');
  await page.getByRole('heading', { name: 'Culture' }).waitFor();
  await page.goto(`/culture/${season.id}`);
  await expectText(page, 'This note is not here');
  expect(learner.errors).toEqual([]);
});
