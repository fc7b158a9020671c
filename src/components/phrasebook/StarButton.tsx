import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStarredIds, setStarred } from '../../store/phrasebook/stars';
import type { PhrasebookEntry } from '../../utils/course/phrasebook';
import { IconButton } from '../IconButton';
import { useTask } from '../useTask';

interface Starring {
  isStarred: boolean;
  toggle: () => void;
  /** What to tell the learner, if the star could not be saved. */
  error: string | undefined;
}

export function useStar(phraseId: string): Starring {
  const dispatch = useAppDispatch();
  const isStarred = useAppSelector(state => selectStarredIds(state).has(phraseId));
  const { run, error } = useTask(() => dispatch(setStarred(phraseId, !isStarred)));
  return { isStarred, toggle: run, error };
}

export function StarButton({
  entry,
  star: { isStarred, toggle },
}: {
  entry: PhrasebookEntry;
  star: Starring;
}): ReactElement {
  return (
    <IconButton
      glyph={Star}
      label={`${isStarred ? 'Unstar' : 'Star'}: ${entry.en}`}
      color={isStarred ? 'action' : 'muted'}
      fill={isStarred ? 'action' : undefined}
      onPress={toggle}
    />
  );
}
