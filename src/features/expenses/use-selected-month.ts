import { router, useLocalSearchParams } from 'expo-router';
import { isLocalMonth, type LocalMonth } from '../../domain/calendar/local-month';

/**
 * The month is a route parameter, so that a form can return to it. The running month is stored as `current`,
 * so that an app left open moves on to the next one.
 */
export function useSelectedMonth(currentMonth: LocalMonth): [LocalMonth, (month: LocalMonth) => void] {
  const { month = 'current' } = useLocalSearchParams<{ month?: string }>();
  return [
    isLocalMonth(month) && month < currentMonth ? month : currentMonth,
    (nextMonth) => router.setParams({ month: nextMonth === currentMonth ? 'current' : nextMonth }),
  ];
}
