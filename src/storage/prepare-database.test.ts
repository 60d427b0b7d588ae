import { eq, sql } from 'drizzle-orm';
import { consumeStock, listRemainingAmounts, stockProduct } from '../../tests/support/stock-builders';
import { addTestHome, createTestDatabase, createTestHome } from '../../tests/support/test-database';
import { prepareDatabase } from './prepare-database';
import { deviceState } from './schema/device-state';
import { homes } from './schema/homes';
import { shoppingItems } from './schema/shopping-items';
import { packages, stockEvents } from './schema/stock';
import { packageBalances, stockMovements, stockSummaries } from './schema/stock-projection';

test('foreign keys are on after migrating', async () => {
  const connection = await createTestDatabase();
  expect(connection.all(sql`PRAGMA foreign_keys`)).toEqual([{ foreign_keys: 1 }]);
});

test('a second launch keeps the data and the device id', async () => {
  const home = addTestHome(await createTestDatabase('first'));
  const { productId } = stockProduct(home);
  await prepareDatabase(home.connection, 'second');
  expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
  expect(home.connection.select().from(deviceState).all()).toMatchObject([{ deviceId: 'first' }]);
});

test("removing a home's row removes its stock and list, and no other home's", async () => {
  const removedHome = await createTestHome();
  const { connection } = removedHome;
  const keptHome = addTestHome(connection);
  for (const home of [removedHome, keptHome]) consumeStock(home, stockProduct(home).productId);

  connection.delete(homes).where(eq(homes.id, removedHome.homeId)).run();
  for (const table of [
    packages,
    stockEvents,
    packageBalances,
    stockMovements,
    stockSummaries,
    shoppingItems,
  ]) {
    expect(connection.select().from(table).all()).toMatchObject([{ homeId: keptHome.homeId }]);
  }
});
