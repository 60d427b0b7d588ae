import { buildProductRecord, consumeStock, stockProduct } from '../../../tests/support/stock-builders';
import { createTestHome } from '../../../tests/support/test-database';
import { saveProductRecord } from '../../commands/save-product-record';
import { findProductStock } from './product-stock';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

function findStock(productId) {
  return findProductStock(home.connection, { homeId: home.homeId, productId, today: home.today });
}

test('an unknown product gives null', () => {
  expect(findStock('missing')).toBeNull();
});

test('a product that was never stocked has no usable stock', () => {
  const { result: productId } = home.run(saveProductRecord, buildProductRecord());
  expect(findStock(productId)).toMatchObject({
    packages: [],
    forecast: { kind: 'noUsableStock' },
    dailyRateMilli: null,
  });
});

test('lists the consumption of the last 28 days, oldest first', () => {
  const { productId } = stockProduct(home.afterDays(-30));
  for (const dayCount of [-28, -27, -1])
    consumeStock(home.afterDays(dayCount), productId, { amountMilli: 100_000 });
  expect(findStock(productId).recentConsumption.map(({ date }) => date)).toEqual([
    '2026-12-12',
    '2027-01-07',
  ]);
});

test('finishing two packages at once is one consumption', () => {
  const { productId } = stockProduct(home, { packageCount: 2 });
  consumeStock(home, productId);
  expect(findStock(productId).recentConsumption).toEqual([{ date: home.today, amountMilli: 2_000_000 }]);
});

test('waste is not part of the rate', () => {
  const { productId } = stockProduct(home.afterDays(-1));
  for (const dayCount of [-1, 0]) consumeStock(home.afterDays(dayCount), productId, { amountMilli: 100_000 });
  consumeStock(home, productId, { amountMilli: 500_000, outcome: 'discarded' });
  expect(findStock(productId).dailyRateMilli).toBe(100_000);
});
