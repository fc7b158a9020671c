import * as z from 'zod';

import { profileChangeSchema } from './account';

/** `POST /auth/passkey/options` */
export const ceremonyRequestSchema = z.object({ mode: z.enum(['create', 'signIn']) });
export type CeremonyMode = z.infer<typeof ceremonyRequestSchema>['mode'];

/** Its reply, and that of `POST /me/passkeys/options`. The stand-in asks for no passkey. */
export const ceremonySchema = z.object({
  ceremonyId: z.string(),
  options: z.looseObject({ challenge: z.string() }).nullable(),
});
export type Ceremony = z.infer<typeof ceremonySchema>;

/** `POST /auth/passkey/verify`, and `POST /me/passkeys`. Only a new account takes the `profile`. */
export const ceremonyAnswerSchema = z.object({
  ceremonyId: z.string().max(2048),
  credential: z.looseObject({ id: z.string().max(2048) }).nullable(),
  profile: z.optional(profileChangeSchema),
});
export type CeremonyAnswer = z.infer<typeof ceremonyAnswerSchema>;

/** `POST /auth/refresh` and `POST /auth/sign-out` */
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(2048) });

/** The reply to verifying and to refreshing. The access token is a JWT with `iat` and `exp`. */
export const sessionSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;
