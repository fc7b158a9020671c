import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { aboutRecord, KATE } from '../support/aboutYou';
import { play } from '../support/answers';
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
import { course, lessonById } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { device } from '../support/native';
import { lessonsBefore, upload } from '../support/records';
import { askServer, setOnline } from '../support/settings';

const edited = useEditedCourse();
usePhone(edited.settings);

const OPENING_LESSON = lessonById(course().aboutYou[0].questions[0].lessonId);

/** The name and the country are open. */
const EARLY = lessonsBefore('nationality');
const ONLY_CANADA = [...EARLY, KATE[0], KATE[2]];

const optionOf = (topicId, optionId) =>
  course()
    .aboutYou.find(({ id }) => id === topicId)
    .options.find(({ id }) => id === optionId);
const clipOf = (...ids) => optionOf(...ids).answers[0].said.f.phrase.audioKey;
const expectPlayed = key => waitFor(() => expect(device.player.played.at(-1).url).toContain(key));
const typeName = async name =>
  fireEvent.changeText(await screen.findByLabelText('Your name'), name);

async function open() {
  await openTab('Practice');
  await press(/^About you/);
}

async function rehearse(way) {
  await press('Rehearse');
  await press(way);
}

async function aboutOnServer(account) {
  const { records } = await askServer(account, 'PUT', '/me/progress', {
    records: [],
    cursor: null,
  });
  const about = records.filter(({ kind }) => kind === 'about');
  return Object.fromEntries(about.map(({ topicId, choices, text }) => [topicId, text ?? choices]));
}

test('before its lesson it says when it opens', async () => {
  const { title, unitId } = OPENING_LESSON;
  const unit = course().units.findIndex(({ id }) => id === unitId) + 1;
  await signInWith();
  await open();
  const where = `opens after “${title}”, in unit ${unit}.`;
  expect(await screen.findByText(where, { exact: false })).toBeOnTheScreen();
});

test('the lesson that teaches introducing oneself invites the learner, the first time only', async () => {
  const lesson = OPENING_LESSON;
  await signInWith(lessonsBefore(lesson.id));
  await press(`Continue: ${lesson.title}`);
  await play(hands, lesson);
  await press(/^Now introduce yourself/);
  await screen.findByText('Say who you are');
  await press('Back');
  await press('Continue');

  await press(new RegExp(lesson.title));
  await play(hands, lesson);
  await screen.findByText('+5 XP');
  expect(screen.queryByText('Now introduce yourself')).toBeNull();
});

test('the learner answers the open topics in turn, and hears the introduction through', async () => {
  await signInWith(EARLY);
  await open();
  await press('Begin');
  await hands.choose(/^Feminine/);
  await press('Save');

  await typeName('  ');
  await press('Save');
  await screen.findByText('Type your name, or leave this out.');
  await typeName('');
  for (const letter of 'кейт') await press(letter);
  await screen.findByText('A Ukrainian will read this as “Keyt”.');
  await press('Save');

  await hands.choose('Ireland');
  await expectPlayed(clipOf('country', 'ireland'));
  await press('Save');

  await screen.findByText('Мене́ зва́ти Кейт');
  screen.getByText('Я з Ірла́ндії.');
  await press('Hear it through');
  await expectPlayed(clipOf('name', 'my-name'));
  await act(() => device.player.end());
  await expectPlayed(clipOf('country', 'ireland'));
});

test('a typed name is not lost without a question, and a topic can be left out', async () => {
  await signInWith([...EARLY, ...KATE]);
  await open();
  await press(/^Name/);
  await typeName('凯特');
  await press('Back');
  await press('Keep going');
  await press('Save');
  await screen.findByText('Мене́ зва́ти 凯特');

  await press(/^Country/);
  await press('Leave this out');
  await screen.findByText('Left out');
  expect(screen.queryByText('Я з Кана́ди.')).toBeNull();
});

test('a written round works offline, explains a mistake, and pays as practice', async () => {
  await signInWith(ONLY_CANADA);
  const asked = course().aboutYou.find(({ id }) => id === 'country').questions[0].asked.f;
  const paths = [asked.audioKey, clipOf('country', 'canada')].map(key => `/documents/clips/${key}`);
  await waitFor(() => expect(paths.every(path => device.files.contents.has(path))).toBe(true), {
    timeout: 60_000,
  });
  await setOnline(false);
  await open();
  await rehearse(/^By typing/);
  await screen.findByText('Зві́дки ви?');
  await expectPlayed(paths[0]);

  await hands.type('Я з Канада');
  await press('Check');
  await press('Explain');
  await screen.findByText('From Кана́да: genitive, after з');
  await press('Close');
  await press('Continue');
  await hands.type('Родом з Канади');
  await press('Check');
  await screen.findByText('Correct');
  await press('Continue');
  await screen.findByText('+5 XP');
});

test('a round aloud pays only if something was said, and can go on with tiles', async () => {
  await signInWith(ONLY_CANADA);
  await open();
  await rehearse(/^Aloud/);
  await press('Skip');
  await screen.findByText('Nothing was answered');
  await press('Try again');
  await press('Hear the answer');
  await expectPlayed(clipOf('country', 'canada'));
  await press('I said it');
  await screen.findByText('+5 XP');
  await press('Done');

  await rehearse(/^Aloud/);
  await press("Can't speak now");
  for (const tile of ['я', 'з', 'Кана́ди']) await hands.takeTile(tile);
  await press('Check');
  await press('Continue');
  await press('Done');
  await press('Back');
  await openTab('Home');
  await screen.findByText(/^10 of \d+ XP today/);
});

test('answers to different topics, made apart on two devices, both survive', async () => {
  const account = await signInWith([...EARLY, KATE[0]]);
  await setOnline(false);
  await open();
  await press(/^Country/);
  await hands.choose('India');
  await press('Save');
  await screen.findByLabelText('Your name');
  await press('Back');
  await screen.findByText('Я з І́ндії.');
  await upload(backend.url, account.accessToken, [aboutRecord('name', ['my-name'], 'Priya')]);

  await setOnline(true);
  await screen.findByText('Мене́ зва́ти Priya');
  screen.getByText('Я з І́ндії.');
  await expectSynced(account.userId);
  expect(await aboutOnServer(account)).toEqual({
    gender: ['f'],
    name: 'Priya',
    country: ['india'],
  });
});

test('deleting the account takes the name off the device, from an unfinished round too', async () => {
  const isOnDevice = () => [...device.disk.entries('progress').values()].join().includes('Кейт');
  await signInWith([...EARLY, ...KATE]);
  await open();
  await rehearse(/^By typing/);
  await hands.type('так');
  await press('Check');
  await device.settle();
  await restart();
  expect(isOnDevice()).toBe(true);

  for (const label of ['Settings', 'Delete account', 'Delete for good']) await press(label);
  await screen.findByText('I already have an account');
  await device.settle();
  expect(isOnDevice()).toBe(false);
});

test('an option that a later course drops falls away, and the rest stays', async () => {
  await signInWith([...EARLY, ...KATE]);
  edited.publish({
    aboutYou: course().aboutYou.map(topic => ({
      ...topic,
      options: topic.options.filter(({ id }) => id !== 'canada'),
    })),
  });
  await restart();
  await expectHome();
  await open();
  await screen.findByText('Left out');
  screen.getByText('Мене́ зва́ти Кейт');
  expect(screen.queryByText('Я з Кана́ди.')).toBeNull();
});

test('a course from before About you still opens', async () => {
  edited.publish({ aboutYou: undefined });
  await signInWith([...EARLY, ...KATE]);
  await open();
  expect(
    await screen.findByText('This arrives with the next update of the course.'),
  ).toBeOnTheScreen();
});
