import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ComponentProps } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSaved, setSaved } from '../../store/words/saved';
import type { Button } from '../Button';
import { useTask } from '../useTask';

interface Saving {
  isSaved: boolean;
  /** Why the last press saved nothing. */
  error: string | undefined;
  button: ComponentProps<typeof Button>;
}

/** A button that puts a word into Saved words, and takes it out. */
export function useSaveButton(wordId: string): Saving {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(state => selectIsSaved(state, wordId));
  const { run, error } = useTask(() => dispatch(setSaved(wordId, !isSaved)));
  const button = isSaved
    ? { label: 'Saved', spokenLabel: 'Saved. Remove from saved words', icon: BookmarkCheck }
    : { label: 'Save', icon: Bookmark };
  return { isSaved, error, button: { ...button, onPress: run } };
}
