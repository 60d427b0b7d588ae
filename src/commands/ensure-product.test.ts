import { buildProductRecord, listRows, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { products } from '../storage/schema/products';
import { ensureProduct } from './ensure-product';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

test('names that differ in case and diacritics are one product with the stocked spelling', () => {
  stockProduct(home, { name: 'İncir uyutması' });
  home.run(ensureProduct, { kind: 'name', name: ' INCIR UYUTMASI' });
  expect(listRows(home, products)).toMatchObject([{ name: 'İncir uyutması' }]);
});

test('a barcode refers to the stored record and keeps its values', () => {
  const record = buildProductRecord();
  home.run(ensureProduct, { kind: 'record', record });
  home.run(ensureProduct, { kind: 'barcode', barcode: record.barcode });
  expect(listRows(home, products)).toMatchObject([record]);
});

test('restores a named product that was undone', () => {
  home.undo(home.run(ensureProduct, { kind: 'name', name: 'Ekmek' }));
  home.run(ensureProduct, { kind: 'name', name: 'Ekmek' });
  expect(listRows(home, products)).toMatchObject([{ name: 'Ekmek' }]);
});

test('refuses a blank name', () => {
  expect(() => home.run(ensureProduct, { kind: 'name', name: ' ' })).toThrow('name must not be blank');
});
