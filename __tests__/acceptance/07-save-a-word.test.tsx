import { screen } from '@testing-library/react-native';

import { press, restart, signInWith, usePhone } from '../support/app';
import { device } from '../support/native';
import { firstWords } from '../support/words';
import { openWord, startCards } from '../support/wordScreens';

usePhone();

test('a saved word is in the saved-words flashcards, before and after a restart', async () => {
  const [word] = firstWords();
  async function expectAsOnlyCard() {
    await startCards('Saved words');
    expect(await screen.findByText('1 card left')).toBeOnTheScreen();
    expect(screen.getByText(word.stressed)).toBeOnTheScreen();
  }

  await signInWith();
  device.network.setOnline(false);
  await openWord(word);
  await press('Save');
  await screen.findByText('Saved');
  await press('Back');
  await expectAsOnlyCard();

  await restart();
  await expectAsOnlyCard();
});
