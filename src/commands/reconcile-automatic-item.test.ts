import { consumeStock, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { listAutomaticItems } from '../storage/queries/shopping-items';
import { shoppingItems } from '../storage/schema/shopping-items';
import { deleteRow } from '../storage/write-rows';
import { deletePackage } from './delete-package';
import { editPackage } from './edit-package';

let home, productId, packageId;
beforeEach(async () => {
  home = await createTestHome();
  ({ productId, packageId } = stockProduct(home, { correction: { category: 'dairy' } }));
});

function listItems() {
  return listAutomaticItems(home.connection, { homeId: home.homeId, productId });
}

function finishAndDeleteItem() {
  consumeStock(home, productId);
  const [item] = listItems();
  home.run((context) => deleteRow(context, shoppingItems, item.id));
}

test('finishing the last package adds an item', () => {
  consumeStock(home, productId);
  expect(listItems()).toMatchObject([
    { name: 'Süt', category: 'dairy', automaticReason: 'usedUp', isChecked: false },
  ]);
});

test('finishing one of two packages adds no item', () => {
  stockProduct(home);
  consumeStock(home, productId, { packageId });
  expect(listItems()).toEqual([]);
});

test('deleting the only package adds no item', () => {
  home.run(deletePackage, { packageId });
  expect(listItems()).toEqual([]);
});

test('restocking removes the item', () => {
  consumeStock(home, productId);
  stockProduct(home);
  expect(listItems()).toEqual([]);
});

test('undoing a restock restores the item', () => {
  consumeStock(home, productId);
  home.undo(stockProduct(home));
  expect(listItems()).toHaveLength(1);
});

test('a deleted item does not return when the finished package is edited', () => {
  finishAndDeleteItem();
  home.run(editPackage, { packageId, priceKurus: 4250 });
  expect(listItems()).toEqual([]);
});

test('a deleted item returns when the product is stocked and finished again', () => {
  finishAndDeleteItem();
  stockProduct(home);
  consumeStock(home, productId);
  expect(listItems()).toHaveLength(1);
});
