import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';

import { publicApi } from '../../src/utils/api/publicApi';
import { openTab, press, signInWith, usePhone } from '../support/app';
import { useEditedCourse } from '../support/editedCourse';
import { device } from '../support/native';
import { notes } from '../support/seasons';
import { startFakeEuropeana } from '../support/serverFakes';

const SHIRT = {
  id: '/1/shirt',
  title: ['A <b>linen</b> **shirt**'],
  dcCreator: ['Hanna [Sobachko](word:kit)'],
  dataProvider: ['Museum of Stitches'],
  rights: ['http://creativecommons.org/licenses/by-sa/4.0/'],
  edmPreview: ['https://pictures.example/shirt'],
  edmIsShownAt: ['https://museum.example/shirt'],
};

let europeana, getSize, heritage;
beforeAll(async () => void (europeana = await startFakeEuropeana({ items: [SHIRT] })));
afterAll(() => europeana.close());
beforeEach(() => {
  getSize = jest.spyOn(Image, 'getSize').mockImplementation((_url, loaded) => loaded(400, 300));
  heritage = jest.spyOn(publicApi, 'heritage');
});
afterEach(() => [getSize, heritage].forEach(spy => spy.mockRestore()));

const edited = useEditedCourse();
usePhone(() => ({ ...edited.settings(), ...europeana.env }));

const [note] = notes();

async function openFeed(profile) {
  await signInWith([], profile);
  await openTab('Explore');
  await press(/^Culture/);
}

/** Each test searches for something new, since the server remembers what it has found. */
async function openNote(beforeOpening = () => undefined) {
  const heritageQuery = expect.getState().currentTestName;
  edited.publish({ culture: notes().with(0, { ...note, heritageQuery }) });
  await openFeed();
  act(beforeOpening);
  await press(note.title);
  await screen.findByText(note.phrases[0].en);
}

async function expectNoPicture() {
  await act(() => Promise.allSettled(heritage.mock.results.map(({ value }) => value)));
  expect(screen.queryByText('From the collections')).toBeNull();
  expect(screen.getByText(note.phrases[0].uk)).toBeOnTheScreen();
}

test.each(['family', 'travel'])('the feed puts the notes for %s first', async goal => {
  await openFeed({ goal });
  await screen.findByText(note.title);
  const shown = () =>
    screen
      .getAllByRole('button')
      .flatMap(row => notes().filter(({ title }) => within(row).queryByText(title)));
  await waitFor(() => expect(shown()).toHaveLength(notes().length));
  const serves = shown().map(({ goals }) => goals.includes(goal));
  expect(serves.lastIndexOf(true) + 1).toBe(serves.indexOf(false));
});

test('a note speaks its phrases, and credits its picture in plain text', async () => {
  await openNote();
  await press(note.phrases[0].uk);
  await waitFor(() => expect(device.player.played.at(-1).url).toContain(note.phrases[0].audioKey));

  const picture = await screen.findByLabelText(SHIRT.title[0]);
  expect(picture.props.source).toEqual({ uri: SHIRT.edmPreview[0] });
  expect(screen.getByText(SHIRT.title[0])).toBeOnTheScreen();
  expect(
    screen.getByText(`${SHIRT.dcCreator[0]} · Museum of Stitches, via Europeana`),
  ).toBeOnTheScreen();
  await press('CC BY-SA 4.0');
  await press('Source');
  expect(Linking.openURL.mock.calls).toEqual([SHIRT.rights, SHIRT.edmIsShownAt]);

  fireEvent(picture, 'error');
  await expectNoPicture();
});

test.each([
  ['finds nothing', { body: { success: true, items: [] } }],
  ['is over its limit', { status: 429, body: { success: false } }],
])('a note has no picture when Europeana %s', async (_case, reply) => {
  europeana.script.push(reply);
  await openNote();
  await expectNoPicture();
  expect(europeana.script).toEqual([]);
});

test('a picture that will not load leaves no gap and no credit', async () => {
  getSize.mockImplementation((_url, _loaded, failed) => failed(new Error('Not found')));
  await openNote();
  await expectNoPicture();
  expect(getSize).toHaveBeenCalled();
});

test('offline a note is read without its picture, which comes with the connection', async () => {
  await openNote(() => device.network.setOnline(false));
  await expectNoPicture();
  act(() => device.network.setOnline(true));
  expect(await screen.findByLabelText(SHIRT.title[0])).toBeOnTheScreen();
});
