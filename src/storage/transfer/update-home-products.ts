import { eq } from 'drizzle-orm';
import { groupBy } from '../../domain/collections/group-by';
import { hashRowVersions } from '../../domain/sync/hash-row-versions';
import { mergeRows, omitFields } from '../../domain/sync/merge-rows';
import { matchAnyValue, selectBatch, upsertBatch } from '../bulk-statements';
import type { Connection } from '../connection';
import { homeProducts } from '../schema/sharing';
import type { WriteContext } from '../write-rows';
import { getRowsById } from './get-rows-by-id';
import { USER_TABLES } from './table-registry';

export function getHomeProductId(homeId: string, productId: string): string {
  return `${homeId}:${productId}`;
}

export function listReferencedProductIds(connection: Connection, homeId: string): string[] {
  const rows = USER_TABLES.flatMap(({ table, scope, columns }) =>
    scope === 'home' && columns.homeId && columns.productId
      ? connection
          .selectDistinct({ id: columns.productId })
          .from(table)
          .where(eq(columns.homeId, homeId))
          .all()
      : [],
  );
  return [...new Set(rows.map(({ id }) => String(id)))];
}

/** Writes the `home_products` row of each product that is new to the home or has changed, so that it is sent. */
export function updateHomeProducts(context: WriteContext, homeId: string, productIds: string[]): void {
  const { transaction } = context;
  const getRowId = (productId: string) => getHomeProductId(homeId, productId);
  const storedRows = getRowsById(transaction, homeProducts, productIds.map(getRowId));
  const productRows = USER_TABLES.filter(({ scope }) => scope === 'product').flatMap(
    ({ table, localFields }) =>
      selectBatch(transaction, table, matchAnyValue(table.id, productIds)).map((row) =>
        omitFields(row, localFields),
      ),
  );

  const commonValues = {
    homeId,
    createdTimestamp: context.createTimestamp(),
    fieldTimestamps: {},
    isDeleted: false,
  };
  const changedRows = [...groupBy(productRows, ({ id }) => id)].flatMap(([productId, rows]) => {
    const row = { ...commonValues, id: getRowId(productId), productId, versionHash: hashRowVersions(rows) };
    const storedRow = storedRows.get(row.id);
    if (storedRow?.versionHash === row.versionHash) return [];
    return storedRow ? mergeRows(storedRow, row) : row;
  });
  upsertBatch(transaction, homeProducts, changedRows);
}
