import type {
  ActiveSubscription,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { SubscriptionOffer } from '../../services/entitlements';
import { loadBillingModule } from '../lazy-modules';

/** Google Play needs `offerToken` in order to start a purchase. */
type StoreOffer = { offer: SubscriptionOffer; offerToken?: string };

const UNITS_BY_ISO_DESIGNATOR: Record<string, SubscriptionOffer['billingPeriod']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function readAppStoreOffer(product: ProductSubscriptionIOS): StoreOffer | null {
  const unit = product.subscriptionPeriodUnitIOS;
  if (!unit || unit === 'empty') return null;
  const count = Number(product.subscriptionPeriodNumberIOS ?? 1);
  return { offer: { displayPrice: product.displayPrice, billingPeriod: { unit, count } } };
}

function readGooglePlayOffer(product: ProductSubscriptionAndroid): StoreOffer | null {
  // A base plan has one pricing phase. A promotion adds phases before it.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase || !basePlan.offerTokenAndroid) return null;

  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(phase.billingPeriod) ?? [];
  const unit = UNITS_BY_ISO_DESIGNATOR[designator];
  if (!unit) return null;
  return {
    offer: { displayPrice: phase.formattedPrice, billingPeriod: { unit, count: Number(count) } },
    offerToken: basePlan.offerTokenAndroid,
  };
}

export async function fetchStoreOffer(subscriptionId: string): Promise<StoreOffer | null> {
  const products = await loadBillingModule().fetchProducts({ skus: [subscriptionId], type: 'subs' });
  const product = products?.find(({ id }) => id === subscriptionId);
  if (product?.type !== 'subs') return null;
  return product.platform === 'ios' ? readAppStoreOffer(product) : readGooglePlayOffer(product);
}

/** A failure does not revoke the purchase: iOS delivers it again, and on Android the next check retries. */
export async function acknowledgePurchase(purchase: Purchase): Promise<void> {
  await loadBillingModule()
    .finishTransaction({ purchase, isConsumable: false })
    .catch(() => undefined);
}

/** Google Play refunds a purchase that stays unacknowledged. */
export async function acknowledgeMissedPurchases(subscriptionId: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const purchase of await loadBillingModule().getAvailablePurchases()) {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    if (purchase.productId === subscriptionId && purchase.purchaseState === 'purchased' && !isAcknowledged) {
      await acknowledgePurchase(purchase);
    }
  }
}

function isEntitled({ isActive, renewalInfoIOS }: ActiveSubscription): boolean {
  // iOS lists a subscriber in the billing grace period as inactive.
  return isActive || (renewalInfoIOS?.gracePeriodExpirationDate ?? 0) > Date.now();
}

export async function hasActiveSubscription(subscriptionId: string): Promise<boolean> {
  return (await loadBillingModule().getActiveSubscriptions([subscriptionId])).some(isEntitled);
}
