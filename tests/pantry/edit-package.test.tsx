import { screen } from '@testing-library/react-native';
import { formStrings } from '../../src/i18n/forms';
import { findPackage } from '../../src/storage/queries/packages';
import { getProduct } from '../../src/storage/queries/products';
import { consumeStock, stockProduct } from '../support/stock-builders';
import { createTestApp, getProductUrl, launchApp } from '../support/test-app';
import { pressButton, typeText } from '../support/user-actions';

/** Chooses `action` for a package with 700 ml of one litre left. */
async function choosePackageAction(action: string | RegExp) {
  const { services, home } = await createTestApp();
  const { productId, packageId } = stockProduct(home, {
    priceKurus: 123_456,
    expiry: { date: '2027-02-01', kind: 'bestBefore' },
  });
  consumeStock(home, productId, { amountMilli: 300_000 });
  const getPackage = () => findPackage(home.connection, packageId);
  const originalPackage = getPackage();
  await launchApp(services, getProductUrl(productId));
  await pressButton(/^1 L paket, kalan 700 ml/);
  await pressButton(action);
  return { home, productId, getPackage, originalPackage };
}

test('saving the form unchanged keeps every value', async () => {
  const { getPackage, originalPackage } = await choosePackageAction('Düzenle');

  await pressButton('Kaydet');

  expect(screen.getByText('Paket güncellendi')).toBeOnTheScreen();
  expect(getPackage()).toEqual(originalPackage);
});

test('a new size keeps what was consumed', async () => {
  await choosePackageAction('Düzenle');

  await typeText('Paket miktarı', '1,5 L');
  await pressButton('Kaydet');

  expect(screen.getByRole('button', { name: /^1,5 L paket, kalan 1,2 L/ })).toBeVisible();
});

test('the remaining amount can be corrected', async () => {
  await choosePackageAction('Düzenle');

  await typeText('Kalan miktar', '900');
  await pressButton('Kaydet');

  expect(screen.getByRole('button', { name: /^1 L paket, kalan 900 ml/ })).toBeVisible();
});

test.each(['0', '0,0 L', '0 adet'])('a remaining amount of %s finishes the package', async (text) => {
  const { getPackage } = await choosePackageAction('Düzenle');

  await typeText('Kalan miktar', text);
  await pressButton('Kaydet');

  expect(getPackage()?.remainingMilli).toBe(0);
});

test('the piece size asked for a conversion is saved', async () => {
  const { home, productId } = await choosePackageAction('Düzenle');

  await typeText('Kalan miktar', '2 adet');
  await typeText(formStrings.pieceSize('ml'), '200');
  await pressButton('Kaydet');

  expect(getProduct(home.connection, productId).gramsPerPiece).toBe(200);
});

test('identical packages share a row whose actions apply to one of them', async () => {
  const { services, home } = await createTestApp();
  await launchApp(services, getProductUrl(stockProduct(home, { packageCount: 99 }).productId));

  await pressButton('1 L paket, kalan 1 L, aynısından 99 tane');
  await pressButton(/^Paketi sil/);

  expect(screen.getByText('98 × 1 L')).toBeVisible();
});

test.each([
  ['Kalan miktar', '2 L', /^Kalan miktar, paket miktarından fazla olamaz/],
  ['Paket miktarı', '200 ml', /^Bu paketten zaten bu kadarı kullanıldı/],
])('"%s" of %s contradicts the package and gets a message', async (label, text, expectedMessage) => {
  await choosePackageAction('Düzenle');

  await typeText(label, text);
  await pressButton('Kaydet');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('an edit can be undone', async () => {
  const { getPackage, originalPackage } = await choosePackageAction('Düzenle');
  await typeText('Kalan miktar', '100');
  await typeText('Son kullanma tarihi', '');
  await pressButton('Kaydet');

  await pressButton('Geri al');

  expect(getPackage()).toEqual(originalPackage);
});

test('deleting removes the package', async () => {
  const { getPackage } = await choosePackageAction(/^Paketi sil/);

  expect(getPackage()).toBeNull();
});

test('a deletion can be undone', async () => {
  const { getPackage, originalPackage } = await choosePackageAction(/^Paketi sil/);

  await pressButton('Geri al');

  expect(getPackage()).toEqual(originalPackage);
});
