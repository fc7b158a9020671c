import { useState } from 'react';

import type { CourseParts } from '../../utils/course/parts';
import { usePart } from './usePart';

type ArticleList = 'grammar' | 'guides' | 'stories' | 'culture' | 'phrasebook';

/**
 * A module, guide, story, culture item or situation: undefined while it is read, and null if the course has none.
 * Once found it stays as it is, so that a new pack changes nothing under the reader.
 */
export function useItem<Name extends ArticleList>(
  name: Name,
  id: string,
): CourseParts[Name][number] | null | undefined {
  type Item = CourseParts[Name][number];
  const items: Item[] | undefined = usePart(name);
  const [held, setHeld] = useState<Item>();
  if (held?.id === id) return held;

  const found = items?.find(item => item.id === id);
  if (found) setHeld(found);
  return items && (found ?? null);
}
