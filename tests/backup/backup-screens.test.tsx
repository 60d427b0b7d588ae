import { screen } from '@testing-library/react-native';
import { updateBackupState } from '../../src/commands/update-backup-state';
import { createTransferCode, normalizeCodeText } from '../../src/domain/transfer/transfer-code';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, createTestServices, launchApp, restartApp } from '../support/test-app';
import { createTestHome } from '../support/test-database';
import { crypto, readUserTables, type SealedBytes, writeBackup } from '../support/transfer';
import { enterCode, pickFile, pressWhenShown, waitForRole } from '../support/transfer-actions';
import { pressButton, typeText } from '../support/user-actions';

const RESTORE_BUTTON = /^Yedekten geri yükle/;

let backup: SealedBytes;

beforeAll(async () => {
  const home = await createTestHome();
  stockProduct(home);
  backup = await writeBackup(home);
});

/** Starts on the backup screen, and returns the recovery code. */
async function takeFirstBackup(services): Promise<string> {
  await pressButton('Yedek al');
  await pressButton('Başka uygulamaya kaydet');
  const code = normalizeCodeText(services.sharing.lastSharedText.get());
  await pressButton('Kodu sakladım');
  await typeText('Kodun son 6 karakteri', code.slice(-6).toLowerCase());
  await pressButton('Yedek al');
  await waitForRole('button', 'Evet, kaydettim');
  return code;
}

test('a free user backs up, reinstalls and restores the pantry and the display preferences', async () => {
  const { services, home } = await createTestApp();
  stockProduct(home);
  services.keyValueStore.setString('colorBlindnessMode', '"protanopia"');
  await launchApp(services, '/backup');
  const code = await takeFirstBackup(services);

  const newServices = await createTestServices();
  await restartApp(newServices);
  await pickFile(newServices, RESTORE_BUTTON, services.sharing.lastSharedFile.get()!.bytes);
  await enterCode('Kurtarma kodu', code);
  await pressWhenShown('Geri yükle');

  expect(await waitForRole('button', /^Süt, 1 L/)).toBeVisible();
  expect(newServices.keyValueStore.getString('colorBlindnessMode')).toBe('"protanopia"');
});

test('no backup is written until the end of the recovery code is typed', async () => {
  const { services } = await createTestApp();
  await launchApp(services, '/backup');

  await pressButton('Yedek al');
  await pressButton('Kodu sakladım');
  await pressButton('Yedek al');

  expect(screen.getByText(/^Eşleşmedi/)).toBeVisible();
  expect(services.sharing.lastSharedFile.get()).toBeNull();
});

test.each([
  ['Evet, kaydettim', 'Son yedek: bugün'],
  ['Vazgeç', 'Henüz yedek almadınız'],
])('answering "%s" after the share sheet shows "%s"', async (answer, expected) => {
  const { services } = await createTestApp();
  await launchApp(services, '/backup');

  await takeFirstBackup(services);
  await pressWhenShown(answer);

  expect(screen.getByRole('heading', { name: expected })).toBeVisible();
});

describe('the prompt in the pantry', () => {
  const isPromptShown = () => screen.queryByRole('button', { name: 'Yedek al' }) !== null;

  async function launchAfterDays(dayCount: number, lastBackupOn: string | null) {
    const { services, home } = await createTestApp();
    stockProduct(home);
    home.run(updateBackupState, { lastBackupOn });
    services.clock.setTime(home.afterDays(dayCount).now);
    await launchApp(services);
  }

  test.each([
    [30, null, false],
    [31, null, true],
    [40, '2027-01-18', false],
    [41, '2027-01-18', true],
  ])(
    '%d days after onboarding, with a backup on %s, is shown: %s',
    async (dayCount, lastBackupOn, expected) => {
      await launchAfterDays(dayCount, lastBackupOn);

      expect(isPromptShown()).toBe(expected);
    },
  );

  test('can be dismissed', async () => {
    await launchAfterDays(31, null);

    await pressButton('Yedek hatırlatmasını kapat');

    expect(isPromptShown()).toBe(false);
  });
});

describe('restoring from Settings', () => {
  let services, home;

  beforeEach(async () => {
    ({ services, home } = await createTestApp());
    stockProduct(home, { name: 'Ayran' });
    await launchApp(services, '/settings');
    await pressButton(/^Yedekleme/);
  });

  test('replaces the data after the confirmation', async () => {
    await pickFile(services, RESTORE_BUTTON, backup.bytes);
    await enterCode('Kurtarma kodu', backup.code);
    await pressWhenShown('Geri yükle');

    expect(await waitForRole('button', /^Süt, 1 L/)).toBeVisible();
    expect(screen.queryByText('Ayran')).toBeNull();
  });

  test('changes nothing without the confirmation', async () => {
    const expected = readUserTables(home);
    await pickFile(services, RESTORE_BUTTON, backup.bytes);
    await enterCode('Kurtarma kodu', backup.code);
    await waitForRole('button', 'Geri yükle');
    await pressWhenShown('Vazgeç');

    expect(readUserTables(home)).toEqual(expected);
  });

  test('reports a wrong code at its field', async () => {
    await pickFile(services, RESTORE_BUTTON, backup.bytes);
    await enterCode('Kurtarma kodu', createTransferCode(crypto));

    expect(await waitForRole('alert', /^Bu kod bu dosyayı açmıyor/)).toBeVisible();
  });

  test('reports a file of another app', async () => {
    await pickFile(services, RESTORE_BUTTON, new Uint8Array(100));

    expect(await waitForRole('heading', 'Bu bir Akıllı Kiler dosyası değil')).toBeVisible();
  });
});

describe('restoring from the recovery screen', () => {
  async function openBackup(bytes: Uint8Array) {
    const { services } = await createTestApp();
    services.database.setOpenFailure('keyMissing');
    await launchApp(services);
    await pickFile(services, RESTORE_BUTTON, bytes);
    await enterCode('Kurtarma kodu', backup.code);
    return services.database;
  }

  test('archives the old file and opens the restored pantry', async () => {
    const database = await openBackup(backup.bytes);
    await pressWhenShown('Geri yükle');

    expect(await waitForRole('button', /^Süt, 1 L/)).toBeVisible();
    expect(database.archiveCount).toBe(1);
  });

  test('leaves the old file in place when the backup is cut', async () => {
    const database = await openBackup(backup.bytes.slice(0, -10));

    expect(await waitForRole('heading', 'Dosya eksik')).toBeVisible();
    expect(database.archiveCount).toBe(0);
  });
});
