import { screen } from '@testing-library/react-native';
import { updateBackupState } from '../../src/commands/update-backup-state';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton } from '../support/user-actions';

test('the stock check offer waits until the backup prompt is dismissed', async () => {
  const { services, home } = await createTestApp();
  for (const name of ['Süt', 'Ayran', 'Sirke']) stockProduct(home.afterDays(-60), { name });
  home.run(updateBackupState, { lastBackupOn: '2026-11-01' });
  await launchApp(services);
  expect(screen.queryByRole('button', { name: 'Sayım yap' })).toBeNull();

  await pressButton('Yedek hatırlatmasını kapat');

  expect(screen.getByRole('button', { name: 'Sayım yap' })).toBeVisible();
});
