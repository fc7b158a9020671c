import type { WordsInBrief } from '../../utils/course/parts';
import { usePart } from '../course/usePart';
import { useAppSelector } from '../hooks';

/**
 * The course's words in brief, once the learner's cards, decks and saved words have been read too.
 * A course that an earlier app stored has only the whole lexicon.
 */
export function useWordList(): WordsInBrief | undefined {
  const hasList = useAppSelector(({ course }) => course.slot?.entries.wordList !== undefined);
  const list = usePart(hasList ? 'wordList' : 'lexicon');
  return useAppSelector(state => state.progress.status === 'complete') ? list : undefined;
}
