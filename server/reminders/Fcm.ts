import * as z from 'zod';

import { GoogleAuth } from './GoogleAuth';
import type { ServiceAccount } from './serviceAccount';

const TIMEOUT_MS = 10_000;
const FCM_ERROR = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
const BAD_REQUEST = 'type.googleapis.com/google.rpc.BadRequest';
/** Failures before any of the request has left. */
const NEVER_CONNECTED = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|UND_ERR_CONNECT_TIMEOUT)$/;

const NOTIFICATION = {
  title: 'Time for some Ukrainian',
  body: 'A few minutes today is one more step along the path.',
};
/** Lets today's reminder replace one that is still in the tray. */
const COLLAPSE_KEY = 'daily-reminder';

export type Outcome =
  | { kind: 'sent' }
  | { kind: 'deadToken' }
  /** Certainly not delivered, and worth another try. */
  | { kind: 'retry'; reason: string; notBefore?: number }
  /** Hopeless, or perhaps delivered: a missed reminder is better than a repeated one. */
  | { kind: 'abandon'; reason: string };

const failureSchema = z.object({
  error: z.object({
    details: z.array(z.object({ '@type': z.string(), errorCode: z.string().optional() })),
  }),
});
const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

const messageFor = (token: string, expiresAt: number, now: number) => ({
  token,
  notification: NOTIFICATION,
  android: {
    ttl: `${Math.max(0, Math.floor((expiresAt - now) / 1000))}s`,
    collapse_key: COLLAPSE_KEY,
    notification: { tag: COLLAPSE_KEY },
  },
  apns: {
    headers: {
      'apns-expiration': String(Math.floor(expiresAt / 1000)),
      'apns-collapse-id': COLLAPSE_KEY,
    },
    // Without a sound, iOS delivers a notification silently.
    payload: { aps: { sound: 'default' } },
  },
});

/** `Retry-After` holds seconds or a date. */
function retryTime(header: string | null, now: number): number | undefined {
  if (header === null) return undefined;
  return /^\d+$/.test(header) ? now + Number(header) * 1000 : Date.parse(header) || undefined;
}

/** Sends reminders through Firebase Cloud Messaging's HTTP v1 API. */
export class Fcm {
  private readonly auth: GoogleAuth;
  private readonly endpoint: URL;

  constructor(
    { account, url }: { account: ServiceAccount; url: URL },
    private readonly now: () => number,
  ) {
    this.auth = new GoogleAuth(account, now);
    const project = encodeURIComponent(account.projectId);
    this.endpoint = new URL(`/v1/projects/${project}/messages:send`, url);
  }

  async remind(token: string, expiresAt: number): Promise<Outcome> {
    const accessToken = await this.auth.accessToken().catch((error: Error) => error);
    if (typeof accessToken !== 'string') return { kind: 'retry', reason: accessToken.message };
    try {
      const response = await fetch(this.endpoint, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: messageFor(token, expiresAt, this.now()) }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return await this.judge(response);
    } catch (error) {
      const code = networkErrorSchema.safeParse(error).data?.cause.code ?? 'no reply';
      return { kind: NEVER_CONNECTED.test(code) ? 'retry' : 'abandon', reason: code };
    }
  }

  /** Only FCM's own detail condemns a token: a bare 404 can be a mistake in our settings. */
  private async judge(response: Response): Promise<Outcome> {
    const { ok, status, headers } = response;
    const body: unknown = await response.json().catch(() => undefined);
    if (ok) return { kind: 'sent' };

    const details = failureSchema.safeParse(body).data?.error.details ?? [];
    const code = details.find(detail => detail['@type'] === FCM_ERROR)?.errorCode;
    const blamesPayload = details.some(detail => detail['@type'] === BAD_REQUEST);
    if (code === 'UNREGISTERED' || (code === 'INVALID_ARGUMENT' && !blamesPayload)) {
      return { kind: 'deadToken' };
    }

    const reason = `FCM answered ${status} ${code ?? ''}`.trim();
    const isOurTokenStale = status === 401 && !code;
    if (isOurTokenStale) this.auth.forget();
    if (!isOurTokenStale && status !== 429 && status < 500) return { kind: 'abandon', reason };
    return { kind: 'retry', reason, notBefore: retryTime(headers.get('retry-after'), this.now()) };
  }
}
