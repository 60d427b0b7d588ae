import { screen } from '@testing-library/react-native';
import { movePackage, setPackageOpened } from '../../src/commands/store-package';
import { findPackage } from '../../src/storage/queries/packages';
import { isControlChecked } from '../support/controls';
import { consumeStock, stockProduct } from '../support/stock-builders';
import { createTestApp, getProductUrl, launchApp } from '../support/test-app';
import { pressButton, pressControl } from '../support/user-actions';

const USE_BY = { date: '2027-01-20', kind: 'useBy' } as const;

async function openMilkDetails() {
  const { services, home } = await createTestApp();
  const { productId, packageId } = stockProduct(home, { expiry: USE_BY });
  await launchApp(services, getProductUrl(productId));
  return { getPackage: () => findPackage(home.connection, packageId) };
}

test('one tap freezes a package, which shows its estimate and its printed date', async () => {
  await openMilkDetails();

  await pressControl('radio', 'Dondurucu');

  expect(
    screen.getByRole('button', { name: /Tahmini 8 Nis, Donduruldu: 8 Oca, Ambalajda SKT 20 Oca$/ }),
  ).toBeVisible();
});

test('undo takes a freezing back without thawing the package', async () => {
  const { getPackage } = await openMilkDetails();
  const originalPackage = getPackage();
  await pressControl('radio', 'Dondurucu');

  await pressButton('Geri al');

  expect(getPackage()).toEqual(originalPackage);
});

test('a wrong location can be reset later', async () => {
  await openMilkDetails();
  await pressControl('radio', 'Dondurucu');

  await pressButton(/^1 L paket/);
  await pressButton(/^Saklama bilgisini sıfırla/);

  expect(screen.getByRole('button', { name: '1 L paket, kalan 1 L, SKT 20 Oca' })).toBeVisible();
});

test('a double tap opens a package once', async () => {
  await openMilkDetails();

  await pressControl('checkbox', 'Açıldı');
  await pressControl('checkbox', 'Açıldı');

  expect(screen.getByText('Paket açıldı. Tahminen 3 gün dayanır.')).toBeOnTheScreen();
  expect(isControlChecked('checkbox', 'Açıldı')).toBe(true);
});

test('milk in the cupboard gets a warning', async () => {
  await openMilkDetails();

  await pressControl('radio', 'Dolap');

  expect(screen.getByRole('button', { name: /Daha soğukta saklanmalı/ })).toBeVisible();
});

test('editing a frozen package keeps its printed date', async () => {
  const { getPackage } = await openMilkDetails();
  await pressControl('radio', 'Dondurucu');

  await pressButton(/^1 L paket/);
  await pressButton('Düzenle');
  await pressButton('Kaydet');

  expect(screen.getByText('Paket güncellendi')).toBeOnTheScreen();
  expect(getPackage()?.enteredExpiry).toEqual(USE_BY);
});

test('an opened package past its use-by date shows that date and asks before it is eaten', async () => {
  const { services, home } = await createTestApp();
  const earlierHome = home.afterDays(-10);
  const { productId, packageId } = stockProduct(earlierHome, {
    expiry: { date: '2027-01-07', kind: 'useBy' },
  });
  earlierHome.run(setPackageOpened, { packageId, isOpened: true });
  consumeStock(earlierHome, productId, { amountMilli: 200_000 });
  await launchApp(services);
  expect(screen.getByText('SKT 1 gün geçti')).toBeVisible();

  await pressButton('Süt: tüket');

  expect(screen.getByText(/son kullanma tarihi: 7 Ocak/)).toBeOnTheScreen();
});

async function showFreezer() {
  const { services, home } = await createTestApp();
  stockProduct(home, { name: 'Un' });
  const { productId, packageId } = stockProduct(home, { expiry: USE_BY, packageCount: 2 });
  home.run(movePackage, { packageId, location: 'freezer' });
  consumeStock(home, productId, { amountMilli: 300_000 });
  await launchApp(services);
  await pressControl('radio', 'Dondurucu');
}

test('a location filter lists only the packages there', async () => {
  await showFreezer();

  expect(screen.getByRole('button', { name: /^Süt, 1 L, .*Tahmini 8 Nis/ })).toBeVisible();
  expect(screen.queryByText('Un')).toBeNull();
});

test('under a location filter, one tap consumes from a package there', async () => {
  await showFreezer();

  await pressButton('Süt: tüket');

  expect(screen.getByRole('button', { name: /^Süt, 700 ml/ })).toBeVisible();
});
