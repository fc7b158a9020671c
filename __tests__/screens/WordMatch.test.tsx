import { act, screen, waitFor, within } from '@testing-library/react-native';

import { openTab, press, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { wordsOf } from '../support/games';
import { device } from '../support/native';
import { lessonsBefore } from '../support/records';

const edited = useEditedCourse();
usePhone(edited.settings);
afterEach(() => jest.restoreAllMocks());

const { units, words } = course();
const [firstLesson] = units[0].lessonIds;

async function openGame(records = []) {
  await signInWith(records);
  await openTab('Practice');
  await press(/Word Match/);
}

/** The words on the board, which must all be among these. */
async function dealtFrom(reached) {
  const column = within(await screen.findByLabelText('Ukrainian'));
  const dealt = reached.filter(({ stressed }) => column.queryByText(stressed));
  expect(dealt).toHaveLength(6);
  return dealt;
}

async function match(pairs) {
  for (const { stressed, meanings } of pairs) {
    await press(stressed);
    await press(meanings[0]);
  }
}

test('a newcomer hears a word, sees a wrong pair flash, clears six pairs and earns 5 XP', async () => {
  await openGame();
  const dealt = await dealtFrom(wordsOf([firstLesson]));
  const [one, other] = dealt;

  await press(one.stressed);
  await waitFor(() => expect(device.player.played.at(-1)?.url).toContain(one.audioKey));
  await press(other.meanings[0]);
  expect(screen.getAllByLabelText(/no match$/)).toHaveLength(2);
  await waitFor(() => expect(screen.queryByLabelText(/no match$/)).toBeNull());

  await match(dealt);
  expect(await screen.findByText('Six pairs, with 1 mistake.')).toBeOnTheScreen();
  await press('Another round');
  await match(await dealtFrom(wordsOf([firstLesson])));
  await press('Done');
  await openTab('Home');
  expect(await screen.findByText('10 of 20 XP today')).toBeOnTheScreen();
});

test('the clock leaves out time in the background, and quitting asks and pays nothing', async () => {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  await openGame();
  await match((await dealtFrom(wordsOf([firstLesson]))).slice(0, 1));

  now += 7_000;
  act(() => device.system.setAppState('background'));
  now += 600_000;
  act(() => device.system.setAppState('active'));
  now += 60_000;
  expect(await screen.findByText('1:07')).toBeOnTheScreen();

  await press('Quit');
  await press('Quit round');
  await openTab('Home');
  expect(await screen.findByText('0 of 20 XP today')).toBeOnTheScreen();
});

/** Leaves a lesson with two of its words. */
function publishShort(lessonId) {
  const moved = wordsOf([lessonId]).slice(2);
  const lessonIds = units.at(-1).lessonIds.slice(-1);
  edited.publish({
    words: words.map(word => (moved.includes(word) ? { ...word, lessonIds } : word)),
  });
}

test('a unit with too few words so far is filled from earlier ones', async () => {
  const [lessonId] = units[1].lessonIds;
  const own = wordsOf([lessonId]).slice(0, 2);
  publishShort(lessonId);
  await openGame(lessonsBefore(lessonId));
  const dealt = await dealtFrom([...own, ...wordsOf(units[0].lessonIds)]);
  // Two words that share a meaning are never dealt together, and chance picks between them.
  expect(dealt.filter(word => own.includes(word))).not.toEqual([]);
});

test('with too few words in all, it says what to do', async () => {
  publishShort(firstLesson);
  await openGame();
  expect(await screen.findByText(/Do another lesson/)).toBeOnTheScreen();
});
