import { screen } from '@testing-library/react-native';
import { queueContribution } from '../../src/commands/contribution-queue';
import { ensureProduct } from '../../src/commands/ensure-product';
import { addScan } from '../../src/commands/scan-batch';
import { addDays } from '../../src/domain/calendar/local-date';
import { buildItem, recordExpense } from '../support/expense-builders';
import { logCustomFood } from '../support/food-log-builders';
import { buildReceiptRows, scanReceipt } from '../support/receipt-actions';
import { scrollList } from '../support/scroll-list';
import { buildProductRecord, consumeStock, stockProduct } from '../support/stock-builders';
import { addCheckedItems } from '../support/stocking-builders';
import { createTestApp, getProductUrl, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { pressControl, typeText } from '../support/user-actions';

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

function countMountedRows(rowText = /^Deneme \d+/i): number {
  return screen.getAllByText(rowText).length;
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

test('a long saved receipt mounts only a part of its items, also at its end', async () => {
  const { services, home } = await createTestApp();
  const { expenseId } = recordExpense(home, {
    items: ROW_NAMES.map((name) => buildItem('dairy', 100, name)),
  });
  await launchApp(services, `/edit-expense?expenseId=${encodeURIComponent(expenseId)}`);

  await scrollList({ toRow: ROW_NAMES.length - 1 });

  expect(screen.getByText('Deneme 249')).toBeOnTheScreen();
  expect(countMountedRows()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a long scanned receipt mounts only a part of its proposals and items', async () => {
  const { services } = await createTestApp();
  await launchApp(services, '/expenses');
  await scanReceipt(services, buildReceiptRows(ROW_NAMES.length));

  await scrollList({ toRow: ROW_NAMES.length - 10 });

  const proposalCount = countMountedRows(/^Fişte: MAKARNA/);
  const itemCount = countMountedRows(/^MAKARNA/);
  expect(proposalCount + itemCount).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('the review of many checked items mounts only a part of its rows', async () => {
  const { services, home } = await createTestApp();
  addCheckedItems(home, ROW_NAMES.map((name) => `1 kilo ${name.replace(' ', '')}`).join(', '));

  await launchApp(services, '/stock-list');

  expect(screen.getByRole('button', { name: '150 ürünü kilere ekle' })).toBeOnTheScreen();
  expect(countMountedRows(/^Deneme/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('the review of a long sentence mounts only a part of its rows', async () => {
  const { services } = await createTestApp();
  await launchApp(services, '/add-by-name');

  await typeText('Ürün adı', ROW_NAMES.map(() => '1 kilo elma').join(', '));

  expect(screen.getByRole('button', { name: '150 ürünü kilere ekle' })).toBeOnTheScreen();
  expect(countMountedRows(/^Elma$/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a product with many different packages mounts only a part of them', async () => {
  const { services, home } = await createTestApp();
  const { productId } = stockProduct(home);
  for (const dayCount of ROW_NAMES.keys()) {
    stockProduct(home, { expiry: { date: addDays(home.today, dayCount), kind: 'useBy' } });
  }

  await launchApp(services, getProductUrl(productId));

  expect(countMountedRows(/^1 L \/ 1 L$/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
