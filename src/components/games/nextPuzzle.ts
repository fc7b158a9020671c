import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { WordInBrief } from '../../utils/course/word';
import { composePuzzle, type Puzzle } from '../../utils/crossword/puzzle';
import { Job } from '../../utils/steps/Job';

/** Leaves the screen that has just opened time to be drawn. */
const AFTER_OPENING_MS = 100;

const jobs = new WeakMap<readonly WordInBrief[], Job<Puzzle | null>>();

function jobFor(words: readonly WordInBrief[]): Job<Puzzle | null> {
  const job = jobs.get(words) ?? new Job(composePuzzle(words, Math.random));
  jobs.set(words, job);
  return job;
}

/** Works on the next crossword of these words in short steps, while the screen is in front. */
export function usePuzzleAhead(words: readonly WordInBrief[] | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!words) return;
      const step = () => {
        if (jobFor(words).advance()) timer = setTimeout(step);
      };
      let timer = setTimeout(step, AFTER_OPENING_MS);
      return () => clearTimeout(timer);
    }, [words]),
  );
}

/** A new crossword, with whatever work on it was still to do. */
export function takePuzzle(words: readonly WordInBrief[]): Puzzle | null {
  const puzzle = jobFor(words).finish();
  jobs.delete(words);
  return puzzle;
}
