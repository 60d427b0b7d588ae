import { type Placeholder, sql } from 'drizzle-orm';
import type { Connection } from './connection';
import { memoizeByObject } from './memoize-by-object';

/**
 * Returns a function that prepares the query of `buildQuery` once for each connection. Use it for small statements
 * that commands repeat: drizzle takes longer to build one than SQLite takes to run it.
 */
export function defineStatement<Statement>(buildQuery: (connection: Connection) => { prepare(): Statement }) {
  return memoizeByObject((connection: Connection) => buildQuery(connection).prepare());
}

/** Returns an argument for drizzle's `limit`. With a bound limit, SQLite prepares the statement again on every run. */
export function createLiteralLimit(rowCount: number): Placeholder {
  return sql.raw(String(rowCount)) as unknown as Placeholder;
}
