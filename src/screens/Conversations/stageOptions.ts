import type { Option } from '../../components/ChoiceGroup';
import type { Stage } from '../../utils/conversation/stages';

/** The stages as they are offered. A learner who cannot speak types the last one. */
export const stageOptions = (canSpeak: boolean): Option<Stage>[] => [
  { value: 'tiles', label: 'With tiles', detail: 'You see what they say, with its English.' },
  { value: 'typing', label: 'By typing', detail: 'You see what they say in Ukrainian only.' },
  canSpeak
    ? { value: 'aloud', label: 'Aloud', detail: 'You only hear them, and speak your answer.' }
    : { value: 'aloud', label: 'By ear', detail: 'You only hear them, and type your answer.' },
];
