import { screen } from '@testing-library/react-native';

import { answer } from '../support/answers';
import { hands, openTab, press, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { lessonsBefore } from '../support/records';
import { answerReview, exerciseOnScreen } from '../support/review';

usePhone();

const { lessons, numbers } = course();
const firstWith = items => lessons.findIndex(({ id }) => items.some(it => it.lessonId === id));
const firstWithNumbers = firstWith(numbers);
const firstWithPrices = firstWith(numbers.filter(({ topic }) => topic === 'price'));

async function openNumbers(lessonsDone) {
  await signInWith(lessonsBefore(lessons[lessonsDone].id));
  await openTab('Practice');
  await press(/^Numbers/);
}

test('before numbers are taught, each topic says when it opens', async () => {
  await openNumbers(3);
  expect(await screen.findAllByText(/^Opens in unit \d+/)).toHaveLength(5);
  expect(screen.queryByRole('button', { name: 'Start a mixed round' })).toBeNull();
});

test('a round asks only what has been taught, by ear and from digits, and pays as practice', async () => {
  await openNumbers(firstWithNumbers + 1);
  await press('Start a mixed round');
  const asked = await answerReview();
  const taught = numbers.filter(({ lessonId }) => lessonId === lessons[firstWithNumbers].id);
  expect(taught.flatMap(({ heard, built }) => [heard.id, built.id])).toEqual(
    expect.arrayContaining(asked.map(({ id }) => id)),
  );
  expect(screen.getByText('100%')).toBeOnTheScreen();
  expect(screen.getByText('+5 XP')).toBeOnTheScreen();
});

test('a wrong price is explained, and without sound the next is read', async () => {
  await openNumbers(firstWithPrices + 1);
  await press(/^Prices/);
  const first = await exerciseOnScreen();
  expect(screen.queryByText(first.phrase.uk)).toBeNull();
  await answer(hands, first, false);
  await press('Explain');
  await screen.findByText(/last word decides/);
  await press('Close');
  await press('Continue');

  await press("Can't listen now");
  expect(await screen.findByText((await exerciseOnScreen()).phrase.uk)).toBeOnTheScreen();
});
