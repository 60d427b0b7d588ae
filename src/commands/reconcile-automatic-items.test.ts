import { addTypedItems, listItems } from '../../tests/support/shopping-builders';
import { buildProductRecord, consumeStock, stockProduct } from '../../tests/support/stock-builders';
import {
  addTestHome,
  createTestDatabase,
  createTestHome,
  getTestHome,
} from '../../tests/support/test-database';
import { homes } from '../storage/schema/homes';
import { settings, SETTINGS_ROW_ID } from '../storage/schema/settings';
import { shoppingItems } from '../storage/schema/shopping-items';
import { insertRow, updateRow, upsertFields } from '../storage/write-rows';
import { checkShoppingItem } from './check-shopping-item';
import { correctProduct } from './correct-product';
import { deletePackage } from './delete-package';
import { editPackage } from './edit-package';
import { completeLookup } from './lookup-queue';
import { reconcileAllHomes } from './reconcile-automatic-items';
import { removeShoppingItems } from './remove-shopping-items';

const BARCODES = { Yayla: '8690000000012', Ova: '8690000000029' };

let home;
beforeEach(async () => {
  home = await createTestHome();
});

function stockMilk({ brand = 'Yayla', date = null, kind = 'useBy' } = {}) {
  const record = buildProductRecord({ barcode: BARCODES[brand], name: `${brand} Tam Yağlı Süt`, brand });
  return stockProduct(home, { product: { kind: 'record', record }, expiry: date && { date, kind } });
}

function finishMilk() {
  return consumeStock(home, stockMilk().productId);
}

function removeAllItems() {
  return home.run(removeShoppingItems, { itemIds: listItems(home).map(({ id }) => id) });
}

function listReasons() {
  return listItems(home).map((item) => item.automaticReason);
}

describe('a used-up product', () => {
  test('gets an item', () => {
    finishMilk();
    expect(listItems(home)).toMatchObject([
      { name: 'Yayla Tam Yağlı Süt', category: 'dairy', automaticReason: 'usedUp', isChecked: false },
    ]);
  });

  test('is not one with a second package', () => {
    const { productId, packageId } = stockMilk();
    stockMilk();
    consumeStock(home, productId, { packageId });
    expect(listReasons()).toEqual([]);
  });

  test('is not one whose only package was deleted', () => {
    home.run(deletePackage, stockMilk());
    expect(listReasons()).toEqual([]);
  });

  test('loses its item when restocked', () => {
    finishMilk();
    stockMilk();
    expect(listReasons()).toEqual([]);
  });

  test('gets its checked item back when the restock is undone', () => {
    finishMilk();
    home.run(checkShoppingItem, { itemId: listItems(home)[0].id, isChecked: true });
    home.undo(stockMilk());
    expect(listItems(home)).toMatchObject([{ automaticReason: 'usedUp', isChecked: true }]);
  });

  test('is listed a second time without an isChecked write that could win a merge', () => {
    finishMilk();
    home.run(checkShoppingItem, { itemId: listItems(home)[0].id, isChecked: true });
    const { productId } = stockMilk();
    const { fieldTimestamps } = home.connection.select().from(shoppingItems).get();

    consumeStock(home, productId);

    expect(listItems(home)).toMatchObject([
      { isChecked: false, fieldTimestamps: { isChecked: fieldTimestamps.isChecked } },
    ]);
  });

  test('is listed under its current name', () => {
    finishMilk();
    home.run(correctProduct, { productId: listItems(home)[0].productId, correction: { name: 'Köy sütü' } });
    expect(listItems(home)).toMatchObject([{ name: 'Köy sütü' }]);
  });

  test('is listed with another brand that is in stock', () => {
    stockMilk({ brand: 'Ova' });
    finishMilk();
    expect(listItems(home)).toMatchObject([{ brand: 'Yayla', stockedAlternative: { brand: 'Ova' } }]);
  });

  test.each(['useBy', 'bestBefore', 'estimated'])(
    'is not listed with another brand that is past its %s date',
    (kind) => {
      stockMilk({ brand: 'Ova', date: '2027-01-07', kind });
      finishMilk();
      expect(listItems(home).find(({ brand }) => brand === 'Yayla').stockedAlternative).toBeNull();
    },
  );

  test('without a brand loses its item when any brand is stocked', () => {
    consumeStock(home, stockProduct(home, { name: 'Süt' }).productId);
    stockMilk();
    home.run(reconcileAllHomes);
    expect(listReasons()).toEqual([]);
  });
});

describe('an expiring product', () => {
  test.each([
    [[{ date: '2027-01-11' }], ['expiring']],
    [[{ date: '2026-12-01' }], ['expiring']],
    [[{ date: '2027-01-09' }, { date: '2027-01-11' }], ['expiring']],
    [[{ date: '2027-01-12' }], []],
    [[{ date: '2027-01-09' }, { date: '2027-01-12' }], []],
    [[{ date: '2027-01-09' }, { date: null }], []],
  ])('with the packages %j has the reasons %j on 8 January', (packages, expectedReasons) => {
    packages.forEach(stockMilk);
    expect(listReasons()).toEqual(expectedReasons);
  });

  test.each([
    ['2027-01-11', 0, []],
    ['2027-01-11', 2, []],
    ['2027-01-11', 3, ['expiring']],
    ['2027-01-15', 3, []],
    ['2027-01-15', 4, ['expiring']],
  ])(
    'bought on 8 January with the estimate %s has after %i days the reasons %j',
    (date, dayCount, expectedReasons) => {
      stockMilk({ date, kind: 'estimated' });
      home.afterDays(dayCount).run(reconcileAllHomes);
      expect(listReasons()).toEqual(expectedReasons);
    },
  );

  test('gets its item on the reminder day, also in a home that is not active', () => {
    stockMilk({ date: '2027-01-12' });
    addTestHome(home.connection).afterDays(1).run(reconcileAllHomes);
    expect(listReasons()).toEqual(['expiring']);
  });

  test('gets its item when reminderDays grows', () => {
    stockMilk({ date: '2027-01-15' });
    home.run((context) => upsertFields(context, settings, SETTINGS_ROW_ID, { reminderDays: 7 }));
    expect(listReasons()).toEqual(['expiring']);
  });

  test('loses its item when the date is corrected', () => {
    const { packageId } = stockMilk({ date: '2027-01-09' });
    home.run(editPackage, { packageId, expiry: { date: '2027-09-01', kind: 'useBy' } });
    expect(listReasons()).toEqual([]);
  });

  test('changes its reason when it is used up', () => {
    consumeStock(home, stockMilk({ date: '2027-01-09' }).productId);
    expect(listReasons()).toEqual(['usedUp']);
  });
});

describe('a removed automatic item', () => {
  test('stays away on later days', () => {
    finishMilk();
    removeAllItems();
    home.afterDays(30).run(reconcileAllHomes);
    expect(listReasons()).toEqual([]);
  });

  test('stays away when the expiring product is used up', () => {
    const { productId } = stockMilk({ date: '2027-01-09' });
    removeAllItems();
    consumeStock(home, productId);
    expect(listReasons()).toEqual([]);
  });

  test('stays away when a restock is undone', () => {
    finishMilk();
    removeAllItems();
    home.undo(stockMilk());
    expect(listReasons()).toEqual([]);
  });

  test('stays away when a later write, as from a merge, clears its tombstone', () => {
    finishMilk();
    const [{ id }] = listItems(home);
    removeAllItems();
    home.run((context) => updateRow(context, shoppingItems, id, { isDeleted: false }));
    expect(listReasons()).toEqual([]);
  });

  test('returns when the product is stocked and finished again', () => {
    finishMilk();
    removeAllItems();
    finishMilk();
    expect(listReasons()).toEqual(['usedUp']);
  });

  test('returns when the removal is undone', () => {
    finishMilk();
    home.undo(removeAllItems());
    expect(listReasons()).toEqual(['usedUp']);
  });
});

test('the tombstone of an undone consumption does not suppress the item', () => {
  const { productId } = stockMilk();
  home.undo(consumeStock(home, productId));
  consumeStock(home, productId);
  expect(listReasons()).toEqual(['usedUp']);
});

describe('a manual item', () => {
  test('added twice stays one item when the milk is finished, and none is left after stocking', () => {
    const { productId } = stockMilk();
    addTypedItems(home, 'süt');
    addTypedItems(home, 'süt');
    expect(listItems(home)).toHaveLength(1);
    consumeStock(home, productId);
    expect(listItems(home)).toHaveLength(1);
    stockMilk();
    expect(listItems(home)).toEqual([]);
  });

  test('replaces the automatic item', () => {
    finishMilk();
    addTypedItems(home, 'süt');
    expect(listReasons()).toEqual([null]);
  });

  test('gives the automatic item back when its addition is undone', () => {
    finishMilk();
    home.undo(addTypedItems(home, 'süt'));
    expect(listReasons()).toEqual(['usedUp']);
  });

  test.each([
    ['checked', (itemId) => home.run(checkShoppingItem, { itemId, isChecked: true }), [null]],
    ['removed', removeAllItems, []],
    ['fulfilled by another brand', () => stockMilk({ brand: 'Ova' }), []],
  ])('is not followed by an automatic item when it is %s', (_, closeItem, expectedReasons) => {
    const { productId } = stockMilk();
    const { itemId } = addTypedItems(home, 'süt');
    consumeStock(home, productId);
    closeItem(itemId);
    home.run(reconcileAllHomes);
    expect(listReasons()).toEqual(expectedReasons);
  });

  test('that was checked earlier does not suppress the automatic item', () => {
    const { productId } = stockMilk();
    home.run(checkShoppingItem, { itemId: addTypedItems(home, 'süt').itemId, isChecked: true });
    consumeStock(home, productId);
    expect(listReasons()).toEqual([null, 'usedUp']);
  });

  test('returns with its amount when the stocking is undone', () => {
    addTypedItems(home, '2 litre süt');
    home.undo(stockMilk());
    expect(listItems(home)).toMatchObject([{ amount: { quantity: { amountMilli: 2_000_000 } } }]);
  });

  test('stays when a deleted package is restored', () => {
    const deletion = home.run(deletePackage, stockMilk());
    addTypedItems(home, 'süt');
    home.undo(deletion);
    expect(listReasons()).toEqual([null]);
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

test('reconciling an up-to-date list writes nothing', () => {
  finishMilk();
  stockMilk({ brand: 'Ova', date: '2027-01-09' });
  addTypedItems(home, 'ekmek');
  expect(home.run(reconcileAllHomes).changes).toEqual([]);
});

test('two phones give the same items the same ids', async () => {
  const otherPhone = getTestHome(await createTestDatabase('b'), home.homeId).afterDays(1);
  otherPhone.run((context) => insertRow(context, homes, { id: home.homeId, name: 'Ev' }));
  const [ids, otherIds] = [
    [home, 'ekmek'],
    [otherPhone, '2 EKMEK'],
  ].map(([phone, text]) => {
    consumeStock(phone, stockProduct(phone).productId);
    addTypedItems(phone, text);
    return listItems(phone).map(({ id }) => id);
  });
  expect(ids).toHaveLength(2);
  expect(otherIds).toEqual(ids);
});

test('a late lookup removes the automatic item of a product that a manual item asks for', async () => {
  const record = buildProductRecord();
  consumeStock(home, stockProduct(home, { product: { kind: 'barcode', barcode: record.barcode } }).productId);
  const { itemId } = addTypedItems(home, 'süt');

  home.run(completeLookup, { barcode: record.barcode, record });

  expect(listItems(home)).toMatchObject([{ id: itemId }]);
});
