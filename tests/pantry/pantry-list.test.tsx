import { screen } from '@testing-library/react-native';
import type { Category } from '../../src/domain/product/category';
import { buildProductRecord, consumeStock, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { emitDeviceEvent, pressButton, pressControl, typeText } from '../support/user-actions';

function stockDatedProduct(home: TestHome, name: string, category: Category, date: string) {
  const record = buildProductRecord({ barcode: name, name, category });
  return stockProduct(home, { product: { kind: 'record', record }, expiry: { date, kind: 'useBy' } });
}

function listRowNames(): string[] {
  return screen
    .getAllByRole('button', { name: /^\S+, (1 L|Bitti)/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function launchStockedPantry() {
  const { services, home } = await createTestApp();
  stockDatedProduct(home, 'Ayran', 'dairy', '2027-02-01');
  stockDatedProduct(home, 'Marul', 'produce', '2027-01-12');
  stockDatedProduct(home, 'Süt', 'dairy', '2027-01-11');
  consumeStock(home, stockDatedProduct(home, 'Kefir', 'dairy', '2027-01-09').productId);
  await launchApp(services);
  return { services, home };
}

test('products are grouped by category and sorted by nearest expiry', async () => {
  await launchStockedPantry();

  expect(listRowNames()).toEqual(['Süt', 'Ayran', 'Marul']);
});

test.each([
  ['Tarihi yakın 1', ['Süt']],
  ['Bitenler', ['Kefir']],
])('the filter "%s" lists %j', async (filter, expectedNames) => {
  await launchStockedPantry();

  await pressControl('radio', filter);

  expect(listRowNames()).toEqual(expectedNames);
});

test('badges follow the date while the app is open', async () => {
  const { services, home } = await launchStockedPantry();

  await emitDeviceEvent(() => services.clock.setTime(home.afterDays(4).now));

  expect(screen.getByRole('button', { name: /^Süt.*SKT 1 gün geçti/ })).toBeVisible();
});

test.each([
  ['incir', 'İNCİRLİM'],
  ['pinar', 'PINAR'],
  ['lipton', 'LIPTON'],
])('searching for %s finds %s', async (searchText, expectedName) => {
  const { services, home } = await createTestApp();
  for (const name of ['İNCİRLİM', 'PINAR', 'LIPTON']) stockProduct(home, { name });
  await launchApp(services);

  await pressButton('Ara');
  await typeText('Kilerde ara', searchText);

  expect(listRowNames()).toEqual([expectedName]);
});
