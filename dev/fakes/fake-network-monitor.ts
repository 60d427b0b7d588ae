import type { NetworkMonitor } from '../../src/services/network-monitor';
import { createObservable, type Observable } from './observable';

export type FakeNetworkMonitor = NetworkMonitor & {
  onlineState: Observable<boolean>;
  setOnline(isOnline: boolean): void;
};

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const onlineState = createObservable(true);
  return {
    onlineState,
    isOnline: onlineState.get,
    setOnline: onlineState.set,
    subscribe: onlineState.subscribe,
  };
}
