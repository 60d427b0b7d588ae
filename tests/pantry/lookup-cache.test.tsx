import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { buildProductRecord } from '../support/stock-builders';
import { createTestApp, launchApp, restartApp } from '../support/test-app';
import { scanBarcode } from '../support/user-actions';

const MILK = buildProductRecord();

let services: FakeServices;
beforeEach(async () => {
  ({ services } = await createTestApp());
});

/** The cache reads the system time. */
async function restartAfterHours(hourCount: number): Promise<void> {
  const timeMs = Date.now() + hourCount * millisecondsInHour;
  await restartApp(services);
  jest.setSystemTime(timeMs);
}

test('a barcode that was not found is not requested again after a restart', async () => {
  await launchApp(services);
  await scanBarcode(services, MILK.barcode);

  await restartAfterHours(5);
  await scanBarcode(services, MILK.barcode);

  expect(screen.getByLabelText('Ürün adı')).toBeVisible();
  expect(services.productDatabase.requestedBarcodes).toEqual([MILK.barcode]);
});

test('a product that was not found 7 hours ago is found', async () => {
  await launchApp(services);
  await scanBarcode(services, MILK.barcode);
  services.productDatabase.addRecord(MILK);

  await restartAfterHours(7);
  await scanBarcode(services, MILK.barcode);

  expect(screen.getByLabelText('Paket miktarı')).toHaveDisplayValue('1 L');
});

test('a failed lookup is not cached', async () => {
  services.productDatabase.addRecord(MILK);
  services.productDatabase.forceResult({ status: 'unavailable', reason: 'serverError' });
  await launchApp(services);
  await scanBarcode(services, MILK.barcode);
  services.productDatabase.forceResult(null);

  await restartApp(services);
  await scanBarcode(services, MILK.barcode);

  expect(screen.getByLabelText('Paket miktarı')).toHaveDisplayValue('1 L');
});

test('a cached record serves offline when the database lacks the product', async () => {
  services.productDatabase.addRecord(MILK);
  await launchApp(services);
  await scanBarcode(services, MILK.barcode);
  // As after the restore of an older backup.
  const restoredServices = { ...(await createTestApp()).services, keyValueStore: services.keyValueStore };
  restoredServices.networkMonitor.setOnline(false);

  await restartApp(restoredServices);
  await scanBarcode(restoredServices, MILK.barcode);

  expect(screen.getByLabelText('Paket miktarı')).toHaveDisplayValue('1 L');
});
