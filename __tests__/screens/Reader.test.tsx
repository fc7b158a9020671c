import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, press, signInWith, usePhone } from '../support/app';
import { wordOf } from '../support/words';
import { fill, startCards, stored } from '../support/wordScreens';

usePhone();

async function paste(text) {
  await signInWith();
  await openTab('Words');
  await press('Read a message');
  await fill('Ukrainian text', text);
}

async function tap(word) {
  const span = await screen.findByText(word);
  await act(async () => fireEvent.press(span));
}

test('a word that is not reached is read, saved, and then dealt as a flashcard', async () => {
  const ticket = wordOf('квиток');
  await paste('Я вже маю квитки і бурштин!');
  await press('Read it');
  await screen.findByText(/knows 5 of 6 words/);
  expect(screen.getByText('бурштин')).toHaveStyle({ textDecorationLine: 'underline' });

  await tap('квитки́');
  await screen.findByText(/^From квито́к: .*plural/);
  await press('Save');
  await screen.findByText('Saved');
  expect(stored('savedWord')).toMatchObject([{ wordId: ticket.id, saved: true }]);

  await press('Back');
  await startCards('Saved words');
  expect((await screen.findAllByText(ticket.stressed))[0]).toBeOnTheScreen();
});

test('a spelling that is two words has no stress, and offers to save each', async () => {
  await paste('плачу');
  await press('Read it');
  await tap('плачу');
  expect(await screen.findAllByRole('button', { name: 'Save' })).toHaveLength(2);
});

test('a text that is too long is kept whole, and is refused until it is shortened', async () => {
  const text = 'кава '.repeat(1001);
  await paste(text);
  expect(screen.getByLabelText('Ukrainian text')).toHaveProp('value', text);
  expect(screen.getByRole('alert')).toHaveTextContent(/more than 5,000 characters/);
  expect(screen.getByRole('button', { name: 'Read it' })).toBeDisabled();

  await fill('Ukrainian text', text.slice(5));
  await press('Read it');
  await screen.findByText(/knows 1000 of 1000 words/);
});

test.each([
  ['Привет, как дела?', /looks like Russian/],
  ['Hello there 😊', /no Ukrainian here/],
])('"%s" is explained, and can be edited', async (text, notice) => {
  await paste(text);
  await press('Read it');
  await screen.findByText(notice);
  await press('Edit the text');
  expect(screen.getByLabelText('Ukrainian text')).toHaveProp('value', text);
});
