import { buildExpenseFields, buildItem, recordExpense } from '../../tests/support/expense-builders';
import { listRows } from '../../tests/support/stock-builders';
import { createTestHome, type TestHome } from '../../tests/support/test-database';
import { suggestItemCategories } from '../storage/queries/item-categories';
import { expenses, itemCategoryCorrections } from '../storage/schema/expenses';
import { editExpense, saveReceipt, type SaveReceiptInput } from './expenses';

const CHEESE = buildItem('dairy', 100_00, 'BEYAZ PEYNIR');

function recordReceipt(home: TestHome, values: Partial<SaveReceiptInput> = {}) {
  return home.run(saveReceipt, {
    ...buildExpenseFields({ items: [CHEESE] }),
    homeId: home.homeId,
    receiptTime: null,
    receiptNumber: null,
    replacedExpenseIds: [],
    ...values,
  });
}

const suggestCheeseCategory = (home: TestHome) =>
  suggestItemCategories(home.connection, [CHEESE])[0]?.category;

test.each([0, -100, 19.99])('addExpense refuses an amountKurus of %d', async (amountKurus) => {
  const home = await createTestHome();
  expect(() => recordExpense(home, { amountKurus })).toThrow(RangeError);
});

test('undoing a receipt restores the expenses that it replaced', async () => {
  const home = await createTestHome();
  const { expenseId } = recordExpense(home, { source: 'package' });

  home.undo(recordReceipt(home, { replacedExpenseIds: [expenseId] }));

  expect(listRows(home, expenses).map((expense) => expense.id)).toEqual([expenseId]);
});

test('an accepted guess is not stored as a correction', async () => {
  const home = await createTestHome();
  recordReceipt(home);
  expect(listRows(home, itemCategoryCorrections)).toEqual([]);
});

test('a category corrected on a saved receipt is remembered', async () => {
  const home = await createTestHome();
  home.run(editExpense, {
    expenseId: recordReceipt(home).result,
    items: [{ ...CHEESE, category: 'breakfast' }],
  });
  expect(suggestCheeseCategory(home)).toBe('breakfast');
});

test('saving an old receipt again keeps a later correction', async () => {
  const home = await createTestHome();
  const expenseId = recordReceipt(home).result;
  recordReceipt(home, { items: [{ ...CHEESE, category: 'breakfast' }] });

  home.run(editExpense, { expenseId, note: 'Kahvaltı', items: [CHEESE] });

  expect(suggestCheeseCategory(home)).toBe('breakfast');
});
