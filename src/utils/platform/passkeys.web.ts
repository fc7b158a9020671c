import {
  browserSupportsWebAuthn,
  platformAuthenticatorIsAvailable,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
} from '@simplewebauthn/browser';

import { PasskeyError, type PasskeyProblem } from './PasskeyError';
import type { PasskeyCredential, Passkeys } from './types';

const PROBLEMS: Record<string, PasskeyProblem> = {
  NotAllowedError: 'cancelled',
  AbortError: 'cancelled',
  InvalidStateError: 'exists',
  ConstraintError: 'unsupported',
  NotSupportedError: 'unsupported',
};

/** A browser reports a device with no usable authenticator as it does a prompt that was closed. */
async function problemOf(failure: unknown): Promise<PasskeyProblem> {
  const problem = PROBLEMS[failure instanceof Error ? failure.name : ''] ?? 'failed';
  if (problem !== 'cancelled') return problem;
  return (await platformAuthenticatorIsAvailable()) ? problem : 'unsupported';
}

async function prompt(ceremony: () => Promise<PasskeyCredential>): Promise<PasskeyCredential> {
  if (!browserSupportsWebAuthn()) throw new PasskeyError('unsupported');
  try {
    return await ceremony();
  } catch (failure) {
    throw new PasskeyError(await problemOf(failure), failure);
  }
}

export const passkeys: Passkeys = {
  create: options =>
    prompt(() =>
      startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON }),
    ),
  get: optionsJSON => prompt(() => startAuthentication({ optionsJSON })),
};
