import { addTypedItems, listItems } from '../../tests/support/shopping-builders';
import { buildProductRecord, stockProduct } from '../../tests/support/stock-builders';
import { addTestHome, createTestHome } from '../../tests/support/test-database';
import { formatShoppingAmount } from '../domain/shopping/format-shopping-list-text';
import { createProductDraft } from '../domain/shopping/shopping-item';
import { getProduct } from '../storage/queries/products';
import { addShoppingItems } from './add-shopping-items';
import { checkShoppingItem } from './check-shopping-item';
import { removeShoppingItems } from './remove-shopping-items';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

function listDetails() {
  return listItems(home).map(({ amount, note }) => [amount && formatShoppingAmount(amount), note]);
}

test.each([
  ['süt', 'SUT', [null, null]],
  ['2 ekmek', 'ekmek', ['2 adet', null]],
  ['1 kilo domates', 'yarım kilo domates', ['1,5 kg', null]],
  ['1 kilo domates', '3 domates', ['1 kg', '+ 3 adet']],
  ['domates (salkım)', 'domates (sert)', [null, 'salkım, sert']],
  ['domates (salkım)', 'domates (salkım)', [null, 'salkım']],
])('"%s" and "%s" merge to %j', (firstText, secondText, expectedDetails) => {
  addTypedItems(home, firstText);
  addTypedItems(home, secondText);
  expect(listDetails()).toEqual([expectedDetails]);
});

test('a typed name merges into a listed product of that name', () => {
  const { productId } = stockProduct(home, { product: { kind: 'record', record: buildProductRecord() } });
  home.run(addShoppingItems, {
    homeId: home.homeId,
    drafts: [createProductDraft(getProduct(home.connection, productId))],
  });
  addTypedItems(home, 'süt');
  expect(listItems(home)).toMatchObject([{ productId }]);
});

test('adding a checked item reopens it with only the new amount', () => {
  home.run(checkShoppingItem, { itemId: addTypedItems(home, '2 ekmek').itemId, isChecked: true });
  addTypedItems(home, '3 ekmek');
  expect(listItems(home)).toMatchObject([{ isChecked: false, amount: { quantity: { amountMilli: 3000 } } }]);
});

test('adding a removed item does not restore its amount or note', () => {
  home.run(removeShoppingItems, { itemIds: [addTypedItems(home, '2 ekmek (kepekli)').itemId] });
  addTypedItems(home, 'ekmek');
  expect(listDetails()).toEqual([[null, null]]);
});

test('undoing a merge restores the earlier amount', () => {
  addTypedItems(home, '2 ekmek');
  home.undo(addTypedItems(home, '3 ekmek'));
  expect(listDetails()).toEqual([['2 adet', null]]);
});

test('items of different homes do not merge', () => {
  addTypedItems(home, '2 ekmek');
  addTypedItems(addTestHome(home.connection), '3 ekmek');
  expect(listDetails()).toEqual([['2 adet', null]]);
});
