import type { SqlJsStatic } from 'sql.js';
import type { Database, DatabaseOpenResult } from '../../src/services/database';
import type { Connection } from '../../src/storage/connection';
import { connectToSqlJs } from './connect-to-sql-js';
import { createEmitter } from './observable';

type OpenFailure = Exclude<DatabaseOpenResult['status'], 'opened'>;

export type FakeDatabase = Database & {
  /** The connection that `open` returns. It has no tables until `prepareDatabase` has run. */
  readonly connection: Connection;
  readonly archiveCount: number;
  /** Makes `open` return `status` until it is set to `null` or the database is archived. */
  setOpenFailure(status: OpenFailure | null): void;
  /** Returns the SQLite file. Must not be called inside a transaction. */
  exportFile(): Uint8Array;
  /** Calls `listener` before each commit and each write outside a transaction. Returns an unsubscribe function. */
  subscribeToWrites(listener: () => void): () => void;
};

/** Real SQLite in memory, starting from `initialFile` when given. */
export function createFakeDatabase(sqlJs: SqlJsStatic, initialFile?: Uint8Array): FakeDatabase {
  const writes = createEmitter();
  let isInTransaction = false;
  function detectWrite(source: string): void {
    if (/^(begin|commit|rollback)$/i.test(source)) isInTransaction = /^begin$/i.test(source);
    if (!isInTransaction && !/^\s*select\b/i.test(source)) writes.emit();
  }
  let database = new sqlJs.Database(initialFile);
  let client = connectToSqlJs(database, detectWrite);
  let openFailure: OpenFailure | null = null;
  let archiveCount = 0;

  return {
    get connection() {
      return client.connection;
    },
    get archiveCount() {
      return archiveCount;
    },
    open: async () =>
      openFailure ? { status: openFailure } : { status: 'opened', connection: client.connection },
    async archive() {
      database.close();
      database = new sqlJs.Database();
      client = connectToSqlJs(database, detectWrite);
      openFailure = null;
      archiveCount += 1;
    },
    async deleteArchives() {
      archiveCount = 0;
    },
    setOpenFailure(status) {
      openFailure = status;
    },
    exportFile: () => client.exportFile(),
    subscribeToWrites: writes.subscribe,
  };
}
