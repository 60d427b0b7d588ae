import { router } from 'expo-router';
import type { LocalDate } from '../../domain/calendar/local-date';
import { getLocalMonth } from '../../domain/calendar/local-month';
import { createExpenseSchema, type ExpenseInput } from './expense-schema';

/** Closes a saved form and shows its month, so that a backdated expense does not seem lost. */
export function returnToExpenses(savedInput: ExpenseInput, today: LocalDate): void {
  const { date } = createExpenseSchema(today).parse(savedInput);
  const month = getLocalMonth(date);
  router.dismissTo({
    pathname: '/expenses',
    params: { month: month === getLocalMonth(today) ? 'current' : month },
  });
}
