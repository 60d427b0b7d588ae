import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { DEVICE_ID_OFFSET, getDeviceId } from '../../domain/sync/hybrid-timestamp';
import type { VersionVector } from '../../domain/sync/version-vector';
import type { MergeableTable } from '../schema/mergeable-columns';
import { homeProducts } from '../schema/sharing';
import type { HomeManifest } from './manifests';
import { listSharedTables } from './table-registry';
import type { RowSelection } from './write-row-batches';

function matchUncoveredTimestamp(timestamp: SQLWrapper, vector: VersionVector): SQL {
  const cases = vector.map((entry) => sql`when ${getDeviceId(entry)} then ${timestamp} > ${entry}`);
  return sql`case substr(${timestamp}, ${DEVICE_ID_OFFSET + 1}) ${sql.join(cases, sql` `)} else true end`;
}

/** Matches the rows with a write that `vector` does not cover, other than to `omittedFields`. */
function matchUncoveredRows(table: MergeableTable, vector: VersionVector, omittedFields: string[]) {
  if (vector.length === 0) return undefined;
  const uncoveredFields = sql`select 1 from json_each(${table.fieldTimestamps})
    where key not in ${omittedFields} and ${matchUncoveredTimestamp(sql`value`, vector)}`;
  return sql`(${matchUncoveredTimestamp(table.createdTimestamp, vector)}
    or (${table.fieldTimestamps} <> '{}' and exists (${uncoveredFields})))`;
}

/** Selects the rows and the fields that a container with `manifest` carries. */
export function selectHomeRows({ homeId, baseVector, includesFinances }: HomeManifest): RowSelection[] {
  // The unary plus keeps SQLite on the id index. With an index by home it would sort the table for each chunk.
  const matchRows = (table: MergeableTable, homeIdColumn: SQLWrapper, omittedFields: string[] = []) =>
    and(sql`+${homeIdColumn} = ${homeId}`, matchUncoveredRows(table, baseVector, omittedFields));
  const productIds = sql`select ${homeProducts.productId} from ${homeProducts}
    where ${matchRows(homeProducts, homeProducts.homeId)}`;

  return listSharedTables(includesFinances).map((definition) => {
    const { table, columns, scope, localFields, financialFields } = definition;
    const omittedFields = includesFinances ? localFields : [...localFields, ...financialFields];
    const condition =
      scope === 'product'
        ? sql`${table.id} in (${productIds})`
        : matchRows(table, columns.homeId ?? table.id, omittedFields);
    return { definition, condition, omittedFields };
  });
}
