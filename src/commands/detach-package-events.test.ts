import { addMinutes } from 'date-fns/addMinutes';
import {
  consumeStock,
  listRemainingAmounts,
  listRows,
  stockProduct,
} from '../../tests/support/stock-builders';
import { createTestHome, type TestHome } from '../../tests/support/test-database';
import { exchangeFiles, joinHome } from '../../tests/support/transfer';
import { getEntryChoice } from '../domain/health/food-log-entry';
import { listDayEntries } from '../storage/queries/food-log';
import { packages } from '../storage/schema/stock';
import { deletePackage } from './delete-package';
import { editPackage } from './edit-package';
import { deleteFoodLogEntry, editFoodLogEntry } from './food-log';

let home: TestHome;
let productId: string;
let firstId: string, secondId: string;

// Three litres, with a meal of 800 ml from the first.
beforeEach(async () => {
  home = await createTestHome();
  ({ productId } = stockProduct(home, { packageCount: 3 }));
  [firstId, secondId] = listRows(home, packages).map(({ id }) => id);
  consumeStock(home, productId, { amountMilli: 800_000, outcome: 'eaten' });
});

function getMeal() {
  return listDayEntries(home.connection, home.today)[0]!;
}

function editMeal(amountMilli: number) {
  const entry = getMeal();
  home.run(editFoodLogEntry, {
    entryId: entry.id,
    slot: { date: entry.date, meal: entry.meal },
    food: getEntryChoice(entry).food,
    serving: { amountMilli, unit: 'ml' },
    changesStock: true,
  });
}

test.each([
  [1_200_000, [800_000, 1_000_000]],
  [2_300_000, [700_000]],
])(
  'after a meal is edited to amountMilli %i, deleting the first package leaves %j',
  (amountMilli, expectedAmounts) => {
    editMeal(amountMilli);

    home.run(deletePackage, { packageId: firstId });

    expect(listRemainingAmounts(home, productId)).toEqual(expectedAmounts);
  },
);

test('the overflow of a later consumption that an edit displaced stays taken', () => {
  consumeStock(home, productId, { amountMilli: 200_000 });
  editMeal(900_000);

  home.run(deletePackage, { packageId: firstId });

  expect(listRemainingAmounts(home, productId)).toEqual([900_000, 1_000_000]);
});

test('deleting the package that took a whole displaced consumption does not move it to the third', () => {
  consumeStock(home, productId, { amountMilli: 200_000 });
  editMeal(1_000_000);

  home.run(deletePackage, { packageId: secondId });

  expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
});

describe('after a meal is edited to overflow by 200 ml', () => {
  beforeEach(() => editMeal(1_200_000));

  test('deleting the second package does not move the overflow to the third', () => {
    home.run(deletePackage, { packageId: secondId });

    expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
  });

  test('a smaller first package keeps the overflow taken', () => {
    home.run(editPackage, { packageId: firstId, initialMilli: 500_000 });

    expect(listRemainingAmounts(home, productId)).toEqual([800_000, 1_000_000]);
  });

  test('a smaller second package does not move the overflow to the third', () => {
    home.run(editPackage, { packageId: secondId, initialMilli: 100_000 });

    expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
  });

  test('a smaller second package does not move its own consumption to the third', () => {
    consumeStock(home, productId, { amountMilli: 700_000 });

    home.run(editPackage, { packageId: secondId, initialMilli: 800_000 });

    expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
  });

  test('a later stock check of the second package stands when the first is deleted', () => {
    home.run(editPackage, { packageId: secondId, remainingMilli: 500_000 });

    home.run(deletePackage, { packageId: firstId });

    expect(listRemainingAmounts(home, productId)).toEqual([500_000, 1_000_000]);
  });

  test('deleting the meal after the first package returns the overflow', () => {
    home.run(deletePackage, { packageId: firstId });

    home.run(deleteFoodLogEntry, { entryId: getMeal().id, returnsStock: true });

    expect(listRemainingAmounts(home, productId)).toEqual([1_000_000, 1_000_000]);
  });

  test("a later edit of the meal does not merge with another phone's deletion into a new overflow", async () => {
    const partner = await joinHome(home);
    partner.run(deletePackage, { packageId: firstId });
    home = home.atTime(addMinutes(home.now, 1));
    editMeal(900_000);

    await exchangeFiles(home, partner);

    expect(listRemainingAmounts(partner, productId)).toEqual([1_000_000, 1_000_000]);
  });

  test('undoing the deletion restores the amounts', () => {
    home.undo(home.run(deletePackage, { packageId: firstId }));

    expect(listRemainingAmounts(home, productId)).toEqual([800_000, 1_000_000]);
  });
});
