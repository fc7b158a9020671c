import { jwtDecode } from 'jwt-decode';
import * as z from 'zod';

import { sessionSchema, type Session } from '../contract/auth';
import { secrets } from '../platform/secrets';
import { tabs } from '../platform/tabs';
import { parseStored } from '../storage/parseStored';
import { ApiError } from './ApiError';
import { publicApi } from './publicApi';

const EARLY_REFRESH_MS = 60_000;

const storedSchema = sessionSchema.extend({ refreshAt: z.number() });

const readSession = async () => parseStored(storedSchema, await secrets.read());

/** Counts from the token's lifetime, not its expiry, so that a wrong device clock does not matter. */
async function store(session: Session): Promise<void> {
  const { iat = 0, exp = 0 } = jwtDecode(session.accessToken);
  const refreshAt = Date.now() + (exp - iat) * 1000 - EARLY_REFRESH_MS;
  await secrets.write(JSON.stringify({ ...session, refreshAt }));
}

export const startSession = (session: Session): Promise<void> =>
  tabs.exclusive('session', () => store(session));

export const clearSession = (): Promise<void> => tabs.exclusive('session', secrets.clear);

/** The id of the stored session, if there is one that can be read. */
export const readSessionId = (): Promise<string | undefined> =>
  readSession()
    .then(session => session && jwtDecode<{ sid?: string }>(session.accessToken).sid)
    .catch(() => undefined);

/** An access token of this user, refreshed if it is about to expire or is the one just `refused`. */
export const accessTokenOf = (userId: string, refused?: string): Promise<string> =>
  tabs.exclusive('session', async () => {
    const session = await readSession();
    if (session?.userId !== userId) throw new ApiError('unauthorized');
    if (session.accessToken !== refused && Date.now() < session.refreshAt)
      return session.accessToken;

    const renewed = await publicApi.refresh(session.refreshToken).catch(async (error: unknown) => {
      // Refused tokens are of no more use, and another request must not try them again.
      if (error instanceof ApiError && error.kind === 'unauthorized') await secrets.clear();
      throw error;
    });
    await store(renewed);
    return renewed.accessToken;
  });
