import { countOf } from '../text/count';

const twoDigits = (amount: number) => String(amount).padStart(2, '0');

/** "2:07", "1:02:07". */
export function clockTime(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

/** "2 minutes 7 seconds", for screen readers. */
export function spokenTime(seconds: number): string {
  const rest = countOf(seconds % 60, 'second');
  return seconds < 60 ? rest : `${countOf(Math.floor(seconds / 60), 'minute')} ${rest}`;
}

/** "17 minutes". */
export const roughTime = (seconds: number): string =>
  countOf(Math.max(1, Math.round(seconds / 60)), 'minute');
