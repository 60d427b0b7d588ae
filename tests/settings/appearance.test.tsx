import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/ui/theme/palettes';
import { grantPremium } from '../support/premium';
import { createTestApp, launchApp } from '../support/test-app';
import { emitDeviceEvent, pressControl } from '../support/user-actions';

const getTitle = () => screen.getByRole('heading', { name: 'Görünüm' });

async function selectAegeanThenLavender() {
  const { services } = await createTestApp();
  await grantPremium(services);
  await launchApp(services, '/appearance');
  await pressControl('radio', 'Ege');
  await pressControl('radio', 'Lavanta');
  return services.entitlements;
}

test('a subscriber can apply a Premium theme', async () => {
  await selectAegeanThenLavender();

  expect(getTitle()).toHaveStyle({ color: PALETTES.lavender.light.text });
});

test('on expiry a Premium theme falls back to the latest free theme', async () => {
  const { storeStatus } = await selectAegeanThenLavender();

  await emitDeviceEvent(() => storeStatus.set('notSubscribed'));

  expect(getTitle()).toHaveStyle({ color: PALETTES.aegean.light.text });
});

test('a Premium theme returns on resubscribing', async () => {
  const { storeStatus } = await selectAegeanThenLavender();
  await emitDeviceEvent(() => storeStatus.set('notSubscribed'));

  await emitDeviceEvent(() => storeStatus.set('subscribed'));

  expect(getTitle()).toHaveStyle({ color: PALETTES.lavender.light.text });
});

test('dark mode overrides a light system scheme', async () => {
  await launchApp((await createTestApp()).services, '/appearance');

  await pressControl('radio', 'Koyu');

  expect(getTitle()).toHaveStyle({ color: PALETTES.basil.dark.text });
});

test('large touch makes targets 56 dp', async () => {
  await launchApp((await createTestApp()).services, '/accessibility');

  await pressControl('switch', /^Büyük dokunma/);

  expect(screen.getByRole('button', { name: 'Geri' })).toHaveStyle({ minHeight: 56, minWidth: 56 });
});
