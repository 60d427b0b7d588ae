import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult, SQLiteStatement } from 'expo-sqlite';

function executeAndFinalize(
  client: SQLiteDatabase,
  source: string,
  executeStatement: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>,
) {
  const statement = client.prepareSync(source);
  try {
    const result = executeStatement(statement);
    const rows = result.getAllSync();
    return {
      changes: result.changes,
      lastInsertRowId: result.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  } finally {
    statement.finalizeSync();
  }
}

/**
 * Neither drizzle nor the garbage collector finalizes a prepared statement, so every query would leak one.
 * drizzle therefore gets a client with only the members that it calls, each of which finalizes its statement.
 */
export function createConnection(client: SQLiteDatabase) {
  const finalizingClient = {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        executeAndFinalize(client, source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        executeAndFinalize(client, source, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  };
  return drizzle(finalizingClient as unknown as SQLiteDatabase);
}
