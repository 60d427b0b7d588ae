import { isControlChecked } from '../support/controls';
import { consumeStock, listRemainingAmounts, stockProduct } from '../support/stock-builders';
import { createTestApp, getProductUrl, launchApp } from '../support/test-app';
import { pressButton, pressControl } from '../support/user-actions';

test('consuming all of the last 200 ml finishes the package and lists an automatic item', async () => {
  const { services, home } = await createTestApp();
  const { productId } = stockProduct(home);
  consumeStock(home, productId, { amountMilli: 800_000 });
  await launchApp(services, getProductUrl(productId));

  await pressControl('radio', 'Hepsi');
  await pressButton('200 ml tüket');
  await pressButton('Geri');
  await pressControl('tab', 'Liste');

  expect(listRemainingAmounts(home, productId)).toEqual([]);
  expect(isControlChecked('checkbox', 'Süt, Bitti, otomatik')).toBe(false);
});
