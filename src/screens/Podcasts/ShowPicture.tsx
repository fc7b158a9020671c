import type { ReactElement } from 'react';

import { Stack } from '../../components/Stack';
import { Motif } from '../../components/stitch/Motif';
import { NIGHTINGALE, STAR, SUNFLOWER } from '../../components/stitch/patterns';
import type { PodcastShow } from '../../utils/course/library';

interface Props {
  show: PodcastShow;
  shows: readonly PodcastShow[];
  size: number;
}

/** Publishers' artwork is theirs, so their shows take turns with two pictures of ours. */
export function ShowPicture({ show, shows, size }: Props): ReactElement {
  const turn = shows.filter(({ synthetic }) => !synthetic).indexOf(show);
  return (
    <Stack align="center" style={{ width: size }}>
      <Motif rows={show.synthetic ? NIGHTINGALE : turn % 2 ? SUNFLOWER : STAR} size={size} />
    </Stack>
  );
}
