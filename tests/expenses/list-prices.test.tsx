import { screen } from '@testing-library/react-native';
import { addTypedItems } from '../support/shopping-builders';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';

async function openListAfterBuyingMilk(listText: string) {
  const { services, home } = await createTestApp();
  stockProduct(home, { priceKurus: 42_50, purchasedOn: '2027-01-02' });
  addTypedItems(home, listText);
  await launchApp(services, '/shopping-list');
}

test('an item shows its last price with the date', async () => {
  await openListAfterBuyingMilk('süt');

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
