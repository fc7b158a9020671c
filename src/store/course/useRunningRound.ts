import { useEffect } from 'react';

import { useAppDispatch } from '../hooks';
import { roundEnded, roundStarted } from './slice';

/** While the component is mounted, the app does no work on a course update. */
export function useRunningRound(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(roundStarted());
    return () => void dispatch(roundEnded());
  }, [dispatch]);
}
