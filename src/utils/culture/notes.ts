import type { Goal } from '../course/goal';
import type { CultureItem } from '../course/library';

/**
 * The notes that serve a goal, and then the others.
 * A note lists its main goal first, and the fewer it lists the more it is about them.
 */
export function orderNotes<Item extends Pick<CultureItem, 'kind' | 'goals'>>(
  items: readonly Item[],
  goal: Goal,
): { forGoal: Item[]; others: Item[] } {
  const notes = items.filter(({ kind }) => kind === 'note');
  const rank = ({ goals }: Item) => goals.indexOf(goal);
  return {
    forGoal: notes
      .filter(note => rank(note) >= 0)
      .sort((a, b) => rank(a) - rank(b) || a.goals.length - b.goals.length),
    others: notes.filter(note => rank(note) < 0),
  };
}
