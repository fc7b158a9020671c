import { screen, waitFor, within } from '@testing-library/react-native';

import { answer, play } from '../support/answers';
import { hands, openTab, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';

usePhone();

const { grammar, lessons } = course();
const blockOf = (module, type) => module.bodyBlocks.find(block => block.type === type);
const module = grammar.find(each => blockOf(each, 'table') && blockOf(each, 'examples'));
const exercises = module.miniExercises;

async function openList() {
  await openTab('Explore');
  await press(/^Grammar/);
}

async function openModule() {
  await signInWith();
  await openList();
  await press(module.title);
}

test('a new learner can browse every module', async () => {
  await signInWith();
  await openList();
  await screen.findByText(`0 of ${grammar.length} done`);
  for (const { title } of grammar) expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a module has a table whose cells say where they are, and examples that speak', async () => {
  await openModule();
  const { head, rows } = blockOf(module, 'table');
  const [cell] = await screen.findAllByHintText(`${head[1]}, ${rows[0][0]}`);
  expect(cell).toHaveTextContent(rows[0][1]);

  const [example] = blockOf(module, 'examples').phrases;
  await press(example.uk);
  await waitFor(() => expect(device.player.played.at(-1).url).toContain(example.audioKey));
});

test('finishing a module marks it done for good, and pays 10 XP once', async () => {
  await openModule();
  await press('Practise for 10 XP');
  await play(hands, { exercises }, { mistakes: 2 });
  await screen.findByText('+10 XP');

  await restart();
  await openList();
  const row = await screen.findByRole('button', { name: module.title });
  expect(within(row).getByText('Done')).toBeOnTheScreen();
  await press(module.title);
  await press('Practise again');
  await play(hands, { exercises });
  await screen.findByText('+0 XP');
  await press('Continue');
  expect(await screen.findByText(`1 of ${grammar.length} done`)).toBeOnTheScreen();
  await press('Back');
  await openTab('Home');
  expect(await screen.findByText('10 of 20 XP today')).toBeOnTheScreen();
});

test('a mistake is explained, the text can be looked up, and quitting earns nothing', async () => {
  await openModule();
  await press('Practise for 10 XP');
  await answer(hands, exercises[0], false);
  await press('Explain');
  expect(await screen.findByText(exercises[0].explanations.at(-1).text)).toBeOnTheScreen();
  await press(module.title);
  await press('Back to the exercises');

  await press('Quit');
  await press('Quit practice');
  expect(await screen.findByText('Practise for 10 XP')).toBeOnTheScreen();
});

test('a module opened from a lesson returns to the same exercise', async () => {
  const [lesson] = lessons;
  await signInWith();
  await press(/^Continue/);
  const exercise = await play(hands, lesson, { until: ({ grammarId }) => grammarId !== null });
  const linked = grammar.find(({ id }) => id === exercise.grammarId);
  await answer(hands, exercise);
  await press('Explain');
  await press(linked.title);
  await press('Practise for 10 XP');
  await play(hands, { exercises: linked.miniExercises });
  await press('Back to the lesson');

  await press('Continue');
  await play(hands, lesson, { from: lesson.exercises[lesson.exercises.indexOf(exercise) + 1] });
  expect(await screen.findByText('Lesson complete')).toBeOnTheScreen();
});
