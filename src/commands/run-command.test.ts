import { sql } from 'drizzle-orm';
import { consumeStock, listRemainingAmounts, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { rebuildStockProjection } from '../storage/projection/rebuild-stock-projection';
import { consumeProduct } from './consume-product';
import { editPackage } from './edit-package';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

function readAllTables() {
  const tables = home.connection.all(sql`select name from sqlite_schema where type = 'table'`);
  return tables.map(({ name }) => home.connection.all(sql`select * from ${sql.identifier(name)}`));
}

test('a command that throws leaves every table unchanged', () => {
  const { productId } = stockProduct(home);
  const expectedTables = readAllTables();
  function consumeAndThrow(context) {
    consumeProduct(context, { homeId: home.homeId, productId, amountMilli: 'all', outcome: 'eaten' });
    throw new Error('Command failed');
  }

  expect(() => home.run(consumeAndThrow)).toThrow('Command failed');
  expect(readAllTables()).toEqual(expectedTables);
});

test('a failed write after the projection update leaves every table unchanged', () => {
  const { productId } = stockProduct(home);
  const expectedTables = readAllTables();
  home.connection.run(
    sql`create trigger fail before insert on shopping_items begin select raise(abort, 'Write failed'); end`,
  );

  expect(() => consumeStock(home, productId, { outcome: 'eaten' })).toThrow('Write failed');
  expect(readAllTables()).toEqual(expectedTables);
});

test('commands keep their order when the clock is set back', () => {
  const { productId, packageId } = stockProduct(home);
  home.run(editPackage, { packageId, remainingMilli: 500_000 });
  consumeStock(home.afterDays(-30), productId, { amountMilli: 100_000 });
  rebuildStockProjection(home.connection, home.homeId);
  expect(listRemainingAmounts(home, productId)).toEqual([400_000]);
});

test('one command updates every stock that it changes', () => {
  const productIds = ['Süt', 'Ayran'].map((name) => stockProduct(home, { name }).productId);
  home.run((context) => {
    for (const productId of productIds) {
      consumeProduct(context, { homeId: home.homeId, productId, amountMilli: 300_000, outcome: 'used' });
    }
  });
  expect(productIds.map((productId) => listRemainingAmounts(home, productId))).toEqual([
    [700_000],
    [700_000],
  ]);
});
