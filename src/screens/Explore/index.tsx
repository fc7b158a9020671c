import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { SeasonsOn } from '../../components/SeasonsOn';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Motif } from '../../components/stitch/Motif';
import { TopBar } from '../../components/TopBar';
import { BOOK, HEADPHONES, JUG, LETTER, SUITCASE } from './pictures';

const PICTURE = 60;

const CHAPTERS = [
  {
    route: 'Phrasebook',
    title: 'Phrasebook',
    detail: 'What to say today: in an emergency, on the way and as a guest.',
    picture: SUITCASE,
  },
  {
    route: 'GrammarList',
    title: 'Grammar',
    detail: 'Every pattern in plain English, with a few gaps to fill.',
    picture: LETTER,
  },
  {
    route: 'GuideList',
    title: 'Reading',
    detail: 'Signs, menus and messages, and stories in words that you know.',
    picture: BOOK,
  },
  {
    route: 'CultureFeed',
    title: 'Culture',
    detail: 'What to say as a guest, at the table and on the way.',
    picture: JUG,
  },
  {
    route: 'Podcasts',
    title: 'Podcasts',
    detail: 'Episodes to listen to, matched to your unit.',
    picture: HEADPHONES,
  },
] as const;

export function Explore(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<TopBar kind="tab" title="Explore" />}>
      <SeasonsOn limit={1} />
      <Section title="Contents">
        <CardList>
          {CHAPTERS.map(({ route, picture, ...wording }) => (
            <LinkRow
              key={route}
              {...wording}
              picture={
                <Stack align="center" justify="center" style={styles.picture}>
                  <Motif rows={picture} size={PICTURE} />
                </Stack>
              }
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </CardList>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { width: PICTURE, height: PICTURE } });
