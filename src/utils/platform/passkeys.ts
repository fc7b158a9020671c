import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';

import { PasskeyError, type PasskeyProblem } from './PasskeyError';
import type { PasskeyCredential, Passkeys } from './types';

const PROBLEMS: Record<string, PasskeyProblem> = {
  UserCancelled: 'cancelled',
  Interrupted: 'cancelled',
  TimedOut: 'cancelled',
  NoCredentials: 'missing',
  CredentialAlreadyExists: 'exists',
  NoCreateOption: 'unsupported',
  NotSupported: 'unsupported',
};

async function prompt(ceremony: Promise<PasskeyCredential>): Promise<PasskeyCredential> {
  try {
    const credential = await ceremony;
    // The platforms may leave out fields that WebAuthn requires.
    const required = { type: 'public-key', rawId: credential.id, clientExtensionResults: {} };
    return { ...required, ...credential };
  } catch (failure) {
    const code = failure instanceof Object && 'error' in failure ? String(failure.error) : '';
    throw new PasskeyError(PROBLEMS[code] ?? 'failed', failure);
  }
}

export const passkeys: Passkeys = {
  create: options => prompt(Passkey.create(options as PasskeyCreateRequest)),
  get: options => prompt(Passkey.get(options as PasskeyGetRequest)),
};
