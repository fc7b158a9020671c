import { isAxiosError, type AxiosInstance, type Method } from 'axios';
import * as z from 'zod';

import { profileSchema, type ProfileRequest } from '../contract/account';
import { ceremonySchema, keySchema, keyStatusSchema, type CeremonyAnswer } from '../contract/auth';
import { episodeReplySchema } from '../contract/content';
import type { Report } from '../contract/reports';
import { syncReplySchema, type SyncRequest } from '../contract/sync';
import { ApiError } from './ApiError';
import { call, createHttp } from './http';
import { accessTokenOf } from './session';

const BEARER = 'Bearer ';

/** Sends the user's token with every request. A 401 gets one refresh and one more try. */
function createAuthorizedHttp(userId: string): AxiosInstance {
  const http = createHttp();
  const plain = createHttp();
  http.interceptors.request.use(async request => {
    request.headers.setAuthorization(BEARER + (await accessTokenOf(userId)));
    return request;
  });
  http.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
    const { headers } = error.config;
    const refused = String(headers.getAuthorization()).slice(BEARER.length);
    headers.setAuthorization(BEARER + (await accessTokenOf(userId, refused)));
    return plain.request(error.config);
  });
  return http;
}

/** The routes of one user. It never uses another's tokens, even if they have signed in since. */
export function createAccountApi(userId: string, onSessionLost: () => Promise<void>) {
  const http = createAuthorizedHttp(userId);

  async function send<Reply>(
    method: Method,
    url: string,
    schema: z.core.$ZodType<Reply>,
    data?: object,
  ) {
    try {
      return await call(http, { method, url, data }, schema);
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'unauthorized') await onSessionLost();
      throw error;
    }
  }

  return {
    profile: () => send('GET', '/me', profileSchema),
    changeProfile: (change: ProfileRequest) => send('PUT', '/me', profileSchema, change),
    sync: (request: SyncRequest) => send('PUT', '/me/progress', syncReplySchema, request),
    beginAddingPasskey: () => send('POST', '/me/passkeys/options', ceremonySchema, {}),
    addPasskey: (answer: CeremonyAnswer) => send('POST', '/me/passkeys', z.unknown(), answer),
    keyStatus: () => send('GET', '/me/recovery-key', keyStatusSchema),
    makeKey: () => send('POST', '/me/recovery-key', keySchema, {}),
    keepKey: (key: string) => send('PUT', '/me/recovery-key', z.unknown(), { key }),
    registerPush: (fcmToken: string) => send('PUT', '/me/push', z.unknown(), { fcmToken }),
    removePush: () => send('DELETE', '/me/push', z.unknown()),
    findEpisode: (id: string, afresh: boolean) =>
      send('POST', `/me/episodes/${id}/audio`, episodeReplySchema, { afresh }),
    report: (report: Report) => send('POST', '/me/reports', z.unknown(), report),
    deleteAccount: () => send('DELETE', '/me', z.unknown()),
  };
}

export type AccountApi = ReturnType<typeof createAccountApi>;
