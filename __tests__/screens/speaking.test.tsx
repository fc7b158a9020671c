import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { answer, play, playSteps, stepsOf } from '../support/answers';
import { expectHome, hands, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { device, PHONES } from '../support/native';
import { savedRecord, wordOf } from '../support/words';
import { openWord, startCards } from '../support/wordScreens';

usePhone();

const { microphone, player } = device;
const [lesson] = course().lessons;
const cat = wordOf('кіт');

const microphones = () => screen.queryAllByRole('button', { name: /^Say it/ });
const expectSounding = ending =>
  waitFor(() =>
    expect(player).toMatchObject({
      state: 'playing',
      track: { url: expect.stringMatching(`${ending}$`) },
    }),
  );
const expectNothingKept = () =>
  waitFor(() => expect([microphone.path, microphone.recordings()]).toEqual([undefined, []]));

async function sayIt() {
  await press('Say it');
  await press('Stop recording');
  await screen.findByRole('button', { name: 'Hear both' });
}

describe.each(PHONES)('on %s', os => {
  beforeEach(() => device.system.become(os));

  test('a word is recorded, heard after the model, and erased on leaving', async () => {
    await signInWith();
    await openWord(cat);
    expect(microphone.prompts).toBe(0);

    await sayIt();
    await expectSounding(cat.audioKey);
    await act(player.end);
    await expectSounding(microphone.recordings()[0]);
    expect(screen.getByText('You')).toBeOnTheScreen();

    await press('Say it again');
    await screen.findByRole('button', { name: 'Stop recording' });
    expect(microphone.recordings()).toEqual([microphone.path]);
    await press('Back');
    await expectNothingKept();
    expect(microphone).toMatchObject({ prompts: 1, clashes: 0 });
  });
});

test('a recording stops when another screen covers its own', async () => {
  await signInWith();
  await openWord(cat);
  await press('Say it');
  await screen.findByRole('button', { name: 'Stop recording' });
  await press(new RegExp(lesson.title));
  await expectNothingKept();
});

test('the learner still hears their voice when the model cannot be played', async () => {
  await signInWith([savedRecord(cat.id)]);
  player.broken = /\.mp3$/;
  await startCards(/^Saved words/);
  await sayIt();
  await expectSounding(microphone.recordings()[0]);
});

test('a recording that a crash left is erased at the next launch', async () => {
  await signInWith();
  await restart(() => device.files.contents.set('/cache/take-1.m4a', Buffer.from('a voice')));
  await expectHome();
  await expectNothingKept();
});

test('of a list of phrases, only the one tapped last offers the microphone', async () => {
  const { words } = lesson.cards[1];
  await signInWith();
  await press(/^Continue/);
  await screen.findByText('New letters');
  await press('Continue');
  await screen.findByText('Tap each one and say it back');
  expect(microphones()).toHaveLength(1);

  await press(words[1].uk);
  expect(microphones()).toHaveLength(1);
  await sayIt();
  await expectSounding(words[1].audioKey);

  await press(words[0].uk);
  await expectNothingKept();
});

test("an answer's phrase can be said back from the feedback", async () => {
  await signInWith();
  await press(/^Continue/);
  const exercise = await play(hands, lesson, { until: ({ type }) => type === 'typeAnswer' });
  await answer(hands, exercise);
  expect(microphones()).toEqual([]);
  await press(exercise.phrase.uk);
  await sayIt();
  await expectSounding(exercise.phrase.audioKey);
});

describe('in a lesson', () => {
  const steps = stepsOf(lesson);
  const turns = steps.filter(step => step.kind === 'speak');

  async function reach(turn) {
    await signInWith();
    await press(/^Continue/);
    await playSteps(hands, steps.slice(0, steps.indexOf(turn)));
    await screen.findByText('Your turn');
  }

  test('a turn to recall hides the Ukrainian until the learner has spoken', async () => {
    const turn = turns.find(({ recall }) => recall);
    await reach(turn);
    expect(screen.getByText(turn.phrase.en)).toBeOnTheScreen();
    expect(screen.queryByText(turn.phrase.uk)).toBeNull();
    expect(player.track).toBeUndefined();

    await sayIt();
    expect(screen.getByText(turn.phrase.uk)).toBeOnTheScreen();
    await expectSounding(turn.phrase.audioKey);
    await press('Continue');
    await expectNothingKept();
  });

  test('a busy microphone and a call leave the lesson to be finished in full', async () => {
    await reach(turns[0]);
    microphone.busy = true;
    await press('Say it');
    await screen.findByText(/busy or missing/);

    microphone.busy = false;
    await press('Say it');
    await screen.findByRole('button', { name: 'Stop recording' });
    await act(async () => device.system.setAppState('background'));
    await screen.findByRole('button', { name: 'Hear both' });
    expect(player.track).toBeUndefined();

    await act(async () => device.system.setAppState('active'));
    await playSteps(hands, steps.slice(steps.indexOf(turns[0])));
    expect(await screen.findByText('100%')).toBeOnTheScreen();
  });

  test('"Can\'t speak now" drops the other turns, also after a restart', async () => {
    await reach(turns[0]);
    await press("Can't speak now");
    await waitFor(() => expect(screen.queryByText('Your turn')).toBeNull());
    await act(device.settle);
    await restart();
    await press(/^Continue:/);
    await playSteps(
      hands,
      steps.slice(steps.indexOf(turns[0])).filter(step => !turns.includes(step)),
    );
    expect(await screen.findByText('100%')).toBeOnTheScreen();
  });

  test('with Speaking off there are no turns', async () => {
    await signInWith();
    await press('Settings');
    const speaking = await screen.findByRole('switch', { name: 'Speaking' });
    await act(async () => fireEvent(speaking, 'valueChange', false));
    await press('Back');
    await press(/^Continue/);
    await play(hands, lesson, { spoken: false });
    expect(await screen.findByText('100%')).toBeOnTheScreen();
  });
});
