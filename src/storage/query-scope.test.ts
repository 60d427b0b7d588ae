import { consumeStock, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { correctProduct } from '../commands/correct-product';
import { dietResultsQuery } from './queries/diet-profiles';
import { homesQuery } from './queries/homes';
import { pantryQuery } from './queries/pantry';
import { getQueryScope, isScopeChanged } from './query-scope';
import { ensureUnitVariant } from './transfer/unit-variants';

async function correctMilk() {
  const home = await createTestHome();
  const { productId } = stockProduct(home);
  const { changes } = home.run(correctProduct, { productId, correction: { allergens: ['nuts'] } });
  return { home, productId, changes };
}

test('a write changes the scope of a query that reads its table', async () => {
  const { home, productId } = await correctMilk();
  expect(isScopeChanged(getQueryScope(pantryQuery, home), consumeStock(home, productId).changes)).toBe(true);
});

test('a write to another table leaves the scope unchanged', async () => {
  const { changes } = await correctMilk();
  expect(isScopeChanged(getQueryScope(homesQuery, undefined), changes)).toBe(false);
});

test("a correction changes the scope of its product's diet results", async () => {
  const { productId, changes } = await correctMilk();
  expect(isScopeChanged(getQueryScope(dietResultsQuery, { productId, people: [] }), changes)).toBe(true);
});

test("a correction leaves the scope of another product's diet results unchanged", async () => {
  const { changes } = await correctMilk();
  const scope = getQueryScope(dietResultsQuery, { productId: 'generic:ayran', people: [] });
  expect(isScopeChanged(scope, changes)).toBe(false);
});

test("a correction changes the scope of its unit variant's diet results", async () => {
  const { home, productId } = await correctMilk();
  const variantId = home.run((context) => ensureUnitVariant(context, productId, 'g'), undefined).result;
  const { changes } = home.run(correctProduct, { productId, correction: { allergens: ['eggs'] } });
  const scope = getQueryScope(dietResultsQuery, { productId: variantId, people: [] });
  expect(isScopeChanged(scope, changes)).toBe(true);
});
