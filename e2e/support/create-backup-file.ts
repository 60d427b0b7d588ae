import { openDatabase } from '../../bench/household/open-database';
import { createFakeCrypto } from '../../dev/fakes/fake-crypto';
import { addPackages } from '../../src/commands/add-packages';
import { createHome } from '../../src/commands/create-home';
import { runCommand } from '../../src/commands/run-command';
import { exportBackup } from '../../src/commands/transfer/export-backup';
import { runLongCommand } from '../../src/commands/transfer/run-long-command';
import { addDays, getLocalDate } from '../../src/domain/calendar/local-date';
import { collectBytes } from '../../src/domain/transfer/bytes';
import { createTransferCode } from '../../src/domain/transfer/transfer-code';

/** Returns the backup of the home `Yuva`, with a litre of each of `Süt 1` to `Süt <packageCount>`. */
export async function createBackupFile(packageCount: number): Promise<{ code: string; bytes: Uint8Array }> {
  const { connection } = await openDatabase();
  const now = new Date();
  const today = getLocalDate(now);
  const homeId = runCommand(connection, now, createHome, { name: 'Yuva' }).result;
  for (let number = 1; number <= packageCount; number += 1) {
    runCommand(connection, new Date(), addPackages, {
      homeId,
      product: { kind: 'name', name: `Süt ${number}` },
      size: { amountMilli: 1_000_000, unit: 'ml' },
      packageCount: 1,
      expiry: { date: addDays(today, 10 + number), kind: 'useBy' },
      priceKurus: null,
      purchasedOn: today,
    });
  }

  const crypto = createFakeCrypto();
  const code = createTransferCode(crypto);
  const bytes = await collectBytes((writeBytes) =>
    runLongCommand({ connection, now, reportProgress: () => {} }, exportBackup, {
      preferences: {},
      output: { crypto, code, writeBytes },
    }),
  );
  return { code, bytes };
}
