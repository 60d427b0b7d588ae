import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { toggleRestriction } from '../../src/commands/diet-profiles';
import type { Expiry } from '../../src/domain/stock/expiry';
import { listDayEntries } from '../../src/storage/queries/food-log';
import { OWN_DIET_PROFILE_ID } from '../../src/storage/schema/diet-profiles';
import { addRestriction } from '../support/diet-builders';
import { logCustomFood } from '../support/food-log-builders';
import { grantPremium } from '../support/premium';
import {
  buildProductRecord,
  consumeStock,
  listRemainingAmounts,
  stockProduct,
} from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { pressButton, pressControl, showBarcode, typeText } from '../support/user-actions';

const PAST_USE_BY: Expiry = { date: '2027-01-07', kind: 'useBy' };

let services: FakeServices;
let home: TestHome;

beforeEach(async () => {
  ({ services, home } = await createTestApp());
});

function stockMilk(expiry: Expiry | null = null): string {
  return stockProduct(home.afterDays(-2), {
    product: { kind: 'record', record: buildProductRecord() },
    expiry,
  }).productId;
}

function drinkMilkYesterday(productId: string) {
  consumeStock(home.afterDays(-1), productId, { amountMilli: 200_000, outcome: 'eaten' });
}

async function openPicker() {
  await launchApp(services, '/health');
  await pressButton('Yemek ekle');
}

async function chooseFood(searchText: string, name: RegExp) {
  await openPicker();
  await typeText('Yemek ya da ürün ara', searchText);
  await pressButton(name);
}

test('a recent food takes three taps from the tab and back to it', async () => {
  logCustomFood(home.afterDays(-3), 'Poğaça', { kcal: 280 });
  await launchApp(services, '/health');

  await pressButton('Yemek ekle');
  await pressButton('Poğaça: 1 porsiyon ekle');
  await pressButton('Kapat');

  expect(screen.getByRole('heading', { name: 'Öğle · 280 kcal' })).toBeVisible();
});

test('a double tap on a recent pantry food logs it and takes its stock once', async () => {
  const productId = stockMilk();
  drinkMilkYesterday(productId);
  await openPicker();

  await pressButton('Süt: 200 ml ekle');
  await pressButton('Süt: 200 ml ekle');

  expect(screen.getByText('Bu öğüne eklendi')).toBeVisible();
  expect(listRemainingAmounts(home, productId)).toEqual([600_000]);
});

test('a dish is logged in a kitchen measure and marked as an estimate', async () => {
  await chooseFood('mercimek cor', /^Mercimek çorbası/);

  await typeText('Miktar', '1,5');
  await pressControl('radio', 'kâse');
  await pressButton('Günlüğe ekle');

  expect(
    screen.getByRole('button', { name: /^Mercimek çorbası, 1,5 kâse, tahmini, \d+ kcal$/ }),
  ).toBeVisible();
});

test('the proposed amount follows a change of unit', async () => {
  await chooseFood('süt', /^Süt, 1 su bardağı/);

  await pressControl('radio', 'ml');

  expect(screen.getByLabelText('Miktar')).toHaveDisplayValue('200');
});

test('200 glasses are refused', async () => {
  await chooseFood('süt', /^Süt, 1 su bardağı/);

  await typeText('Miktar', '200');
  await pressButton('Günlüğe ekle');

  expect(screen.getByRole('alert')).toHaveTextContent('En fazla 100 olabilir; birimi kontrol edin.');
});

test('a pantry food is taken from the stock', async () => {
  const productId = stockMilk();
  await chooseFood('', /^Süt, Kilerde 1 L/);

  await pressButton('Günlüğe ekle');

  expect(screen.getByRole('button', { name: 'Süt, 1 su bardağı, kilerden, 122 kcal' })).toBeVisible();
  expect(listRemainingAmounts(home, productId)).toEqual([800_000]);
});

test('a pantry food eaten elsewhere leaves the stock', async () => {
  const productId = stockMilk();
  await chooseFood('', /^Süt, Kilerde 1 L/);

  await pressControl('switch', /^Kilerden düş/);
  await pressButton('Günlüğe ekle');

  expect(screen.getByRole('button', { name: 'Süt, 1 su bardağı, 122 kcal' })).toBeVisible();
  expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
});

test('a package past its use-by date is not logged before the user answers', async () => {
  stockMilk(PAST_USE_BY);
  await chooseFood('', /^Süt, Kilerde 1 L/);

  await pressButton('Günlüğe ekle');

  expect(screen.getByText('Son kullanma tarihi geçmiş')).toBeVisible();
  expect(listDayEntries(home.connection, home.today)).toEqual([]);
});

test('a scanned product is logged', async () => {
  const record = buildProductRecord();
  services.productDatabase.addRecord(record);
  await openPicker();

  await pressButton('Barkod okut');
  await showBarcode(services, record.barcode);
  await pressButton('Günlüğe ekle');

  expect(screen.getByRole('button', { name: 'Süt, 1 su bardağı, 122 kcal' })).toBeVisible();
});

test("a scanned product's allergens are shown before it is logged", async () => {
  const record = buildProductRecord({ allergens: ['sesame'] });
  services.productDatabase.addRecord(record);

  await launchApp(services, `/log-food?barcode=${record.barcode}`);

  expect(screen.getByText(/^Susam/)).toBeVisible();
});

test.each([
  ['Menemen', 'eggs', 'Yumurta içerir · alerji: siz'],
  ['Piyaz', 'sesame', 'Susam içerebilir · alerji: siz'],
  ['Simit', 'sesame', 'Susam içerir · alerji: siz'],
] as const)('logging unstocked %s marks a saved allergy to %s', async (name, allergen, expectedText) => {
  home.run(toggleRestriction, { profileId: OWN_DIET_PROFILE_ID, restriction: { kind: 'allergy', allergen } });

  await chooseFood(name, new RegExp(`^${name}, 1 `));

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a dish whose recipe has no allergen is not verified', async () => {
  await chooseFood('türlü', /^Türlü, 1 /);

  expect(screen.getByText(/^Alerjenler doğrulanmadı/)).toBeVisible();
});

test('an unknown barcode asks for a name and calories', async () => {
  await openPicker();

  await pressButton('Barkod okut');
  await showBarcode(services, '8690000000012');

  expect(screen.getByText('Ürün bilgisi bulunamadı')).toBeVisible();
  expect(screen.getByLabelText('Yemeğin adı')).toBeVisible();
});

test('free text is logged with its calories, on the day in view', async () => {
  await launchApp(services, '/health');
  await pressButton('Önceki gün');
  await pressButton('Yemek ekle');

  await typeText('Yemek ya da ürün ara', 'iskender');
  await pressButton('Kalorisini yazarak ekle');
  await typeText(/^Kalori \(kcal\)/, '750');
  await pressButton('Günlüğe ekle');

  expect(listDayEntries(home.connection, '2027-01-07')).toMatchObject([
    { name: 'İskender', nutrients: { kcal: 750, protein: null } },
  ]);
});

describe("repeating yesterday's meal", () => {
  test('logs its foods and takes the stock of those from the pantry', async () => {
    const productId = stockMilk();
    drinkMilkYesterday(productId);
    logCustomFood(home.afterDays(-1), 'Poğaça', { kcal: 280 });
    await launchApp(services, '/health');

    await pressButton('Dünkü öğle yemeğini tekrarla, Süt, Poğaça');

    expect(screen.getByRole('heading', { name: 'Öğle · 402 kcal' })).toBeVisible();
    expect(listRemainingAmounts(home, productId)).toEqual([600_000]);
  });

  test('asks about a package that has passed its use-by date since', async () => {
    drinkMilkYesterday(stockMilk(PAST_USE_BY));
    await launchApp(services, '/health');

    await pressButton(/^Dünkü öğle yemeğini tekrarla/);

    expect(screen.getByText(/^Süt paketinin son kullanma tarihi: 7 Ocak/)).toBeVisible();
  });
});

test('a dish that conflicts with a diet shows the banner', async () => {
  await grantPremium(services);
  addRestriction(home, { kind: 'diet', diet: 'vegan' });

  await chooseFood('Etli nohut', /^Etli nohut, 1 /);

  expect(screen.getByRole('alert')).toHaveTextContent(/Vegan beslenmeye uygun değil/);
});
