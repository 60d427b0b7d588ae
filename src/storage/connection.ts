import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/**
 * An open database or a transaction: expo-sqlite on a phone, sql.js in tests and in the browser preview.
 * Use `select()` and `returning()`: sql.js does not map the rows of `query.*` and reports no change count.
 */
export type Connection = BaseSQLiteDatabase<'sync', unknown>;
