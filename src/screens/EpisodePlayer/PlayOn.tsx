import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { SwitchRow } from '../../components/settings/SwitchRow';
import { selectOutline } from '../../store/course/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changePlayOn } from '../../store/podcasts/playback';
import { type EpisodeListing, episodesAfter } from '../../utils/podcasts/listing';

/** Offers to go on by itself, wherever there is a next episode to go on to. */
export function PlayOn({ episode }: { episode: EpisodeListing }): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => state.settings.playOn);
  const [next] = episodesAfter(episode, useAppSelector(selectOutline).episodes);
  if (!next) return null;
  return (
    <CardList>
      <SwitchRow
        icon={ListMusic}
        title="Keep playing"
        detail={`Next: ${next.title}`}
        value={isOn}
        onChange={value => dispatch(changePlayOn(value))}
      />
    </CardList>
  );
}
