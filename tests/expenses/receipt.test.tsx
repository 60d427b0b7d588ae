import { screen } from '@testing-library/react-native';
import { textCaptureStrings } from '../../src/i18n/text-capture';
import { expenses } from '../../src/storage/schema/expenses';
import { RECEIPT_ROWS, scanReceipt } from '../support/receipt-actions';
import { listRows } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton } from '../support/user-actions';

async function launchAndScan(rows = RECEIPT_ROWS) {
  const app = await createTestApp();
  await launchApp(app.services, '/expenses');
  await scanReceipt(app.services, rows);
  return app;
}

test('a receipt whose items add up is split by category', async () => {
  await launchAndScan();

  await pressButton('Kaydet');

  expect(screen.getByRole('group', { name: 'Süt ürünleri ve yumurta, %35, ₺70,00' })).toBeVisible();
  expect(screen.getByRole('group', { name: 'Meyve ve sebze, %30, ₺60,00' })).toBeVisible();
});

test('overlapping photos give one expense that keeps each item once', async () => {
  const { services, home } = await launchAndScan(RECEIPT_ROWS.slice(0, 8));

  services.textRecognizer.setResult(RECEIPT_ROWS.slice(5).join('\n'));
  await pressButton(textCaptureStrings.takeNextPhoto);
  await pressButton('Kaydet');

  expect(listRows(home, expenses)[0]?.items).toMatchObject([
    { priceKurus: 80_00 },
    { priceKurus: -10_00 },
    { name: 'DOMATES', priceKurus: 60_00, quantity: { amountMilli: 1_250_000, unit: 'g' } },
    { priceKurus: 70_00 },
  ]);
});

test('the amount stays empty when no total is read', async () => {
  await launchAndScan(RECEIPT_ROWS.slice(0, 8));

  await pressButton(textCaptureStrings.finish);

  expect(screen.getByLabelText('Tutar (₺)')).toHaveDisplayValue('');
});

test('a missing item is reported', async () => {
  await launchAndScan(RECEIPT_ROWS.filter((row) => !row.startsWith('BULASIK')));

  expect(screen.getByText(/Okunan ürünlerin toplamı ₺130,00/)).toBeVisible();
});

test('a corrected category is proposed on the next receipt', async () => {
  const { services } = await launchAndScan();
  await pressButton(/^DOMATES/);
  await pressButton('Kahvaltılık');
  await pressButton('Kaydet');

  await scanReceipt(services);

  expect(screen.getByRole('button', { name: 'DOMATES, 1,25 kg, Kahvaltılık, ₺60,00' })).toBeVisible();
});

test('the same receipt scanned twice is noticed', async () => {
  const { services } = await launchAndScan();
  await pressButton('Kaydet');

  await scanReceipt(services);

  expect(screen.getByText('Bu fiş zaten kayıtlı olabilir')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Yine de kaydet' })).toBeVisible();
});

test('saving a receipt of an earlier month shows that month', async () => {
  await launchAndScan(RECEIPT_ROWS.map((row) => row.replace('08.01.2027', '30.12.2026')));

  await pressButton('Kaydet');

  expect(screen.getByRole('heading', { name: 'Aralık 2026' })).toBeVisible();
});

test('leaving an unsaved receipt asks first', async () => {
  await launchAndScan();

  await pressButton('Geri');

  expect(screen.getByText('Fiş kaydedilmeden çıkılsın mı?')).toBeVisible();
});
