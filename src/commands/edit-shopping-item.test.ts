import { addTypedItems, listItems } from '../../tests/support/shopping-builders';
import { consumeStock, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { checkShoppingItem } from './check-shopping-item';
import { editShoppingItem } from './edit-shopping-item';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

function editFirstItem(values) {
  const [{ id: itemId, name, category, amount, note }] = listItems(home);
  return home.run(editShoppingItem, { itemId, name, category, amount, note, ...values });
}

test('renaming an item to a listed name merges the two', () => {
  addTypedItems(home, '2 ekmek, 3 simit');
  editFirstItem({ name: 'simit' });
  expect(listItems(home)).toMatchObject([{ name: 'Simit', amount: { quantity: { amountMilli: 5000 } } }]);
});

test('a renamed item is fulfilled by the product of its new name', () => {
  addTypedItems(home, 'ekmek');
  editFirstItem({ name: 'Simit' });
  stockProduct(home, { name: 'Simit' });
  expect(listItems(home)).toEqual([]);
});

test.each([
  [{ name: 'Deterjan' }, 'cleaning'],
  [{ name: 'Deterjan', category: 'baby' }, 'baby'],
  [{ name: 'Zımbırtı' }, 'bakery'],
])('bread edited with %j is in the category %s', (values, category) => {
  addTypedItems(home, 'ekmek');
  editFirstItem(values);
  expect(listItems(home)).toMatchObject([{ category }]);
});

test('a renamed item stays checked', () => {
  home.run(checkShoppingItem, { itemId: addTypedItems(home, 'ekmek').itemId, isChecked: true });
  editFirstItem({ name: 'Simit' });
  expect(listItems(home)).toMatchObject([{ name: 'Simit', isChecked: true }]);
});

test('an edited automatic item becomes manual', () => {
  consumeStock(home, stockProduct(home).productId);
  editFirstItem({ note: 'cam şişe' });
  expect(listItems(home)).toMatchObject([{ name: 'Süt', note: 'cam şişe', automaticReason: null }]);
});

test('undo restores an edited automatic item', () => {
  consumeStock(home, stockProduct(home).productId);
  home.undo(editFirstItem({ name: 'Kefir' }));
  expect(listItems(home)).toMatchObject([{ name: 'Süt', automaticReason: 'usedUp' }]);
});
