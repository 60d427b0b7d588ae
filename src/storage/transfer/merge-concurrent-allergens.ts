import { analyzeIngredients } from '../../domain/ingredients/analyze-ingredients';
import type { Allergen } from '../../domain/product/allergen';
import { getAllergenUnion } from '../../domain/product/merge-allergens';
import { getFieldTimestamp, type Row } from '../../domain/sync/merge-rows';
import { coversTimestamp, type VersionVector } from '../../domain/sync/version-vector';
import type { Connection } from '../connection';
import type { MergeableTable } from '../schema/mergeable-columns';
import { homeProducts } from '../schema/sharing';
import { areValuesEqual, findRow, updateRow, type WriteContext } from '../write-rows';
import type { RowMerge } from './read-home-changes';
import { getHomeProductId } from './update-home-products';

type Exchange = { homeId: string; ownVector: VersionVector; senderVector: VersionVector };

/**
 * Returns whether the phone with `row` and `vector` has received the write to `field` of `otherRow`. The vector
 * also covers writes from before the product was in the home, which were not sent. A phone that has merged
 * `otherRow` has its `createdTimestamp` or an earlier one.
 */
function hasReceivedWrite(row: Row, vector: VersionVector, otherRow: Row, field: string): boolean {
  return (
    row.createdTimestamp <= otherRow.createdTimestamp &&
    coversTimestamp(vector, getFieldTimestamp(otherRow, field))
  );
}

/** Returns the value of `field` that the merge discarded although the later writer had not seen it, or `null`. */
function findUnseenValue(
  connection: Connection,
  { storedRow, receivedRow }: RowMerge,
  { homeId, ownVector, senderVector }: Exchange,
  field: string,
): unknown {
  if (!storedRow || areValuesEqual(storedRow[field], receivedRow[field])) return null;
  const [earlierRow, laterRow, laterVector] =
    getFieldTimestamp(receivedRow, field) > getFieldTimestamp(storedRow, field)
      ? [storedRow, receivedRow, senderVector]
      : [receivedRow, storedRow, ownVector];
  const wasSeen =
    hasReceivedWrite(laterRow, laterVector, earlierRow, field) &&
    findRow(connection, homeProducts, getHomeProductId(homeId, storedRow.id)) !== null;
  return wasSeen ? null : earlierRow[field];
}

/**
 * When two phones wrote a product's allergens or ingredients concurrently, the later write alone would drop a
 * warning. This adds the earlier one's allergens to the merged row. Call it before `home_products` is merged.
 */
export function mergeConcurrentAllergens(
  context: WriteContext,
  table: MergeableTable,
  merge: RowMerge,
  exchange: Exchange,
): void {
  const { mergedRow } = merge;
  const findUnseen = (field: string) => findUnseenValue(context.transaction, merge, exchange, field);
  const unseenText = findUnseen('ingredientsText') as string | null;
  const textAnalysis = unseenText ? analyzeIngredients(unseenText) : null;

  for (const field of ['allergens', 'traces'] as const) {
    const mergedList = (mergedRow[field] as Allergen[] | null) ?? [];
    const union = getAllergenUnion(mergedList, findUnseen(field) as Allergen[] | null, textAnalysis?.[field]);
    if (union.some((allergen) => !mergedList.includes(allergen)))
      updateRow(context, table, mergedRow.id, { [field]: union });
  }
}
