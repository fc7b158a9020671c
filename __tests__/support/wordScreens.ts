import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, press } from './app';
import { device } from './native';

export const fill = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

export const tick = async name => {
  const box = await screen.findByRole('checkbox', { name });
  await act(async () => fireEvent.press(box));
};

export async function openWord(word) {
  await openTab('Words');
  await fill('Search words', word.lemma);
  await press(word.stressed);
  await screen.findByText('In the course');
}

export async function startCards(source) {
  await openTab('Practice');
  await press('Flashcards');
  await screen.findByText('Your words');
  await press(source);
}

export async function rate(rating) {
  await press('Flip');
  await press(new RegExp(`^${rating}, `));
}

/** The records of one kind that are on the phone's disk. */
export const stored = kind =>
  [...device.disk.entries('progress')]
    .filter(([key]) => key.includes('/edits/'))
    .flatMap(([, text]) => JSON.parse(text).map(entry => entry.record))
    .filter(record => record.kind === kind);
