import type { ReactElement } from 'react';

import { StepHeading } from '../../components/exercise/StepHeading';
import { positionOf, type Talk } from '../../utils/conversation/talk';

function titleOf(talk: Talk): string {
  const { heard, turn } = positionOf(talk);
  if (!turn) return 'The last word';
  if (heard.length === 0) return talk.path.length === 0 ? 'You speak first' : 'Go on';
  return turn.options.length > 1 ? 'Choose your reply' : 'Your turn';
}

export function TurnHeading({ talk }: { talk: Talk }): ReactElement {
  return (
    <StepHeading overline={talk.isSecondTry ? 'One more try' : undefined} title={titleOf(talk)} />
  );
}
