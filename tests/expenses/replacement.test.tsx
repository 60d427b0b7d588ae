import { screen } from '@testing-library/react-native';
import { expenses } from '../../src/storage/schema/expenses';
import { recordExpense } from '../support/expense-builders';
import { scanReceipt } from '../support/receipt-actions';
import { listRows } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton } from '../support/user-actions';

/** The receipt, for ₺200, has the milk and not the bread. */
async function saveReceiptAfterPackages() {
  const { services, home } = await createTestApp();
  recordExpense(home, { source: 'package', note: 'Süt', amountKurus: 75_00 });
  recordExpense(home, { source: 'package', note: 'Ekmek', amountKurus: 15_00 });
  await launchApp(services, '/expenses');
  await scanReceipt(services);
  await pressButton('Kaydet');
  return { listAmounts: () => listRows(home, expenses).map((expense) => expense.amountKurus) };
}

test.each([
  ['Evet', [200_00]],
  ['Yalnızca fişte bulunanların', [15_00, 200_00]],
  ['Hayır', [75_00, 15_00, 200_00]],
])('the answer "%s" leaves the amounts %j', async (answer, expected) => {
  const { listAmounts } = await saveReceiptAfterPackages();

  await pressButton(new RegExp(`^${answer}`));

  expect(listAmounts()).toEqual(expected);
});

test('dismissing the question saves nothing and keeps the receipt', async () => {
  const { listAmounts } = await saveReceiptAfterPackages();

  await pressButton('Vazgeç');

  expect(listAmounts()).toEqual([75_00, 15_00]);
  expect(screen.getByLabelText('Tutar (₺)')).toHaveDisplayValue('200,00');
});
