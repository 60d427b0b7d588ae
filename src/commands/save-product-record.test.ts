import { buildProductRecord, consumeStock, listRows, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { UNKNOWN_NUTRIENTS } from '../domain/product/nutrients';
import { getProduct } from '../storage/queries/products';
import { foodLogEntries } from '../storage/schema/food-log';
import { saveProductRecord } from './save-product-record';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

test('stores every field of the record with the time of the lookup', () => {
  const record = buildProductRecord({
    traces: ['nuts'],
    dietTags: ['en:vegetarian'],
    ingredientsText: 'İnek sütü',
  });
  const { result: productId } = home.run(saveProductRecord, record);
  expect(getProduct(home.connection, productId)).toMatchObject({
    ...record,
    fetchedAtMs: home.now.getTime(),
  });
});

test('a refresh without a name or category keeps the stored ones', () => {
  const { result: productId } = home.run(saveProductRecord, buildProductRecord());
  home.run(saveProductRecord, buildProductRecord({ name: null, category: null }));
  expect(getProduct(home.connection, productId)).toMatchObject({ name: 'Süt', category: 'dairy' });
});

test('a refresh does not change an earlier log entry', () => {
  const { productId } = stockProduct(home, { product: { kind: 'record', record: buildProductRecord() } });
  consumeStock(home, productId, { amountMilli: 100_000, outcome: 'eaten' });
  home.run(saveProductRecord, buildProductRecord({ per100: { ...UNKNOWN_NUTRIENTS, kcal: 80 } }));
  expect(listRows(home, foodLogEntries)).toMatchObject([{ nutrients: { kcal: 61 } }]);
});
