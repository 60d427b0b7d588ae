import { groupBy } from '../collections/group-by';
import type { FoodLogEntry } from './food-log-entry';
import type { Meal } from './meal';

/**
 * Returns one entry for each food: first the foods most often eaten at `meal`, then the others by recency.
 * `entries` are newest first. The result holds a food's latest entry at `meal`, or else its latest one.
 */
export function rankRecentEntries<Entry extends Pick<FoodLogEntry, 'foodKey' | 'meal'>>(
  entries: Entry[],
  meal: Meal,
): Entry[] {
  return [...groupBy(entries, ({ foodKey }) => foodKey).values()]
    .map((foodEntries) => ({ foodEntries, mealEntries: foodEntries.filter((entry) => entry.meal === meal) }))
    .sort((left, right) => right.mealEntries.length - left.mealEntries.length)
    .flatMap(({ foodEntries, mealEntries }) => [...mealEntries, ...foodEntries].slice(0, 1));
}
