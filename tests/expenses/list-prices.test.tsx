import { screen } from '@testing-library/react-native';
import { addTypedItems } from '../support/shopping-builders';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton } from '../support/user-actions';

async function openListAfterBuyingMilk(listText: string, purchasedOn = '2027-01-02') {
  const { services, home } = await createTestApp();
  stockProduct(home, { priceKurus: 42_50, purchasedOn });
  addTypedItems(home, listText);
  await launchApp(services, '/shopping-list');
}

test.each([
  ['2027-01-02', '2 Oca'],
  ['2026-12-28', '28 Ara'],
  ['2026-01-02', 'Oca 2026'],
])('an item bought on %s shows its last price with the date %s', async (purchasedOn, expectedDate) => {
  await openListAfterBuyingMilk('süt', purchasedOn);

  expect(screen.getByText('₺42,50')).toBeVisible();
  expect(screen.getByText(expectedDate)).toBeVisible();
});

test('the edit sheet shows the package size of the last price', async () => {
  await openListAfterBuyingMilk('süt');

  await pressButton('Süt: düzenle');

  expect(screen.getByText('Son fiyat ₺42,50 (1 L, 2 Oca)')).toBeVisible();
});

test('the estimated total follows the listed amount and says what it leaves out', async () => {
  await openListAfterBuyingMilk('2 litre süt, ekmek');

  expect(screen.getByText(/2 ürün · tahmini ₺85$/)).toBeVisible();
  expect(screen.getByText('Fiyatı bilinmeyen 1 ürün tahmine dahil değil.')).toBeVisible();
});

test('a list without a known price has no estimate', async () => {
  await openListAfterBuyingMilk('ekmek');

  expect(screen.queryByText(/tahmin/)).toBeNull();
});
