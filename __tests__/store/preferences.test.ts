import { profileChanged, signedIn, signedOut } from '../../src/store/account/slice';
import { createStore } from '../../src/store/createStore';
import { saveChange } from '../../src/store/saveChange';
import { settingsChanged } from '../../src/store/settings';
import { device } from '../support/native';

/** Stores over one disk that hear nothing from each other, as when a browser has frozen a tab. */
async function openTab() {
  const store = createStore();
  await device.settle();
  return { state: store.getState, save: change => store.dispatch(saveChange(change)) };
}

let first, second;
beforeEach(async () => {
  device.reset();
  first = await openTab();
  await first.save(signedIn({ userId: 'olena', profile: null, arrival: 'new' }));
  second = await openTab();
});

test("two tabs keep each other's changes", async () => {
  await Promise.all([
    first.save(settingsChanged({ autoplay: false })),
    second.save(settingsChanged({ transliteration: 'off' })),
    first.save(profileChanged({ goal: 'travel' })),
    second.save(profileChanged({ dailyGoalXp: 50 })),
  ]);
  expect((await openTab()).state()).toMatchObject({
    settings: { autoplay: false, transliteration: 'off' },
    account: { unsent: { goal: 'travel', dailyGoalXp: 50 } },
  });
});

test('a tab that missed a sign-out cannot bring the learner back', async () => {
  await first.save(signedOut());
  await second.save(profileChanged({ dailyGoalXp: 50 }));
  for (const tab of [second, await openTab()]) {
    expect(tab.state().account).toMatchObject({ userId: null, erasing: 'olena' });
    expect(tab.state().account.unsent).toEqual({});
  }
});

test('a write that fails is reported, and made up for by the next', async () => {
  device.disk.fail('writes');
  await expect(first.save(settingsChanged({ autoplay: false }))).rejects.toThrow('could not save');
  device.disk.mend();
  await first.save(profileChanged({ goal: 'travel' }));
  expect((await openTab()).state().settings.autoplay).toBe(false);
});

test('what a newer app in another tab has stored is not overwritten', async () => {
  const stored = device.disk.entries('preferences').set('persist:root', '{"format":2}');
  await expect(first.save(settingsChanged({ autoplay: false }))).rejects.toThrow('could not save');
  expect(stored.get('persist:root')).toBe('{"format":2}');
});

test('a field or a slice that an older app did not store takes its default', async () => {
  const slices = { account: { onboarded: true, userId: 'olena' }, settings: { autoplay: false } };
  device.disk.entries('preferences').set('persist:root', JSON.stringify({ format: 1, slices }));
  expect((await openTab()).state()).toMatchObject({
    account: { userId: 'olena', unsent: {} },
    settings: { autoplay: false, transliteration: 'auto' },
    reminders: { on: false },
  });
});
