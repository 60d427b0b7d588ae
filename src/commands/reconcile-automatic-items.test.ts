import { finishMilk, listReasons, removeAllItems, stockMilk } from '../../tests/support/automatic-items';
import { addTypedItems, listItems } from '../../tests/support/shopping-builders';
import { consumeStock, stockProduct } from '../../tests/support/stock-builders';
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
import { reconcileAllHomes } from './reconcile-automatic-items';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

describe('a used-up product', () => {
  test('gets an item', () => {
    finishMilk(home);
    expect(listItems(home)).toMatchObject([
      { name: 'Yayla Tam Yağlı Süt', category: 'dairy', automaticReason: 'usedUp', isChecked: false },
    ]);
  });

  test('is not one with a second package', () => {
    const { productId, packageId } = stockMilk(home);
    stockMilk(home);
    consumeStock(home, productId, { packageId });
    expect(listReasons(home)).toEqual([]);
  });

  test('is not one whose only package was deleted', () => {
    home.run(deletePackage, stockMilk(home));
    expect(listReasons(home)).toEqual([]);
  });

  test('loses its item when restocked', () => {
    finishMilk(home);
    stockMilk(home);
    expect(listReasons(home)).toEqual([]);
  });

  test('gets its checked item back when the restock is undone', () => {
    finishMilk(home);
    home.run(checkShoppingItem, { itemId: listItems(home)[0].id, isChecked: true });
    home.undo(stockMilk(home));
    expect(listItems(home)).toMatchObject([{ automaticReason: 'usedUp', isChecked: true }]);
  });

  test('is listed a second time without an isChecked write that could win a merge', () => {
    finishMilk(home);
    home.run(checkShoppingItem, { itemId: listItems(home)[0].id, isChecked: true });
    const { productId } = stockMilk(home);
    const { fieldTimestamps } = home.connection.select().from(shoppingItems).get();

    consumeStock(home, productId);

    expect(listItems(home)).toMatchObject([
      { isChecked: false, fieldTimestamps: { isChecked: fieldTimestamps.isChecked } },
    ]);
  });

  test('is listed under its current name', () => {
    finishMilk(home);
    home.run(correctProduct, { productId: listItems(home)[0].productId, correction: { name: 'Köy sütü' } });
    expect(listItems(home)).toMatchObject([{ name: 'Köy sütü' }]);
  });

  test('is listed with another brand that is in stock', () => {
    stockMilk(home, { brand: 'Ova' });
    finishMilk(home);
    expect(listItems(home)).toMatchObject([{ brand: 'Yayla', stockedAlternative: { brand: 'Ova' } }]);
  });

  test.each(['useBy', 'bestBefore', 'estimated'])(
    'is not listed with another brand that is past its %s date',
    (kind) => {
      stockMilk(home, { brand: 'Ova', date: '2027-01-07', kind });
      finishMilk(home);
      expect(listItems(home).find(({ brand }) => brand === 'Yayla').stockedAlternative).toBeNull();
    },
  );

  test('without a brand loses its item when any brand is stocked', () => {
    consumeStock(home, stockProduct(home, { name: 'Süt' }).productId);
    stockMilk(home);
    home.run(reconcileAllHomes);
    expect(listReasons(home)).toEqual([]);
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
    for (const values of packages) stockMilk(home, values);
    expect(listReasons(home)).toEqual(expectedReasons);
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
      stockMilk(home, { date, kind: 'estimated' });
      home.afterDays(dayCount).run(reconcileAllHomes);
      expect(listReasons(home)).toEqual(expectedReasons);
    },
  );

  test('gets its item on the reminder day, also in a home that is not active', () => {
    stockMilk(home, { date: '2027-01-12' });
    addTestHome(home.connection).afterDays(1).run(reconcileAllHomes);
    expect(listReasons(home)).toEqual(['expiring']);
  });

  test('gets its item when reminderDays grows', () => {
    stockMilk(home, { date: '2027-01-15' });
    home.run((context) => upsertFields(context, settings, SETTINGS_ROW_ID, { reminderDays: 7 }));
    expect(listReasons(home)).toEqual(['expiring']);
  });

  test('loses its item when the date is corrected', () => {
    const { packageId } = stockMilk(home, { date: '2027-01-09' });
    home.run(editPackage, { packageId, expiry: { date: '2027-09-01', kind: 'useBy' } });
    expect(listReasons(home)).toEqual([]);
  });

  test('changes its reason when it is used up', () => {
    consumeStock(home, stockMilk(home, { date: '2027-01-09' }).productId);
    expect(listReasons(home)).toEqual(['usedUp']);
  });
});

describe('a removed automatic item', () => {
  test('stays away on later days', () => {
    finishMilk(home);
    removeAllItems(home);
    home.afterDays(30).run(reconcileAllHomes);
    expect(listReasons(home)).toEqual([]);
  });

  test('stays away when the expiring product is used up', () => {
    const { productId } = stockMilk(home, { date: '2027-01-09' });
    removeAllItems(home);
    consumeStock(home, productId);
    expect(listReasons(home)).toEqual([]);
  });

  test('stays away when a restock is undone', () => {
    finishMilk(home);
    removeAllItems(home);
    home.undo(stockMilk(home));
    expect(listReasons(home)).toEqual([]);
  });

  test('stays away when a later write, as from a merge, clears its tombstone', () => {
    finishMilk(home);
    const [{ id }] = listItems(home);
    removeAllItems(home);
    home.run((context) => updateRow(context, shoppingItems, id, { isDeleted: false }));
    expect(listReasons(home)).toEqual([]);
  });

  test('returns when the product is stocked and finished again', () => {
    finishMilk(home);
    removeAllItems(home);
    finishMilk(home);
    expect(listReasons(home)).toEqual(['usedUp']);
  });

  test('returns when the removal is undone', () => {
    finishMilk(home);
    home.undo(removeAllItems(home));
    expect(listReasons(home)).toEqual(['usedUp']);
  });
});

test('the tombstone of an undone consumption does not suppress the item', () => {
  const { productId } = stockMilk(home);
  home.undo(consumeStock(home, productId));
  consumeStock(home, productId);
  expect(listReasons(home)).toEqual(['usedUp']);
});

test('reconciling an up-to-date list writes nothing', () => {
  finishMilk(home);
  stockMilk(home, { brand: 'Ova', date: '2027-01-09' });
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
