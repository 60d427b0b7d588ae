import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { premiumStrings } from '../../i18n/premium';
import { useServices } from '../../services/services-context';
import { closeScreen } from '../../ui/close-screen';
import { showToast } from '../../ui/toast/show-toast';
import { usePremiumManager } from './premium-context';

export type PaywallNotice = keyof typeof premiumStrings.notices;

export type PaywallActions = ReturnType<typeof usePaywallActions>;

type Outcome = { success: keyof typeof premiumStrings.successes } | { notice: PaywallNotice };

/** Runs one action at a time. Success closes the Paywall, and any other outcome sets `notice`. */
export function usePaywallActions() {
  const { entitlements } = useServices();
  const manager = usePremiumManager();
  const navigation = useNavigation();
  const [notice, setNotice] = useState<PaywallNotice | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // State updates too late to stop a double tap.
  const isRunning = useRef(false);

  async function runAction(action: () => Promise<Outcome>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setNotice(null);
    const outcome = await action().catch((): Outcome => ({ notice: 'unreachable' }));
    isRunning.current = false;
    setIsBusy(false);
    if ('notice' in outcome) return setNotice(outcome.notice);

    showToast(premiumStrings.successes[outcome.success]);
    // The user may have left the Paywall while the store was answering.
    if (navigation.isFocused()) closeScreen();
  }

  async function startTrial(): Promise<Outcome> {
    const result = await manager.startTrial();
    if (result === 'started') return { success: 'trialStarted' };
    return { notice: result === 'refused' ? 'trialRefused' : 'trialFailed' };
  }

  async function purchaseSubscription(): Promise<Outcome> {
    const result = await entitlements.purchaseSubscription();
    if (result !== 'purchased') return { notice: result };
    manager.applyStoreStatus('subscribed');
    return { success: 'purchased' };
  }

  async function restorePurchases(): Promise<Outcome> {
    const status = await entitlements.restorePurchases();
    manager.applyStoreStatus(status);
    return status === 'subscribed' ? { success: 'restored' } : { notice: status };
  }

  return {
    notice,
    isBusy,
    startTrial: () => void runAction(startTrial),
    purchaseSubscription: () => void runAction(purchaseSubscription),
    restorePurchases: () => void runAction(restorePurchases),
    manageSubscription: () =>
      void entitlements
        .openSubscriptionSettings()
        .catch(() => showToast(premiumStrings.notices.unreachable.title)),
  };
}
