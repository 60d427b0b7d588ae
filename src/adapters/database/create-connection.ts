import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult, SQLiteStatement } from 'expo-sqlite';

export const MAX_CACHED_STATEMENT_COUNT = 200;

type ExecuteStatement = (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>;

/** Returns a function that executes a source text with a cached statement, and reads all its rows. */
function createStatementCache(client: SQLiteDatabase) {
  // The least recently used statement is first.
  const statements = new Map<string, SQLiteStatement>();

  function storeStatement(source: string, statement: SQLiteStatement): void {
    statements.set(source, statement);
    if (statements.size <= MAX_CACHED_STATEMENT_COUNT) return;
    const [oldestSource = ''] = statements.keys();
    statements.get(oldestSource)?.finalizeSync();
    statements.delete(oldestSource);
  }

  return (source: string, executeStatement: ExecuteStatement) => {
    const statement = statements.get(source) ?? client.prepareSync(source);
    statements.delete(source);
    let result, rows: unknown[];
    try {
      result = executeStatement(statement);
      // A statement holds its read lock until it has returned its last row.
      rows = result.getAllSync();
    } catch (error) {
      // `finalizeSync` repeats the statement's last error, so a later eviction would fail another query.
      statement.finalizeSync();
      throw error;
    }
    storeStatement(source, statement);
    return {
      changes: result.changes,
      lastInsertRowId: result.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  };
}

/**
 * drizzle prepares a statement for every query and never finalizes it. It therefore gets a client with only the
 * members that it calls, which share a bounded cache of statements. Closing `client` finalizes the cached ones.
 */
export function createConnection(client: SQLiteDatabase) {
  const executeSource = createStatementCache(client);
  const cachingClient = {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        executeSource(source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        executeSource(source, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  };
  return drizzle(cachingClient as unknown as SQLiteDatabase);
}
