import { consumeStock, stockProduct } from '../../../tests/support/stock-builders';
import { addTestHome, createTestHome } from '../../../tests/support/test-database';
import { deletePackage } from '../../commands/delete-package';
import { editPackage } from '../../commands/edit-package';
import { listFinishedProducts, listPantry } from './pantry';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

function listItems(scope = home) {
  return listPantry(scope.connection, scope);
}

function consumeOnDays(productId, dayOffsets, amountMilli) {
  for (const dayOffset of dayOffsets) consumeStock(home.afterDays(dayOffset), productId, { amountMilli });
}

describe('listPantry', () => {
  test('a row summarises the active packages', () => {
    const { productId } = stockProduct(home, { correction: { name: 'Günlük süt' } });
    for (const date of ['2027-01-09', '2027-01-20'])
      stockProduct(home, { name: 'Günlük süt', expiry: { date, kind: 'useBy' } });
    consumeStock(home, productId, { amountMilli: 1_300_000 });
    expect(listItems()).toEqual([
      {
        product: expect.objectContaining({ id: productId, name: 'Günlük süt', unit: 'ml' }),
        remainingMilli: 1_700_000,
        packageCount: 2,
        expiry: { date: '2027-01-20', kind: 'useBy' },
        forecast: { kind: 'learning' },
      },
    ]);
  });

  test('sorts by nearest expiry, then by name in Turkish order', () => {
    for (const name of ['Zeytin', 'Çay', 'Ceviz']) stockProduct(home, { name });
    stockProduct(home, { name: 'Ayran', expiry: { date: '2027-01-20', kind: 'useBy' } });
    stockProduct(home, { name: 'Yoğurt', expiry: { date: '2027-01-10', kind: 'useBy' } });
    expect(listItems().map(({ product }) => product.name)).toEqual([
      'Yoğurt',
      'Ayran',
      'Ceviz',
      'Çay',
      'Zeytin',
    ]);
  });

  test("omits finished products, deleted packages and other homes' stock", () => {
    consumeStock(home, stockProduct(home).productId);
    home.run(deletePackage, stockProduct(home, { name: 'Ayran' }));
    stockProduct(addTestHome(home.connection));
    expect(listItems()).toEqual([]);
  });

  test('shows an edited date', () => {
    const expiry = { date: '2027-03-01', kind: 'bestBefore' };
    home.run(editPackage, { packageId: stockProduct(home).packageId, expiry });
    expect(listItems()).toMatchObject([{ expiry }]);
  });

  test('100 ml on three consecutive days with 700 ml left runs out in 7 days', () => {
    consumeOnDays(stockProduct(home.afterDays(-2)).productId, [-2, -1, 0], 100_000);
    expect(listItems()[0].forecast).toEqual({ kind: 'runsOut', date: '2027-01-15' });
  });

  test('days out of stock do not lower the rate', () => {
    consumeOnDays(stockProduct(home.afterDays(-20)).productId, [-20, -19], 500_000);
    stockProduct(home);
    expect(listItems()[0].forecast).toEqual({ kind: 'runsOut', date: '2027-01-10' });
  });

  test.each([
    [26, 'runsOut'],
    [27, 'learning'],
  ])('%d days after the second of two daily events, the forecast is %s', (dayCount, expectedKind) => {
    consumeOnDays(stockProduct(home.afterDays(-1)).productId, [-1, 0], 100_000);
    expect(listItems(home.afterDays(dayCount))[0].forecast.kind).toBe(expectedKind);
  });

  test('an event from a clock set years ahead does not block later predictions', () => {
    consumeOnDays(stockProduct(home.afterDays(-1)).productId, [1000, -1, 0], 100_000);
    expect(listItems()[0].forecast).toEqual({ kind: 'runsOut', date: '2027-01-15' });
  });
});

describe('listFinishedProducts', () => {
  function listNames() {
    return listFinishedProducts(home.connection, home.homeId).map(({ name }) => name);
  }

  test('lists each used-up product once, in Turkish order', () => {
    for (const name of ['Zeytin', 'Çay'])
      consumeStock(home, stockProduct(home, { name, packageCount: 2 }).productId);
    expect(listNames()).toEqual(['Çay', 'Zeytin']);
  });

  test('omits a restocked product', () => {
    consumeStock(home, stockProduct(home).productId);
    stockProduct(home);
    expect(listNames()).toEqual([]);
  });

  test('omits a product whose only package was deleted', () => {
    home.run(deletePackage, stockProduct(home));
    expect(listNames()).toEqual([]);
  });

  test('omits a product that another home finished', () => {
    const otherHome = addTestHome(home.connection);
    consumeStock(otherHome, stockProduct(otherHome).productId);
    expect(listNames()).toEqual([]);
  });
});
