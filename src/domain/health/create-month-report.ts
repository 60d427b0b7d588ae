import type { LocalDate } from '../calendar/local-date';
import { getMonthRange, type LocalMonth } from '../calendar/local-month';
import { sumBy } from '../collections/sum';
import { KCAL_PER_GRAM } from '../product/conversion-factors';
import { NUTRI_SCORE_GRADES } from '../product/scores';
import type { Intake } from './food-log-entry';
import {
  averageNutrients,
  type DayTotals,
  listAveragedDays,
  listDayTotals,
  listNutrientSources,
  sumNutrient,
} from './nutrient-totals';

/** A day is on target when its energy differs from the target by at most this fraction. */
export const TARGET_TOLERANCE = 0.1;

const TOP_FOOD_COUNT = 5;
const MACROS = ['protein', 'carbs', 'fat'] as const;
const NOVA_GROUPS = [1, 2, 3, 4] as const;

export type Share<Key> = { key: Key; fraction: number };

/** The result is empty when no key has energy. */
function listEnergyShares<Key>(keys: readonly Key[], getKcal: (key: Key) => number | null): Share<Key>[] {
  const parts = keys.map((key) => ({ key, kcal: getKcal(key) ?? 0 }));
  const totalKcal = sumBy(parts, ({ kcal }) => kcal);
  return totalKcal === 0 ? [] : parts.map(({ key, kcal }) => ({ key, fraction: kcal / totalKcal }));
}

/** An entry that lacks one macronutrient is left out, because it would inflate the other two. */
function listMacroShares(entries: Intake[]) {
  const completeEntries = entries.filter(({ nutrients }) =>
    MACROS.every((macro) => nutrients[macro] !== null),
  );
  return listEnergyShares(MACROS, (macro) => {
    const grams = sumNutrient(completeEntries, macro).value;
    return grams === null ? null : grams * KCAL_PER_GRAM[macro];
  });
}

/** The last share, with the key `null`, is that of the entries without a score. */
function listScoreShares<Score>(
  entries: Intake[],
  scores: readonly Score[],
  getScore: (entry: Intake) => Score | null,
) {
  return listEnergyShares([...scores, null], (score) => {
    const scoreEntries = entries.filter((entry) => getScore(entry) === score);
    return sumNutrient(scoreEntries, 'kcal').value;
  });
}

/** A day with an entry of unknown energy is not assessed. */
function countTargetDays(days: DayTotals[], targetKcal: number) {
  const dailyKcal = days.flatMap(({ totals: { kcal } }) =>
    kcal.value === null || kcal.unknownEntryCount > 0 ? [] : [kcal.value],
  );
  const isOnTarget = (kcal: number) => Math.abs(kcal - targetKcal) <= targetKcal * TARGET_TOLERANCE;
  return { assessedDayCount: dailyKcal.length, onTargetDayCount: dailyKcal.filter(isOnTarget).length };
}

/** `entries` are those of `month`. Returns `null` when there are none. */
export function createMonthReport(
  entries: Intake[],
  { month, today, targetKcal }: { month: LocalMonth; today: LocalDate; targetKcal: number | null },
) {
  if (entries.length === 0) return null;
  const days = listDayTotals(entries, getMonthRange(month));
  return {
    days,
    averages: averageNutrients(days, today),
    targetDays: targetKcal === null ? null : countTargetDays(listAveragedDays(days, today), targetKcal),
    macroShares: listMacroShares(entries),
    nutriScoreShares: listScoreShares(entries, NUTRI_SCORE_GRADES, ({ nutriScore }) => nutriScore),
    novaShares: listScoreShares(entries, NOVA_GROUPS, ({ novaGroup }) => novaGroup),
    topFoods: listNutrientSources(entries, 'kcal').slice(0, TOP_FOOD_COUNT),
  };
}

export type MonthReport = NonNullable<ReturnType<typeof createMonthReport>>;
