import { pantryStrings } from '../../src/i18n/pantry';
import { consumeStock, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton } from '../support/user-actions';

test('consuming one product re-renders only its row', async () => {
  const { services, home } = await createTestApp();
  for (const name of ['Ayran', 'Kefir', 'Süt']) {
    consumeStock(home, stockProduct(home, { name }).productId, { amountMilli: 200_000 });
  }
  await launchApp(services);
  // Each render of a row formats this label with the product's name.
  const formatLabel = jest.spyOn(pantryStrings, 'consume');

  await pressButton('Kefir: tüket');

  expect(new Set(formatLabel.mock.calls.flat())).toEqual(new Set(['Kefir']));
});
