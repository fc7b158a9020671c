import { useNavigation } from '@react-navigation/native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Bed from 'lucide-react-native/icons/bed';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import DoorOpen from 'lucide-react-native/icons/door-open';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Soup from 'lucide-react-native/icons/soup';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import type { Glyph } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import type { Situation } from '../../utils/course/phrasebook';

/** By situation id. Any other gets a speech bubble. */
const ICONS = new Map<string, Glyph>([
  ['emergencies', Ambulance],
  ['air-alerts', Siren],
  ['pharmacy', Pill],
  ['border', IdCard],
  ['train', TrainFront],
  ['taxi', CarTaxiFront],
  ['hotel', Bed],
  ['money', Wallet],
  ['directions', Signpost],
  ['food', Utensils],
  ['phone', Smartphone],
  ['arriving', DoorOpen],
  ['table', Soup],
  ['staying', House],
]);

export function SituationRow({ situation }: { situation: Situation }): ReactElement {
  const navigation = useNavigation();
  const { id, title, summary } = situation;
  return (
    <LinkRow
      icon={ICONS.get(id) ?? MessageCircle}
      title={title}
      detail={summary}
      onPress={() => navigation.navigate('Situation', { id })}
    />
  );
}
