/** Plays on react-native-nitro-sound's player, which takes the audio from none of our other sounds. */

import BlobUtil from 'react-native-blob-util';
import { createSound } from 'react-native-nitro-sound';

import { SAMPLE_RATE, samplesOf, type Chime } from '../chime/chimes';
import { toWav } from '../chime/wav';
import type { Chimes } from './types';

const written = new Set<string>();
let player: ReturnType<typeof createSound> | undefined;

async function fileOf(chime: Chime): Promise<string> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/chime-${chime}.wav`;
  // The system may empty the cache folder at any time.
  if (!written.has(path) || !(await BlobUtil.fs.exists(path))) {
    await BlobUtil.fs.writeFile(path, toWav(samplesOf(chime), SAMPLE_RATE), 'ascii');
    written.add(path);
  }
  return path;
}

export const chimes: Chimes = {
  async play(chime) {
    try {
      await (player ??= createSound()).startPlayer(await fileOf(chime));
    } catch {
      // The verdict is on the screen all the same.
    }
  },
};
