import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { products } from '../../src/storage/schema/products';
import { listRows } from '../support/stock-builders';
import { listStock } from '../support/stocking-builders';
import { createTestApp, launchApp, restartApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import {
  advanceTime,
  pressButton,
  pressControl,
  scanBarcode,
  showBarcode,
  typeText,
} from '../support/user-actions';

const BARCODE_750_G = '2812345007501';
const BARCODE_1200_G = '2812345012000';

let services: FakeServices;
let home: TestHome;
beforeEach(async () => {
  ({ services, home } = await createTestApp());
  await launchApp(services);
});

async function stockCheese() {
  await scanBarcode(services, BARCODE_750_G);
  await typeText('Ürün adı', 'Tulum peyniri');
  await pressButton('Kilere ekle');
}

test('two weighings in a batch are one local product with their weights, without a lookup', async () => {
  await pressButton('Tara');
  await pressControl('radio', 'Seri');
  await showBarcode(services, BARCODE_750_G);
  await showBarcode(services, BARCODE_1200_G);

  await pressButton(/750 g, Ad ver/);
  await typeText('Ürün adı', 'Tulum peyniri');
  await pressButton('Tamam');
  await pressButton('2 paketi kilere ekle');
  await advanceTime(6000);

  expect(listStock(home)).toEqual(['Tulum peyniri 1,2 kg', 'Tulum peyniri 750 g']);
  expect(listRows(home, products)).toHaveLength(1);
  expect(services.productDatabase.requestedBarcodes).toEqual([]);
});

test('a single scan proposes the earlier name and the new weight, without a lookup', async () => {
  await stockCheese();

  await scanBarcode(services, BARCODE_1200_G);
  await pressButton('Kilere ekle');

  expect(listStock(home)).toEqual(['Tulum peyniri 750 g', 'Tulum peyniri 1,2 kg']);
  expect(services.productDatabase.requestedBarcodes).toEqual([]);
});

test("another shop's product with the same item number leaves the first one as it is", async () => {
  await stockCheese();

  await scanBarcode(services, BARCODE_1200_G);
  await pressButton('Bu başka bir ürün');
  await typeText('Ürün adı', 'kıyma');
  await pressButton('Devam');
  await pressButton('Kilere ekle');

  expect(listStock(home)).toEqual(['Tulum peyniri 750 g', 'Kıyma 1,2 kg']);
});

test('the food log finds the local product without a lookup', async () => {
  await stockCheese();

  await restartApp(services, `/log-food?barcode=${BARCODE_1200_G}`);

  expect(screen.getByText('Tulum peyniri')).toBeVisible();
  expect(services.productDatabase.requestedBarcodes).toEqual([]);
});
