import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { countDaysBetween, type LocalDate } from '../../domain/calendar/local-date';
import { healthStrings } from '../../i18n/health';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/icon-button';
import { useAppTheme } from '../../ui/primitives';
import { TabHeader } from '../../ui/tab-header';
import { useToday } from '../data-access';

export function HealthHeader({
  date,
  onDateChange,
}: {
  date: LocalDate;
  onDateChange: (date: LocalDate) => void;
}) {
  const { datePicker } = useServices();
  const { colors, options } = useAppTheme();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDate(selectedDate: LocalDate) {
    setIsCalendarOpen(false);
    onDateChange(selectedDate);
  }

  return (
    <>
      <TabHeader overline={healthStrings.daysAgo(countDaysBetween(date, today))} title={healthStrings.title}>
        <IconButton
          icon={CalendarDays}
          label={healthStrings.pickDay}
          onPress={() => setIsCalendarOpen(!isCalendarOpen)}
        />
        <IconButton icon={User} label={healthStrings.profile} onPress={() => router.navigate('/profile')} />
      </TabHeader>
      {isCalendarOpen && (
        <datePicker.Calendar
          initialDate={date}
          isDark={options.colorScheme === 'dark'}
          accentColor={colors.primary}
          onSelect={selectDate}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
