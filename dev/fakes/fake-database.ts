import { drizzle } from 'drizzle-orm/sql-js';
import type { SqlJsStatic } from 'sql.js';
import type { Database, DatabaseOpenResult } from '../../src/services/database';
import type { Connection } from '../../src/storage/connection';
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
  const logger = {
    logQuery(query: string) {
      if (/^(begin|commit|rollback)$/i.test(query)) isInTransaction = /^begin$/i.test(query);
      if (!isInTransaction && !/^\s*select\b/i.test(query)) writes.emit();
    },
  };
  let client = new sqlJs.Database(initialFile);
  let connection: Connection = drizzle(client, { logger });
  let openFailure: OpenFailure | null = null;
  let archiveCount = 0;

  return {
    get connection() {
      return connection;
    },
    get archiveCount() {
      return archiveCount;
    },
    open: async () => (openFailure ? { status: openFailure } : { status: 'opened', connection }),
    async archive() {
      client.close();
      client = new sqlJs.Database();
      connection = drizzle(client, { logger });
      openFailure = null;
      archiveCount += 1;
    },
    async deleteArchives() {
      archiveCount = 0;
    },
    setOpenFailure(status) {
      openFailure = status;
    },
    exportFile() {
      // sql.js reopens the database in `export`, which resets every pragma.
      const foreignKeys = Number(client.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0]);
      const file = client.export();
      client.run(`PRAGMA foreign_keys = ${foreignKeys}`);
      return file;
    },
    subscribeToWrites: writes.subscribe,
  };
}
