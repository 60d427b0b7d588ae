import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { noConflictNotice } from '../../src/i18n/format-diet-result';
import { addRestriction } from '../support/diet-builders';
import { stockWithQueuedLookup } from '../support/lookup-actions';
import { expirePremium } from '../support/premium';
import { buildProductRecord, stockProduct } from '../support/stock-builders';
import { createTestApp, getProductUrl, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { pressButton, pressControl, scanBarcode, showBarcode, typeText } from '../support/user-actions';

const WAFER = buildProductRecord({ name: 'Çıtır', allergens: [], ingredientsText: 'Şeker, fındık, süt' });
const ALLERGY_MARK = 'Ada: Sert kabuklu yemişler içerir';

let services: FakeServices;
let home: TestHome;

// Premium has expired in a household in which Ada is allergic to nuts and the user is vegan.
beforeEach(async () => {
  ({ services, home } = await createTestApp());
  await expirePremium(services);
  addRestriction(home, { kind: 'allergy', allergen: 'nuts' }, 'Ada');
  addRestriction(home, { kind: 'diet', diet: 'vegan' });
  services.productDatabase.addRecord(WAFER);
});

function stockWafer(ingredientsText = WAFER.ingredientsText): string {
  return stockProduct(home, { product: { kind: 'record', record: { ...WAFER, ingredientsText } } }).productId;
}

test('the pantry row marks the allergy and not the diet', async () => {
  stockWafer();
  await launchApp(services);

  expect(screen.getByText(ALLERGY_MARK)).toBeVisible();
  expect(screen.queryByText(/Vegan/)).toBeNull();
});

test('the locked preferences list the allergies that still raise alerts', async () => {
  await launchApp(services, '/diet');

  expect(screen.getByText('Ada: Sert kabuklu yemişler')).toBeVisible();
});

test('the list of what to eat first marks the allergy', async () => {
  stockProduct(home, {
    product: { kind: 'record', record: WAFER },
    expiry: { date: '2027-01-10', kind: 'useBy' },
  });
  await launchApp(services, '/leftovers');

  expect(screen.getByText(ALLERGY_MARK)).toBeVisible();
});

test('Product Detail marks the allergy in the banner and on the chip', async () => {
  await launchApp(services, getProductUrl(stockWafer()));

  expect(screen.getByText(ALLERGY_MARK)).toBeVisible();
  expect(screen.getByText('Sert kabuklu yemişler içerir · fındık · alerji: Ada')).toBeVisible();
});

test('Product Detail says when the allergy is not verified', async () => {
  await launchApp(services, getProductUrl(stockWafer(null)));

  expect(screen.getByText('Doğrulanmadı: Sert kabuklu yemişler (Ada)')).toBeVisible();
});

test('Product Detail does not report the absence of a conflict, because the diet was not checked', async () => {
  await launchApp(services, getProductUrl(stockWafer('Şeker, süt')));

  expect(screen.queryByText(noConflictNotice.title)).toBeNull();
  expect(screen.queryByText(/Vegan/)).toBeNull();
});

test('the scan sheet marks the allergy', async () => {
  await launchApp(services);

  await scanBarcode(services, WAFER.barcode);

  expect(screen.getByText(ALLERGY_MARK)).toBeVisible();
});

test.each(['Seri', 'Tüket'])('the scan mode "%s" marks the allergy', async (mode) => {
  stockWafer();
  await launchApp(services);
  await pressButton('Tara');
  await pressControl('radio', mode);

  await showBarcode(services, WAFER.barcode);

  expect(screen.getByText(ALLERGY_MARK)).toBeVisible();
});

test('the stocking review marks the allergy', async () => {
  await launchApp(services);
  await pressButton('Barkodsuz ürün ekle');

  await typeText('Ürün adı', '1 kg ceviz, 2 ekmek');

  expect(screen.getByText(ALLERGY_MARK)).toBeVisible();
});

test('an allergen that arrives with a queued lookup is reported', async () => {
  await stockWithQueuedLookup(services, WAFER.barcode, 'Atıştırmalık');

  expect(screen.getByText(`Atıştırmalık için uyarı. ${ALLERGY_MARK}`)).toBeOnTheScreen();
});
