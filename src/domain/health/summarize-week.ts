import { addDays, type LocalDate } from '../calendar/local-date';
import type { DateRange } from '../calendar/local-month';
import type { Intake } from './food-log-entry';
import {
  averageNutrients,
  type DayTotals,
  listDayTotals,
  listNutrientSources,
  type NutrientAverage,
} from './nutrient-totals';
import { SUGAR_REFERENCE_GRAMS } from './reference-intakes';

const WEEK_DAY_COUNT = 7;
const SUGAR_SOURCE_COUNT = 3;
const MIN_COMPARED_DAY_COUNT = 3;

type ComparedNutrient = 'kcal' | 'sugar';

export type Insight =
  | { kind: 'highSugarDays'; dayCount: number }
  | { kind: 'sugarSources'; sources: { name: string; share: number }[] }
  | { kind: 'change'; nutrient: ComparedNutrient; percent: number; hasUnknownEntries: boolean };

/** Returns the week that ends on `endDate` together with the week before it. */
export function getFortnightRange(endDate: LocalDate): DateRange {
  return { startDate: addDays(endDate, 1 - 2 * WEEK_DAY_COUNT), endDate };
}

function findHighSugarDays(days: DayTotals[]): Insight | null {
  // Rounded as in the chart, where a day shown as 50 g is not above 50 g.
  const dayCount = days.filter(
    ({ totals: { sugar } }) => sugar.value !== null && Math.round(sugar.value) > SUGAR_REFERENCE_GRAMS,
  ).length;
  return dayCount > 0 ? { kind: 'highSugarDays', dayCount } : null;
}

function findSugarSources(entries: Intake[]): Insight | null {
  const sources = listNutrientSources(entries, 'sugar').slice(0, SUGAR_SOURCE_COUNT);
  return sources.length > 0 ? { kind: 'sugarSources', sources } : null;
}

function findChange(
  nutrient: ComparedNutrient,
  current: NutrientAverage,
  previous: NutrientAverage,
): Insight | null {
  if (current.value === null || !previous.value) return null;
  if (Math.min(current.dayCount, previous.dayCount) < MIN_COMPARED_DAY_COUNT) return null;
  return {
    kind: 'change',
    nutrient,
    percent: Math.round((current.value / previous.value - 1) * 100),
    hasUnknownEntries: current.unknownEntryCount + previous.unknownEntryCount > 0,
  };
}

/** Summarizes the seven days that end on `endDate`. `entries` cover `getFortnightRange(endDate)`. */
export function summarizeWeek(entries: Intake[], endDate: LocalDate, today: LocalDate) {
  const fortnightDays = listDayTotals(entries, getFortnightRange(endDate));
  const days = fortnightDays.slice(WEEK_DAY_COUNT);
  const averages = averageNutrients(days, today);
  const previousAverages = averageNutrients(fortnightDays.slice(0, WEEK_DAY_COUNT), today);
  const previousEndDate = addDays(endDate, -WEEK_DAY_COUNT);
  const insights = [
    findHighSugarDays(days),
    findSugarSources(entries.filter(({ date }) => date > previousEndDate)),
    findChange('kcal', averages.kcal, previousAverages.kcal),
    findChange('sugar', averages.sugar, previousAverages.sugar),
  ].filter((insight) => insight !== null);
  return { days, averages, insights };
}
