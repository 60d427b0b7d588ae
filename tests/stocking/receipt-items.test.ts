import { getProduct } from '../../src/storage/queries/products';
import { expenses } from '../../src/storage/schema/expenses';
import { packages } from '../../src/storage/schema/stock';
import { addTypedItems, listItems } from '../support/shopping-builders';
import { buildProductRecord, listRows, stockProduct } from '../support/stock-builders';
import { buildReceiptItem, listStock, stockFromReceipt } from '../support/stocking-builders';
import { createTestHome, type TestHome } from '../support/test-database';

const TWO_PIECES = { amountMilli: 2000, unit: 'pcs' } as const;

let home: TestHome;
beforeEach(async () => {
  home = await createTestHome();
});

function stockBrandedMilk(name: string): string {
  const record = buildProductRecord({ name, brand: 'Pınar', ingredientsText: 'İnek sütü' });
  return stockProduct(home.afterDays(-7), { product: { kind: 'record', record } }).productId;
}

function getLastProduct() {
  return getProduct(home.connection, listRows(home, packages).at(-1)!.productId);
}

test.each([
  ['T.YAGLI SUT 1L', null, ['Süt 1 L']],
  ['B.PEYNIR 250GR', TWO_PIECES, ['Beyaz peynir 250 g', 'Beyaz peynir 250 g']],
  ["YUMURTA 10'LU 630 G", null, ['Yumurta 10 adet']],
  ['MADEN SUYU 6X200ML', null, ['Maden suyu 1,2 L']],
  ['DOMATES KG', { amountMilli: 1_250_000, unit: 'g' }, ['Domates 1,25 kg']],
  ['ROKA DEMET', TWO_PIECES, ['Roka 2 adet']],
  ['SUT 1030G', null, ['Süt 1 L']],
  ['SUT KG', { amountMilli: 2_060_000, unit: 'g' }, ['Süt 2 L']],
  ['TEMEL GIDA', null, []],
] as const)('"%s" with the quantity %j is stocked as %j', (name, quantity, expectedStock) => {
  stockFromReceipt(home, [buildReceiptItem(name, { quantity })]);

  expect(listStock(home)).toEqual(expectedStock);
});

test('bags and discounts are skipped', () => {
  stockFromReceipt(home, [
    buildReceiptItem('SUT 1L'),
    buildReceiptItem('SUT INDIRIMI', { kind: 'discount', priceKurus: -5_00 }),
    buildReceiptItem('POSET', { kind: 'bag' }),
  ]);

  expect(listStock(home)).toEqual(['Süt 1 L']);
});

test('each package gets its price, and the receipt is the only expense', () => {
  stockFromReceipt(home, [buildReceiptItem('SUT 1L', { quantity: TWO_PIECES, priceKurus: 85_00 })]);

  expect(listRows(home, packages).map((row) => row.priceKurus)).toEqual([42_50, 42_50]);
  expect(listRows(home, expenses).map((row) => row.amountKurus)).toEqual([85_00]);
});

test('a line that abbreviates the brand and the whole name matches the household product', () => {
  const productId = stockBrandedMilk('Tam Yağlı Süt');

  stockFromReceipt(home, [buildReceiptItem('PINAR T.YAGLI SUT 1L')]);

  expect(getLastProduct().id).toBe(productId);
});

test.each([
  ['T.YAGLI SUT 1L', 'Tam Yağlı Süt'],
  ['PINAR SUT 1L', 'Laktozsuz Süt'],
  ['PINAR T.YAGLI SUT 200ML', 'Tam Yağlı Süt'],
  ['P. T.YAGLI SUT 1L', 'Tam Yağlı Süt'],
])('"%s" does not borrow the data of the branded "%s"', (printedName, productName) => {
  stockBrandedMilk(productName);

  stockFromReceipt(home, [buildReceiptItem(printedName)]);

  expect(getLastProduct()).toMatchObject({ id: 'generic:sut', ingredientsText: null });
});

test('a corrected product and size are proposed for the next receipt', () => {
  stockFromReceipt(home.afterDays(-7), [buildReceiptItem('KRM.MRC')], {
    correction: {
      product: { kind: 'name', name: 'Kırmızı mercimek' },
      size: { amountMilli: 2_500_000, unit: 'g' },
      packageCount: 1,
    },
  });

  stockFromReceipt(home, [buildReceiptItem('KRM. MRC')]);

  expect(listStock(home)).toEqual(['Kırmızı mercimek 2,5 kg', 'Kırmızı mercimek 2,5 kg']);
});

test('stocking a receipt removes the list items that it fulfils', () => {
  addTypedItems(home, 'pirinç, tuz');

  stockFromReceipt(home, [buildReceiptItem('BALDO PIRINC 1KG')]);

  expect(listItems(home).map(({ name }) => name)).toEqual(['Tuz']);
});

test('one undo removes the expense and the packages', () => {
  home.undo(stockFromReceipt(home, [buildReceiptItem('SUT 1L')]));

  expect([listStock(home), listRows(home, expenses)]).toEqual([[], []]);
});
