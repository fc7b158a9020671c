import * as z from 'zod';

import { webUrlSchema } from '../course/common';

/** `GET /content/manifest` */
export const manifestSchema = z.object({
  version: z.int().min(1),
  packUrl: z.string().regex(/^\/(?![/\\])/, 'Expected a path on this server'),
});

const heritageImageSchema = z.object({
  title: z.string(),
  imageUrl: webUrlSchema,
  creator: z.string().nullable(),
  institution: z.string(),
  licenceName: z.string(),
  licenceUrl: webUrlSchema,
  sourceUrl: webUrlSchema,
});
export type HeritageImage = z.infer<typeof heritageImageSchema>;

/** `GET /content/heritage/:cultureId` */
export const heritageReplySchema = z.object({ image: heritageImageSchema.nullable() });

export const audioPath = (audioKey: string): string => `/media/audio/${audioKey}`;
