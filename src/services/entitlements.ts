import type { SubscriptionStatus } from '../domain/premium/premium-state';

export type { SubscriptionStatus };

/** `pending` awaits a payment or a parent's approval; `subscribe` reports its completion. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'failed';

export type SubscriptionOffer = {
  /** The renewal price, formatted by the store in the user's currency. */
  displayPrice: string;
  billingPeriod: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
};

/** The Premium subscription in the App Store or Google Play. Only `openSubscriptionSettings` can reject. */
export interface Entitlements {
  /** Returns `null` when the store is unreachable or does not sell the subscription. */
  getOffer(): Promise<SubscriptionOffer | null>;
  /** Shows the store's payment sheet, and acknowledges a completed purchase. */
  purchaseSubscription(): Promise<PurchaseResult>;
  /** Also acknowledges a purchase that completed while the app was closed. */
  checkSubscription(): Promise<SubscriptionStatus>;
  /** May ask for the store password, so call it only from a button. */
  restorePurchases(): Promise<SubscriptionStatus>;
  /** Opens the store's page on which the user changes or cancels the subscription. */
  openSubscriptionSettings(): Promise<void>;
  /** Calls `listener` when the store reports a purchase or a renewal. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
