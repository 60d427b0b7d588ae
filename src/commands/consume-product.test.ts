import {
  buildProductRecord,
  consumeStock,
  listRemainingAmounts,
  listRows,
  stockProduct,
} from '../../tests/support/stock-builders';
import { addTestHome, createTestHome } from '../../tests/support/test-database';
import { getInstant } from '../domain/calendar/local-date';
import { UNKNOWN_NUTRIENTS } from '../domain/product/nutrients';
import { findPackage } from '../storage/queries/packages';
import { findProductStock } from '../storage/queries/product-stock';
import { getProduct } from '../storage/queries/products';
import { foodLogEntries } from '../storage/schema/food-log';
import { shoppingItems } from '../storage/schema/shopping-items';
import { packageBalances } from '../storage/schema/stock-projection';

let home;
beforeEach(async () => {
  home = await createTestHome();
});

function stockMilk(date) {
  return stockProduct(home, {
    product: { kind: 'record', record: buildProductRecord() },
    expiry: date ? { date, kind: 'useBy' } : null,
  });
}

function getRemainingAmounts(...additions) {
  return additions.map(({ packageId }) => findPackage(home.connection, packageId).remainingMilli);
}

function listBalances() {
  return home.connection.select().from(packageBalances).all();
}

describe('amounts', () => {
  test('7.01 kg used in nine parts leaves exactly 0, a finished package and one automatic item', () => {
    const { productId } = stockProduct(home, { name: 'Un', size: { amountMilli: 7_010_000, unit: 'g' } });
    for (const grams of [1280, 570, 340, 730, 1610, 480, 420, 790, 790]) {
      consumeStock(home, productId, { amountMilli: grams * 1000 });
    }
    expect(listBalances()).toMatchObject([{ remainingMilli: 0, status: 'finished', endedOn: home.today }]);
    expect(listRows(home, shoppingItems)).toMatchObject([{ name: 'Un', automaticReason: 'usedUp' }]);
  });

  test('draws from the earliest expiry and overflows into the next', () => {
    const [undated, late, early] = [null, '2027-02-01', '2027-01-10'].map(stockMilk);
    consumeStock(home, early.productId, { amountMilli: 1_300_000 });
    expect(getRemainingAmounts(early, late, undated)).toEqual([0, 700_000, 1_000_000]);
  });

  test('draws from the chosen package', () => {
    const [early, late] = ['2027-01-10', '2027-02-01'].map(stockMilk);
    consumeStock(home, late.productId, { amountMilli: 300_000, packageId: late.packageId });
    expect(getRemainingAmounts(early, late)).toEqual([1_000_000, 700_000]);
  });

  test('continues with the opened package on equal dates', () => {
    const [sealed, opened] = ['2027-01-10', '2027-01-10'].map(stockMilk);
    consumeStock(home, opened.productId, { amountMilli: 100_000, packageId: opened.packageId });
    consumeStock(home, opened.productId, { amountMilli: 100_000 });
    expect(getRemainingAmounts(sealed, opened)).toEqual([1_000_000, 800_000]);
  });

  test('"all" of a chosen package leaves the others', () => {
    const { productId, packageId } = stockProduct(home, { packageCount: 2 });
    consumeStock(home, productId, { packageId });
    expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
  });

  test('takes only what is in stock', () => {
    expect(consumeStock(home, stockMilk().productId, { amountMilli: 5_000_000 }).result).toBe(1_000_000);
  });

  test("leaves another home's stock", () => {
    const otherHome = addTestHome(home.connection);
    stockProduct(otherHome);
    const { productId } = stockProduct(home);
    consumeStock(home, productId);
    expect(listRemainingAmounts(otherHome, productId)).toEqual([1_000_000]);
  });

  test.each([0, -1, 0.5, NaN])('refuses the amount %d', (amountMilli) => {
    expect(() => consumeStock(home, stockMilk().productId, { amountMilli })).toThrow('amountMilli');
  });

  test('refuses a chosen package that has ended', () => {
    const { productId, packageId } = stockProduct(home, { packageCount: 2 });
    consumeStock(home, productId, { packageId });
    expect(() => consumeStock(home, productId, { packageId, amountMilli: 1000 })).toThrow(
      'no active package',
    );
  });
});

describe('outcomes', () => {
  test('eating from two packages logs one entry with its nutrients', () => {
    stockMilk();
    consumeStock(home, stockMilk().productId, { amountMilli: 1_500_000, outcome: 'eaten' });
    expect(listRows(home, foodLogEntries)).toMatchObject([
      { name: 'Süt', amountMilli: 1_500_000, unit: 'ml', nutrients: { kcal: 915, protein: null } },
    ]);
  });

  test('an entry just after midnight has the local date', () => {
    consumeStock(home.atTime(getInstant('2027-02-01', 0, 30)), stockMilk().productId, { outcome: 'eaten' });
    expect(listRows(home, foodLogEntries)).toMatchObject([{ date: '2027-02-01' }]);
  });

  test.each([
    [50, 143],
    [undefined, null],
  ])('two eggs with the piece weight %p log %p kcal', (gramsPerPiece, kcal) => {
    const correction = { per100: { ...UNKNOWN_NUTRIENTS, kcal: 143 } };
    const { productId } = stockProduct(home, {
      name: 'Çiftlik markalı yumurta',
      size: { amountMilli: 2000, unit: 'pcs' },
      correction,
    });
    consumeStock(home, productId, { outcome: 'eaten', gramsPerPiece });
    expect(listRows(home, foodLogEntries)).toMatchObject([{ nutrients: { kcal } }]);
  });

  test.each([
    ['used', 'finished'],
    ['discarded', 'discarded'],
  ])('the outcome %s logs no intake and ends the package as %s', (outcome, status) => {
    consumeStock(home, stockMilk().productId, { outcome });
    expect(listRows(home, foodLogEntries)).toEqual([]);
    expect(listBalances()).toMatchObject([{ status }]);
  });

  test('remembers the latest outcome other than discarding', () => {
    const { productId } = stockMilk();
    for (const outcome of ['eaten', 'used', 'discarded'])
      consumeStock(home, productId, { amountMilli: 1000, outcome });
    expect(getProduct(home.connection, productId).usualOutcome).toBe('used');
  });
});

describe('undo after finishing', () => {
  test('restores the product, the package and the rate', () => {
    const { productId } = stockProduct(home.afterDays(-2), {
      expiry: { date: '2027-02-01', kind: 'useBy' },
      priceKurus: 4250,
    });
    for (const dayCount of [-2, -1])
      consumeStock(home.afterDays(dayCount), productId, { amountMilli: 100_000 });
    const scope = { homeId: home.homeId, productId, today: home.today };
    const expectedStock = findProductStock(home.connection, scope);

    home.undo(consumeStock(home, productId, { outcome: 'eaten' }));
    expect(findProductStock(home.connection, scope)).toEqual({ ...expectedStock, dailyRateMilli: 100_000 });
  });

  test('removes the log entry and the automatic item', () => {
    home.undo(consumeStock(home, stockMilk().productId, { outcome: 'eaten' }));
    expect(listRows(home, foodLogEntries)).toEqual([]);
    expect(listRows(home, shoppingItems)).toEqual([]);
  });
});
