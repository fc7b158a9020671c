import BlobUtil from 'react-native-blob-util';

import type { ClipFiles } from './types';

const { fs } = BlobUtil;

/** Not the cache folder, which the system may empty just before a journey. */
const folder = () => `${fs.dirs.DocumentDir}/clips`;
const pathOf = (audioKey: string) => `${folder()}/${audioKey}`;

export const clipFiles: ClipFiles = {
  async find(audioKey) {
    return (await fs.exists(pathOf(audioKey))) ? `file://${pathOf(audioKey)}` : undefined;
  },
  async fetch(audioKey, url) {
    if (await fs.exists(pathOf(audioKey))) return;
    // Only a whole download gets the clip's name.
    const partial = `${pathOf(audioKey)}.part`;
    const response = await BlobUtil.config({ path: partial, timeout: 15_000 }).fetch('GET', url);
    const { status } = response.info();
    if (status !== 200) {
      await fs.unlink(partial);
      throw new Error(`The clip ${audioKey} came back with status ${status}.`);
    }
    await fs.mv(partial, pathOf(audioKey));
  },
  async clear() {
    if (await fs.exists(folder())) await fs.unlink(folder());
  },
};
