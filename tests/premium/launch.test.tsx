import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { grantPremium } from '../support/premium';
import { createTestApp, launchApp } from '../support/test-app';
import { advanceTime, emitDeviceEvent } from '../support/user-actions';

async function createSubscriberServices(elapsedMs: number) {
  const { services } = await createTestApp();
  await grantPremium(services);
  services.clock.advanceTime(elapsedMs);
  return services;
}

test('a subscriber who returns after a month has Premium before the store answers', async () => {
  const services = await createSubscriberServices(30 * millisecondsInDay);
  jest.spyOn(services.entitlements, 'checkSubscription').mockReturnValue(new Promise(() => {}));

  await launchApp(services, '/settings');

  expect(screen.getByText('Premium üyesisiniz')).toBeVisible();
});

test('offline, Premium ends 3 days after the latest confirmation while the app stays open', async () => {
  const services = await createSubscriberServices(3 * millisecondsInDay - 50_000);
  services.networkMonitor.setOnline(false);
  await launchApp(services, '/settings');
  expect(screen.getByText('Premium üyesisiniz')).toBeVisible();

  await advanceTime(millisecondsInMinute);

  expect(screen.getByText('Premium süreniz doldu')).toBeVisible();
});

test('Premium returns with the connection after the grace period', async () => {
  const services = await createSubscriberServices(4 * millisecondsInDay);
  services.networkMonitor.setOnline(false);
  await launchApp(services, '/settings');
  expect(screen.getByText('Premium süreniz doldu')).toBeVisible();

  await emitDeviceEvent(() => services.networkMonitor.setOnline(true));

  expect(screen.getByText('Premium üyesisiniz')).toBeVisible();
});

test.each([
  ['rejects', () => Promise.reject(new Error('The keychain is locked'))],
  ['hangs', () => new Promise<null>(() => {})],
])('the app launches when the secure store %s', async (_failure, getSecret) => {
  const { services } = await createTestApp();
  jest.spyOn(services.secretStore, 'getSecret').mockImplementation(getSecret);

  await launchApp(services);
  await advanceTime(4000);

  expect(screen.getByRole('heading', { name: 'Kiler' })).toBeVisible();
});
