import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { answer, play } from '../support/answers';
import { hands, openTab, press, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { lessonsBefore } from '../support/records';
import { exerciseOnScreen } from '../support/review';

usePhone();

const { levels, units, lessons, stories } = course();
const [a1, a2] = levels;
const firstOfA2 = lessons.find(({ unitId }) => units.find(it => it.id === unitId).level === 'A2');
const lastOfA1 = lessons[lessons.indexOf(firstOfA2) - 1];

test('the last lesson of A1 leads to its check, which says what to practise and what comes next', async () => {
  await signInWith(lessonsBefore(lastOfA1.id));
  await press(/^Continue/);
  await play(hands, lastOfA1);
  await press(/^Take the A1 check/);
  await screen.findByText(`${a1.abilities[0].text}?`);
  await press('Start the check');

  const asked = [];
  const onScreen = async () =>
    screen.queryByText('What comes next') ? undefined : exerciseOnScreen();
  for (let exercise; (exercise = await onScreen()); asked.push(exercise)) {
    await answer(hands, exercise, asked.length > 1);
    await press('Continue');
  }
  const { length } = a1.abilities;
  await screen.findByText(`You showed ${length - 1} of this level’s ${length} skills.`);
  expect(screen.getByText('+5 XP')).toBeOnTheScreen();
  const { title } = lessons.find(({ exercises }) => exercises.some(it => it.id === asked[0].id));
  expect(screen.getByText(`Play “${title}” again`)).toBeOnTheScreen();
});

test('the map opens at the heading of A2 for someone who has finished A1', async () => {
  await signInWith(lessonsBefore(firstOfA2.id));
  await openTab('Course');
  expect(await screen.findByRole('heading', { name: a2.title })).toBeOnTheScreen();
});

test('a story shows a word’s meaning on a tap, and a paragraph’s English on request', async () => {
  const [{ title, paragraphs }] = stories;
  await signInWith();
  await openTab('Explore');
  await press(/^Reading/);
  await press(new RegExp(`^${title}`));
  await screen.findByText(paragraphs[0].uk);
  expect(screen.queryByText(paragraphs[0].en)).toBeNull();

  const words = screen.root.findAll(it => it.type === 'Text' && it.props.role === 'none');
  await act(async () => fireEvent.press(words.find(it => within(it).queryByText(/^не$/))));
  expect(within(await screen.findByLabelText('Meaning')).getByText('not')).toBeOnTheScreen();

  await press('Show the English of paragraph 1');
  expect(screen.getByText(paragraphs[0].en)).toBeOnTheScreen();
  expect(screen.queryByText(paragraphs[1].en)).toBeNull();
});
