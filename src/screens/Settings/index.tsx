import { useNavigation } from '@react-navigation/native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { AddPasskey } from './AddPasskey';
import { Learning } from './Learning';
import { Leaving } from './Leaving';
import { Redownload } from './Redownload';
import { Reminder } from './Reminder';
import { SyncRow } from './SyncRow';

export function Settings(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<TopBar title="Settings" />}>
      <Learning />
      <Reminder />
      <Section title="Course">
        <CardList>
          <Redownload />
          <LinkRow
            icon={BookHeart}
            title="Credits"
            detail="Voices, writing, fonts and icons"
            onPress={() => navigation.navigate('Credits')}
          />
        </CardList>
      </Section>
      <Section title="Account">
        <CardList>
          <SyncRow />
          <AddPasskey />
        </CardList>
      </Section>
      <Leaving />
    </Screen>
  );
}
