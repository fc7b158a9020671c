import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Loading } from '../../components/Loading';
import { Markdown } from '../../components/Markdown';
import { Missing } from '../../components/Missing';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { space } from '../../components/theme';
import { TopBar } from '../../components/TopBar';
import type { ScreenProps } from '../../navigation/routes';
import { useItem } from '../../store/course/useItem';
import { EntryList } from './EntryList';
import { OfflineNotice } from './OfflineNotice';

export function Situation({ route }: ScreenProps<'Situation'>): ReactElement {
  const situation = useItem('phrasebook', route.params.id);
  if (situation === undefined) return <Loading />;
  if (situation === null) return <Missing what="situation" />;

  const { title, advice, phrases, announcements } = situation;
  const heard = announcements.length > 0 ? ['You may hear', ...announcements] : [];
  const header = (
    <Stack gap="md" style={styles.header}>
      <OfflineNotice situation={situation} />
      {advice !== undefined && <Markdown>{advice}</Markdown>}
    </Stack>
  );
  return (
    <Screen fixed header={<TopBar title={title} />}>
      <EntryList items={[...phrases, ...heard]} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.lg } });
