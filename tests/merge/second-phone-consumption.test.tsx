import { foodLogEntries } from '../../src/storage/schema/food-log';
import { getControl } from '../support/controls';
import { consumeStock, listRemainingAmounts, listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { createEmptyPhone, sendFile } from '../support/transfer';
import { pressButton } from '../support/user-actions';

/** Opens the pantry after the other phone has stocked 2 kg of `name` and used 500 g of it. */
async function openSharedPantry(name: string) {
  const { services, home } = await createTestApp();
  const { productId } = stockProduct(home, { name, size: { amountMilli: 2_000_000, unit: 'g' } });
  const partner = await createEmptyPhone(home);
  await sendFile(home, partner);
  consumeStock(partner, productId, { amountMilli: 500_000, outcome: 'used' });
  await sendFile(partner, home);
  await launchApp(services);
  return { home, productId };
}

test("the other phone's usual amount of a food is not logged as the user's meal without asking", async () => {
  const { home } = await openSharedPantry('Un');

  await pressButton('Un: tüket');

  expect(getControl('radio', 'Evde kullanıldı')).toBeVisible();
  expect(listRows(home, foodLogEntries)).toEqual([]);
});

test("the other phone's usual amount of a product that is no food takes one tap", async () => {
  const { home, productId } = await openSharedPantry('Çamaşır deterjanı');

  await pressButton('Çamaşır deterjanı: tüket');

  expect(listRemainingAmounts(home, productId)).toEqual([1_000_000]);
});
