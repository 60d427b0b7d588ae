import { sql } from 'drizzle-orm';
import type { Connection } from './connection';

/** SQLCipher decrypts every page that is not cached, and the default of 2 MB is less than a large pantry reads. */
const PAGE_CACHE_KIB = 16_384;

/** Sets the pragmas that last as long as `connection`. */
export function configureConnection(connection: Connection): void {
  connection.run(sql`PRAGMA foreign_keys = ON`);
  connection.run(sql.raw(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`));
}
