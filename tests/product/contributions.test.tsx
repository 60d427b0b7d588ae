import { screen } from '@testing-library/react-native';
import { reserveProductRead } from '../../src/features/lookup';
import { queryControls } from '../support/controls';
import { eraseAllData } from '../support/settings-actions';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp, restartApp } from '../support/test-app';
import {
  advanceTime,
  emitDeviceEvent,
  pressButton,
  pressControl,
  scanBarcode,
  typeText,
} from '../support/user-actions';

const BARCODE = '8690000000012';

async function createAppWithContribution() {
  const { services, home } = await createTestApp();
  stockProduct(home, {
    product: { kind: 'barcode', barcode: BARCODE },
    correction: { name: 'Kefir' },
    isContributed: true,
  });
  return services;
}

async function nameNewProduct() {
  const { services } = await createTestApp();
  await launchApp(services);
  await scanBarcode(services, BARCODE);
  await typeText('Ürün adı', 'Kefir');
  return services;
}

test('a new product is not sent by default', async () => {
  const { productDatabase } = await nameNewProduct();

  await pressButton('Kilere ekle');
  await advanceTime(12_000);

  expect(productDatabase.requestedContributions).toEqual([]);
});

test('a product with the checkbox ticked is sent once, also after a restart', async () => {
  const services = await nameNewProduct();

  await pressControl('checkbox', /^Toplulukla paylaş/);
  await pressButton('Kilere ekle');
  await restartApp(services);
  await advanceTime(30_000);

  expect(services.productDatabase.requestedContributions).toMatchObject([
    { barcode: BARCODE, name: 'Kefir' },
  ]);
});

test('a build without an account has no checkbox', async () => {
  const { services } = await createTestApp();
  services.productDatabase.isContributionAvailable = false;
  await launchApp(services);

  await scanBarcode(services, BARCODE);

  expect(screen.getByRole('heading', { name: 'Yeni ürün' })).toBeVisible();
  expect(queryControls('checkbox')).toHaveLength(0);
});

test('no attempt is spent while offline', async () => {
  const services = await createAppWithContribution();
  services.networkMonitor.setOnline(false);
  await launchApp(services);
  await advanceTime(60_000);

  await emitDeviceEvent(() => services.networkMonitor.setOnline(true));
  await advanceTime(7000);

  expect(services.productDatabase.requestedContributions).toHaveLength(1);
});

test('a contribution waits until lookups have left the read limit', async () => {
  const services = await createAppWithContribution();
  await launchApp(services);
  for (let index = 0; index < 15; index += 1) reserveProductRead(services);

  await advanceTime(55_000);
  const firstMinuteCount = services.productDatabase.requestedContributions.length;
  await advanceTime(25_000);

  expect(firstMinuteCount).toBe(0);
  expect(services.productDatabase.requestedContributions).toHaveLength(1);
});

test('a failed contribution stays listed until a manual retry sends it', async () => {
  const services = await createAppWithContribution();
  services.productDatabase.setContributionResult({ status: 'rejected', reason: 'editRefused' });
  await launchApp(services, '/contributions');
  await advanceTime(12_000);

  services.productDatabase.setContributionResult({ status: 'accepted' });
  await pressButton('Kefir: yeniden dene');
  await advanceTime(7000);

  expect(services.productDatabase.requestedContributions).toHaveLength(2);
  expect(screen.getByText('Bekleyen katkı yok')).toBeVisible();
});

test('a deleted contribution is not sent', async () => {
  const services = await createAppWithContribution();
  await launchApp(services, '/contributions');

  await pressButton('Kefir: katkıyı sil');
  await advanceTime(12_000);

  expect(services.productDatabase.requestedContributions).toEqual([]);
});

test('a contribution that ends after all data is erased writes nothing', async () => {
  const services = await createAppWithContribution();
  const contributeProduct = jest
    .spyOn(services.productDatabase, 'contributeProduct')
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(() => resolve({ status: 'accepted' }), 15_000)),
    );
  await launchApp(services);
  await advanceTime(11_000);
  await pressControl('tab', 'Ayarlar');
  await eraseAllData();
  const logError = jest.spyOn(console, 'error');

  await advanceTime(15_000);

  expect(contributeProduct).toHaveBeenCalledTimes(1);
  expect(logError).not.toHaveBeenCalled();
});
