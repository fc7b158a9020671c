import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { answer, play } from '../support/answers';
import { hands, press, restart, signInWith, usePhone } from '../support/app';
import { course, lessonById } from '../support/course';
import { device } from '../support/native';
import { lessonsBefore } from '../support/records';

usePhone();

test('a question by ear shows its text once it is asked for', async () => {
  const lesson = lessonById('hello');
  await signInWith(lessonsBefore(lesson.id));
  await press(/^Continue/);
  const { prompt, audioKey } = await play(hands, lesson, { until: ({ byEar }) => byEar });
  await waitFor(() => expect(device.player.played.at(-1).url).toContain(audioKey));
  expect(screen.queryByText(prompt)).toBeNull();
  await press('Show the text');
  expect(screen.getByText(prompt)).toBeOnTheScreen();
});

describe('without sound', () => {
  const [lesson] = course().lessons;
  const until = ({ audioKey, prompt }) => audioKey !== null && prompt === '';

  test('"Can\'t listen now" lasts through a restart, and the lesson still counts', async () => {
    await signInWith();
    await press(/^Continue/);
    const exercise = await play(hands, lesson, { until });
    await press("Can't listen now");
    await device.settle();
    const played = device.player.played.length;

    await restart();
    await press(/^Continue/);
    await screen.findByText('Pick how this is written');
    await play(hands, lesson, { from: exercise, spoken: false });
    expect(await screen.findByText('100%')).toBeOnTheScreen();
    expect(device.player.played).toHaveLength(played);
  });

  test('the setting asks in writing from the start', async () => {
    await signInWith();
    await press('Settings');
    fireEvent(await screen.findByRole('switch', { name: 'Listening' }), 'valueChange', false);
    await device.settle();
    await restart();
    await press(/^Continue/);
    const exercise = await play(hands, lesson, { until, spoken: false });
    expect(screen.getByText('Pick how this is written')).toBeOnTheScreen();
    await answer(hands, exercise);
    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(device.player.played).toEqual([]);
  });
});
