import { passkeys } from '../../utils/platform/passkeys';
import type { Thunk } from '../types';
import { withAccount } from './api';

/** It rejects with an error whose message is fit to show. */
export const addPasskey = (): Thunk =>
  withAccount(async api => {
    const { ceremonyId, options } = await api.beginAddingPasskey();
    await api.addPasskey({ ceremonyId, credential: options && (await passkeys.create(options)) });
  });
