import { createSigner } from 'fast-jwt';
import * as z from 'zod';

import type { ServiceAccount } from './serviceAccount';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ASSERTION_LIFETIME_SEC = 3600;
const EARLY_RENEWAL_MS = 60_000;
const TIMEOUT_MS = 10_000;

const grantSchema = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.number(),
});

/** Trades a service account's signature for an access token, and keeps that while it lasts. */
export class GoogleAuth {
  private grant?: Promise<string>;
  private renewAt = Infinity;

  constructor(
    private readonly account: ServiceAccount,
    private readonly now: () => number,
  ) {}

  accessToken(): Promise<string> {
    if (this.now() >= this.renewAt) this.forget();
    return (this.grant ??= this.request().catch((error: unknown) => {
      this.forget();
      throw error;
    }));
  }

  forget(): void {
    this.grant = undefined;
    this.renewAt = Infinity;
  }

  private async request(): Promise<string> {
    const { email, key, tokenUrl } = this.account;
    const iat = Math.floor(this.now() / 1000);
    const exp = iat + ASSERTION_LIFETIME_SEC;
    const sign = createSigner({ key, algorithm: 'RS256' });
    const assertion = sign({ iss: email, aud: tokenUrl, scope: SCOPE, iat, exp });
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const grant = grantSchema.safeParse(await response.json().catch(() => undefined)).data;
    if (!grant) throw new Error(`Google gave no access token (${response.status})`);
    this.renewAt = this.now() + grant.expires_in * 1000 - EARLY_RENEWAL_MS;
    return grant.access_token;
  }
}
