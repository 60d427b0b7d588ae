import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { MealSlot } from '../../domain/health/food-log-entry';
import { getDefaultMeal, MEALS } from '../../domain/health/meal';
import { useServices } from '../../services/services-context';
import { useToday } from '../data-access';

const localDateSchema = z.iso.date();

/** A missing, invalid or future date is read as `today`. */
function parseLogDate(text: string | undefined, today: LocalDate): LocalDate {
  const date = localDateSchema.safeParse(text).data;
  return date !== undefined && date < today ? date : today;
}

/** Reads the route's `date` and `meal`. The meal defaults to the one that suits the time of day. */
export function useMealSlotParams(): MealSlot {
  const params = useLocalSearchParams<{ date?: string; meal?: string }>();
  const { clock } = useServices();
  return {
    date: parseLogDate(params.date, useToday()),
    meal: MEALS.find((meal) => meal === params.meal) ?? getDefaultMeal(clock.getCurrentTime()),
  };
}
