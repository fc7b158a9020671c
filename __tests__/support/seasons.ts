import type { CultureItem } from '../../src/utils/course/library';
import { course } from './course';
import { daysAgo } from './records';

export const notes = (): CultureItem[] => course().culture.filter(({ kind }) => kind === 'note');

/** A real season under a new name, with a window that is counted in days from today. */
export function seasonFrom(id: string, firstDay: number, lastDay: number): CultureItem {
  const real = course().culture.find(({ kind }) => kind === 'seasonal') as CultureItem;
  return {
    ...real,
    id,
    title: `The ${id} season`,
    activeFrom: daysAgo(-firstDay),
    activeTo: daysAgo(-lastDay),
    quiz: real.quiz.map((exercise, index) => ({ ...exercise, id: `quiz.${id}.${index}` })),
  };
}

/** The buttons that lead from a season's cover to its phrase cards. */
export const pageTurns = ({ pages }: CultureItem): string[] => [
  'Begin',
  ...pages.map(() => 'Next'),
];
