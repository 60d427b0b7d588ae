import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { foodLogEntries } from '../../src/storage/schema/food-log';
import { addRestriction } from '../support/diet-builders';
import { grantPremium } from '../support/premium';
import { buildProductRecord, consumeStock, listRows, stockProduct } from '../support/stock-builders';
import { listStock } from '../support/stocking-builders';
import { createTestApp, launchApp, restartApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import {
  advanceTime,
  emitDeviceEvent,
  pressButton,
  pressControl,
  showBarcode,
  typeText,
} from '../support/user-actions';

const MILK = buildProductRecord();
const UNKNOWN_BARCODE = '8690000000029';

let services: FakeServices;
let home: TestHome;
beforeEach(async () => {
  ({ services, home } = await createTestApp());
  services.productDatabase.addRecord(MILK);
});

async function openScanner(mode: 'Seri' | 'Tüket') {
  await launchApp(services);
  await pressButton('Tara');
  await pressControl('radio', mode);
}

test('a barcode that is shown again adds a package', async () => {
  await openScanner('Seri');

  await showBarcode(services, MILK.barcode, 30);
  await advanceTime(1500);
  await showBarcode(services, MILK.barcode);
  await pressButton('2 paketi kilere ekle');

  expect(listStock(home)).toEqual(['Süt 1 L', 'Süt 1 L']);
  expect(services.productDatabase.requestedBarcodes).toEqual([MILK.barcode]);
});

test('a held barcode counts once although the JavaScript thread was blocked', async () => {
  await openScanner('Seri');
  await showBarcode(services, MILK.barcode);

  jest.setSystemTime(Date.now() + 2000);
  await showBarcode(services, MILK.barcode);

  expect(screen.getByRole('button', { name: '1 paketi kilere ekle' })).toBeVisible();
});

test('the batch, its mode and its unfinished lookup survive a restart', async () => {
  services.productDatabase.forceResult('hang');
  await openScanner('Seri');
  await showBarcode(services, MILK.barcode);

  services.productDatabase.forceResult(null);
  await restartApp(services);
  await advanceTime(6000);
  await pressButton('Tara');
  await pressButton('1 paketi kilere ekle');

  expect(listStock(home)).toEqual(['Süt 1 L']);
});

test('a product that is stocked offline gets its name from the queue', async () => {
  await openScanner('Seri');
  await emitDeviceEvent(() => services.networkMonitor.setOnline(false));
  await showBarcode(services, MILK.barcode);
  expect(screen.getByText('Bağlantı gelince aranacak')).toBeVisible();
  await pressButton('1 paketi kilere ekle');

  await emitDeviceEvent(() => services.networkMonitor.setOnline(true));
  await advanceTime(6000);

  expect(listStock(home)).toEqual(['Süt 1 adet']);
});

test('an unknown product is named in the batch', async () => {
  await openScanner('Seri');
  await showBarcode(services, UNKNOWN_BARCODE);

  await pressButton(/Ad ver/);
  await typeText('Ürün adı', 'köy tarhanası');
  await typeText('Paket miktarı', '500 g');
  await pressButton('Tamam');
  await pressButton('1 paketi kilere ekle');

  expect(listStock(home)).toEqual(['Köy tarhanası 500 g']);
});

test('a diet conflict shows in the row', async () => {
  await grantPremium(services);
  addRestriction(home, { kind: 'diet', diet: 'vegan' });
  await openScanner('Seri');

  await showBarcode(services, MILK.barcode);

  expect(screen.getByRole('button', { name: /^Süt, Vegan değil/ })).toBeVisible();
});

test('a double tap stocks the batch once, and undo brings the batch back', async () => {
  await openScanner('Seri');
  await showBarcode(services, MILK.barcode);
  const button = screen.getByRole('button', { name: '1 paketi kilere ekle' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  await pressButton('Geri al');
  await pressButton('Tara');

  expect(listStock(home)).toEqual([]);
  expect(screen.getByRole('button', { name: '1 paketi kilere ekle' })).toBeVisible();
});

test('a count of 0 removes the row', async () => {
  await openScanner('Seri');
  await showBarcode(services, MILK.barcode);

  await pressButton('Süt, paket sayısı: azalt');

  expect(screen.queryByRole('button', { name: /kilere ekle/ })).toBeNull();
});

test('a batch is filled by typing when the camera fails', async () => {
  await openScanner('Seri');
  await emitDeviceEvent(services.camera.emitError);

  await typeText('Barkod', MILK.barcode);
  await pressButton('Ürünü bul');
  await pressButton('Barkodu yaz');
  await typeText('Barkod', MILK.barcode);
  await pressButton('Ürünü bul');
  await pressButton('2 paketi kilere ekle');

  expect(listStock(home)).toHaveLength(2);
});

test('consume mode says when a product is not in the pantry', async () => {
  await openScanner('Tüket');

  await showBarcode(services, MILK.barcode);

  expect(screen.getByText('Bu ürün kilerde yok')).toBeVisible();
});

test('a finished package is not logged as a meal', async () => {
  stockProduct(home, { product: { kind: 'record', record: MILK } });
  await openScanner('Tüket');

  await showBarcode(services, MILK.barcode);
  await pressButton('Paket bitti');

  expect([listStock(home), listRows(home, foodLogEntries)]).toEqual([['Süt 0 ml'], []]);
});

test('the opened package is finished before a sealed one with an earlier date', async () => {
  const product = { kind: 'record', record: MILK } as const;
  const { productId } = stockProduct(home, { product, expiry: { date: '2027-01-20', kind: 'useBy' } });
  consumeStock(home, productId, { amountMilli: 800_000 });
  stockProduct(home, { product, expiry: { date: '2027-01-13', kind: 'estimated' } });
  await openScanner('Tüket');

  await showBarcode(services, MILK.barcode);
  await pressButton('Paket bitti');

  expect(listStock(home)).toEqual(['Süt 0 ml', 'Süt 1 L']);
});
