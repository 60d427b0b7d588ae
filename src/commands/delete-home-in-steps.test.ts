import { consumeStock, stockProduct } from '../../tests/support/stock-builders';
import { addTestHome, createTestHome, type TestHome } from '../../tests/support/test-database';
import { readDerivedTables, readUserTables } from '../../tests/support/transfer';
import { listPantry } from '../storage/queries/pantry';
import { deleteHomeInSteps } from './delete-home-in-steps';
import { runLongCommand } from './transfer/run-long-command';

/** Both homes hold the same product. */
async function createTwoHomes() {
  const home = await createTestHome();
  const otherHome = addTestHome(home.connection);
  for (const stockedHome of [home, otherHome]) consumeStock(stockedHome, stockProduct(stockedHome).productId);
  return { home, otherHome };
}

function runDeletion(home: TestHome, reportProgress = () => {}) {
  return runLongCommand({ ...home, reportProgress }, deleteHomeInSteps, {
    homeId: home.homeId,
    newDeviceId: 'b',
  });
}

const serializeTables = (home: TestHome) => JSON.stringify([readUserTables(home), readDerivedTables(home)]);

test('leaves no row of the home', async () => {
  const { home, otherHome } = await createTwoHomes();

  await runDeletion(otherHome);

  expect(serializeTables(home)).not.toContain(otherHome.homeId);
});

test("keeps another home's stock of the same product", async () => {
  const { home, otherHome } = await createTwoHomes();
  const expectedPantry = listPantry(home.connection, home);

  await runDeletion(otherHome);

  expect(listPantry(home.connection, home)).toEqual(expectedPantry);
});

test('a cancellation restores the rows that earlier steps removed', async () => {
  const { home, otherHome } = await createTwoHomes();
  const expectedTables = serializeTables(home);
  const cancelTask = () => {
    throw new Error('The task was cancelled');
  };

  await expect(runDeletion(otherHome, cancelTask)).rejects.toThrow('cancelled');

  expect(serializeTables(home)).toBe(expectedTables);
});
