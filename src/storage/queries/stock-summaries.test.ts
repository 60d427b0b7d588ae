import { consumeStock, stockProduct } from '../../../tests/support/stock-builders';
import { createTestHome } from '../../../tests/support/test-database';
import { stockSummaries } from '../schema/stock-projection';
import { listStockSummaries, memoizeBySummary } from './stock-summaries';

async function stockMilk() {
  const home = await createTestHome();
  const { productId } = stockProduct(home);
  const getSummary = () =>
    listStockSummaries(home.connection, home.homeId).find((row) => row.productId === productId)!;
  return { home, productId, getSummary };
}

test('a summary is the same object after a change to another product', async () => {
  const { home, getSummary } = await stockMilk();
  const summary = getSummary();

  stockProduct(home, { name: 'Ayran' });

  expect(getSummary()).toBe(summary);
});

test('a summary is read again after its stock changes', async () => {
  const { home, productId, getSummary } = await stockMilk();
  getSummary();

  consumeStock(home, productId, { amountMilli: 200_000 });

  expect(getSummary().recentStock.packages).toMatchObject([{ remainingMilli: 800_000 }]);
});

test('a result is calculated again only when an option changes', async () => {
  const { getSummary } = await stockMilk();
  const calculateResult = jest.fn();
  const getResult = memoizeBySummary(calculateResult);

  for (const today of ['2027-01-08', '2027-01-08', '2027-01-09']) getResult(getSummary(), today);

  expect(calculateResult.mock.calls.map(([, today]) => today)).toEqual(['2027-01-08', '2027-01-09']);
});

test('the list is the same array while no stock changes', async () => {
  const { home } = await stockMilk();
  const summaries = listStockSummaries(home.connection, home.homeId);

  expect(listStockSummaries(home.connection, home.homeId)).toBe(summaries);
});

test('a summary that was read inside a transaction is read again after its rollback', async () => {
  const { home, getSummary } = await stockMilk();
  const expectedSummary = getSummary();
  home.connection.run('begin');
  home.connection.run('delete from stock_summaries');
  expect(getSummary()).toBeUndefined();

  home.connection.run('rollback');

  expect(getSummary()).toEqual(expectedSummary);
});

test('a summary that moves to another product with the same values is read again', async () => {
  const { home } = await stockMilk();
  const otherStock = stockProduct(home, { name: 'Ayran' });
  home.undo(otherStock);
  listStockSummaries(home.connection, home.homeId);

  home.connection.update(stockSummaries).set({ productId: otherStock.productId }).run();

  expect(listStockSummaries(home.connection, home.homeId)).toMatchObject([
    { productId: otherStock.productId },
  ]);
});
