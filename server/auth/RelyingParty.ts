import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';

import type { Context } from '../context';
import type { Tables } from '../db/schema';
import { HttpError } from '../http/HttpError';
import { appOrigins } from './association';

export const CEREMONY_LIFETIME_MS = 5 * 60_000;

/** ES256 and RS256. */
const ALGORITHMS = [-7, -257];
/** WebAuthn allows 1,023 bytes. */
export const CREDENTIAL_ID = /^[\w-]{1,1364}$/;

type Passkey = Omit<Tables['passkeys'], 'userId'>;

/** WebAuthn as this server speaks it: discoverable passkeys, and a verified user every time. */
export class RelyingParty {
  constructor(private readonly context: Context) {}

  creationOptions(userId: string, knownIds: string[]) {
    // Accounts have no names, so a few letters of the id tell two apart in the passkey picker.
    const name = `Stezhka learner ${userId.slice(0, 4)}`;
    return generateRegistrationOptions({
      rpID: this.id,
      rpName: 'Stezhka',
      userID: new TextEncoder().encode(userId),
      userName: name,
      userDisplayName: name,
      timeout: CEREMONY_LIFETIME_MS,
      supportedAlgorithmIDs: ALGORITHMS,
      excludeCredentials: knownIds.map(id => ({ id })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
  }

  requestOptions() {
    return generateAuthenticationOptions({
      rpID: this.id,
      timeout: CEREMONY_LIFETIME_MS,
      userVerification: 'required',
    });
  }

  async verifyCreation(response: unknown, challenge: string): Promise<Passkey> {
    const result = await verifyRegistrationResponse({
      ...this.expecting(challenge),
      response: response as RegistrationResponseJSON,
      supportedAlgorithmIDs: ALGORITHMS,
    }).catch(error => this.report(error));
    if (!result?.verified || !CREDENTIAL_ID.test(result.registrationInfo.credential.id)) {
      throw this.refusal();
    }
    const { id, publicKey, counter } = result.registrationInfo.credential;
    return { id, publicKey: Buffer.from(publicKey).toString('base64url'), counter };
  }

  /** Gives the passkey's new counter. */
  async verifyAssertion(response: unknown, challenge: string, passkey: Passkey): Promise<number> {
    const publicKey = Uint8Array.from(Buffer.from(passkey.publicKey, 'base64url'));
    const result = await verifyAuthenticationResponse({
      ...this.expecting(challenge),
      response: response as AuthenticationResponseJSON,
      credential: { ...passkey, publicKey },
    }).catch(error => this.report(error));
    if (!result?.verified) throw this.refusal();
    return result.authenticationInfo.newCounter;
  }

  private get id(): string {
    return this.context.publicUrl().hostname;
  }

  private expecting(expectedChallenge: string) {
    const { config, publicUrl } = this.context;
    return {
      expectedChallenge,
      expectedRPID: this.id,
      expectedOrigin: [publicUrl().origin, ...appOrigins(config.apps, this.id)],
      requireUserVerification: true,
    };
  }

  private report(error: Error): undefined {
    this.context.log.info({ reason: error.message }, 'A passkey was refused');
  }

  private refusal(): HttpError {
    const { origin } = this.context.publicUrl();
    return new HttpError(400, `That passkey could not be verified for ${origin}. Try again.`);
  }
}
