import { finishMilk, listReasons, removeAllItems, stockMilk } from '../../tests/support/automatic-items';
import { addTypedItems, listItems } from '../../tests/support/shopping-builders';
import { buildProductRecord, consumeStock, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { checkShoppingItem } from './check-shopping-item';
import { deletePackage } from './delete-package';
import { completeLookup } from './lookup-queue';
import { reconcileAllHomes } from './reconcile-automatic-items';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

describe('a manual item', () => {
  test('added twice stays one item when the milk is finished, and none is left after stocking', () => {
    const { productId } = stockMilk(home);
    addTypedItems(home, 'süt');
    addTypedItems(home, 'süt');
    expect(listItems(home)).toHaveLength(1);
    consumeStock(home, productId);
    expect(listItems(home)).toHaveLength(1);
    stockMilk(home);
    expect(listItems(home)).toEqual([]);
  });

  test('replaces the automatic item', () => {
    finishMilk(home);
    addTypedItems(home, 'süt');
    expect(listReasons(home)).toEqual([null]);
  });

  test('gives the automatic item back when its addition is undone', () => {
    finishMilk(home);
    home.undo(addTypedItems(home, 'süt'));
    expect(listReasons(home)).toEqual(['usedUp']);
  });

  test.each([
    ['checked', (itemId) => home.run(checkShoppingItem, { itemId, isChecked: true }), [null]],
    ['removed', () => removeAllItems(home), []],
    ['fulfilled by another brand', () => stockMilk(home, { brand: 'Ova' }), []],
  ])('is not followed by an automatic item when it is %s', (_, closeItem, expectedReasons) => {
    const { productId } = stockMilk(home);
    const { itemId } = addTypedItems(home, 'süt');
    consumeStock(home, productId);
    closeItem(itemId);
    home.run(reconcileAllHomes);
    expect(listReasons(home)).toEqual(expectedReasons);
  });

  test('that was checked earlier does not suppress the automatic item', () => {
    const { productId } = stockMilk(home);
    home.run(checkShoppingItem, { itemId: addTypedItems(home, 'süt').itemId, isChecked: true });
    consumeStock(home, productId);
    expect(listReasons(home)).toEqual([null, 'usedUp']);
  });

  test('returns with its amount when the stocking is undone', () => {
    addTypedItems(home, '2 litre süt');
    home.undo(stockMilk(home));
    expect(listItems(home)).toMatchObject([{ amount: { quantity: { amountMilli: 2_000_000 } } }]);
  });

  test('stays when a deleted package is restored', () => {
    const deletion = home.run(deletePackage, stockMilk(home));
    addTypedItems(home, 'süt');
    home.undo(deletion);
    expect(listReasons(home)).toEqual([null]);
  });

  test.each([
    ['yeşil elma', 'Elma', 1],
    ['elma', 'Yeşil elma', 0],
    ['tam yağlı süt', 'Ova Tam Yağlı Süt 1 L', 0],
    ['süt', 'Sütlü çikolata', 1],
    ['domates', 'Domates salçası', 1],
    ['zımbırtı', 'ZIMBIRTI', 0],
  ])('"%s" after stocking "%s" leaves %i items', (text, name, expectedCount) => {
    addTypedItems(home, text);
    stockProduct(home, { name });
    expect(listItems(home)).toHaveLength(expectedCount);
  });
});

test('a late lookup removes the automatic item of a product that a manual item asks for', async () => {
  const record = buildProductRecord();
  consumeStock(home, stockProduct(home, { product: { kind: 'barcode', barcode: record.barcode } }).productId);
  const { itemId } = addTypedItems(home, 'süt');

  home.run(completeLookup, { barcode: record.barcode, record });

  expect(listItems(home)).toMatchObject([{ id: itemId }]);
});
