import type { Allergen } from '../../domain/product/allergen';
import { getFieldTimestamp } from '../../domain/sync/merge-rows';
import { coversTimestamp, type VersionVector } from '../../domain/sync/version-vector';
import { productCorrections } from '../schema/products';
import { updateRow, type WriteContext } from '../write-rows';
import type { RowMerge } from './read-home-changes';

/**
 * When two people entered a product's allergens without seeing each other's entry, the later write alone would
 * drop a warning. This writes the union over the merged correction.
 */
export function uniteConcurrentAllergens(
  context: WriteContext,
  { storedRow, receivedRow, mergedRow }: RowMerge,
  { ownVector, senderVector }: Record<'ownVector' | 'senderVector', VersionVector>,
): void {
  if (!storedRow) return;
  for (const field of ['allergens', 'traces']) {
    const isConcurrent =
      !coversTimestamp(senderVector, getFieldTimestamp(storedRow, field)) &&
      !coversTimestamp(ownVector, getFieldTimestamp(receivedRow, field));
    const allergens = [mergedRow, storedRow, receivedRow].flatMap(
      (row) => (row[field] as Allergen[] | null) ?? [],
    );
    if (isConcurrent && allergens.length > 0)
      updateRow(context, productCorrections, mergedRow.id, { [field]: [...new Set(allergens)] });
  }
}
