import type { UnknownAction } from '@reduxjs/toolkit';

import type { Thunk } from './types';

const NOT_SAVED = 'This device could not save the change. If it is out of space, free some.';

/** Changes the account or a setting, and resolves once that is on disk. */
export const saveChange =
  (action: UnknownAction): Thunk =>
  async (dispatch, _getState, { preferences }) => {
    dispatch(action);
    await preferences.save().catch((cause: unknown) => {
      throw new Error(NOT_SAVED, { cause });
    });
  };
