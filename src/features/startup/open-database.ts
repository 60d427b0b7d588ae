import { createDeviceId } from '../../domain/sync/create-device-id';
import type { DatabaseOpenResult } from '../../services/database';
import type { Services } from '../../services/services';
import type { Connection } from '../../storage/connection';
import { prepareDatabase } from '../../storage/prepare-database';

/** `failed` covers an I/O error and a migration that was rolled back. */
export type StartupResult = DatabaseOpenResult | { status: 'failed' };

export type StartupFailure = Exclude<StartupResult['status'], 'opened'>;

export async function openDatabase({ database, crypto }: Services): Promise<StartupResult> {
  try {
    const result = await database.open();
    if (result.status === 'opened') await prepareDatabase(result.connection, createDeviceId(crypto));
    return result;
  } catch (error) {
    console.error('Opening the database failed', error);
    return { status: 'failed' };
  }
}

/** Archives the current file and opens an empty database in its place. */
export async function replaceDatabase(services: Services): Promise<Connection> {
  await services.database.archive();
  const result = await openDatabase(services);
  if (result.status !== 'opened')
    throw new Error(`Opening a new database gave the status "${result.status}"`);
  return result.connection;
}
