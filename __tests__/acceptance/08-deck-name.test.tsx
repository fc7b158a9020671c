import { screen } from '@testing-library/react-native';

import { openTab, press, restart, signInWith, usePhone } from '../support/app';
import { deckRecords, firstWords } from '../support/words';
import { fill, stored, tick } from '../support/wordScreens';

usePhone();

test("a deck of five words cannot take another deck's name", async () => {
  await signInWith(deckRecords('travel-deck', 'Travel'));
  await openTab('Practice');
  await press('New deck');
  await fill('Deck name', 'Family');
  await press('Create deck');

  await press('Add words');
  for (const word of firstWords().slice(0, 5)) await tick(word.stressed);
  await screen.findByText('5 words in “Family”');
  await press('Done');

  await press('Rename deck');
  await fill('Deck name', ' travel ');
  await press('Save name');
  expect(await screen.findByRole('alert')).toHaveTextContent(/already have a deck called “Travel”/);
  expect(
    stored('deck')
      .map(deck => deck.name)
      .sort(),
  ).toEqual(['Family', 'Travel']);

  await restart();
  await openTab('Practice');
  expect(await screen.findByRole('button', { name: 'Family' })).toHaveTextContent(/5 words/);
});
