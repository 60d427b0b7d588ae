import { setImmediate as waitForPromises } from 'node:timers/promises';
import { millisecondsInWeek } from 'date-fns/constants';
import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { createFakeEntitlements } from '../../../dev/fakes/fake-entitlements';
import { createFakeNetworkMonitor } from '../../../dev/fakes/fake-network-monitor';
import { createFakeSecretStore } from '../../../dev/fakes/fake-secret-store';
import { getPremiumStatus } from '../../domain/premium/premium-state';
import { createPremiumManager } from './create-premium-manager';

const KEYCHAIN_ERROR = new Error('The keychain is locked');

function createServices() {
  return {
    clock: createFakeClock(),
    entitlements: createFakeEntitlements(createFakeNetworkMonitor()),
    secretStore: createFakeSecretStore(),
  };
}

async function createServicesWithUsedTrial() {
  const services = createServices();
  await createPremiumManager(services).startTrial();
  services.clock.advanceTime(millisecondsInWeek);
  return services;
}

test('a later launch refuses a second trial', async () => {
  const services = await createServicesWithUsedTrial();

  expect(await createPremiumManager(services).startTrial()).toBe('refused');
});

test('a corrupt stored state refuses the trial', async () => {
  const services = createServices();
  jest.spyOn(services.secretStore, 'getSecret').mockResolvedValue('{"trial');

  expect(await createPremiumManager(services).startTrial()).toBe('refused');
});

test.each(['getSecret', 'setSecret'] as const)('no trial starts while %s rejects', async (methodName) => {
  const services = createServices();
  jest.spyOn(services.secretStore, methodName).mockRejectedValue(KEYCHAIN_ERROR);
  const manager = createPremiumManager(services);

  expect(await manager.startTrial()).toBe('failed');
  expect(getPremiumStatus(manager.getState())).toBe('none');
});

test('a state that could not be read is not overwritten', async () => {
  const services = await createServicesWithUsedTrial();
  const expectedEntries = services.secretStore.entries.get();
  jest.spyOn(services.secretStore, 'getSecret').mockRejectedValue(KEYCHAIN_ERROR);
  const manager = createPremiumManager(services);
  await manager.loadState();

  manager.applyStoreStatus('subscribed');

  expect(services.secretStore.entries.get()).toEqual(expectedEntries);
});

test('a state that loads late does not revoke a confirmed subscription', async () => {
  const manager = createPremiumManager(await createServicesWithUsedTrial());
  manager.applyStoreStatus('subscribed');

  await manager.loadState();

  expect(getPremiumStatus(manager.getState())).toBe('active');
});

test('a check that started before a purchase does not revoke it', async () => {
  const manager = createPremiumManager(createServices());

  manager.refreshState();
  manager.applyStoreStatus('subscribed');
  await waitForPromises();

  expect(getPremiumStatus(manager.getState())).toBe('active');
});

test('a check that rejects keeps the subscription', async () => {
  const services = createServices();
  jest.spyOn(services.entitlements, 'checkSubscription').mockRejectedValue(new Error('not-prepared'));
  const manager = createPremiumManager(services);
  manager.applyStoreStatus('subscribed');

  manager.refreshState();
  await waitForPromises();

  expect(getPremiumStatus(manager.getState())).toBe('active');
});
