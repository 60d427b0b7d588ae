import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { LocalDate } from '../../domain/calendar/local-date';
import { parseDateInput } from '../../domain/calendar/parse-date';
import type { DateDirection } from '../../domain/calendar/parse-relative-date';
import { formatDateInput, formatFullDate } from '../../i18n/format-date';
import { formStrings } from '../../i18n/forms';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/icon-button';
import { Box, useAppTheme } from '../../ui/primitives';
import { TextField } from '../../ui/text-field';
import { useToday } from '../data-access';
import type { FieldBinding } from './form-text-field';

type DateFieldProps = { label: string; direction: DateDirection; placeholder?: string };

/** A date that is typed or picked from the system calendar. The date that was understood appears under the field. */
export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  direction,
  placeholder,
}: FieldBinding<Input, Output, string> & DateFieldProps) {
  const { datePicker } = useServices();
  const { colors, options } = useAppTheme();
  const today = useToday();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const parseResult = parseDateInput(value, today, direction);
  const date = parseResult.isValid ? parseResult.value.date : null;

  function toggleCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
  }

  function selectDate(selectedDate: LocalDate) {
    setIsCalendarOpen(false);
    onChange(formatDateInput(selectedDate));
  }

  return (
    <Box gap="s">
      <TextField
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        hint={date ? formatFullDate(date) : undefined}
        error={fieldState.error?.message}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        trailing={
          <IconButton
            variant="plain"
            icon={CalendarDays}
            label={formStrings.pickFromCalendar(label)}
            onPress={toggleCalendar}
          />
        }
      />
      {isCalendarOpen && (
        <datePicker.Calendar
          initialDate={date ?? today}
          isDark={options.colorScheme === 'dark'}
          accentColor={colors.primary}
          onSelect={selectDate}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </Box>
  );
}
