import { type Control, useWatch } from 'react-hook-form';
import type { LocalDate } from '../../domain/calendar/local-date';
import { parseDateInput } from '../../domain/calendar/parse-date';
import type { ExpenseFields } from '../../domain/expenses/expense';
import { useToday } from '../data-access';
import type { ExpenseInput } from '../expense-form';

/** Returns the date in the form, or `null` while it is invalid. */
export function useReceiptDate(control: Control<ExpenseInput, unknown, ExpenseFields>): LocalDate | null {
  const result = parseDateInput(useWatch({ control, name: 'date' }), useToday(), 'past');
  return result.isValid ? result.value.date : null;
}
