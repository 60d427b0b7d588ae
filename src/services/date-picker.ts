import type { ComponentType } from 'react';
import type { LocalDate } from '../domain/calendar/local-date';

export type CalendarProps = {
  initialDate: LocalDate;
  isDark: boolean;
  accentColor: string;
  onSelect: (date: LocalDate) => void;
  onDismiss: () => void;
};

export interface DatePicker {
  /** The system calendar, shown while mounted: inline on iOS, a dialog on Android. */
  Calendar: ComponentType<CalendarProps>;
}
