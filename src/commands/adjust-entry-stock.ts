import { sumBy } from '../domain/collections/sum';
import type { Food, Serving } from '../domain/health/food';
import type { FoodLogEntry } from '../domain/health/food-log-entry';
import { convertServing } from '../domain/health/serving';
import { type EntryStock, findEntryStock } from '../storage/queries/entry-stock';
import { stockEvents } from '../storage/schema/stock';
import { deleteRow } from '../storage/write-rows';
import type { CommandContext } from './command';
import { rewriteSubtraction } from './rewrite-subtraction';

/** `null` is a deletion. */
type Replacement = { food: Food; serving: Serving } | null;

/** Returns how much more stock `replacement` takes than `entry` did. The result is negative when it takes less. */
export function calculateStockChangeMilli(
  entry: FoodLogEntry,
  { events, unit }: EntryStock,
  replacement: Replacement,
): number {
  const previousMilli = convertServing(entry, entry, unit) ?? sumBy(events, ({ takenMilli }) => takenMilli);
  const nextMilli = replacement ? convertServing(replacement.food, replacement.serving, unit) : 0;
  if (nextMilli === null) {
    throw new RangeError(
      `The serving of entry "${entry.id}" cannot be converted to the stock's unit "${unit}"`,
    );
  }
  return nextMilli - previousMilli;
}

/**
 * Moves the stock by the difference between `entry` and its `replacement`.
 * It corrects the original events, newest first, so that the consumption rate is corrected too.
 */
export function adjustEntryStock(
  context: CommandContext,
  entry: FoodLogEntry,
  replacement: Replacement,
): void {
  const stock = findEntryStock(context.transaction, entry);
  if (!stock) return;

  let changeMilli = calculateStockChangeMilli(entry, stock, replacement);
  for (const { eventId, takenMilli } of stock.events) {
    if (changeMilli === 0) return;
    const amountMilli = Math.max(0, takenMilli + changeMilli);
    if (amountMilli === 0) deleteRow(context, stockEvents, eventId);
    else rewriteSubtraction(context, eventId, { amountMilli });
    changeMilli -= amountMilli - takenMilli;
  }
}
