import { fireEvent, screen } from '@testing-library/react-native';
import type { Quantity } from '../../src/domain/quantity/quantity';
import { packages } from '../../src/storage/schema/stock';
import { buildProductRecord, listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { emitDeviceEvent, pressButton, pressControl, scanBarcode, typeText } from '../support/user-actions';

const RECORD = buildProductRecord();

/** `stockedSize` is the size of a package that the pantry already holds. */
async function openAddPackage(stockedSize?: Quantity) {
  const { services, home } = await createTestApp();
  services.productDatabase.addRecord(RECORD);
  if (stockedSize) stockProduct(home, { product: { kind: 'record', record: RECORD }, size: stockedSize });
  await launchApp(services);
  await scanBarcode(services, RECORD.barcode);
  return { services, listPackages: () => listRows(home, packages) };
}

test.each([
  ['1,5 L', 1_500_000],
  ['1.5lt', 1_500_000],
  ['6x200 ml', 1_200_000],
  ['750', 750_000],
])('the size %s is stored as %d thousandths', async (text, expectedMilli) => {
  const { listPackages } = await openAddPackage();

  await typeText('Paket miktarı', text);
  await pressButton('Kilere ekle');

  expect(listPackages()).toMatchObject([{ initialMilli: expectedMilli }]);
});

test('a number takes the chosen unit', async () => {
  const { listPackages } = await openAddPackage();

  await typeText('Paket miktarı', '1,5');
  await pressControl('radio', 'L');
  await pressButton('Kilere ekle');

  expect(listPackages()).toMatchObject([{ initialMilli: 1_500_000 }]);
});

test('every field is stored with each package', async () => {
  const { listPackages } = await openAddPackage();

  await pressButton('Paket sayısı: artır');
  await typeText('Son kullanma tarihi', '03.2027');
  await pressControl('radio', 'TETT');
  await pressButton('Fiyat ve alış tarihi');
  await typeText('Paket fiyatı (₺)', '1.234,56 TL');
  await typeText('Alış tarihi', '5 Ocak');
  await pressButton('Kilere ekle');

  const expected = {
    expiry: { date: '2027-03-31', kind: 'bestBefore' },
    priceKurus: 123_456,
    purchasedOn: '2027-01-05',
  };
  expect(listPackages()).toMatchObject([expected, expected]);
});

test('a date can be picked from the calendar', async () => {
  const { services } = await openAddPackage();

  await pressButton('Son kullanma tarihi: takvimden seç');
  await emitDeviceEvent(() => services.datePicker.selectDate('2027-02-01'));

  expect(screen.getByLabelText('Son kullanma tarihi')).toHaveDisplayValue('01.02.2027');
});

test.each([
  ['Paket miktarı', 'biraz', /^Miktar anlaşılamadı/],
  ['Son kullanma tarihi', '31.02.2027', /^Takvimde böyle bir gün yok/],
])('unreadable text in "%s" gets a message and stays in the form', async (label, text, expectedMessage) => {
  await openAddPackage();

  await typeText(label, text);
  await pressButton('Kilere ekle');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('correcting a field clears its message', async () => {
  await openAddPackage();
  await typeText('Paket miktarı', 'biraz');
  await pressButton('Kilere ekle');

  await typeText('Paket miktarı', '500 ml');

  expect(screen.queryByText(/^Miktar anlaşılamadı/)).toBeNull();
});

test.each([
  ['Vazgeç', 0],
  ['Yine de kaydet', 1],
])('a past expiry date asks first: "%s" stores %d packages', async (answer, expectedCount) => {
  const { listPackages } = await openAddPackage();

  await typeText('Son kullanma tarihi', '07.01.2027');
  await pressButton('Kilere ekle');
  await pressButton(answer);

  expect(listPackages()).toHaveLength(expectedCount);
});

test('a double tap on Save adds one package', async () => {
  const { listPackages } = await openAddPackage();

  fireEvent.press(screen.getByRole('button', { name: 'Kilere ekle' }));
  await pressButton('Kilere ekle');

  expect(listPackages()).toHaveLength(1);
});

test('undo removes only the package that was just added', async () => {
  await openAddPackage({ amountMilli: 500_000, unit: 'ml' });
  await pressButton('Kilere ekle');

  await pressButton('Geri al');

  expect(screen.getByRole('button', { name: /^Süt, 500 ml/ })).toBeVisible();
});

test('a size in another unit asks for the piece size and is converted', async () => {
  await openAddPackage({ amountMilli: 1_000_000, unit: 'ml' });

  await typeText('Paket miktarı', "6'lı");
  await typeText('Bir adedi kaç mililitre?', '200');
  await pressButton('Kilere ekle');

  expect(screen.getByRole('button', { name: /^Süt, 2,2 L/ })).toBeVisible();
});

test('grams are refused for a product stocked in millilitres', async () => {
  await openAddPackage({ amountMilli: 1_000_000, unit: 'ml' });

  await typeText('Paket miktarı', '500 g');
  await pressButton('Kilere ekle');

  expect(screen.getByText('Bu ürünün miktarını ml ya da L olarak yazın.')).toBeVisible();
});

test('closing a changed form asks first, and cancelling keeps the text', async () => {
  await openAddPackage();
  await typeText('Son kullanma tarihi', '15 Mart');

  await pressButton('Kapat');
  await pressButton('Vazgeç');

  expect(screen.getByLabelText('Son kullanma tarihi')).toHaveDisplayValue('15 Mart');
});
