import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab, press, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { device } from '../support/native';

const edited = useEditedCourse();
usePhone(edited.settings);
beforeEach(() => Linking.openURL.mockReset());

const { guides, words, lessons } = course();
const guide = guides.find(({ links }) => links.length > 0);

async function openGuide(changes = {}) {
  edited.publish({ guides: [{ ...guide, ...changes }] });
  await signInWith();
  await openTab('Explore');
  await press(/^Reading/);
  await press(guide.title);
  await screen.findByText(`Source: ${guide.excerpt.source}`);
}

test('a glossed word opens, though its lesson is far ahead', async () => {
  const lastTaught = lessons.flatMap(({ wordIds }) => wordIds).at(-1);
  const word = words.find(({ id }) => id === lastTaught);
  await openGuide({ body: `Look up [${word.stressed}](word:${word.id}) here.` });
  fireEvent.press(screen.getByRole('link', { name: word.stressed }));
  expect(await screen.findByText(word.examples[0].en)).toBeOnTheScreen();
});

test('the excerpt speaks, and a link shows its note and says so if it will not open', async () => {
  const [link] = guide.links;
  await openGuide();
  await press(guide.excerpt.uk);
  await waitFor(() => expect(device.player.played.at(-1).url).toContain(guide.excerpt.audioKey));

  expect(screen.getAllByText(link.note)[0]).toBeOnTheScreen();
  Linking.openURL.mockRejectedValueOnce(new Error('No browser'));
  await press(link.title);
  expect(Linking.openURL).toHaveBeenCalledWith(link.url);
  expect(await screen.findByText(/The page did not open/)).toBeOnTheScreen();
});

test('only web links open, and markup stays text', async () => {
  await openGuide({ body: '[ring](tel:123) <b>bold</b> [read](https://books.example/a)' });
  expect(screen.getByText('ring <b>bold</b> read')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL.mock.calls).toEqual([['https://books.example/a']]);
});

test('a stress mark stays with a vowel that is bold, and lists count from their start', async () => {
  await openGuide({ body: '## A *small* heading\n\n3. вод**а**\u0301\n4. сік' });
  expect(screen.getByText('а\u0301')).toBeOnTheScreen();
  expect(screen.getByText('4.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'A small heading' })).toBeOnTheScreen();
});
