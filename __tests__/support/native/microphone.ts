import { Platform } from 'react-native';

import { files } from './files';
import { player } from './player';
import { startPlayer } from './signals';
import { system } from './system';

const TICK_MS = 60;

const newInstall = () => ({
  /** What the learner says to the system's prompt. */
  answer: 'allow' as 'allow' | 'deny',
  /** Undefined until asked. A test sets it to play a visit to the system's settings. */
  allowed: undefined as boolean | undefined,
  /** How many prompts the learner has seen. */
  prompts: 0,
  /** Another app or a call has it. */
  busy: false,
  /** False while the recorder has had no sound yet. Android then fails to stop. */
  hasSound: true,
  /** The file that is being recorded. */
  path: undefined as string | undefined,
  /** How often the recorder started or stopped while the player had a track. iOS breaks one of them. */
  clashes: 0,
});

let ticking: ReturnType<typeof setInterval> | undefined;

/** A prompt covers the app, which Android reports as going to the background. */
function prompt() {
  if (microphone.allowed !== undefined) return;
  microphone.prompts++;
  system.setAppState(Platform.OS === 'android' ? 'background' : 'inactive');
  microphone.allowed = microphone.answer === 'allow';
  system.setAppState('active');
}

export function requestMicrophoneOnAndroid() {
  prompt();
  return microphone.allowed ? 'granted' : 'denied';
}

/** The library answers from another thread, some time after the call. */
async function onAnotherThread() {
  for (let turn = 0; turn < 50; turn++) await undefined;
  if (player.track) microphone.clashes++;
}

/** The native half of react-native-nitro-sound. Its JavaScript half runs as it is. */
function createSound() {
  let onTick: (() => void) | undefined;
  return {
    startPlayer,
    addRecordBackListener: (listener: () => void) => void (onTick = listener),
    removeRecordBackListener: () => void (onTick = undefined),
    async startRecorder(path: string) {
      await onAnotherThread();
      if (Platform.OS === 'ios') prompt();
      if (!microphone.allowed) {
        throw new Error(
          Platform.OS === 'ios'
            ? 'Recording permission denied. Please enable microphone access in Settings.'
            : 'setAudioSource failed.',
        );
      }
      // Both platforms make the file before they learn that the microphone is busy.
      files.contents.set(path, Buffer.alloc(0));
      if (microphone.busy || microphone.path) throw new Error('start failed.');
      microphone.path = path;
      ticking = setInterval(() => onTick?.(), TICK_MS);
      return `file://${path}`;
    },
    async stopRecorder() {
      await onAnotherThread();
      const { path, hasSound } = microphone;
      if (!path) return 'recorder already stopped';
      clearInterval(ticking);
      microphone.path = undefined;
      if (!hasSound && Platform.OS === 'android') throw new Error('stop failed.');
      files.contents.set(path, Buffer.from('a voice'));
      return `file://${path}`;
    },
  };
}

export const nitroModules = { NitroModules: { createHybridObject: createSound } };

export const microphone = {
  ...newInstall(),
  /** The paths of the recordings that are on the device. */
  recordings: () => [...files.contents.keys()].filter(path => path.endsWith('.m4a')),
  /** A call on iOS. The library stops reporting progress, and says nothing else. */
  interrupt: () => clearInterval(ticking),
  reset() {
    clearInterval(ticking);
    Object.assign(microphone, newInstall());
  },
};
