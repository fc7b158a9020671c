import { act, fireEvent, screen } from '@testing-library/react-native';

import { backend, openTab, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { answerTo, CLUE, wordsOf } from '../support/games';
import { device } from '../support/native';
import { lessonsBefore } from '../support/records';
import { request } from '../support/serverClient';
import { returnToApp } from '../support/settings';

const edited = useEditedCourse();
usePhone(edited.settings);

const { units, words } = course();
const openLessons = units[0].lessonIds.slice(0, 4);

const field = () => screen.getByLabelText(CLUE);
const answer = () => answerTo(field().props['aria-label'], wordsOf(openLessons));
const setText = text => act(async () => fireEvent.changeText(field(), text));
const typeOnSystem = text => setText(field().props.value + text);
const squares = state => screen.queryAllByLabelText(new RegExp(`letter \\d+: ${state}$`));

async function openGame(records = lessonsBefore(openLessons.at(-1))) {
  await signInWith(records);
  await openTab('Practice');
  await press(/Crossword/);
}

async function openGrid() {
  await openGame();
  await screen.findByLabelText(CLUE);
  const layout = { width: 390, height: 360 };
  fireEvent(screen.getByTestId('grid-room'), 'layout', { nativeEvent: { layout } });
}

test('it is made of reached words, takes either keyboard, and pays 5 XP when solved', async () => {
  await openGrid();
  for (const letter of answer()) await press(letter === "'" ? 'Apostrophe' : letter);

  await press('Use the system keyboard');
  expect(screen.queryByLabelText('Ukrainian keyboard')).toBeNull();
  while (squares('blank').length > 0) await typeOnSystem(answer().toUpperCase());

  expect(await screen.findByText('Every letter your own.')).toBeOnTheScreen();
  expect(screen.getByText('+5 XP')).toBeOnTheScreen();
});

test('Check names wrong letters, Reveal fills one square, and quitting asks first', async () => {
  await openGrid();
  await press('Check');
  expect(screen.getByText('Type a word first')).toBeOnTheScreen();
  await typeOnSystem('q');
  expect(screen.getByText('Use Ukrainian letters')).toBeOnTheScreen();

  const [first] = answer();
  await typeOnSystem('ьь');
  await setText(field().props.value.slice(0, -1));
  await press('Check');
  expect(screen.getByText('1 wrong letter')).toBeOnTheScreen();
  expect(squares('ь \\(wrong\\)')).toHaveLength(1);

  await press(/ь \(wrong\)$/);
  await press('Reveal');
  expect(squares('.*\\)')).toEqual(squares(`${first} \\(revealed\\)`));
  expect(squares('.*\\)')).toHaveLength(1);

  await press('Quit');
  expect(await screen.findByText('Your letters so far will not be kept.')).toBeOnTheScreen();
});

test('the clue list alone is enough to solve it, mistakes included', async () => {
  await openGrid();
  await press('Clues');
  const enter = async text => {
    await setText(text);
    await press('Enter answer');
  };

  await enter('ь');
  expect(screen.getByText(/^This word has \d+ letters/)).toBeOnTheScreen();
  await enter('ґ'.repeat(answer().length));
  await press('Check');
  await press(/Across: .*\. ґ \(wrong\), ґ \(wrong\)/);

  while (screen.queryAllByLabelText(/Empty$|blank|wrong/).length > 0) await enter(answer());
  expect(await screen.findByText('Crossword solved')).toBeOnTheScreen();
});

test('Check, and going back to the grid, take in the word that is in the answer field', async () => {
  await openGrid();
  await press('Clues');
  await setText('ь');
  await press('Check');
  expect(screen.getByText(/^This word has \d+ letters/)).toBeOnTheScreen();

  const { length } = answer();
  await setText('ґ'.repeat(length));
  await press('Check');
  expect(screen.getByText(`${length} wrong letters`)).toBeOnTheScreen();
  expect(field().props.value).toBe('');

  await setText('щ'.repeat(answer().length));
  await press('Grid');
  await press('Clues');
  expect(screen.getByLabelText(/\. щ, щ, щ/)).toBeOnTheScreen();
});

test('Word Match is offered where six words cannot be placed', async () => {
  const short = wordsOf(openLessons.slice(0, 1));
  const asPhrase = word => ({ ...word, lemma: `${word.lemma} ${word.lemma}` });
  edited.publish({ words: words.map(word => (short.indexOf(word) > 4 ? asPhrase(word) : word)) });
  await openGame([]);
  await press('Play Word Match');
  expect(await screen.findByText('Match the pairs')).toBeOnTheScreen();
});

describe('a half-solved crossword', () => {
  const everyClue = () =>
    screen
      .getAllByRole('button', { name: /^\d+ (Across|Down): / })
      .map(({ props }) => props.accessibilityLabel);

  async function reopen() {
    await openTab('Practice');
    await press(/Crossword/);
    await press('Clues');
  }

  /** Three words right, a letter revealed, and a wrong one marked. */
  async function leaveHalfWay() {
    await openGrid();
    for (let word = 0; word < 3; word++) await typeOnSystem(answer());
    await press('Reveal');
    await typeOnSystem('ґ');
    await press('Check');
    await press('Clues');
    await device.settle();
    return { clues: everyClue(), current: field().props['aria-label'] };
  }

  async function endSession() {
    const { refreshToken } = JSON.parse([...device.keychain.items.values()][0].password);
    await request(backend.url, 'POST', '/auth/sign-out', { body: { refreshToken } });
    await returnToApp();
    await press('Sign in with a passkey');
  }

  test.each([
    ['a restart', () => restart()],
    ['an ended session', endSession],
  ])('has the same grid, letters and clue after %s', async (_name, interrupt) => {
    const { clues, current } = await leaveHalfWay();
    expect(clues.join()).toMatch(/revealed.*wrong|wrong.*revealed/);
    await interrupt();
    await reopen();
    expect(everyClue()).toEqual(clues);
    expect(field().props['aria-label']).toBe(current);
  });

  test('is discarded by Quit', async () => {
    await leaveHalfWay();
    await press('Quit');
    await press('Quit crossword');
    await reopen();
    expect(everyClue().filter(clue => !clue.endsWith('Empty'))).toEqual([]);
  });

  test('does not come back once it is finished', async () => {
    await leaveHalfWay();
    await restart();
    await reopen();
    while (screen.queryAllByLabelText(/Empty$|blank|wrong/).length > 0) {
      await setText(answer());
      await press('Enter answer');
    }
    await screen.findByText('With 1 letter revealed.');

    await restart();
    await screen.findByText('5 of 20 XP today');
    await reopen();
    expect(everyClue().filter(clue => !clue.endsWith('Empty'))).toEqual([]);
  });
});
