import { buildProductRecord } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { UNKNOWN_NUTRIENTS } from '../domain/product/nutrients';
import { getProduct } from '../storage/queries/products';
import { correctProduct } from './correct-product';
import { saveProductRecord } from './save-product-record';

const record = buildProductRecord({ brand: 'Yayla' });

let home, productId;
beforeEach(async () => {
  home = await createTestHome();
  productId = home.run(saveProductRecord, record).result;
});

function applyCorrection(correction) {
  return home.run(correctProduct, { productId, correction });
}

test('a refresh changes only the fields that the user has not corrected', () => {
  const correction = { name: 'Günlük süt', per100: { ...UNKNOWN_NUTRIENTS, kcal: 60 }, allergens: [] };
  applyCorrection(correction);
  home.run(saveProductRecord, {
    ...record,
    name: 'Milk',
    brand: 'Ova',
    per100: { ...UNKNOWN_NUTRIENTS, kcal: 255 },
  });
  expect(getProduct(home.connection, productId)).toMatchObject({ ...correction, brand: 'Ova' });
});

test('null restores the fetched value', () => {
  applyCorrection({ name: 'Günlük süt' });
  applyCorrection({ name: null });
  expect(getProduct(home.connection, productId).name).toBe('Süt');
});

test('an empty brand hides the fetched brand', () => {
  applyCorrection({ brand: '' });
  expect(getProduct(home.connection, productId).brand).toBeNull();
});

test('a correction without values writes nothing', () => {
  expect(applyCorrection({ name: undefined }).changes).toEqual([]);
});

test('undo of the first correction keeps a later one', () => {
  const firstCorrection = applyCorrection({ name: 'Günlük süt' });
  applyCorrection({ brand: 'Ova' });
  home.undo(firstCorrection);
  expect(getProduct(home.connection, productId)).toMatchObject({ name: 'Süt', brand: 'Ova' });
});

test('an undone correction does not return with the next one', () => {
  home.undo(applyCorrection({ name: 'Günlük süt' }));
  applyCorrection({ brand: 'Ova' });
  expect(getProduct(home.connection, productId)).toMatchObject({ name: 'Süt', brand: 'Ova' });
});

test.each([0, -50, NaN, Infinity])('refuses the piece weight %d', (gramsPerPiece) => {
  expect(() => applyCorrection({ gramsPerPiece })).toThrow('gramsPerPiece');
});
