import { screen, waitFor } from '@testing-library/react-native';

import { expectSynced, hands, openTab, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { device } from '../support/native';
import { daysAgo } from '../support/records';
import { cardRecord, deckRecords, firstWords, savedRecord, wordOf } from '../support/words';
import { rate, startCards, stored, tick } from '../support/wordScreens';

usePhone();

const cat = wordOf('кіт');
const coffee = wordOf('кава');
const TWO_CARDS = [...deckRecords('some-deck', 'Mine', [coffee.id, cat.id]), cardRecord(cat.id)];

test('a screen reader finds the front, the back only after Flip, and every interval in words', async () => {
  await signInWith(TWO_CARDS);
  await startCards('Mine');
  expect(await screen.findByRole('button', { name: 'кіт' })).toBeOnTheScreen();
  expect(screen.queryByText('cat', { includeHiddenElements: true })).toBeNull();

  await press('Flip');
  expect(screen.getByText('cat')).toBeOnTheScreen();
  for (const name of ['Again, today', 'Hard, 5 days', 'Good, 10 days']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});

test('the due card leads, comes back after Again, and each finished round pays', async () => {
  await signInWith(TWO_CARDS);
  await startCards('Mine');
  await rate('Again');
  await screen.findByText(coffee.stressed);
  await rate('Hard');
  await screen.findByText(cat.stressed);
  await rate('Good');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(stored('card')).toContainEqual(
    expect.objectContaining({ wordId: cat.id, ease: 2.3, dueDate: daysAgo(-1) }),
  );

  await press('Another round');
  await rate('Good');
  await rate('Good');
  expect(await screen.findByText('+5 XP')).toBeOnTheScreen();
  expect(screen.getByText('10 of 20 XP today', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a rating that cannot be saved keeps its card; quitting keeps ratings and pays nothing', async () => {
  await signInWith(TWO_CARDS);
  await startCards('Mine');
  await screen.findByText('2 cards left');
  device.disk.fail('writes');
  await rate('Good');
  await screen.findByText(/would not save that/);
  device.disk.mend();
  await press('Good, 10 days');

  await screen.findByText('1 card left');
  await press('Quit');
  await press('Quit round');
  await screen.findByText('Your words');
  expect(stored('card')).toMatchObject([{ wordId: cat.id, intervalDays: 10 }]);
  expect(screen.getByText('0 of 20 XP today', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a unit deals the words reached so far, and later units are not offered', async () => {
  const [first, second] = course().units;
  await signInWith();
  await startCards(first.title);
  expect(await screen.findByText(`${firstWords().length} cards left`)).toBeOnTheScreen();
  await press('Quit');
  await screen.findByText('From a unit');
  expect(screen.queryByText(second.title)).toBeNull();
});

test('an empty source says how to fill it, and words that the pack has dropped do not count', async () => {
  await signInWith([savedRecord('gone-word'), ...deckRecords('some-deck', 'Mine')]);
  await startCards('Saved words');
  await screen.findByRole('button', { name: 'Browse words' });
  await press('Back');

  await press('Mine');
  await press('Add words');
  for (const word of firstWords().slice(0, 2)) await tick(word.stressed);
  await screen.findByText('2 words in “Mine”');
  await press('Done');
  expect(await screen.findByText('2 cards left')).toBeOnTheScreen();
});

test('five Goods on a new card in one day leave it due tomorrow, as the button says', async () => {
  await signInWith([savedRecord(cat.id)]);
  await startCards('Saved words');
  for (let round = 0; round < 5; round++) {
    await press('Flip');
    await press('Good, 1 day');
    await press('Another round');
  }
  expect(stored('card')).toMatchObject([{ intervalDays: 1, dueDate: daysAgo(-1) }]);
});

test('the buttons of a card that is not due say when it would come back', async () => {
  await signInWith([
    savedRecord(cat.id),
    cardRecord(cat.id, { intervalDays: 20, dueDate: daysAgo(-14) }),
  ]);
  await startCards('Saved words');
  await press('Flip');
  expect(screen.getByRole('button', { name: 'Hard, 14 days' })).toBeEnabled();
  await press('Good, 15 days');
  await screen.findByText('Round complete');
  expect(stored('card')).toMatchObject([{ dueDate: daysAgo(-15) }]);
});

test('Undo on the summary brings the last card back as it was, and the round pays once', async () => {
  await signInWith([savedRecord(cat.id), cardRecord(cat.id, { intervalDays: 8 })]);
  await startCards('Saved words');
  await rate('Good');
  await screen.findByText('Round complete');
  await press('Undo last rating');

  await screen.findByText('1 card left');
  expect(stored('card')).toMatchObject([{ intervalDays: 8, ease: 2.5, dueDate: daysAgo(0) }]);
  await press('Flip');
  await press('Hard, 10 days');
  await screen.findByText('Round complete');
  expect(screen.getByText('5 of 20 XP today', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an Undo that cannot be saved changes nothing, and one that can leaves a new word unrated', async () => {
  const { userId } = await signInWith([savedRecord(cat.id)]);
  await startCards('Saved words');
  expect(await screen.findByRole('button', { name: 'Undo last rating' })).toBeDisabled();
  await rate('Again');
  await screen.findByRole('button', { name: 'Flip' });
  device.disk.fail('writes');
  await press('Undo last rating');
  await screen.findByText(/would not save that/);
  expect(stored('card')).toMatchObject([{ ease: 2.3 }]);

  device.disk.mend();
  await press('Undo last rating');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Undo last rating' })).toBeDisabled(),
  );
  await press('Quit');
  expect((await screen.findAllByText('1 word')).length).toBeGreaterThan(0);
  expect(screen.queryByText(/1 due/)).toBeNull();
  await expectSynced(userId);
  expect(stored('card')).toMatchObject([{ wordId: cat.id, unrated: true }]);
});

test('from English, the word is neither shown nor spoken before Flip, also after a restart', async () => {
  await signInWith([savedRecord(cat.id), cardRecord(cat.id)]);
  await openTab('Practice');
  await press('Flashcards');
  await press('Direction: Ukrainian to English');
  await hands.choose(/^English to Ukrainian/);
  await screen.findByRole('button', { name: 'Direction: English to Ukrainian' });
  await restart();

  await startCards('Saved words');
  await screen.findByText('cat');
  expect(screen.queryByText(/кіт|kit/, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByRole('button', { name: /^Play/ })).toBeNull();
  expect(device.player.played).toEqual([]);

  await press('Flip');
  expect(screen.getByText('кіт')).toBeOnTheScreen();
  await waitFor(() => expect(device.player.played.at(-1).url).toContain(cat.audioKey));
  await press('Good, 10 days');
  await screen.findByText('Round complete');
  expect(stored('card')).toMatchObject([{ wordId: cat.id, intervalDays: 10 }]);
});
