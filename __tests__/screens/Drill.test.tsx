import { screen } from '@testing-library/react-native';

import { kindOf } from '../../src/utils/exercise/kinds';
import { DRILL_LENGTH } from '../../src/utils/patterns/drill';
import { answer, play, playSteps, stepsOf } from '../support/answers';
import {
  backend,
  expectHome,
  expectSynced,
  hands,
  openTab,
  press,
  restart,
  signInWith,
  usePhone,
} from '../support/app';
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { device } from '../support/native';
import { lessonsBefore, upload } from '../support/records';
import { answerReview, exerciseOnScreen } from '../support/review';
import { askServer, setOnline } from '../support/settings';
import { talliedBy } from '../utils/patterns/support';

const { publish, settings } = useEditedCourse();
usePhone(settings);

const { grammar, lessons } = course();
const moduleOf = id => grammar.find(module => module.id === id);
const NAME = 'Endings after на and в';

/** A way to answer that has a wrong ending after на or в, if the exercise has one. */
function wrongEndingIn(exercise) {
  const { answered, frame } = kindOf(exercise);
  const authored = exercise.explanations.map(({ match }) => match);
  const tries = answered === 'typing' ? authored : frame ? exercise.options : [];
  return tries.find(each => talliedBy(exercise, each).includes('-locative'));
}
const countWrongEndings = ({ exercises }) => exercises.filter(wrongEndingIn).length;
const lesson = lessons
  .filter(({ unitId }) => unitId === moduleOf('locative').unitId)
  .toSorted((a, b) => countWrongEndings(b) - countWrongEndings(a))[0];
const AFTER_LESSON = () => lessonsBefore(lessons[lessons.indexOf(lesson) + 1].id);

async function playWithWrongEndings() {
  for (const step of stepsOf(lesson)) {
    const wrong = step.kind === 'exercise' && wrongEndingIn(step.exercise);
    if (wrong) {
      await (kindOf(step.exercise).answered === 'typing' ? hands.type : hands.takeTile)(wrong);
      await press('Check');
      await press('Continue');
    } else await playSteps(hands, [step]);
  }
  await play(hands, { exercises: lesson.exercises.filter(wrongEndingIn) });
  await screen.findByText('Earned');
}

async function openProgress() {
  await restart();
  await expectHome();
  await press(/streak/);
}

async function openDrill(module) {
  await openTab('Explore');
  await press(/^Grammar/);
  await press(module.title);
  await press(/^Start a drill/);
}

async function moveToNewDevice({ userId, authenticator }) {
  await expectSynced(userId);
  await restart(() => {
    device.reset();
    device.network.routeTo(backend.url);
    device.passkeys.use(authenticator);
  });
  await press('I already have an account');
  await press('Sign in with a passkey');
  await expectHome();
  await expectSynced(userId);
}

test('wrong endings in a lesson become a weak spot, on a second device too, and a drill mends it', async () => {
  const account = await signInWith(lessonsBefore(lesson.id));
  await press(/streak/);
  await screen.findByText(/^Nothing to work on yet/);
  await press('Back');
  await press(/^Continue/);
  await playWithWrongEndings();

  await openProgress();
  await screen.findByText(NAME);
  const tally = screen.getByText(/^\d of your last \d+ right$/).children.join('');

  // With this many lessons done, the whole drill is gaps.
  await upload(backend.url, account.accessToken, lessonsBefore(lessons.at(-1).id));
  await moveToNewDevice(account);
  await press(/streak/);
  await screen.findByText(tally);
  await press(NAME);
  const asked = await answerReview();
  expect(asked).toHaveLength(DRILL_LENGTH);
  await screen.findByText(`${NAME}: 10 of your last 10 right`);
  await screen.findByText('+5 XP');
  await press('Done');
  await screen.findByText(/^No weak spots just now/);
  expect(screen.queryByText(NAME)).toBeNull();
});

test('a drill explains a mistake with a link to its module, and moves no word', async () => {
  const account = await signInWith(AFTER_LESSON());
  await openDrill(moduleOf('accusative'));
  await answer(hands, await exerciseOnScreen(), false);
  await press(/^Explain/);
  await press('The accusative');
  await press('Back to the exercises');
  await press('Continue');
  const first = await answerReview();
  await screen.findByText(/: 9 of your last 10 right$/);

  await press('Drill again');
  const second = await answerReview();
  expect(second.filter(({ id }) => first.some(each => each.id === id))).toEqual([]);
  await expectSynced(account.userId);
  const { records, more } = await askServer(account, 'PUT', '/me/progress', {
    records: [],
    cursor: null,
  });
  expect(more).toBe(false);
  expect(records.filter(({ kind }) => kind === 'xp')).toHaveLength(2);
  expect(records.filter(({ kind }) => kind === 'card')).toEqual([]);
});

test("a module without endings is drilled offline from its done lessons' exercises, none by ear", async () => {
  await signInWith(AFTER_LESSON());
  await setOnline(false);
  await openDrill(moduleOf('letters'));
  const asked = await answerReview();
  const done = lessons.slice(0, lessons.indexOf(lesson) + 1).flatMap(it => it.exercises);
  expect(asked).toHaveLength(DRILL_LENGTH);
  for (const { id, audioKey } of asked) {
    expect(done.find(each => each.id === id)).toMatchObject({ grammarId: 'letters' });
    expect(audioKey).toBeNull();
  }
});

test("before its lessons, a module's drill is its own exercises", async () => {
  await signInWith();
  await openDrill(moduleOf('locative'));
  expect(new Set(await answerReview())).toEqual(new Set(moduleOf('locative').miniExercises));
});

test('a course from before patterns and sentences is drilled from its lessons, and tallies nothing', async () => {
  publish({ sentences: undefined, grammar: grammar.map(({ pattern, ...module }) => module) });
  await signInWith(AFTER_LESSON());
  await openDrill(moduleOf('accusative'));
  expect(await answerReview()).toHaveLength(DRILL_LENGTH);
  await openProgress();
  expect(await screen.findByText(/^Nothing to work on yet/)).toBeOnTheScreen();
});

test("two devices' tallies add up, although one of them is the later edit", async () => {
  const tallyOf = (device, time, right) => ({
    kind: 'tally',
    grammarId: 'locative',
    runs: [{ id: `run-of-${device}`, time, right }],
    stamp: { time, device },
  });
  const account = await signInWith([tallyOf('the-phone', 2, [true, false, false])]);
  await upload(backend.url, account.accessToken, [tallyOf('the-tablet', 1, [false, true, true])]);
  await openProgress();
  expect(await screen.findByText('3 of your last 6 right')).toBeOnTheScreen();
});
