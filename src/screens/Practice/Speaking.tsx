import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Section } from '../../components/Section';
import { Motif } from '../../components/stitch/Motif';
import { DIGITS, HEADPHONES } from '../../components/stitch/patterns';
import { PORTRAIT, SPEECH } from './pictures';

const ENTRIES = [
  {
    route: 'Conversations',
    title: 'Conversations',
    detail: 'Take your turn',
    picture: SPEECH,
  },
  {
    route: 'HandsFree',
    title: 'Hands-free',
    detail: 'Speak as you walk',
    picture: HEADPHONES,
  },
  {
    route: 'AboutYou',
    title: 'About you',
    detail: 'Your own introduction',
    picture: PORTRAIT,
  },
  { route: 'Numbers', title: 'Numbers', detail: 'Prices, times and dates', picture: DIGITS },
] as const;

export function Speaking(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="Listen and speak">
      <CardList>
        {ENTRIES.map(({ route, picture, ...words }) => (
          <LinkRow
            key={route}
            {...words}
            picture={<Motif rows={picture} size={44} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </CardList>
    </Section>
  );
}
