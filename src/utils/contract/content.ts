import * as z from 'zod';

import { webUrlSchema } from '../course/common';
import { episodeSchema } from '../course/library';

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

/** `POST /me/episodes/:id/audio`. `afresh` says that the last answer did not play. */
export const episodeRequestSchema = z.object({ afresh: z.boolean().default(false) });

const episodeAudioSchema = z.object({
  audioUrl: episodeSchema.shape.audioUrl.unwrap(),
  durationSec: episodeSchema.shape.durationSec,
});
export type EpisodeAudio = z.infer<typeof episodeAudioSchema>;

export const episodeReplySchema = z.object({ audio: episodeAudioSchema.nullable() });

export const audioPath = (audioKey: string): string => `/media/audio/${audioKey}`;
