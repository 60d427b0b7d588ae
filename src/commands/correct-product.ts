import { guessProductFields } from '../domain/product/named-product';
import { productCorrections, products } from '../storage/schema/products';
import { findRow, type RowValues, updateRow, upsertFields } from '../storage/write-rows';
import type { CommandContext } from './command';

/** An `undefined` field is left as it is. `null` removes the correction, so that the fetched value applies. */
export type ProductCorrection = RowValues<typeof productCorrections>;

function updateGuessedFields(context: CommandContext, productId: string, name: string): void {
  const { category, genericFoodId } = guessProductFields(name);
  const storedCategory = findRow(context.transaction, products, productId)?.category ?? 'other';
  updateRow(context, products, productId, {
    genericFoodId,
    category: storedCategory === 'other' ? category : undefined,
  });
}

/** Stores values that the user entered. They override fetched values, also after a refresh or a merge. */
export function correctProduct(
  context: CommandContext,
  { productId, correction }: { productId: string; correction: ProductCorrection },
): void {
  if (Object.values(correction).every((value) => value === undefined)) return;
  const { gramsPerPiece = null } = correction;
  if (gramsPerPiece !== null && !(Number.isFinite(gramsPerPiece) && gramsPerPiece > 0)) {
    throw new RangeError(`gramsPerPiece must be a positive number, received ${gramsPerPiece}`);
  }
  upsertFields(context, productCorrections, productId, correction);
  if (correction.name) updateGuessedFields(context, productId, correction.name);
}
