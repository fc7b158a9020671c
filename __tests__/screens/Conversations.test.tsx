import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { rolePlayOf, scenesOf } from '../../src/utils/conversation/rolePlay';
import { clipsIn } from '../../src/utils/course/clips';
import { splitWords } from '../../src/utils/grading/normalize';
import { play } from '../support/answers';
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
import {
  buildReply,
  conversationById,
  lessonsThrough,
  routeThrough,
  typeReply,
} from '../support/conversations';
import { course, lessonById } from '../support/course';
import { device } from '../support/native';
import { lessonsBefore, OLD_STAMP } from '../support/records';

usePhone();

const conversation = conversationById('at-the-door');
const { opening, title, unitId } = conversation;
const route = routeThrough(conversation, 'first');
const unit = course().units.find(({ id }) => id === unitId);
const REPEAT = 'Повторі́ть, будь ла́ска';

const finishedAt = stage => ({
  kind: 'conversation',
  scriptId: conversation.id,
  stage,
  stamp: OLD_STAMP,
});
const expectChosen = async name =>
  expect(await screen.findByRole('radio', { name, checked: true })).toBeOnTheScreen();
const expectPlayed = ({ audioKey }, rate) =>
  waitFor(() =>
    expect(device.player.played.at(-1)).toMatchObject({
      url: expect.stringContaining(audioKey),
      rate,
    }),
  );

async function open(name = title) {
  await openTab('Practice');
  await press(/^Conversations/);
  await press(new RegExp(`^${name}`));
}

async function begin(how, name) {
  const account = await signInWith(lessonsThrough(unitId));
  await open(name);
  await hands.choose(how);
  await press('Start');
  return account;
}

async function typeAll(replies) {
  for (const { phrase } of replies) {
    await typeReply(hands, phrase.uk);
    await press('Continue');
  }
  await press('Finish');
}

test('a conversation pays, and then offers less help, also after signing in afresh', async () => {
  const { userId } = await begin(/^With tiles/);
  expect(await screen.findByText(opening.en)).toBeOnTheScreen();
  for (const reply of route) {
    await buildReply(hands, reply);
    await press('Continue');
    expect(await screen.findByText(reply.response.uk)).toBeOnTheScreen();
  }
  await press('Finish');
  await screen.findByText('+5 XP');
  expect(screen.getByText(route.at(-1).ending)).toBeOnTheScreen();
  await press('Again, with less help');
  await expectChosen(/^By typing/);

  await expectSynced(userId);
  await restart();
  await expectHome();
  await press('Settings');
  await press('Sign out');
  await press('I already have an account');
  await press('Sign in with a passkey');
  await expectHome();
  await expectSynced(userId);
  await openTab('Course');
  await press(`Conversation: ${title}, done`);
  await expectChosen(/^By typing/);
});

test('asking to repeat, by the button or in writing, plays the line slowly and costs nothing', async () => {
  await begin(/^By typing/);
  await expectPlayed(opening, 1);
  await press(REPEAT);
  await expectPlayed(opening, 0.65);

  device.player.played.length = 0;
  await typeReply(hands, 'повтори будь ласка');
  await expectPlayed(opening, 0.65);
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  await typeAll(route);
  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

test('a wrong answer is explained against the nearest reply, and tried once more', async () => {
  await begin(/^By typing/);
  await typeReply(hands, 'Добрий вечір! Тараса вдома?');
  await screen.findByText('Not quite');
  await press('Explain');
  await screen.findByText('What went wrong');
  expect(screen.getByText('Good evening! Is Taras at home?')).toBeOnTheScreen();
  await press('Close');
  await press('Continue');
  await screen.findByText('One more try');
  await typeAll(route);
  expect(await screen.findByText('+5 XP')).toBeOnTheScreen();
});

test.each([
  ['tiles', /^With tiles/, reply => buildReply(hands, reply)],
  ['typing', /^By typing/, ({ phrase }) => typeReply(hands, phrase.uk)],
])('with %s, "I don\'t know" explains a reply, and asks for it again', async (_, how, give) => {
  await begin(how);
  await press("I don't know");
  await screen.findByText('The answer, explained');
  await press('Close');
  expect(screen.getByText(route[0].phrase.uk)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your answer')).toBeNull();
  await press('Continue');
  await screen.findByText('One more try');
  for (const reply of route) {
    await give(reply);
    await press('Continue');
  }
  await press('Finish');
  await screen.findByText('+5 XP');
  expect(screen.queryByText('100%')).toBeNull();
});

test('the words of a line can be looked up once its text is shown', async () => {
  const wordList = () => screen.getByRole('button', { name: 'Words on this screen' });
  await begin(/^Aloud/);
  await expectPlayed(opening, 1);
  expect(wordList()).toBeDisabled();
  await press('Show text');
  expect(wordList()).toBeEnabled();
  const [word] = splitWords(opening.uk);
  await act(async () => fireEvent.press(screen.getByText(word)));
  expect(await screen.findByLabelText('Meaning')).toHaveTextContent(new RegExp(word, 'i'));
});

test('a line whose clip is missing is shown instead, and the round goes on', async () => {
  device.player.broken = /mp3/;
  await begin(/^Aloud/);
  expect(await screen.findByText(opening.uk)).toBeOnTheScreen();
  await press("Can't speak now");
  await typeAll(route);
  expect(await screen.findByText('+5 XP')).toBeOnTheScreen();
});

test('aloud, lines are only heard, and a round pays unless every turn is skipped', async () => {
  await signInWith([...lessonsThrough(unitId), finishedAt('typing')]);
  await openTab('Course');
  await press(`Conversation: ${title}, done`);
  await expectChosen(/^Aloud/);
  await press('Start');
  await expectPlayed(opening, 1);
  expect(screen.queryByText(opening.uk)).toBeNull();
  await press('Show text');
  expect(screen.getByText(opening.uk)).toBeOnTheScreen();
  for (let turn = 0; turn < route.length; turn++) await press('Skip this turn');
  await press('Finish');
  await screen.findByText('Nothing was answered');

  await press('Try again');
  await press('Start');
  for (const { phrase, isChoice } of route) {
    if (isChoice) await hands.choose(phrase.en);
    await press('Hear the answer');
    await press('Continue');
  }
  await press('Finish');
  expect(await screen.findByText('+5 XP')).toBeOnTheScreen();
});

test('someone who cannot listen reads the lines, and nothing more is played', async () => {
  await begin(/^Aloud/);
  await press("Can't speak now");
  await press("Can't listen now");
  expect(await screen.findByText(opening.uk)).toBeOnTheScreen();
  device.player.played.length = 0;
  await typeAll(route);
  await screen.findByText('+5 XP');
  expect(device.player.played).toEqual([]);
});

test('after a restart offline, a round is on the same branch and has its sound', async () => {
  const [first, ...rest] = routeThrough(conversation, 'last');
  await begin(/^By typing/);
  await typeReply(hands, first.phrase.uk);
  await press('Continue');
  await waitFor(() => {
    const files = [...device.files.contents.keys()].join();
    expect(clipsIn(conversation).filter(key => !files.includes(key))).toEqual([]);
  });
  await device.settle();

  await restart(() => device.network.setOnline(false));
  device.player.played.length = 0;
  await open();
  expect(await screen.findByText(first.response.uk)).toBeOnTheScreen();
  await expectPlayed(first.response, 1);
  await typeAll(rest);
  expect(await screen.findByText(rest.at(-1).ending)).toBeOnTheScreen();
});

test('the last lesson of a unit opens its conversation and offers it, and the next unit does not wait', async () => {
  const last = lessonById(unit.lessonIds.at(-1));
  await signInWith(lessonsBefore(last.id));
  await openTab('Course');
  expect(await screen.findByLabelText(`Conversation: ${title}, locked`)).toBeDisabled();
  await press(`${last.title}, open`);
  await play(hands, last);
  await press('Have the conversation');
  await screen.findByText(conversation.situation);
  await press('Back');
  const next = course().lessons[course().lessons.indexOf(last) + 1];
  expect(await screen.findByLabelText(`${next.title}, open`)).toBeOnTheScreen();
});

test('in a role-play the learner takes either part, and other wording is never called wrong', async () => {
  const [scene] = scenesOf(lessonById(unit.lessonIds[0]));
  const part = scene.parts[1];
  const [first, ...rest] = rolePlayOf(scene, part).turns.map(({ options }) => options[0]);
  await signInWith(lessonsThrough(unitId));
  await open(scene.title);
  await hands.choose(new RegExp(`^${part}`));
  await hands.choose(/^By typing/);
  await press('Start');
  await expectPlayed(scene.lines[0], 1);

  await typeReply(hands, 'Вітаю');
  await screen.findByText(`${part} said it this way`);
  await press('Explain');
  await screen.findByText('Word by word');
  expect(screen.queryByText(/Not quite|went wrong|Correct answer/)).toBeNull();
  expect(screen.getAllByText(first.phrase.uk).length).toBeGreaterThan(0);
  await press('Close');
  await press('Continue');
  await typeAll(rest);
  await screen.findByText('+5 XP');

  await press('Again, with less help');
  await expectChosen(new RegExp(`^${part}`));
  await expectChosen(/^Aloud/);
  await hands.choose(new RegExp(`^${scene.parts[0]}`));
  await expectChosen(/^With tiles/);
});

test('in a role-play, "I don\'t know" shows the line and moves on', async () => {
  const [scene] = scenesOf(lessonById(unit.lessonIds[0]));
  const [part] = scene.parts;
  const [, ...rest] = rolePlayOf(scene, part).turns.map(({ options }) => options[0]);
  await signInWith(lessonsThrough(unitId));
  await open(scene.title);
  await hands.choose(new RegExp(`^${part}`));
  await hands.choose(/^By typing/);
  await press('Start');
  await press("I don't know");
  await screen.findByText(`What ${part} said`);
  await press('Close');
  await press('Continue');
  await typeAll(rest);
  expect(await screen.findByText('+5 XP')).toBeOnTheScreen();
});
