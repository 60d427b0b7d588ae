import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { updateBackupState } from '../../src/commands/update-backup-state';
import { backupStrings } from '../../src/i18n/backup';
import { expenses } from '../../src/storage/schema/expenses';
import { grantPremium } from '../support/premium';
import { listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { joinHome, writeBackup, writeHome } from '../support/transfer';
import { enterCode, pickFile, pressWhenShown, waitForRole } from '../support/transfer-actions';
import { pressButton, pressControl, typeText } from '../support/user-actions';
import { runWithFailingStatements } from './support/database-failure';
import { readSourceFiles } from './support/source-files';

const SAVE_FAILED = /^Kaydedilemedi; verileriniz değişmedi/;
const TASK_FAILED = 'İşlem tamamlanamadı';

function pressWithFailingCommit(name: string | RegExp): Promise<void> {
  return runWithFailingStatements(/^commit$/, () => pressWhenShown(name));
}

function startTaskWithFailingCommit(name: string | RegExp): Promise<void> {
  return runWithFailingStatements(/^commit$/, async () => {
    await pressWhenShown(name);
    await waitForRole('button', 'Tamam');
  });
}

async function fillExpenseForm(): Promise<TestHome> {
  const { services, home } = await createTestApp();
  await launchApp(services, '/add-expense');
  await typeText('Tutar (₺)', '125');
  return home;
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

describe('a failed write', () => {
  test('every screen runs its commands through the one hook that reports a failure', () => {
    const callers = readSourceFiles('src/features').filter(({ text }) =>
      text.includes('commands/run-command'),
    );

    expect(callers.map(({ path }) => path)).toEqual(['src/features/data-access/use-execute-command.ts']);
  });

  test('a failed save is reported, and the form keeps its text', async () => {
    await fillExpenseForm();

    await pressWithFailingCommit('Kaydet');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tutar (₺)')).toHaveDisplayValue('125');
  });

  test('saving again after a failure stores the values once', async () => {
    const home = await fillExpenseForm();
    await pressWithFailingCommit('Kaydet');

    await pressWhenShown('Kaydet');

    expect(listRows(home, expenses)).toMatchObject([{ amountKurus: 125_00 }]);
  });

  test('a failed undo is reported', async () => {
    await fillExpenseForm();
    await pressButton('Kaydet');

    await pressWithFailingCommit('Geri al');

    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
  });

  test.each([
    ['/backup', 'Yedek al'],
    ['/share-home', /^Dosyayla gönder/],
  ])('a failed export from %s is reported and shares no file', async (url, buttonName) => {
    const { services, home } = await createTestApp();
    await grantPremium(services);
    home.run(updateBackupState, { recoveryCode: '0'.repeat(26) });
    await launchApp(services, url);

    await startTaskWithFailingCommit(buttonName);

    expect(screen.getByText(TASK_FAILED)).toBeOnTheScreen();
    expect(services.sharing.lastSharedFile.get()).toBeNull();
  });

  test('a failed restore is reported', async () => {
    const { services, home } = await createTestApp();
    const { code, bytes } = await writeBackup(home);
    await launchApp(services, '/backup');
    await pickFile(services, /^Yedekten geri yükle/, bytes);
    await enterCode('Kurtarma kodu', code);

    await startTaskWithFailingCommit(backupStrings.restoreConfirmation('', [], true).confirmLabel);

    expect(screen.getByText(TASK_FAILED)).toBeOnTheScreen();
  });

  test('a failed merge is reported', async () => {
    const { services, home } = await createTestApp();
    const partner = await joinHome(home);
    stockProduct(partner);
    const { bytes } = await writeHome(partner);
    await grantPremium(services);
    await launchApp(services, '/join-home');
    await pickFile(services, 'Dosyadan al', bytes);

    await startTaskWithFailingCommit('Birleştir');

    expect(screen.getByText(TASK_FAILED)).toBeOnTheScreen();
  });
});

// Screens read the database while they render.
describe('a failed read', () => {
  const ERROR_TITLE = 'Bu ekran açılamadı';
  const PANTRY_ROW = /^Süt, 1 L/;

  let services: FakeServices;

  async function openFailingProductScreen(): Promise<void> {
    await launchApp(services);
    await runWithFailingStatements(/from "package_balances"/, () => pressButton(PANTRY_ROW));
    expect(screen.getByText(ERROR_TITLE)).toBeVisible();
  }

  beforeEach(async () => {
    const app = await createTestApp();
    stockProduct(app.home);
    services = app.services;
  });

  test('a screen that fails to render leads back to the previous one', async () => {
    await openFailingProductScreen();

    await pressButton('Geri');

    expect(screen.getByRole('button', { name: PANTRY_ROW })).toBeVisible();
  });

  test('a screen that failed to render can be retried', async () => {
    await openFailingProductScreen();

    await pressButton('Yeniden dene');

    expect(screen.getByRole('heading', { name: 'Süt' })).toBeVisible();
  });

  test('a tab that fails to render leaves the other tabs usable', async () => {
    await launchApp(services);
    await runWithFailingStatements(/from "expenses"/, () => pressControl('tab', /Harcama/));
    expect(screen.getByText(ERROR_TITLE)).toBeVisible();

    await pressControl('tab', /Kiler/);

    expect(screen.getByRole('button', { name: PANTRY_ROW })).toBeVisible();
  });

  test('a render error above all screens can be retried', async () => {
    await runWithFailingStatements(/from "homes"/, () => launchApp(services));

    await pressButton('Yeniden dene');

    expect(screen.getByRole('button', { name: PANTRY_ROW })).toBeVisible();
  });
});
