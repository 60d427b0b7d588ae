import { type SQL, sql } from 'drizzle-orm';
import { integer, type SQLiteColumn, type SQLiteTable, text } from 'drizzle-orm/sqlite-core';
import type { MergeableRow } from '../../domain/sync/merge-rows';

export type { MergeableRow };

export type MergeableTable = SQLiteTable & Record<keyof MergeableRow, SQLiteColumn>;

/**
 * The columns of every table that commands write. Commands set them only through `write-rows.ts`.
 *
 * A field's timestamp is its entry in `fieldTimestamps`, which lists the fields changed after the insert.
 * Without an entry it is `createdTimestamp`, unless the value is `null`: that field was never written.
 */
export function createMergeableColumns() {
  return {
    id: text('id').primaryKey(),
    createdTimestamp: text('created_timestamp').notNull(),
    fieldTimestamps: text('field_timestamps', { mode: 'json' })
      .$type<MergeableRow['fieldTimestamps']>()
      .notNull(),
    isDeleted: integer('is_deleted', { mode: 'boolean' }).notNull(),
  };
}

/** Matches the rows that are not deleted. With a bound value, SQLite prepares some joins again on every run. */
export function matchUndeleted(table: { isDeleted: SQLiteColumn }): SQL {
  return sql`${table.isDeleted} = 0`;
}
