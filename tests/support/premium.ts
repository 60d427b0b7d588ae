import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { applyPremiumEvent, INITIAL_PREMIUM_STATE } from '../../src/domain/premium/premium-state';
import { writePremiumState } from '../../src/features/premium/premium-state-storage';

/** Gives the install a subscription. Call it before `launchApp`. */
export async function grantPremium({ clock, entitlements, secretStore }: FakeServices): Promise<void> {
  entitlements.storeStatus.set('subscribed');
  const state = applyPremiumEvent(INITIAL_PREMIUM_STATE, 'subscribed', clock.getCurrentTime());
  await writePremiumState(secretStore, state);
}

/** Gives the install a used trial and an ended subscription. Call it before `launchApp`. */
export async function expirePremium({ entitlements, secretStore }: FakeServices): Promise<void> {
  entitlements.storeStatus.set('notSubscribed');
  await writePremiumState(secretStore, {
    ...INITIAL_PREMIUM_STATE,
    trialRemainingMs: 0,
    subscription: 'ended',
  });
}
