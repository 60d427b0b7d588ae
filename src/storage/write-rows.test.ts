import { addTestHome, createTestDatabase, createTestHome } from '../../tests/support/test-database';
import { products } from './schema/products';
import { deleteRow, findRow, getRow, insertRow, updateRow, upsertRow } from './write-rows';

let home, id;
beforeEach(async () => {
  home = await createTestHome();
  id = writeProduct(insertRow, { name: 'Süt', brand: 'Yayla', allergens: ['milk'] }).result;
});

function writeProduct(write, ...parameters) {
  return home.run((context) => write(context, products, ...parameters));
}

function readProduct() {
  return findRow(home.connection, products, id);
}

test('ids of rows inserted in the same millisecond sort by creation', () => {
  expect(writeProduct(insertRow, {}).result > id).toBe(true);
});

test('two devices give different ids in the same millisecond', async () => {
  const otherHome = addTestHome(await createTestDatabase('b'));
  expect(otherHome.homeId).not.toBe(home.homeId);
});

test('an update gives a later timestamp to the changed fields only', () => {
  writeProduct(updateRow, id, { name: 'Ayran', brand: 'Yayla' });
  const { fieldTimestamps, createdTimestamp } = readProduct();
  expect(Object.keys(fieldTimestamps)).toEqual(['name']);
  expect(fieldTimestamps.name > createdTimestamp).toBe(true);
});

test('an update with equal values records no change', () => {
  expect(writeProduct(updateRow, id, { name: 'Süt', allergens: ['milk'] }).changes).toEqual([]);
});

test('null clears a field and undefined leaves it', () => {
  writeProduct(updateRow, id, { allergens: null, brand: undefined });
  expect(readProduct()).toMatchObject({ allergens: null, brand: 'Yayla' });
});

test('an update of a missing row throws', () => {
  expect(() => writeProduct(updateRow, 'missing', { name: 'Ayran' })).toThrow(
    'products has no row with id "missing"',
  );
});

test('a deletion leaves a timestamped tombstone', () => {
  writeProduct(deleteRow, id);
  expect(readProduct()).toMatchObject({
    isDeleted: true,
    fieldTimestamps: { isDeleted: expect.any(String) },
  });
});

test('getRow throws for a deleted row', () => {
  writeProduct(deleteRow, id);
  expect(() => getRow(home.connection, products, id)).toThrow('products has no row');
});

test('an upsert inserts a missing row under the given id', () => {
  writeProduct(upsertRow, 'derived', { name: 'Ayran' });
  expect(getRow(home.connection, products, 'derived').name).toBe('Ayran');
});

test('an upsert restores a deleted row', () => {
  writeProduct(deleteRow, id);
  writeProduct(upsertRow, id, { name: 'Ayran' });
  expect(readProduct()).toMatchObject({ isDeleted: false, name: 'Ayran', brand: 'Yayla' });
});
