import { use, useEffect, useEffectEvent, useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import type { Chime } from '../../utils/chime/chimes';
import { isDontKnow, type Verdict } from '../../utils/grading/grade';
import { chimes } from '../../utils/platform/chimes';
import { haptics } from '../../utils/platform/haptics';
import { ListeningContext } from '../audio/useAutoplay';
import { useAfterPaint } from '../useAfterPaint';

/**
 * Marks a verdict as it arrives, but not one that a resumed run already had, nor "I don't know".
 * A learner who cannot listen only feels it.
 */
export function useChime(verdict: Verdict | undefined): void {
  const isOn = useAppSelector(state => state.settings.chime);
  const canListen = use(ListeningContext);
  const [resumed] = useState(verdict);
  const shown = useAfterPaint(verdict);

  const play = useEffectEvent((chime: Chime) => {
    if (!isOn) return;
    haptics.play(chime);
    if (canListen) void chimes.play(chime);
  });
  useEffect(() => {
    if (shown && shown !== resumed && !isDontKnow(shown)) play(shown.correct ? 'right' : 'wrong');
  }, [shown, resumed]);
}
