import {
  consumeStock,
  listRemainingAmounts,
  listRows,
  stockProduct,
} from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { foodLogEntries } from '../storage/schema/food-log';
import { deletePackage } from './delete-package';

let home, productId, packageId;

// Two litres, with 300 ml eaten from the first.
beforeEach(async () => {
  home = await createTestHome();
  ({ productId, packageId } = stockProduct(home, { packageCount: 2 }));
  consumeStock(home, productId, { amountMilli: 300_000, outcome: 'eaten' });
});

test("a deleted package's consumption does not move to another package", () => {
  home.run(deletePackage, { packageId });
  expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
});

test('the food log keeps what was eaten from the package', () => {
  home.run(deletePackage, { packageId });
  expect(listRows(home, foodLogEntries)).toHaveLength(1);
});

test('undo restores the package with its remaining amount', () => {
  home.undo(home.run(deletePackage, { packageId }));
  expect(listRemainingAmounts(home, productId)).toEqual([700_000, 1_000_000]);
});
