import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { tabs } from './tabs';
import type { ClipFiles } from './types';

const TIMEOUT_MS = 30_000;
const REMOVED_AT_ONCE = 50;

const { fs } = BlobUtil;

/** Not the cache folder, which the system may empty just before a journey. */
const folder = () => `${fs.dirs.DocumentDir}/clips`;
const pathOf = (audioKey: string) => `${folder()}/${audioKey}`;

const PARTIAL = '.part';

async function downloadTo(path: string, url: string): Promise<number> {
  const task = BlobUtil.config({ path }).fetch('GET', url);
  // On Android the library's own timeout covers only connecting, so a stalled download never ends.
  const timer = setTimeout(() => void task.cancel(), TIMEOUT_MS);
  try {
    return (await task).info().status;
  } finally {
    clearTimeout(timer);
  }
}

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

const listFolder = async () => ((await fs.exists(folder())) ? fs.ls(folder()) : []);

export const clipFiles: ClipFiles = {
  async find(audioKey) {
    return (await fs.exists(pathOf(audioKey))) ? `file://${pathOf(audioKey)}` : undefined;
  },
  async list() {
    return (await listFolder()).filter(name => !name.endsWith(PARTIAL));
  },
  download: (audioKey, url) =>
    tabs.exclusive(`clip/${audioKey}`, async () => {
      // Only a whole download gets the clip's name.
      const partial = pathOf(audioKey) + PARTIAL;
      try {
        const status = await downloadTo(partial, url);
        if (status !== 200) return status;
        // Apple asks that what can be downloaded again stay out of iCloud.
        if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder());
        // iOS does not move a file onto another.
        await removePath(pathOf(audioKey));
        await fs.mv(partial, pathOf(audioKey));
        return status;
      } finally {
        await removePath(partial);
      }
    }),
  remove: audioKey => removePath(pathOf(audioKey)),
  async removeAllBut(audioKeys) {
    const names = (await listFolder()).filter(name => !audioKeys.has(name));
    while (names.length > 0) {
      await Promise.all(names.splice(-REMOVED_AT_ONCE).map(name => removePath(pathOf(name))));
    }
  },
  async freeBytes() {
    // iOS gives a number, and Android a string under another name.
    const { free, internal_free } = await fs.df();
    return free ?? (internal_free === undefined ? undefined : Number(internal_free));
  },
};
