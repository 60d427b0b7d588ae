import { stockProduct } from '../../../tests/support/stock-builders';
import { addTestHome, createTestHome, type TestHome } from '../../../tests/support/test-database';
import { addShoppingItems } from '../../commands/add-shopping-items';
import { parseShoppingItems } from '../../domain/shopping/parse-shopping-items';
import { createTextDraft } from '../../domain/shopping/shopping-item';
import { getLastPrices, listPriceHistory } from './prices';

function listPrices({ connection, homeId }: TestHome, productId: string): number[] {
  return listPriceHistory(connection, { homeId, productId }).map((price) => price.priceKurus);
}

function findLastPrice(home: TestHome, itemText: string) {
  home.run(addShoppingItems, {
    homeId: home.homeId,
    drafts: parseShoppingItems(itemText).map(createTextDraft),
  });
  return Object.values(getLastPrices(home.connection, home.homeId))[0];
}

test('the history has one price for each purchase date, in date order', async () => {
  const home = await createTestHome();
  const { productId } = stockProduct(home, { priceKurus: 45_00, packageCount: 3 });
  stockProduct(home, { priceKurus: 40_00, purchasedOn: '2026-12-01' });

  expect(listPrices(home, productId)).toEqual([40_00, 45_00]);
});

test('the history leaves out unpriced packages, undone packages and other homes', async () => {
  const home = await createTestHome();
  const { productId } = stockProduct(home);
  home.undo(stockProduct(home, { priceKurus: 40_00 }));
  stockProduct(addTestHome(home.connection), { priceKurus: 50_00 });

  expect(listPrices(home, productId)).toEqual([]);
});

test('a later package without a price keeps the last price', async () => {
  const home = await createTestHome();
  stockProduct(home, { priceKurus: 40_00, purchasedOn: '2027-01-02' });
  stockProduct(home);

  expect(findLastPrice(home, 'süt')).toMatchObject({
    priceKurus: 40_00,
    date: '2027-01-02',
    size: { amountMilli: 1_000_000, unit: 'ml' },
  });
});

test('a generic item takes the latest price of any brand', async () => {
  const home = await createTestHome();
  stockProduct(home, { name: 'Pınar Süt', priceKurus: 48_00 });
  stockProduct(home, { priceKurus: 40_00, purchasedOn: '2027-01-02' });

  expect(findLastPrice(home, 'süt')?.priceKurus).toBe(48_00);
});

test('an item takes no price from another food', async () => {
  const home = await createTestHome();
  stockProduct(home, { priceKurus: 40_00 });

  expect(findLastPrice(home, 'ekmek')).toBeUndefined();
});

test('the history starts at the latest purchase that is a year before the last one', async () => {
  const home = await createTestHome();
  const { productId } = stockProduct(home, { priceKurus: 20_00, purchasedOn: '2024-09-01' });
  stockProduct(home, { priceKurus: 30_00, purchasedOn: '2025-09-01' });
  stockProduct(home, { priceKurus: 45_00, purchasedOn: '2026-12-01' });

  expect(listPrices(home, productId)).toEqual([30_00, 45_00]);
});

test.each([
  ['without a price', {}],
  ['bought earlier', { priceKurus: 30_00, purchasedOn: '2026-12-01' }],
])('48 packages %s do not hide the last price', async (_, values) => {
  const home = await createTestHome();
  stockProduct(home, { priceKurus: 40_00, purchasedOn: '2027-01-02' });
  stockProduct(home, { ...values, packageCount: 48 });

  expect(findLastPrice(home, 'süt')?.priceKurus).toBe(40_00);
});
