import { sql } from 'drizzle-orm';
import { DEVICE_ID_OFFSET, getDeviceId } from '../../domain/sync/hybrid-timestamp';
import { createVersionVector, type VersionVector } from '../../domain/sync/version-vector';
import type { Connection } from '../connection';
import { getOwnTimestamp } from '../device-clock';
import { USER_TABLES } from './table-registry';

/** Reads the vector of a home that was never shared from its rows, which can carry this phone's former device ids. */
export function calculateVersionVector(connection: Connection, homeId: string): VersionVector {
  const ownTimestamp = getOwnTimestamp(connection);
  const deviceId = sql`substr(timestamp, ${DEVICE_ID_OFFSET + 1})`;
  const rows = USER_TABLES.filter(({ scope }) => scope === 'home').flatMap(({ table, columns }) => {
    // The `+` makes SQLite scan the table in page order, which is faster than visiting every row through an index.
    const isInHome = sql`+${columns.homeId ?? table.id} = ${homeId}`;
    return connection
      .select({ timestamp: sql<string>`max(timestamp)` })
      .from(
        sql`(select ${table.createdTimestamp} as timestamp from ${table} where ${isInHome}
          union all select value from ${table}, json_each(${table.fieldTimestamps})
          where ${isInHome} and ${table.fieldTimestamps} != '{}')`,
      )
      .where(sql`${deviceId} != ${getDeviceId(ownTimestamp)}`)
      .groupBy(deviceId)
      .all();
  });
  return createVersionVector([...rows.map(({ timestamp }) => timestamp), ownTimestamp]);
}
