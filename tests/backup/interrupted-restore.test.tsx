import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { queueLookup } from '../../src/commands/lookup-queue';
import { updateBackupState } from '../../src/commands/update-backup-state';
import { MIN_QUEUE_INTERVAL_MS } from '../../src/features/lookup';
import type { ProductLookupResult } from '../../src/services/product-database';
import { listHomes } from '../../src/storage/queries/homes';
import { products } from '../../src/storage/schema/products';
import { buildProductRecord, listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { addTestHome, createTestDatabase, type TestHome } from '../support/test-database';
import { readUserTables, type SealedBytes, writeBackup } from '../support/transfer';
import { pickFile, pressWhenShown, waitForRole } from '../support/transfer-actions';
import { advanceTime, emitDeviceEvent } from '../support/user-actions';

let services: FakeServices, home: TestHome, backup: SealedBytes;

beforeEach(async () => {
  const formerHome = addTestHome(await createTestDatabase('b'));
  stockProduct(formerHome);
  backup = await writeBackup(formerHome);
  ({ services, home } = await createTestApp());
  stockProduct(home, { name: 'Ayran' });
  home.run(updateBackupState, { recoveryCode: backup.code });
});

/** Starts a restore that pauses after it has deleted the current rows. Returns the function that resumes it. */
async function startPausedRestore(): Promise<() => void> {
  let resumeRestore = () => {};
  const resumption = new Promise<void>((resolve) => (resumeRestore = resolve));
  const { openSealedBytes } = services.crypto;
  services.crypto.openSealedBytes = async (...parameters) => {
    if (listHomes(home.connection).length === 0) await resumption;
    return openSealedBytes(...parameters);
  };

  await pickFile(services, /^Yedekten geri yükle/, backup.bytes);
  await pressWhenShown('Geri yükle');
  await waitForRole('progressbar', 'Yedek geri yükleniyor');
  await advanceTime(100);
  expect(listHomes(home.connection)).toEqual([]);
  return resumeRestore;
}

test('cancelling a restore brings every row back', async () => {
  await launchApp(services, '/backup');
  const expected = readUserTables(home);
  const resumeRestore = await startPausedRestore();

  await pressWhenShown('Vazgeç');
  resumeRestore();

  await waitForRole('button', 'Yedek al');
  expect(readUserTables(home)).toEqual(expected);
});

test('a pantry that read the emptied tables shows its rows again after the user has left the restore', async () => {
  await launchApp(services, '/backup');
  const resumeRestore = await startPausedRestore();
  await emitDeviceEvent(() => services.clock.setTime(home.afterDays(1).now));

  await emitDeviceEvent(() => router.back());
  expect(screen.queryByText('Ayran')).toBeNull();
  resumeRestore();

  expect(await waitForRole('button', /^Ayran, 1 L/)).toBeVisible();
});

test('a lookup that started before a restore does not write to the restored data', async () => {
  let resolveLookup: ((result: ProductLookupResult) => void) | undefined;
  services.productDatabase.lookUpProduct = () => new Promise((resolve) => (resolveLookup = resolve));
  const record = buildProductRecord({ name: 'Kefir' });
  home.run(queueLookup, { barcode: record.barcode, hasFailed: false });
  await launchApp(services, '/backup');
  await advanceTime(MIN_QUEUE_INTERVAL_MS);
  const resumeRestore = await startPausedRestore();

  await emitDeviceEvent(() => resolveLookup!({ status: 'found', record }));
  resumeRestore();

  await waitForRole('button', /^Süt, 1 L/);
  expect(listRows(home, products).map(({ name }) => name)).toEqual(['Süt']);
});
