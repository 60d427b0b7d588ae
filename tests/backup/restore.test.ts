import { sql } from 'drizzle-orm';
import { createHome } from '../../src/commands/create-home';
import { editPackage } from '../../src/commands/edit-package';
import { restoreBackup } from '../../src/commands/transfer/restore-backup';
import { runLongCommand } from '../../src/commands/transfer/run-long-command';
import type { ReportProgress } from '../../src/domain/transfer/progress';
import { deviceState } from '../../src/storage/schema/device-state';
import { validateBackup } from '../../src/storage/transfer/validate-backup';
import { consumeStock, listRemainingAmounts, stockProduct } from '../support/stock-builders';
import { createTestHome, type TestHome } from '../support/test-database';
import {
  createEmptyPhone,
  joinHome,
  readDerivedTables,
  readUserTables,
  replaceColumn,
  restoreBytes,
  sendQrFrames,
  unlockBytes,
  writeBackup,
} from '../support/transfer';
import { fillEveryTable } from './fill-every-table';

let oldPhone: TestHome, newPhone: TestHome;

beforeEach(async () => {
  oldPhone = await createTestHome();
  newPhone = await createEmptyPhone(oldPhone);
});

async function restoreWithProgress(phone: TestHome, reportProgress: ReportProgress): Promise<void> {
  const backup = await validateBackup(await unlockBytes(await writeBackup(oldPhone)), () => {});
  return runLongCommand({ ...phone, reportProgress }, restoreBackup, backup);
}

test('the sample data has a row in every user table', async () => {
  await fillEveryTable(oldPhone);
  const emptyTables = Object.entries(readUserTables(oldPhone)).filter(([, rows]) => rows.length === 0);
  expect(emptyTables).toEqual([]);
});

test('an empty app gets every row back', async () => {
  await fillEveryTable(oldPhone);

  await restoreBytes(newPhone, await writeBackup(oldPhone));

  // The restore records the backup's date.
  expect(readUserTables(newPhone)).toEqual({
    ...readUserTables(oldPhone),
    backup_state: [expect.objectContaining({ lastBackupOn: '2027-01-08' })],
  });
  expect(readDerivedTables(newPhone)).toEqual(readDerivedTables(oldPhone));
});

test('rows written after the backup are removed', async () => {
  const backup = await writeBackup(oldPhone);
  stockProduct(oldPhone);
  await restoreBytes(oldPhone, backup);
  expect(readUserTables(oldPhone)).toMatchObject({ packages: [], products: [] });
});

test('a restored phone gets a new device id', async () => {
  await restoreBytes(oldPhone, await writeBackup(oldPhone));
  expect(oldPhone.connection.select().from(deviceState).all()[0]?.deviceId).toMatch(/^[0-9a-f]{16}$/);
});

test('an event after a restore sorts after restored ones from a clock that was ahead', async () => {
  const { productId, packageId } = stockProduct(oldPhone);
  oldPhone.afterDays(400).run(editPackage, { packageId, remainingMilli: 900_000 });
  await restoreBytes(newPhone, await writeBackup(oldPhone));

  consumeStock(newPhone, productId, { amountMilli: 100_000 });

  expect(listRemainingAmounts(newPhone, productId)).toEqual([800_000]);
});

test('a partner returns what the restored phone wrote after its backup', async () => {
  const partner = await joinHome(oldPhone, 'c');
  const backup = await writeBackup(oldPhone);
  const { productId } = stockProduct(oldPhone);
  await sendQrFrames(oldPhone, partner);
  await restoreBytes(oldPhone, backup);

  await sendQrFrames(partner, oldPhone);

  expect(listRemainingAmounts(oldPhone, productId)).toEqual([1_000_000]);
});

test('a restore that fails near its end changes nothing', async () => {
  stockProduct(oldPhone);
  const phone = await createTestHome();
  stockProduct(phone, { name: 'Un' });
  const expected = [readUserTables(phone), readDerivedTables(phone)];

  const restore = restoreWithProgress(phone, (fraction) => {
    if (fraction > 0.9) throw new Error('database or disk is full');
  });

  await expect(restore).rejects.toThrow('disk is full');
  expect([readUserTables(phone), readDerivedTables(phone)]).toEqual(expected);
});

test('a command that starts during a restore fails and does not disturb it', async () => {
  await restoreWithProgress(newPhone, () =>
    expect(() => newPhone.run(createHome, { name: 'Yazlık' })).toThrow(),
  );
  expect(readUserTables(newPhone).homes).toEqual(readUserTables(oldPhone).homes);
});

test('validation finds a missing reference without a database', async () => {
  stockProduct(oldPhone);
  const backup = await replaceColumn(await writeBackup(oldPhone), 'packages', 'productId', 'name:missing');
  await expect(validateBackup(await unlockBytes(backup), () => {})).rejects.toMatchObject({
    failure: 'invalidContent',
  });
});

test('a backup that would be refused is not written', async () => {
  stockProduct(oldPhone);
  oldPhone.connection.run(sql`update packages set purchased_on = 'dün'`);
  await expect(writeBackup(oldPhone)).rejects.toMatchObject({ failure: 'invalidContent' });
});
