import { screen } from '@testing-library/react-native';

import { MAX_EXERCISES } from '../../src/store/review';
import { play } from '../support/answers';
import { expectHome, hands, openTab, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { daysAgo, lessonsBefore, OLD_STAMP } from '../support/records';
import { cardRecord } from '../support/words';

usePhone();

const { lessons, units, words, grammar } = course();
const [early] = lessons;
const later = lessons.find(({ unitId }) => unitId === units[1].id);

const card = (wordId, dueDate) => cardRecord(wordId, { dueDate });

const attempt = ({ id }, correct = false) => ({
  kind: 'attempt',
  exerciseId: id,
  answer: 'ґ',
  correct,
  explained: false,
  at: `${daysAgo(2)}T12:00:00.000Z`,
  stamp: OLD_STAMP,
});

const NOT_FOR_REVIEW = [
  card(words[5].id, daysAgo(-1)),
  card('a-word-that-was-removed', daysAgo(3)),
  attempt(early.exercises.at(-1), true),
  attempt({ id: `${early.id}.removed` }),
  attempt(grammar[0].miniExercises[0]),
];

test('due cards and missed exercises make one round, which pays once and clears the card', async () => {
  const exercises = [early.exercises[0], later.exercises[0]];
  await signInWith([
    ...lessonsBefore(later.id),
    ...NOT_FOR_REVIEW,
    card(words[0].id, daysAgo(0)),
    card(words[1].id, daysAgo(9)),
    ...exercises.map(exercise => attempt(exercise)),
  ]);
  await press(/2 cards and 2 mistakes/);
  for (const { stressed } of [words[1], words[0]]) {
    await screen.findAllByText(stressed);
    await press('Flip');
    await press(/^Good/);
  }
  await play(hands, { exercises }, { mistakes: 1 });

  expect(await screen.findByText('You are all caught up.')).toBeOnTheScreen();
  expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  await press('Done');
  expect(await screen.findByText('5 of 20 XP today')).toBeOnTheScreen();
  expect(screen.queryByText('Daily review')).toBeNull();
});

test('a long backlog is taken in rounds', async () => {
  const missed = lessons.flatMap(({ exercises }) => exercises).slice(0, MAX_EXERCISES + 1);
  await signInWith(missed.map(exercise => attempt(exercise)));
  await press(new RegExp(`${missed.length} mistakes`));
  await play(hands, { exercises: missed.slice(0, -1) });
  await screen.findByText('Still waiting: 1 mistake.');

  await press('Review more');
  await play(hands, { exercises: missed.slice(-1) });
  expect(await screen.findByText('You are all caught up.')).toBeOnTheScreen();
});

test('with nothing to review, Home has no card and the screen says where to go', async () => {
  await signInWith(NOT_FOR_REVIEW);
  expect(screen.queryByText('Daily review')).toBeNull();
  await openTab('Practice');
  await press(/Daily review/);
  expect(await screen.findByText('Nothing to review today')).toBeOnTheScreen();
});

test('Home counts the review from the outline alone', async () => {
  await signInWith([card(words[0].id, daysAgo(1)), attempt(early.exercises[0])]);
  await restart(() => {
    device.network.setOnline(false);
    const entries = device.disk.entries('course');
    for (const key of entries.keys()) if (/\/(lexicon|unit)\//.test(key)) entries.delete(key);
  });
  await expectHome();
  expect(await screen.findByText('1 card and 1 mistake')).toBeOnTheScreen();
});
