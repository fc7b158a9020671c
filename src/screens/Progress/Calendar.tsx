import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { selectToday } from '../../store/device';
import { useAppSelector } from '../../store/hooks';
import { selectXpByDay } from '../../store/progress/selectors';
import { formatDate } from '../../utils/calendar/localDate';
import { addMonths, monthOf, weeksOf, type Month } from '../../utils/calendar/month';
import { countOf } from '../../utils/text/count';
import { Day } from './Day';
import { selectFirstMonth } from './selectors';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Draws one month, however long the history is. */
export function Calendar(): ReactElement {
  const today = useAppSelector(selectToday);
  const xpByDay = useAppSelector(selectXpByDay);
  const firstMonth = useAppSelector(selectFirstMonth);
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? monthOf(today);

  const weeks = weeksOf(month);
  const earned = weeks.flat().flatMap(date => (date === null ? [] : (xpByDay[date] ?? [])));
  const title = formatDate(`${month}-01`, 'MMMM YYYY');
  const summary =
    earned.length > 0
      ? `${countOf(earned.length, 'active day')}, ${earned.reduce((sum, xp) => sum + xp)} XP`
      : month === monthOf(today)
        ? 'Earn XP to stitch today'
        : 'No active days';
  useAnnouncement(chosen && `${title}: ${summary}`);

  return (
    <Card style={styles.card}>
      <Stack row>
        <IconButton
          glyph={ChevronLeft}
          label="Previous month"
          disabled={month <= firstMonth}
          onPress={() => setChosen(addMonths(month, -1))}
        />
        <Stack grow>
          <Text preset="title" heading={2} center>
            {title}
          </Text>
          <Text preset="small" color="muted" center>
            {summary}
          </Text>
        </Stack>
        <IconButton
          glyph={ChevronRight}
          label="Next month"
          disabled={month >= monthOf(today)}
          onPress={() => setChosen(addMonths(month, 1))}
        />
      </Stack>
      <Stack role="table" aria-label={`Active days in ${title}`} gap="xs">
        <Stack role="row" row>
          {WEEKDAYS.map(weekday => (
            <Stack key={weekday} role="columnheader" accessible aria-label={weekday} grow>
              <Text preset="overline" color="muted" center maxFontSizeMultiplier={1.3}>
                {weekday.slice(0, 2)}
              </Text>
            </Stack>
          ))}
        </Stack>
        {weeks.map((week, row) => (
          <Stack key={row} role="row" row>
            {week.map((date, weekday) =>
              date === null ? (
                <Stack key={weekday} role="cell" grow />
              ) : (
                <Day key={weekday} date={date} today={today} xp={xpByDay[date]} />
              ),
            )}
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: space.sm } });
