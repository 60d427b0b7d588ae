import { screen } from '@testing-library/react-native';
import { findActiveHome, listHomes } from '../../src/storage/queries/homes';
import { runWithFailingStatements } from '../reliability/support/database-failure';
import { getControl, isControlChecked } from '../support/controls';
import { recordExpense } from '../support/expense-builders';
import { expirePremium, grantPremium } from '../support/premium';
import { consumeStock, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { addTestHome } from '../support/test-database';
import { pressWhenShown } from '../support/transfer-actions';
import { pressButton, pressControl, typeText } from '../support/user-actions';

let services, home;

beforeEach(async () => {
  ({ services, home } = await createTestApp());
  await grantPremium(services);
  stockProduct(home, { packageCount: 2 });
});

test('a new home becomes the active one', async () => {
  await launchApp(services, '/homes');

  await pressButton('Yeni ev');
  await typeText('Evin adı', 'Yazlık');
  await pressButton('Kaydet');

  expect(isControlChecked('radio', /^Yazlık/)).toBe(true);
});

test('choosing a home shows its pantry', async () => {
  addTestHome(home.connection, { name: 'Yazlık' });
  await launchApp(services);

  await pressButton(/^Yazlık: ev değiştir/);
  await pressControl('radio', 'Ev');

  expect(screen.getByRole('button', { name: /^Süt, 2 L/ })).toBeVisible();
});

test('a home is renamed', async () => {
  await launchApp(services, '/homes');

  await pressButton('Ev: seçenekler');
  await pressWhenShown('Adını değiştir');
  await typeText('Evin adı', 'Yuva');
  await pressButton('Kaydet');

  expect(getControl('radio', /^Yuva/)).toBeVisible();
});

test('the only home cannot be deleted', async () => {
  await launchApp(services, '/homes');

  await pressButton('Ev: seçenekler');

  expect(screen.queryByRole('button', { name: 'Evi sil' })).toBeNull();
});

describe('deleting the active home', () => {
  async function askToDeleteActiveHome(): Promise<void> {
    const summerHome = addTestHome(home.connection, { name: 'Yazlık' });
    consumeStock(summerHome, stockProduct(summerHome, { name: 'Ayran' }).productId, { amountMilli: 300_000 });
    await launchApp(services);
    await pressButton(/^Yazlık: ev değiştir/);
    await pressButton('Yazlık: seçenekler');
    await pressWhenShown('Evi sil');
  }

  test("shows the remaining home's pantry", async () => {
    await askToDeleteActiveHome();

    await pressWhenShown('Evi sil');
    await pressWhenShown('Geri');

    expect(screen.getByRole('button', { name: /^Süt, 2 L/ })).toBeVisible();
    expect(screen.queryByText('Ayran')).toBeNull();
  });

  test('keeps its stock and tells the user when the commit fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await askToDeleteActiveHome();

    await runWithFailingStatements(/^commit$/, async () => {
      await pressWhenShown('Evi sil');
      await pressWhenShown('Tamam');
    });
    await pressWhenShown('Geri');

    expect(screen.getByRole('button', { name: /^Ayran, 700 ml/ })).toBeVisible();
  });
});

describe('after Premium has expired', () => {
  beforeEach(async () => {
    recordExpense(home);
    addTestHome(home.connection, { name: 'Yazlık' });
    await expirePremium(services);
    await launchApp(services, '/homes');
  });

  test('the active home cannot be switched', async () => {
    await pressControl('radio', 'Ev');

    expect(findActiveHome(home.connection)?.name).toBe('Yazlık');
  });

  test('a home is deleted after a confirmation that counts what goes', async () => {
    await pressButton('Ev: seçenekler');
    await pressWhenShown('Evi sil');
    expect(screen.getByText(/^Evle birlikte 2 paket ve 1 harcama silinir/)).toBeVisible();
    await pressWhenShown('Evi sil');

    expect(await screen.findByText('Ev silindi')).toBeOnTheScreen();
    expect(listHomes(home.connection).map(({ name }) => name)).toEqual(['Yazlık']);
  });

  test('the confirmation names the consumption history', async () => {
    consumeStock(home, stockProduct(home, { name: 'Ayran' }).productId);
    await pressButton('Ev: seçenekler');
    await pressWhenShown('Evi sil');

    expect(screen.getByText(/tüketim geçmişi silinir/)).toBeVisible();
  });
});
