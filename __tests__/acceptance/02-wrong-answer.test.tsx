import { screen, waitFor, within } from '@testing-library/react-native';

import { normalize } from '../../src/utils/grading/normalize';
import { answer, play } from '../support/answers';
import { hands, press, signInWith, usePhone } from '../support/app';
import { course, lessonById } from '../support/course';
import { device } from '../support/native';
import { lessonsBefore } from '../support/records';

usePhone();

const lesson = lessonById('a-coffee-please');
const withCoffee = lesson.exercises.filter(
  ({ type, accepted }) => type === 'typeAnswer' && accepted[0].includes('ка́ву'),
);
const inWrongCase = ({ accepted }) => accepted[0].replace('ка́ву', 'кава');
const foreseenFor = exercise =>
  exercise.explanations.find(({ match }) => match === normalize(inWrongCase(exercise)));

async function explain(exercise, given) {
  await signInWith(lessonsBefore(lesson.id));
  device.network.setOnline(false);
  await press(/^Continue/);
  await play(hands, lesson, { until: each => each === exercise });
  await answer(hands, exercise, given);
  await press('Explain');
  return within(await screen.findByLabelText(/What went wrong|Why it is right/));
}

test('a wrong case form gets its explanation and a grammar link, which leads back to the lesson', async () => {
  const exercise = withCoffee.find(foreseenFor);
  const module = course().grammar.find(({ id }) => id === exercise.grammarId);
  const sheet = await explain(exercise, inWrongCase(exercise));
  expect(sheet.getByText(foreseenFor(exercise).text)).toBeOnTheScreen();

  await press(new RegExp(module.title));
  await screen.findByText('Practise for 10 XP');
  await press('Back');
  expect(await screen.findByText('Not quite')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(inWrongCase(exercise));

  await press('Continue');
  expect(screen.queryByText('Not quite')).toBeNull();
  expect(screen.getByRole('button', { name: 'Quit' })).toBeOnTheScreen();
});

test('a form that no author foresaw is diagnosed offline, with its ending underlined', async () => {
  const [exercise] = withCoffee;
  const sheet = await explain(exercise, exercise.accepted[0].replace('ка́ву', 'кавою'));

  expect(
    await sheet.findByText(/Ка́вою is the instrumental.*accusative.*-ою becomes -у: ка́ву/),
  ).toBeOnTheScreen();
  for (const ending of ['ою', 'у']) {
    expect(sheet.getAllByText(ending)[0]).toHaveStyle({ textDecorationLine: 'underline' });
  }
  expect(sheet.getByText(exercise.explanations.at(-1).text)).toBeOnTheScreen();
});

test('a right answer is explained word by word, and the recorded sentence can be heard', async () => {
  const exercise = withCoffee.find(({ accepted }) => accepted.length > 1);
  const reading = exercise.accepted.findLast(text => /ка́ву/i.test(text));
  const sheet = await explain(exercise, normalize(reading));

  expect(sheet.getByText(reading)).toBeOnTheScreen();
  expect(await sheet.findByText(/^From ка́ва: accusative, the object of/)).toBeOnTheScreen();
  expect(sheet.queryByText('Correct answer')).toBeNull();

  device.network.setOnline(true);
  const played = device.player.played.length;
  await press(new RegExp(`^${exercise.phrase.uk}`));
  await waitFor(() => expect(device.player.played[played].url).toContain(exercise.phrase.audioKey));
});
