import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../services/network-monitor';

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  let lastState: NetworkState | undefined;

  function updateState(state: NetworkState): void {
    lastState = state;
    for (const listener of listeners) listener();
  }

  addNetworkStateListener(updateState);
  // An event that arrives before the initial query resolves is the newer state.
  getNetworkStateAsync().then(
    (initialState) => updateState(lastState ?? initialState),
    () => undefined,
  );

  return {
    isOnline: () => lastState?.isConnected ?? true,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
