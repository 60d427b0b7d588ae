import { screen } from '@testing-library/react-native';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, typeText } from '../support/user-actions';

async function typeProductName(text: string) {
  await pressButton('Barkodsuz ürün ekle');
  await typeText('Ürün adı', text);
}

test('a product without a barcode is added by its name alone', async () => {
  const { services } = await createTestApp();
  await launchApp(services);

  await typeProductName('Komşunun hediyesi');
  await pressButton('Devam');
  await pressButton('Kilere ekle');

  expect(screen.getByRole('button', { name: /^Komşunun hediyesi, 1 adet/ })).toBeVisible();
});

test('a suggested food brings its category and usual size', async () => {
  const { services } = await createTestApp();
  await launchApp(services);

  await typeProductName('doma');
  await pressButton('Domates, Meyve ve sebze');
  await pressButton('Kilere ekle');

  expect(screen.getByRole('heading', { name: 'Meyve ve sebze' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Domates, 1 kg/ })).toBeVisible();
});

test('a name typed in another case adds to the same product', async () => {
  const { services, home } = await createTestApp();
  stockProduct(home, { name: 'Ev şırası' });
  await launchApp(services);

  await typeProductName('EV SIRASI');
  await pressButton('Devam');
  await pressButton('Kilere ekle');

  expect(screen.getByRole('button', { name: /^Ev şırası, 2 L, 2 paket/ })).toBeVisible();
});
