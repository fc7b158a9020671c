import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { Strength } from '../../utils/review/stage';
import type { Glyph } from '../Icon';
import type { ColorName } from '../theme';

export const STRENGTH_LOOKS: Record<Strength, { name: string; glyph: Glyph; color: ColorName }> = {
  strong: { name: 'Strong', glyph: ShieldCheck, color: 'correct' },
  fading: { name: 'Fading', glyph: Hourglass, color: 'muted' },
  due: { name: 'Due', glyph: RefreshCw, color: 'action' },
};
