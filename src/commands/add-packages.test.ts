import { buildProductRecord, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { findPackage, listActivePackages } from '../storage/queries/packages';
import { getProduct } from '../storage/queries/products';

const SIX_PIECES = { amountMilli: 6000, unit: 'pcs' };

let home;
beforeEach(async () => {
  home = await createTestHome();
});

test('stores each package with its size, date and price', () => {
  const values = {
    expiry: { date: '2027-01-20', kind: 'useBy' },
    priceKurus: 123_456,
    purchasedOn: '2027-01-07',
  };
  const { packageIds } = stockProduct(home, { ...values, packageCount: 2 });
  const expectedPackage = { ...values, initialMilli: 1_000_000, remainingMilli: 1_000_000 };
  expect(packageIds.map((id) => findPackage(home.connection, id))).toMatchObject([
    expectedPackage,
    expectedPackage,
  ]);
});

test('undoing the second of two additions leaves the first package', () => {
  const { productId, packageId } = stockProduct(home);
  home.undo(stockProduct(home));
  expect(listActivePackages(home.connection, { homeId: home.homeId, productId })).toMatchObject([
    { id: packageId },
  ]);
});

test('undo keeps the name that the user gave an unknown barcode', () => {
  const addition = stockProduct(home, {
    product: { kind: 'barcode', barcode: '8690000000012' },
    correction: { name: 'Ayran' },
  });
  home.undo(addition);
  expect(getProduct(home.connection, addition.productId).name).toBe('Ayran');
});

test('the first package sets the unit', () => {
  const { productId } = stockProduct(home, { size: { amountMilli: 500_000, unit: 'g' } });
  expect(getProduct(home.connection, productId).unit).toBe('g');
});

test('the unit can be set again after the only package is undone', () => {
  home.undo(stockProduct(home, { size: { amountMilli: 500_000, unit: 'g' } }));
  const { productId } = stockProduct(home);
  expect(getProduct(home.connection, productId).unit).toBe('ml');
});

test('a size in pieces is converted to the stocked unit', () => {
  stockProduct(home);
  const { packageId } = stockProduct(home, { size: SIX_PIECES, correction: { gramsPerPiece: 200 } });
  expect(findPackage(home.connection, packageId).initialMilli).toBe(1_200_000);
});

test("a first size in pieces takes the piece weight from the record's size", () => {
  const record = buildProductRecord({ packageSize: { amountMilli: 1_200_000, unit: 'ml' } });
  const { productId } = stockProduct(home, { product: { kind: 'record', record }, size: SIX_PIECES });
  expect(getProduct(home.connection, productId)).toMatchObject({ unit: 'pcs', gramsPerPiece: 200 });
});

test('remembers the latest size', () => {
  const size = { amountMilli: 200_000, unit: 'ml' };
  stockProduct(home);
  const { productId } = stockProduct(home, { size });
  expect(getProduct(home.connection, productId).lastPackageSize).toEqual(size);
});

test('refuses another unit while the piece weight is unknown', () => {
  stockProduct(home);
  expect(() => stockProduct(home, { size: SIX_PIECES })).toThrow('does not convert');
});

test.each([
  [{ packageCount: 0 }, 'packageCount'],
  [{ packageCount: 100 }, 'packageCount'],
  [{ size: { amountMilli: 0, unit: 'g' } }, 'initialMilli'],
  [{ priceKurus: 19.99 }, 'priceKurus'],
  [{ priceKurus: -1 }, 'priceKurus'],
  [{ product: { kind: 'stored', productId: 'missing' } }, 'no row with id "missing"'],
  [{ homeId: 'missing' }, 'FOREIGN KEY'],
])('refuses %j', (values, expectedMessage) => {
  expect(() => stockProduct(home, values)).toThrow(expectedMessage);
});
