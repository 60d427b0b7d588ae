import { consumeStock, stockProduct } from '../../tests/support/stock-builders';
import { addTestHome, createTestHome } from '../../tests/support/test-database';
import { readDerivedTables, readUserTables } from '../../tests/support/transfer';
import { findActiveHome } from '../storage/queries/homes';
import { deleteHome } from './delete-home';

test('leaves no row and no tombstone of the home', async () => {
  const home = await createTestHome();
  const otherHome = addTestHome(home.connection);
  consumeStock(otherHome, stockProduct(otherHome).productId);

  home.run(deleteHome, { homeId: otherHome.homeId, newDeviceId: 'b' });

  expect(JSON.stringify([readUserTables(home), readDerivedTables(home)])).not.toContain(otherHome.homeId);
});

test('keeps the only home', async () => {
  const { connection, homeId, run } = await createTestHome();
  expect(() => run(deleteHome, { homeId, newDeviceId: 'b' })).toThrow('is the only home');
  expect(findActiveHome(connection)?.id).toBe(homeId);
});
