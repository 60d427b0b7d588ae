import type { Purchase } from 'expo-iap';
import type { Entitlements, PurchaseResult, SubscriptionStatus } from '../../services/entitlements';
import type { NetworkMonitor } from '../../services/network-monitor';
import { loadBillingModule } from '../lazy-modules';
import { createStoreConnection } from './store-connection';
import {
  acknowledgeMissedPurchases,
  acknowledgePurchase,
  fetchStoreOffer,
  hasActiveSubscription,
} from './store-queries';

type StoreSettings = { applicationId: string; subscriptionId: string };

async function showPaymentSheet(sku: string, offerToken: string | undefined): Promise<Purchase[]> {
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const purchases = await loadBillingModule().requestPurchase({
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
  });
  return [purchases ?? []].flat();
}

export function createEntitlements(
  { applicationId, subscriptionId }: StoreSettings,
  networkMonitor: NetworkMonitor,
): Entitlements {
  const store = createStoreConnection({ onPurchase: handlePurchase, onError: handleError });
  const listeners = new Set<() => void>();
  let resolvePurchase: ((result: PurchaseResult) => void) | undefined;
  let purchasePromise: Promise<PurchaseResult> | undefined;

  async function checkSubscription(): Promise<SubscriptionStatus> {
    const [isSubscribed] = await Promise.all([
      store.runQuery(() => hasActiveSubscription(subscriptionId)),
      store.runQuery(() => acknowledgeMissedPurchases(subscriptionId)),
    ]);
    if (isSubscribed) return 'subscribed';
    // Offline, the stores answer from a cache that may be empty.
    return isSubscribed === false && networkMonitor.isOnline() ? 'notSubscribed' : 'unreachable';
  }

  async function handlePurchase(purchase: Purchase): Promise<void> {
    if (purchase.productId !== subscriptionId) return;
    const isPurchased = purchase.purchaseState === 'purchased';
    // Not awaited: the user has paid, and the acknowledgement has no timeout.
    if (isPurchased) void acknowledgePurchase(purchase);
    resolvePurchase?.(isPurchased ? 'purchased' : 'pending');
    for (const listener of listeners) listener();
  }

  async function getErrorResult(errorCode: string | undefined): Promise<PurchaseResult> {
    if (errorCode === 'user-cancelled') return 'cancelled';
    if (errorCode === 'deferred-payment' || errorCode === 'pending') return 'pending';
    if (errorCode === 'already-owned' && (await checkSubscription()) === 'subscribed') return 'purchased';
    return 'failed';
  }

  async function handleError({ code }: { code?: string }): Promise<void> {
    resolvePurchase?.(await getErrorResult(code));
  }

  async function runPurchase(): Promise<PurchaseResult> {
    const storeOffer = await store.runQuery(() => fetchStoreOffer(subscriptionId));
    if (!storeOffer) return 'failed';
    return new Promise((resolve) => {
      resolvePurchase = resolve;
      // The outcome arrives through the store's listeners, through this promise, or through both.
      showPaymentSheet(subscriptionId, storeOffer.offerToken).then(
        (purchases) => purchases.forEach(handlePurchase),
        handleError,
      );
    });
  }

  return {
    checkSubscription,
    getOffer: async () => (await store.runQuery(() => fetchStoreOffer(subscriptionId)))?.offer ?? null,
    purchaseSubscription() {
      purchasePromise ??= runPurchase().finally(() => {
        purchasePromise = undefined;
        resolvePurchase = undefined;
      });
      return purchasePromise;
    },
    async restorePurchases() {
      const status = await checkSubscription();
      if (status !== 'notSubscribed') return status;
      // No timeout applies, because the store may wait for the user's password.
      return loadBillingModule()
        .restorePurchases()
        .then(checkSubscription, () => 'unreachable');
    },
    async openSubscriptionSettings() {
      await loadBillingModule().deepLinkToSubscriptions({
        skuAndroid: subscriptionId,
        packageNameAndroid: applicationId,
      });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
