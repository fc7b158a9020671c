import type { ProgressRecord } from '../../src/utils/progress/records';
import { OLD_STAMP } from './records';

/** An answer to a topic of About you, made long ago on another device. */
export const aboutRecord = (topicId: string, choices: string[], text?: string): ProgressRecord => ({
  kind: 'about',
  topicId,
  choices,
  text,
  stamp: OLD_STAMP,
});

/** A woman from Canada, called Kate. */
export const KATE = [
  aboutRecord('gender', ['f']),
  aboutRecord('name', ['my-name'], 'Кейт'),
  aboutRecord('country', ['canada']),
];
