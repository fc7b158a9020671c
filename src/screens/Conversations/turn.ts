import type { ReactNode } from 'react';

import type { Option } from '../../utils/conversation/script';
import type { Talk, TalkEvent } from '../../utils/conversation/talk';

/** What each way of taking a turn is given. */
export interface TurnProps {
  talk: Talk;
  options: readonly Option[];
  send: (event: TalkEvent) => void;
  header: ReactNode;
  /** The turn's heading, and what the others have just said. */
  children: ReactNode;
}

/** A reply that is the only one needs no picking. */
export const onlyOption = (options: readonly Option[]): number | undefined =>
  options.length === 1 ? 0 : undefined;
