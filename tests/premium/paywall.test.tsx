import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { getControl } from '../support/controls';
import { grantPremium } from '../support/premium';
import { createTestApp, launchApp } from '../support/test-app';
import { advanceTime, emitDeviceEvent, pressButton } from '../support/user-actions';

const SUBSCRIBE = 'Abone ol · Aylık ₺49,99';
const RESTORE = 'Satın alımları geri yükle';

let services: FakeServices;

async function openPaywall() {
  await launchApp(services, '/settings');
  await pressButton(/^Premium/);
}

beforeEach(async () => {
  ({ services } = await createTestApp());
});

test('a purchase closes the Paywall with Premium active', async () => {
  await openPaywall();

  await pressButton(SUBSCRIBE);

  expect(screen.getByRole('button', { name: /^Premium üyesisiniz/ })).toBeVisible();
});

test('a double tap starts one purchase', async () => {
  const purchaseSubscription = jest.spyOn(services.entitlements, 'purchaseSubscription');
  await openPaywall();
  const button = screen.getByRole('button', { name: SUBSCRIBE });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(purchaseSubscription).toHaveBeenCalledTimes(1);
});

test('a purchase that completes after the Paywall was closed leaves the current screen open', async () => {
  jest
    .spyOn(services.entitlements, 'purchaseSubscription')
    .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve('purchased'), 2000)));
  await openPaywall();
  await pressButton(SUBSCRIBE);
  await pressButton('Kapat');
  await pressButton(/^Görünüm/);

  await advanceTime(2000);

  expect(getControl('radio', 'Nar')).toBeVisible();
});

test.each([
  ['pending', 'Ödeme onay bekliyor'],
  ['cancelled', 'Satın almadan vazgeçtiniz'],
  ['failed', 'Satın alma tamamlanamadı'],
] as const)('a %s purchase is explained and grants nothing', async (result, expectedText) => {
  services.entitlements.purchaseResult.set(result);
  await openPaywall();

  await pressButton(SUBSCRIBE);

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.getByText('Premium’u deneyin')).toBeVisible();
});

test('a pending payment activates Premium when the store approves it', async () => {
  services.entitlements.purchaseResult.set('pending');
  await openPaywall();
  await pressButton(SUBSCRIBE);

  await emitDeviceEvent(() => services.entitlements.storeStatus.set('subscribed'));

  expect(screen.getByText('Premium üyesisiniz')).toBeVisible();
  expect(screen.queryByText('Ödeme onay bekliyor')).toBeNull();
});

test('while the price loads, only the trial can start', async () => {
  jest.spyOn(services.entitlements, 'getOffer').mockReturnValue(new Promise(() => {}));

  await openPaywall();

  expect(screen.getByRole('button', { name: 'Fiyat alınıyor…' })).toBeDisabled();
  expect(screen.getByRole('button', { name: '7 gün ücretsiz dene' })).toBeEnabled();
});

test('an unavailable price can be requested again', async () => {
  jest.spyOn(services.entitlements, 'getOffer').mockResolvedValueOnce(null);
  await openPaywall();

  await pressButton('Yeniden dene');

  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
});

test.each([
  ['subscribed', 'Premium üyesisiniz'],
  ['notSubscribed', 'Geri yüklenecek abonelik yok'],
  ['unreachable', 'Mağazaya ulaşılamadı'],
] as const)('a restore that ends with %s says so', async (status, expectedText) => {
  jest.spyOn(services.entitlements, 'restorePurchases').mockResolvedValue(status);
  await openPaywall();

  await pressButton(RESTORE);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a trial whose marker cannot be stored is reported', async () => {
  jest.spyOn(services.secretStore, 'setSecret').mockRejectedValue(new Error('The keychain is locked'));
  await openPaywall();

  await pressButton('7 gün ücretsiz dene');

  expect(screen.getByText('Deneme başlatılamadı')).toBeVisible();
});

test('a subscriber can open the subscription settings of the store', async () => {
  await grantPremium(services);
  await openPaywall();

  await pressButton('Aboneliği yönet');

  expect(services.entitlements.settingsOpenCount).toBe(1);
});
