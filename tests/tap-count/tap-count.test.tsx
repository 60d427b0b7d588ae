import { fireEvent } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { saveProductRecord } from '../../src/commands/save-product-record';
import { expenses } from '../../src/storage/schema/expenses';
import { scanReceipt } from '../support/receipt-actions';
import { addTypedItems, listItems } from '../support/shopping-builders';
import { buildProductRecord, consumeStock, listRows, stockProduct } from '../support/stock-builders';
import { addCheckedItems, listStock } from '../support/stocking-builders';
import { createTestApp, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { emitDeviceEvent, pressButton, pressControl, showBarcode, typeText } from '../support/user-actions';

const SENTENCE = '2 kilo domates, 1 demet maydanoz, 15 yumurta';
const SENTENCE_STOCK = ['Domates 2 kg', 'Maydanoz 1 adet', 'Yumurta 15 adet'];

let services: FakeServices;
let home: TestHome;
let press: jest.SpyInstance;
beforeEach(async () => {
  ({ services, home } = await createTestApp());
  press = jest.spyOn(fireEvent, 'press');
});
afterEach(() => press.mockRestore());

test('20 known products are stocked by scanning in 3 taps, without waiting', async () => {
  const records = Array.from({ length: 20 }, (_, index) =>
    buildProductRecord({ barcode: String(8690000001000 + index), name: `Ürün ${index}` }),
  );
  for (const record of records) home.run(saveProductRecord, record);
  await launchApp(services);

  await pressButton('Tara');
  await pressControl('radio', 'Seri');
  for (const { barcode } of records) await showBarcode(services, barcode);
  await pressButton('20 paketi kilere ekle');

  expect(press).toHaveBeenCalledTimes(3);
  expect(listStock(home).sort()).toEqual(records.map(({ name }) => `${name} 1 L`).sort());
});

test('the usual amount is consumed in 1 tap', async () => {
  const { productId } = stockProduct(home.afterDays(-2));
  consumeStock(home.afterDays(-1), productId, { amountMilli: 200_000 });
  await launchApp(services);

  await pressButton('Süt: tüket');

  expect(press).toHaveBeenCalledTimes(1);
  expect(listStock(home)).toEqual(['Süt 600 ml']);
});

test('a package is finished by scanning in 3 taps', async () => {
  const record = buildProductRecord();
  stockProduct(home, { product: { kind: 'record', record }, packageCount: 2 });
  await launchApp(services);

  await pressButton('Tara');
  await pressControl('radio', 'Tüket');
  await showBarcode(services, record.barcode);
  await pressButton('Paket bitti');

  expect(press).toHaveBeenCalledTimes(3);
  expect(listStock(home)).toEqual(['Süt 0 ml', 'Süt 1 L']);
});

test('all checked list items are moved into the pantry in 2 taps', async () => {
  addCheckedItems(home, '2 kilo pirinç, 2 paket makarna');
  addTypedItems(home, 'tuz');
  await launchApp(services, '/shopping-list');

  await pressButton('Kilere aktar');
  await pressButton('2 ürünü kilere ekle');

  expect(press).toHaveBeenCalledTimes(2);
  expect(listStock(home)).toEqual(['Makarna 500 g', 'Makarna 500 g', 'Pirinç 2 kg']);
  expect(listItems(home).map(({ name }) => name)).toEqual(['Tuz']);
});

test('a receipt is stocked and its expense recorded in 3 taps', async () => {
  await launchApp(services, '/expenses');

  await scanReceipt(services);
  await pressButton('Kaydet');

  expect(press).toHaveBeenCalledTimes(3);
  expect(listStock(home)).toEqual(['Süt 1 L', 'Domates 1,25 kg', 'Bulaşık deterjanı 750 ml']);
  expect(listRows(home, expenses)).toMatchObject([{ amountKurus: 200_00 }]);
});

test('a typed sentence is stocked in 2 taps', async () => {
  await launchApp(services);

  await pressButton('Barkodsuz ürün ekle');
  await typeText('Ürün adı', SENTENCE);
  await pressButton('3 ürünü kilere ekle');

  expect(press).toHaveBeenCalledTimes(2);
  expect(listStock(home)).toEqual(SENTENCE_STOCK);
});

test('a spoken sentence is stocked in 3 taps', async () => {
  await launchApp(services);

  await pressButton('Barkodsuz ürün ekle');
  await pressButton('Sesle ekle');
  await emitDeviceEvent(() =>
    services.speechRecognizer.emitTranscript('iki kilo domates bir demet maydanoz on beş yumurta'),
  );
  await pressButton('3 ürünü kilere ekle');

  expect(press).toHaveBeenCalledTimes(3);
  expect(listStock(home)).toEqual(SENTENCE_STOCK);
});
