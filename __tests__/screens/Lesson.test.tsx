import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { answer, play } from '../support/answers';
import { expectHome, hands, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { lessonsBefore, resultOf } from '../support/records';

usePhone();

const [lesson, nextLesson] = course().lessons;
const isHeard = ({ audioKey }) => audioKey !== null;
const isTyped = ({ type }) => type === 'typeAnswer';

async function startLesson() {
  await signInWith();
  await press(/^Continue/);
}

test('a finished lesson pays, opens the next, and is still there after an offline restart', async () => {
  await startLesson();
  await play(hands, lesson);
  await screen.findByText('+10 XP');

  device.network.setOnline(false);
  await restart();
  expect(await screen.findByText('10 of 20 XP today')).toBeOnTheScreen();
  expect(screen.getByText(nextLesson.title)).toBeOnTheScreen();
});

test('a lesson that was tried before earns 5 XP, and says why', async () => {
  await signInWith([{ ...resultOf(lesson.id), accuracy: 0.5 }]);
  await press(/^Continue/);
  await play(hands, lesson);
  expect(await screen.findByText('+5 XP')).toBeOnTheScreen();
  expect(screen.getByText(/^Another go at a lesson/)).toBeOnTheScreen();
});

test('quitting asks first and keeps nothing; backgrounding keeps everything', async () => {
  await startLesson();
  await answer(hands, await play(hands, lesson, { until: isHeard }));
  act(() => ['background', 'active'].forEach(device.system.setAppState));
  await press('Quit');
  await press('Keep going');
  expect(await screen.findByText('Correct')).toBeOnTheScreen();

  await press('Quit');
  await press('Quit lesson');
  expect(await screen.findByText('0 of 20 XP today')).toBeOnTheScreen();
  expect([...device.disk.entries('progress').keys()]).toEqual([expect.stringMatching(/head$/)]);
});

test('a letter says its sound and its name', async () => {
  await startLesson();
  const [{ letter, soundAudioKey, nameAudioKey }] = lesson.cards[0].letters;
  for (const [label, key] of Object.entries({ Sound: soundAudioKey, Name: nameAudioKey })) {
    await press(`${label} of ${letter}`);
    await waitFor(() => expect(device.player.played.at(-1).url).toContain(key));
  }
});

test('a clip plays on arrival, and can be replayed at full speed and slowly', async () => {
  await startLesson();
  const { audioKey } = await play(hands, lesson, { until: isHeard });
  const expectLast = rate =>
    waitFor(() =>
      expect(device.player.played.at(-1)).toMatchObject({
        url: expect.stringContaining(audioKey),
        rate,
      }),
    );

  await expectLast(1);
  await press('Play slowly');
  await expectLast(0.65);
  await press('Play audio');
  await expectLast(1);
});

test('a clip that fails shows the retry icon, and its exercise can be skipped unscored', async () => {
  device.player.broken = /mp3/;
  await startLesson();
  const exercise = await play(hands, lesson, { until: isHeard });
  await screen.findByRole('button', { name: 'Retry audio' });
  await press('Skip this one');
  await play(hands, lesson, { from: lesson.exercises[lesson.exercises.indexOf(exercise) + 1] });
  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

test('the in-app keyboard has every letter, and edits at the caret', async () => {
  await startLesson();
  await play(hands, lesson, { until: isTyped });
  const field = screen.getByLabelText('Your answer');
  for (const key of [...'ґї', 'Space', 'м', 'Apostrophe', ...'ячь', 'Delete']) await press(key);
  expect(field).toHaveDisplayValue("ґї м'яч");

  fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 2 } } });
  for (const key of 'ан') await press(key);
  expect(field).toHaveDisplayValue("ґан м'яч");
});

test('a result that cannot be saved is kept until it can', async () => {
  await startLesson();
  device.disk.fail('writes');
  await play(hands, lesson);
  await screen.findByText('Your lesson is not saved yet');
  expect(screen.queryByText('+10 XP')).toBeNull();

  device.disk.mend();
  await press('Save again');
  expect(await screen.findByText('+10 XP')).toBeOnTheScreen();
});

test('a crash in a lesson shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await signInWith();
  const entries = device.disk.entries('course');
  entries.set(
    [...entries.keys()].find(key => key.includes('unit/alphabet/0')),
    '{"half',
  );
  await press(/^Continue/);
  await press('Go back');
  expect(await expectHome()).toBeOnTheScreen();
  jest.restoreAllMocks();
});

test('a double tap on Check leaves the feedback up, and a later tap moves on', async () => {
  const tapAt = async (name, timestamp) =>
    fireEvent.press(await screen.findByRole('button', { name }), {
      currentTarget: name,
      nativeEvent: { timestamp },
    });
  await startLesson();
  await play(hands, lesson, { until: isTyped });
  await hands.type('ґ');

  await tapAt('Check', 1000);
  await tapAt('Continue', 1150);
  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  await tapAt('Continue', 1500);
  expect(screen.queryByText('Not quite')).toBeNull();
});

test('the last lesson ends the course, and not just its unit', async () => {
  const last = course().lessons.at(-1);
  await signInWith(lessonsBefore(last.id));
  await press(/^Continue/);
  await play(hands, last);
  expect(await screen.findByRole('heading', { name: 'Course complete' })).toBeOnTheScreen();
});
