import { buildItem, recordExpense } from '../../../tests/support/expense-builders';
import { addTestHome, createTestHome, type TestHome } from '../../../tests/support/test-database';
import { deleteExpense } from '../../commands/expenses';
import { getMonthSummary } from './month-summary';

const summarizeJanuary = ({ connection, homeId, today }: TestHome) =>
  getMonthSummary(connection, { homeId, month: '2027-01', today });

test('receipt items and typed expenses add up by category', async () => {
  const home = await createTestHome();
  recordExpense(home, { amountKurus: 100, items: [buildItem('dairy', 70), buildItem('produce', 30)] });
  recordExpense(home, { amountKurus: 200, category: 'produce', date: '2027-01-01' });
  recordExpense(home, { date: '2026-12-31' });

  expect(summarizeJanuary(home)).toMatchObject({
    totalKurus: 300,
    categoryAmounts: [
      { category: 'produce', amountKurus: 230 },
      { category: 'dairy', amountKurus: 70 },
    ],
  });
});

test('deleted expenses and other homes do not count', async () => {
  const home = await createTestHome();
  home.run(deleteExpense, { expenseId: recordExpense(home).expenseId });
  recordExpense(addTestHome(home.connection));

  const { totalKurus, trend } = summarizeJanuary(home);
  expect([totalKurus, trend.at(-1)?.amountKurus]).toEqual([0, 0]);
});

test('a running month is compared with the same days of the month before', async () => {
  const home = await createTestHome();
  recordExpense(home, { date: '2026-12-08', amountKurus: 100 });
  recordExpense(home, { date: '2026-12-09', amountKurus: 900 });

  expect(summarizeJanuary(home).comparisonKurus).toBe(100);
});

test('the trend has 12 months, including those without expenses', async () => {
  const home = await createTestHome();
  recordExpense(home, { date: '2026-01-31', amountKurus: 1 });
  recordExpense(home, { date: '2026-02-01', amountKurus: 2 });
  recordExpense(home, { amountKurus: 3 });

  expect(summarizeJanuary(home).trend.map((total) => total.amountKurus)).toEqual([
    2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 3,
  ]);
});
