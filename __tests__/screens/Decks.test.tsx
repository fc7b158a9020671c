import { screen, waitFor } from '@testing-library/react-native';

import { openTab, press, signInWith, usePhone } from '../support/app';
import { cardRecord, deckRecords, firstWords } from '../support/words';
import { fill, openWord, stored, tick } from '../support/wordScreens';

usePhone();

const [word, other] = firstWords();

test('a bad name shows its error and makes nothing; any other is kept as typed', async () => {
  await signInWith(deckRecords('food-deck', 'Їжа'));
  await openTab('Practice');
  await press('New deck');
  for (const [name, error] of [
    ['  ', /Give the deck a name/],
    ['x'.repeat(41), /too long/],
    ['їЖА', /already have/],
  ]) {
    await fill('Deck name', name);
    await press('Create deck');
    expect(await screen.findByText(error)).toBeOnTheScreen();
    expect(screen.getByLabelText('Deck name')).toHaveDisplayValue(name, {
      normalizer: text => text,
    });
  }
  expect(stored('deck')).toHaveLength(1);

  const name = `<b>"a"</b>  ${'👨‍👩‍👧‍👦'.repeat(28)}`;
  await fill('Deck name', name);
  await press('Create deck');
  await screen.findByText('This deck is empty');
  expect(stored('deck')).toContainEqual(expect.objectContaining({ name }));
});

test('a deck is renamed, loses a word, and is deleted only after a question, keeping its cards', async () => {
  await signInWith([...deckRecords('some-deck', 'Mine', [word.id, other.id]), cardRecord(word.id)]);
  await openTab('Practice');
  await press('Mine');
  await press(`Remove ${other.lemma}`);
  await waitFor(() => expect(screen.queryByText(other.stressed)).toBeNull());

  await press('Rename deck');
  await fill('Deck name', 'MINE');
  await press('Save name');
  await screen.findByRole('heading', { name: 'MINE' });

  await press('Delete deck');
  await press('Keep deck');
  await press('Delete deck');
  await screen.findByText('Delete this deck?');
  expect(stored('deck')).toMatchObject([{ deleted: false }]);
  await press('Delete deck');
  await screen.findByText('Your decks');
  expect(screen.queryByText('MINE')).toBeNull();
  expect(stored('card')).toMatchObject([{ wordId: word.id, intervalDays: 4 }]);
});

test('Word Detail starts a deck, and ticks its word into one of two that share a name', async () => {
  await signInWith([
    ...deckRecords('phone-deck', 'Family'),
    ...deckRecords('tablet-deck', 'Family'),
  ]);
  await openWord(word);
  await press('Add to deck');
  await tick('Family (2)');
  await screen.findByRole('checkbox', { name: 'Family (2)', checked: true });
  expect(stored('deckWord')).toMatchObject([{ deckId: 'tablet-deck', wordId: word.id }]);

  await press('New deck');
  await fill('Deck name', 'Nouns');
  await press('Create deck');
  expect(await screen.findByRole('checkbox', { name: 'Nouns' })).toBeChecked();
});
