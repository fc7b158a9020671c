import type { UnknownAction } from '@reduxjs/toolkit';
import { useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { saveChange } from '../../store/saveChange';

/** Saves settings. Unlike a task, it takes a change while the one before is still being written. */
export function useSaving(): { save: (change: UnknownAction) => void; error?: string } {
  const dispatch = useAppDispatch();
  const [error, setError] = useState<string>();
  const save = (change: UnknownAction) =>
    void dispatch(saveChange(change)).then(
      () => setError(undefined),
      (failure: Error) => setError(failure.message),
    );
  return { save, error };
}
