import * as z from 'zod';

/** Why someone is learning. */
export const GOALS = ['family', 'travel', 'culture', 'curiosity', 'other'] as const;
export const goalSchema = z.enum(GOALS);
export type Goal = z.infer<typeof goalSchema>;
