import type { ReactElement } from 'react';

import { Loading } from '../../components/Loading';
import { setSaved } from '../../store/words/saved';
import { findSource } from '../../store/words/sources';
import { useSources } from '../../store/words/useSources';
import { Collection } from './Collection';

export function SavedWords(): ReactElement {
  const source = findSource(useSources() ?? [], 'saved');
  if (!source) return <Loading />;
  return <Collection source={source} remove={wordId => setSaved(wordId, false)} />;
}
