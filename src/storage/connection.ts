import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** An open database or a transaction: expo-sqlite on a phone, sql.js in tests and in the browser preview. */
export type Connection = BaseSQLiteDatabase<'sync', unknown>;
