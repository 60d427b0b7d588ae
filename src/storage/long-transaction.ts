import { sql } from 'drizzle-orm';
import type { Connection } from './connection';

function rollBack(connection: Connection): void {
  try {
    connection.run(sql`rollback`);
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk.
    console.warn('The rollback found no open transaction', error);
  }
}

/**
 * Runs `runSteps` in one transaction that stays open while it awaits, which drizzle's own cannot.
 * SQLite does not nest transactions, so a command that starts meanwhile throws before it writes.
 */
export async function runLongTransaction<Result>(
  connection: Connection,
  runSteps: () => Promise<Result>,
): Promise<Result> {
  connection.run(sql`begin`);
  try {
    const result = await runSteps();
    connection.run(sql`commit`);
    return result;
  } catch (error) {
    rollBack(connection);
    throw error;
  }
}
