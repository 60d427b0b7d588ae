import type { Allergen } from '../domain/product/allergen';
import { listRecordAllergens, getAllergenUnion } from '../domain/product/merge-allergens';
import { deriveRenamedProduct } from '../domain/product/named-product';
import { updateCalculatedNutriScore } from '../storage/projection/calculated-nutri-score';
import { findCorrection } from '../storage/queries/products';
import { productCorrections, products } from '../storage/schema/products';
import { getRow, type RowValues, updateRow, upsertFields } from '../storage/write-rows';
import type { CommandContext } from './command';
import { queueContribution } from './contribution-queue';

/**
 * An `undefined` field is left as it is. `null` removes the correction, so that the fetched value applies.
 * `per100`, `dismissedAllergens` and `dismissedTraces` add to their stored values.
 */
export type ProductCorrection = RowValues<typeof productCorrections>;

function addToStoredCorrection(
  { transaction }: CommandContext,
  productId: string,
  correction: ProductCorrection,
): ProductCorrection {
  const stored = findCorrection(transaction, productId);

  // Dismissing an allergen that the record lacks would hide it when the record gains it.
  function keepDeclared(allergens: Allergen[], listName: 'allergens' | 'traces'): Allergen[] {
    const declared = listRecordAllergens(getRow(transaction, products, productId))[listName];
    return allergens.filter((allergen) => declared.includes(allergen));
  }

  const { per100, dismissedAllergens, dismissedTraces } = correction;
  return {
    ...correction,
    per100: per100 && { ...stored?.per100, ...per100 },
    dismissedAllergens:
      dismissedAllergens &&
      getAllergenUnion(stored?.dismissedAllergens, keepDeclared(dismissedAllergens, 'allergens')),
    dismissedTraces:
      dismissedTraces && getAllergenUnion(stored?.dismissedTraces, keepDeclared(dismissedTraces, 'traces')),
  };
}

function saveCorrection(context: CommandContext, productId: string, correction: ProductCorrection): void {
  const { name, gramsPerPiece = null } = correction;
  if (gramsPerPiece !== null && !(Number.isFinite(gramsPerPiece) && gramsPerPiece > 0)) {
    throw new RangeError(`gramsPerPiece must be a positive number, received ${gramsPerPiece}`);
  }
  upsertFields(context, productCorrections, productId, addToStoredCorrection(context, productId, correction));
  if (name) {
    const row = getRow(context.transaction, products, productId);
    updateRow(context, products, productId, deriveRenamedProduct(row, name));
  }
  updateCalculatedNutriScore(context, productId);
}

/**
 * Stores values that the user entered. They override fetched values, also after a refresh or a merge.
 * With `isContributed`, the corrected product is queued for the product database.
 */
export function correctProduct(
  context: CommandContext,
  {
    productId,
    correction,
    isContributed,
  }: { productId: string; correction: ProductCorrection; isContributed?: boolean },
): void {
  if (Object.values(correction).some((value) => value !== undefined))
    saveCorrection(context, productId, correction);
  if (isContributed) queueContribution(context, productId);
}
