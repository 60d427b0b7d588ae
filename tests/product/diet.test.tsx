import { screen } from '@testing-library/react-native';
import type { ProductRecord } from '../../src/domain/product/product-record';
import { listDietProfiles } from '../../src/storage/queries/diet-profiles';
import { isControlChecked } from '../support/controls';
import { addRestriction } from '../support/diet-builders';
import { stockWithQueuedLookup } from '../support/lookup-actions';
import { grantPremium } from '../support/premium';
import { buildProductRecord, stockProduct } from '../support/stock-builders';
import { createTestApp, getProductUrl, launchApp } from '../support/test-app';
import { advanceTime, pressButton, pressControl, scanBarcode, typeText } from '../support/user-actions';

const WAFER = buildProductRecord({ name: 'Çıtır', allergens: [], ingredientsText: 'Şeker, fındık, kakao' });

/** A Premium household in which Ada is allergic to nuts. */
async function createHousehold() {
  const { services, home } = await createTestApp();
  await grantPremium(services);
  addRestriction(home, { kind: 'allergy', allergen: 'nuts' }, 'Ada');
  const stockRecord = (record: ProductRecord) =>
    stockProduct(home, { product: { kind: 'record', record } }).productId;
  return { services, home, stockRecord };
}

test('a member is added with an allergy of their own', async () => {
  const { services, home } = await createHousehold();
  await launchApp(services, '/diet');

  await pressButton('Kişi ekle');
  await typeText('Kişinin adı', 'Can');
  await pressButton('Ekle');
  await pressControl('checkbox', 'Susam');

  expect(listDietProfiles(home.connection)).toMatchObject([
    { name: null, allergens: [] },
    { name: 'Ada', allergens: ['nuts'] },
    { name: 'Can', allergens: ['sesame'] },
  ]);
});

test('undo brings a deleted member back with their allergies', async () => {
  const { services } = await createHousehold();
  await launchApp(services, '/diet');
  await pressControl('radio', 'Ada');

  await pressButton('Bu kişiyi sil');
  await pressButton('Geri al');

  expect(isControlChecked('checkbox', 'Sert kabuklu yemişler')).toBe(true);
});

test('the preferences are locked without Premium', async () => {
  const { services } = await createTestApp();
  await launchApp(services, '/diet');

  expect(screen.getByRole('heading', { name: 'Diyet ve alerjiler' })).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('the banner on Product Detail names the person and the reason', async () => {
  const { services, stockRecord } = await createHousehold();
  await launchApp(services, getProductUrl(stockRecord(WAFER)));

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Ada: Sert kabuklu yemişler içerir.*İçindekiler: fındık/,
  );
});

test.each([
  [null, 'Doğrulanmadı: Sert kabuklu yemişler (Ada)'],
  ['Şeker, kakao, tuz', 'Kayıt eksik ya da eski olabilir; etiketi de okuyun.'],
])('with the ingredients %p the banner says "%s"', async (ingredientsText, expectedText) => {
  const { services, stockRecord } = await createHousehold();
  await launchApp(services, getProductUrl(stockRecord({ ...WAFER, ingredientsText })));

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('lecithin of unnamed source leaves a soy allergy unverified', async () => {
  const { services, home, stockRecord } = await createHousehold();
  addRestriction(home, { kind: 'allergy', allergen: 'soybeans' });
  await launchApp(services, getProductUrl(stockRecord({ ...WAFER, ingredientsText: 'Şeker, lesitin' })));

  expect(screen.getByText('Doğrulanmadı: Soya')).toBeVisible();
  expect(screen.getByText('Soya doğrulanmadı: “lesitin” için kaynak belirtilmemiş.')).toBeVisible();
  expect(screen.queryByText('İçindekilerde alerjen geçmiyor')).toBeNull();
});

test('a conflict that arrives with a queued lookup is raised and marks the pantry row', async () => {
  const { services } = await createHousehold();
  services.productDatabase.addRecord(WAFER);
  await stockWithQueuedLookup(services, WAFER.barcode, 'Atıştırmalık');

  expect(screen.getByText('Atıştırmalık için uyarı. Ada: Sert kabuklu yemişler içerir')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Atıştırmalık, Ada: Sert kabuklu yemişler içerir/ }),
  ).toBeVisible();
});

test('a conflict in a refresh that ends after the sheet has closed is raised', async () => {
  const { services, home } = await createHousehold();
  stockProduct(home, { product: { kind: 'barcode', barcode: WAFER.barcode }, correction: { name: 'Çıtır' } });
  services.productDatabase.lookUpProduct = () =>
    new Promise((resolve) => setTimeout(() => resolve({ status: 'found', record: WAFER }), 3000));
  await launchApp(services);
  await scanBarcode(services, WAFER.barcode);
  await pressButton('Kilere ekle');

  await advanceTime(4000);

  expect(screen.getByText(/^Çıtır için uyarı/)).toBeOnTheScreen();
});

test("a trace of a member's allergen is named before a diet conflict", async () => {
  const { services, home, stockRecord } = await createHousehold();
  addRestriction(home, { kind: 'diet', diet: 'vegan' });
  stockRecord(buildProductRecord({ allergens: ['milk'], traces: ['nuts'] }));
  await launchApp(services);

  expect(screen.getByText('Ada: Sert kabuklu yemişler içerebilir · Vegan değil')).toBeVisible();
});
