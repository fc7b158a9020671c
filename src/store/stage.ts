import { selectUserId } from './account/selectors';
import type { RootState } from './types';

type Stage = 'starting' | 'unreadable' | 'signing-out' | 'guest' | 'no-course' | 'learner';

/** Which part of the app can be shown. */
export function selectStage(state: RootState): Stage {
  const { account, device, course, progress } = state;
  if (device.preferences === 'loading') return 'starting';
  if (device.preferences === 'unreadable' || progress.status === 'unreadable') return 'unreadable';
  if (account.erasing) return 'signing-out';
  if (selectUserId(state) === null) return 'guest';
  if (!course.searched || progress.status === 'closed') return 'starting';
  return course.slot ? 'learner' : 'no-course';
}

export const selectHasScreen = (state: RootState): boolean => selectStage(state) !== 'starting';
