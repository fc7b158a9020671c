import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Unit } from '../../utils/course/lesson';
import { isPlayable, withVoices, type EpisodeListing } from '../../utils/podcasts/listing';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { size, space } from '../theme';
import { Cover } from './Cover';
import { PlayButton } from './PlayButton';
import { Standing } from './Standing';

interface Props {
  episode: EpisodeListing;
  /** Adds the picture and the show, where the list is not the show's own. */
  withShow?: boolean;
  unit?: Unit;
}

const COVER_SIZE = 52;

/** A row of a `CardList`: it opens the player, and its button plays the episode right here. */
export const EpisodeRow = memo(function EpisodeRow({
  episode,
  withShow,
  unit,
}: Props): ReactElement {
  const navigation = useNavigation();
  const playable = isPlayable(episode);
  return (
    <Stack row style={playable && styles.withButton}>
      <Tappable
        onPress={() => navigation.navigate('EpisodePlayer', { id: episode.id })}
        style={styles.link}
      >
        {withShow && <Cover unitTag={episode.unitTag} size={COVER_SIZE} />}
        <Stack grow>
          {unit && <Text preset="overline" color="muted">{`Unit ${unit.order}`}</Text>}
          <Text preset="heading">{episode.title}</Text>
          {withShow && (
            <Text preset="small" color="muted">
              {withVoices(episode.showTitle, episode)}
            </Text>
          )}
          <Standing episode={episode} />
        </Stack>
        {!playable && (
          <Stack align="center" style={styles.chevron}>
            <Icon glyph={ChevronRight} color="muted" size={20} />
          </Stack>
        )}
      </Tappable>
      {playable && <PlayButton episode={episode} />}
    </Stack>
  );
});

const styles = StyleSheet.create({
  withButton: { paddingRight: space.md },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
  },
  chevron: { width: size.target },
});
