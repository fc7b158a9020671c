import { act, screen, waitFor } from '@testing-library/react-native';

import { dayAndMonth } from '../../src/utils/culture/seasons';
import { play } from '../support/answers';
import { hands, openTab, press, signInWith, usePhone } from '../support/app';
import { useEditedCourse } from '../support/editedCourse';
import { device } from '../support/native';
import { daysAgo, xpOn } from '../support/records';
import { notes, pageTurns, seasonFrom } from '../support/seasons';

const edited = useEditedCourse();
usePhone(edited.settings);
afterEach(() => jest.useRealTimers());

const ALL_BUT_THE_DATE = [
  ...['Timeout', 'Interval', 'Immediate'].flatMap(timer => [`set${timer}`, `clear${timer}`]),
  ...['AnimationFrame', 'IdleCallback'].flatMap(timer => [`request${timer}`, `cancel${timer}`]),
  ...['hrtime', 'nextTick', 'performance', 'queueMicrotask'],
];

const publish = (...seasons) => edited.publish({ culture: [...notes(), ...seasons] });

async function readThrough(season) {
  await press(new RegExp(season.title));
  for (const label of pageTurns(season)) await press(label);
}

async function openFeed() {
  await openTab('Explore');
  await press(/^Culture/);
}

test('a season is read a page at a time, with its phrases spoken', async () => {
  const season = seasonFrom('plum', 0, 9);
  const [first, second] = season.pages;
  publish(season);
  await signInWith();
  await press(/The plum season/);
  await press('Begin');
  await press(first.phrases[0].uk);
  await waitFor(() => expect(device.player.played.at(-1).url).toContain(first.phrases[0].audioKey));

  await press('Next');
  expect(screen.getByRole('heading', { name: second.title })).toBeOnTheScreen();
  await press('Previous');
  expect(screen.getByRole('heading', { name: first.title })).toBeOnTheScreen();
});

test("the quiz pays once, whatever last year's paid", async () => {
  const season = seasonFrom('plum-now', -1, 9);
  publish(seasonFrom('plum-last-year', -366, -356), season);
  await signInWith([{ ...xpOn(daysAgo(360)), source: 'culture', onceFor: 'plum-last-year' }]);

  for (const [start, earned] of [
    ['Quiz for 10 XP', '+10 XP'],
    ['Quiz again', '+0 XP'],
  ]) {
    await readThrough(season);
    await press(start);
    await play(hands, { exercises: season.quiz });
    expect(await screen.findByText(earned)).toBeOnTheScreen();
    await press('Continue');
    expect(await screen.findByText('Quiz done')).toBeOnTheScreen();
    expect(screen.getByText('10 of 20 XP today')).toBeOnTheScreen();
  }
});

test('a quiz of nothing but skips has no score, pays nothing and is not done', async () => {
  const season = seasonFrom('plum', 0, 9);
  const quiz = season.quiz.map(exercise => ({ ...exercise, audioKey: exercise.phrase.audioKey }));
  publish({ ...season, quiz });
  await signInWith();
  device.player.broken = /mp3/;
  await readThrough(season);
  await press('Quiz for 10 XP');
  for (let left = quiz.length; left > 0; left--) await press('Skip this one');

  await screen.findByText('Nothing was answered');
  await press('Not now');
  expect(await screen.findByText('0 of 20 XP today')).toBeOnTheScreen();
  expect(screen.queryByText('Quiz done')).toBeNull();
});

test('a season begun on its last day is finished after midnight, and its XP stays', async () => {
  const season = seasonFrom('plum', -7, 0);
  publish(season);
  await signInWith();
  await readThrough(season);

  jest.useFakeTimers({ now: new Date(`${daysAgo(-1)}T00:01`), doNotFake: ALL_BUT_THE_DATE });
  act(() => device.system.setAppState('active'));

  await press('Quiz for 10 XP');
  await play(hands, { exercises: season.quiz });
  await press('Continue');
  expect(await screen.findByText('10 of 20 XP today')).toBeOnTheScreen();
  expect(screen.queryByText(season.title)).toBeNull();
});

test('a season is finished as it began when a new pack drops it', async () => {
  const season = seasonFrom('plum', -1, 1);
  publish(season);
  await signInWith();
  await readThrough(season);
  const storedPack = () => device.disk.entries('course').get('current');
  const before = storedPack();
  publish();
  act(() => device.system.setAppState('active'));
  await waitFor(() => expect(storedPack()).not.toBe(before));

  await press('Quiz for 10 XP');
  await play(hands, { exercises: season.quiz });
  expect(await screen.findByText('+10 XP')).toBeOnTheScreen();
});

test('a season with no quiz, pages or picture can still be read and left', async () => {
  publish({ ...seasonFrom('plum', 0, 0), quiz: [], pages: [], phrases: [], motif: null });
  await signInWith();
  await press(/The plum season/);
  await press('Finish');
  expect(await screen.findByText('0 of 20 XP today')).toBeOnTheScreen();
});

test('the feed has every season that is on, and Home the one that ends first', async () => {
  publish(seasonFrom('long', -1, 20), seasonFrom('short', -1, 2), seasonFrom('later', 1, 2));
  const shown = () => screen.getAllByText(/^The \w+ season$/).map(text => text.props.children[0]);
  await signInWith();
  expect(shown()).toEqual(['The short season']);
  await openFeed();
  await screen.findByText(notes()[0].title);
  expect(shown()).toEqual(['The short season', 'The long season']);
});

test('between seasons the feed says when the next opens', async () => {
  publish(seasonFrom('later', 3, 9));
  await signInWith();
  await openFeed();
  const opening = `The next season opens on ${dayAndMonth(daysAgo(-3))}.`;
  expect(await screen.findByText(opening)).toBeOnTheScreen();
});
