import { addDays, countDaysBetween, type LocalDate } from '../calendar/local-date';
import type { DateRange } from '../calendar/local-month';
import { groupBy } from '../collections/group-by';
import { sumBy, sumNumbers } from '../collections/sum';
import type { Intake } from './food-log-entry';

export const GRAM_NUTRIENTS = ['protein', 'carbs', 'fat', 'sugar'] as const;
export const TRACKED_NUTRIENTS = ['kcal', ...GRAM_NUTRIENTS] as const;

export type TrackedNutrient = (typeof TRACKED_NUTRIENTS)[number];

/** `value` is `null` when no entry has the nutrient, and a lower bound when `unknownEntryCount` is above 0. */
export type NutrientTotal = { value: number | null; unknownEntryCount: number };

export type NutrientAverage = NutrientTotal & { dayCount: number };

export type DayTotals = {
  date: LocalDate;
  entryCount: number;
  totals: Record<TrackedNutrient, NutrientTotal>;
};

export function mapTrackedNutrients<Value>(getValue: (nutrient: TrackedNutrient) => Value) {
  const entries = TRACKED_NUTRIENTS.map((nutrient) => [nutrient, getValue(nutrient)]);
  return Object.fromEntries(entries) as Record<TrackedNutrient, Value>;
}

export function sumNutrient(entries: Pick<Intake, 'nutrients'>[], nutrient: TrackedNutrient): NutrientTotal {
  const values = entries.map(({ nutrients }) => nutrients[nutrient]).filter((value) => value !== null);
  return {
    value: values.length === 0 ? null : sumNumbers(values),
    unknownEntryCount: entries.length - values.length,
  };
}

/** Returns every day of the range, with or without entries. */
export function listDayTotals(entries: Intake[], { startDate, endDate }: DateRange): DayTotals[] {
  const entriesByDate = groupBy(entries, ({ date }) => date);
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    const dayEntries = entriesByDate.get(date) ?? [];
    const totals = mapTrackedNutrients((nutrient) => sumNutrient(dayEntries, nutrient));
    return { date, entryCount: dayEntries.length, totals };
  });
}

/** Returns the days with entries. Today is unfinished and would lower an average, so it counts only on its own. */
export function listAveragedDays(days: DayTotals[], today: LocalDate): DayTotals[] {
  const loggedDays = days.filter(({ entryCount }) => entryCount > 0);
  return loggedDays.length === 1 ? loggedDays : loggedDays.filter(({ date }) => date !== today);
}

export function averageNutrients(days: DayTotals[], today: LocalDate) {
  const averagedDays = listAveragedDays(days, today);
  return mapTrackedNutrients((nutrient): NutrientAverage => {
    const totals = averagedDays.flatMap(({ totals: { [nutrient]: total } }) =>
      total.value === null ? [] : [{ ...total, value: total.value }],
    );
    const dayCount = totals.length;
    return {
      value: dayCount === 0 ? null : sumBy(totals, ({ value }) => value) / dayCount,
      unknownEntryCount: sumBy(totals, ({ unknownEntryCount }) => unknownEntryCount),
      dayCount,
    };
  });
}

/** Returns the foods that supplied `nutrient`, largest first. `share` is a fraction of the known total. */
export function listNutrientSources(entries: Intake[], nutrient: TrackedNutrient) {
  const totalValue = sumNutrient(entries, nutrient).value;
  return [...groupBy(entries, ({ foodKey }) => foodKey)]
    .flatMap(([foodKey, foodEntries]) => {
      const { value, unknownEntryCount } = sumNutrient(foodEntries, nutrient);
      const name = foodEntries.at(-1)?.name;
      if (!value || !totalValue || !name) return [];
      const entryCount = foodEntries.length;
      return [{ foodKey, name, value, unknownEntryCount, entryCount, share: value / totalValue }];
    })
    .sort((left, right) => right.value - left.value);
}
