import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { getInstant, getLocalDate } from '../domain/calendar/local-date';
import type { CalendarProps, DatePicker } from '../services/date-picker';

const MONDAY = 1;

function InlineCalendar({ initialDate, isDark, accentColor, onSelect }: CalendarProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale="tr-TR"
      value={getInstant(initialDate)}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onSelect(getLocalDate(date))}
    />
  );
}

/** The library's component resets the dialog's date whenever a callback prop changes identity. */
function CalendarDialog({ initialDate, onSelect, onDismiss }: CalendarProps) {
  const selectDate = useEffectEvent((date: Date) => onSelect(getLocalDate(date)));
  const dismissCalendar = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInstant(initialDate),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissCalendar(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate]);
  return null;
}

export const datePicker: DatePicker = {
  Calendar: Platform.OS === 'android' ? CalendarDialog : InlineCalendar,
};
