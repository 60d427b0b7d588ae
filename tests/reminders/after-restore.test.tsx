import { stockProduct } from '../support/stock-builders';
import { createTestServices, launchApp } from '../support/test-app';
import { createTestHome } from '../support/test-database';
import { writeBackup } from '../support/transfer';
import { enterCode, pickFile, pressWhenShown, waitForRole } from '../support/transfer-actions';
import { advanceTime } from '../support/user-actions';

test('the first digest after a restore on 8 January names no date that had passed', async () => {
  const home = await createTestHome();
  stockProduct(home, { name: 'Yoğurt', expiry: { date: '2027-01-05', kind: 'useBy' } });
  stockProduct(home, { name: 'Süt', expiry: { date: '2027-01-11', kind: 'bestBefore' } });
  const { code, bytes } = await writeBackup(home);
  const services = await createTestServices();
  await launchApp(services);

  await pickFile(services, /^Yedekten geri yükle/, bytes);
  await enterCode('Kurtarma kodu', code);
  await pressWhenShown('Geri yükle');
  await waitForRole('button', /^Süt, /);
  await advanceTime();

  expect(services.notificationScheduler.pendingNotifications.get()).toMatchObject([
    { body: 'Süt: TETT 2 gün sonra' },
  ]);
});
