import { saveProductRecord } from '../../src/commands/save-product-record';
import { setPackageOpened } from '../../src/commands/store-package';
import { packages } from '../../src/storage/schema/stock';
import { buildProductRecord, consumeStock, listRows } from '../support/stock-builders';
import {
  buildReceiptItem,
  listStock,
  stockFromList,
  stockFromReceipt,
  stockFromScans,
} from '../support/stocking-builders';
import { createTestHome, type TestHome } from '../support/test-database';

const MILK = buildProductRecord({ name: 'Tam yağlı süt', brand: 'Pınar' });
const MILK_ITEMS = [buildReceiptItem('T.YAGLI SUT 1L'), buildReceiptItem('T.YAGLI SUT 1L')];
const SCANNED_STOCK = ['Tam yağlı süt 1 L', 'Tam yağlı süt 1 L'];

let home: TestHome;
beforeEach(async () => {
  home = await createTestHome();
  home.run(saveProductRecord, MILK);
});

const STOCK_TWO_LITRES = {
  scan: () => stockFromScans(home, [MILK.barcode, MILK.barcode]),
  receipt: () => stockFromReceipt(home, MILK_ITEMS),
  list: () => stockFromList(home, '2 litre süt'),
};

test.each([
  [['scan', 'receipt']],
  [['receipt', 'scan']],
  [['list', 'scan', 'receipt']],
  [['list', 'receipt', 'scan']],
] as const)('the order %j leaves two scanned packages with their prices', (sources) => {
  for (const source of sources) STOCK_TWO_LITRES[source]();

  expect(listStock(home)).toEqual(SCANNED_STOCK);
  expect(listRows(home, packages).map((row) => row.priceKurus)).toEqual([50_00, 50_00]);
});

test("the receipt's weight replaces the amount on the list", () => {
  stockFromList(home, '1 kilo elma');
  stockFromReceipt(home, [buildReceiptItem('ELMA', { quantity: { amountMilli: 1_240_000, unit: 'g' } })]);

  expect(listStock(home)).toEqual(['Elma 1,24 kg']);
});

test('a list item that the receipt stocked under a plainer name is not stocked again', () => {
  stockFromReceipt(home, [buildReceiptItem('ELMA')]);
  stockFromList(home, 'yeşil elma');

  expect(listStock(home)).toEqual(['Elma 1 kg']);
});

test('a receipt adds the packages that were not scanned', () => {
  stockFromScans(home, [MILK.barcode]);
  STOCK_TWO_LITRES.receipt();

  expect(listStock(home)).toEqual(['Tam yağlı süt 1 L', 'Süt 1 L']);
});

test('scanning a part of a stated total keeps the rest and divides the price', () => {
  stockFromReceipt(home, [buildReceiptItem('SUT 4X1L', { priceKurus: 160_00 })]);
  stockFromScans(home, [MILK.barcode]);

  expect(listStock(home)).toEqual(['Süt 3 L', 'Tam yağlı süt 1 L']);
  expect(listRows(home, packages).map((row) => row.priceKurus)).toEqual([120_00, 40_00]);
});

test('a scan replaces the whole of a package whose size was a default', () => {
  home.run(saveProductRecord, { ...MILK, packageSize: { amountMilli: 200_000, unit: 'ml' } });
  stockFromList(home, 'süt');
  stockFromScans(home, [MILK.barcode]);

  expect(listStock(home)).toEqual(['Tam yağlı süt 200 ml']);
});

test('a truncated name that is no food matches the scanned product', () => {
  stockFromScans(home, [MILK.barcode]);
  stockFromReceipt(home, [buildReceiptItem('PINAR TAM YAGL')], { correction: { packageCount: 1 } });

  expect(listStock(home)).toEqual(['Tam yağlı süt 1 L']);
});

test('a scan keeps a package from the receipt that is partly used', () => {
  stockFromReceipt(home, [buildReceiptItem('SUT 1L')]);
  consumeStock(home, 'generic:sut', { amountMilli: 200_000 });
  stockFromScans(home, [MILK.barcode]);

  expect(listStock(home)).toEqual(['Süt 800 ml']);
});

test('an opened package stays opened when a scan replaces it', () => {
  stockFromReceipt(home, [buildReceiptItem('SUT 1L')]);
  home.run(setPackageOpened, { packageId: listRows(home, packages)[0]!.id, isOpened: true });
  const { opening } = listRows(home, packages)[0]!;

  stockFromScans(home, [MILK.barcode]);

  expect(opening).not.toBeNull();
  expect(listRows(home, packages)).toMatchObject([{ productId: `barcode:${MILK.barcode}`, opening }]);
});

test('a printed date survives the replacement of its package', () => {
  const expiry = { date: '2027-01-10', kind: 'useBy' } as const;
  stockFromReceipt(home, [buildReceiptItem('SUT 1L')], { correction: { expiry } });
  stockFromScans(home, [MILK.barcode]);

  expect(listRows(home, packages)).toMatchObject([{ productId: `barcode:${MILK.barcode}`, expiry }]);
});

test("yesterday's receipt and today's scans are one trip", () => {
  STOCK_TWO_LITRES.scan();
  stockFromReceipt(home, MILK_ITEMS, { date: '2027-01-07' });

  expect(listStock(home)).toEqual(SCANNED_STOCK);
});

test("yesterday's scans and today's receipt are two trips", () => {
  stockFromScans(home.afterDays(-1), [MILK.barcode]);
  STOCK_TWO_LITRES.receipt();

  expect(listStock(home)).toHaveLength(3);
});

test('a second batch of scans adds its packages', () => {
  STOCK_TWO_LITRES.scan();
  STOCK_TWO_LITRES.scan();

  expect(listStock(home)).toHaveLength(4);
});

test('a separate purchase is stocked beside the earlier one', () => {
  STOCK_TWO_LITRES.scan();
  stockFromReceipt(home, MILK_ITEMS, { correction: { isSeparatePurchase: true } });

  expect(listStock(home)).toHaveLength(4);
});

test('undo restores the replaced packages', () => {
  STOCK_TWO_LITRES.list();

  home.undo(STOCK_TWO_LITRES.scan());

  expect(listStock(home)).toEqual(['Süt 2 L']);
});
