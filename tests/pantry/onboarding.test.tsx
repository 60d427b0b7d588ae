import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/ui/theme/palettes';
import { createTestServices, launchApp, restartApp } from '../support/test-app';
import { pressButton, pressControl, typeText } from '../support/user-actions';

test('onboarding leads to an empty pantry of the named home', async () => {
  await launchApp(await createTestServices());

  await typeText('Evinizin adı', '  Yazlık ');
  await pressButton('Başla');

  expect(screen.getByText('Yazlık')).toBeVisible();
  expect(screen.getByText('Kileriniz boş')).toBeVisible();
});

test.each([
  [' ', 'Bir ad yazın.'],
  ['a'.repeat(201), 'En fazla 200 karakter yazabilirsiniz.'],
])('an invalid home name gets a message (%#)', async (name, expectedMessage) => {
  await launchApp(await createTestServices());

  await typeText('Evinizin adı', name);
  await pressButton('Başla');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('the chosen theme and large touch apply after a restart', async () => {
  const services = await createTestServices();
  await launchApp(services);
  await pressControl('radio', 'Ege');
  await pressControl('switch', /^Büyük dokunma alanları/);
  await pressButton('Başla');

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Tara' })).toHaveStyle({
    backgroundColor: PALETTES.aegean.light.primary,
    minWidth: 56,
  });
});

test('a link into the app shows onboarding while there is no home', async () => {
  await launchApp(await createTestServices(), '/scan');

  expect(screen.getByRole('button', { name: 'Başla' })).toBeVisible();
});
