import { dayNumber } from '../calendar/clock';
import { formatDate, type LocalDate } from '../calendar/localDate';
import type { CultureItem } from '../course/library';

/** Both ends are inside it. A missing end is no limit. */
type Window = Pick<CultureItem, 'activeFrom' | 'activeTo'>;

export const isOn = ({ activeFrom, activeTo }: Window, date: LocalDate): boolean =>
  (activeFrom ?? date) <= date && date <= (activeTo ?? date);

const lastDay = ({ activeTo }: Window) => (activeTo ? dayNumber(activeTo) : Number.MAX_VALUE);

/** The one that ends soonest comes first, since the others can wait. */
export const seasonsOn = <Season extends Window>(
  seasons: readonly Season[],
  date: LocalDate,
): Season[] => seasons.filter(season => isOn(season, date)).sort((a, b) => lastDay(a) - lastDay(b));

export const nextOpening = (seasons: readonly Window[], date: LocalDate): LocalDate | undefined =>
  seasons
    .flatMap(({ activeFrom }) => (activeFrom && activeFrom > date ? activeFrom : []))
    .sort()[0];

export const dayAndMonth = (date: LocalDate): string => formatDate(date, 'D MMMM');

/** How long a season that is on will last. */
export function timeLeft({ activeTo }: Window, date: LocalDate): string {
  if (!activeTo) return 'On now';
  return activeTo === date ? 'Last day' : `Until ${dayAndMonth(activeTo)}`;
}
