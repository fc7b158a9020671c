import type { Topic } from '../../utils/course/aboutYou';
import { usePart } from '../course/usePart';
import { useAppSelector } from '../hooks';

/** The course's topics, or undefined until both they and the learner's answers have been read. */
export function useTopics(): Topic[] | undefined {
  const topics = usePart('aboutYou');
  return useAppSelector(state => state.progress.status === 'complete') ? topics : undefined;
}
