import { matchGenericFood } from '../domain/catalogue/match-generic-food';
import { deriveGramsPerPiece, getBarcodeProductId } from '../domain/product/product';
import type { ProductRecord } from '../domain/product/product-record';
import { updateCalculatedNutriScore } from '../storage/projection/calculated-nutri-score';
import { products } from '../storage/schema/products';
import { findRow, upsertRow } from '../storage/write-rows';
import type { CommandContext } from './command';

/** Stores fetched values and returns the product's id. The unit and the user's corrections stay as they are. */
export function saveProductRecord(context: CommandContext, record: ProductRecord): string {
  const productId = getBarcodeProductId(record.barcode);
  const storedRow = findRow(context.transaction, products, productId);
  upsertRow(context, products, productId, {
    ...record,
    name: record.name ?? storedRow?.name,
    genericFoodId: storedRow?.genericFoodId ?? matchGenericFood(record.name ?? '')?.id,
    category: record.category ?? storedRow?.category,
    gramsPerPiece:
      storedRow?.gramsPerPiece ?? deriveGramsPerPiece(record.packageSize, storedRow?.lastPackageSize ?? null),
    fetchedAtMs: context.now.getTime(),
  });
  updateCalculatedNutriScore(context, productId);
  return productId;
}
