import { screen } from '@testing-library/react-native';
import { foodLogEntries } from '../../src/storage/schema/food-log';
import { buildProductRecord, listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, typeText } from '../support/user-actions';

async function consume300MlOfOneLitre() {
  const { services, home } = await createTestApp();
  stockProduct(home, { product: { kind: 'record', record: buildProductRecord() } });
  await launchApp(services);
  await pressButton(/^Süt, 1 L/);
  await pressButton('Diğer');
  await typeText('Miktar', '300');
  await pressButton('Tüket');
  return home;
}

test('consuming 300 ml of a 1,000 ml package leaves 700 ml', async () => {
  await consume300MlOfOneLitre();

  expect(screen.getByRole('button', { name: '1 L paket, kalan 700 ml' })).toBeVisible();
});

test('consuming 300 ml writes a food log entry', async () => {
  const home = await consume300MlOfOneLitre();

  expect(listRows(home, foodLogEntries)).toMatchObject([
    { name: 'Süt', amountMilli: 300_000, nutrients: { kcal: 183 } },
  ]);
});
