import { consumeStock, stockProduct } from '../../../tests/support/stock-builders';
import { createTestHome } from '../../../tests/support/test-database';
import { deletePackage } from '../../commands/delete-package';
import { ensureProduct } from '../../commands/ensure-product';
import { UNKNOWN_NUTRIENTS } from '../../domain/product/nutrients';
import { findProduct, hasPackages } from './products';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

test('an unknown id gives null', () => {
  expect(findProduct(home.connection, 'missing')).toBeNull();
});

test('a product with only a barcode is named by it and has unknown values', () => {
  const { result: productId } = home.run(ensureProduct, { kind: 'barcode', barcode: '8690000000012' });
  expect(findProduct(home.connection, productId)).toMatchObject({
    name: '8690000000012',
    hasName: false,
    category: 'other',
    per100: UNKNOWN_NUTRIENTS,
    nutriScore: null,
    fetchedAtMs: null,
  });
});

test('hasPackages counts a finished package', () => {
  const { productId } = stockProduct(home);
  consumeStock(home, productId);
  expect(hasPackages(home.connection, productId)).toBe(true);
});

test('hasPackages does not count a deleted package', () => {
  const { productId, packageId } = stockProduct(home);
  home.run(deletePackage, { packageId });
  expect(hasPackages(home.connection, productId)).toBe(false);
});
