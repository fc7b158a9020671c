import * as z from 'zod';

/** A clip's file name under `/media/audio/`. A changed clip gets a new key, so clips never expire. */
export const audioKeySchema = z.string().regex(/^[a-f0-9]{16}\.mp3$/);

export const webUrlSchema = z.url({ protocol: /^https?$/ });

export const textSchema = z.string().min(1);

/** Ukrainian with stress marks, its meaning and its clip. */
export const phraseSchema = z.object({
  uk: textSchema,
  en: textSchema,
  audioKey: audioKeySchema,
});
export type Phrase = z.infer<typeof phraseSchema>;

/** Ukrainian and its meaning, to be read and not heard. */
export const writtenSchema = phraseSchema.omit({ audioKey: true });
export type Written = z.infer<typeof writtenSchema>;

export const dialogueLineSchema = phraseSchema.extend({ speaker: textSchema });
export type DialogueLine = z.infer<typeof dialogueLineSchema>;

/** Rows of cross-stitches: `.` is bare cloth; the threads are red, blue, yellow, green and ink (k). */
export const motifSchema = z
  .array(z.string().regex(/^[.rbygk]{1,41}$/))
  .min(1)
  .max(41);
export type Motif = z.infer<typeof motifSchema>;

export const levelSchema = z.enum(['A1', 'A2', 'B1']);
export type Level = z.infer<typeof levelSchema>;
