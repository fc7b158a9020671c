import { selectToday } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { selectCards } from '../../store/words/cards';
import type { Source } from '../../store/words/sources';
import { isDue } from '../../utils/cards/schedule';
import { countOf } from '../../utils/text/count';

/** "12 words · 3 due". */
export function useSourceSummary({ words }: Source): string {
  const cards = useAppSelector(selectCards);
  const today = useAppSelector(selectToday);
  if (words.length === 0) return 'No words yet';
  const due = words.filter(word => isDue(cards[word.id], today)).length;
  return countOf(words.length, 'word') + (due > 0 ? ` · ${due} due` : '');
}
