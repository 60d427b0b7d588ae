import { addNetworkStateListener } from 'expo-network';
import { createNetworkMonitor } from './network-monitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: () => Promise.resolve({ isConnected: false }),
}));

const emitState = (isConnected: boolean) =>
  jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected });

test('the monitor is online before the first state', () => {
  expect(createNetworkMonitor().isOnline()).toBe(true);
});

test('the initial query sets the state', async () => {
  const monitor = createNetworkMonitor();
  await Promise.resolve();
  expect(monitor.isOnline()).toBe(false);
});

test('an event overrides an initial query that resolves later', async () => {
  const monitor = createNetworkMonitor();
  emitState(true);
  await Promise.resolve();
  expect(monitor.isOnline()).toBe(true);
});

test('a listener is notified until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().subscribe(listener);
  emitState(false);
  unsubscribe();
  emitState(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
