import { createContext, use } from 'react';

import { useAppSelector } from '../../store/hooks';

/** False around a learner who cannot listen. A clip then plays only when it is tapped. */
export const ListeningContext = createContext(true);

/** Whether a clip may play without being asked for. */
export function useAutoplay(): boolean {
  const isOn = useAppSelector(state => state.settings.autoplay);
  return use(ListeningContext) && isOn;
}
