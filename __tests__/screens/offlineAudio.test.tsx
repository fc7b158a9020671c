import { screen, waitFor } from '@testing-library/react-native';

import { clipsIn } from '../../src/utils/course/clips';
import { urgentClipsOf } from '../../src/utils/phrasebook/entries';
import { launch, press, restart, signInWith, usePhone } from '../support/app';
import { course } from '../support/course';
import { useEditedCourse } from '../support/editedCourse';
import { device } from '../support/native';
import { failCalls, holdReplies, returnToApp, setOnline } from '../support/settings';

const edited = useEditedCourse();
usePhone(edited.settings);

const { lessons, phrasebook } = course();
const URGENT = urgentClipsOf(phrasebook).slice(0, 5);
const SHARED = new Set(clipsIn([lessons.slice(0, -3), phrasebook, course().words]));
/** No new learner needs these. */
const LATE = clipsIn(lessons.slice(-3))
  .filter(key => !SHARED.has(key))
  .slice(0, 30);
const [SPARE, ...FAR] = LATE;
const [COMMON] = clipsIn(lessons[0]);
const ALL = [...URGENT, COMMON, ...FAR];

/** The real course, with one clip standing in for most others. */
const small = JSON.stringify({ ...course(), audio: { bytes: 40e6 } }).replace(
  /[a-f0-9]{16}\.mp3/g,
  key => (ALL.includes(key) ? key : COMMON),
);
const publishWithSpareFor = key => edited.publish(JSON.parse(small.replaceAll(key, SPARE)));
beforeEach(() => edited.publish(JSON.parse(small)));

const storedPack = () => device.disk.entries('course').get('current');
const clips = () => [...device.files.contents.keys()].map(path => path.split('/').at(-1)).sort();
const expectClips = keys => waitFor(() => expect(clips()).toEqual([...keys].sort()));
const downloads = () => device.network.calls.filter(call => call.includes('/media/'));

async function startDownload() {
  await signInWith();
  await expectClips([...URGENT, COMMON]);
  await press('Settings');
  await screen.findByText(/^About \d+ MB/);
  await press('Download all audio');
}

async function downloadAll() {
  await startDownload();
  await screen.findByText('All audio is downloaded');
}

describe("the urgent phrases' audio", () => {
  test('comes with the course, before anyone has signed in', async () => {
    launch();
    await expectClips([...URGENT, COMMON]);
    expect(downloads()[0]).toContain(URGENT[0]);
  });

  test('is replaced before an update is taken in', async () => {
    await signInWith();
    await expectClips([...URGENT, COMMON]);
    const before = storedPack();
    failCalls(new RegExp(SPARE), 503);
    publishWithSpareFor(URGENT[0]);
    await returnToApp();
    await screen.findByText(/update has not finished/);
    expect(storedPack()).toBe(before);

    device.network.intercept(undefined);
    await returnToApp();
    await expectClips([...URGENT.slice(1), SPARE, COMMON]);
  });

  test('is all that signing out leaves, and the next learner is not given the rest', async () => {
    await downloadAll();
    device.network.calls = [];
    await press('Sign out');
    await screen.findByText('I already have an account');
    await expectClips([...URGENT, COMMON]);
    expect(downloads()).toEqual([]);
    expect(device.disk.entries('preferences').get('persist:root')).toContain('"allAudio":false');
  });
});

describe('Download all audio', () => {
  test('stores every clip, and can give the space back', async () => {
    await downloadAll();
    await expectClips(ALL);
    await press(/^All audio is downloaded/);
    await press('Remove');
    await screen.findByText('Download all audio');
    await expectClips([...URGENT, COMMON]);
  });

  test('shows its progress, stops when asked, and goes on without fetching a clip twice', async () => {
    const release = holdReplies(new RegExp(FAR.slice(10).join('|')));
    await startDownload();
    await screen.findByText(/^[3-6]\d% done, about \d+ MB to go/);
    await press('Stop downloading');
    release();
    await screen.findByText('Download all audio');
    await waitFor(() => expect(clips().length).toBe(downloads().length));
    expect(clips().length).toBeLessThan(ALL.length);

    await press(/^Download all audio/);
    await expectClips(ALL);
    expect(downloads()).toHaveLength(ALL.length);
  });

  test('goes on by itself after a failure, a lost connection and a restart', async () => {
    failCalls(new RegExp(FAR.slice(10).join('|')), 503);
    await startDownload();
    await screen.findByText(/The download was cut off/);
    await setOnline(false);
    await screen.findByText(/will go on when you reconnect/);
    await restart(() => device.network.intercept(undefined));
    await setOnline(true);
    await expectClips(ALL);
  });

  test('does not fill a disk that has no room, and goes on once it has', async () => {
    device.files.capacity = 60e6;
    await startDownload();
    await screen.findByText(/no room for the rest/);
    await expectClips([...URGENT, COMMON]);

    device.files.capacity = 200e6;
    await returnToApp();
    expect(await screen.findByText('All audio is downloaded')).toBeOnTheScreen();
  });

  test('is never incomplete during an update', async () => {
    await downloadAll();
    const before = storedPack();
    const release = holdReplies(new RegExp(SPARE));
    publishWithSpareFor(FAR[0]);
    await returnToApp();
    await waitFor(() => expect(downloads().at(-1)).toContain(SPARE));
    expect(storedPack()).toBe(before);

    release();
    await expectClips(ALL.map(key => (key === FAR[0] ? SPARE : key)));
    expect(await screen.findByText('All audio is downloaded')).toBeOnTheScreen();
  });

  test('is kept, and not fetched all over again, by Re-download content', async () => {
    await downloadAll();
    device.network.calls = [];
    await press(/^Re-download content/);
    await screen.findByText(/The course is up to date/);
    await expectClips(ALL);
    expect(downloads()).toHaveLength(URGENT.length + 1);
  });
});
