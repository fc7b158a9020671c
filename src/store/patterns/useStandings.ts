import { standingsOf, type Standing } from '../../utils/patterns/weakSpots';
import { usePart } from '../course/usePart';
import { useAppSelector } from '../hooks';

/** How the learner stands in each pattern, or undefined while the course and the tallies are read. */
export function useStandings(): Standing[] | undefined {
  const modules = usePart('grammar');
  const tallies = useAppSelector(state => state.progress.edits.tally);
  const isRead = useAppSelector(state => state.progress.status === 'complete');
  return modules && isRead ? standingsOf(modules, tallies) : undefined;
}
