import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SeasonsOn } from '../../components/SeasonsOn';
import { Stack } from '../../components/Stack';
import { TopBar } from '../../components/TopBar';
import { ContinueCard } from './ContinueCard';
import { EpisodeCard } from './EpisodeCard';
import { ReviewCard } from './ReviewCard';
import { Today } from './Today';

export function Home(): ReactElement {
  const navigation = useNavigation();
  const header = (
    <TopBar kind="tab" title="Stezhka">
      <IconButton
        glyph={Settings}
        label="Settings"
        color="muted"
        onPress={() => navigation.navigate('Settings')}
      />
    </TopBar>
  );
  return (
    <Screen header={header}>
      <Stack gap="lg">
        <Today />
        <ContinueCard />
        <ReviewCard />
        <SeasonsOn limit={1} />
        <EpisodeCard />
      </Stack>
    </Screen>
  );
}
