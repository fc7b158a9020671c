import type { EpisodeAudio } from '../../utils/contract/content';
import { withAccount } from '../account/api';
import type { Thunk } from '../types';

/** Null if the server cannot find it, or cannot be asked. */
export const findAudio =
  (id: string, afresh: boolean): Thunk<EpisodeAudio | null> =>
  dispatch =>
    dispatch(withAccount(api => api.findEpisode(id, afresh))).then(
      ({ audio }) => audio,
      () => null,
    );
