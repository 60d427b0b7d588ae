import { createEntryFields, getEntryChoice } from '../domain/health/food-log-entry';
import { listEntriesWithoutPieceSize } from '../storage/queries/food-log';
import { findProduct } from '../storage/queries/products';
import { foodLogEntries } from '../storage/schema/food-log';
import { updateRow } from '../storage/write-rows';
import type { CommandContext } from './command';
import { correctProduct } from './correct-product';

/** Stores `gramsPerPiece` in the product and in its food log entries where they lack one, so that it is asked once. */
export function savePieceSize(
  context: CommandContext,
  { productId, gramsPerPiece }: { productId: string | null; gramsPerPiece: number | undefined },
): void {
  if (productId === null || gramsPerPiece === undefined) return;
  if (findProduct(context.transaction, productId)?.gramsPerPiece === null) {
    correctProduct(context, { productId, correction: { gramsPerPiece } });
  }
  for (const entry of listEntriesWithoutPieceSize(context.transaction, productId)) {
    const { food, serving } = getEntryChoice(entry);
    const unitSizes = { ...food.unitSizes, pcs: gramsPerPiece };
    updateRow(context, foodLogEntries, entry.id, createEntryFields({ ...food, unitSizes }, serving));
  }
}
