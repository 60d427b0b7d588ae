import { useSyncExternalStore } from 'react';
import { getLocalDate, type LocalDate } from '../../domain/calendar/local-date';
import { useServices } from '../../services/services-context';

/** Returns the current date, and renders again when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => getLocalDate(clock.getCurrentTime()));
}
