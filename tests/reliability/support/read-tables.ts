import { sql } from 'drizzle-orm';
import type { Connection } from '../../../src/storage/connection';

export type Tables = Record<string, Record<string, unknown>[]>;

/** Returns the stored rows of every table that SQLite lists, by table name. */
export function readTables(connection: Connection): Tables {
  const tables = connection.all<{ name: string }>(sql`select name from sqlite_master where type = 'table'`);
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      connection.all(sql`select * from ${sql.identifier(name)} order by 1, 2`),
    ]),
  );
}
