import { consumeStock, stockProduct } from '../../../tests/support/stock-builders';
import { createTestHome, type TestHome } from '../../../tests/support/test-database';
import { getDiscardedCost } from './discarded-cost';

const getCost = ({ connection, homeId }: TestHome, month = '2027-01') =>
  getDiscardedCost(connection, { homeId, month });

test('the discarded part of a package costs its share of the price', async () => {
  const home = await createTestHome();
  const { productId } = stockProduct(home, { priceKurus: 40_00 });
  consumeStock(home, productId, { amountMilli: 750_000 });
  consumeStock(home, productId, { outcome: 'discarded' });

  expect(getCost(home)).toEqual({ knownKurus: 10_00, unknownCount: 0 });
});

test('a package without a price counts as unknown', async () => {
  const home = await createTestHome();
  consumeStock(home, stockProduct(home).productId, { outcome: 'discarded' });

  expect(getCost(home)).toEqual({ knownKurus: 0, unknownCount: 1 });
});

test('the cost belongs to the month of discarding', async () => {
  const home = await createTestHome();
  consumeStock(home.afterDays(30), stockProduct(home, { priceKurus: 40_00 }).productId, {
    outcome: 'discarded',
  });

  expect([getCost(home).knownKurus, getCost(home, '2027-02').knownKurus]).toEqual([0, 40_00]);
});

test('a discarded cleaning product is not food', async () => {
  const home = await createTestHome();
  consumeStock(home, stockProduct(home, { name: 'Çamaşır suyu', priceKurus: 40_00 }).productId, {
    outcome: 'discarded',
  });

  expect(getCost(home).knownKurus).toBe(0);
});
