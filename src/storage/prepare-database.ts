import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { configureConnection } from './configure-connection';
import type { Connection } from './connection';
import { registerDevice } from './device-clock';
import migrations from './migrations/migrations';

/** Migrates the database to the current schema. `newDeviceId` is stored only on first launch. */
export async function prepareDatabase(connection: Connection, newDeviceId: string): Promise<void> {
  // With foreign keys on, a migration that rebuilds a table deletes its child rows, and the pragma
  // has no effect inside the migrator's transaction.
  connection.run(sql`PRAGMA foreign_keys = OFF`);
  // The migrator uses only members that every synchronous driver has.
  await migrate(connection as ExpoSQLiteDatabase, migrations);
  configureConnection(connection);
  registerDevice(connection, newDeviceId);
}
