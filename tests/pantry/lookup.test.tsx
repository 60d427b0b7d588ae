import { screen } from '@testing-library/react-native';
import { queueLookup } from '../../src/commands/lookup-queue';
import { reserveProductRead } from '../../src/features/lookup';
import type { ProductLookupResult } from '../../src/services/product-database';
import type { Services } from '../../src/services/services';
import { listPendingLookups } from '../../src/storage/queries/pending-lookups';
import { pendingLookups } from '../../src/storage/schema/pending-lookups';
import { eraseAllData } from '../support/settings-actions';
import { buildProductRecord, listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp, restartApp } from '../support/test-app';
import { advanceTime, pressButton, pressControl, scanBarcode, typeText } from '../support/user-actions';

const MILK = buildProductRecord();

/** Keeps the next lookup in flight. The returned function ends it. */
function holdLookup({ productDatabase }: Services) {
  let resolveLookup: (result: ProductLookupResult) => void;
  jest
    .spyOn(productDatabase, 'lookUpProduct')
    .mockReturnValueOnce(new Promise((resolve) => (resolveLookup = resolve)));
  return async (result: ProductLookupResult) => {
    resolveLookup(result);
    await advanceTime(100);
  };
}

test('an unknown barcode is saved with a name alone, which is capitalized', async () => {
  const { services } = await createTestApp();
  await launchApp(services);

  await scanBarcode(services, MILK.barcode);
  await typeText('Ürün adı', 'tarhana');
  await pressButton('Kilere ekle');

  expect(screen.getByRole('button', { name: /^Tarhana, 1 adet/ })).toBeVisible();
});

test('a record without a name or size is saved with a name alone and keeps its grade', async () => {
  const { services } = await createTestApp();
  services.productDatabase.addRecord({ ...MILK, name: null, packageSize: null });
  await launchApp(services);

  await scanBarcode(services, MILK.barcode);
  await typeText('Ürün adı', 'Kefir');
  await pressButton('Kilere ekle');

  expect(screen.getByRole('button', { name: /^Kefir, 1 adet.*Nutri-Score B/ })).toBeVisible();
});

test("a scan's lookup stays queued when it is cancelled", async () => {
  const { services, home } = await createTestApp();
  holdLookup(services);
  await launchApp(services);
  await scanBarcode(services, MILK.barcode);

  await restartApp(services);

  expect(listPendingLookups(home.connection)).toMatchObject([{ barcode: MILK.barcode }]);
});

test('a stored product opens without a request', async () => {
  const { services, home } = await createTestApp();
  stockProduct(home, { product: { kind: 'record', record: MILK } });
  await launchApp(services);

  await scanBarcode(services, MILK.barcode);

  expect(screen.getByLabelText('Paket miktarı')).toHaveDisplayValue('1 L');
  expect(services.productDatabase.requestedBarcodes).toEqual([]);
});

test('a product fetched over 30 days ago is refreshed when it is scanned', async () => {
  const { services, home } = await createTestApp();
  stockProduct(home.afterDays(-31), { product: { kind: 'record', record: MILK } });
  services.productDatabase.addRecord({ ...MILK, nutriScore: 'C' });
  await launchApp(services);

  await scanBarcode(services, MILK.barcode);

  expect(screen.getByRole('group', { name: /, Nutri-Score C$/ })).toBeVisible();
});

test('a lookup that times out after 8 seconds leads to manual entry and is queued', async () => {
  const { services, home } = await createTestApp();
  services.productDatabase.forceResult('hang');
  await launchApp(services);

  await scanBarcode(services, MILK.barcode);
  await advanceTime(8500);

  expect(screen.getByLabelText('Ürün adı')).toBeVisible();
  expect(listPendingLookups(home.connection)).toMatchObject([{ barcode: MILK.barcode }]);
});

test('the user can skip a slow lookup, and its end does not clear the form', async () => {
  const { services } = await createTestApp();
  services.productDatabase.forceResult('hang');
  await launchApp(services);
  await scanBarcode(services, MILK.barcode);

  await pressButton('Beklemeden elle gir');
  await typeText('Ürün adı', 'Kefir');
  await advanceTime(9000);

  expect(screen.getByLabelText('Ürün adı')).toHaveDisplayValue('Kefir');
});

test('the queue makes at most 15 requests in a minute and then finishes', async () => {
  const { services, home } = await createTestApp();
  for (let index = 10; index < 30; index += 1)
    home.run(queueLookup, { barcode: `86900000000${index}`, hasFailed: false });
  await launchApp(services);

  await advanceTime(60_000);
  const firstMinuteCount = services.productDatabase.requestedBarcodes.length;
  await advanceTime(90_000);

  expect(firstMinuteCount).toBeLessThanOrEqual(15);
  expect(services.productDatabase.requestedBarcodes).toHaveLength(20);
});

test('the queue waits 15, 30 and then 60 seconds after failures', async () => {
  const { services, home } = await createTestApp();
  services.productDatabase.forceResult({ status: 'unavailable', reason: 'rateLimited' });
  home.run(queueLookup, { barcode: MILK.barcode, hasFailed: false });
  await launchApp(services);

  await advanceTime(100_000);

  expect(services.productDatabase.requestedBarcodes).toHaveLength(3);
});

test('the queue makes no request while offline', async () => {
  const { services, home } = await createTestApp();
  services.networkMonitor.setOnline(false);
  home.run(queueLookup, { barcode: MILK.barcode, hasFailed: false });
  await launchApp(services);

  await advanceTime(30_000);

  expect(services.productDatabase.requestedBarcodes).toEqual([]);
});

test('a skipped lookup that ends without a product leaves the queue', async () => {
  const { services, home } = await createTestApp();
  const finishLookup = holdLookup(services);
  await launchApp(services);
  await scanBarcode(services, MILK.barcode);
  await pressButton('Beklemeden elle gir');

  await finishLookup({ status: 'notFound' });

  expect(listPendingLookups(home.connection)).toEqual([]);
});

test("a scan over the app's own read limit is queued without a failed attempt", async () => {
  const { services, home } = await createTestApp();
  await launchApp(services);
  for (let readCount = 0; readCount < 15; readCount += 1) reserveProductRead(services);

  await scanBarcode(services, MILK.barcode);

  expect(listRows(home, pendingLookups)).toMatchObject([{ failedAttemptCount: 0 }]);
});

test('an exception in a lookup is logged', async () => {
  const { services } = await createTestApp();
  const error = new TypeError('Unexpected record');
  jest.spyOn(services.productDatabase, 'lookUpProduct').mockRejectedValueOnce(error);
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await launchApp(services);

  await scanBarcode(services, MILK.barcode);

  expect(logError).toHaveBeenCalledWith('lookUpProduct failed', error);
});

test('a lookup that ends after all data is erased writes nothing', async () => {
  const { services } = await createTestApp();
  const finishLookup = holdLookup(services);
  await launchApp(services);
  await scanBarcode(services, MILK.barcode);
  await pressButton('Beklemeden elle gir');
  await typeText('Ürün adı', 'Kefir');
  await pressButton('Kilere ekle');
  await pressControl('tab', 'Ayarlar');
  await eraseAllData();
  const logError = jest.spyOn(console, 'error').mockClear();

  await finishLookup({ status: 'found', record: MILK });

  expect(logError).not.toHaveBeenCalled();
  expect(services.keyValueStore.listKeys().join()).not.toContain(MILK.barcode);
});
