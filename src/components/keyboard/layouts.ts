import type { Settings } from '../../store/settings';
import { ALPHABET } from '../../utils/text/script';

interface Layout {
  keys: string;
  /** Left out where the rows may be of any length. */
  columns?: number;
}

export const LAYOUTS: Record<Settings['keyboardLayout'], Layout> = {
  alphabet: { keys: `${ALPHABET}'-` },
  // The hyphen stands where a phone has Shift, and ґ needs no long press.
  standard: { keys: ['йцукенгшщзхї', "фівапролджє'", '-ячсмитьбюґ'].join(''), columns: 12 },
};
