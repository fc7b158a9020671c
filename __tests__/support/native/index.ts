import { disk } from './disk';
import { files } from './files';
import { keychain } from './keychain';
import { microphone } from './microphone';
import { network } from './network';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { player } from './player';
import { signals } from './signals';
import { system } from './system';

export const PHONES = ['ios', 'android'] as const;

const parts = {
  disk,
  files,
  keychain,
  microphone,
  network,
  notifications,
  passkeys,
  player,
  signals,
  system,
};

/** The phone that the app runs on under Jest. It outlives the app, so mounting again is a restart. */
export const device = {
  ...parts,
  /** Makes it a new phone, online, with nothing stored. */
  reset(os: (typeof PHONES)[number] = 'ios') {
    Object.values(parts).forEach(part => part.reset());
    system.become(os);
  },
  /** Waits for the native calls and events that are under way. */
  settle: () => new Promise(resolve => setImmediate(resolve)),
};
