import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

import { Icon } from '../Icon';

/** The box of a row whose role is `checkbox`. */
export function Tick({ checked }: { checked: boolean }): ReactElement {
  return checked ? (
    <Icon glyph={SquareCheck} color="action" fill="actionSoft" size={26} />
  ) : (
    <Icon glyph={Square} color="edge" size={26} />
  );
}
