import { screen } from '@testing-library/react-native';
import { buildProductRecord, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, pressControl, typeText } from '../support/user-actions';

async function consume300MlOfOneLitre() {
  const { services, home } = await createTestApp();
  stockProduct(home, { product: { kind: 'record', record: buildProductRecord() } });
  await launchApp(services);
  await pressButton(/^Süt, 1 L/);
  await pressButton('Diğer');
  await typeText('Miktar', '300');
  await pressButton('Tüket');
}

test('consuming 300 ml of a 1,000 ml package leaves 700 ml', async () => {
  await consume300MlOfOneLitre();

  expect(screen.getByRole('button', { name: '1 L paket, kalan 700 ml' })).toBeVisible();
});

test('consuming 300 ml adds an entry to the Food Log, under the meal of that hour', async () => {
  await consume300MlOfOneLitre();

  await pressButton('Geri');
  await pressControl('tab', 'Sağlık');

  expect(screen.getByRole('heading', { name: 'Öğle · 183 kcal' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Süt, 300 ml, kilerden, 183 kcal' })).toBeVisible();
});
