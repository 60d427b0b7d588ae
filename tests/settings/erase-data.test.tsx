import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { isControlChecked } from '../support/controls';
import { eraseAllData } from '../support/settings-actions';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, pressControl } from '../support/user-actions';

const PRODUCT_NAME = 'Tarhana';

let services: FakeServices;

const isInDatabaseFile = (text: string) => Buffer.from(services.database.exportFile()).includes(text);

beforeEach(async () => {
  const app = await createTestApp();
  services = app.services;
  stockProduct(app.home, { name: PRODUCT_NAME });
  await launchApp(services);
  await pressControl('tab', 'Ayarlar');
});

test('nothing is erased without the confirmation', async () => {
  await pressButton('Tüm verilerimi sil');
  await pressButton('Kalıcı olarak sil');

  expect(isInDatabaseFile(PRODUCT_NAME)).toBe(true);
});

test('erasure leads through onboarding to an empty pantry without an error', async () => {
  const logError = jest.spyOn(console, 'error');

  await eraseAllData();
  await pressButton('Başla');

  expect(screen.getByText('Kileriniz boş')).toBeVisible();
  expect(logError).not.toHaveBeenCalled();
});

test('the database file retains nothing, even of a table that the schema does not list', async () => {
  services.database.connection.run(sql`CREATE TABLE unlisted AS SELECT ${PRODUCT_NAME} AS name`);

  await eraseAllData();

  expect(isInDatabaseFile(PRODUCT_NAME)).toBe(false);
});

test('no archived database remains', async () => {
  await eraseAllData();

  expect(services.database.archiveCount).toBe(0);
});

test('the key-value store is emptied', async () => {
  services.keyValueStore.setString('cachedLookup', PRODUCT_NAME);

  await eraseAllData();

  expect(services.keyValueStore.listKeys()).toEqual([]);
});

test('onboarding starts with the default theme', async () => {
  await pressButton(/^Görünüm/);
  await pressControl('radio', 'Ege');
  await pressButton('Geri');

  await eraseAllData();

  expect(isControlChecked('radio', 'Fesleğen')).toBe(true);
});

test('scheduled notifications are cancelled', async () => {
  await services.notificationScheduler.replaceNotifications([
    { id: 'a', title: PRODUCT_NAME, body: '', deliveryTime: new Date('2027-02-01'), data: { homeId: 'a' } },
  ]);

  await eraseAllData();

  expect(services.notificationScheduler.pendingNotifications.get()).toEqual([]);
});

test('exported files are deleted', async () => {
  const file = await services.fileStorage.writeExport({ name: 'a.csv', mimeType: 'text/csv' }, (writeChunk) =>
    writeChunk(Uint8Array.of(1)),
  );

  await eraseAllData();

  expect(() => services.fileStorage.readExport(file)).toThrow('No export exists');
});

test('a notification scheduler that hangs does not block the erasure', async () => {
  jest.spyOn(services.notificationScheduler, 'replaceNotifications').mockReturnValue(new Promise(() => {}));

  await eraseAllData();

  expect(screen.getByRole('button', { name: 'Başla' })).toBeVisible();
});

test('a failed erasure is reported and can be retried', async () => {
  jest.spyOn(services.database, 'deleteArchives').mockRejectedValueOnce(new Error('The keychain is locked'));
  await eraseAllData();
  expect(screen.getByText('Silme tamamlanamadı')).toBeVisible();

  await pressButton('Yeniden dene');

  expect(services.database.archiveCount).toBe(0);
});
