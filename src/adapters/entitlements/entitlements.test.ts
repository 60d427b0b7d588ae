import * as Billing from 'expo-iap';
import { Platform } from 'react-native';
import { createFakeNetworkMonitor } from '../../../dev/fakes/fake-network-monitor';
import type { Entitlements } from '../../services/entitlements';
import { createEntitlements } from './entitlements';

jest.mock('expo-iap');
jest.useFakeTimers();

const billing = Billing as unknown as Record<keyof typeof Billing, jest.Mock>;
const networkMonitor = createFakeNetworkMonitor();
const completedPurchase = { productId: 'premium', purchaseState: 'purchased', isAcknowledgedAndroid: false };

const renewalPhase = { formattedPrice: '₺49,99', billingPeriod: 'P1M' };
const freePhase = { formattedPrice: '₺0,00', billingPeriod: 'P1W' };
const storeProduct = Platform.select<object>({
  ios: { displayPrice: '₺49,99', subscriptionPeriodUnitIOS: 'month', subscriptionPeriodNumberIOS: '1' },
  android: {
    subscriptionOffers: [
      {
        offerTokenAndroid: 'promotion',
        pricingPhasesAndroid: { pricingPhaseList: [freePhase, renewalPhase] },
      },
      { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [renewalPhase] } },
    ],
  },
});

const emitPurchase = (purchase: object) => billing.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code: string) => billing.purchaseErrorListener.mock.lastCall[0]({ code });
let entitlements: Entitlements;

beforeEach(() => {
  jest.resetAllMocks();
  networkMonitor.setOnline(true);
  billing.initConnection.mockResolvedValue(true);
  billing.fetchProducts.mockResolvedValue([
    { id: 'premium', type: 'subs', platform: Platform.OS, ...storeProduct },
  ]);
  billing.finishTransaction.mockResolvedValue(undefined);
  billing.getActiveSubscriptions.mockResolvedValue([]);
  billing.getAvailablePurchases.mockResolvedValue([]);
  entitlements = createEntitlements(
    { applicationId: 'com.example.app', subscriptionId: 'premium' },
    networkMonitor,
  );
});

test("the offer has the store's renewal price and period", async () => {
  expect(await entitlements.getOffer()).toEqual({
    displayPrice: '₺49,99',
    billingPeriod: { unit: 'month', count: 1 },
  });
});

describe('checkSubscription', () => {
  test.each([
    ['an active subscription', 'subscribed', [{ isActive: true }]],
    [
      'a running grace period',
      'subscribed',
      [{ isActive: false, renewalInfoIOS: { gracePeriodExpirationDate: Infinity } }],
    ],
    ['an inactive subscription', 'notSubscribed', [{ isActive: false }]],
    ['no subscription', 'notSubscribed', []],
  ])('reports %s as %s', async (_title, expected, subscriptions) => {
    billing.getActiveSubscriptions.mockResolvedValue(subscriptions);
    expect(await entitlements.checkSubscription()).toBe(expected);
  });

  test('reports an empty answer while offline as unreachable', async () => {
    networkMonitor.setOnline(false);
    expect(await entitlements.checkSubscription()).toBe('unreachable');
  });

  test('reports a timeout as unreachable', async () => {
    billing.getActiveSubscriptions.mockReturnValue(new Promise(() => undefined));
    const statusPromise = entitlements.checkSubscription();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await statusPromise).toBe('unreachable');
  });

  test('reconnects after a failed connection', async () => {
    billing.initConnection.mockRejectedValueOnce(new Error('service-error'));
    expect(await entitlements.checkSubscription()).toBe('unreachable');
    expect(await entitlements.checkSubscription()).toBe('notSubscribed');
  });

  test('acknowledges a missed purchase on Android only', async () => {
    billing.getAvailablePurchases.mockResolvedValue([
      completedPurchase,
      { ...completedPurchase, isAcknowledgedAndroid: true },
    ]);
    await entitlements.checkSubscription();
    expect(billing.finishTransaction).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('purchaseSubscription', () => {
  test('acknowledges a completed purchase', async () => {
    billing.requestPurchase.mockImplementation(() => emitPurchase(completedPurchase));
    expect(await entitlements.purchaseSubscription()).toBe('purchased');
    expect(billing.finishTransaction).toHaveBeenCalledWith({
      purchase: completedPurchase,
      isConsumable: false,
    });
  });

  test('reports a purchase whose acknowledgement hangs', async () => {
    billing.finishTransaction.mockReturnValue(new Promise(() => undefined));
    billing.requestPurchase.mockResolvedValue(completedPurchase);
    expect(await entitlements.purchaseSubscription()).toBe('purchased');
  });

  test('does not acknowledge a pending payment', async () => {
    billing.requestPurchase.mockResolvedValue([{ ...completedPurchase, purchaseState: 'pending' }]);
    expect(await entitlements.purchaseSubscription()).toBe('pending');
    expect(billing.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'failed'],
  ])('reports the error %s as %s', async (code, expected) => {
    billing.requestPurchase.mockImplementation(() => emitError(code));
    expect(await entitlements.purchaseSubscription()).toBe(expected);
  });

  test('reports a subscription that is already owned as purchased', async () => {
    billing.requestPurchase.mockRejectedValue({ code: 'already-owned' });
    billing.getActiveSubscriptions.mockResolvedValue([{ isActive: true }]);
    expect(await entitlements.purchaseSubscription()).toBe('purchased');
  });
});

test('a purchase that completes outside the payment sheet notifies subscribers', async () => {
  const listener = jest.fn();
  entitlements.subscribe(listener);
  await entitlements.checkSubscription();
  await emitPurchase(completedPurchase);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('restorePurchases queries the store again after its sync', async () => {
  billing.restorePurchases.mockImplementation(async () => {
    billing.getActiveSubscriptions.mockResolvedValue([{ isActive: true }]);
  });
  expect(await entitlements.restorePurchases()).toBe('subscribed');
});
