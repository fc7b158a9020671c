import { disk } from './disk';
import { files } from './files';
import { keychain } from './keychain';
import { network } from './network';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { player } from './player';
import { system } from './system';

const parts = { disk, files, keychain, network, notifications, passkeys, player, system };

/** The phone that the app runs on under Jest. It outlives the app, so mounting again is a restart. */
export const device = {
  ...parts,
  /** Makes it a new iPhone, online, with nothing stored. */
  reset: () => Object.values(parts).forEach(part => part.reset()),
};
