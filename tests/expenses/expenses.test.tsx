import { screen } from '@testing-library/react-native';
import { expenses } from '../../src/storage/schema/expenses';
import { recordExpense } from '../support/expense-builders';
import { consumeStock, listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, typeText } from '../support/user-actions';

async function launchWithExpense() {
  const app = await createTestApp();
  recordExpense(app.home, { merchantName: 'Kasap', category: 'meat', amountKurus: 300_00 });
  recordExpense(app.home, { date: '2026-12-05', amountKurus: 200_00 });
  await launchApp(app.services, '/expenses');
  return app;
}

test('a cash expense at the pazar takes the amount and one more tap', async () => {
  await launchWithExpense();
  await pressButton('Harcama ekle');

  await typeText('Tutar (₺)', '640');
  await pressButton('Pazar harcaması olarak kaydet');

  expect(screen.getByRole('button', { name: 'Pazar, ₺640,00, Meyve ve sebze' })).toBeVisible();
});

test('an expense at 00:30 on 1 February in Istanbul counts in February', async () => {
  const { services, home } = await createTestApp();
  services.clock.setTime(new Date('2027-01-31T21:30:00Z'));
  await launchApp(services, '/expenses');

  await pressButton('Harcama ekle');
  await typeText('Tutar (₺)', '50');
  await pressButton('Kaydet');

  expect(listRows(home, expenses)).toMatchObject([{ date: '2027-02-01' }]);
  expect(screen.getByRole('heading', { name: 'Şubat 2027' })).toBeVisible();
  expect(screen.getByLabelText(/toplam ₺50,00/)).toBeVisible();
});

test('a future date is refused at its field', async () => {
  await launchWithExpense();
  await pressButton(/^Kasap/);

  await typeText('Tarih', '09.01.2027');
  await pressButton('Kaydet');

  expect(screen.getByRole('alert')).toHaveTextContent(/bugünden sonra/);
});

test('an edit changes the row and the total', async () => {
  await launchWithExpense();
  await pressButton(/^Kasap/);

  await typeText('Tutar (₺)', '1.234,56');
  await pressButton('Kaydet');

  expect(screen.getByRole('button', { name: /^Kasap, ₺1\.234,56/ })).toBeVisible();
  expect(screen.getByLabelText(/toplam ₺1\.234,56/)).toBeVisible();
});

test('an expense deleted from an edited form comes back with undo', async () => {
  await launchWithExpense();
  await pressButton(/^Kasap/);
  await typeText('Not', 'Kıyma');
  await pressButton('Harcamayı sil');
  expect(screen.getByText('Bu aya ait harcama yok')).toBeVisible();

  await pressButton('Geri al');

  expect(screen.getByRole('button', { name: /^Kasap, ₺300,00/ })).toBeVisible();
});

test('the previous month shows its own expenses', async () => {
  await launchWithExpense();

  await pressButton('Önceki ay');

  expect(screen.getByRole('heading', { name: '5 Aralık Cumartesi' })).toBeVisible();
  expect(screen.queryByText('Kasap')).toBeNull();
});

test('the change from last month is stated', async () => {
  await launchWithExpense();

  expect(screen.getByText('Geçen ayın aynı döneminden %50 daha fazla')).toBeVisible();
});

test('the trend has a text alternative', async () => {
  await launchWithExpense();

  expect(screen.getByLabelText('Aralık 2026: ₺200, Ocak 2027: ₺300')).toBeVisible();
});

test.each([
  ['1000', 'Aylık bütçe, ₺1.000, ₺700,00 kaldı'],
  ['250', 'Aylık bütçe, ₺250, ₺50,00 aşıldı'],
])('a budget of %s shows "%s"', async (budgetText, expected) => {
  await launchWithExpense();
  await pressButton(/^Aylık bütçe/);

  await typeText('Aylık bütçe (₺)', budgetText);
  await pressButton('Kaydet');

  expect(screen.getByRole('button', { name: expected })).toBeVisible();
});

test('the cost of discarded food says how many prices are unknown', async () => {
  const { services, home } = await createTestApp();
  stockProduct(home, { priceKurus: 40_00 });
  consumeStock(home, stockProduct(home).productId, { outcome: 'discarded' });

  await launchApp(services, '/expenses');

  expect(screen.getByRole('group', { name: 'Atılan gıda, ₺40, 1 paketin fiyatı girilmemiş' })).toBeVisible();
});

test.each([
  ['Ocak 2027', ['08.01.2027']],
  ['Tüm harcamalar', ['05.12.2026', '08.01.2027']],
])('exporting "%s" shares a file with the dates %j', async (scope, expected) => {
  const { services } = await launchWithExpense();

  await pressButton('Excel için dışa aktar');
  await pressButton(scope);

  const csv = new TextDecoder().decode(services.sharing.lastSharedFile.get()?.bytes);
  expect(csv.match(/\d\d\.\d\d\.\d{4}/g)).toEqual(expected);
});

test.each([
  ['Ocak 2027', /^Dosya paylaşılamadı/],
  ['Tüm harcamalar', 'İşlem tamamlanamadı'],
])('a failed export of "%s" is reported', async (scope, expectedText) => {
  const { services } = await launchWithExpense();
  jest.spyOn(services.fileStorage, 'writeExport').mockRejectedValue(new Error('No space left'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await pressButton('Excel için dışa aktar');
  await pressButton(scope);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('exporting all expenses shows progress until the file is written', async () => {
  const { services } = await launchWithExpense();
  jest.spyOn(services.fileStorage, 'writeExport').mockReturnValue(new Promise(() => {}));

  await pressButton('Excel için dışa aktar');
  await pressButton('Tüm harcamalar');

  expect(screen.getByRole('progressbar', { name: 'Dosya hazırlanıyor…' })).toBeVisible();
});
