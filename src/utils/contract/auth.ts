import * as z from 'zod';

import { NOT_A_KEY, parseRecoveryKey } from '../account/recoveryKey';
import { profileChangeSchema } from './account';

/** `POST /auth/passkey/options` */
export const ceremonyRequestSchema = z.object({ mode: z.enum(['create', 'signIn']) });
export type CeremonyMode = z.infer<typeof ceremonyRequestSchema>['mode'];

/** Its reply, and that of `POST /me/passkeys/options`. The stand-in asks for no passkey. */
export const ceremonySchema = z.object({
  ceremonyId: z.string(),
  /** The id that a new account will have. */
  userId: z.string().optional(),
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

/** The reply that shows a recovery key, and the body that sends it back. */
export const keySchema = z.object({
  key: z.string().max(256).transform(parseRecoveryKey).pipe(z.string(NOT_A_KEY)),
});

/** `POST /auth/key/verify`. Only a new account takes the `profile`. */
export const keySignInSchema = keySchema.extend({ profile: z.optional(profileChangeSchema) });
export type KeySignIn = z.infer<typeof keySignInSchema>;

/** `GET /me/recovery-key` */
export const keyStatusSchema = z.object({ exists: z.boolean() });

/** `POST /auth/status` */
export const statusRequestSchema = z.object({ userId: z.string().regex(/^[\w-]{1,64}$/) });

/** Its reply. A `lost` account is one that the server has no record of, as after a restore. */
export const statusSchema = z.object({ status: z.enum(['active', 'deleted', 'lost']) });
export type AccountStatus = z.infer<typeof statusSchema>['status'];

/** `POST /auth/refresh` */
export const refreshRequestSchema = z.object({ refreshToken: z.string().max(2048) });

/** `POST /auth/sign-out`. A session's id, the `sid` of its access tokens, can only end it. */
export const signOutRequestSchema = z.union([
  refreshRequestSchema,
  z.object({ sessionId: z.string().regex(/^[\w-]{1,64}$/) }),
]);
export type SignOutRequest = z.infer<typeof signOutRequestSchema>;

/** The reply to verifying and to refreshing. The access token is a JWT with `sid`, `iat` and `exp`. */
export const sessionSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;
