import type { ReactElement } from 'react';

import type { Answer } from '../../utils/lesson/run';
import { PhraseList } from '../audio/PhraseList';
import { Section } from '../Section';

/** For a summary: the sentences whose first answer was wrong. */
export function MissedPhrases({ answers }: { answers: readonly Answer[] }): ReactElement | null {
  const missed = answers.filter(({ scored, verdict }) => scored && !verdict.correct);
  if (missed.length === 0) return null;
  return (
    <Section title="Worth another look">
      <PhraseList phrases={missed.map(({ exercise }) => exercise.phrase)} />
    </Section>
  );
}
