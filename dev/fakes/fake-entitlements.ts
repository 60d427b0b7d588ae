import type {
  Entitlements,
  PurchaseResult,
  SubscriptionOffer,
  SubscriptionStatus,
} from '../../src/services/entitlements';
import type { NetworkMonitor } from '../../src/services/network-monitor';
import { createObservable, type Observable } from './observable';

const OFFER: SubscriptionOffer = { displayPrice: '₺49,99', billingPeriod: { unit: 'month', count: 1 } };

export type FakeEntitlements = Entitlements & {
  /** What the store answers while the device is online. Setting it notifies subscribers. */
  storeStatus: Observable<SubscriptionStatus>;
  /** The result of the following purchases. */
  purchaseResult: Observable<PurchaseResult>;
  readonly settingsOpenCount: number;
};

export function createFakeEntitlements(networkMonitor: NetworkMonitor): FakeEntitlements {
  const storeStatus = createObservable<SubscriptionStatus>('notSubscribed');
  const purchaseResult = createObservable<PurchaseResult>('purchased');
  let settingsOpenCount = 0;

  const getStatus = () => (networkMonitor.isOnline() ? storeStatus.get() : 'unreachable');

  return {
    storeStatus,
    purchaseResult,
    get settingsOpenCount() {
      return settingsOpenCount;
    },
    getOffer: async () => (getStatus() === 'unreachable' ? null : OFFER),
    checkSubscription: async () => getStatus(),
    restorePurchases: async () => getStatus(),
    async purchaseSubscription() {
      if (getStatus() === 'unreachable') return 'failed';
      if (purchaseResult.get() === 'purchased') storeStatus.set('subscribed');
      return purchaseResult.get();
    },
    async openSubscriptionSettings() {
      settingsOpenCount += 1;
    },
    subscribe: storeStatus.subscribe,
  };
}
