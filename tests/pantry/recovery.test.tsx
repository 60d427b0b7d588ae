import { screen } from '@testing-library/react-native';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton } from '../support/user-actions';

async function launchWithFailure(failure: 'keyMissing' | 'keyUnavailable' | 'unreadable') {
  const { services, home } = await createTestApp();
  stockProduct(home, { name: 'Süt' });
  services.database.setOpenFailure(failure);
  await launchApp(services);
  return services.database;
}

test.each(['keyMissing', 'keyUnavailable', 'unreadable'] as const)(
  '%s shows the recovery screen',
  async (failure) => {
    await launchWithFailure(failure);

    expect(screen.getByRole('heading', { name: 'Verileriniz açılamadı' })).toBeVisible();
  },
);

test('a retry that succeeds finds the data unchanged', async () => {
  const database = await launchWithFailure('keyMissing');

  database.setOpenFailure(null);
  await pressButton('Yeniden dene');

  expect(screen.getByRole('button', { name: /^Süt, 1 L/ })).toBeVisible();
});

test('starting empty changes nothing until it is confirmed', async () => {
  const database = await launchWithFailure('unreadable');

  await pressButton('Boş bir kilerle başla');
  await pressButton('Vazgeç');

  expect(database.archiveCount).toBe(0);
});

test('starting empty archives the old file and shows onboarding', async () => {
  const database = await launchWithFailure('unreadable');

  await pressButton('Boş bir kilerle başla');
  await pressButton('Boş kilerle başla');

  expect(database.archiveCount).toBe(1);
  expect(screen.getByRole('button', { name: 'Başla' })).toBeVisible();
});
