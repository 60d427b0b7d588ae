import { listFinishedProducts, listPantry } from '../../src/storage/queries/pantry';
import { createTestHome } from '../../tests/support/test-database';
import { loadSampleHousehold } from './load-sample-household';

test('loadSampleHousehold leaves stocked and finished products in the active home', async () => {
  const { connection, homeId, now, today } = await createTestHome();

  loadSampleHousehold(connection, now);

  expect(listPantry(connection, { homeId, today })).toHaveLength(22);
  expect(listFinishedProducts(connection, homeId)).toHaveLength(3);
});
