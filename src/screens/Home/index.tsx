import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TopBar } from '../../components/TopBar';
import { TopBarAction } from '../../components/TopBarAction';
import { lazyScreen } from '../../navigation/lazyScreen';
import { useAppSelector } from '../../store/hooks';
import { DownloadNotice } from './DownloadNotice';
import { SyncSign } from './SyncSign';
import { Today } from './Today';
import { TodaysWork } from './TodaysWork';

const Restoring = lazyScreen(async () => (await import('./Restoring')).Restoring);
const Suggestions = lazyScreen(async () => (await import('./Suggestions')).Suggestions, null);

export function Home(): ReactElement {
  const navigation = useNavigation();
  const isRestoring = useAppSelector(state => state.account.restoring);
  const hasEdits = useAppSelector(state => state.progress.status === 'complete');
  const header = (
    <TopBar kind="tab" title="Stezhka">
      <TopBarAction
        label="Phrasebook"
        glyph={MessagesSquare}
        onPress={() => navigation.navigate('Phrasebook')}
      />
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
        <TodaysWork />
        <DownloadNotice />
        {hasEdits && <Suggestions />}
      </Stack>
    </Screen>
  );
}
