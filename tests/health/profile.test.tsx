import { screen } from '@testing-library/react-native';
import { saveProfile } from '../../src/commands/save-profile';
import { buildProfile } from '../support/food-log-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, typeText } from '../support/user-actions';

beforeEach(async () => {
  const { services, home } = await createTestApp();
  home.run(saveProfile, buildProfile({ goal: 'lose' }));
  await launchApp(services, '/profile');
});

test('a height of 1,80 gets a message that asks for centimetres', async () => {
  await typeText('Boy (cm)', '1,80');
  await pressButton('Kaydet');

  expect(screen.getByRole('alert')).toHaveTextContent('Boyunuzu santimetre olarak yazın. Örnek: 180');
});

test.each([
  ['Yaş', '16', /^18 yaşın altında/],
  ['Kilo (kg)', '55', /^Beden kitle indeksiniz/],
])('with %s set to %s the screen says why there is no deficit', async (label, text, expectedReason) => {
  await typeText(label, text);

  expect(screen.getByText(expectedReason)).toBeVisible();
});
