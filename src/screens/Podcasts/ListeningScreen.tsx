import type { ReactElement, ReactNode } from 'react';

import { NowPlayingBar } from '../../components/podcasts/NowPlayingBar';
import { OfflineNotice } from '../../components/podcasts/OfflineNotice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppSelector } from '../../store/hooks';
import { selectHasEpisode } from '../../store/podcasts/selectors';

interface Props {
  title?: string;
  children: ReactNode;
}

/** A screen from which episodes are started, with the one in progress at its foot. */
export function ListeningScreen({ title, children }: Props): ReactElement {
  const hasEpisode = useAppSelector(selectHasEpisode);
  return (
    <Screen
      header={<TopBar title={title} />}
      footer={hasEpisode && <NowPlayingBar />}
      footerColor="surface"
    >
      <OfflineNotice />
      {children}
    </Screen>
  );
}
