import { screen } from '@testing-library/react-native';
import { recordAnnouncements } from '../support/announcements';
import { grantPremium } from '../support/premium';
import { buildProductRecord } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, pressControl, scanBarcode } from '../support/user-actions';

async function scanMilkAsVegan() {
  const { services } = await createTestApp();
  const record = buildProductRecord({ ingredientsText: 'Pastörize süt' });
  services.productDatabase.addRecord(record);
  await grantPremium(services);
  await launchApp(services, '/diet');
  await pressControl('switch', /^Vegan/);
  await pressButton('Geri');
  await scanBarcode(services, record.barcode);
}

test('scanning milk with vegan set shows a conflict banner with the reason', async () => {
  await scanMilkAsVegan();

  expect(screen.getByRole('alert')).toHaveTextContent(/Vegan beslenmeye uygun değil.*İçindekiler: .*süt/);
});

test('the conflict is announced to the screen reader', async () => {
  const announcements = await recordAnnouncements(scanMilkAsVegan);

  expect(announcements).toContainEqual(expect.stringContaining('Vegan beslenmeye uygun değil'));
});

test('the user can read the result and leave without stocking', async () => {
  await scanMilkAsVegan();

  await pressButton('Kapat');
  await pressButton('Kapat');

  expect(screen.getByText('Kileriniz boş')).toBeVisible();
});
