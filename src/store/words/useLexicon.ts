import type { Lexicon } from '../../utils/course/parts';
import { usePart } from '../course/usePart';
import { useAppSelector } from '../hooks';

/** The course's words, once the learner's cards, decks and saved words have been read too. */
export function useLexicon(): Lexicon | undefined {
  const lexicon = usePart('lexicon');
  return useAppSelector(state => state.progress.status === 'complete') ? lexicon : undefined;
}
