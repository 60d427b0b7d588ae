import type { Food, Serving } from '../domain/health/food';
import { createEntryFields, type FoodChoice, type MealSlot } from '../domain/health/food-log-entry';
import { findProduct } from '../storage/queries/products';
import { foodLogEntries } from '../storage/schema/food-log';
import { deleteRow, getRow, insertRow, updateRow } from '../storage/write-rows';
import { adjustEntryStock } from './adjust-entry-stock';
import { assertIntegerInRange, type CommandContext } from './command';
import { savePieceSize } from './save-piece-size';
import { type StockWithdrawal, takeStock } from './take-stock';

/** With a `withdrawal` whose outcome is `discarded`, the stock is thrown away and the food is not logged. */
export type FoodLogItem = { food: Food; serving: Serving; withdrawal?: StockWithdrawal };

/** Returns the ids of the new entries. Stock leaves the pantry today, whatever `slot.date` is. */
export function logFoods(
  context: CommandContext,
  { slot, items }: { slot: MealSlot; items: FoodLogItem[] },
): string[] {
  const entryIds: string[] = [];
  for (const { food, serving, withdrawal } of items) {
    assertIntegerInRange('serving.amountMilli', serving.amountMilli, 1);
    const action = withdrawal && takeStock(context, withdrawal);
    if (withdrawal?.outcome === 'discarded') continue;

    const product = food.productId === null ? null : findProduct(context.transaction, food.productId);
    if (product?.gramsPerPiece === null) {
      savePieceSize(context, { productId: product.id, gramsPerPiece: food.unitSizes.pcs });
    }
    const values = { ...createEntryFields(food, serving), ...slot, stockActionId: action?.actionId ?? null };
    entryIds.push(insertRow(context, foodLogEntries, values));
  }
  return entryIds;
}

export function editFoodLogEntry(
  context: CommandContext,
  { entryId, slot, food, serving, changesStock }: FoodChoice & { entryId: string; slot: MealSlot },
): void {
  assertIntegerInRange('serving.amountMilli', serving.amountMilli, 1);
  const entry = getRow(context.transaction, foodLogEntries, entryId);
  if (changesStock) adjustEntryStock(context, entry, { food, serving });
  if (entry.unitSizes.pcs === undefined) {
    savePieceSize(context, { productId: entry.productId, gramsPerPiece: food.unitSizes.pcs });
  }
  updateRow(context, foodLogEntries, entryId, { ...createEntryFields(food, serving), ...slot });
}

export function deleteFoodLogEntry(
  context: CommandContext,
  { entryId, returnsStock }: { entryId: string; returnsStock: boolean },
): void {
  const entry = getRow(context.transaction, foodLogEntries, entryId);
  if (returnsStock) adjustEntryStock(context, entry, null);
  deleteRow(context, foodLogEntries, entryId);
}
