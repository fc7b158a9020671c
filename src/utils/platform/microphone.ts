/** Everything that knows react-native-nitro-sound's recorder. Its player plays only the chimes. */

import { nanoid } from 'nanoid/non-secure';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createSound, type AudioSet } from 'react-native-nitro-sound';

import type { Microphone } from './types';

/** Mono AAC at 44.1 kHz. */
const QUALITY: AudioSet = { AudioQuality: 'medium' };

/** iOS asks by itself, and this text is all that tells its refusal from other failures. */
const IOS_REFUSAL = 'permission denied';

/** The recorder reports progress every 60 ms. When a call takes it on iOS, it only stops reporting. */
const LOST_AFTER_MS = 1500;

const PREFIX = 'take-';

const { fs } = BlobUtil;

/** Neither platform backs the cache folder up. */
const pathOf = (name: string) => `${fs.dirs.CacheDir}/${name}`;

/** A file that cannot be removed now is removed at the next launch. */
const remove = (path: string) => fs.unlink(path).catch(() => undefined);

async function isRefusedOnAndroid(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  return answer !== PermissionsAndroid.RESULTS.GRANTED;
}

export const microphone: Microphone = {
  async start(onLost) {
    if (await isRefusedOnAndroid()) return 'refused';
    const path = pathOf(`${PREFIX}${nanoid()}.m4a`);
    const recorder = createSound();
    try {
      await recorder.startRecorder(path, QUALITY);
    } catch (error) {
      await remove(path);
      if (String(error).includes(IOS_REFUSAL)) return 'refused';
      throw error;
    }

    let watchdog: ReturnType<typeof setTimeout> | undefined;
    recorder.addRecordBackListener(() => {
      clearTimeout(watchdog);
      watchdog = setTimeout(onLost, LOST_AFTER_MS);
    });

    return {
      async stop() {
        recorder.removeRecordBackListener();
        clearTimeout(watchdog);
        try {
          return { url: await recorder.stopRecorder(), erase: () => remove(path) };
        } catch {
          // Android fails when it is stopped before any sound has arrived.
          await remove(path);
          return undefined;
        }
      },
    };
  },

  async eraseLeftovers() {
    const names = await fs.ls(fs.dirs.CacheDir);
    await Promise.all(
      names
        .filter(name => name.startsWith(PREFIX))
        .map(pathOf)
        .map(remove),
    );
  },

  openSettings: () => Linking.openSettings(),
};
