import { screen } from '@testing-library/react-native';
import { listItems } from '../support/shopping-builders';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, getProductUrl, launchApp } from '../support/test-app';
import { pressButton } from '../support/user-actions';

async function openProduct() {
  const { services, home } = await createTestApp();
  const { productId } = stockProduct(home, { name: 'Süt' });
  await launchApp(services, getProductUrl(productId));
  return { home, productId };
}

test('the list button of a product adds it to the list', async () => {
  const { home, productId } = await openProduct();

  await pressButton('Alışveriş listesine ekle');

  expect(listItems(home)).toMatchObject([{ productId, name: 'Süt', automaticReason: null }]);
});

test('a second press keeps one item and says that it is listed', async () => {
  const { home } = await openProduct();
  await pressButton('Alışveriş listesine ekle');

  await pressButton('Alışveriş listesine ekle');

  expect(listItems(home)).toHaveLength(1);
  expect(screen.getByText('Süt zaten listede')).toBeOnTheScreen();
});
