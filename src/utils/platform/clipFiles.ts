import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { tabs } from './tabs';
import type { ClipFiles } from './types';

const TIMEOUT_MS = 30_000;

const { fs } = BlobUtil;

/** Not the cache folder, which the system may empty just before a journey. */
const folder = () => `${fs.dirs.DocumentDir}/clips`;
const pathOf = (audioKey: string) => `${folder()}/${audioKey}`;

async function download(url: string, path: string): Promise<void> {
  const task = BlobUtil.config({ path }).fetch('GET', url);
  // On Android the library's own timeout covers only connecting, so a stalled download never ends.
  const timer = setTimeout(() => void task.cancel(), TIMEOUT_MS);
  try {
    const { status } = (await task).info();
    if (status !== 200) throw new Error(`${url} came back with status ${status}.`);
  } catch (failure) {
    await fs.unlink(path).catch(() => undefined);
    throw failure;
  } finally {
    clearTimeout(timer);
  }
}

export const clipFiles: ClipFiles = {
  async find(audioKey) {
    return (await fs.exists(pathOf(audioKey))) ? `file://${pathOf(audioKey)}` : undefined;
  },
  fetch: (audioKey, url) =>
    tabs.exclusive(`clip/${audioKey}`, async () => {
      if (await fs.exists(pathOf(audioKey))) return;
      // Only a whole download gets the clip's name.
      const partial = `${pathOf(audioKey)}.part`;
      await download(url, partial);
      // Apple asks that what can be downloaded again stay out of iCloud.
      if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder());
      await fs.mv(partial, pathOf(audioKey));
    }),
  async clear() {
    if (await fs.exists(folder())) await fs.unlink(folder());
  },
};
