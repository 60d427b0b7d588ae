import { consumeStock, stockProduct } from '../../../tests/support/stock-builders';
import { createTestHome, type TestHome } from '../../../tests/support/test-database';
import { checkStock } from '../../commands/check-stock';
import { deletePackage } from '../../commands/delete-package';
import { runningOutQuery } from './running-out';

let home: TestHome, productId: string, packageId: string;

// Milk was bought 20, 13 and 6 days ago.
beforeEach(async () => {
  home = await createTestHome();
  for (const dayCount of [-20, -13, -6]) ({ productId, packageId } = stockProduct(home.afterDays(dayCount)));
});

const listSuggestions = () => runningOutQuery.read(home.connection, home);

test('three purchases without logging suggest the next one', () => {
  expect(listSuggestions()).toMatchObject([{ id: productId, runOutDate: '2027-01-09', intervalDays: 7 }]);
});

test('a deleted package is not a purchase', () => {
  home.run(deletePackage, { packageId });
  expect(listSuggestions()).toEqual([]);
});

test('a logged rate takes precedence over the purchase cycle', () => {
  for (const dayCount of [-1, 0]) consumeStock(home.afterDays(dayCount), productId, { amountMilli: 100_000 });
  expect(listSuggestions()).toEqual([]);
});

test('a stock that was just confirmed is not suggested', () => {
  home.run(checkStock, { homeId: home.homeId, productId, packageIds: [packageId], answer: 'full' });
  expect(listSuggestions()).toEqual([]);
});
