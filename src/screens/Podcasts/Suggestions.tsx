import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Gradually } from '../../components/Gradually';
import { Notice } from '../../components/Notice';
import { Cover } from '../../components/podcasts/Cover';
import { PlayButton } from '../../components/podcasts/PlayButton';
import { Standing } from '../../components/podcasts/Standing';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { size, space } from '../../components/theme';
import { useAppSelector } from '../../store/hooks';
import { selectSuggestions } from '../../store/podcasts/selectors';
import { withVoices, type PlayableEpisode } from '../../utils/podcasts/listing';

const SHOWN = 6;

const Suggestion = memo(function Suggestion({ episode }: { episode: PlayableEpisode }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Tappable
        onPress={() => navigation.navigate('EpisodePlayer', { id: episode.id })}
        style={styles.link}
      >
        <Cover unitTag={episode.unitTag} size={84} />
        <Stack>
          <Text preset="heading">{episode.title}</Text>
          <Text preset="small" color="muted">
            {withVoices(episode.showTitle, episode)}
          </Text>
        </Stack>
      </Tappable>
      <Stack row gap="md">
        <PlayButton episode={episode} />
        <Stack grow>
          <Standing episode={episode} />
        </Stack>
      </Stack>
    </Card>
  );
});

export function Suggestions(): ReactElement {
  const episodes = useAppSelector(selectSuggestions);
  if (episodes.length === 0) {
    return <Notice>Nothing new for you just now. Choose an episode from a show below.</Notice>;
  }
  return (
    <ScrollView horizontal style={styles.row} contentContainerStyle={styles.cards}>
      <Gradually first={2}>
        {episodes.slice(0, SHOWN).map(episode => (
          <Suggestion key={episode.id} episode={episode} />
        ))}
      </Gradually>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -size.gutter },
  cards: { gap: space.md, paddingHorizontal: size.gutter },
  card: { width: 244 },
  link: { flexGrow: 1, justifyContent: 'flex-start', gap: space.md },
});
