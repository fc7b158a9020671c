import { jwtVerify, SignJWT } from 'jose';
import { createHmac, createSecretKey, timingSafeEqual, type KeyObject } from 'node:crypto';

import type { Caller } from './Identity';

export const ACCESS_LIFETIME_SEC = 15 * 60;

/** The refresh tokens of one session share a `family`, of which only the hash is stored. */
export interface Lineage {
  family: string;
  generation: number;
}

const REFRESH_TOKEN = /^([\w-]{43})\.(0|[1-9]\d{0,8})\.[\w-]{43}$/;

const keyFor = (secret: string, purpose: string) =>
  createSecretKey(createHmac('sha256', secret).update(purpose).digest());

/** Writes and reads both kinds of token. It knows nothing of which are still in force. */
export class Tokens {
  private readonly accessKey: KeyObject;
  private readonly refreshKey: KeyObject;

  constructor(secret: string) {
    this.accessKey = keyFor(secret, 'access');
    this.refreshKey = keyFor(secret, 'refresh');
  }

  access({ userId, sessionId }: Caller, now: number): Promise<string> {
    const iat = Math.floor(now / 1000);
    return new SignJWT({ sub: userId, sid: sessionId, iat, exp: iat + ACCESS_LIFETIME_SEC })
      .setProtectedHeader({ alg: 'HS256', typ: 'JWT' })
      .sign(this.accessKey);
  }

  readAccess(token: string, now: number): Promise<Caller | undefined> {
    const options = { algorithms: ['HS256'], currentDate: new Date(now) };
    return jwtVerify<{ sub: string; sid: string }>(token, this.accessKey, options).then(
      ({ payload }) => ({ userId: payload.sub, sessionId: payload.sid }),
      () => undefined,
    );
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
