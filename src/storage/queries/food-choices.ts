import { createProductFood, findBundledFood } from '../../domain/health/create-food';
import { type FoodChoice, type FoodLogEntry, getEntryChoice } from '../../domain/health/food-log-entry';
import type { Meal } from '../../domain/health/meal';
import { rankRecentEntries } from '../../domain/health/rank-recent-entries';
import { convertServing, getDefaultServing, ONE_PIECE } from '../../domain/health/serving';
import type { Connection } from '../connection';
import type { StockKey } from '../stock-key';
import { listLatestEntries } from './food-log';
import { listActivePackages } from './packages';
import { findProduct } from './products';

/** About two weeks of a complete log. */
const RANKED_ENTRY_COUNT = 150;

function isInStock(connection: Connection, key: StockKey): boolean {
  return listActivePackages(connection, key).length > 0;
}

/** Returns a stored product, a catalogue food or a dish with its default serving. */
export function findFoodChoice(connection: Connection, homeId: string, foodKey: string): FoodChoice | null {
  const product = findProduct(connection, foodKey);
  const food = product ? createProductFood(product) : findBundledFood(foodKey);
  if (!food) return null;
  const changesStock = isInStock(connection, { homeId, productId: foodKey });
  const serving = getDefaultServing(food);
  // Stock that is counted in pieces of unknown size can only be taken in pieces.
  const needsPieces = changesStock && product && convertServing(food, serving, product.unit) === null;
  return { food, serving: needsPieces ? ONE_PIECE : serving, changesStock };
}

/** Returns what logs `entry` again: with its product's current values, and from the pantry if it came from there. */
export function getRepeatedChoice(connection: Connection, homeId: string, entry: FoodLogEntry): FoodChoice {
  const { food: loggedFood, serving, changesStock } = getEntryChoice(entry);
  const product = entry.productId === null ? null : findProduct(connection, entry.productId);
  if (!product) return { food: loggedFood, serving, changesStock: false };

  const food = createProductFood(product);
  return {
    food: {
      ...food,
      // The user may have entered values that the product lacks.
      per100: food.per100.kcal === null ? loggedFood.per100 : food.per100,
      unitSizes: { ...loggedFood.unitSizes, ...food.unitSizes },
    },
    serving,
    changesStock: changesStock && isInStock(connection, { homeId, productId: product.id }),
  };
}

export function listRecentEntries(connection: Connection, meal: Meal): FoodLogEntry[] {
  return rankRecentEntries(listLatestEntries(connection, RANKED_ENTRY_COUNT), meal);
}
