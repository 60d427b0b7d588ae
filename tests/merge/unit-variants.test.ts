import { correctProduct } from '../../src/commands/correct-product';
import { saveProductRecord } from '../../src/commands/save-product-record';
import { listPantry } from '../../src/storage/queries/pantry';
import { getProduct } from '../../src/storage/queries/products';
import { findScannedStock } from '../../src/storage/queries/scanned-stock';
import { buildProductRecord, consumeStock, stockProduct } from '../support/stock-builders';
import { createTestHome, type TestHome } from '../support/test-database';
import { exchangeFiles, joinHome, sendFile, sendQrFrames } from '../support/transfer';

let first: TestHome, second: TestHome, productId: string;

// One phone has 700 ml of a product, and the other has stocked it in pieces. Neither knows of the other's.
beforeEach(async () => {
  const product = { kind: 'record', record: buildProductRecord() } as const;
  first = await createTestHome();
  second = await joinHome(first);
  ({ productId } = stockProduct(first, { product }));
  consumeStock(first, productId, { amountMilli: 300_000 });
  stockProduct(second.afterDays(1), { product, size: { amountMilli: 2000, unit: 'pcs' } });
});

/** Both phones write their file before either reads the other's. */
const listAmounts = (phone: TestHome) =>
  listPantry(phone.connection, phone)
    .map(({ product, remainingMilli }) => `${remainingMilli / 1000} ${product.unit}`)
    .sort();

const listTraces = (phone: TestHome) =>
  listPantry(phone.connection, phone).map(({ product }) =>
    getProduct(phone.connection, product.id).traces.join(),
  );

test('each amount keeps its own unit', async () => {
  await exchangeFiles(first, second);
  for (const phone of [first, second]) expect(listAmounts(phone)).toEqual(['2 pcs', '700 ml']);
});

test('a consumption from a phone that has not merged yet counts', async () => {
  await sendFile(first, second);
  consumeStock(first, productId, { amountMilli: 200_000 });
  await exchangeFiles(first, second);
  for (const phone of [first, second]) expect(listAmounts(phone)).toEqual(['2 pcs', '500 ml']);
});

test("a scan finds the variant's package when the base product is used up", async () => {
  await exchangeFiles(first, second);
  consumeStock(first, productId);
  const stock = findScannedStock(first.connection, { ...first, barcode: buildProductRecord().barcode });
  expect(stock?.packages).toMatchObject([{ remainingMilli: 700_000 }]);
});

test('the variant has the allergens of its base product', async () => {
  await exchangeFiles(first, second);
  expect(getProduct(first.connection, `ml:${productId}`).allergens).toEqual(['milk']);
});

test('a refreshed record reaches both units', async () => {
  await exchangeFiles(first, second);
  first.run(saveProductRecord, buildProductRecord({ traces: ['nuts'] }));
  expect(listTraces(first)).toEqual(['nuts', 'nuts']);
});

test.each([
  ['base product', ''],
  ['variant', 'ml:'],
])('a correction of the %s reaches both units on both phones', async (_, idPrefix) => {
  await exchangeFiles(first, second);
  first.run(correctProduct, { productId: idPrefix + productId, correction: { traces: ['nuts'] } });
  await sendQrFrames(first, second);
  for (const phone of [first, second]) expect(listTraces(phone)).toEqual(['nuts', 'nuts']);
});

test('a correction that is older than the variant and arrives after it reaches both units', async () => {
  await sendFile(first, second.afterDays(5));
  first.run(correctProduct, { productId, correction: { traces: ['nuts'] } });
  await sendQrFrames(first, second);
  expect(listTraces(second)).toEqual(['nuts', 'nuts']);
});

test('undo removes a correction from both units', async () => {
  await exchangeFiles(first, second);
  first.undo(first.run(correctProduct, { productId, correction: { traces: ['nuts'] } }));
  expect(listTraces(first)).toEqual(['', '']);
});
