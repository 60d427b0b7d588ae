import { eq, sql } from 'drizzle-orm';
import { DEVICE_ID_OFFSET } from '../../domain/sync/hybrid-timestamp';
import { createVersionVector, type VersionVector } from '../../domain/sync/version-vector';
import type { Connection } from '../connection';
import { USER_TABLES } from './table-registry';

/** Reads the vector of a home that was never shared from its rows, which can carry this phone's former device ids. */
export function calculateVersionVector(connection: Connection, homeId: string): VersionVector {
  const rows = USER_TABLES.filter(({ scope }) => scope === 'home').flatMap(({ table, columns }) => {
    const isInHome = eq(columns.homeId ?? table.id, homeId);
    return connection
      .select({ timestamp: sql<string>`max(timestamp)` })
      .from(
        sql`(select ${table.createdTimestamp} as timestamp from ${table} where ${isInHome}
          union all select value from ${table}, json_each(${table.fieldTimestamps}) where ${isInHome})`,
      )
      .groupBy(sql`substr(timestamp, ${DEVICE_ID_OFFSET + 1})`)
      .all();
  });
  return createVersionVector(rows.map(({ timestamp }) => timestamp));
}
