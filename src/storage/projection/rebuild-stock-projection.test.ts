import {
  consumeStock,
  listRemainingAmounts,
  listRows,
  stockProduct,
} from '../../../tests/support/stock-builders';
import { createTestDatabase, createTestHome, getTestHome } from '../../../tests/support/test-database';
import { editPackage } from '../../commands/edit-package';
import { insertInBatches } from '../bulk-statements';
import { listPantry } from '../queries/pantry';
import { homes } from '../schema/homes';
import { products } from '../schema/products';
import { packages, stockEvents } from '../schema/stock';
import { rebuildStockProjection } from './rebuild-stock-projection';

let home, otherPhone, productId, packageId;

// Two phones that share a home with two litres.
beforeEach(async () => {
  home = await createTestHome();
  ({ productId, packageId } = stockProduct(home, { packageCount: 2 }));
  otherPhone = getTestHome(await createTestDatabase('b'), home.homeId).afterDays(1);
  copyRows(home, otherPhone, [homes, products, packages]);
});

function copyRows(source, target, tables) {
  for (const table of tables) insertInBatches(target.connection, table, listRows(source, table));
  rebuildStockProjection(target.connection, target.homeId);
}

test('two phones that each take 700 ml merge to 600 ml', () => {
  for (const phone of [home, otherPhone]) consumeStock(phone, productId, { amountMilli: 700_000 });
  copyRows(otherPhone, home, [stockEvents]);
  expect(listRemainingAmounts(home, productId)).toEqual([600_000]);
});

test('two phones that both report half left merge to half', () => {
  for (const phone of [home, otherPhone]) phone.run(editPackage, { packageId, remainingMilli: 500_000 });
  copyRows(otherPhone, home, [stockEvents]);
  expect(listRemainingAmounts(home, productId)).toEqual([500_000, 1_000_000]);
});

test('two phones that both finish one package leave the other', () => {
  for (const phone of [home, otherPhone]) consumeStock(phone, productId, { packageId });
  copyRows(otherPhone, home, [stockEvents]);
  expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
});

test('removes the projection of packages whose rows are gone', () => {
  home.connection.delete(packages).run();
  rebuildStockProjection(home.connection, home.homeId);
  expect(listPantry(home.connection, home)).toEqual([]);
});
