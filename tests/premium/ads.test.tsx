import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { grantPremium } from '../support/premium';
import { createTestApp, launchApp } from '../support/test-app';
import { emitDeviceEvent, pressButton, pressControl } from '../support/user-actions';

let services: FakeServices;

beforeEach(async () => {
  ({ services } = await createTestApp());
});

test.each([
  ['Kiler', 1],
  ['Liste', 1],
  ['Ayarlar', 0],
])('the %s tab shows a free user %d banner(s)', async (tabLabel, expectedCount) => {
  await launchApp(services);

  await pressControl('tab', tabLabel);

  expect(screen.queryAllByTestId('ad-banner')).toHaveLength(expectedCount);
});

test('the banner is not displayed while Scan is open', async () => {
  await launchApp(services);

  await pressButton('Tara');

  expect(screen.getByTestId('ad-slot', { includeHiddenElements: true })).toHaveStyle({ display: 'none' });
});

test('a link to Scan does not start the SDK', async () => {
  await launchApp(services, '/scan');

  expect(services.adBanner.hasStartedSdk.get()).toBe(false);
});

test('the SDK does not start during the trial', async () => {
  await launchApp(services, '/paywall');

  await pressButton('7 gün ücretsiz dene');

  expect(screen.getByRole('heading', { name: 'Kiler' })).toBeVisible();
  expect(services.adBanner.hasStartedSdk.get()).toBe(false);
});

test('the SDK does not start for a subscriber', async () => {
  await grantPremium(services);

  await launchApp(services);

  expect(services.adBanner.hasStartedSdk.get()).toBe(false);
});

test('the SDK does not start before the store answers, because a new install may have a subscription', async () => {
  jest.spyOn(services.entitlements, 'checkSubscription').mockReturnValue(new Promise(() => {}));

  await launchApp(services);

  expect(services.adBanner.hasStartedSdk.get()).toBe(false);
});

test('the banner disappears when a subscription starts', async () => {
  await launchApp(services);

  await emitDeviceEvent(() => services.entitlements.storeStatus.set('subscribed'));

  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

test('the banner appears when a subscription ends', async () => {
  await grantPremium(services);
  await launchApp(services);

  await emitDeviceEvent(() => services.entitlements.storeStatus.set('notSubscribed'));

  expect(screen.getByTestId('ad-banner')).toBeVisible();
});
