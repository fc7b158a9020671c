import { resolve } from 'node:path';

export const COURSE_DIR = resolve(__dirname, '../course');

/** A course's clips and recordings sit beside its source. */
export const audioDirOf = (sourceDir: string): string => resolve(sourceDir, '../audio');
export const recordingsDirOf = (sourceDir: string): string => resolve(sourceDir, '../recordings');

/** In the source folder: every id that has been published. */
export const IDS_FILE = 'ids.txt';

/** The role that the diagnosis finds for each word of each sentence of the course. */
export const ROLES_FILE = resolve(__dirname, '../../__tests__/utils/diagnosis/roles.txt');
