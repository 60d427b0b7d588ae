import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type DatabaseOpenResult =
  | { status: 'opened'; connection: BaseSQLiteDatabase<'sync', unknown> }
  /** The secure store rejected the read, for example before the first unlock. A retry can succeed. */
  | { status: 'keyUnavailable' }
  /** The database file exists and its key does not, for example after a system restore to another phone. */
  | { status: 'keyMissing' }
  /** The file is corrupt or was encrypted with another key. */
  | { status: 'unreadable' };

export interface Database {
  /** Opens the database, creating it on first launch. A file that does not open is never modified. */
  open(): Promise<DatabaseOpenResult>;
  /** Renames the current file and retains its key, so that the next `open` creates an empty database. */
  archive(): Promise<void>;
  /** Deletes the files and keys that `archive` retained. */
  deleteArchives(): Promise<void>;
}
