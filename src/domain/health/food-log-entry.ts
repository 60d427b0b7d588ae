import type { LocalDate } from '../calendar/local-date';
import type { Nutrients } from '../product/nutrients';
import { calculateServingNutrients, type Food, type Serving } from './food';
import type { Meal } from './meal';

export type MealSlot = { date: LocalDate; meal: Meal };

export type FoodLogEntry = Food &
  Serving &
  MealSlot & { id: string; stockActionId: string | null; nutrients: Nutrients };

/** The fields of an entry that totals and reports read. */
export type Intake = Pick<
  FoodLogEntry,
  'date' | 'foodKey' | 'name' | 'nutrients' | 'nutriScore' | 'novaGroup'
>;

/** A food that is ready to be logged. */
export type FoodChoice = { food: Food; serving: Serving; changesStock: boolean };

export function getEntryChoice(entry: FoodLogEntry): FoodChoice {
  const { foodKey, productId, name, nutrientSource, per100, unitSizes, nutriScore, novaGroup } = entry;
  return {
    food: { foodKey, productId, name, nutrientSource, per100, unitSizes, nutriScore, novaGroup },
    serving: { amountMilli: entry.amountMilli, unit: entry.unit },
    changesStock: entry.stockActionId !== null,
  };
}

export function createEntryFields(food: Food, serving: Serving) {
  return { ...food, ...serving, nutrients: calculateServingNutrients(food, serving) };
}
