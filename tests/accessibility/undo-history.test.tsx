import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/ui/double-tap-timeout';
import { grantPremium } from '../support/premium';
import { eraseAllData } from '../support/settings-actions';
import { consumeStock, listRemainingAmounts, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { addTestHome, createTestDatabase, createTestHome } from '../support/test-database';
import { writeBackup, writeHome } from '../support/transfer';
import { enterCode, pickFile, pressWhenShown, waitForRole } from '../support/transfer-actions';
import { advanceTime, pressButton, pressControl } from '../support/user-actions';

const UNDO_BUTTON = /^Son işlemi geri al/;

let services: FakeServices;
let listAmounts: () => number[];

async function openHistory(): Promise<void> {
  await pressControl('tab', 'Ayarlar');
  await pressButton(/^Son işlemler/);
}

async function expectEmptyHistory(): Promise<void> {
  await openHistory();
  expect(screen.getByRole('heading', { name: 'Geri alınacak işlem yok' })).toBeVisible();
}

// The app starts with 800 ml, and the user consumes 200 ml twice.
beforeEach(async () => {
  const app = await createTestApp();
  const home = addTestHome(app.home.connection, { name: 'Yazlık' });
  const { productId } = stockProduct(home);
  consumeStock(home, productId, { amountMilli: 200_000 });
  services = app.services;
  listAmounts = () => listRemainingAmounts(home, productId);
  await grantPremium(services);
  await launchApp(services);
  await pressButton('Süt: tüket');
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressButton('Süt: tüket');
});

test('the latest command is undone after its toast has gone', async () => {
  await advanceTime(10_000);
  expect(screen.queryByRole('button', { name: 'Geri al' })).toBeNull();
  await openHistory();

  await pressButton(UNDO_BUTTON);

  expect(listAmounts()).toEqual([600_000]);
});

test('earlier commands are undone in turn', async () => {
  await openHistory();

  await pressWhenShown(UNDO_BUTTON);
  await pressWhenShown(UNDO_BUTTON);

  expect(listAmounts()).toEqual([800_000]);
});

test('a double tap undoes one command', async () => {
  await openHistory();

  await pressButton(UNDO_BUTTON);
  await pressButton(UNDO_BUTTON);

  expect(listAmounts()).toEqual([600_000]);
});

test('a command undone from its toast leaves the history', async () => {
  await pressButton('Geri al');
  await openHistory();

  await pressButton(UNDO_BUTTON);

  expect(listAmounts()).toEqual([800_000]);
});

describe('the history is empty after', () => {
  test('a restore', async () => {
    const backup = await writeBackup(await createTestHome());
    await pressControl('tab', 'Ayarlar');
    await pressButton(/^Yedekleme/);

    await pickFile(services, /^Yedekten geri yükle/, backup.bytes);
    await enterCode('Kurtarma kodu', backup.code);
    await pressWhenShown('Geri yükle');
    await waitForRole('heading', 'Kiler');

    await expectEmptyHistory();
  });

  test('a merge', async () => {
    const file = await writeHome(addTestHome(await createTestDatabase('b'), { name: 'Yuva' }));
    await pressButton(/ev değiştir/);
    await pressButton(/^Bir eve katıl/);

    await pickFile(services, 'Dosyadan al', file.bytes);
    await enterCode('Ev kodu', file.code);
    await pressWhenShown('Eve katıl');
    await waitForRole('heading', 'Kiler');

    await expectEmptyHistory();
  });

  test('an erasure', async () => {
    await pressControl('tab', 'Ayarlar');

    await eraseAllData();
    await pressWhenShown('Başla');

    await expectEmptyHistory();
  });

  test('the deletion of a home', async () => {
    await pressButton(/ev değiştir/);

    await pressButton('Yazlık: seçenekler');
    await pressWhenShown('Evi sil');
    await pressWhenShown('Evi sil');
    await pressButton('Geri');

    await expectEmptyHistory();
  });
});
