import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { formStrings } from '../../src/i18n/forms';
import { packages } from '../../src/storage/schema/stock';
import { addRestriction } from '../support/diet-builders';
import { grantPremium } from '../support/premium';
import { RECEIPT_ROWS, scanReceipt } from '../support/receipt-actions';
import { buildProductRecord, listRows, stockProduct } from '../support/stock-builders';
import { buildReceiptItem, listStock, stockFromList, stockFromReceipt } from '../support/stocking-builders';
import { createTestApp, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { pressButton, pressControl, scanBarcode, typeText } from '../support/user-actions';

const MILK = buildProductRecord({ name: 'Tam yağlı süt' });

let services: FakeServices;
let home: TestHome;
beforeEach(async () => {
  ({ services, home } = await createTestApp());
  services.productDatabase.addRecord(MILK);
});

function listExpiries() {
  return listRows(home, packages).map((row) => row.expiry);
}

async function typeSentence(text: string) {
  await launchApp(services);
  await pressButton('Barkodsuz ürün ekle');
  await typeText('Ürün adı', text);
}

async function photographDate(text: string) {
  services.textRecognizer.setResult(text);
  await pressButton('Tarihi kamerayla oku');
  await pressButton('Fotoğraf çek');
}

describe('Add Package', () => {
  test('it proposes a date from the earlier package, as an estimate', async () => {
    stockProduct(home.afterDays(-7), {
      product: { kind: 'record', record: MILK },
      expiry: { date: '2027-01-21', kind: 'useBy' },
    });
    await launchApp(services);

    await scanBarcode(services, MILK.barcode);
    expect(screen.getByRole('switch', { name: /^Buzdolabında tahmini 28 Oca/ })).toBeChecked();
    await pressButton('Kilere ekle');

    expect(listExpiries().at(-1)).toEqual({ date: '2027-01-28', kind: 'estimated' });
  });

  test('the estimate can be declined', async () => {
    await launchApp(services);
    await scanBarcode(services, MILK.barcode);

    await pressControl('switch', /^Buzdolabında tahmin/);
    await pressButton('Kilere ekle');

    expect(listExpiries()).toEqual([null]);
  });

  test('a photographed date replaces the estimate', async () => {
    await launchApp(services);
    await scanBarcode(services, MILK.barcode);

    await photographDate('Üretim Tarihi: 02.01.2027\nTETT: 02.05.2027\nParti No: 120127');
    await pressButton('Kilere ekle');

    expect(listExpiries()).toEqual([{ date: '2027-05-02', kind: 'bestBefore' }]);
  });

  test("a package from today's receipt is not stocked again", async () => {
    stockFromReceipt(home, [buildReceiptItem('SUT 1L')]);
    await launchApp(services);

    await scanBarcode(services, MILK.barcode);
    expect(screen.getByRole('switch', { name: /^Aynı alışveriş/ })).toBeChecked();
    await pressButton('Kilere ekle');

    expect(listStock(home)).toEqual(['Tam yağlı süt 1 L']);
  });
});

test('closing asks before a sentence is lost', async () => {
  await typeSentence('1 kilo yoğurt');

  await pressButton('Kapat');

  expect(screen.getByText(formStrings.discardConfirmation.title)).toBeOnTheScreen();
});

test('a stocked sentence leads to the pantry', async () => {
  await typeSentence('1 kilo yoğurt');

  await pressButton('1 ürünü kilere ekle');

  expect(screen.getByRole('button', { name: 'Yoğurt: tüket' })).toBeVisible();
});

test.each([
  ['1 kilo mantı', /^Mantı, .*Dondurucuda tahmini 8 Nis/],
  ['1 kilo kuru fasulye', /^Kuru fasulye, .*Kuru yerde tahmini 8 Oca 2028/],
])('the estimate for "%s" names the storage that it assumes', async (sentence, expectedName) => {
  await typeSentence(sentence);

  expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
});

test('each row of a product that was never stored shows its diet conflict', async () => {
  await grantPremium(services);
  addRestriction(home, { kind: 'diet', diet: 'vegan' });

  await typeSentence('1 kilo yoğurt, 2 tam yağlı süt, 3 sütlü kömbe');

  expect(screen.getAllByRole('button', { name: /, Vegan değil/ })).toHaveLength(3);
});

test.each([
  ['1 litre süt', 'Vegan değil'],
  ['1 kilo kömbe', 'Tercihleriniz için doğrulanmadı'],
])('for a vegan, the row of "%s" shows and speaks "%s"', async (sentence, expectedText) => {
  await grantPremium(services);
  addRestriction(home, { kind: 'diet', diet: 'vegan' });

  await typeSentence(sentence);

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.getByRole('button', { name: new RegExp(`, ${expectedText},`) })).toBeVisible();
});

test('a row takes a photographed date', async () => {
  await typeSentence('1 kilo yoğurt');

  await pressButton(/^Yoğurt, 1 kg, Buzdolabında tahmin/);
  await photographDate('S.T.T. 20.01.2027');
  await pressButton('Tamam');
  await pressButton('1 ürünü kilere ekle');

  expect(listExpiries()).toEqual([{ date: '2027-01-20', kind: 'useBy' }]);
});

test('saving asks for the piece weight that an amount needs, and then stocks everything', async () => {
  stockProduct(home, { name: 'Kömbe', size: { amountMilli: 4000, unit: 'pcs' } });
  await typeSentence('1 kilo elma, yarım kilo kömbe');

  await pressButton('2 ürünü kilere ekle');
  await typeText('Bir adedi kaç gram?', '50');
  await pressButton('Tamam');
  await pressButton('2 ürünü kilere ekle');

  expect(listStock(home)).toEqual(['Kömbe 4 adet', 'Elma 1 kg', 'Kömbe 10 adet']);
});

test('the product of a receipt row is corrected, and another row is skipped', async () => {
  await launchApp(services, '/expenses');
  await scanReceipt(services);

  await pressButton(/^Süt, 1 L/);
  await pressButton('Ürünü değiştir');
  await typeText('Ürün adı', 'kefi');
  await pressButton(/^Kefir/);
  await pressButton('Tamam');
  await pressButton('Bulaşık deterjanı, paket sayısı: azalt');
  await pressButton('Kaydet');

  expect(listStock(home)).toEqual(['Kefir 1 L', 'Domates 1,25 kg']);
});

test("a receipt row that replaces the list's amount says that the package is updated", async () => {
  stockFromList(home, '1 kilo domates');
  await launchApp(services, '/expenses');

  await scanReceipt(services);

  expect(
    screen.getByRole('button', { name: /^Domates, 1,25 kg, .*Zaten kilerde, güncellenir/ }),
  ).toBeVisible();
});

test('a receipt that is saved twice is stocked once', async () => {
  await launchApp(services, '/expenses');
  await scanReceipt(services);
  await pressButton('Kaydet');

  await scanReceipt(services);
  await pressButton('Yine de kaydet');

  expect(listStock(home)).toHaveLength(3);
});

test('a refund receipt is named as one after one photo, and its items are not stocked', async () => {
  await launchApp(services, '/expenses');

  await scanReceipt(services, ['İADE FİŞİ', ...RECEIPT_ROWS]);

  expect(screen.getByText('Bu bir iade ya da iptal fişine benziyor')).toBeVisible();
  expect(screen.getByRole('switch', { name: /^Ürünleri kilere de ekle/ })).not.toBeChecked();
});
