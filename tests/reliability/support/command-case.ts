import type { SeededRandom } from '../../../bench/seeded-random';
import type { Command } from '../../../src/commands/command';
import type { SaveReceiptInput } from '../../../src/commands/expenses';
import { createCustomFood } from '../../../src/domain/health/create-food';
import type { MealSlot } from '../../../src/domain/health/food-log-entry';
import { getDefaultServing } from '../../../src/domain/health/serving';
import { UNKNOWN_NUTRIENTS } from '../../../src/domain/product/nutrients';
import type { MergeableTable } from '../../../src/storage/schema/mergeable-columns';
import { packageBalances } from '../../../src/storage/schema/stock-projection';
import type { RowChange } from '../../../src/storage/write-rows';
import { buildExpenseFields, buildItem } from '../../support/expense-builders';
import { listRows } from '../../support/stock-builders';
import type { TestHome } from '../../support/test-database';
import type { StockModel } from './stock-model';

export type CommandCase<Input = unknown, Result = unknown> = {
  command: Command<Input, Result>;
  /** Returns inputs that are valid for the current data, which can be none. */
  listInputs(home: TestHome, random: SeededRandom): Input[];
  /** Omitted when the command must not change the stock. */
  updateModel?(model: StockModel, input: Input, commandRun: { result: Result; changes: RowChange[] }): void;
};

export function defineCase<Input, Result>(
  command: Command<Input, Result>,
  listInputs: CommandCase<NoInfer<Input>, Result>['listInputs'],
  updateModel?: CommandCase<Input, Result>['updateModel'],
) {
  return { command, listInputs, updateModel } as CommandCase;
}

export const BARCODES = ['8690000000012', '8690000000029', '8690000000036'];

export function listHomeRows<Table extends MergeableTable>(home: TestHome, table: Table) {
  return listRows(home, table).filter((row) => row.homeId === home.homeId);
}

export function listHomePackages({ connection, homeId }: TestHome) {
  return connection
    .select()
    .from(packageBalances)
    .all()
    .filter((balance) => balance.homeId === homeId)
    .map(({ productId, packageId, remainingMilli }) => ({ homeId, productId, packageId, remainingMilli }));
}

export function listNonEmptyPackages(home: TestHome) {
  return listHomePackages(home).filter(({ remainingMilli }) => remainingMilli > 0);
}

export function createReceipt({ homeId, today }: TestHome): SaveReceiptInput {
  const fields = buildExpenseFields({ date: today, items: [buildItem('snacks', 100_00, 'SUT')] });
  return { ...fields, homeId, receiptTime: null, receiptNumber: null, replacedExpenseIds: [] };
}

export function createSlot({ today }: TestHome): MealSlot {
  return { date: today, meal: 'lunch' };
}

export function createFoodChoice(random: SeededRandom) {
  const food = createCustomFood('Börek', { ...UNKNOWN_NUTRIENTS, kcal: random.getInteger(100, 900) });
  return { food, serving: getDefaultServing(food) };
}
