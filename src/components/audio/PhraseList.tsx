import type { ComponentProps, ReactElement } from 'react';

import { CardList } from '../Card';
import { PhraseRow } from './PhraseRow';

interface Props {
  phrases: readonly ComponentProps<typeof PhraseRow>['phrase'][];
  large?: boolean;
  /** Plays the first phrase on arrival. */
  autoplay?: boolean;
}

export function PhraseList({ phrases, large, autoplay }: Props): ReactElement | null {
  if (phrases.length === 0) return null;
  return (
    <CardList>
      {phrases.map((phrase, index) => (
        <PhraseRow key={index} phrase={phrase} large={large} autoplay={autoplay && index === 0} />
      ))}
    </CardList>
  );
}
