import { selectUserId } from '../account/selectors';
import type { AppStore } from '../createStore';
import { adoptSavedPlace, resetPlayer } from '../podcasts/playback';
import { selectKnowsPlaces } from '../podcasts/selectors';
import { stopAll, watch, type Stop } from './watch';

/** Stops the episode when its listener is signed out, and follows them from device to device. */
export function followListener(store: AppStore): Stop {
  const reset = () => store.dispatch(resetPlayer());
  // This may start after an episode has.
  let listener = selectUserId(store.getState());
  return stopAll([
    watch(store, selectUserId, userId => {
      if (userId === null || userId !== listener) reset();
      listener = userId;
    }),
    watch(
      store,
      state => selectKnowsPlaces(state) && state.progress.edits.episode,
      places => places && store.dispatch(adoptSavedPlace()),
    ),
    reset,
  ]);
}
