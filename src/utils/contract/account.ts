import * as z from 'zod';

import { goalSchema } from '../course/goal';

export const DAILY_GOALS = [10, 20, 50] as const;
export type DailyGoal = (typeof DAILY_GOALS)[number];

const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm');

export const profileSchema = z.object({
  id: z.string(),
  goal: goalSchema,
  dailyGoalXp: z.literal(DAILY_GOALS),
  reminderTime: timeSchema.nullable(),
  timezone: z.string().min(1).max(64),
  createdAt: z.iso.datetime(),
  /** When each field was last changed, in the server's Unix milliseconds. */
  changedAt: z.record(z.string(), z.int()).optional(),
});
export type UserProfile = z.infer<typeof profileSchema>;

export const profileChangeSchema = profileSchema
  .omit({ id: true, createdAt: true, changedAt: true })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** `PUT /me` changes the fields that it is given, and answers with the whole profile. */
export const profileRequestSchema = profileChangeSchema.extend({
  /** For each change that has waited on a device: how long, where, and the `changedAt` that it replaces. */
  waited: z
    .record(
      z.string(),
      z.object({ ms: z.int(), device: z.string().max(40).optional(), replaces: z.int() }),
    )
    .optional(),
});
export type ProfileRequest = z.infer<typeof profileRequestSchema>;

/** `PUT /me/push` registers the device that holds the session. */
export const pushRegistrationSchema = z.object({
  fcmToken: z.string().min(1).max(4096),
});
