import { eq } from 'drizzle-orm';
import { consumeStock, listRemainingAmounts, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { homes } from './schema/homes';
import { products } from './schema/products';
import { packages } from './schema/stock';
import { undoChanges } from './undo-changes';
import { excludeFromUndo, findRow, insertRow, updateRow } from './write-rows';

let home, insertion;
beforeEach(async () => {
  home = await createTestHome();
  insertion = home.run((context) => insertRow(context, products, { name: 'Süt' }));
});

function updateProduct(values) {
  return home.run((context) => updateRow(context, products, insertion.result, values));
}

function readProduct() {
  return findRow(home.connection, products, insertion.result);
}

test('undo of an insert leaves a tombstone', () => {
  home.undo(insertion);
  expect(readProduct().isDeleted).toBe(true);
});

test('undo restores a field with a new timestamp', () => {
  const update = updateProduct({ name: 'Ayran' });
  const updateTimestamp = readProduct().fieldTimestamps.name;
  home.undo(update);
  expect(readProduct().name).toBe('Süt');
  expect(readProduct().fieldTimestamps.name > updateTimestamp).toBe(true);
});

test('undo leaves a field that has changed since', () => {
  const update = updateProduct({ name: 'Ayran', brand: 'Yayla' });
  updateProduct({ name: 'Kefir' });
  home.undo(update);
  expect(readProduct()).toMatchObject({ name: 'Kefir', brand: null });
});

test('undo restores a field that one command wrote twice', () => {
  const update = home.run((context) => {
    for (const name of ['Ayran', 'Kefir']) updateRow(context, products, insertion.result, { name });
  });
  home.undo(update);
  expect(readProduct().name).toBe('Süt');
});

test('a repeated undo writes nothing', () => {
  const update = updateProduct({ name: 'Ayran' });
  home.undo(update);
  expect(home.run(undoChanges, update.changes).changes).toEqual([]);
});

test('undo keeps a write that was excluded from it', () => {
  home.undo(
    home.run((context) => updateRow(excludeFromUndo(context), products, insertion.result, { name: 'Ayran' })),
  );
  expect(readProduct().name).toBe('Ayran');
});

test('undo of an earlier consumption keeps a later one', () => {
  const { productId } = stockProduct(home);
  const earlierConsumption = consumeStock(home, productId, { amountMilli: 300_000 });
  consumeStock(home, productId, { amountMilli: 100_000 });
  home.undo(earlierConsumption);
  expect(listRemainingAmounts(home, productId)).toEqual([900_000]);
});

test('undo skips the rows of a removed home', () => {
  const addition = stockProduct(home);
  home.connection.delete(homes).where(eq(homes.id, home.homeId)).run();
  home.undo(addition);
  expect(findRow(home.connection, packages, addition.packageId)).toBeNull();
});
