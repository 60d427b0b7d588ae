import { consumeStock, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { findPackage } from '../storage/queries/packages';
import { findProductStock } from '../storage/queries/product-stock';
import { deletePackage } from './delete-package';
import { editPackage } from './edit-package';

let home, productId, packageId, otherPackageId;

// Two litres, with 700 ml taken from the first.
beforeEach(async () => {
  home = await createTestHome();
  ({ productId, packageId } = stockProduct(home, { expiry: { date: '2027-01-10', kind: 'useBy' } }));
  otherPackageId = stockProduct(home, { expiry: { date: '2027-01-20', kind: 'useBy' } }).packageId;
  consumeStock(home, productId, { amountMilli: 700_000 });
});

function getRemainingAmounts() {
  return [packageId, otherPackageId].map((id) => findPackage(home.connection, id).remainingMilli);
}

test('changes the given fields only', () => {
  const previousPackage = findPackage(home.connection, packageId);
  home.run(editPackage, { packageId, priceKurus: 4250, expiry: null });
  expect(findPackage(home.connection, packageId)).toEqual({
    ...previousPackage,
    priceKurus: 4250,
    expiry: null,
    enteredExpiry: null,
  });
});

test('saving unchanged values writes nothing', () => {
  const input = { packageId, priceKurus: 123_456, initialMilli: 1_000_000 };
  home.run(editPackage, input);
  expect(home.run(editPackage, input).changes).toEqual([]);
});

test.each([
  [{ expiry: { date: '2027-03-01', kind: 'useBy' } }, 300_000],
  [{ initialMilli: 1_500_000 }, 800_000],
  [{ initialMilli: 750_000 }, 50_000],
  [{ initialMilli: 500_000 }, 0],
  [{ initialMilli: 500_000, remainingMilli: 200_000 }, 200_000],
  [{ remainingMilli: 900_000 }, 900_000],
  [{ remainingMilli: 0 }, 0],
])('%j leaves %d and does not change the other package', (values, expectedMilli) => {
  home.run(editPackage, { packageId, ...values });
  expect(getRemainingAmounts()).toEqual([expectedMilli, 1_000_000]);
});

test('undo of a size below the consumed amount restores the consumption', () => {
  home.undo(home.run(editPackage, { packageId, initialMilli: 500_000 }));
  expect(getRemainingAmounts()).toEqual([300_000, 1_000_000]);
});

test('a correction is not listed among the logged amounts', () => {
  home.run(editPackage, { packageId, remainingMilli: 100_000 });
  const stock = findProductStock(home.connection, { homeId: home.homeId, productId, today: home.today });
  expect(stock.recentConsumption).toEqual([{ date: home.today, amountMilli: 700_000 }]);
});

test.each([
  [{ initialMilli: 0 }, 'initialMilli'],
  [{ remainingMilli: -1 }, 'remainingMilli'],
  [{ remainingMilli: 1_000_001 }, 'remainingMilli'],
  [{ priceKurus: 0.5 }, 'priceKurus'],
])('refuses %j', (values, expectedMessage) => {
  expect(() => home.run(editPackage, { packageId, ...values })).toThrow(expectedMessage);
});

test('refuses a deleted package', () => {
  home.run(deletePackage, { packageId });
  expect(() => home.run(editPackage, { packageId, priceKurus: 100 })).toThrow('packages has no row');
});
