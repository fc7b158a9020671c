import type { Problem } from '../contract/reports';

/** As learners choose them, and as editors read them. */
export const PROBLEM_LABELS: Record<Problem, string> = {
  answerWasRight: 'My answer was right',
  ukrainian: 'The Ukrainian is wrong',
  english: 'The English is wrong',
  audio: 'The audio is wrong',
  other: 'Something else',
};
