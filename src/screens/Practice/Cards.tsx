import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Motif } from '../../components/stitch/Motif';
import { HEADPHONES, SUNRISE } from '../../components/stitch/patterns';
import { CARDS } from './pictures';

const PICTURE_SIZE = 52;

export function Cards(): ReactElement {
  const navigation = useNavigation();
  return (
    <CardList>
      <LinkRow
        title="Daily review"
        detail="The words that are due, in sentences"
        picture={<Motif rows={SUNRISE} size={PICTURE_SIZE} />}
        onPress={() => navigation.navigate('Review')}
      />
      <LinkRow
        title="Flashcards"
        detail="From your saved words, a deck or a unit"
        picture={<Motif rows={CARDS} size={PICTURE_SIZE} />}
        onPress={() => navigation.navigate('Flashcards')}
      />
      <LinkRow
        title="Hands-free"
        detail="Answer aloud, with the screen off"
        picture={<Motif rows={HEADPHONES} size={PICTURE_SIZE} />}
        onPress={() => navigation.navigate('HandsFree')}
      />
    </CardList>
  );
}
