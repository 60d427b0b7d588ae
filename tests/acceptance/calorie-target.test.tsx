import { screen } from '@testing-library/react-native';
import { createTestApp, launchApp, restartApp } from '../support/test-app';
import { pressButton, pressControl, typeText } from '../support/user-actions';

async function enterProfile() {
  const { services } = await createTestApp();
  await launchApp(services, '/health');
  await pressButton('Profil');
  await typeText('Boy (cm)', '180');
  await typeText('Kilo (kg)', '80');
  await typeText('Yaş', '30');
  await pressControl('radio', 'Erkek');
  await pressControl('radio', 'Orta');
  await pressControl('radio', 'Korumak');
  return services;
}

test('a moderately active man of 30, 180 cm and 80 kg who maintains his weight sees 2,759 kcal', async () => {
  await enterProfile();

  expect(screen.getByText('2.759 kcal')).toBeVisible();
});

test('the saved target is on the Health tab after a restart', async () => {
  const services = await enterProfile();

  await pressButton('Kaydet');
  await restartApp(services, '/health');

  expect(screen.getByText('hedef 2.759 kcal')).toBeVisible();
});
