import { screen } from '@testing-library/react-native';
import { buildProductRecord } from '../support/stock-builders';
import { createTestServices, launchApp } from '../support/test-app';
import { pressButton, scanBarcode } from '../support/user-actions';

async function scanKnownProductOnFreshInstall() {
  const services = await createTestServices();
  const record = buildProductRecord({ name: 'Tam yağlı süt', nutriScore: 'B' });
  services.productDatabase.addRecord(record);
  await launchApp(services);
  await pressButton('Başla');
  await scanBarcode(services, record.barcode);
}

test('a known barcode opens Add Package with the name, Nutri-Score and size', async () => {
  await scanKnownProductOnFreshInstall();

  expect(screen.getByRole('heading', { name: 'Paket ekle' })).toBeVisible();
  expect(screen.getByText('Tam yağlı süt')).toBeVisible();
  expect(screen.getByRole('group', { name: /, Nutri-Score B$/ })).toBeVisible();
  expect(screen.getByLabelText('Paket miktarı')).toHaveDisplayValue('1 L');
});

test('saving Add Package leads to the pantry, which lists the product', async () => {
  await scanKnownProductOnFreshInstall();

  await pressButton('Kilere ekle');

  expect(
    screen.getByRole('button', {
      name: 'Tam yağlı süt, 1 L, öğreniyor, Tahminen 5 gün dayanır, Nutri-Score B',
    }),
  ).toBeVisible();
});
