import type { ReactElement } from 'react';

import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { useItem } from '../../store/course/useItem';
import { Advice } from './Advice';
import { EntryList } from './EntryList';
import { OfflineNotice } from './OfflineNotice';

export function Situation({ route }: ScreenProps<'Situation'>): ReactElement {
  const situation = useItem('phrasebook', route.params.id);
  if (situation === undefined) return <Loading />;
  if (situation === null) return <Missing what="situation" />;

  const { title, advice, phrases, announcements } = situation;
  const heard = announcements.length > 0 ? ['You may hear', ...announcements] : [];
  const header = (
    <TopBar title={title}>{advice !== undefined && <Advice title={title} text={advice} />}</TopBar>
  );
  return (
    <Screen fixed header={header}>
      <EntryList items={[...phrases, ...heard]} header={<OfflineNotice situation={situation} />} />
    </Screen>
  );
}
