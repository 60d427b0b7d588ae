import {
  buildProductRecord,
  consumeStock,
  listRemainingAmounts,
  stockProduct,
} from '../../tests/support/stock-builders';
import { createTestHome, type TestHome } from '../../tests/support/test-database';
import { createProductFood } from '../domain/health/create-food';
import type { Serving } from '../domain/health/food';
import { getEntryChoice } from '../domain/health/food-log-entry';
import { UNKNOWN_NUTRIENTS } from '../domain/product/nutrients';
import { getRepeatedChoice } from '../storage/queries/food-choices';
import { listDayEntries } from '../storage/queries/food-log';
import { getProduct } from '../storage/queries/products';
import { deleteFoodLogEntry, editFoodLogEntry, type FoodLogItem, logFoods } from './food-log';
import { saveProductRecord } from './save-product-record';
import type { StockWithdrawal } from './take-stock';

const ONE_GLASS: Serving = { amountMilli: 1000, unit: 'waterGlass' };

let home: TestHome;
let productId: string;

function buildMilkRecord(kcal: number) {
  return buildProductRecord({ per100: { ...UNKNOWN_NUTRIENTS, kcal } });
}

function stockOneLitre() {
  return stockProduct(home, { product: { kind: 'record', record: buildMilkRecord(60) } });
}

beforeEach(async () => {
  home = await createTestHome();
  ({ productId } = stockOneLitre());
});

function listEntries() {
  return listDayEntries(home.connection, home.today);
}

function drinkMilk(amountMilli: number | 'all') {
  consumeStock(home, productId, { amountMilli, outcome: 'eaten' });
}

function logGlass(values: Partial<FoodLogItem>) {
  const food = createProductFood(getProduct(home.connection, productId));
  return home.run(logFoods, {
    slot: { date: home.today, meal: 'lunch' },
    items: [{ food, serving: ONE_GLASS, ...values }],
  });
}

function logGlassFromPantry(values: Partial<StockWithdrawal> = {}) {
  return logGlass({
    withdrawal: { homeId: home.homeId, productId, amountMilli: 200_000, outcome: 'eaten', ...values },
  });
}

function editAmount(amountMilli: number, { changesStock = true } = {}) {
  const entry = listEntries()[0]!;
  return home.run(editFoodLogEntry, {
    entryId: entry.id,
    slot: { date: entry.date, meal: entry.meal },
    food: getEntryChoice(entry).food,
    serving: { amountMilli, unit: 'ml' },
    changesStock,
  });
}

function deleteEntry({ returnsStock }: { returnsStock: boolean }) {
  return home.run(deleteFoodLogEntry, { entryId: listEntries()[0]!.id, returnsStock });
}

describe('logFoods', () => {
  test('an entry keeps its kitchen measure, grade and NOVA group', () => {
    logGlass({});

    expect(listEntries()).toMatchObject([
      { ...ONE_GLASS, nutrients: { kcal: 120 }, nutriScore: 'B', novaGroup: 1 },
    ]);
  });

  test('undo removes the entry and returns its stock', () => {
    home.undo(logGlassFromPantry());

    expect(listEntries()).toEqual([]);
    expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
  });

  test('the whole serving is logged when the stock is smaller', () => {
    consumeStock(home, productId, { amountMilli: 900_000 });

    logGlassFromPantry();

    expect(listEntries()).toMatchObject([{ nutrients: { kcal: 120 } }]);
    expect(listRemainingAmounts(home, productId)).toEqual([]);
  });

  test("the product's remembered outcome stays", () => {
    consumeStock(home, productId, { amountMilli: 100_000, outcome: 'used' });

    logGlassFromPantry();

    expect(getProduct(home.connection, productId).usualOutcome).toBe('used');
  });

  test('discarded stock is not logged', () => {
    logGlassFromPantry({ amountMilli: 'all', outcome: 'discarded' });

    expect(listEntries()).toEqual([]);
    expect(listRemainingAmounts(home, productId)).toEqual([]);
  });

  test('a piece size is saved with a product that has none', () => {
    logGlass({ food: createProductFood({ ...getProduct(home.connection, productId), gramsPerPiece: 180 }) });

    expect(getProduct(home.connection, productId).gramsPerPiece).toBe(180);
  });

  test('a piece size completes the earlier entries that lacked it', () => {
    logGlass({ serving: { amountMilli: 2000, unit: 'pcs' } });

    logGlass({ food: createProductFood({ ...getProduct(home.connection, productId), gramsPerPiece: 250 }) });

    expect(listEntries()[0]?.nutrients.kcal).toBe(300);
  });

  test.each([0, -1, 0.5, NaN])('the amount %d is refused', (amountMilli) => {
    expect(() => logGlass({ serving: { amountMilli, unit: 'ml' } })).toThrow(RangeError);
  });
});

describe('after a product changes from 60 to 80 kcal', () => {
  beforeEach(() => {
    drinkMilk(100_000);
    home.run(saveProductRecord, buildMilkRecord(80));
  });

  test('an old entry stays at 60', () => {
    expect(listEntries()).toMatchObject([{ nutrients: { kcal: 60 } }]);
  });

  test('an edited entry scales the values that it was logged with', () => {
    editAmount(200_000);

    expect(listEntries()).toMatchObject([{ nutrients: { kcal: 120 } }]);
  });

  test('a repeated entry has the new values', () => {
    expect(getRepeatedChoice(home.connection, home.homeId, listEntries()[0]!).food.per100.kcal).toBe(80);
  });
});

describe('editFoodLogEntry', () => {
  test.each([
    [100_000, [900_000]],
    [500_000, [500_000]],
    [1_500_000, []],
  ])('changing 300 ml to amountMilli %i leaves %j', (amountMilli, expectedAmounts) => {
    drinkMilk(300_000);

    editAmount(amountMilli);

    expect(listRemainingAmounts(home, productId)).toEqual(expectedAmounts);
  });

  test('the stock stays without changesStock', () => {
    drinkMilk(300_000);

    editAmount(100_000, { changesStock: false });

    expect(listRemainingAmounts(home, productId)).toEqual([700_000]);
  });

  test('a smaller amount reopens a package that the entry finished', () => {
    drinkMilk('all');

    editAmount(600_000);

    expect(listRemainingAmounts(home, productId)).toEqual([400_000]);
  });

  test('a smaller amount returns to the last package first', () => {
    stockOneLitre();
    drinkMilk(1_200_000);

    editAmount(900_000);

    expect(listRemainingAmounts(home, productId)).toEqual([100_000, 1_000_000]);
  });

  test('undo restores the entry and the stock', () => {
    drinkMilk(300_000);

    home.undo(editAmount(100_000));

    expect(listEntries()).toMatchObject([{ amountMilli: 300_000, nutrients: { kcal: 180 } }]);
    expect(listRemainingAmounts(home, productId)).toEqual([700_000]);
  });
});

describe('deleteFoodLogEntry', () => {
  test("only the entry's own amount returns to the stock", () => {
    drinkMilk(300_000);
    editAmount(100_000, { changesStock: false });

    deleteEntry({ returnsStock: true });

    expect(listRemainingAmounts(home, productId)).toEqual([800_000]);
  });

  test('nothing returns to a package that was thrown away later', () => {
    drinkMilk(300_000);
    consumeStock(home, productId, { outcome: 'discarded' });

    deleteEntry({ returnsStock: true });

    expect(listRemainingAmounts(home, productId)).toEqual([]);
  });

  test('undo restores the entry and takes the stock again', () => {
    drinkMilk(300_000);

    home.undo(deleteEntry({ returnsStock: true }));

    expect(listEntries()).toHaveLength(1);
    expect(listRemainingAmounts(home, productId)).toEqual([700_000]);
  });
});
