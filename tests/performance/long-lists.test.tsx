import { screen } from '@testing-library/react-native';
import { queueContribution } from '../../src/commands/contribution-queue';
import { ensureProduct } from '../../src/commands/ensure-product';
import { addScan } from '../../src/commands/scan-batch';
import { buildItem, recordExpense } from '../support/expense-builders';
import { logCustomFood } from '../support/food-log-builders';
import { buildProductRecord, consumeStock, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { pressControl } from '../support/user-actions';

const ROW_NAMES = Array.from({ length: 150 }, (_, index) => `Deneme ${100 + index}`);
const MAX_MOUNTED_ROW_COUNT = 75;

function saveProduct(home: TestHome, name: string) {
  const record = buildProductRecord({ name, barcode: `8690000000${name.slice(-3)}` });
  return { barcode: record.barcode, productId: home.run(ensureProduct, { kind: 'record', record }).result };
}

const addExpiringProduct = (home: TestHome, name: string) =>
  stockProduct(home, { name, expiry: { date: home.today, kind: 'useBy' } });
const addFinishedProduct = (home: TestHome, name: string) =>
  consumeStock(home, stockProduct(home, { name }).productId);
const addExpense = (home: TestHome, name: string) => recordExpense(home, { merchantName: name });
const addEntry = (home: TestHome, name: string) => logCustomFood(home, name, { kcal: 10 });
const addBatchScan = (home: TestHome, name: string) =>
  home.run(addScan, { homeId: home.homeId, barcode: saveProduct(home, name).barcode });
const addContribution = (home: TestHome, name: string) =>
  home.run(queueContribution, saveProduct(home, name).productId);

function countMountedRows(): number {
  return screen.getAllByText(/^Deneme \d+/).length;
}

test.each([
  { list: 'pantry', url: '/', addRow: addExpiringProduct },
  { list: 'finished product', url: '/', option: 'Bitenler', addRow: addFinishedProduct },
  { list: 'leftover', url: '/leftovers', addRow: addExpiringProduct },
  { list: 'shopping', url: '/shopping-list', addRow: addFinishedProduct },
  { list: 'expense', url: '/expenses', addRow: addExpense },
  { list: 'food log', url: '/health', addRow: addEntry },
  { list: 'scan batch', url: '/scan', option: 'Seri', addRow: addBatchScan },
  { list: 'contribution', url: '/contributions', addRow: addContribution },
])('a long $list list mounts only a part of its rows', async ({ url, option, addRow }) => {
  const { services, home } = await createTestApp();
  for (const name of ROW_NAMES) addRow(home, name);

  await launchApp(services, url);
  if (option) await pressControl('radio', option);

  expect(countMountedRows()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('the items of a long receipt mount page by page', async () => {
  const { services, home } = await createTestApp();
  const { expenseId } = recordExpense(home, {
    items: ROW_NAMES.map((name) => buildItem('dairy', 100, name)),
  });
  await launchApp(services, `/edit-expense?expenseId=${encodeURIComponent(expenseId)}`);
  const initialRowCount = countMountedRows();

  await pressControl('button', 'Devamını göster (100 ürün)');

  expect([initialRowCount, countMountedRows()]).toEqual([50, 100]);
});
