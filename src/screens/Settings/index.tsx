import { useNavigation } from '@react-navigation/native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { EarlierProgress } from '../../components/account/EarlierProgress';
import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopBar } from '../../components/TopBar';
import { selectEarlierUsers } from '../../store/account/lockedSlice';
import { useAppSelector } from '../../store/hooks';
import { AddPasskey } from './AddPasskey';
import { AllAudio } from './AllAudio';
import { Learning } from './Learning';
import { Leaving } from './Leaving';
import { Redownload } from './Redownload';
import { Reminder } from './Reminder';
import { SyncRow } from './SyncRow';

export function Settings(): ReactElement {
  const navigation = useNavigation();
  const earlierUsers = useAppSelector(selectEarlierUsers);
  return (
    <Screen header={<TopBar title="Settings" />}>
      <Learning />
      <Reminder />
      <Section title="Course">
        <CardList>
          <AllAudio />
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
          <LinkRow
            icon={LifeBuoy}
            title="Recovery key"
            detail="A way in without a passkey"
            onPress={() => navigation.navigate('RecoveryKey')}
          />
        </CardList>
        {earlierUsers.map(user => (
          <EarlierProgress key={user.userId} {...user} />
        ))}
      </Section>
      <Leaving />
    </Screen>
  );
}
