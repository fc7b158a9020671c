import type { Phrase } from '../../../src/utils/course/common';
import type { TeachingCard } from '../../../src/utils/course/lesson';

/** The sentences on a card. */
export const linesOf = (card: TeachingCard): Phrase[] =>
  card.kind === 'dialogue' ? card.lines : card.kind === 'pattern' ? card.examples : [];
