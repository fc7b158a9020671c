import { screen, waitFor } from '@testing-library/react-native';

import { entriesOf } from '../../src/utils/phrasebook/entries';
import { transliterate } from '../../src/utils/text/transliterate';
import { aboutRecord } from '../support/aboutYou';
import {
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
import { device } from '../support/native';
import { setOnline } from '../support/settings';
import { everyLessonDone } from '../support/words';
import { fill } from '../support/wordScreens';

usePhone();

const { phrasebook } = course();
const travel = phrasebook.find(({ group }) => group === 'travel');
const gendered = entriesOf(phrasebook).find(({ woman, replies }) => woman && replies.length > 0);

const starting = text => new RegExp(`^${text.replace(/[.?]/g, '\\$&')}`);
const hasClip = key => device.files.contents.has(`/documents/clips/${key}`);

async function openPhrasebook() {
  await openTab('Explore');
  await press(/^Phrasebook/);
}

async function lookUp(entry) {
  await openPhrasebook();
  await fill('Search phrases', entry.en);
  await screen.findByText(entry.en);
}

test.each(['ticket', 'pharmacy', 'shelter'])(
  'on the first day, a search of Words for "%s" leads to phrases',
  async query => {
    await signInWith();
    await openTab('Words');
    await fill('Search words', query);
    await press(/phrases? in the phrasebook/);
    const found = await screen.findAllByLabelText(new RegExp(`^Show large.*${query}`, 'i'));
    expect(found.length).toBeGreaterThan(0);
  },
);

test('a phrase has both forms, its replies and transliteration, even late in the course', async () => {
  await signInWith(everyLessonDone());
  await lookUp(gendered);
  expect(screen.getByText(transliterate(gendered.uk), { hidden: true })).toBeTruthy();
  await press(gendered.woman.uk);
  await waitFor(() => expect(device.player.track?.url).toContain(gendered.woman.audioKey));

  await press(new RegExp(`^Show large.*: ${gendered.en}`));
  await screen.findByText('Likely replies');
  expect(screen.getByText(transliterate(gendered.replies[0].uk), { hidden: true })).toBeTruthy();
  await press('Speaker: A man says');
  await hands.choose('A woman says');
  expect(await screen.findByText(gendered.woman.uk)).toBeOnTheScreen();
});

test('a learner who speaks as a woman gets her form alone', async () => {
  await signInWith([aboutRecord('gender', ['f'])]);
  await lookUp(gendered);
  expect(screen.getByText(gendered.woman.uk)).toBeOnTheScreen();
  expect(screen.queryByText(gendered.uk)).toBeNull();
});

test('a star keeps its sound on the device, reaches another device, and can be taken off', async () => {
  const entry = phrasebook.at(-1).phrases[0];
  const { userId } = await signInWith();
  await lookUp(entry);
  device.disk.fail('writes');
  await press(`Star: ${entry.en}`);
  await screen.findByText(/would not save that/);
  device.disk.mend();
  await press(`Star: ${entry.en}`);
  await screen.findByLabelText(`Unstar: ${entry.en}`);
  await expectSynced(userId);
  await waitFor(() => expect(hasClip(entry.audioKey)).toBe(true));

  await restart(() =>
    ['progress', 'preferences'].forEach(name => device.disk.entries(name).clear()),
  );
  await press('I already have an account');
  await press('Sign in with a passkey');
  await expectHome();
  await openPhrasebook();
  await press(/^Starred/);
  await press(`Unstar: ${entry.en}`);
  expect(await screen.findByText('No starred phrases')).toBeOnTheScreen();
});

test('offline, a situation whose audio is not stored says so, and can still be read', async () => {
  await signInWith();
  await setOnline(false);
  await openPhrasebook();
  await press(starting(travel.title));
  await screen.findByText(/some of these have no sound/);
  expect(screen.getByText(travel.phrases[0].uk)).toBeOnTheScreen();
});

test('a search that finds nothing says what to try', async () => {
  await signInWith();
  await openPhrasebook();
  await fill('Search phrases', '<b>zzzzzz');
  expect(await screen.findByText('No phrases found')).toBeOnTheScreen();
});

test('Home leads to a situation, which opens at its phrases and keeps its advice for the asking', async () => {
  const { title, advice, phrases } = phrasebook.find(each => each.advice);
  const [opening] = advice.split('*');
  await signInWith();
  await press('Phrasebook');
  await press(starting(title));
  await screen.findByText(phrases[0].uk);
  expect(screen.queryByText(opening, { exact: false })).toBeNull();
  await press('Advice');
  expect(await screen.findByText(opening.trim(), { exact: false })).toBeOnTheScreen();
});

test('a message that is pasted into the search goes to the reader whole', async () => {
  await signInWith();
  await openPhrasebook();
  await fill('Search phrases', 'Це мама. '.repeat(20));
  await press('Read it');
  expect(await screen.findByText(/knows 40 of 40 words/)).toBeOnTheScreen();
});
