import initSqlJs from 'sql.js';
import { connectToSqlJs } from '../../dev/fakes/connect-to-sql-js';
import type { Command } from '../../src/commands/command';
import { createHome } from '../../src/commands/create-home';
import { runCommand } from '../../src/commands/run-command';
import { addDays, getInstant, getLocalDate, type LocalDate } from '../../src/domain/calendar/local-date';
import type { Connection } from '../../src/storage/connection';
import { prepareDatabase } from '../../src/storage/prepare-database';
import { undoChanges } from '../../src/storage/undo-changes';
import type { RowChange } from '../../src/storage/write-rows';

const DEFAULT_NOW = getInstant('2027-01-08', 12);

/** A home in a database, at a fixed time. The builders in `stock-builders.ts` take it. */
export type TestHome = {
  connection: Connection;
  homeId: string;
  now: Date;
  today: LocalDate;
  run<Input, Result>(command: Command<Input, Result>, input: Input): { result: Result; changes: RowChange[] };
  /** Takes the return value of `run` or of a builder. */
  undo(commandRun: { changes: RowChange[] }): void;
  /** Returns the same home at `now`. */
  atTime(now: Date): TestHome;
  /** Returns the same home at noon, `dayCount` days later. A negative count is in the past. */
  afterDays(dayCount: number): TestHome;
};

/** Returns an empty in-memory database with the production migrations applied. */
export async function createTestDatabase(deviceId = 'a'): Promise<Connection> {
  const { Database } = await initSqlJs();
  const { connection } = connectToSqlJs(new Database());
  await prepareDatabase(connection, deviceId);
  return connection;
}

/** Wraps an existing home of any connection, such as the one that a rendered app uses. */
export function getTestHome(connection: Connection, homeId: string, now = DEFAULT_NOW): TestHome {
  const today = getLocalDate(now);
  return {
    connection,
    homeId,
    now,
    today,
    run: (command, input) => runCommand(connection, now, command, input),
    undo: ({ changes }) => runCommand(connection, now, undoChanges, changes).result,
    atTime: (otherNow) => getTestHome(connection, homeId, otherNow),
    afterDays: (dayCount) => getTestHome(connection, homeId, getInstant(addDays(today, dayCount), 12)),
  };
}

/** Adds a home to any migrated connection and makes it the active one. */
export function addTestHome(connection: Connection, { name = 'Ev', now = DEFAULT_NOW } = {}): TestHome {
  return getTestHome(connection, runCommand(connection, now, createHome, { name }).result, now);
}

/** Returns the only home of a new in-memory database, at noon on 2027-01-08. */
export async function createTestHome(): Promise<TestHome> {
  return addTestHome(await createTestDatabase());
}
