import { useEffect, useState } from 'react';
import { Button, StyleSheet, TextInput, View } from 'react-native';
import type { LocalDate } from '../../src/domain/calendar/local-date';
import type { CalendarProps, DatePicker } from '../../src/services/date-picker';
import { createEmitter } from './observable';

export type FakeDatePicker = DatePicker & {
  /** Selects `date` in the mounted calendar. Throws when none is mounted. */
  selectDate(date: LocalDate): void;
};

const styles = StyleSheet.create({
  calendar: { gap: 8, padding: 12 },
  input: { padding: 12, borderRadius: 8, backgroundColor: '#FFFFFF', color: '#000000' },
});

export function createFakeDatePicker(): FakeDatePicker {
  const selections = createEmitter<LocalDate>();

  function Calendar({ initialDate, accentColor, onSelect, onDismiss }: CalendarProps) {
    const [text, setText] = useState<string>(initialDate);
    useEffect(() => selections.subscribe(onSelect), [onSelect]);
    const isValid = new Date(text).toJSON()?.slice(0, 10) === text;
    return (
      <View style={styles.calendar}>
        <TextInput aria-label="Date (YYYY-MM-DD)" value={text} onChangeText={setText} style={styles.input} />
        <Button title="Select date" color={accentColor} disabled={!isValid} onPress={() => onSelect(text)} />
        <Button title="Dismiss calendar" color={accentColor} onPress={onDismiss} />
      </View>
    );
  }

  return {
    Calendar,
    selectDate(date) {
      if (!selections.hasListeners()) throw new Error(`No Calendar is mounted to receive ${date}`);
      selections.emit(date);
    },
  };
}
