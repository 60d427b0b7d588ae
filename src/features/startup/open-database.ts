import { hex } from '@scure/base';
import type { DatabaseOpenResult } from '../../services/database';
import type { Services } from '../../services/services';
import { prepareDatabase } from '../../storage/prepare-database';

const DEVICE_ID_BYTE_COUNT = 8;

/** `failed` covers an I/O error and a migration that was rolled back. */
export type StartupResult = DatabaseOpenResult | { status: 'failed' };

export type StartupFailure = Exclude<StartupResult['status'], 'opened'>;

export async function openDatabase({ database, crypto }: Services): Promise<StartupResult> {
  try {
    const result = await database.open();
    if (result.status === 'opened')
      await prepareDatabase(result.connection, hex.encode(crypto.getRandomBytes(DEVICE_ID_BYTE_COUNT)));
    return result;
  } catch (error) {
    console.error('Opening the database failed', error);
    return { status: 'failed' };
  }
}
