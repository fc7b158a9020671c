import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { createElement, type ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import type { TimePickerProps } from './types';

/** The pickers deal in instants. No zone changed its clocks on this date, so every time exists once. */
const PLAIN_DATE = '2017-06-14';

/** The system's picker: on iOS a control of its own, and on Android a dialog behind a button. */
export function TimePicker({ label, value, onChange, style, tint }: TimePickerProps): ReactElement {
  const time = moment(`${PLAIN_DATE}T${value}`);
  const picker = {
    mode: 'time' as const,
    value: time.toDate(),
    onValueChange: (_event: unknown, chosen: Date) => onChange(moment(chosen).format('HH:mm')),
  };
  if (Platform.OS === 'ios') {
    const look = { display: 'compact' as const, accentColor: tint };
    return createElement(DateTimePicker, { ...picker, ...look, accessibilityLabel: label });
  }

  const is24Hour = uses24HourClock();
  const shown = time.format(is24Hour ? 'HH:mm' : 'h:mm A');
  return createElement(
    Pressable,
    {
      role: 'button',
      'aria-label': `${label}: ${shown}`,
      android_ripple: { color: tint, foreground: true },
      onPress: () => DateTimePickerAndroid.open({ ...picker, is24Hour }),
    },
    createElement(Text, { style }, shown),
  );
}
