import { screen } from '@testing-library/react-native';
import { listExpenses } from '../../src/storage/queries/expenses';
import { recordAnnouncements } from '../support/announcements';
import { buildItem, recordExpense } from '../support/expense-builders';
import { scrollList } from '../support/scroll-list';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, typeText } from '../support/user-actions';

const ITEM_COUNT = 150;

/** Opens the editor of a receipt with the dairy items `Deneme 200` to `Deneme 349`. */
async function openLongReceipt() {
  const { services, home } = await createTestApp();
  const items = Array.from({ length: ITEM_COUNT }, (_, index) =>
    buildItem('dairy', 100, `Deneme ${200 + index}`),
  );
  const { expenseId } = recordExpense(home, { items, amountKurus: ITEM_COUNT * 100 });
  await launchApp(services, `/edit-expense?expenseId=${encodeURIComponent(expenseId)}`);
  return { readExpense: () => listExpenses(home.connection, home.homeId)[0]! };
}

test('text typed above the items is saved after scrolling to their end', async () => {
  const { readExpense } = await openLongReceipt();
  await typeText('Not', 'Bayram alışverişi');

  await scrollList({ toRow: ITEM_COUNT });
  await pressButton('Kaydet');

  expect(readExpense().note).toBe('Bayram alışverişi');
});

test('a category chosen in a recycled cell changes only the item that the cell shows', async () => {
  const { readExpense } = await openLongReceipt();
  await scrollList({ toRow: ITEM_COUNT });

  await pressButton(/^Deneme 349/);
  await pressButton('Temizlik');
  await pressButton('Kaydet');

  const changedItems = readExpense().items.filter(({ category }) => category !== 'dairy');
  expect(changedItems).toMatchObject([{ name: 'Deneme 349', category: 'cleaning' }]);
});

test('the amount field is not remounted when typing changes the rows', async () => {
  await openLongReceipt();
  const field = screen.getByLabelText('Tutar (₺)');

  await typeText('Tutar (₺)', '1');

  expect(screen.getByText('Ürünlerin toplamı tutarla uyuşmuyor')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tutar (₺)') === field).toBe(true);
});

test('an error in a field that is scrolled out of view is announced', async () => {
  await openLongReceipt();
  await typeText('Tutar (₺)', '');
  await scrollList({ toRow: ITEM_COUNT });

  const announcements = await recordAnnouncements(() => pressButton('Kaydet'));

  expect(announcements).toContain('Tutarı yazın. Örnek: 19,99');
});
