import { createSigner, createVerifier } from 'fast-jwt';
import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Caller } from './Identity';

export const ACCESS_LIFETIME_SEC = 15 * 60;

/** The refresh tokens of one session share a `family`, of which only the hash is stored. */
export interface Lineage {
  family: string;
  generation: number;
}

const REFRESH_TOKEN = /^([\w-]{43})\.(0|[1-9]\d{0,8})\.[\w-]{43}$/;

interface Claims {
  sub: string;
  sid: string;
  iat: number;
  exp: number;
}

const keyFor = (secret: string, purpose: string) =>
  createHmac('sha256', secret).update(purpose).digest();

/** Writes and reads both kinds of token. It knows nothing of which are still in force. */
export class Tokens {
  private readonly sign: (claims: Claims) => string;
  private readonly verify: (token: string) => Claims;
  private readonly refreshKey: Buffer;

  constructor(secret: string) {
    const key = keyFor(secret, 'access');
    this.sign = createSigner({ key, algorithm: 'HS256' });
    // Expiry is judged by the time that `readAccess` is given.
    this.verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
    this.refreshKey = keyFor(secret, 'refresh');
  }

  access({ userId, sessionId }: Caller, now: number): string {
    const iat = Math.floor(now / 1000);
    return this.sign({ sub: userId, sid: sessionId, iat, exp: iat + ACCESS_LIFETIME_SEC });
  }

  readAccess(token: string, now: number): Caller | undefined {
    try {
      const { sub, sid, exp } = this.verify(token);
      return now < exp * 1000 ? { userId: sub, sessionId: sid } : undefined;
    } catch {
      return undefined;
    }
  }

  refresh({ family, generation }: Lineage): string {
    const text = `${family}.${generation}`;
    return `${text}.${createHmac('sha256', this.refreshKey).update(text).digest('base64url')}`;
  }

  readRefresh(token: string): Lineage | undefined {
    const [, family, generation] = REFRESH_TOKEN.exec(token) ?? [];
    if (!family) return undefined;
    const lineage = { family, generation: Number(generation) };
    const isOurs = timingSafeEqual(Buffer.from(token), Buffer.from(this.refresh(lineage)));
    return isOurs ? lineage : undefined;
  }
}
