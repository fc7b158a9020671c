import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Motif } from '../../components/stitch/Motif';
import { Text } from '../../components/Text';
import { radius, space, useColors } from '../../components/theme';
import { formatDate, type LocalDate } from '../../utils/calendar/localDate';

// prettier-ignore
const WREATH = [
  '..yyyy..',
  '.y....y.',
  'y......y',
  'y......y',
  'y......y',
  'y......y',
  '.y....y.',
  '..yyyy..',
];

const SIDE = 34;

interface Props {
  date: LocalDate;
  today: LocalDate;
  /** Undefined for a day without practice. */
  xp: number | undefined;
}

/** An active day is sewn round with a wreath, and today is underlined. */
export function Day({ date, today, xp }: Props): ReactElement {
  const colors = useColors();
  const isActive = xp !== undefined;
  const label = [
    formatDate(date, 'dddd D MMMM'),
    date === today && 'today',
    isActive ? `active, ${xp} XP` : date <= today && 'no XP',
  ];
  return (
    <View role="cell" accessible aria-label={label.filter(Boolean).join(', ')} style={styles.cell}>
      <View style={[styles.day, isActive && { backgroundColor: colors.sunflowerSoft }]}>
        {isActive && (
          <View style={StyleSheet.absoluteFill}>
            <Motif rows={WREATH} size={SIDE} />
          </View>
        )}
        <Text
          preset={isActive || date === today ? 'label' : 'small'}
          color={date === today ? 'action' : isActive ? 'ink' : 'muted'}
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(date, 'D')}
        </Text>
      </View>
      <View style={[styles.underline, date === today && { backgroundColor: colors.action }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', gap: space.xxs },
  day: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  underline: { width: SIDE / 2, height: 2, borderRadius: radius.round },
});
