import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SeasonsOn } from '../../components/SeasonsOn';
import { Stack } from '../../components/Stack';
import { TopBar } from '../../components/TopBar';
import { useAppSelector } from '../../store/hooks';
import { ContinueCard } from './ContinueCard';
import { EpisodeCard } from './EpisodeCard';
import { Restoring } from './Restoring';
import { ReviewCard } from './ReviewCard';
import { SyncSign } from './SyncSign';
import { Today } from './Today';

export function Home(): ReactElement {
  const navigation = useNavigation();
  const isRestoring = useAppSelector(state => state.account.restoring);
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
  if (isRestoring) {
    return (
      <Screen centered header={header}>
        <Restoring />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Stack gap="lg">
        <SyncSign />
        <Today />
        <ContinueCard />
        <ReviewCard />
        <SeasonsOn limit={1} />
        <EpisodeCard />
      </Stack>
    </Screen>
  );
}
