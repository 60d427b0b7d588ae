import type { SQLiteDatabase } from 'expo-sqlite';
import type { BindParams, Database, Statement } from 'sql.js';
import { createConnection } from '../../src/adapters/database/create-connection';

const RESTORED_PRAGMAS = ['foreign_keys', 'cache_size', 'journal_mode', 'temp_store'];

/**
 * Runs the production connection on a sql.js `database`, which stands in for expo-sqlite.
 * `onExecute` receives each source text before it runs.
 */
export function connectToSqlJs(database: Database, onExecute?: (source: string) => void) {
  const statements = new Map<string, Statement>();

  function executeSource(source: string, parameters: BindParams, readRow: (statement: Statement) => unknown) {
    onExecute?.(source);
    const statement = statements.get(source) ?? database.prepare(source);
    statements.set(source, statement);
    statement.bind(parameters);
    const rows: unknown[] = [];
    while (statement.step()) rows.push(readRow(statement));
    return { changes: database.getRowsModified(), getAllSync: () => rows };
  }

  function prepareSync(source: string) {
    return {
      executeSync: (parameters: BindParams) =>
        executeSource(source, parameters, (statement) => statement.getAsObject()),
      executeForRawResultSync: (parameters: BindParams) =>
        executeSource(source, parameters, (statement) => statement.get()),
      finalizeSync() {
        statements.get(source)?.free();
        statements.delete(source);
      },
    };
  }

  /** Returns the SQLite file. Must not be called inside a transaction. */
  function exportFile(): Uint8Array {
    // sql.js reopens the database in `export`, which frees every statement and resets every pragma.
    const assignments = RESTORED_PRAGMAS.map(
      (name) => `PRAGMA ${name} = ${database.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]}`,
    );
    const file = database.export();
    statements.clear();
    database.run(assignments.join('; '));
    return file;
  }

  return { connection: createConnection({ prepareSync } as unknown as SQLiteDatabase), exportFile };
}
