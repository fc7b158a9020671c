import { resolve } from 'node:path';

export const COURSE_DIR = resolve(__dirname, '../course');

/** A course's clips and recordings sit beside its source. */
export const audioDirOf = (sourceDir: string): string => resolve(sourceDir, '../audio');
export const recordingsDirOf = (sourceDir: string): string => resolve(sourceDir, '../recordings');

/** In the source folder: every id that has been published. */
export const IDS_FILE = 'ids.txt';
