import * as z from 'zod';

import {
  ceremonySchema,
  keySchema,
  sessionSchema,
  statusSchema,
  type CeremonyAnswer,
  type CeremonyMode,
  type KeySignIn,
} from '../contract/auth';
import { heritageReplySchema, manifestSchema } from '../contract/content';
import { call, createHttp } from './http';

const PACK_TIMEOUT_MS = 120_000;

const http = createHttp();

const post = <Reply>(url: string, data: object, schema: z.core.$ZodType<Reply>) =>
  call(http, { method: 'POST', url, data }, schema);

/** The routes that need no access token. */
export const publicApi = {
  beginCeremony: (mode: CeremonyMode) => post('/auth/passkey/options', { mode }, ceremonySchema),
  finishCeremony: (answer: CeremonyAnswer) => post('/auth/passkey/verify', answer, sessionSchema),
  offerKey: () => post('/auth/key/options', {}, keySchema),
  verifyKey: (request: KeySignIn) => post('/auth/key/verify', request, sessionSchema),
  accountStatus: (userId: string) => post('/auth/status', { userId }, statusSchema),
  refresh: (refreshToken: string) => post('/auth/refresh', { refreshToken }, sessionSchema),
  signOut: (sessionId: string) => post('/auth/sign-out', { sessionId }, z.unknown()),
  manifest: () => call(http, { url: '/content/manifest' }, manifestSchema),
  /** As text, so that the caller chooses when to spend the time on parsing it. */
  pack: (url: string) =>
    call(http, { url, timeout: PACK_TIMEOUT_MS, responseType: 'text' }, z.string()),
  heritage: (cultureId: string) =>
    call(http, { url: `/content/heritage/${encodeURIComponent(cultureId)}` }, heritageReplySchema),
};
