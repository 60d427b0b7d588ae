import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { consumeStock, listRows, stockProduct } from '../../../tests/support/stock-builders';
import { createTestHome } from '../../../tests/support/test-database';
import { checkStock } from '../../commands/check-stock';
import { deletePackage } from '../../commands/delete-package';
import { editPackage } from '../../commands/edit-package';
import { movePackage, setPackageOpened } from '../../commands/store-package';
import { STORAGE_LOCATIONS } from '../../domain/catalogue/storage-location';
import { CONSUMPTION_OUTCOMES } from '../../domain/stock/consumption';
import { replayStockEvents } from '../../domain/stock/replay-stock-events';
import { STOCK_LEVELS } from '../../domain/stock/stock-check';
import { findPackage } from '../queries/packages';
import { products } from '../schema/products';
import { packages, stockEvents } from '../schema/stock';
import { packageBalances, stockMovements, stockSummaries } from '../schema/stock-projection';
import { undoChanges } from '../undo-changes';
import { rebuildStockProjection } from './rebuild-stock-projection';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'add',
    'consume',
    'consumeChosen',
    'finishChosen',
    'resize',
    'changeExpiry',
    'correct',
    'check',
    'move',
    'open',
    'delete',
    'undo',
  ),
  // Selects the package, or the command to undo.
  targetIndex: fc.nat(),
  amountMilli: fc.integer({ min: 1, max: 10 }),
  name: fc.constantFrom('Süt', 'Ayran'),
  outcome: fc.constantFrom(...CONSUMPTION_OUTCOMES),
  expiry: fc.constantFrom(
    null,
    { date: '2027-01-10', kind: 'useBy' },
    { date: '2027-03-01', kind: 'bestBefore' },
  ),
  location: fc.constantFrom(...STORAGE_LOCATIONS),
  answer: fc.constantFrom(...STOCK_LEVELS, 'unchanged'),
  elapsedDays: fc.constantFrom(-1, 0, 1, 20),
});

/** Returns the command's changes, or `null` when the step does not apply to the current stock. */
function runStep(
  home,
  history,
  { action, targetIndex, amountMilli, name, outcome, expiry, location, answer },
) {
  const packageRows = listRows(home, packages);
  if (action === 'add' || packageRows.length === 0) {
    return stockProduct(home, { name, expiry, size: { amountMilli, unit: 'ml' }, packageCount: 3 });
  }

  const packageId = packageRows[targetIndex % packageRows.length].id;
  const { productId, initialMilli, remainingMilli } = findPackage(home.connection, packageId);
  const consumeIfActive = (values) =>
    remainingMilli > 0 ? consumeStock(home, productId, { outcome, ...values }) : null;
  switch (action) {
    case 'consume':
      return consumeIfActive({ amountMilli });
    case 'consumeChosen':
      return consumeIfActive({ amountMilli, packageId });
    case 'finishChosen':
      return consumeIfActive({ packageId });
    case 'resize':
      return home.run(editPackage, { packageId, initialMilli: amountMilli });
    case 'changeExpiry':
      return home.run(editPackage, { packageId, expiry });
    case 'correct':
      return home.run(editPackage, { packageId, remainingMilli: amountMilli % (initialMilli + 1) });
    case 'check':
      if (remainingMilli === 0) return null;
      return home.run(checkStock, { homeId: home.homeId, productId, packageIds: [packageId], answer });
    case 'move':
      return home.run(movePackage, { packageId, location });
    case 'open':
      return home.run(setPackageOpened, { packageId, isOpened: true });
    case 'delete':
      return home.run(deletePackage, { packageId });
    case 'undo':
      return home.run(undoChanges, history[targetIndex % history.length].changes);
  }
}

function readProjection({ connection }) {
  return [packageBalances, stockMovements, stockSummaries].map((table) =>
    connection
      .select()
      .from(table)
      .orderBy(sql`1, 2`)
      .all(),
  );
}

function expectBalancesToEqualReplay(home) {
  const expectedAmounts = new Map();
  for (const product of listRows(home, products)) {
    const listProductRows = (table) => listRows(home, table).filter((row) => row.productId === product.id);
    const fullPackages = listProductRows(packages).map((row) => ({
      ...row,
      remainingMilli: row.initialMilli,
    }));
    for (const { id, initialMilli } of fullPackages) expectedAmounts.set(id, initialMilli);
    for (const movement of replayStockEvents(fullPackages, listProductRows(stockEvents))) {
      expectedAmounts.set(movement.packageId, movement.remainingMilli);
    }
  }

  const balances = home.connection.select().from(packageBalances).all();
  expect(new Map(balances.map((balance) => [balance.packageId, balance.remainingMilli]))).toEqual(
    expectedAmounts,
  );
  expect(balances.filter((balance) => balance.remainingMilli < 0)).toEqual([]);
}

async function assertAfterEachRandomStep(assertState) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      let home = await createTestHome();
      const history = [];
      for (const step of steps) {
        home = home.afterDays(step.elapsedDays);
        const commandRun = runStep(home, history, step);
        if (commandRun) history.push(commandRun);
        assertState(home);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
}

test('after random commands and undos, the balances equal a full replay and are never negative', async () => {
  await assertAfterEachRandomStep(expectBalancesToEqualReplay);
});

test('after random commands and undos, a rebuild changes no row of the projection', async () => {
  await assertAfterEachRandomStep((home) => {
    const incrementalProjection = readProjection(home);
    rebuildStockProjection(home.connection, home.homeId);
    expect(incrementalProjection).toEqual(readProjection(home));
  });
});
