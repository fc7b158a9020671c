import BellRing from 'lucide-react-native/icons/bell-ring';
import Compass from 'lucide-react-native/icons/compass';
import Ear from 'lucide-react-native/icons/ear';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import Target from 'lucide-react-native/icons/target';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { CardList } from '../../components/Card';
import type { Option } from '../../components/ChoiceGroup';
import { DAILY_GOAL_OPTIONS, GOAL_OPTIONS } from '../../components/goals';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/settings/SwitchRow';
import { selectPreferences } from '../../store/account/selectors';
import { profileChanged } from '../../store/account/slice';
import { useAppSelector } from '../../store/hooks';
import { settingsChanged, type Settings } from '../../store/settings';
import { ChoiceRow } from './ChoiceRow';
import { useSaving } from './useSaving';

const TRANSLITERATION: Option<Settings['transliteration']>[] = [
  { value: 'auto', label: 'In the first units', detail: 'Until you can read Cyrillic' },
  { value: 'on', label: 'Always', detail: 'Latin letters under the Ukrainian' },
  { value: 'off', label: 'Never', detail: 'Cyrillic alone' },
];

const KEYBOARD_LAYOUTS: Option<Settings['keyboardLayout']>[] = [
  { value: 'alphabet', label: 'Alphabetical', detail: 'Easiest while the letters are new' },
  {
    value: 'standard',
    label: 'As on a phone',
    detail: 'ЙЦУКЕН, the layout that Ukrainians type on',
  },
];

export function Learning(): ReactElement {
  const { goal, dailyGoalXp } = useAppSelector(selectPreferences);
  const { autoplay, listening, speaking, transliteration, keyboardLayout, chime } = useAppSelector(
    state => state.settings,
  );
  const { save, error } = useSaving();
  return (
    <Section title="Learning">
      <CardList>
        <ChoiceRow
          icon={Target}
          label="Daily goal"
          options={DAILY_GOAL_OPTIONS}
          value={dailyGoalXp}
          onChange={value => save(profileChanged({ dailyGoalXp: value }))}
        />
        <ChoiceRow
          icon={Compass}
          label="Reason for learning"
          options={GOAL_OPTIONS}
          value={goal}
          onChange={value => save(profileChanged({ goal: value }))}
        />
        <ChoiceRow
          icon={Languages}
          label="Transliteration"
          options={TRANSLITERATION}
          value={transliteration}
          onChange={value => save(settingsChanged({ transliteration: value }))}
        />
        <ChoiceRow
          icon={Keyboard}
          label="Ukrainian keyboard"
          options={KEYBOARD_LAYOUTS}
          value={keyboardLayout}
          onChange={value => save(settingsChanged({ keyboardLayout: value }))}
        />
        <SwitchRow
          icon={Volume2}
          title="Autoplay"
          detail="Hear each word as it appears"
          value={autoplay}
          onChange={value => save(settingsChanged({ autoplay: value }))}
        />
        <SwitchRow
          icon={BellRing}
          title="Chime and vibration"
          detail="When an answer is checked"
          value={chime}
          onChange={value => save(settingsChanged({ chime: value }))}
        />
        <SwitchRow
          icon={Ear}
          title="Listening"
          detail="Turn off to do exercises in writing"
          value={listening}
          onChange={value => save(settingsChanged({ listening: value }))}
        />
        <SwitchRow
          icon={Mic}
          title="Speaking"
          detail="Be asked to say phrases aloud"
          value={speaking}
          onChange={value => save(settingsChanged({ speaking: value }))}
        />
      </CardList>
      {error !== undefined && <Notice tone="error">{error}</Notice>}
    </Section>
  );
}
