import { listItems } from '../../tests/support/shopping-builders';
import { consumeStock, listRemainingAmounts, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome, type TestHome } from '../../tests/support/test-database';
import { getUsualAmountMilli } from '../domain/stock/usual-amount';
import { findProductStock } from '../storage/queries/product-stock';
import { checkStock } from './check-stock';

let home: TestHome, productId: string, packageIds: string[];

// Two litres, bought on day 0.
beforeEach(async () => {
  home = await createTestHome();
  ({ productId, packageIds } = stockProduct(home, { packageCount: 2 }));
});

const answerOnDay = (dayCount: number, answer) =>
  home.afterDays(dayCount).run(checkStock, { homeId: home.homeId, productId, packageIds, answer });
const getStockOnDay = (dayCount: number) =>
  findProductStock(home.connection, { ...home.afterDays(dayCount), productId });

test('an answer applies to all the packages together', () => {
  answerOnDay(10, 'low');
  expect(listRemainingAmounts(home, productId)).toEqual([400_000]);
});

test('an answer leaves a package that was not asked about', () => {
  stockProduct(home);
  answerOnDay(10, 'empty');
  expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
});

test('"empty" puts the product on the shopping list', () => {
  answerOnDay(10, 'empty');
  expect(listItems(home)).toMatchObject([{ productId, automaticReason: 'usedUp' }]);
});

test('refuses packages that have ended', () => {
  consumeStock(home, productId);
  expect(() => answerOnDay(1, 'half')).toThrow('no active package');
});

test('a correction is spread over the days since the purchase', () => {
  answerOnDay(10, 'half');
  expect(getStockOnDay(10)).toMatchObject({
    dailyRateMilli: 100_000,
    forecast: { kind: 'runsOut', date: '2027-01-28' },
  });
});

test('a correction is spread over the days since the last confirmation', () => {
  answerOnDay(5, 'unchanged');
  answerOnDay(10, 'half');
  expect(getStockOnDay(10).dailyRateMilli).toBe(200_000);
});

test('a correction over more days than the rate window keeps its daily share', () => {
  answerOnDay(100, 'half');
  expect(getStockOnDay(100).dailyRateMilli).toBe(10_000);
});

test.each([
  ['adds to', 200_000],
  ['subtracts from', 450_000],
])('a correction %s the logged consumption', (_description, amountMilli) => {
  for (const dayCount of [1, 2]) consumeStock(home.afterDays(dayCount), productId, { amountMilli });
  packageIds = packageIds.slice(0, 1);
  answerOnDay(2, 'half');
  expect(getStockOnDay(2).dailyRateMilli).toBe(250_000);
});

test('a changed answer on the same day replaces the first in the rate', () => {
  packageIds = packageIds.slice(0, 1);
  answerOnDay(10, 'low');
  answerOnDay(10, 'half');
  expect(getStockOnDay(10).dailyRateMilli).toBe(50_000);
});

test('a correction that cancels all logged consumption leaves no rate', () => {
  for (const dayCount of [1, 2]) consumeStock(home.afterDays(dayCount), productId, { amountMilli: 100_000 });
  answerOnDay(7, 'full');
  expect(getStockOnDay(7).forecast).toEqual({ kind: 'learning' });
});

test('days without stock between two corrections do not lower the rate', () => {
  answerOnDay(10, 'empty');
  ({ packageIds } = stockProduct(home.afterDays(20), { packageCount: 2 }));
  answerOnDay(25, 'half');
  expect(getStockOnDay(25).forecast).toEqual({ kind: 'runsOut', date: '2027-02-08' });
});

test('a correction on the day of the purchase is not consumption', () => {
  answerOnDay(0, 'half');
  expect(getStockOnDay(3).dailyRateMilli).toBeNull();
});

test('a correction never becomes the usual amount', () => {
  answerOnDay(10, 'half');
  expect(getUsualAmountMilli(getStockOnDay(10).recentConsumption)).toBeNull();
});
