import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useAppSelector } from '../../store/hooks';
import { WAYS } from '../../utils/aboutYou/rehearsal';

const ROWS = {
  tiles: { icon: LayoutGrid, title: 'With tiles', detail: 'Build each answer from its words' },
  typing: { icon: Keyboard, title: 'By typing', detail: 'Write each answer from memory' },
  aloud: { icon: Mic, title: 'Aloud', detail: 'Say it, then hear the model' },
};

/** Asks how the learner wants to answer the host, and starts the round. */
export function WaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const canSpeak = useAppSelector(({ settings }) => settings.speaking && settings.listening);
  return (
    <Sheet title="How will you answer?" onClose={onClose}>
      <CardList>
        {WAYS.filter(way => canSpeak || way !== 'aloud').map(way => (
          <LinkRow
            key={way}
            {...ROWS[way]}
            onPress={() => {
              onClose();
              navigation.navigate('AboutYouRound', { way });
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
